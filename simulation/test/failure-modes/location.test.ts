import { expect } from 'vitest';
import { HOUR_MS } from '../../../server/src/time.ts';
import { test } from '../support/fixtures.ts';
import { ROAD_POSITION } from '../support/phone.ts';

const NEARBY_POSITION = { lat: 43.581, lng: 7.12 };

test('an out-of-order ping does not move the position backwards', async ({
  harness,
  phone,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.advanceTime(30_000);
  await phone.emitFixes(NEARBY_POSITION);

  await phone.emitFixes({ ...ROAD_POSITION, timestampMs: phone.clock.getTimeMs() - 20_000 });
  await harness.advanceTime(5000);

  expect(await delivery.listPings()).toMatchObject([ROAD_POSITION, NEARBY_POSITION]);
  expect((await delivery.read('crew')).latestPing).toMatchObject(NEARBY_POSITION);
  expect(phone.getTracking().position).toMatchObject(NEARBY_POSITION);
});

test('a future recordedAt does not hide the positions after it', async ({
  harness,
  phone,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await phone.emitFixes({ ...NEARBY_POSITION, timestampMs: phone.clock.getTimeMs() + HOUR_MS });

  await harness.drive(1);

  expect(await delivery.listPings()).toMatchObject([ROAD_POSITION]);
  expect(phone.getTracking()).toMatchObject({
    position: ROAD_POSITION,
    locationStatus: 'sharing',
  });
});

test('a stationary device sends a ping every 15 s', async ({ harness, phone, delivery }) => {
  await phone.account.startTrip(delivery.id);

  for (let elapsedS = 0; elapsedS <= 60; elapsedS += 5) {
    await phone.emitFixes(ROAD_POSITION);
    await harness.advanceTime(5000);
  }

  const timesMs = (await delivery.listPings()).map(({ recordedAt }) => Date.parse(recordedAt));
  expect(timesMs.map((timeMs) => (timeMs - timesMs[0]) / 1000)).toEqual([0, 15, 30, 45, 60]);
});

test('approximate permission sends no ping and tells the crew why', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.location.setPrecise(false);
  await phone.restartApp();
  await phone.account.startTrip(delivery.id);

  await harness.drive(2);

  expect(await delivery.read('crew')).toMatchObject({
    latestPing: null,
    trips: [{ locationStatus: 'approximate' }],
  });
});

test('permission revoked during a trip keeps the trip and tells the crew why', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.drive(1);

  device.location.foregroundPermission.setStatus('denied');
  await harness.advanceTime(15_000);

  expect(phone.getTracking().locationStatus).toBe('denied');
  expect(await delivery.read('crew')).toMatchObject({
    state: 'en_route',
    trips: [{ locationStatus: 'denied' }],
  });
});

test('the location task uploads a ping with no screen mounted', async ({
  harness,
  phone,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.runNetwork();
  phone.killApp();

  await harness.drive(1);

  expect(await delivery.listPings()).toMatchObject([ROAD_POSITION]);
});

test('a start reads a permission that changed while the app was open', async ({
  phone,
  device,
  delivery,
}) => {
  device.location.foregroundPermission.setStatus('denied');

  await phone.account.startTrip(delivery.id);

  expect(phone.getTracking().locationStatus).toBe('denied');
});
