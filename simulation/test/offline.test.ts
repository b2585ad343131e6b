import { describe, expect, vi } from 'vitest';
import { MINUTE_MS } from '../../server/src/time.ts';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';

describe('while every request hangs', () => {
  test.beforeEach(async ({ phone, device, delivery }) => {
    expect(phone.getView(delivery).state).toBe('assigned');
    device.network.setInterceptor(NETWORK_FAULTS.timeout);
    await phone.restartApp();
  });

  test('a cold start shows the cached deliveries', ({ phone, delivery }) => {
    expect(phone.account.loadStatus.get()).toBe('loaded');
    expect(phone.getView(delivery).yachtName).toBe('Aurora');
  });

  test('Start begins tracking', async ({ phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);

    expect(phone.getView(delivery).state).toBe('en_route');
    expect(device.location.isStarted()).toBe(true);
  });

  test('Send shows the message as queued', async ({ phone, delivery }) => {
    await phone.account.sendMessage(delivery.id, 'At gate B');

    expect(phone.getItems()).toMatchObject([{ payload: { body: 'At gate B' } }]);
  });

  test('Confirm delivers and stops sharing', async ({ phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);

    await phone.handOver(delivery);

    expect(phone.getView(delivery)).toMatchObject({ state: 'delivered', proofStatus: 'pending' });
    expect(device.location.isStarted()).toBe(false);
  });
});

describe('responses', () => {
  test('duplicate_client_id counts as sent', async ({ harness, phone, device, delivery }) => {
    device.appState.setActive(false);
    device.network.setInterceptor(NETWORK_FAULTS.lostResponse);
    await phone.account.sendMessage(delivery.id, 'At gate B');
    await harness.runNetwork();
    device.network.setInterceptor(null);

    await harness.advanceTime(5000);

    expect(harness.transport.exchanges.map(({ status }) => status)).toContain(409);
    expect(phone.getItems()).toEqual([]);
    expect([...phone.account.messageChunks.get().values()]).toMatchObject([
      [{ body: 'At gate B' }],
    ]);
  });

  test('a Wi-Fi login page does not acknowledge a proof', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setInterceptor(NETWORK_FAULTS.htmlPage);

    await phone.handOver(delivery);
    await harness.advanceTime(MINUTE_MS);

    expect(phone.getItems()).toMatchObject([
      { failureCode: null, payload: { isDataAccepted: false } },
    ]);
    expect(phone.runtime.connection.get().isOnline).toBe(false);
  });

  test('a Wi-Fi login page does not end the session or set the clock', async ({
    harness,
    phone,
    device,
  }) => {
    device.network.setInterceptor(NETWORK_FAULTS.htmlPage);

    await phone.restartApp();
    await harness.runNetwork();

    expect(phone.session.status).toBe('signedIn');
    expect(phone.runtime.serverClock.getTimeMs()).toBe(harness.server.clock.now());
  });

  test('an older snapshot does not undo a profile edit', async ({ harness, phone }) => {
    void phone.account.refresh();
    await harness.transport.runTask();
    void phone.account.updateProfile({ displayName: 'Marc' });
    // The edit and its response overtake the snapshot's response, which is at index 0.
    await harness.transport.runTask(1);
    await harness.transport.runTask(1);

    await harness.runNetwork();

    expect(phone.account.driver.get().displayName).toBe('Marc');
  });
});

describe('retries', () => {
  test('the socket retries at least every 15 s in the foreground', async ({
    harness,
    phone,
    device,
  }) => {
    const attemptTimesMs = [];
    vi.spyOn(device.network, 'openSocket').mockImplementation((_url, listeners) => {
      attemptTimesMs.push(phone.clock.getTimeMs());
      queueMicrotask(listeners.onClose);
      return { send: vi.fn(), close: vi.fn() };
    });
    await phone.restartApp();
    await harness.runNetwork();

    for (let elapsedS = 0; elapsedS < 300; elapsedS++) await harness.advanceClocks(1000);

    const timesMs = [...attemptTimesMs, phone.clock.getTimeMs()];
    const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(Math.max(...gapsMs)).toBeLessThanOrEqual(15_000);
  });

  test('a proof is sent within a minute when the signal returns with no connectivity event', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setInterceptor(NETWORK_FAULTS.lostRequest);
    await phone.restartApp();
    await phone.handOver(delivery);
    await harness.advanceTime(3 * MINUTE_MS);

    device.network.setInterceptor(null);
    await harness.advanceTime(MINUTE_MS);

    expect(phone.getView(delivery).proofStatus).toBe('sent');
  });

  test('Confirm uploads at once when earlier pings are backing off', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    await phone.account.startTrip(delivery.id);
    device.network.setInterceptor(restrictFault('/pings/batch', NETWORK_FAULTS.lostRequest));
    await harness.drive(5);
    device.network.setInterceptor(null);

    await phone.handOver(delivery);
    await harness.runNetwork();

    expect(phone.getView(delivery).proofStatus).toBe('sent');
  });
});

describe('the proof reminder', () => {
  test('is scheduled while a proof is pending', async ({ harness, phone, device, delivery }) => {
    device.network.setAirplaneMode(true);

    await phone.handOver(delivery);
    await harness.runNetwork();

    expect(device.notifications.listScheduled()).toMatchObject([
      { data: { type: 'proof_reminder', deliveryId: delivery.id } },
    ]);
  });

  test('is cancelled when the proof is sent', async ({ harness, phone, device, delivery }) => {
    await phone.handOver(delivery);

    await harness.runNetwork();

    expect(device.notifications.scheduleLog).toHaveLength(1);
    expect(device.notifications.listScheduled()).toEqual([]);
  });
});
