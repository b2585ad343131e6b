import { describe, expect } from 'vitest';
import { createEmail } from '../../../server/test/factories.ts';
import { test } from '../support/fixtures.ts';

test('a locked keychain delays uploads and does not sign the driver out', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.runNetwork();
  phone.killApp();
  device.secureStorage.setLocked(true);
  await harness.drive(2);
  expect(await delivery.listPings()).toEqual([]);

  device.secureStorage.setLocked(false);
  await phone.openApp();
  await harness.runNetwork();

  expect(await delivery.listPings()).toHaveLength(2);
});

test('a photo is uploaded after the document directory changes', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setAirplaneMode(true);
  await phone.handOver(delivery, { photoWidth: 40 });
  device.photoFiles.setDocumentDirectory('file:///updated-container');
  device.photoFiles.purgeTemporary();

  await phone.restartApp();
  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(await delivery.readPhotoWidth()).toBe(40);
});

test('a missing photo file still delivers the signature, and shows the proof as failed', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.handOver(delivery, { signedName: 'Anna' });
  await device.photoFiles.deleteFile(phone.getItems()[0].payload.photoPath);

  await harness.runNetwork();

  expect((await delivery.read()).proof).toMatchObject({ signedName: 'Anna', photoUrl: null });
  expect(phone.getView(delivery)).toMatchObject({
    proofStatus: 'failed',
    proofFailure: { code: 'photo_missing' },
  });
});

test('a corrupt stored entry is kept and counted, and the other items are sent', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setAirplaneMode(true);
  await phone.account.sendMessage(delivery.id, 'Corrupt');
  await phone.handOver(delivery);
  const { store } = device.keyValueStorage;
  const key = [...store.keys()].find((candidate) => candidate.endsWith(phone.getItems()[0].id));
  store.set(key, store.get(key).slice(0, 40));

  await phone.restartApp();
  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(phone.getView(delivery).proofStatus).toBe('sent');
  expect(phone.account.outboxSummary.get()).toMatchObject({ totalCount: 1, unreadableCount: 1 });
  expect(store.get(key)).toBeDefined();
});

describe("a second driver on a phone that holds the first one's outbox", () => {
  test.beforeEach(async ({ harness, phone, device, delivery }) => {
    device.network.setAirplaneMode(true);
    await phone.handOver(delivery);
    await harness.signInOnOtherPhone();
    device.network.setAirplaneMode(false);
    await harness.runNetwork();
    await harness.signIn(createEmail());
  });

  test('neither sees nor sends it', async ({ harness, phone, device }) => {
    device.network.requestLog.length = 0;

    await harness.resolveOnline(phone.account.sendNow());

    expect(phone.account.deliveries.get().size).toBe(0);
    expect(phone.getItems()).toEqual([]);
    expect(device.network.requestLog).toEqual([]);
  });

  test('leaves it for the first driver when signing out', async ({ harness, phone, delivery }) => {
    await harness.resolveOnline(phone.runtime.signOut());

    await harness.signIn();

    expect((await delivery.read()).proof.photoUrl).not.toBeNull();
  });
});
