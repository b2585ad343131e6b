import { afterAll, describe, expect, test } from 'vitest';
import { buildPing } from '../factories.ts';
import { createFixture } from '../route-samples.ts';
import { createScenario } from '../scenario.ts';
import { connectSocket, openSocket } from '../socket-client.ts';
import { startTestServer } from '../test-server.ts';
import { createInvalidCredentials, PARTICIPANT_ROLES } from './credentials.ts';

const server = await startTestServer();
afterAll(server.close);

const invalidCredentials = await createInvalidCredentials(server);
const target = await createFixture(server, 'en_route');
const foreignParties = await createFixture(server, 'en_route');

/** Returns the answer to the subscribe frame, or the error that precedes it. */
async function trySubscription(token, topic) {
  const client = await openSocket(server.url);
  client.send({ type: 'authenticate', token });
  client.send({ type: 'subscribe', topic });
  await client.waitForFrame('subscribed', 'error');
  await client.close();
  const frame = client.frames.at(-1);
  return frame.code ?? frame.type;
}

describe.each([
  ['driver', ['driver']],
  ['seller', ['seller']],
  ['delivery', ['driver', 'seller', 'crew']],
])('the %s topic', (kind, roles) => {
  const topic = `${kind}:${target[kind].id}`;

  test.each([
    ...invalidCredentials.map(([description, token]) => [description, 'unauthenticated', token]),
    ['the marketplace key', 'forbidden', target.tokens.marketplace],
    ...PARTICIPANT_ROLES.flatMap((role) => [
      [`its own ${role}`, roles.includes(role) ? 'subscribed' : 'not_found', target.tokens[role]],
      [`another ${role}`, 'not_found', foreignParties.tokens[role]],
    ]),
  ])('answers %s with %s', async (_description, expectedAnswer, token) => {
    expect(await trySubscription(token, topic)).toBe(expectedAnswer);
  });
});

test("a seller receives no event of a shared driver's delivery for another seller", async () => {
  const { seller, driver, delivery, uploadPings, submitProof, sendMessage } = await createFixture(
    server,
    'en_route',
  );
  const other = await createScenario(server, { driver });
  const client = await connectSocket(server.url, other.seller.apiKey, `seller:${other.seller.id}`);
  await uploadPings(buildPing(server.clock));
  await sendMessage(seller);
  await submitProof();
  await other.sendMessage(driver);
  await client.waitForFrame('message.created');
  expect(JSON.stringify(client.frames)).not.toContain(delivery.id);
});
