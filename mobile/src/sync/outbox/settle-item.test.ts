import {
  buildMessageContent,
  buildPauseContent,
  buildPing,
  buildProofContent,
  buildStartContent,
  DELIVERY_ID,
  loadOutbox,
  TRIP_ID,
} from '../../../test/support/sync-fixtures.ts';
import { isPendingInQueue } from './outbox-item.ts';
import { settleItem } from './settle-item.ts';

const ACCEPTED = { outcome: 'accepted', data: null };
const REJECTED = { outcome: 'rejected', code: 'delivery_cancelled', status: 409 };
const SERVER_ERROR = { outcome: 'retryable', code: 'internal_error', status: 500 };
const NETWORK_ERROR = { outcome: 'retryable', code: 'network_error', status: null };

let outbox;
beforeEach(async () => {
  ({ outbox } = await loadOutbox());
});

const settleHead = (result) => settleItem(outbox, outbox.items.get()[0], result, 0);
const getKinds = () => outbox.items.get().map((item) => item.kind);

test('keeps a ping that was appended while its batch was in flight', async () => {
  await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());
  const [sentItem] = outbox.items.get();
  const appendedPing = buildPing();
  await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, appendedPing);

  await settleItem(outbox, sentItem, ACCEPTED, 0);

  expect(outbox.items.get()[0].payload.pings).toEqual([appendedPing]);
});

test('moves a proof to the photo queue when its data is accepted', async () => {
  await outbox.enqueue(DELIVERY_ID, buildProofContent());

  await settleHead(ACCEPTED);

  expect(isPendingInQueue(outbox.items.get()[0], 'photo')).toBe(true);
});

test('drops rejected pings', async () => {
  await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());

  await settleHead(REJECTED);

  expect(outbox.items.get()).toEqual([]);
});

test.each([
  ['proof', buildProofContent],
  ['message', buildMessageContent],
])('keeps a rejected %s as failed, with the reason', async (_kind, buildContent) => {
  await outbox.enqueue(DELIVERY_ID, buildContent());

  await settleHead(REJECTED);

  expect(outbox.items.get()).toMatchObject([{ failureCode: 'delivery_cancelled' }]);
});

test('a rejected start removes the pings and state changes of its trip, and keeps its proof', async () => {
  await outbox.enqueue(DELIVERY_ID, buildStartContent());
  await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());
  await outbox.enqueue(DELIVERY_ID, buildPauseContent());
  await outbox.enqueue(DELIVERY_ID, buildProofContent());

  await settleHead(REJECTED);

  expect(outbox.items.get()).toMatchObject([
    { payload: { type: 'startTrip' }, failureCode: 'delivery_cancelled' },
    { kind: 'proof', failureCode: null },
  ]);
});

describe('a ping batch before a proof', () => {
  beforeEach(async () => {
    await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());
    await outbox.enqueue(DELIVERY_ID, buildProofContent());
    for (let attempt = 0; attempt < 4; attempt++) await settleHead(SERVER_ERROR);
  });

  test('moves to the tail after five consecutive 5xx responses', async () => {
    await settleHead(SERVER_ERROR);

    expect(getKinds()).toEqual(['proof', 'ping']);
  });

  test('stays at the head when a network error interrupts the 5xx responses', async () => {
    await settleHead(NETWORK_ERROR);
    await settleHead(SERVER_ERROR);

    expect(getKinds()).toEqual(['ping', 'proof']);
  });
});
