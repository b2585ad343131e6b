import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from '../support/network-faults.ts';

test('a rejected item at the head of a queue does not block the items behind it', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  const otherDelivery = await harness.assignDelivery(await harness.createLinkedSeller());
  await harness.runNetwork();
  device.network.setAirplaneMode(true);
  await phone.account.sendMessage(delivery.id, 'Rejected');
  await phone.account.sendMessage(otherDelivery.id, 'Accepted');
  await harness.seller.setLinkStatus('removed');

  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(phone.getItems()).toMatchObject([
    { payload: { body: 'Rejected' }, failureCode: 'not_found' },
  ]);
  expect(await otherDelivery.listMessages()).toMatchObject([{ body: 'Accepted' }]);
});

test('a photo that never finishes uploading does not delay chat', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.setInterceptor(restrictFault('/proof/photo', NETWORK_FAULTS.timeout));
  await phone.handOver(delivery);
  await harness.runNetwork();

  await phone.account.sendMessage(delivery.id, 'All aboard');
  await harness.runNetwork();

  expect(await delivery.listMessages()).toMatchObject([{ body: 'All aboard' }]);
  expect(phone.getView(delivery).proofStatus).toBe('pending');
});

test('two offline handovers in a row each reach their own delivery', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  const nextDelivery = await harness.assignDelivery();
  await harness.runNetwork();
  device.network.setAirplaneMode(true);
  await phone.account.startTrip(delivery.id);
  await phone.handOver(delivery, { signedName: 'Anna', photoWidth: 40 });
  await phone.account.startTrip(nextDelivery.id);
  await phone.handOver(nextDelivery, { signedName: 'Ben', photoWidth: 50 });

  device.network.setAirplaneMode(false);
  await harness.runNetwork();

  expect(await delivery.read()).toMatchObject({
    state: 'delivered',
    proof: { signedName: 'Anna' },
  });
  expect(await nextDelivery.read()).toMatchObject({
    state: 'delivered',
    proof: { signedName: 'Ben' },
  });
  expect([await delivery.readPhotoWidth(), await nextDelivery.readPhotoWidth()]).toEqual([40, 50]);
});

test('a double tap on Start creates one trip', async ({ harness, phone, delivery }) => {
  const tapStart = () => phone.account.startTrip(delivery.id, { shouldPauseOpenTrip: true });

  const results = await Promise.all([tapStart(), tapStart()]);
  await harness.runNetwork();

  expect(results).toEqual(['started', 'started']);
  expect((await delivery.read()).trips).toMatchObject([{ endedAt: null }]);
});

test('a double tap on Confirm queues one proof', async ({ phone, delivery }) => {
  await phone.fillDraft(delivery);
  const tapConfirm = () => phone.account.confirmHandover(delivery.id);

  const results = await Promise.all([tapConfirm(), tapConfirm()]);

  expect(results).toEqual(['confirmed', 'confirmed']);
  expect(phone.getItems()).toMatchObject([{ kind: 'proof' }]);
});

test('a half-open socket is replaced, and what it missed is fetched', async ({
  harness,
  phone,
  device,
  delivery,
}) => {
  device.network.makeSocketsHalfOpen();
  await delivery.sendMessage('crew', 'Use the port side');
  await harness.runNetwork();
  expect(phone.getView(delivery).unreadCount).toBe(0);

  await harness.advanceTime(35_000);

  expect(phone.getView(delivery).unreadCount).toBe(1);
});
