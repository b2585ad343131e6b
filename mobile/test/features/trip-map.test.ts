import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createManualClock, createOffsetClock } from '../../dev/fake-clock.ts';
import { pressButton, waitUntilTextIsAbsent } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { GATE, renderTrip, ROAD_POSITION, waitForTripMap } from '../support/trip-flows.ts';

const BERTH_COORDINATES = '43.587100, 7.128400';
const HOUR_MS = 3_600_000;

function returnToApp(device) {
  device.appState.setActive(false);
  device.appState.setActive(true);
}

describe('sharing banner', () => {
  test('waits for GPS while every fix is inaccurate', async () => {
    const { device } = await renderTrip();

    await device.location.emitFixes([{ ...ROAD_POSITION, accuracyM: 300 }]);

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('shows the time of the last sync', async () => {
    await renderTrip();

    expect(screen.getByText(/^Last sync \d+:\d\d/)).toBeOnTheScreen();
  });

  test('says that positions are saved while offline', async () => {
    const { device } = await renderTrip();
    device.network.setAirplaneMode(true);

    await device.location.emitFixes([ROAD_POSITION]);

    expect(await screen.findByText('Offline, saving position')).toBeOnTheScreen();
  });

  test('offers the phone settings when precise location is off', async () => {
    const device = createTestDevice();
    device.location.setPrecise(false);
    await renderTrip({ device });
    await screen.findByText('Precise location off');

    await pressButton('Open phone settings');

    await waitFor(() => expect(device.urlOpener.openedUrls).toEqual(['app-settings:']));
  });

  test('says so when location is switched off during the trip', async () => {
    const { device } = await renderTrip();

    device.location.setServiceEnabled(false);
    returnToApp(device);

    expect(await screen.findByText('Location is switched off')).toBeOnTheScreen();
    expect(screen.getByText('Location not shared')).toBeOnTheScreen();
  });

  test('"Switch location on" starts sharing on Android', async () => {
    const device = createTestDevice({ platform: 'android' });
    device.location.setServiceEnabled(false);
    await renderTrip({ device });

    await pressButton('Switch location on');

    await waitFor(() => expect(device.location.isStarted()).toBe(true));
  });

  test('"Allow location" starts sharing a trip that began without it', async () => {
    const device = createTestDevice();
    device.location.foregroundPermission.setStatus('denied');
    device.location.foregroundPermission.setPromptAnswer('denied');
    await renderTrip({ device });
    device.location.foregroundPermission.setPromptAnswer('granted');

    await pressButton('Allow location');

    await waitFor(() => expect(device.location.isStarted()).toBe(true));
    await waitUntilTextIsAbsent('Location not shared');
  });
});

describe('map', () => {
  test('shows the driver, the berth and the gate', async () => {
    const { device } = await renderTrip({ overrides: GATE });

    await device.location.emitFixes([ROAD_POSITION]);

    await waitFor(() =>
      expect(screen.getByTestId('map-view').props).toMatchObject({
        driver: ROAD_POSITION,
        berth: { lat: 43.5871, lng: 7.1284, label: 'B12' },
        gate: { lat: GATE.gateLat, lng: GATE.gateLng, label: 'Gate' },
      }),
    );
  });

  test('does not move the driver while another screen covers it', async () => {
    const { device, account } = await renderTrip();
    await pressButton('Hand over');
    await screen.findByText('Photograph the goods');

    await act(() => device.location.emitFixes([ROAD_POSITION]));

    expect(account.tracking.get().position).toMatchObject(ROAD_POSITION);
    expect(screen.getByTestId('map-view', { includeHiddenElements: true }).props.driver).toBeNull();
  });

  test('gives the distance and direction to the berth', async () => {
    const { device } = await renderTrip();

    await device.location.emitFixes([ROAD_POSITION]);

    expect(await screen.findByLabelText('1 km, north to berth')).toBeOnTheScreen();
  });

  test('names the landing point of a tender handover', async () => {
    const { device } = await renderTrip({ overrides: { handoverType: 'tender' } });

    await device.location.emitFixes([ROAD_POSITION]);

    expect(await screen.findByLabelText('1 km, north to tender')).toBeOnTheScreen();
    expect(screen.getByText('Meet the tender at the landing point')).toBeOnTheScreen();
  });

  test('follows a berth change and flags it', async () => {
    const { updateDelivery } = await renderTrip();

    await updateDelivery({ berth: 'C7', berthLat: 43.5862, berthLng: 7.1292 });

    expect(await screen.findByText('Aurora has moved')).toBeOnTheScreen();
    expect(screen.getByTestId('map-view').props.berth).toEqual({
      lat: 43.5862,
      lng: 7.1292,
      label: 'C7',
    });
  });

  test('offers to recentre after a pan', async () => {
    const { device } = await renderTrip();
    await fireEvent(screen.getByTestId('map-view'), 'pan');

    await pressButton('Recentre map');

    expect(device.recenterMap).toHaveBeenCalledTimes(1);
  });

  test('keeps Hand over when the panel is collapsed', async () => {
    await renderTrip();

    await pressButton('Show more map');

    await waitUntilTextIsAbsent('Navigate');
    expect(screen.getByRole('button', { name: 'Hand over' })).toBeOnTheScreen();
  });
});

describe('coordinate view', () => {
  test('replaces the map while offline', async () => {
    const { device } = await renderTrip();

    device.network.setAirplaneMode(true);

    expect(await screen.findByText(BERTH_COORDINATES)).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  test('replaces a map that has not loaded in 10 s', async () => {
    const clock = createManualClock();
    await renderTrip({ device: createTestDevice({ clock, map: 'stalled' }) });
    expect(screen.queryByText(BERTH_COORDINATES)).not.toBeOnTheScreen();

    clock.advance(10_000);

    expect(await screen.findByText(BERTH_COORDINATES)).toBeOnTheScreen();
  });

  test('is used on a phone with no map', async () => {
    await renderTrip({ device: createTestDevice({ map: 'absent' }) });

    expect(screen.getByText(BERTH_COORDINATES)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('opens the web directions when the app is not installed', async () => {
    const { device } = await renderTrip();
    device.urlOpener.installedSchemes.delete('comgooglemaps');

    await pressButton('Navigate');
    await pressButton('Google Maps');

    await waitFor(() =>
      expect(device.urlOpener.openedUrls).toEqual([
        'https://www.google.com/maps/dir/?api=1&destination=43.587100%2C7.128400',
      ]),
    );
  });

  test('gives the coordinates when nothing opens', async () => {
    const { device } = await renderTrip();
    device.urlOpener.installedSchemes.clear();

    await pressButton('Navigate');
    await pressButton('Apple Maps');

    expect(await screen.findByText(new RegExp(BERTH_COORDINATES))).toBeOnTheScreen();
  });

  test.each([
    ['Apple Maps', 'maps://?daddr=43.587100,7.128400'],
    ['Navigate to gate with Apple Maps', 'maps://?daddr=43.588200,7.126200'],
  ])('with a gate, "%s" opens %s', async (buttonName, expectedUrl) => {
    const { device } = await renderTrip({ overrides: GATE });

    await pressButton('Navigate');
    await pressButton(buttonName);

    await waitFor(() => expect(device.urlOpener.openedUrls).toEqual([expectedUrl]));
  });
});

describe('2-hour reminder', () => {
  test('opens the trip map, which repeats the question', async () => {
    const clock = createOffsetClock();
    const { device } = await renderTrip({ device: createTestDevice({ clock }) });
    await pressButton('Back');
    // Offline, so that no response corrects the clock.
    device.network.setAirplaneMode(true);
    clock.setOffsetMs(2 * HOUR_MS);

    const [reminder] = device.notifications.listScheduled();
    device.notifications.tapNotification(reminder.data);

    await waitForTripMap();
    expect(screen.getByText('Still on your way?')).toBeOnTheScreen();
  });
});
