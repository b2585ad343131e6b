import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../scenario.ts';
import { connectSocket, openSocket } from '../socket-client.ts';
import { startTestServer } from '../test-server.ts';
import { anyValue, EDGE_VALUES, SEED } from './malformed-values.ts';

const INVALID_UTF8 = 1007;

const server = await startTestServer();
afterAll(server.close);
const { seller } = await createScenario(server);

function createFrames(value) {
  const frames = [
    value ?? null,
    { type: value },
    { type: 'authenticate', token: value },
    { type: 'subscribe', topic: value },
    { type: 'subscribe', topic: `delivery:${JSON.stringify(value)?.replaceAll('"', '')}` },
  ];
  return frames.map((frame) => JSON.stringify(frame));
}

const malformedFrames = fc.oneof(
  anyValue.map(createFrames),
  fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.uint8Array()), { minLength: 1 }),
);
const parameters = {
  seed: SEED,
  examples: EDGE_VALUES.map((value) => [createFrames(value)]),
  numRuns: EDGE_VALUES.length + 40,
};

test('an authenticated socket answers each malformed frame with a client error', async () => {
  const client = await connectSocket(server.url, seller.apiKey);
  const property = fc.asyncProperty(malformedFrames, async (frames) => {
    for (const frame of frames) {
      client.socket.send(frame);
      expect((await client.waitForFrame('error')).code).toBeOneOf([
        'validation_failed',
        'not_found',
      ]);
    }
  });
  await fc.assert(property, parameters);
});

test('a malformed first frame is refused with a client error', async () => {
  const property = fc.asyncProperty(malformedFrames, async (frames) => {
    for (const frame of frames) {
      const client = await openSocket(server.url);
      client.socket.send(frame);
      const { code } = await client.waitForFrame('error');
      await client.close();
      expect(code).toBeOneOf(['validation_failed', 'unauthenticated']);
    }
  });
  await fc.assert(property, parameters);
});

test('a text frame that is not UTF-8 closes only its own socket', async () => {
  const client = await connectSocket(server.url, seller.apiKey);
  const otherClient = await connectSocket(server.url, seller.apiKey);
  client.socket.send(Buffer.from([0xed, 0xa0, 0x80]), { binary: false });
  expect(await client.closed).toBe(INVALID_UTF8);
  otherClient.send({ type: 'heartbeat' });
  await otherClient.waitForFrame('heartbeat');
});
