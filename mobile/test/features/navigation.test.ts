import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  findSelectedTab,
  getLoadedAccount,
  pressButton,
  signInOnScreen,
  submitEmail,
  typeText,
} from '../support/account-flows.ts';
import { listPushes } from '../support/api.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  createAssignedDelivery,
  createDelivery,
  createEmail,
  createLinkedDriver,
  createSeller,
} from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

const ACCESS_NOTES = 'North gate, code 4471.';

async function renderDeliveries() {
  const { driver, delivery } = await createAssignedDelivery();
  const app = await renderApp({ driver });
  await screen.findByText('Aurora');
  return { app, notifications: app.device.notifications, deliveryId: delivery.id };
}

describe('notification taps', () => {
  test('the push that the server sent for a new delivery opens it', async () => {
    const seller = await createSeller();
    const driver = await createLinkedDriver(seller);
    const { device } = await renderApp({ driver });
    const token = device.notifications.getCurrentPushToken();
    await waitFor(() => expect(JSON.stringify(device.network.requestLog)).toContain(token));
    await createDelivery(seller, driver);
    await waitFor(async () => expect(await listPushes(token)).toHaveLength(1));

    const [push] = await listPushes(token);
    device.notifications.tapNotification(push.data);

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
  });

  test('a message opens Chat', async () => {
    const { notifications, deliveryId } = await renderDeliveries();

    notifications.tapNotification({ type: 'message', deliveryId });

    expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
  });

  test('an invite opens Stores', async () => {
    const { notifications } = await renderDeliveries();

    notifications.tapNotification({ type: 'invite' });

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  });

  test('an invite closes an open delivery instead of stacking the tabs again', async () => {
    const { notifications, deliveryId } = await renderDeliveries();
    notifications.tapNotification({ type: 'delivery_changed', deliveryId });
    await screen.findByText(ACCESS_NOTES);

    notifications.tapNotification({ type: 'invite' });

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { includeHiddenElements: true })).toHaveLength(3);
  });

  test('a second tap for the open delivery adds no screen', async () => {
    const { notifications, deliveryId } = await renderDeliveries();
    notifications.tapNotification({ type: 'delivery_changed', deliveryId });
    await screen.findByText(ACCESS_NOTES);

    notifications.tapNotification({ type: 'delivery_changed', deliveryId });
    await pressButton('Back');

    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('malformed data opens nothing', async () => {
    const { notifications } = await renderDeliveries();

    notifications.tapNotification({ type: 'message', deliveryId: '../settings' });

    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('a cold start opens the delivery, and Back leads to Deliveries', async () => {
    const { app, notifications, deliveryId } = await renderDeliveries();
    notifications.setLaunchTap({ type: 'delivery_assigned', deliveryId });

    await app.restart();

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('a cold start while signed out opens the delivery after sign-in', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const device = createTestDevice();
    device.notifications.setLaunchTap({ type: 'delivery_assigned', deliveryId: delivery.id });
    await renderApp({ device });

    await signInOnScreen(driver.email);

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
  });

  test('a tap during the code step keeps that step', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    const { device } = await renderApp();
    const code = await submitEmail(driver.email);

    device.notifications.tapNotification({ type: 'delivery_assigned', deliveryId: delivery.id });
    await typeText('Login code', code);

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  test('open a delivery, and Back leads to Deliveries', async () => {
    const { driver, delivery } = await createAssignedDelivery();

    await renderApp({ driver, initialUrl: `/deliveries/${delivery.id}` });

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('open after sign-in, and Back leads to Deliveries', async () => {
    const { driver, delivery } = await createAssignedDelivery();
    await renderApp({ initialUrl: `/deliveries/${delivery.id}` });

    await signInOnScreen(driver.email);

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('ignore a returnPath that is not a screen of the app', async () => {
    await renderApp({ initialUrl: '/sign-in?returnPath=//example.com' });

    await signInOnScreen(createEmail());

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  });

  test('an unknown route leads back to Deliveries', async () => {
    await renderApp({ driver: { email: createEmail() }, initialUrl: '/orders/7' });

    await pressButton('Go to Deliveries');

    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('unreadable storage offers Retry, which restores the session', async () => {
    const { app } = await renderDeliveries();
    app.device.keyValueStorage.setFailingReads(true);
    await app.restart();
    await screen.findByText('Can’t open your saved work');

    app.device.keyValueStorage.setFailingReads(false);
    await pressButton('Retry');

    expect(await screen.findByText('Aurora')).toBeOnTheScreen();
  });

  test('a render error shows the error boundary, and Retry restores the screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const driver = await createLinkedDriver(await createSeller());
    const account = await getLoadedAccount(await renderApp({ driver, initialUrl: '/stores' }));
    const [link] = account.links.get();
    await account.refresh();

    await account.links.publish([{ ...link, storeName: null }]);
    await screen.findByText('Something went wrong');
    await account.refresh();
    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Stores' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
