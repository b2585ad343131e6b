import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';

const BERTH_POSITION = { lat: 43.5871, lng: 7.1284 };

test('a start that is rejected for another open trip stops tracking', async ({
  world,
  phone,
  device,
  delivery,
}) => {
  const otherDelivery = await world.assignDelivery();
  const driver = await world.signInOnOtherPhone();
  const startedAt = world.server.clock.getTimestamp();
  await driver.api(routes.startTrip, {
    body: { id: randomUUID(), deliveryId: otherDelivery.id, startedAt },
  });
  // Without a snapshot, the phone learns of the other trip only from the rejection.
  device.network.setInterceptor(restrictFault('/sync', NETWORK_FAULTS.lostRequest));
  await world.signIn();
  await phone.account.startTrip(delivery.id);
  expect(device.location.isStarted()).toBe(true);

  await world.runNetwork();

  expect(phone.getView(delivery).rejectedTripStart.code).toBe('trip_in_progress');
  expect(device.location.isStarted()).toBe(false);
});

describe('arrival', () => {
  test.beforeEach(async ({ world, phone, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await world.runNetwork();
  });

  test('is not marked by an inaccurate fix at the berth', async ({ phone, delivery }) => {
    await phone.emitFixes({ ...BERTH_POSITION, accuracyM: 101 });
    expect(phone.getView(delivery).trips).toMatchObject([{ arrivedAt: null }]);
  });

  test('is marked offline at the first fix, and only once', async ({
    world,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    const arrivedAt = world.server.clock.getTimestamp();
    await phone.emitFixes(BERTH_POSITION);
    await world.advanceClocks(15_000);
    await phone.emitFixes(BERTH_POSITION);

    device.network.setAirplaneMode(false);
    await world.runNetwork();

    expect((await delivery.read('crew')).trips).toMatchObject([{ arrivedAt }]);
    const requests = device.network.requestLog.filter(({ body }) => /arrivedAt/.test(body));
    expect(requests).toHaveLength(1);
  });
});

describe('local notifications', () => {
  test('are not raised for a message or a cancellation that a push announces', async ({
    world,
    device,
    delivery,
  }) => {
    await delivery.sendMessage('crew', 'Use the port side');
    await delivery.cancel();
    await world.deliverPushes();
    await world.runNetwork();
    expect(device.notifications.scheduleLog).toEqual([]);
  });

  test('name no yacht or berth', async ({ world, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await world.runNetwork();
    device.appState.setActive(false);
    await delivery.cancel();
    await world.drive(1);
    await phone.handOver(delivery);

    const texts = device.notifications.scheduleLog.map(({ title, body }) => `${title} ${body}`);

    expect(texts).toHaveLength(3);
    expect(texts.join()).not.toMatch(/Aurora|B12/);
  });
});
