import { screen } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import {
  failRequests,
  getLoadedAccount,
  openTab,
  pressButton,
  requestToJoin,
  typeText,
  waitUntilTextIsAbsent,
} from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  createAssignedDelivery,
  createEmail,
  createInvitedDriver,
  createLinkedDriver,
  createSeller,
} from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

const EMPTY_TEXT = /^No stores yet/;

function renderStores({ driver = { email: createEmail() }, device = undefined } = {}) {
  return renderApp({ driver, device, initialUrl: '/stores' });
}

async function getOnlyLink(seller) {
  const { items } = await seller.api(routes.listLinks, { query: {} });
  return items[0];
}

async function renderPendingRequest() {
  const seller = await createSeller();
  await renderStores();
  await requestToJoin(seller.storeCode);
  await screen.findByText('Pending');
  return seller;
}

async function answerRequest(seller, status) {
  const { id } = await getOnlyLink(seller);
  await seller.api(routes.updateLink, { params: { id }, body: { status } });
}

describe('first load', () => {
  test('shows a skeleton until the snapshot arrives', async () => {
    const device = createTestDevice();
    device.network.setInterceptor((request, forward) =>
      request.path === '/sync' ? new Promise(() => undefined) : forward(),
    );

    await renderStores({ device });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry after a failure', async () => {
    const device = createTestDevice();
    failRequests(device, '/sync', 'internal_error');
    await renderStores({ device });
    await screen.findByText('Couldn’t load your stores');

    device.network.setInterceptor(null);
    await pressButton('Retry');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});

describe('invites', () => {
  test('a new invite appears without a refresh and is counted on the tab', async () => {
    const driver = { email: createEmail() };
    await renderStores({ driver });
    await screen.findByText(EMPTY_TEXT);

    await createInvitedDriver(await createSeller(), driver.email);

    expect(await screen.findByRole('tab', { name: 'Stores, 1 invite' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept Riviera Provisions' })).toBeOnTheScreen();
  });

  test('Decline removes the invite and tells the seller', async () => {
    const seller = await createSeller();
    await renderStores({ driver: await createInvitedDriver(seller) });

    await pressButton('Decline Riviera Provisions');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(await getOnlyLink(seller)).toMatchObject({ status: 'declined' });
  });

  test('Accept while offline shows an error and keeps the invite', async () => {
    const app = await renderStores({ driver: await createInvitedDriver(await createSeller()) });
    await getLoadedAccount(app);
    app.device.network.setAirplaneMode(true);

    await pressButton('Accept Riviera Provisions');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByText('Riviera Provisions')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('accepts a store code in lower case with a hyphen', async () => {
    const { storeCode } = await createSeller();
    await renderStores();

    await requestToJoin(` ${storeCode.slice(0, 4)}-${storeCode.slice(4)}`.toLowerCase());

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('accepts a seller email', async () => {
    const seller = await createSeller();
    await renderStores();

    await requestToJoin(seller.email.toUpperCase());

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test.each([
    ['a malformed store code', 'ABC0', /Codes never contain 0, O, 1 or I/],
    ['a malformed email', 'store@', /Enter a full email address/],
    ['an unknown store', 'ZZZZ2222', /No store has that code or email/],
  ])('explains %s and keeps the text', async (_description, text, expectedError) => {
    await renderStores();

    await requestToJoin(text);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Store code or seller email')).toHaveDisplayValue(text);
  });

  test('keeps the typed text when the form is closed and reopened', async () => {
    await renderStores();
    await pressButton('Request to join');
    await typeText('Store code or seller email', 'K7MP');

    await pressButton('Close');
    await pressButton('Request to join');

    expect(await screen.findByLabelText('Store code or seller email')).toHaveDisplayValue('K7MP');
  });

  test('answers "Already linked" for an active store', async () => {
    const seller = await createSeller();
    await renderStores({ driver: await createLinkedDriver(seller) });

    await requestToJoin(seller.storeCode);

    expect(await screen.findByText('Already linked')).toBeOnTheScreen();
  });

  test.each([
    ['active', 'Active'],
    ['declined', 'Declined'],
  ])('shows a request that the seller sets to %s', async (status, expectedLabel) => {
    await answerRequest(await renderPendingRequest(), status);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('a declined request leads to the request form', async () => {
    await answerRequest(await renderPendingRequest(), 'declined');

    await pressButton(/Declined/);
    await pressButton('Request again');

    expect(await screen.findByLabelText('Store code or seller email')).toBeOnTheScreen();
  });

  test('removes a declined request from the list', async () => {
    await answerRequest(await renderPendingRequest(), 'declined');

    await pressButton(/Declined/);
    await pressButton('Remove from list');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('withdraws a pending request', async () => {
    const seller = await renderPendingRequest();

    await pressButton(/Riviera Provisions/);
    await pressButton('Withdraw request');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(await getOnlyLink(seller)).toMatchObject({ status: 'removed' });
  });
});

describe('leaving a store', () => {
  async function leaveStore() {
    await openTab('Stores');
    await pressButton(/Riviera Provisions.*Active/);
    await pressButton('Leave store');
    await screen.findByText(EMPTY_TEXT);
    await openTab('Deliveries');
  }

  test('Cancel keeps the link', async () => {
    const { seller, driver } = await createAssignedDelivery();
    await renderStores({ driver });

    await pressButton(/Riviera Provisions/);
    await pressButton('Cancel');

    expect(await screen.findByText('1 delivery to go')).toBeOnTheScreen();
    expect(await getOnlyLink(seller)).toMatchObject({ status: 'active' });
  });

  test('removes its deliveries from the list', async () => {
    const { driver } = await createAssignedDelivery();
    await renderApp({ driver });
    await screen.findByText('Aurora');

    await leaveStore();

    await screen.findByRole('heading', { name: 'Deliveries' });
    await waitUntilTextIsAbsent('Aurora');
  });

  test('keeps the delivery of a running trip', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const account = await getLoadedAccount(await renderApp({ driver }));
    await account.startTrip(delivery.id);
    await account.sendNow();

    await leaveStore();
    await account.refresh();

    expect(await screen.findByText('Aurora')).toBeOnTheScreen();
  });
});

test('shows the cached stores with an offline banner after a restart in airplane mode', async () => {
  const app = await renderStores({ driver: await createLinkedDriver(await createSeller()) });
  await screen.findByText('Active');
  app.device.network.setAirplaneMode(true);

  await app.restart({ initialUrl: '/stores' });

  expect(await screen.findByText('No signal')).toBeOnTheScreen();
  expect(screen.getByText('Riviera Provisions')).toBeOnTheScreen();
});
