import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { findSelectedTab, pressButton, typeText } from '../support/account-flows.ts';
import { createCrew } from '../support/factories.ts';
import { GATE, renderTrip } from '../support/trip-flows.ts';

async function selectReason(name: string) {
  await pressButton('Couldn’t deliver');
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function pauseTrip() {
  await pressButton('Pause trip');
  await screen.findByText('Pause this trip?');
  await pressButton('Pause trip');
}

function findStartButton() {
  return screen.findByRole('button', { name: 'I’m on my way' });
}

describe('pause', () => {
  test('stops sharing and returns the delivery to assigned', async () => {
    const { device, fetchDelivery } = await renderTrip();

    await pauseTrip();

    await findStartButton();
    expect(device.location.isStarted()).toBe(false);
    await waitFor(async () =>
      expect(await fetchDelivery()).toMatchObject({
        state: 'assigned',
        trips: [{ endReason: 'paused' }],
      }),
    );
  });

  test('leaves no trip map behind Delivery detail', async () => {
    await renderTrip();
    await pauseTrip();
    await findStartButton();

    await pressButton('Back');

    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('says that the trip is still running when it cannot be stored', async () => {
    const { device } = await renderTrip();
    device.keyValueStorage.setFailingWrites(true);

    await pauseTrip();

    expect(await screen.findByText('The trip is still running')).toBeOnTheScreen();
  });
});

describe('Couldn’t deliver', () => {
  test('stops sharing offline, and the crew later sees the attempt', async () => {
    const { device, seller, delivery } = await renderTrip();
    const crew = await createCrew(seller, delivery);
    device.network.setAirplaneMode(true);

    await selectReason('Nobody aboard');
    await typeText('Note (optional)', ' Rang twice ');
    await pressButton('End trip');

    await findStartButton();
    expect(device.location.isStarted()).toBe(false);
    device.network.setAirplaneMode(false);
    await waitFor(async () =>
      expect(await crew.api(routes.getDelivery, { params: { id: delivery.id } })).toMatchObject({
        state: 'assigned',
        trips: [{ endReason: 'failed', failureReason: 'recipient_absent', note: 'Rang twice' }],
      }),
    );
  });

  test('requires a reason', async () => {
    await renderTrip();
    await pressButton('Couldn’t deliver');

    await pressButton('End trip');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('requires a note for "Other"', async () => {
    await renderTrip();
    await selectReason('Other');
    await typeText('Note', '   ');

    await pressButton('End trip');

    expect(await screen.findByText('Write a few words on what happened.')).toBeOnTheScreen();
  });

  test('states the length of a note that is too long', async () => {
    await renderTrip();
    await selectReason('Other');

    await typeText('Note', 'a'.repeat(501));

    expect(await screen.findByText(/501 characters. Shorten it to 500/)).toBeOnTheScreen();
  });

  test('keeps the note when the sheet is closed and opened again', async () => {
    await renderTrip();
    await selectReason('Other');
    await typeText('Note', 'Road closed');

    await pressButton('Close');
    await pressButton('Couldn’t deliver');

    expect(await screen.findByDisplayValue('Road closed')).toBeOnTheScreen();
  });
});

describe('ETA and arrival', () => {
  test('one tap sends an ETA to the seller', async () => {
    const { fetchDelivery } = await renderTrip();
    await pressButton('Send ETA');

    await pressButton('In 20 minutes');

    expect(await screen.findByRole('button', { name: /^ETA \d/ })).toBeOnTheScreen();
    await waitFor(async () => {
      const [{ etaAt }] = (await fetchDelivery()).trips;
      expect((Date.parse(etaAt) - Date.now()) / 60_000).toBeCloseTo(20, 0);
    });
  });

  test('a fix near the gate marks the trip arrived for driver and seller', async () => {
    const { device, fetchDelivery } = await renderTrip({ overrides: GATE });

    await device.location.emitFixes([{ lat: GATE.gateLat + 0.001, lng: GATE.gateLng }]);

    expect(await screen.findByText(/^Arrived \d/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await fetchDelivery()).trips).toMatchObject([{ arrivedAt: expect.any(String) }]),
    );
  });
});

test('after a cancellation, "Back to Deliveries" opens the list', async () => {
  const { cancelDelivery } = await renderTrip();
  await cancelDelivery();

  await pressButton('Back to Deliveries');

  expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
});

test('the access notes open Delivery detail', async () => {
  await renderTrip();

  await pressButton('North gate, code 4471.');

  expect(await screen.findByText('Wild sea bass')).toBeOnTheScreen();
});
