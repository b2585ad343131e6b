import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { failRequests, pressButton, waitUntilTextIsAbsent } from '../support/account-flows.ts';
import {
  HOUR_MS,
  renderDelivery,
  renderLoadedApp,
  renderUnsharedTrip,
} from '../support/delivery-flows.ts';
import {
  createAssignedDelivery,
  createDelivery,
  createLinkedDriver,
  createSeller,
} from '../support/factories.ts';

const queryButton = (name: string) => screen.queryByRole('button', { name });

describe('actions', () => {
  test('offers the start and no handover while assigned', async () => {
    await renderDelivery(await createAssignedDelivery());

    await screen.findByRole('button', { name: 'I’m on my way' });

    expect(queryButton('Hand over')).not.toBeOnTheScreen();
  });

  test('offers the handover and no start while en route', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { account } = await renderDelivery({ driver, delivery });

    await account.startTrip(delivery.id);

    await screen.findByRole('button', { name: 'Hand over' });
    expect(queryButton('I’m on my way')).not.toBeOnTheScreen();
  });

  test('leads to the map while en route', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { account } = await renderDelivery({ driver, delivery });
    await account.startTrip(delivery.id);

    await pressButton(/Map$/);

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });

  test('resumes the saved handover of an assigned delivery', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { account } = await renderDelivery({ driver, delivery });
    await account.setSignedName(delivery.id, 'A. Lindqvist');

    await pressButton('Finish handover');

    expect(await screen.findByText('Photograph the goods')).toBeOnTheScreen();
  });

  test('records a handover for a cancelled delivery', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await seller.api(routes.cancelDelivery, { params: { id: delivery.id } });
    await renderDelivery({ driver, delivery });

    await pressButton('Record handover');

    expect(await screen.findByText('Photograph the goods')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('says that a tender destination is the landing point', async () => {
    await renderDelivery(await createAssignedDelivery({ handoverType: 'tender' }));

    expect(await screen.findByText(/Meet the crew at this landing point/)).toBeOnTheScreen();
  });

  test('says that the location is not shared when the permission is denied', async () => {
    await renderUnsharedTrip((deliveryId) => `/deliveries/${deliveryId}`);

    expect(
      await screen.findByRole('button', { name: /^Location not shared.*Map$/ }),
    ).toBeOnTheScreen();
  });

  test('lists a failed attempt with its reason and note', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { account } = await renderDelivery({ driver, delivery });
    await account.startTrip(delivery.id);

    await account.reportFailedAttempt(delivery.id, 'recipient_absent', 'Rang twice');

    expect(await screen.findByText('Nobody aboard')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t deliver .* Rang twice/)).toBeOnTheScreen();
  });

  test('explains a trip that timed out', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const id = crypto.randomUUID();
    const startedAt = new Date(Date.now() - 12 * HOUR_MS).toISOString();
    await driver.api(routes.startTrip, { body: { id, deliveryId: delivery.id, startedAt } });
    const body = { endedAt: new Date().toISOString(), endReason: 'timeout' };
    await driver.api(routes.endTrip, { params: { id }, body });

    await renderDelivery({ driver, delivery });

    expect(await screen.findByText('Your trip ended after 12 hours')).toBeOnTheScreen();
  });

  async function renderRejectedStart() {
    const { driver, delivery } = await createAssignedDelivery();
    const { device, account } = await renderDelivery({ driver, delivery });
    failRequests(device, '/trips', 'trip_in_progress');
    await account.startTrip(delivery.id);
  }

  test('explains a rejected start and offers no Retry', async () => {
    await renderRejectedStart();

    expect(await screen.findByText(/Another trip was still running/)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('dismisses the notice of a rejected start', async () => {
    await renderRejectedStart();

    await pressButton('Dismiss');

    await waitUntilTextIsAbsent('Your trip didn’t start');
  });
});

describe('calls', () => {
  async function openCallSheet() {
    const seller = await createSeller({ phone: '+33 4 65 71 20 41' });
    const driver = await createLinkedDriver(seller);
    const delivery = await createDelivery(seller, driver, { recipientPhone: '+33 6 39 98 56 78' });
    const { device } = await renderDelivery({ driver, delivery });
    await pressButton('Call');
    return device.urlOpener;
  }

  test.each([
    ['Recipient', 'tel:+33639985678'],
    ['Seller', 'tel:+33465712041'],
  ])('dials the %s', async (role, expectedUrl) => {
    const urlOpener = await openCallSheet();

    await pressButton(new RegExp(`${role} ·`));

    await waitFor(() => expect(urlOpener.openedUrls).toEqual([expectedUrl]));
  });

  test('keeps the number on screen when the phone cannot dial', async () => {
    const urlOpener = await openCallSheet();
    urlOpener.installedSchemes.delete('tel');

    await pressButton(/Recipient ·/);

    expect(await screen.findByText(/couldn’t start the call/)).toBeOnTheScreen();
    expect(screen.getByText('Recipient · +33 6 39 98 56 78')).toBeOnTheScreen();
  });

  test('offers no call when the delivery has no number', async () => {
    await renderDelivery(await createAssignedDelivery());

    await screen.findByText('Chief stewardess');

    expect(queryButton('Call')).not.toBeOnTheScreen();
  });
});

describe('a delivery that is not on the phone', () => {
  test('is no longer available after its seller removes the link', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await renderDelivery({ driver, delivery });
    await screen.findByText('Wild sea bass');

    await seller.api(routes.updateLink, {
      params: { id: driver.linkId },
      body: { status: 'removed' },
    });

    expect(await screen.findByText('This delivery is no longer available')).toBeOnTheScreen();
  });

  test('is not called unavailable while the server is unreachable', async () => {
    const { driver } = await createAssignedDelivery();
    const { app, device } = await renderLoadedApp(driver);
    device.network.setAirplaneMode(true);

    await app.restart({ initialUrl: `/deliveries/${crypto.randomUUID()}` });

    expect(await screen.findByText('Couldn’t load this delivery')).toBeOnTheScreen();
  });
});
