import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import {
  failRequests,
  pressButton,
  typeText,
  waitUntilTextIsAbsent,
} from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  createWindow,
  findRow,
  HOUR_MS,
  postMessage,
  queueProof,
  renderLoadedApp,
  renderUnsharedTrip,
  submitProof,
} from '../support/delivery-flows.ts';
import { createAssignedDelivery, createDelivery } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

function pullToRefresh() {
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
  list.props.refreshControl.props.onRefresh();
}

function removeLink({ seller, driver }) {
  const params = { id: driver.linkId };
  return seller.api(routes.updateLink, { params, body: { status: 'removed' } });
}

describe('rows', () => {
  test('shows the yacht, berth, seller, time window and state', async () => {
    const { driver } = await createAssignedDelivery({
      windowStart: '2099-06-01T09:30:00+02:00',
      windowEnd: '2099-06-01T10:30:00+02:00',
    });
    await renderApp({ driver });

    const row = within(await findRow('Aurora'));

    for (const text of ['B12', 'Riviera Provisions', /^09:30–10:30/, 'Assigned']) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('groups deliveries under Today, Upcoming and Done', async () => {
    const { seller, driver } = await createAssignedDelivery();
    await createDelivery(seller, driver, { yachtName: 'Sirocco', ...createWindow(48 * HOUR_MS) });
    await submitProof({
      driver,
      delivery: await createDelivery(seller, driver, { yachtName: 'Halcyon' }),
    });

    await renderLoadedApp(driver);

    await findRow('Halcyon');
    expect(screen.root).toHaveTextContent(/Today.*Aurora.*Upcoming.*Sirocco.*Done.*Halcyon/);
  });

  test('flags a delivery whose window has passed as overdue', async () => {
    const { driver } = await createAssignedDelivery(createWindow(-30 * HOUR_MS));
    await renderApp({ driver });

    expect(within(await findRow('Aurora')).getByText('Overdue')).toBeOnTheScreen();
  });

  test('flags a delivery whose yacht changed berth', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await renderLoadedApp(driver);

    await seller.api(routes.updateDelivery, { params: { id: delivery.id }, body: { berth: 'C4' } });

    expect(await within(await findRow('Aurora')).findByText('Moved')).toBeOnTheScreen();
  });

  test('shows the most urgent flag instead of the assigned state', async () => {
    const { driver } = await createAssignedDelivery(createWindow(-30 * HOUR_MS));
    await renderApp({ driver });

    expect(await findRow('Aurora')).not.toHaveTextContent(/Assigned/);
  });

  test('keeps the state beside the unsent badge', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { device, account } = await renderLoadedApp(driver);
    device.network.setAirplaneMode(true);

    await account.sendMessage(delivery.id, 'At gate B');

    await screen.findByText('Unsent');
    expect(await findRow('Aurora')).toHaveTextContent(/Assigned/);
  });

  test('counts unread messages', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await renderLoadedApp(driver);

    await postMessage(seller, delivery, 'First');
    await postMessage(seller, delivery, 'Second');

    expect(await screen.findByText('2 new messages')).toBeOnTheScreen();
  });

  test('shows the unsent badge only until the outbox has sent the item', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { device, account } = await renderLoadedApp(driver);
    device.network.setAirplaneMode(true);
    await account.sendMessage(delivery.id, 'At gate B');
    await screen.findByText('Unsent');

    device.network.setAirplaneMode(false);

    await waitUntilTextIsAbsent('Unsent');
  });

  test('opens the map from the active trip card', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { account } = await renderLoadedApp(driver);
    await account.startTrip(delivery.id);

    await pressButton('Continue trip');

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });

  test('says on the active trip card that the location is not shared', async () => {
    await renderUnsharedTrip(() => '/');

    expect(await screen.findByText('Location not shared')).toBeOnTheScreen();
  });

  test("says that the day is done after today's last handover", async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const session = await renderLoadedApp(driver);

    await queueProof(session, delivery);

    expect(await screen.findByText('All done for today')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchFor(query: string) {
    const { seller, driver } = await createAssignedDelivery();
    await createDelivery(seller, driver, { yachtName: 'Étoile de Mer' });
    await renderLoadedApp(driver);
    await pressButton('Search deliveries');
    await typeText('Search deliveries', query);
  }

  test('finds a yacht, ignoring case and accents', async () => {
    await searchFor('ETOILE');

    await waitUntilTextIsAbsent('Aurora');
    expect(screen.getByText('Étoile de Mer')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchFor('Calypso');

    expect(await screen.findByText('No matching deliveries')).toBeOnTheScreen();
  });

  test('restores the list when it closes', async () => {
    await searchFor('Calypso');

    await pressButton('Close search');

    expect(await findRow('Aurora')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton until the first snapshot arrives', async () => {
    const { driver } = await createAssignedDelivery();
    const device = createTestDevice();
    device.network.setInterceptor(({ path }, forward) =>
      path === '/sync' ? new Promise(() => undefined) : forward(),
    );

    await renderApp({ driver, device });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when the first load fails', async () => {
    const { driver } = await createAssignedDelivery();
    const device = createTestDevice();
    failRequests(device, '/sync', 'service_unavailable');
    await renderApp({ driver, device });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    device.network.setInterceptor(null);

    await fireEvent.press(retryButton);

    expect(await findRow('Aurora')).toBeOnTheScreen();
  });

  test('shows the stored list after a restart with no signal', async () => {
    const { driver } = await createAssignedDelivery();
    const { app, device, account } = await renderLoadedApp(driver);
    await account.refresh();
    device.network.setAirplaneMode(true);

    await app.restart();

    expect(await findRow('Aurora')).toBeOnTheScreen();
    expect(await screen.findByText('No signal')).toBeOnTheScreen();
  });

  test('fetches a new delivery on pull to refresh', async () => {
    const { seller, driver } = await createAssignedDelivery();
    const { device } = await renderLoadedApp(driver);
    device.network.makeSocketsHalfOpen();
    await createDelivery(seller, driver, { yachtName: 'Sirocco' });

    pullToRefresh();

    expect(await findRow('Sirocco')).toBeOnTheScreen();
  });

  test('says when a pull to refresh fails', async () => {
    const { driver } = await createAssignedDelivery();
    const { device } = await renderLoadedApp(driver);
    failRequests(device, '/sync', 'service_unavailable');

    pullToRefresh();

    expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  });
});

describe('a removed seller', () => {
  test('loses its assigned deliveries', async () => {
    const { seller, driver } = await createAssignedDelivery();
    await renderLoadedApp(driver);
    await findRow('Aurora');

    await removeLink({ seller, driver });

    expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
  });

  test('keeps its running trip until the trip ends', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await createDelivery(seller, driver, { yachtName: 'Sirocco' });
    const { account } = await renderLoadedApp(driver);
    await account.startTrip(delivery.id);
    await waitFor(() => expect(account.outboxItems.get()).toHaveLength(0));

    await removeLink({ seller, driver });

    await waitUntilTextIsAbsent('Sirocco');
    expect(screen.getByRole('button', { name: 'Continue trip' })).toBeOnTheScreen();
    await account.pauseTrip(delivery.id);
    expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
  });
});
