import { LIMITS, routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createSeller, signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { connectSocket, openSocket } from '../../test/socket-client.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const UNAUTHENTICATED = { type: 'error', code: 'unauthenticated' };

const server = await startTestServer();
afterAll(server.close);

async function getFinalFrame(client) {
  await client.closed;
  return client.frames.at(-1);
}

const connectSeller = async () => connectSocket(server.url, (await createSeller(server)).apiKey);

test('echoes every heartbeat of a burst', async () => {
  const client = await connectSeller();
  for (let count = 0; count < 100; count += 1) client.send({ type: 'heartbeat' });
  await expect.poll(() => client.getFrames('heartbeat').length).toBe(100);
});

test('handles a subscribe frame sent immediately after the authenticate frame', async () => {
  const seller = await createSeller(server);
  const client = await openSocket(server.url);
  client.send({ type: 'authenticate', token: seller.apiKey });
  client.send({ type: 'subscribe', topic: `seller:${seller.id}` });
  expect((await client.waitForFrame('subscribed')).topic).toBe(`seller:${seller.id}`);
});

test.each([{ type: 'heartbeat' }, { type: 'authenticate', token: 'wrong' }] as const)(
  'closes a socket whose first frame is %o',
  async (frame) => {
    const client = await openSocket(server.url);
    client.send(frame);
    expect(await getFinalFrame(client)).toEqual(UNAUTHENTICATED);
  },
);

test('closes a socket that does not authenticate within 5 s', async () => {
  expect(await getFinalFrame(await openSocket(server.url))).toEqual(UNAUTHENTICATED);
});

test('answers a malformed frame with validation_failed', async () => {
  const client = await connectSeller();
  client.socket.send('{"type":');
  expect((await client.waitForFrame('error')).code).toBe('validation_failed');
});

test('closes a socket that sends a frame over 16 KB', async () => {
  const client = await connectSeller();
  client.socket.send('x'.repeat(LIMITS.maxFrameBytes + 1));
  expect(await client.closed).toBe(1009);
});

test("closes a driver's socket when another phone signs in", async () => {
  const driver = await signIn(server);
  const client = await connectSocket(server.url, driver.accessToken);
  await signIn(server, driver.email);
  expect(await getFinalFrame(client)).toEqual(UNAUTHENTICATED);
});

test("closes a seller's socket when the API key is rotated", async () => {
  const { id, apiKey } = await createSeller(server);
  const client = await connectSocket(server.url, apiKey);
  await server.createClient(server.config.MARKETPLACE_API_KEY)(routes.rotateSellerApiKey, {
    params: { id },
  });
  expect(await getFinalFrame(client)).toEqual(UNAUTHENTICATED);
});

test('closes a crew socket when its token is revoked', async () => {
  const { seller, crew, params } = await createScenario(server);
  const client = await connectSocket(server.url, crew.token);
  await seller.api(routes.revokeCrewToken, { params: { ...params, tokenId: crew.id } });
  expect(await getFinalFrame(client)).toEqual(UNAUTHENTICATED);
});

test('sends no event to a socket whose access token expired', async () => {
  const { driver, crew, sendMessage } = await createScenario(server);
  const client = await connectSocket(server.url, driver.accessToken, `driver:${driver.id}`);
  server.clock.advance(15 * MINUTE_MS);
  await sendMessage(crew);
  expect(await getFinalFrame(client)).toEqual(UNAUTHENTICATED);
  expect(client.getFrames('message.created')).toEqual([]);
});
