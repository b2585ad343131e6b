import { screen } from '@testing-library/react-native';
import { createManualClock } from '../../dev/fake-clock.ts';
import { pressButton } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { sendChatMessage } from '../support/delivery-flows.ts';
import { completeHandover, renderAssignedDelivery, waitForTripMap } from '../support/trip-flows.ts';

/** The clock stands still, so no request times out either. */
async function renderWithUnansweredRequests() {
  const device = createTestDevice({ clock: createManualClock() });
  const context = await renderAssignedDelivery({ device });
  await screen.findByRole('button', { name: 'I’m on my way' });
  device.network.setInterceptor(() => new Promise(() => undefined));
  return context;
}

describe('while no request is answered', () => {
  test('a cold start shows the cached list', async () => {
    const { app, delivery } = await renderWithUnansweredRequests();

    await app.restart();

    expect(await screen.findByText(delivery.yachtName)).toBeOnTheScreen();
  });

  test('Start opens the trip map', async () => {
    await renderWithUnansweredRequests();

    await pressButton('I’m on my way');

    expect(await waitForTripMap()).toBeOnTheScreen();
  });

  test('Send shows the message', async () => {
    await renderWithUnansweredRequests();
    await pressButton('Chat');

    await sendChatMessage('Two crates are on the quay');

    expect(await screen.findByLabelText(/^Driver · You, Two crates/)).toBeOnTheScreen();
  });

  test('Confirm shows the pending proof', async () => {
    await renderWithUnansweredRequests();
    await pressButton('I’m on my way');
    await waitForTripMap();

    await completeHandover();

    expect(await screen.findByText('Proof pending')).toBeOnTheScreen();
  });
});
