import { describe, expect } from 'vitest';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';

const BERTH_POSITION = { lat: 43.5871, lng: 7.1284 };

test('a start that is rejected for another open trip stops tracking', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  const otherDelivery = await harness.assignDelivery();
  await harness.startTripOnOtherPhone(otherDelivery);
  // Without a snapshot, the phone learns of the other trip only from the rejection.
  device.network.setInterceptor(restrictFault('/sync', NETWORK_FAULTS.lostRequest));
  await harness.signIn();
  await phone.account.startTrip(delivery.id);
  expect(device.location.isStarted()).toBe(true);

  await harness.runNetwork();

  expect(phone.getView(delivery).rejectedTripStart.code).toBe('trip_in_progress');
  expect(device.location.isStarted()).toBe(false);
});

describe('arrival', () => {
  test.beforeEach(async ({ harness, phone, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.runNetwork();
  });

  test('is not marked by an inaccurate fix at the berth', async ({ phone, delivery }) => {
    await phone.emitFixes({ ...BERTH_POSITION, accuracyM: 101 });
    expect(phone.getView(delivery).trips).toMatchObject([{ arrivedAt: null }]);
  });

  test('is marked offline at the first fix, and only once', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    const arrivedAt = harness.server.clock.getTimestamp();
    await phone.emitFixes(BERTH_POSITION);
    await harness.advanceClocks(15_000);
    await phone.emitFixes(BERTH_POSITION);

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect((await delivery.read('crew')).trips).toMatchObject([{ arrivedAt }]);
    const requests = device.network.requestLog.filter(({ body }) => /arrivedAt/.test(body));
    expect(requests).toHaveLength(1);
  });
});

describe('local notifications', () => {
  test('are not raised for a message or a cancellation that a push announces', async ({
    harness,
    device,
    delivery,
  }) => {
    await delivery.sendMessage('crew', 'Use the port side');
    await delivery.cancel();
    await harness.deliverPushes();
    await harness.runNetwork();
    expect(device.notifications.scheduleLog).toEqual([]);
  });

  test('name no yacht or berth', async ({ harness, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.runNetwork();
    device.appState.setActive(false);
    await delivery.cancel();
    await harness.drive(1);
    await phone.handOver(delivery);

    const texts = device.notifications.scheduleLog.map(({ title, body }) => `${title} ${body}`);

    expect(texts).toHaveLength(3);
    expect(texts.join()).not.toMatch(/Aurora|B12/);
  });
});
