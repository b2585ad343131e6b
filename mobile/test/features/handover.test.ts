import { screen, waitFor } from '@testing-library/react-native';
import { findSelectedTab, pressButton, typeText } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  completeHandover,
  doublePressButton,
  drawSignature,
  openNameStep,
  openSignatureStep,
  renderAssignedDelivery,
  renderTrip,
  waitForTripMap,
} from '../support/trip-flows.ts';

const NAME_LABEL = 'Recipient’s name';
const CANCELLATION_QUESTION = 'Were the goods already handed over?';

async function openCamera(device = createTestDevice()) {
  const context = await renderTrip({ device });
  await pressButton('Hand over');
  return context;
}

async function renderSignedDraft() {
  const context = await renderTrip();
  await openSignatureStep();
  await drawSignature();
  return context;
}

describe('camera', () => {
  test('asks for the permission when it first opens', async () => {
    const device = createTestDevice();
    device.camera.permission.setStatus('undetermined');

    await openCamera(device);

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    expect(device.camera.permission.getPromptCount()).toBe(1);
  });

  test('offers the phone settings when the permission is blocked', async () => {
    const device = createTestDevice();
    device.camera.permission.setStatus('blocked');
    await openCamera(device);

    await pressButton('Open phone settings');

    await waitFor(() => expect(device.urlOpener.openedUrls).toEqual(['app-settings:']));
  });

  test('offers a retry when it does not start', async () => {
    await openCamera(createTestDevice({ camera: 'failing' }));

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await openCamera();

    await pressButton('Turn torch on');

    expect(screen.getByTestId('camera-view').props.isTorchOn).toBe(true);
  });

  test('a retake replaces the stored photo', async () => {
    const { device } = await openCamera();
    await pressButton('Take photo');
    await pressButton('Retake');
    const [firstPath] = device.photoFiles.store.keys();

    await pressButton('Take photo');

    await screen.findByRole('button', { name: 'Use photo' });
    await waitFor(() => expect(device.photoFiles.store.size).toBe(1));
    expect(device.photoFiles.store.has(firstPath)).toBe(false);
  });

  test('says so when the photo cannot be saved', async () => {
    const { device } = await openCamera();
    device.photoFiles.setFailingWrites(true);

    await pressButton('Take photo');

    expect(await screen.findByText('The photo wasn’t saved')).toBeOnTheScreen();
  });
});

describe('recipient name', () => {
  test('is required', async () => {
    await renderTrip({ overrides: { recipientName: null } });
    await openNameStep();

    await pressButton('Continue');

    expect(await screen.findByText('Enter the name of the person who signs.')).toBeOnTheScreen();
  });

  test('accepts 80 code points outside the basic plane', async () => {
    const { fetchProof } = await renderTrip();
    const signedName = '𠮷'.repeat(80);
    await openNameStep();

    await typeText(NAME_LABEL, signedName);
    await pressButton('Continue');
    await drawSignature();
    await pressButton('Confirm');

    await screen.findByText('Proof sent');
    expect(await fetchProof()).toMatchObject({ signedName });
  });

  test('refuses 81 code points without cutting them', async () => {
    await renderTrip();
    await openNameStep();

    await typeText(NAME_LABEL, '𠮷'.repeat(81));
    await pressButton('Continue');

    expect(screen.getByText('This name has 81 characters. Shorten it to 80.')).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('𠮷'.repeat(81));
  });
});

