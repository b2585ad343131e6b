import { describe, expect } from 'vitest';
import { test } from './support/fixtures.ts';
import { NETWORK_FAULTS, restrictFault } from './support/network-faults.ts';

describe("after the seller's link is removed, a delivery", () => {
  test('without local work disappears', async ({ harness, phone, delivery }) => {
    await harness.seller.setLinkStatus('removed');

    await harness.runNetwork();

    expect(phone.getView(delivery)).toBeUndefined();
  });

  test('with a running trip stays until the trip ends', async ({ harness, phone, delivery }) => {
    await phone.account.startTrip(delivery.id);
    await harness.seller.setLinkStatus('removed');
    await harness.drive(1);
    expect(phone.getView(delivery).state).toBe('en_route');

    await phone.account.pauseTrip(delivery.id);
    await harness.runNetwork();

    expect(phone.getView(delivery)).toBeUndefined();
  });

  test('with a draft stays and can be handed over', async ({ harness, phone, delivery }) => {
    await phone.fillDraft(delivery, { photoWidth: 40 });
    await harness.seller.setLinkStatus('removed');
    await harness.runNetwork();

    await phone.account.confirmHandover(delivery.id);
    await harness.runNetwork();

    expect(await delivery.readPhotoWidth()).toBe(40);
  });

  test('that was started offline shows the messages that it missed', async ({
    harness,
    phone,
    device,
    delivery,
  }) => {
    device.network.setAirplaneMode(true);
    await phone.account.startTrip(delivery.id);
    await harness.seller.setLinkStatus('removed');
    await delivery.sendMessage('crew', 'Use the port side');
    device.network.setInterceptor(restrictFault('/trips', NETWORK_FAULTS.lostRequest));
    device.network.setAirplaneMode(false);
    await harness.runNetwork();

    device.network.setInterceptor(null);
    await harness.resolveOnline(phone.account.sendNow());

    expect(phone.getView(delivery).unreadCount).toBe(1);
  });
});
