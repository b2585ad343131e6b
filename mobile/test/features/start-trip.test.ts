import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { router } from 'expo-router';
import { findSelectedTab, pressButton } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { createAssignedDelivery, createDelivery } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import {
  doublePressButton,
  renderAssignedDelivery,
  renderTrip,
  waitForTripMap,
} from '../support/trip-flows.ts';

const DISCLOSURE = 'Let the crew see you coming';
const GAP_WARNING = 'The crew will see gaps';

/** Taps Start on a phone that has not been asked for location. */
async function requestFirstTrip({ foreground = 'granted', background = 'granted' } = {}) {
  const device = createTestDevice();
  const { foregroundPermission, backgroundPermission } = device.location;
  foregroundPermission.setStatus('undetermined');
  foregroundPermission.setPromptAnswer(foreground);
  backgroundPermission.setStatus('undetermined');
  backgroundPermission.setPromptAnswer(background);
  const context = await renderAssignedDelivery({ device });
  await pressButton('I’m on my way');
  return { ...context, foregroundPermission, backgroundPermission };
}

describe('location permission', () => {
  test('shows the disclosure after the foreground prompt and before the background one', async () => {
    const { foregroundPermission, backgroundPermission } = await requestFirstTrip();

    await screen.findByText(DISCLOSURE);

    expect(foregroundPermission.getPromptCount()).toBe(1);
    expect(backgroundPermission.getPromptCount()).toBe(0);
  });

  test('"always" starts the trip with no warning', async () => {
    const { device } = await requestFirstTrip();

    await pressButton('Continue');

    await waitForTripMap();
    expect(device.location.isStarted()).toBe(true);
    expect(screen.queryByText(GAP_WARNING)).not.toBeOnTheScreen();
  });

  test('"while using" warns, then tracks', async () => {
    const { device } = await requestFirstTrip({ background: 'denied' });

    await pressButton('Continue');
    await screen.findByRole('heading', { name: GAP_WARNING });
    await pressButton('Start trip');

    await waitForTripMap();
    expect(device.location.isStarted()).toBe(true);
  });

  test('declining the disclosure warns without the background prompt', async () => {
    const { backgroundPermission } = await requestFirstTrip();

    await pressButton('Not now');

    expect(await screen.findByRole('heading', { name: GAP_WARNING })).toBeOnTheScreen();
    expect(backgroundPermission.getPromptCount()).toBe(0);
  });

  test('closing the disclosure starts no trip', async () => {
    const { account } = await requestFirstTrip();
    await screen.findByText(DISCLOSURE);

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'I’m on my way' })).toBeEnabled();
    expect(account.tracking.get()).toBeNull();
  });

  test('a later trip with "while using" asks nothing and warns on the map', async () => {
    const device = createTestDevice();
    device.location.backgroundPermission.setStatus('blocked');
    const { app } = await renderAssignedDelivery({ device });
    await app.runtime.permissions.requestBackgroundLocation();

    await pressButton('I’m on my way');

    await waitForTripMap();
    expect(screen.getByText(GAP_WARNING)).toBeOnTheScreen();
  });

  test('a denial starts the trip with "Location not shared"', async () => {
    const { fetchDelivery } = await requestFirstTrip({ foreground: 'denied' });

    expect(await screen.findByText('Location not shared')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await fetchDelivery()).trips).toMatchObject([{ locationStatus: 'denied' }]),
    );
  });

  test('reads the answer only once the app is active again', async () => {
    const { device, backgroundPermission } = await requestFirstTrip({ background: 'denied' });
    await screen.findByText(DISCLOSURE);
    device.appState.setActive(false);
    await pressButton('Continue');
    await waitFor(() => expect(backgroundPermission.getPromptCount()).toBe(1));

    backgroundPermission.setStatus('granted');
    device.appState.setActive(true);

    await waitForTripMap();
    expect(device.location.isStarted()).toBe(true);
  });
});

describe('second trip', () => {
  async function requestSecondTrip() {
    const context = await renderTrip();
    const { seller, driver } = context;
    const second = await createDelivery(seller, driver, { yachtName: 'Blue Horizon' });
    router.push(`/deliveries/${second.id}`);
    await pressButton('I’m on my way');
    return { ...context, second };
  }

  test('"Finish current trip" opens the map of the running trip', async () => {
    await requestSecondTrip();

    await pressButton('Finish current trip');

    await waitForTripMap();
    expect(screen.getByText('Aurora')).toBeOnTheScreen();
  });

  test('"Pause it and start this one" moves sharing to the new delivery', async () => {
    const { seller, second, fetchDelivery } = await requestSecondTrip();

    await pressButton('Pause it and start this one');

    await waitForTripMap();
    await waitFor(async () => {
      const { state } = await seller.api(routes.getDelivery, { params: { id: second.id } });
      expect(state).toBe('en_route');
    });
    expect((await fetchDelivery()).trips).toMatchObject([{ endReason: 'paused' }]);
  });
});

test('a double tap on Start creates one trip and opens one map', async () => {
  const { device, fetchDelivery } = await renderAssignedDelivery();

  await doublePressButton('I’m on my way');

  await waitForTripMap();
  await waitFor(async () => expect((await fetchDelivery()).trips).toHaveLength(1));
  expect(device.haptics.playedEffects).toEqual(['impact']);
  expect(screen.getAllByTestId('map-view', { includeHiddenElements: true })).toHaveLength(1);
});

test('starts with no network', async () => {
  const { device } = await renderAssignedDelivery();
  device.network.setAirplaneMode(true);

  await pressButton('I’m on my way');

  await waitForTripMap();
  expect(device.location.isStarted()).toBe(true);
});

test('says so when the start cannot be stored, and does not track', async () => {
  const { device } = await renderAssignedDelivery();
  device.keyValueStorage.setFailingWrites(true);

  await pressButton('I’m on my way');

  expect(await screen.findByText('The trip didn’t start')).toBeOnTheScreen();
  expect(device.location.isStarted()).toBe(false);
});

describe('a trip from another phone', () => {
  async function renderUntrackedTrip() {
    const { driver, delivery } = await createAssignedDelivery();
    await driver.api(routes.startTrip, {
      body: {
        id: crypto.randomUUID(),
        deliveryId: delivery.id,
        startedAt: new Date().toISOString(),
      },
    });
    const app = await renderApp({ driver, initialUrl: `/deliveries/${delivery.id}/trip` });
    await waitForTripMap();
    return app;
  }

  test('is not shared from this phone', async () => {
    const { device } = await renderUntrackedTrip();

    expect(screen.getByText('Location not shared')).toBeOnTheScreen();
    expect(device.location.isStarted()).toBe(false);
  });

  test('resumes on the same screen', async () => {
    const { device } = await renderUntrackedTrip();

    await pressButton('Resume on this phone');

    await screen.findByText('Waiting for GPS');
    await waitFor(() => expect(device.haptics.playedEffects).toEqual(['impact']));
    await pressButton('Back');
    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
    expect(device.location.isStarted()).toBe(true);
  });
});
