import { expect } from 'vitest';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';

test('a full store costs the oldest pings and not the proof', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  await phone.account.startTrip(delivery.id);
  await harness.drive(1);
  device.network.setAirplaneMode(true);
  await harness.drive(150);
  device.keyValueStorage.setCapacityBytes(device.keyValueStorage.getUsedBytes());

  await phone.handOver(delivery, { photoWidth: 40 });
  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(await delivery.readPhotoWidth()).toBe(40);
  expect(await delivery.listPings()).toHaveLength(1 + 50);
});

test('a store that is full of other data does not block the upload of a proof', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setAirplaneMode(true);
  await phone.account.startTrip(delivery.id);
  await phone.handOver(delivery, { photoWidth: 40 });
  device.keyValueStorage.setCapacityBytes(device.keyValueStorage.getUsedBytes());

  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(await delivery.readPhotoWidth()).toBe(40);
});

test('an item whose read failed at launch is sent when the app returns to the foreground', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setAirplaneMode(true);
  await phone.handOver(delivery);
  device.keyValueStorage.setFailingReads((key) => key.includes('/outbox/'));
  await phone.restartApp();
  device.network.setAirplaneMode(false);
  await harness.runNetwork();
  device.keyValueStorage.setFailingReads(false);

  device.appState.setActive(false);
  await phone.openApp();
  await harness.runNetwork();

  expect(phone.getView(delivery).proofStatus).toBe('sent');
});

test('a draft survives a kill', async ({ harness, phone, delivery }) => {
  await phone.fillDraft(delivery, { signedName: 'Anna', photoWidth: 40 });

  await phone.restartApp();
  await phone.account.confirmHandover(delivery.id);
  await harness.runNetwork();

  expect((await delivery.read()).proof.signedName).toBe('Anna');
  expect(await delivery.readPhotoWidth()).toBe(40);
});

test('a proof whose response could not be stored still shows after an offline restart', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.keyValueStorage.setFailingWrites((key) => key.includes('/deliveries/'));
  await phone.handOver(delivery);
  await harness.runNetwork();
  device.network.setAirplaneMode(true);

  await phone.restartApp();

  expect(phone.getView(delivery).state).toBe('delivered');
});

test('a missing photo file is no failure when the server already has the photo', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setInterceptor(restrictFault('/proof/photo', NETWORK_FAULTS.lostResponse));
  await phone.handOver(delivery);
  await harness.runNetwork();
  await device.photoFiles.deleteFile(phone.getItems()[0].payload.photoPath);

  await harness.resolveOnline(phone.account.sendNow());

  expect(phone.getView(delivery).proofStatus).toBe('sent');
});
