import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createOffsetClock } from '../../dev/fake-clock.ts';
import { pressButton } from '../support/account-flows.ts';
import { listPushes } from '../support/api.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { createDelivery } from '../support/factories.ts';
import {
  renderAssignedDelivery,
  renderTrip,
  ROAD_POSITION,
  waitForTripMap,
} from '../support/trip-flows.ts';

const EXPECTED_URLS = {
  ios: [
    ['Apple Maps', 'maps://?daddr=43.587100,7.128400'],
    ['Google Maps', 'comgooglemaps://?daddr=43.587100,7.128400'],
  ],
  android: [
    ['Google Maps', 'google.navigation:q=43.587100,7.128400'],
    ['Waze', 'https://waze.com/ul?ll=43.587100,7.128400&navigate=yes'],
  ],
};

test('5. Start trip: the delivery is en route and the seller sees a ping every 15 s', async () => {
  const clock = createOffsetClock();
  const device = createTestDevice({ clock });
  const { fetchDelivery, fetchPings } = await renderAssignedDelivery({ device });

  await pressButton('I’m on my way');
  await waitForTripMap();
  const startMs = clock.getTimeMs();
  for (let elapsedMs = 0; elapsedMs <= 30_000; elapsedMs += 5000) {
    clock.setOffsetMs(elapsedMs);
    await device.location.emitFixes([{ ...ROAD_POSITION, timestampMs: startMs + elapsedMs }]);
  }

  expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
  await waitFor(async () => expect(await fetchPings()).toHaveLength(3));
  const pingTimesMs = (await fetchPings()).map((ping) => Date.parse(ping.recordedAt) - startMs);
  expect(pingTimesMs.toSorted((first, second) => first - second)).toEqual([0, 15_000, 30_000]);
  expect((await fetchDelivery()).state).toBe('en_route');
});

test('6. Single trip: starting another delivery is blocked with a prompt', async () => {
  const { account, seller, driver } = await renderTrip();
  const second = await createDelivery(seller, driver, { yachtName: 'Blue Horizon' });
  router.push(`/deliveries/${second.id}`);

  await pressButton('I’m on my way');

  expect(await screen.findByRole('heading', { name: 'You’re already on a trip' })).toBeVisible();
  expect(account.deliveries.get().get(second.id).state).toBe('assigned');
});

test.each(EXPECTED_URLS[Platform.OS])(
  '7. Navigate: %s opens with the berth coordinates',
  async (appName, expectedUrl) => {
    const { device } = await renderTrip();

    await pressButton('Navigate');
    await pressButton(appName);

    await waitFor(() => expect(device.urlOpener.openedUrls).toEqual([expectedUrl]));
  },
);

test('12. Cancellation: a push arrives, the delivery is cancelled and sharing stops', async () => {
  const { device, delivery, cancelDelivery } = await renderTrip();
  const token = device.notifications.getCurrentPushToken();
  await waitFor(() => expect(JSON.stringify(device.network.requestLog)).toContain(token));
  // The socket closes in the background, so only the push can tell the phone.
  device.appState.setActive(false);

  await cancelDelivery();
  const push = await waitFor(async () => {
    const [latestPush] = await listPushes(token);
    expect(latestPush?.data).toEqual({ type: 'delivery_cancelled', deliveryId: delivery.id });
    return latestPush;
  });
  device.notifications.receivePush(push.data);

  expect(await screen.findByText('Delivery cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Sharing stopped')).toBeOnTheScreen();
  await waitFor(() => expect(device.location.isStarted()).toBe(false));
});
