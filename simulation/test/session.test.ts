import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../server/src/time.ts';
import { createEmail } from '../../server/test/factories.ts';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';
import { flushPromises } from './support/transport.ts';

function listAccountData({ phone: { device }, driverId }) {
  const keys = [...device.keyValueStorage.store.keys(), ...device.photoFiles.store.keys()];
  return keys.filter((key) => key.includes(driverId));
}

function listSessions({ server, driverId }) {
  return server.database
    .selectFrom('sessions')
    .selectAll()
    .where('driverId', '=', driverId)
    .execute();
}

test('concurrent requests with an expired token share one refresh', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  harness.skipTime(16 * MINUTE_MS);
  device.network.requestLog.length = 0;

  await phone.account.sendMessage(delivery.id, 'At gate B');
  await phone.account.startTrip(delivery.id);
  await harness.resolveOnline(phone.account.refresh());

  expect(device.network.requestLog.filter(({ path }) => path === '/session')).toHaveLength(1);
  expect(phone.getItems()).toEqual([]);
});

describe('a refused refresh', () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.runNetwork();
    device.network.setAirplaneMode(true);
    await phone.account.sendMessage(delivery.id, 'At gate B');
    await harness.signInOnOtherPhone();
    device.network.setAirplaneMode(false);
  });

  test('stops tracking', async ({ harness, device }) => {
    await harness.runNetwork();

    expect(device.location.isStarted()).toBe(false);
  });

  test('leads to Sign-in after a kill that follows the end of tracking', async ({
    harness,
    phone,
    device,
  }) => {
    phone.setWriteInterceptor(async (key, write) => {
      await write();
      if (key.endsWith('/localTrip')) phone.killApp();
    });
    await harness.runNetwork();
    phone.setWriteInterceptor(null);
    device.network.setAirplaneMode(true);

    await phone.restartApp();

    expect(phone.session.status).toBe('signedOut');
  });

  test('leads to Sign-in with the count of unsent items', async ({ harness, phone }) => {
    await harness.runNetwork();

    expect(phone.session).toMatchObject({
      status: 'signedOut',
      expiredSession: { email: harness.email, unsentCount: 1 },
    });
  });

  test("keeps the outbox for the driver's return", async ({ harness, phone, delivery }) => {
    await harness.runNetwork();
    await phone.restartApp();

    await harness.signIn();

    expect(await delivery.listMessages()).toMatchObject([{ body: 'At gate B' }]);
  });

  test('is not followed by tracking at the next sign-in, even if storing the stop failed', async ({
    harness,
    phone,
    device,
  }) => {
    device.keyValueStorage.setFailingWrites((key) => key.endsWith('/localTrip'));
    await harness.runNetwork();
    device.keyValueStorage.setFailingWrites(false);

    await harness.signIn();

    expect(phone.getTracking()).toBeNull();
  });
});

describe('signing out', () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.drive(1);
    await phone.fillDraft(delivery);
    device.network.setAirplaneMode(true);
    await phone.account.sendMessage(delivery.id, 'At gate B');
  });

  test('stops tracking without the network', async ({ phone, device }) => {
    await phone.runtime.signOut();

    expect(phone.session.status).toBe('signedOut');
    expect(device.location.isStarted()).toBe(false);
  });

  test('offline revokes the session and pauses the trip once the network returns', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    await phone.runtime.signOut();
    await phone.restartApp();

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect(await listSessions(harness)).toEqual([]);
    expect((await delivery.read()).trips).toMatchObject([{ endReason: 'paused' }]);
    expect([...device.secureStorage.store.keys()]).toEqual([]);
  });

  test("erases the account's keys and photos", async ({ harness, phone }) => {
    expect(listAccountData(harness)).not.toEqual([]);

    await phone.runtime.signOut();

    expect(listAccountData(harness)).toEqual([]);
  });

  test('is finished by the next launch when the app is killed halfway', async ({
    harness,
    phone,
  }) => {
    phone.setWriteInterceptor((key, write) => {
      if (key.includes('/outbox/')) phone.killApp();
      return write();
    });
    void phone.runtime.signOut();
    await flushPromises();
    phone.setWriteInterceptor(null);
    expect(listAccountData(harness)).not.toEqual([]);

    await phone.openApp();

    expect(phone.session).toEqual({ status: 'signedOut', expiredSession: null });
    expect(listAccountData(harness)).toEqual([]);
  });

  test('is finished by the next sign-in when erasing failed', async ({
    harness,
    phone,
    device,
  }) => {
    device.keyValueStorage.setFailingWrites((key) => key.includes(harness.driverId));
    await phone.runtime.signOut();
    device.keyValueStorage.setFailingWrites(false);
    device.network.setAirplaneMode(false);

    await harness.signIn(createEmail());

    expect(listAccountData(harness)).toEqual([]);
  });
});

test('a response that arrives after sign-out stores nothing', async ({
  harness,
  phone,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.transport.runTask();

  await phone.runtime.signOut();
  await harness.runNetwork();

  expect(listAccountData(harness)).toEqual([]);
});

test('deleting the account erases its data when the response is lost', async ({
  harness,
  phone,
  device,
}) => {
  device.network.setInterceptor(restrictFault('/driver', NETWORK_FAULTS.lostResponse));

  await harness.resolveOnline(phone.runtime.deleteAccount());
  await harness.advanceTime(15_000);

  expect(phone.session).toEqual({ status: 'signedOut', expiredSession: null });
  expect(listAccountData(harness)).toEqual([]);
});

test('a refused refresh keeps a draft that follows a failed account deletion', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setAirplaneMode(true);
  await harness.resolveOnline(phone.runtime.deleteAccount());
  await phone.fillDraft(delivery);
  await harness.signInOnOtherPhone();

  device.network.setAirplaneMode(false);
  await harness.runNetwork();
  await harness.signIn();

  expect(phone.account.drafts.get().has(delivery.id)).toBe(true);
});

test('a reinstalled app clears the token that the keychain kept', async ({ phone, device }) => {
  const { store } = device.keyValueStorage;
  for (const key of [...store.keys()]) store.delete(key);

  await phone.restartApp();

  expect(phone.session.status).toBe('signedOut');
  expect([...device.secureStorage.store.keys()]).toEqual([]);
});

describe('registration', () => {
  const readDriver = ({ server, driverId }) =>
    server.database.selectFrom('drivers').selectAll().where('id', '=', driverId).executeTakeFirst();

  test('sends the push token after sign-in', async ({ harness, device }) => {
    const pushToken = device.notifications.getCurrentPushToken();

    expect(await readDriver(harness)).toMatchObject({ pushToken, pushPlatform: 'ios' });
  });

  test('sends a push token that changed while offline', async ({ harness, device }) => {
    device.network.setAirplaneMode(true);
    device.notifications.setPushToken('rotated-token');
    await harness.runNetwork();

    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    expect((await readDriver(harness)).pushToken).toBe('rotated-token');
  });

  test('sends the chosen language while the push token stays pending', async ({
    harness,
    phone,
    device,
  }) => {
    device.notifications.setPushTokenAvailability('pending');
    await phone.restartApp();

    await phone.runtime.language.setChoice('fr');
    await harness.runNetwork();

    expect((await readDriver(harness)).locale).toBe('fr');
  });
});
