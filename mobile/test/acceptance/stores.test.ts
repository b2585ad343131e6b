import { screen } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import {
  findSelectedTab,
  openTab,
  pressButton,
  requestToJoin,
  signInOnScreen,
} from '../support/account-flows.ts';
import {
  createDelivery,
  createEmail,
  createInvitedDriver,
  createSeller,
} from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

test('1. Empty start: a new email opens an empty Stores screen, and Deliveries is empty', async () => {
  await renderApp();

  await signInOnScreen(createEmail());

  expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  expect(
    await screen.findByText('No stores yet – ask a seller to invite you or request to join.'),
  ).toBeOnTheScreen();
  await openTab('Deliveries');
  expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
});

test('2. Accept invite: the link becomes active and its deliveries appear', async () => {
  const seller = await createSeller();
  const driver = await createInvitedDriver(seller);
  await createDelivery(seller, driver);
  await renderApp({ driver });

  await openTab('Stores');
  await pressButton('Accept Riviera Provisions');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  const { items } = await seller.api(routes.listLinks, { query: {} });
  expect(items).toMatchObject([{ status: 'active' }]);
  await openTab('Deliveries');
  expect(await screen.findByText('Aurora')).toBeOnTheScreen();
});

test('3. Request to join: a store code shows as pending, and again as "Already requested"', async () => {
  const seller = await createSeller();
  await renderApp({ driver: { email: createEmail() }, initialUrl: '/stores' });

  await requestToJoin(seller.storeCode);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Riviera Provisions')).toBeOnTheScreen();

  await requestToJoin(seller.storeCode);
  expect(await screen.findByText('Already requested')).toBeOnTheScreen();
});