describe('Confirm', () => {
  test('refuses a signature of 9 points', async () => {
    await renderTrip();
    await openSignatureStep();
    await drawSignature(Array.from({ length: 9 }, (_, index) => ({ x: index * 10, y: 50 })));

    await pressButton('Confirm');

    expect(await screen.findByText(/too short for a signature/)).toBeOnTheScreen();
  });

  test('refuses a cleared signature', async () => {
    await renderSignedDraft();

    await pressButton('Clear');
    await pressButton('Confirm');

    expect(await screen.findByText(/Ask the recipient to sign/)).toBeOnTheScreen();
  });

  test('a double tap queues one proof', async () => {
    const { account, device } = await renderSignedDraft();
    device.network.setAirplaneMode(true);

    await doublePressButton('Confirm');

    await screen.findByText('Proof pending');
    expect(account.outboxSummary.get().proofCount).toBe(1);
    expect(device.haptics.playedEffects.filter((effect) => effect === 'success')).toHaveLength(1);
  });

  test('keeps the signature when storage fails, and succeeds on Retry', async () => {
    const { device } = await renderSignedDraft();
    device.keyValueStorage.setFailingWrites(true);
    await pressButton('Confirm');
    await screen.findByText('The proof wasn’t saved');

    device.keyValueStorage.setFailingWrites(false);
    await pressButton('Retry');

    expect(await screen.findByText('Proof sent')).toBeOnTheScreen();
  });

  test('returns to the camera when the photo file has gone', async () => {
    const { device } = await renderSignedDraft();
    device.photoFiles.store.clear();

    await pressButton('Confirm');

    expect(await screen.findByText('The photo is no longer on this phone')).toBeOnTheScreen();
  });

  test.each([
    ['Delivery detail', async () => pressButton('Back')],
    ['the trip map', async () => undefined],
    [
      '"Continue trip"',
      async () => {
        await pressButton('Back');
        await screen.findByText('Wild sea bass');
        await pressButton('Back');
        await pressButton(/Continue trip/);
        await waitForTripMap();
      },
    ],
  ])('from %s, Back then leads to the list', async (_origin, openOrigin) => {
    await renderTrip();
    await openOrigin();
    await completeHandover();
    await screen.findByText('Proof sent');

    await pressButton('Back');

    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  test('survives a killed app and resumes at the signature', async () => {
    const { app, delivery, fetchProof } = await renderSignedDraft();

    await app.restart({ initialUrl: `/deliveries/${delivery.id}/handover` });
    await pressButton('Confirm');

    await screen.findByText('Proof sent');
    expect((await fetchProof()).signature.strokes[0]).toHaveLength(12);
  });

  test('closing before a photo asks nothing', async () => {
    await openCamera();

    await pressButton('Close');

    expect(await waitForTripMap()).toBeOnTheScreen();
  });

  test.each([
    ['Keep for later', 1],
    ['Discard', 0],
  ])('leaving with "%s" keeps %d photos', async (buttonName, expectedCount) => {
    const { account, device } = await openCamera();
    await pressButton('Take photo');
    await screen.findByText('Check the photo');

    await pressButton('Close');
    await pressButton(buttonName);

    await waitForTripMap();
    expect(account.drafts.get().size).toBe(expectedCount);
    expect(device.photoFiles.store.size).toBe(expectedCount);
  });
});

describe('cancellation', () => {
  test('stops sharing and asks whether the goods were handed over', async () => {
    const { device, cancelDelivery } = await renderSignedDraft();

    await cancelDelivery();

    expect(await screen.findByText(CANCELLATION_QUESTION)).toBeOnTheScreen();
    await waitFor(() => expect(device.location.isStarted()).toBe(false));
  });

  test('"Yes" records the proof after the cancellation', async () => {
    const { cancelDelivery, fetchDelivery } = await renderSignedDraft();
    await cancelDelivery();

    await pressButton('Yes, finish the proof');
    await pressButton('Confirm');

    await screen.findByText('Proof sent');
    expect(await fetchDelivery()).toMatchObject({
      state: 'cancelled',
      proof: { isAfterCancellation: true },
    });
  });

  test('"No" discards the draft', async () => {
    const { account, cancelDelivery } = await renderSignedDraft();
    await cancelDelivery();

    await pressButton('No, discard it');

    await screen.findByText('Delivery cancelled');
    expect(account.drafts.get().size).toBe(0);
  });

  test('is not asked again after "I already handed it over"', async () => {
    const { cancelDelivery } = await renderTrip();
    await cancelDelivery();

    await pressButton('I already handed it over');

    await screen.findByText('Photograph the goods');
    expect(screen.queryByText(CANCELLATION_QUESTION)).not.toBeOnTheScreen();
  });
});

test('a link to Hand over before the trip opens Delivery detail', async () => {
  const { app, delivery } = await renderAssignedDelivery();

  await app.restart({ initialUrl: `/deliveries/${delivery.id}/handover` });

  expect(await screen.findByRole('button', { name: 'I’m on my way' })).toBeOnTheScreen();
});
