import { routes } from '@yacht-delivery/contract';
import { expect } from 'vitest';
import { selectMessages } from '../../../mobile/src/sync/cache/message-cache.ts';
import { toTimestamp } from '../../../server/src/time.ts';
import { checkStoredTrips, isPingInsideTrip } from './step-checks.ts';

async function checkProofs({ phone, model, count }, delivery, { proof: storedProof }) {
  const isFromOtherPhone = model.otherPhoneProofIds.has(storedProof?.id);
  if (storedProof && !isFromOtherPhone) {
    const { signedName } = storedProof;
    expect(storedProof.photoUrl, 'a stored proof has its photo').not.toBeNull();
    expect(model.proofs.get(storedProof.id), 'a stored proof is the one confirmed').toMatchObject({
      deliveryId: delivery.id,
      signedName,
      photoWidth: await delivery.readPhotoWidth(),
    });
    count(storedProof.isAfterCancellation ? 'proofs after a cancellation' : 'proofs delivered');
  }
  for (const [id, { deliveryId, isConfirmed }] of model.proofs) {
    if (deliveryId !== delivery.id || !isConfirmed || id === storedProof?.id) continue;
    expect(isFromOtherPhone, 'a confirmed proof is missing on the server').toBe(true);
    const item = phone.getItems().find((candidate) => candidate.id === id);
    expect(item?.failureCode, 'a conflicting proof stays as failed').toBe('proof_exists');
    expect(phone.device.photoFiles.store.get(item.payload.photoPath)).toBeDefined();
    expect(phone.getView(delivery).proofStatus).toBe('failed');
  }
}

function checkMessages({ phone, model, count }, delivery, storedMessages) {
  const written = model.messages.filter(({ deliveryId }) => deliveryId === delivery.id);
  const bodies = storedMessages
    .filter(({ senderRole }) => senderRole === 'driver')
    .map(({ body }) => body);
  expect(bodies, 'each message exists once').toEqual([...new Set(bodies)]);
  count('messages sent', bodies.length);

  // A retry puts a failed message at the end of the thread.
  const retriedBodies = written.filter(({ hasFailed }) => hasFailed).map(({ body }) => body);
  const isOrdered = (body) => bodies.includes(body) && !retriedBodies.includes(body);
  expect(bodies.filter(isOrdered), 'messages keep the order written').toEqual(
    written.map(({ body }) => body).filter(isOrdered),
  );

  for (const { body, isQueued, isDiscarded } of written) {
    if (bodies.includes(body) || !isQueued || isDiscarded) continue;
    const item = phone.getItems().find(({ payload }) => payload.body === body);
    const isLinkRemoved = model.removedSellerIds.has(delivery.seller.id);
    const allowedCodes = ['chat_read_only', ...(isLinkRemoved ? ['not_found'] : [])];
    expect(allowedCodes, 'an unsent message is shown as failed').toContain(item?.failureCode);
    count('messages failed');
  }
}

/** A clock jump or a failed write may cost pings. Nothing else may, and no ping's time is wrong. */
function checkPings({ model, count }, { trips, pings }) {
  count('pings stored', pings.length);
  if (model.hasClockJumped || model.hasWriteFailed) return;
  for (const [lat, { timeMs, tripId }] of model.fixes) {
    const trip = trips.find(({ id }) => id === tripId);
    const expectedPing = { deliveryId: trip?.deliveryId, recordedAt: toTimestamp(timeMs) };
    if (!trip || !isPingInsideTrip(expectedPing, trip)) continue;
    const storedPings = pings.filter((ping) => ping.lat === lat);
    expect(storedPings, 'a queued ping is stored once').toMatchObject([expectedPing]);
    count('pings checked for loss');
  }
}

function checkView({ phone }, storedDelivery, storedMessages, isLinkActive) {
  const { id, state } = storedDelivery;
  const { account } = phone;
  const view = phone.getView(storedDelivery);
  const hasLocalWork =
    account.drafts.get().has(id) || phone.getItems().some((item) => item.deliveryId === id);
  if (!isLinkActive && state !== 'en_route') {
    expect(view !== undefined, 'only local work retains a removed delivery').toBe(hasLocalWork);
    expect(view?.state, 'the state of a retained delivery').not.toBe('en_route');
    return;
  }
  // The phone never keeps latestPing, and its thread is compared instead of messageCount.
  const { latestPing, messageCount, ...expectedView } = storedDelivery;
  expect(view, "the phone's view equals the server's").toMatchObject(expectedView);
  expect(selectMessages(account.messageChunks.get(), id), 'the thread').toEqual(storedMessages);
}

function checkErrors({ harness, phone }) {
  const serverErrors = harness.transport.exchanges.filter(({ status }) => status >= 500);
  expect(serverErrors, 'responses with a 5xx status').toEqual([]);
  const isExpected = ({ message }) => /^Injected fault|^startUpdates requires/.test(message);
  const errors = phone.device.reportedErrors.filter((error) => !isExpected(error));
  expect(errors, 'errors that no injected fault explains').toEqual([]);
}

function countOutcomes({ harness, phone, count }, trips) {
  const { exchanges } = harness.transport;
  const countStatus = (status, predicate) =>
    exchanges.filter((exchange) => exchange.status === status && predicate(exchange.path)).length;
  count(
    'access tokens refused',
    countStatus(401, (path) => path !== '/session'),
  );
  count(
    'trip starts rejected',
    countStatus(409, (path) => path === '/trips'),
  );
  count(
    'messages refused or repeated',
    countStatus(409, (path) => path.endsWith('/messages')),
  );
  count('trips timed out', trips.filter(({ endReason }) => endReason === 'timeout').length);
  count(
    'deliveries retained',
    [...phone.account.deliveries.get().values()].filter(({ sellerId }) =>
      phone.account.links
        .get()
        .some((link) => link.sellerId === sellerId && link.status !== 'active'),
    ).length,
  );
}

/** What must hold once the faults have stopped and the phone has had time to synchronize. */
export async function checkFinalState(run) {
  const { phone, sellers, deliveries } = run;
  const pendingItems = phone.getItems().filter(({ failureCode }) => failureCode === null);
  expect(pendingItems, 'items left pending').toEqual([]);
  for (const { deliveryId } of phone.getItems()) {
    expect(phone.getView({ id: deliveryId }), "a failed item's delivery is shown").toBeDefined();
  }

  const linkPages = await Promise.all(sellers.map((seller) => seller.api(routes.listLinks, {})));
  const statuses = new Map(linkPages.map(({ items: [link] }) => [link.sellerId, link.status]));
  for (const { sellerId, status } of phone.account.links.get()) {
    expect(status, "the phone's link status equals the server's").toBe(statuses.get(sellerId));
  }
  for (const delivery of deliveries) {
    const [stored, messages] = await Promise.all([delivery.read(), delivery.listMessages()]);
    await checkProofs(run, delivery, stored);
    checkMessages(run, delivery, messages);
    checkView(run, stored, messages, statuses.get(delivery.seller.id) === 'active');
  }
  const rows = await checkStoredTrips(run);
  checkPings(run, rows);
  checkErrors(run);
  countOutcomes(run, rows.trips);
}
