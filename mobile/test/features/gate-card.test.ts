import { screen } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { pressButton, typeText } from '../support/account-flows.ts';
import { renderDelivery } from '../support/delivery-flows.ts';
import { createAssignedDelivery } from '../support/factories.ts';

test('shows the driver, plate, seller, yacht, berth and order reference with no signal', async () => {
  const { driver, delivery } = await createAssignedDelivery({ orderRef: 'RP-2041' });
  await driver.api(routes.updateDriver, {
    body: { displayName: 'Marco Bellini', numberPlate: 'GH-482-KT' },
  });
  const { device } = await renderDelivery({ driver, delivery });
  device.network.setAirplaneMode(true);

  await pressButton('Gate card');

  for (const text of [
    'Marco Bellini',
    'GH-482-KT',
    'Riviera Provisions',
    'Aurora',
    'B12',
    'RP-2041',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('completes a missing profile and returns to the card', async () => {
  await renderDelivery(await createAssignedDelivery(), '/gate-card');

  await pressButton('Add your details');
  await typeText('Name', 'Marco Bellini');
  await typeText('Number plate', 'gh-482-kt');
  await pressButton('Save');

  expect(await screen.findByText('GH-482-KT')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add your details' })).not.toBeOnTheScreen();
});

test('names the landing point of a tender handover', async () => {
  await renderDelivery(await createAssignedDelivery({ handoverType: 'tender' }), '/gate-card');

  expect(await screen.findByText('Port Vauban · Tender landing point')).toBeOnTheScreen();
});
