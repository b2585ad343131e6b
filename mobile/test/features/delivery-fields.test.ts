import { screen } from '@testing-library/react-native';
import { renderDelivery, renderLoadedApp } from '../support/delivery-flows.ts';
import { createAssignedDelivery, createLinkedDriver, createSeller } from '../support/factories.ts';

test('Delivery detail shows the marina, the recipient and the time window', async () => {
  const fixture = await createAssignedDelivery({
    windowStart: '2099-06-01T09:30:00+02:00',
    windowEnd: '2099-06-01T10:30:00+02:00',
  });

  await renderDelivery(fixture);

  expect(await screen.findByText('Chief stewardess')).toBeOnTheScreen();
  expect(screen.getByText('Port Vauban')).toBeOnTheScreen();
  expect(screen.getByText(/09:30.+10:30/)).toBeOnTheScreen();
});

test("an empty list explains that linked sellers' deliveries will appear", async () => {
  await renderLoadedApp(await createLinkedDriver(await createSeller()));

  expect(await screen.findByText(/linked sellers will appear here/)).toBeOnTheScreen();
});
