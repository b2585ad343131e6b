import { routes } from '@yacht-delivery/contract';
import { expect, test } from 'vitest';
import { buildDelivery, buildPing, buildProof } from '../../test/factories.ts';
import { FakeClock } from '../../test/fake-clock.ts';
import { compileValidator } from './validation.ts';

const id = crypto.randomUUID();
const ping = buildPing(new FakeClock());
const delivery = buildDelivery(new FakeClock(), id);

test.each([
  [
    'uploadPings',
    { deliveryId: id, pings: Array(140).fill(ping) },
    'pings.length must be at most 100, received 140',
  ],
  [
    'uploadPings',
    { deliveryId: id, pings: Array(140).fill(1) },
    'pings.length must be at most 100, received 140',
  ],
  [
    'uploadPings',
    { deliveryId: id, pings: [ping, { ...ping, lat: 91 }] },
    'pings[1].lat must be at most 90, received 91',
  ],
  [
    'uploadPings',
    { deliveryId: 'B12', pings: [ping] },
    'deliveryId must be a uuid, received "B12"',
  ],
  ['uploadPings', undefined, 'deliveryId is required'],
  ['uploadPings', [], 'body must be of type object, received an array'],
  [
    'createMessage',
    { clientId: id, body: '😀'.repeat(2001) },
    'body.length must be at most 2000, received 2001',
  ],
  ['createMessage', { clientId: id, body: '  ' }, 'body.length must be at least 1, received 0'],
  [
    'createDelivery',
    { ...delivery, berthLat: '43,58' },
    'berthLat must be of type number, received "43,58"',
  ],
  [
    'createDelivery',
    { ...delivery, windowEnd: '2030-08-13T10:00' },
    'windowEnd must be an ISO 8601 timestamp with an offset, received "2030-08-13T10:00"',
  ],
  [
    'createDelivery',
    { ...delivery, timeZone: 'Antibes' },
    'timeZone must be an IANA time zone, such as Europe/Paris, received "Antibes"',
  ],
  [
    'createDelivery',
    { ...delivery, gateLat: 43 },
    'gateLng must match gateLat: both numbers, both null or both absent',
  ],
  [
    'submitProof',
    buildProof(new FakeClock(), {
      signature: { width: 1, height: 1, strokes: [Array(300_000).fill({})] },
    }),
    'signature.strokes must contain at most 10000 points, received 300000',
  ],
  ['updateDelivery', { driverId: id }, 'body must not contain the field "driverId"'],
  [
    'updateLink',
    { status: 'pending' },
    'status must be one of active, declined, removed, received "pending"',
  ],
  [
    'endTrip',
    { endedAt: ping.recordedAt, endReason: 'failed', failureReason: 'other' },
    'note is required when failureReason is "other"',
  ],
  [
    'inviteDriver',
    { email: 'x'.repeat(100) },
    'email must be an email address, received a string of 100 characters',
  ],
  ['requestLink', { sellerEmail: 'cave' }, 'sellerEmail must be an email address, received "cave"'],
  ['requestLink', { sellerEmail: 7 }, 'sellerEmail must be of type string, received 7'],
  ['requestLink', {}, 'storeCode, or sellerEmail is required'],
  ['createSession', { email: 'a@example.com', code: '12345' }, 'code must be 6 digits'],
  ['createSession', { email: 'a@example.com', code: 123456 }, 'code must be of type string'],
  ['createSession', { refreshToken: 123456 }, 'refreshToken must be of type string'],
])('%s names the field of invalid body %#', (routeName, body, expectedMessage) => {
  const validate = compileValidator({ schema: routes[routeName].body, method: 'POST', url: '/' });
  expect(validate(body).error).toMatchObject({
    code: 'validation_failed',
    message: expectedMessage,
  });
});
