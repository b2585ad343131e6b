import { screen } from '@testing-library/react-native';
import { createProofLine, routes } from '@yacht-delivery/contract';
import { failRequests, pressButton } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  findRow,
  queueProof,
  renderDelivery,
  submitProof,
  submitProofWithoutPhoto,
} from '../support/delivery-flows.ts';
import { createAssignedDelivery, createDelivery } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderAssignedDelivery } from '../support/trip-flows.ts';

test('confirms the handover and that sharing has stopped', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  await session.account.startTrip(delivery.id);

  await queueProof(session, delivery);

  expect(await screen.findByText('Delivered to Aurora')).toBeOnTheScreen();
  expect(await screen.findByText(/Location sharing has stopped/)).toBeOnTheScreen();
});

test('shows the photo, signature and name of a pending proof with no signal', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  session.device.network.setAirplaneMode(true);

  await queueProof(session, delivery);

  expect(await screen.findByText('Proof pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Handover photo' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Signature' })).toBeOnTheScreen();
  expect(screen.getByText('A. Lindqvist')).toBeOnTheScreen();
});

test('stays pending until the server also has the photo', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  failRequests(session.device, '/proof/photo', 'storage_unavailable');

  await queueProof(session, delivery);
  await session.account.sendNow();

  expect(await screen.findByText('Proof pending')).toBeOnTheScreen();
});

test('gives the reason for a rejected proof', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  failRequests(session.device, '/proof', 'proof_exists');

  await queueProof(session, delivery);

  expect(await screen.findByText(/already has another proof/)).toBeOnTheScreen();
});

test('sends a rejected proof on Retry', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  failRequests(session.device, '/proof', 'validation_failed');
  await queueProof(session, delivery);
  await screen.findByText('Proof not sent');
  session.device.network.setInterceptor(null);

  await pressButton('Retry');

  expect(await screen.findByText('Proof sent')).toBeOnTheScreen();
});

test('shows the lines as signed when the seller edited the order meanwhile', async () => {
  const { seller, delivery, ...session } = await renderAssignedDelivery();
  const [fish, wine] = delivery.orderLines.map(createProofLine);
  session.device.network.setAirplaneMode(true);
  const orderLines = [{ name: 'Lemons', quantity: 2, unit: 'kg' }];
  await seller.api(routes.updateDelivery, { params: { id: delivery.id }, body: { orderLines } });
  await queueProof(session, delivery, [fish, { ...wine, deliveredQuantity: 5, reason: 'damaged' }]);

  session.device.network.setAirplaneMode(false);

  await screen.findByText('Proof sent');
  expect(screen.getByText('5 of 6 · Damaged')).toBeOnTheScreen();
  expect(screen.queryByText('Lemons')).not.toBeOnTheScreen();
});

test('counts the discrepancies beside the signature', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  const [fish, wine] = delivery.orderLines.map(createProofLine);

  await queueProof(session, delivery, [fish, { ...wine, deliveredQuantity: 0, reason: 'missing' }]);

  expect(await screen.findByText('1 item differs')).toBeOnTheScreen();
});

test('shows both facts for a handover after a cancellation', async () => {
  const { seller, delivery, ...session } = await renderAssignedDelivery();
  session.device.network.setAirplaneMode(true);
  await seller.api(routes.cancelDelivery, { params: { id: delivery.id } });
  await queueProof(session, delivery);

  session.device.network.setAirplaneMode(false);

  expect(await screen.findByText('Handed over after cancellation')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('downloads a proof that another phone recorded', async () => {
  const fixture = await createAssignedDelivery();
  await submitProof(fixture);

  await renderDelivery(fixture);

  expect(await screen.findByRole('button', { name: 'Handover photo' })).toBeOnTheScreen();
});

test('says when the server has a proof without its photo', async () => {
  const fixture = await createAssignedDelivery();
  await submitProofWithoutPhoto(fixture);

  await renderDelivery(fixture);

  expect(await screen.findByText('Proof sent without its photo')).toBeOnTheScreen();
});

test('enlarges the photo on a tap', async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  await queueProof(session, delivery);

  await pressButton('Handover photo');

  expect(await screen.findByRole('img', { name: 'Handover photo' })).toBeOnTheScreen();
});

test('downloads the proof on Retry after a failed download', async () => {
  const { driver, delivery } = await createAssignedDelivery();
  await submitProof({ driver, delivery });
  const device = createTestDevice();
  failRequests(device, '/proof', 'service_unavailable');
  await renderApp({ driver, device, initialUrl: `/deliveries/${delivery.id}` });
  await screen.findByText(/Couldn’t load the photo and signature/);
  device.network.setInterceptor(null);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Handover photo' })).toBeOnTheScreen();
});

test('opens the next delivery after a handover', async () => {
  const { seller, driver, delivery, ...session } = await renderAssignedDelivery();
  const next = { yachtName: 'Blue Horizon', berth: 'E4', accessNotes: 'Last pier.' };
  await createDelivery(seller, driver, next);
  await queueProof(session, delivery);

  await pressButton('Next: Blue Horizon · E4');

  expect(await screen.findByText('Last pier.')).toBeOnTheScreen();
});

test("returns to the list after the day's last handover", async () => {
  const { delivery, ...session } = await renderAssignedDelivery();
  await queueProof(session, delivery);

  await pressButton('Back to Deliveries');

  expect(await findRow('Aurora')).toHaveTextContent(/Delivered/);
});
