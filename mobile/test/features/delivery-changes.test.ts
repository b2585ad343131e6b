import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { pressButton, waitUntilTextIsAbsent } from '../support/account-flows.ts';
import { renderDelivery } from '../support/delivery-flows.ts';
import { createAssignedDelivery, createCrew } from '../support/factories.ts';

async function renderMovedDelivery() {
  const { seller, driver, delivery } = await createAssignedDelivery();
  const crew = await createCrew(seller, delivery);
  const { device } = await renderDelivery({ driver, delivery });
  const params = { id: delivery.id };
  const moveYacht = (berth: string) =>
    crew.api(routes.updateDestination, {
      params,
      body: { berth, berthLat: 43.5864, berthLng: 7.1296 },
    });
  await moveYacht('C4');
  await screen.findByText('Aurora has moved');
  return { device, moveYacht, getCrewDelivery: () => crew.api(routes.getDelivery, { params }) };
}

async function renderEditedDelivery(body) {
  const { seller, driver, delivery } = await createAssignedDelivery({
    windowStart: '2099-06-01T09:30:00+02:00',
    windowEnd: '2099-06-01T10:30:00+02:00',
  });
  await renderDelivery({ driver, delivery });
  await seller.api(routes.updateDelivery, { params: { id: delivery.id }, body });
}

test('shows the old and the new berth when the crew moves the yacht', async () => {
  await renderMovedDelivery();

  expect(screen.getByLabelText('Was Berth B12, now Berth C4')).toBeOnTheScreen();
});

test('names both marinas when the seller changes the marina', async () => {
  await renderEditedDelivery({ marina: 'Port Canto' });

  expect(
    await screen.findByLabelText('Was Berth B12, Port Vauban, now Berth B12, Port Canto'),
  ).toBeOnTheScreen();
});

test('shows the old and the new time window', async () => {
  await renderEditedDelivery({ windowEnd: '2099-06-01T12:00:00+02:00' });

  expect(
    await screen.findByLabelText(/^Was .*09:30.+10:30.*, now .*09:30.+12:00/),
  ).toBeOnTheScreen();
});

test('flags edited order lines', async () => {
  await renderEditedDelivery({ orderLines: [{ name: 'Lemons', quantity: 2, unit: 'kg' }] });

  expect(await screen.findByText(/The order was edited/)).toBeOnTheScreen();
});

test('"Got it" reaches the crew', async () => {
  const { getCrewDelivery } = await renderMovedDelivery();

  await pressButton('Got it');

  await waitFor(async () => expect((await getCrewDelivery()).changesAcknowledgedAt).not.toBeNull());
});

test('"Got it" hides the change with no signal', async () => {
  const { device } = await renderMovedDelivery();
  device.network.setAirplaneMode(true);

  await pressButton('Got it');

  await waitUntilTextIsAbsent('Aurora has moved');
});

test('an offline "Got it" does not acknowledge a later move', async () => {
  const { device, moveYacht } = await renderMovedDelivery();
  device.network.setAirplaneMode(true);
  await moveYacht('D9');
  await pressButton('Got it');
  await waitUntilTextIsAbsent('Aurora has moved');

  device.network.setAirplaneMode(false);

  expect(await screen.findByLabelText('Was Berth C4, now Berth D9')).toBeOnTheScreen();
});

test('keeps the change on screen when "Got it" cannot be stored', async () => {
  const { device } = await renderMovedDelivery();
  device.keyValueStorage.setFailingWrites(true);

  await pressButton('Got it');

  expect(await screen.findByText(/Couldn’t save that on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Aurora has moved')).toBeOnTheScreen();
});
