import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { buildPing, createJpeg } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { connectSocket } from '../../test/socket-client.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock, url } = server;
afterAll(server.close);

/** Each party is subscribed to its own topic. */
async function createSubscribedScenario() {
  const scenario = await createScenario(server);
  const { driver, seller, crew, delivery } = scenario;
  const sockets = {
    driver: await connectSocket(url, driver.accessToken, `driver:${driver.id}`),
    seller: await connectSocket(url, seller.apiKey, `seller:${seller.id}`),
    crew: await connectSocket(url, crew.token, `delivery:${delivery.id}`),
  };
  return { ...scenario, sockets };
}

test('a message of 2,000 emoji reaches all three parties', async () => {
  const { driver, sockets, sendMessage } = await createSubscribedScenario();
  const message = await sendMessage(driver, '😀'.repeat(2000));
  for (const socket of Object.values(sockets)) {
    expect((await socket.waitForFrame('message.created')).message).toEqual(message);
  }
});

test('simultaneous long messages arrive whole and in sequence', async () => {
  const { seller, sockets, sendMessage } = await createSubscribedScenario();
  // JSON escapes each of these to six characters, which produces equal chunks.
  const body = '\u0001'.repeat(2000);
  await Promise.all(Array.from({ length: 5 }, () => sendMessage(seller, body)));
  for (let sequence = 1; sequence <= 5; sequence += 1) {
    expect((await sockets.crew.waitForFrame('message.created')).message).toMatchObject({
      sequence,
      body,
    });
  }
});

test('a socket on two matching topics receives a message once', async () => {
  const { seller, delivery, sendMessage, cancel } = await createScenario(server);
  const socket = await connectSocket(
    url,
    seller.apiKey,
    `seller:${seller.id}`,
    `delivery:${delivery.id}`,
  );
  await sendMessage(seller);
  await cancel();
  await socket.waitForFrame('delivery.updated');
  expect(socket.getFrames('message.created')).toHaveLength(1);
});

test('a cancellation reaches all three parties', async () => {
  const { delivery, sockets, cancel } = await createSubscribedScenario();
  await cancel();
  for (const socket of Object.values(sockets)) {
    expect((await socket.waitForFrame('delivery.updated')).deliveryId).toBe(delivery.id);
  }
});

test('a link change reaches the driver and the seller', async () => {
  const { link, sockets, removeLink } = await createSubscribedScenario();
  await removeLink();
  for (const socket of [sockets.driver, sockets.seller]) {
    expect((await socket.waitForFrame('link.updated')).linkId).toBe(link.id);
  }
});

test('proof.received fires for the data and again for the photo', async () => {
  const { driver, params, sockets, submitProof } = await createSubscribedScenario();
  const proofId = randomUUID();
  await submitProof({ id: proofId });
  await driver.api(routes.uploadProofPhoto, {
    params,
    query: { proofId },
    body: await createJpeg(),
  });
  await expect.poll(() => sockets.crew.getFrames('proof.received')).toHaveLength(2);
});

test('the newest ping of a batch reaches seller and crew, without speed', async () => {
  const { delivery, sockets, startTrip, uploadPings } = await createSubscribedScenario();
  await startTrip();
  const { speedMps, ...newestPing } = buildPing(clock, {
    recordedAt: clock.getTimestamp(MINUTE_MS),
  });
  await uploadPings({ ...newestPing, speedMps }, buildPing(clock));
  for (const socket of [sockets.seller, sockets.crew]) {
    expect((await socket.waitForFrame('ping.recorded')).ping).toEqual({
      ...newestPing,
      deliveryId: delivery.id,
    });
  }
});

test('a ping of an ended trip is not published during the next trip', async () => {
  const { sockets, startTrip, endTrip, uploadPings } = await createSubscribedScenario();
  const tripId = await startTrip();
  const oldPing = buildPing(clock);
  clock.advance(MINUTE_MS);
  await endTrip(tripId);
  await startTrip();
  const currentPing = buildPing(clock);
  await uploadPings(oldPing);
  await uploadPings(currentPing);
  expect((await sockets.crew.waitForFrame('ping.recorded')).ping.id).toBe(currentPing.id);
});

test("a removed driver's subscription lasts until the trip ends", async () => {
  const scenario = await createScenario(server);
  const { driver, seller, crew, delivery, sendMessage } = scenario;
  await scenario.startTrip();
  const socket = await connectSocket(
    url,
    driver.accessToken,
    `driver:${driver.id}`,
    `delivery:${delivery.id}`,
  );
  await scenario.removeLink();
  await sendMessage(crew, 'during the trip');
  await scenario.cancel();
  await sendMessage(crew, 'after the trip');
  await seller.api(routes.inviteDriver, { body: { email: driver.email } });
  await expect.poll(() => socket.getFrames('link.updated')).toHaveLength(2);
  expect(socket.frames.slice(-3)).toMatchObject([
    { message: { body: 'during the trip' } },
    { type: 'delivery.updated' },
    { type: 'link.updated' },
  ]);
});

test('a removed driver is notified of a trip that was started offline', async () => {
  const { delivery, sockets, removeLink, startTrip } = await createSubscribedScenario();
  await removeLink();
  await startTrip();
  expect(await sockets.driver.waitForFrame('delivery.updated')).toMatchObject({
    deliveryId: delivery.id,
  });
});

test('an unsubscribed topic sends nothing more', async () => {
  const { seller, delivery, sockets, sendMessage } = await createSubscribedScenario();
  sockets.crew.send({ type: 'unsubscribe', topic: `delivery:${delivery.id}` });
  sockets.crew.send({ type: 'heartbeat' });
  await sockets.crew.waitForFrame('heartbeat');
  await sendMessage(seller);
  await sockets.seller.waitForFrame('message.created');
  sockets.crew.send({ type: 'heartbeat' });
  await sockets.crew.waitForFrame('heartbeat');
  expect(sockets.crew.getFrames('message.created')).toEqual([]);
});

test('a lost LISTEN connection closes the sockets and is restored', async () => {
  const { seller, sockets, sendMessage } = await createSubscribedScenario();
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen realtime'`.execute(server.database);
  expect(await sockets.seller.closed).toBe(1013);

  const socket = await vi.waitFor(
    () => connectSocket(url, seller.apiKey, `seller:${seller.id}`),
    15_000,
  );
  const message = await sendMessage(seller);
  expect((await socket.waitForFrame('message.created')).message).toEqual(message);
});
