import { describe, expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../server/src/time.ts';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS } from './support/network-faults.ts';
import { ROAD_POSITION } from './support/phone.ts';

test('server data never starts tracking', async ({ harness, phone, device, delivery }) => {
  await harness.startTripOnOtherPhone(delivery);
  await harness.runNetwork();

  await harness.signIn();

  expect(phone.getView(delivery).state).toBe('en_route');
  expect(phone.getTracking()).toBeNull();
  expect(device.location.isStarted()).toBe(false);
});

test('a replayed pause does not stop the trip that was started after it', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.runNetwork();
  device.network.setInterceptor(NETWORK_FAULTS.lostResponse);
  await phone.account.pauseTrip(delivery.id);
  await phone.account.startTrip(delivery.id);
  await harness.runNetwork();

  device.network.setInterceptor(null);
  await harness.resolveOnline(phone.account.sendNow());

  expect(phone.getTracking().tripId).toBe((await delivery.read()).trips[1].id);
});

describe('during a trip', () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.drive(1);
    expect(device.location.isStarted()).toBe(true);
  });

  test('a cancellation by socket stops sharing', async ({ harness, phone, device, delivery }) => {
    await delivery.cancel();

    await harness.runNetwork();

    expect(phone.getView(delivery).state).toBe('cancelled');
    expect(device.location.isStarted()).toBe(false);
  });

  test('a cancellation by socket stops sharing after the link was removed', async ({
    harness,
    device,
    delivery,
  }) => {
    await harness.seller.setLinkStatus('removed');
    await harness.runNetwork();
    await delivery.cancel();

    await harness.runNetwork();

    expect(device.location.isStarted()).toBe(false);
  });

  test('a cancellation by push stops sharing before any response', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    await delivery.cancel();

    await harness.deliverPushes();

    expect(phone.getView(delivery).state).toBe('cancelled');
    expect(device.location.isStarted()).toBe(false);
  });

  test('a cancellation by ping response stops sharing and notifies the driver', async ({
    harness,
    device,
    delivery,
  }) => {
    device.appState.setActive(false);
    await delivery.cancel();

    await harness.drive(1);

    expect(device.location.isStarted()).toBe(false);
    expect(device.notifications.listScheduled()).toMatchObject([
      { data: { type: 'delivery_cancelled', deliveryId: delivery.id }, delayMs: 0 },
    ]);
  });

  test('a reminder is scheduled for 2 hours after the start', ({ device }) => {
    expect(device.notifications.listScheduled()).toMatchObject([
      { data: { type: 'trip_reminder' }, delayMs: 2 * HOUR_MS },
    ]);
  });

  test('pausing cancels the reminder', async ({ harness, phone, device, delivery }) => {
    await phone.account.pauseTrip(delivery.id);
    await harness.runNetwork();

    expect(device.notifications.listScheduled()).toEqual([]);
  });

  test('the phone ends the trip 12 hours after its start, without the network', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    harness.skipTime(13 * HOUR_MS);

    await phone.emitFixes(ROAD_POSITION);

    const [{ startedAt, endedAt, endReason }] = phone.getView(delivery).trips;
    expect(endReason).toBe('timeout');
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(12 * HOUR_MS);
    expect(device.location.isStarted()).toBe(false);
  });

  test('starting again after 12 hours begins a new trip', async ({ harness, phone, delivery }) => {
    harness.skipTime(13 * HOUR_MS);

    await phone.account.startTrip(delivery.id, { shouldPauseOpenTrip: true });
    await harness.runNetwork();

    expect((await delivery.read()).trips).toMatchObject([
      { endReason: 'timeout' },
      { endedAt: null },
    ]);
  });

  test("an offline handover replaces the server's timeout", async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    await phone.handOver(delivery);
    harness.skipTime(13 * HOUR_MS);
    await harness.server.jobs.handlers['end-timed-out-trips'](null);

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect((await delivery.read()).trips).toMatchObject([{ endReason: 'delivered' }]);
  });

  test('a location status whose write failed is reported at the next check', async ({
    harness,
    device,
    delivery,
  }) => {
    device.location.foregroundPermission.setStatus('denied');
    device.keyValueStorage.setFailingWrites(true);
    await harness.advanceTime(15_000);
    device.keyValueStorage.setFailingWrites(false);

    await harness.advanceTime(15_000);

    expect((await delivery.read('crew')).trips).toMatchObject([{ locationStatus: 'denied' }]);
  });

  test('a response delayed by a suspension does not shift the time of later pings', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.appState.setActive(false);
    await phone.account.sendMessage(delivery.id, 'At gate B');
    await harness.transport.runTask();
    harness.skipTime(10 * MINUTE_MS);
    await harness.runNetwork();

    await harness.drive(1);

    expect((await delivery.read()).latestPing.recordedAt).toBe(harness.server.clock.getTimestamp());
  });
});

describe('a rejected start', () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    device.network.setAirplaneMode(true);
    await phone.account.startTrip(delivery.id);
    await harness.drive(2);
    await delivery.cancel();
  });

  test('leaves a notice and no tracking or ping', async ({ harness, phone, device, delivery }) => {
    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect(phone.getView(delivery).rejectedTripStart.code).toBe('delivery_cancelled');
    expect(device.location.isStarted()).toBe(false);
    expect(device.network.requestLog.map(({ path }) => path)).not.toContain('/pings/batch');
    expect(phone.account.outboxSummary.get().totalCount).toBe(0);
  });

  test('is still followed by its proof', async ({ harness, phone, device, delivery }) => {
    await phone.handOver(delivery);

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect(phone.getView(delivery)).toMatchObject({
      state: 'cancelled',
      proofStatus: 'sent',
      proof: { isAfterCancellation: true },
    });
  });
});
