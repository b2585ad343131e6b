import { routes } from '@yacht-delivery/contract';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, describe, expect, test } from 'vitest';
import { buildDelivery, buildPing, createJpeg } from '../factories.ts';
import { createFixture } from '../route-samples.ts';
import { connectSocket } from '../socket-client.ts';
import { startTestServer } from '../test-server.ts';

const MESSAGE_TOO_BIG = 1009;

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);
const fixture = await createFixture(server, 'delivered');
const { driver, seller, crew, params, proofId } = fixture;

const createArray = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

const uploadPhoto = (body) =>
  driver.api(routes.uploadProofPhoto, { params, query: { proofId }, body });

async function uploadPhotoBytes(byteCount) {
  return uploadPhoto(Buffer.concat([await createJpeg()], byteCount));
}

async function sendJsonBytes(byteCount) {
  const emptyBodyLength = JSON.stringify({ padding: '' }).length;
  const body = { padding: 'x'.repeat(byteCount - emptyBodyLength) };
  return driver.api(routes.updateDriver, { body });
}

function createOrderLines(count) {
  const orderLines = createArray(count, () => ({ name: 'Ice', quantity: 1, unit: 'kg' }));
  return seller.api(routes.createDelivery, {
    body: buildDelivery(clock, driver.id, { orderLines }),
  });
}

function submitSignature(pointCount) {
  const stroke = createArray(pointCount, (index) => ({ x: index / 100, y: 1 }));
  const signature = { width: 100, height: 100, strokes: [stroke] };
  return fixture.submitProof({ id: proofId, signature });
}

const uploadPings = (count) => fixture.uploadPings(...createArray(count, () => buildPing(clock)));
const uploadPhotoWidth = async (width) => uploadPhoto(await createJpeg(width, 10));
const sendEmoji = (count) => fixture.sendMessage(crew, '😀'.repeat(count));

describe.each([
  ['JSON body bytes', 1_000_000, 1_000_001, 'payload_too_large', sendJsonBytes],
  ['photo bytes', 999_999, 1_000_000, 'payload_too_large', uploadPhotoBytes],
  ['photo width', 1600, 1601, 'invalid_photo', uploadPhotoWidth],
  ['order lines', 1000, 1001, 'validation_failed', createOrderLines],
  ['fewest signature points', 10, 9, 'validation_failed', submitSignature],
  ['most signature points', 10_000, 10_001, 'validation_failed', submitSignature],
  ['pings per batch', 100, 101, 'validation_failed', uploadPings],
  ['emoji per message', 2000, 2001, 'validation_failed', sendEmoji],
])('%s', (_description, limit, refusedSize, code, send) => {
  test(`accepts ${limit}`, async () => {
    await expect(send(limit)).resolves.toBeDefined();
  });

  test(`refuses ${refusedSize} and states the limit`, async () => {
    await expect(send(refusedSize)).rejects.toMatchObject({
      code,
      message: expect.stringContaining(` ${limit}`),
    });
  });
});

describe('frame bytes', () => {
  async function sendHeartbeat(byteCount) {
    const client = await connectSocket(server.url, seller.apiKey);
    client.socket.send('{"type":"heartbeat"}'.padEnd(byteCount));
    return client;
  }

  test('accepts 16384', async () => {
    const client = await sendHeartbeat(16_384);
    expect(await client.waitForFrame('heartbeat')).toEqual({ type: 'heartbeat' });
  });

  test('closes the socket at 16385', async () => {
    expect(await (await sendHeartbeat(16_385)).closed).toBe(MESSAGE_TOO_BIG);
  });
});

test.each([
  ['application/json', `/deliveries/${params.id}/proof`],
  ['image/jpeg', `/deliveries/${params.id}/proof/photo?proofId=${proofId}`],
])('refuses an oversized %s body before receiving it', async (mediaType, path) => {
  const upload = request(server.url + path, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${driver.accessToken}`,
      'content-type': mediaType,
      'content-length': 1e9,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test.each([
  ['uploadPings', 'pings'],
  ['createDelivery', 'orderLines'],
  ['submitProof', 'lines'],
])('%s parses no element of an oversized %s array', (name, field) => {
  const { error } = routes[name].body.safeParse({ [field]: Array(300_000).fill({}) });
  expect(error.issues.filter(({ path }) => path[0] === field)).toMatchObject([{ code: 'too_big' }]);
});

test('refuses a small JPEG that declares huge dimensions, from its header', async () => {
  const jpeg = Buffer.from(await createJpeg());
  const heightOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(65_000, heightOffset);
  jpeg.writeUInt16BE(65_000, heightOffset + 2);
  await expect(uploadPhoto(jpeg)).rejects.toMatchObject({
    code: 'invalid_photo',
    message: 'The long edge must be at most 1600 px, received 65000 x 65000',
  });
});

test.each(['a\0b', 'a\uD800b'])('refuses the text %j and names the field', async (text) => {
  await expect(fixture.sendMessage(crew, text)).rejects.toThrow(
    'body must not contain NUL or an unpaired surrogate',
  );
});

test('stores markup and SQL as plain text', async () => {
  const text = `<script>alert(1)</script>'); drop table messages; --`;
  await fixture.sendMessage(crew, text);
  const { items } = await seller.api(routes.listMessages, { params });
  expect(items.at(-1).body).toBe(text);
});
