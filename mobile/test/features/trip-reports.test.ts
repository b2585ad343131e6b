import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/account-flows.ts';
import { renderTrip } from '../support/trip-flows.ts';

test.each([
  ['Yacht not at the berth', 'yacht_absent'],
  ['Access refused', 'access_denied'],
  ['Goods refused', 'goods_refused'],
])('the failure reason "%s" reaches the seller as %s', async (label, failureReason) => {
  const { fetchDelivery } = await renderTrip();
  await pressButton('Couldn’t deliver');
  await fireEvent.press(await screen.findByRole('radio', { name: label }));

  await pressButton('End trip');

  await waitFor(async () =>
    expect((await fetchDelivery()).trips).toMatchObject([{ failureReason }]),
  );
});

test('offers an ETA of 5, 10, 20, 30 or 60 minutes', async () => {
  await renderTrip();

  await pressButton('Send ETA');

  const options = await screen.findAllByRole('button', { name: /^In \d+ minutes$/ });
  expect(options).toHaveLength(5);
  for (const [index, minutes] of [5, 10, 20, 30, 60].entries()) {
    expect(options[index]).toHaveAccessibleName(`In ${minutes} minutes`);
  }
});

test('an ETA chosen offline reaches the seller when the signal returns', async () => {
  const { device, fetchDelivery } = await renderTrip();
  device.network.setAirplaneMode(true);
  await pressButton('Send ETA');
  await pressButton('In 10 minutes');
  await screen.findByRole('button', { name: /^ETA \d/ });

  device.network.setAirplaneMode(false);

  await waitFor(async () =>
    expect((await fetchDelivery()).trips).toMatchObject([{ etaAt: expect.any(String) }]),
  );
});

test('the trip map leads to Chat', async () => {
  await renderTrip();

  await pressButton('Chat');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
