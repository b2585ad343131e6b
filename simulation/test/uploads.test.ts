import { routes } from '@yacht-delivery/contract';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../server/src/time.ts';
import { buildProof } from '../../server/test/factories.ts';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';
import { ROAD_POSITION } from './support/phone.ts';
import { createHarness } from './support/harness.ts';

/** Returns a growing list of the keys that the app writes or removes. */
function recordWrites(phone) {
  const keys = [];
  phone.setWriteInterceptor((key, write) => {
    keys.push(key);
    return write();
  });
  return keys;
}

describe('the backoff is skipped', () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    device.network.setInterceptor(restrictFault('/messages', NETWORK_FAULTS.status500));
    await phone.account.sendMessage(delivery.id, 'At gate B');
    await harness.advanceTime(MINUTE_MS);
    device.network.setInterceptor(null);
  });

  /** An opened socket also skips the backoff, and would hide the trigger under test. */
  function blockSockets({ network }) {
    vi.spyOn(network, 'openSocket').mockReturnValue({ send: vi.fn(), close: vi.fn() });
  }

  test('when connectivity returns', async ({ harness, device, delivery }) => {
    blockSockets(device);
    device.network.setAirplaneMode(true);
    device.network.setAirplaneMode(false);
    await harness.runNetwork();
    expect(await delivery.listMessages()).toHaveLength(1);
  });

  test('when the app returns to the foreground', async ({ harness, device, delivery }) => {
    blockSockets(device);
    device.appState.setActive(false);
    device.appState.setActive(true);
    await harness.runNetwork();
    expect(await delivery.listMessages()).toHaveLength(1);
  });

  test('when a socket opens', async ({ harness, device, delivery }) => {
    device.network.closeSockets();
    await harness.advanceTime(5000);
    expect(await delivery.listMessages()).toHaveLength(1);
  });
});

test('uploads every 15 s during a stationary trip', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  const uploadTimesS = [];
  const startMs = phone.clock.getTimeMs();
  device.network.setInterceptor(
    restrictFault('/pings/batch', (_request, forward) => {
      uploadTimesS.push((phone.clock.getTimeMs() - startMs) / 1000);
      return forward();
    }),
  );
  for (let elapsedS = 0; elapsedS <= 45; elapsedS += 5) {
    await phone.emitFixes(ROAD_POSITION);
    await harness.advanceTime(5000);
  }
  expect(uploadTimesS).toEqual([0, 15, 30, 45]);
});

test('a response is stored before its item is removed', async ({ harness, phone, delivery }) => {
  await phone.account.startTrip(delivery.id);
  const keys = recordWrites(phone);
  await harness.runNetwork();
  expect(keys.join(' ')).toMatch(/^[^ ]*\/deliveries\/.* .*\/outbox\//);
});

describe('a proof', () => {
  test('is delivered and sent after a kill that follows the first write of Confirm', async ({
    harness,
    phone,
    delivery,
  }) => {
    await phone.account.startTrip(delivery.id);
    await harness.runNetwork();
    await phone.fillDraft(delivery, { photoWidth: 40 });
    await new Promise((resolve) => {
      phone.setWriteInterceptor((_key, write) => {
        phone.killApp();
        resolve(write());
        return Promise.resolve();
      });
      void phone.account.confirmHandover(delivery.id);
    });
    phone.setWriteInterceptor(null);

    await phone.restartApp();
    expect(phone.getView(delivery).state).toBe('delivered');
    await harness.runNetwork();
    expect(await delivery.readPhotoWidth()).toBe(40);
  });

  test('keeps its photo file while the upload is unconfirmed', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setInterceptor(restrictFault('/proof/photo', NETWORK_FAULTS.lostResponse));
    await phone.handOver(delivery);
    await harness.advanceTime(MINUTE_MS);
    const [{ payload }] = phone.getItems();
    expect(await device.photoFiles.readBytes(payload.photoPath)).not.toBeNull();
  });

  test('stays on the phone as failed when another phone sent one first', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    await phone.handOver(delivery);
    const driver = await harness.signInOnOtherPhone();
    const body = buildProof(harness.server.clock);
    await driver.api(routes.submitProof, { params: { id: delivery.id }, body });

    device.network.setAirplaneMode(false);
    await harness.runNetwork();
    await harness.signIn();

    expect(phone.getItems()).toMatchObject([{ kind: 'proof', failureCode: 'proof_exists' }]);
  });
});

describe.for([-3, 3])('a phone clock that is %i hours wrong', (errorHours) => {
  test('loses no ping, and stamps each with server time', async ({ server }) => {
    const harness = await createHarness(server, { clockOffsetMs: errorHours * HOUR_MS });
    onTestFinished(harness.close);
    const delivery = await harness.assignDelivery();
    await harness.runNetwork();

    await harness.phone.account.startTrip(delivery.id);
    await harness.drive(2);

    expect(await delivery.listPings()).toMatchObject([
      { recordedAt: server.clock.getTimestamp(-15_000) },
      { recordedAt: server.clock.getTimestamp() },
    ]);
  });

  test('after an offline jump loses no proof', async ({ harness, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.runNetwork();
    device.network.setAirplaneMode(true);
    phone.clock.setTimeMs(phone.clock.getTimeMs() + errorHours * HOUR_MS);
    await phone.handOver(delivery);

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect(phone.getView(delivery)).toMatchObject({ state: 'delivered', proofStatus: 'sent' });
  });
});
