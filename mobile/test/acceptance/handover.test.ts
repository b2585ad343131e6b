import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressButton, typeText } from '../support/account-flows.ts';
import {
  completeHandover,
  drawSignature,
  listUploadedPings,
  openNameStep,
  openSignatureStep,
  renderTrip,
  ROAD_POSITION,
} from '../support/trip-flows.ts';

test('9. Offline handover: the proof is pending, then sent after the queued pings', async () => {
  const { device, fetchDelivery, fetchPings, fetchProof } = await renderTrip();
  const latitudes = [43.578, 43.579, 43.58];
  device.network.setAirplaneMode(true);
  for (const lat of latitudes) await device.location.emitFixes([{ ...ROAD_POSITION, lat }]);

  await openNameStep();
  await typeText('Recipient’s name', 'Anna Lindqvist');
  await pressButton('Continue');
  await drawSignature();
  await pressButton('Confirm');

  expect(await screen.findByText('Proof pending')).toBeOnTheScreen();
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
  expect(device.location.isStarted()).toBe(false);

  device.network.setAirplaneMode(false);

  expect(await screen.findByText('Proof sent')).toBeOnTheScreen();
  expect(listUploadedPings(device).map((ping) => ping.lat)).toEqual(latitudes);
  expect(await fetchPings()).toHaveLength(latitudes.length);
  expect((await fetchDelivery()).state).toBe('delivered');
  expect(await fetchProof()).toMatchObject({
    signedName: 'Anna Lindqvist',
    photoUrl: expect.any(String),
  });
});

test('10. Sharing stops: moving the phone after delivery records and sends no ping', async () => {
  const { account, device, fetchPings } = await renderTrip();
  await device.location.emitFixes([ROAD_POSITION]);
  await completeHandover();
  await screen.findByText('Proof sent');

  await device.location.emitLateFixes([{ lat: 43.6, lng: 7.2 }]);

  expect(device.location.isStarted()).toBe(false);
  expect(account.outboxSummary.get().pingCount).toBe(0);
  expect(listUploadedPings(device)).toMatchObject([ROAD_POSITION]);
  expect(await fetchPings()).toMatchObject([ROAD_POSITION]);
});

test('11. Validation: a blank signature blocks confirmation with a message', async () => {
  const { account, delivery } = await renderTrip();
  await openSignatureStep();

  await pressButton('Confirm');

  expect(await screen.findByText('Ask the recipient to sign before you confirm.')).toBeVisible();
  expect(account.deliveries.get().get(delivery.id)).toMatchObject({
    state: 'en_route',
    proof: null,
  });
});

// It is here because only this directory runs under the Android preset.
if (Platform.OS === 'android') {
  test('Android Back returns to the previous step of Hand over', async () => {
    await renderTrip();
    await openSignatureStep();

    DeviceEventEmitter.emit('hardwareBackPress');

    await waitFor(() => expect(screen.getByLabelText('Recipient’s name')).toBeOnTheScreen());
  });
}
