import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

test('takes the sender and role from the credential', async () => {
  const { driver, seller, crew, params, sendMessage } = await createScenario(server);
  for (const sender of [driver, seller, crew]) await sendMessage(sender);
  expect((await crew.api(routes.listMessages, { params })).items).toMatchObject([
    { senderId: driver.id, senderRole: 'driver', senderName: null },
    { senderId: seller.id, senderRole: 'seller', senderName: 'Riviera Provisions' },
    { senderId: crew.id, senderRole: 'crew', senderName: 'Anna' },
  ]);
});

test('numbers simultaneous messages without gaps', async () => {
  const { driver, seller, crew, sendMessage } = await createScenario(server);
  const messages = await Promise.all(
    [driver, seller, crew, driver, seller].map((sender) => sendMessage(sender)),
  );
  expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4, 5]);
});

test('increments messageCount and not version', async () => {
  const { crew, delivery, sendMessage, getDelivery } = await createScenario(server);
  await sendMessage(crew);
  expect(await getDelivery()).toMatchObject({ messageCount: 1, version: delivery.version });
});

test('lists the messages after a sequence', async () => {
  const { crew, params, sendMessage } = await createScenario(server);
  for (const text of ['one', 'two', 'three']) await sendMessage(crew, text);
  expect(
    await crew.api(routes.listMessages, { params, query: { cursor: '1', limit: 1 } }),
  ).toMatchObject({ items: [{ body: 'two' }], nextCursor: '2' });
});

test('answers a repeated clientId with duplicate_client_id', async () => {
  const { driver, sendMessage } = await createScenario(server);
  const { body, clientId } = await sendMessage(driver);
  await expect(sendMessage(driver, body, { clientId })).rejects.toMatchObject({
    status: 409,
    code: 'duplicate_client_id',
  });
});

test("accepts another sender's clientId", async () => {
  const { driver, crew, sendMessage } = await createScenario(server);
  const { body, clientId } = await sendMessage(crew);
  await expect(sendMessage(driver, body, { clientId })).resolves.toMatchObject({ sequence: 2 });
});

test('orders a message written offline by arrival and keeps its createdAt', async () => {
  const { driver, crew, sendMessage } = await createScenario(server);
  const createdAt = clock.getTimestamp();
  clock.advance(MINUTE_MS);
  await sendMessage(crew);
  expect(await sendMessage(driver, 'At gate B', { createdAt })).toMatchObject({
    sequence: 2,
    createdAt,
  });
});

test.each(['submitProof', 'cancel'])('becomes read-only 48 hours after %s', async (action) => {
  const scenario = await createScenario(server);
  await scenario[action]();
  clock.advance(48 * HOUR_MS - 1);
  await scenario.sendMessage(scenario.crew);
  clock.advance(1);
  await expect(scenario.sendMessage(scenario.crew)).rejects.toMatchObject({
    status: 409,
    code: 'chat_read_only',
  });
});

async function createClosedChat() {
  const scenario = await createScenario(server);
  await scenario.submitProof();
  const message = await scenario.sendMessage(scenario.crew);
  clock.advance(48 * HOUR_MS);
  return { ...scenario, message };
}

test('checks for a duplicate before the read-only rule', async () => {
  const { crew, sendMessage, message } = await createClosedChat();
  await expect(
    sendMessage(crew, message.body, { clientId: message.clientId }),
  ).rejects.toMatchObject({ code: 'duplicate_client_id' });
});

test("accepts a driver's message that was written before the chat closed", async () => {
  const { driver, sendMessage } = await createClosedChat();
  await expect(
    sendMessage(driver, 'Thanks', { createdAt: clock.getTimestamp(-1) }),
  ).resolves.toMatchObject({ body: 'Thanks' });
});

test('ignores createdAt from crew', async () => {
  const { crew, sendMessage } = await createClosedChat();
  await expect(
    sendMessage(crew, 'Thanks', { createdAt: clock.getTimestamp(-1) }),
  ).rejects.toMatchObject({ code: 'chat_read_only' });
});
