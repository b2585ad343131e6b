import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { createAssignedDelivery, createCrew, createEmail } from './factories.ts';
import { renderApp } from './render-app.tsx';
import { subscribeToDelivery } from './subscribe-to-delivery.ts';

test('opens signed out without a driver', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Send login code' })).toBeOnTheScreen();
});

test('keeps stored data across a restart with no network', async () => {
  const { driver, seller } = await createAssignedDelivery();
  const app = await renderApp({ driver, initialUrl: '/stores' });
  await screen.findByText(seller.storeName);

  app.device.network.setAirplaneMode(true);
  await app.restart({ initialUrl: '/stores' });

  expect(await screen.findByText(seller.storeName)).toBeOnTheScreen();
});

test('forgets the open screen across a restart', async () => {
  const app = await renderApp({ driver: { email: createEmail() }, initialUrl: '/stores' });
  await screen.findByRole('heading', { name: 'Stores' });

  await app.restart({ initialUrl: '/settings' });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test("collects a delivery's frames for the crew", async () => {
  const { seller, delivery } = await createAssignedDelivery();
  const crew = await createCrew(seller, delivery);
  const frames = await subscribeToDelivery(crew.token, delivery.id);

  await seller.api(routes.cancelDelivery, { params: { id: delivery.id } });

  await waitFor(() =>
    expect(frames).toContainEqual({ type: 'delivery.updated', deliveryId: delivery.id }),
  );
});
