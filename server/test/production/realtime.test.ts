import { routes } from '@yacht-delivery/contract';
import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { publishEvent } from '../../src/realtime/events.ts';
import { buildPing } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { createDeployment, createSuiteCleanup, PROCESS_TEST_OPTIONS } from '../server-process.ts';
import { connectSocket } from '../socket-client.ts';

const POLICY_VIOLATION = 1008;
// About 32 MB, which exceeds the buffers of both ends of a loopback connection.
const MAX_FRAME_COUNT = 500;

describe('/realtime in production', PROCESS_TEST_OPTIONS, () => {
  const deferCleanup = createSuiteCleanup();
  let deployment, server, otherServer;
  beforeAll(async () => {
    deployment = await createDeployment(deferCleanup);
    [server, otherServer] = await Promise.all([
      deployment.startProcess(),
      deployment.startProcess(),
    ]);
  }, PROCESS_TEST_OPTIONS.timeout);

  test('every kind of event posted to one process reaches a socket on another', async () => {
    const scenario = await createScenario(server);
    const { driver, seller, crew, params } = scenario;
    const client = await connectSocket(otherServer.url, crew.token, `delivery:${params.id}`);

    const message = await scenario.sendMessage(driver);
    expect(await client.waitForFrame('message.created')).toMatchObject({ message });

    await scenario.startTrip();
    const ping = buildPing(server.clock);
    await scenario.uploadPings(ping);
    expect(await client.waitForFrame('ping.recorded')).toMatchObject({ ping: { id: ping.id } });

    await seller.api(routes.revokeCrewToken, { params: { ...params, tokenId: crew.id } });
    expect(await client.closed).toBe(POLICY_VIOLATION);
  });

  test('a socket that stops reading is closed while another keeps receiving', async () => {
    const { seller, sendMessage } = await createScenario(server);
    // Published directly and longer than the API allows, to fill the buffers in few frames.
    const message = { ...(await sendMessage(seller)), body: randomBytes(32_000).toString('hex') };
    const topic = `seller:${seller.id}`;
    const slowClient = await connectSocket(server.url, seller.apiKey, topic);
    const client = await connectSocket(server.url, seller.apiKey, topic);
    slowClient.socket.pause();

    const isSlowSocketOpen = () => slowClient.socket.readyState === slowClient.socket.OPEN;
    const event = { kind: 'frame', frame: { type: 'message.created', message }, topics: [topic] };
    for (let count = 0; count < MAX_FRAME_COUNT && isSlowSocketOpen(); count += 1) {
      await publishEvent(deployment.database, event);
      await client.waitForFrame('message.created');
      // A paused client learns of the closure only from a failed write.
      slowClient.send({ type: 'heartbeat' });
    }
    expect(isSlowSocketOpen()).toBe(false);
  });
});
