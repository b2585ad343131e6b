import { screen } from '@testing-library/react-native';
import { insertEmailBreak } from '../../src/ui/insert-email-break.ts';
import { failRequests, pressButton } from '../support/account-flows.ts';
import { createJpegBytes } from '../support/jpeg.ts';
import { renderSettings, renderSettingsWithQueuedMessage } from '../support/render-settings.ts';

const ALL_SENT = 'Everything is sent';

async function renderFailedMessage() {
  const context = await renderSettings();
  failRequests(context.device, '/messages', 'chat_read_only');
  await context.account.sendMessage(context.delivery.id, 'At gate B');
  await screen.findByText('Message not sent');
  return context;
}

async function renderFailedProof() {
  const context = await renderSettings();
  const { device, account, delivery } = context;
  const stroke = Array.from({ length: 12 }, (_, index) => ({ x: index * 10, y: index }));
  failRequests(device, '/proof', 'proof_exists');
  await account.setPhoto(delivery.id, await device.photoFiles.createTemporary(createJpegBytes()));
  await account.setSignedName(delivery.id, 'A. Lindqvist');
  await account.setSignature(delivery.id, { width: 300, height: 200, strokes: [stroke] }, null);
  await account.confirmHandover(delivery.id);
  await screen.findByText('Proof not sent');
  return context;
}

test('shows the account email and an empty outbox', async () => {
  const { driver } = await renderSettings();

  expect(await screen.findByText(insertEmailBreak(driver.email))).toBeOnTheScreen();
  expect(screen.getByText(ALL_SENT)).toBeOnTheScreen();
});

test('counts the waiting items by kind', async () => {
  const { device, account, delivery } = await renderSettings();
  device.network.setAirplaneMode(true);

  await account.sendMessage(delivery.id, 'At gate B');
  await account.sendMessage(delivery.id, 'At the berth');
  await account.startTrip(delivery.id);

  expect(await screen.findByText('3 items waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('2 messages, 1 trip update')).toBeOnTheScreen();
});

test('"Send now" sends a waiting item without its backoff', async () => {
  const { restoreNetwork } = await renderSettingsWithQueuedMessage();
  restoreNetwork();

  await pressButton('Send now');

  expect(await screen.findByText(ALL_SENT)).toBeOnTheScreen();
});

test('"Send now" says that the work is safe when sending fails', async () => {
  await renderSettingsWithQueuedMessage();

  await pressButton('Send now');

  expect(await screen.findByText(/Everything is safe on this phone/)).toBeOnTheScreen();
});

test('lists a failed message with its reason, and counts it on the tab', async () => {
  await renderFailedMessage();

  expect(screen.getByText('At gate B')).toBeOnTheScreen();
  expect(screen.getByText('This chat has closed.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Settings, 1 item not sent' })).toBeOnTheScreen();
});

test('Discard removes a failed message', async () => {
  await renderFailedMessage();

  await pressButton('Discard');

  expect(await screen.findByText(ALL_SENT)).toBeOnTheScreen();
});

test('Retry sends a failed proof', async () => {
  const { device, account, delivery } = await renderFailedProof();
  device.network.setInterceptor(null);

  await pressButton('Retry');

  expect(await screen.findByText(ALL_SENT)).toBeOnTheScreen();
  expect(account.deliveries.get().get(delivery.id).proofStatus).toBe('sent');
});

test('deletes a failed proof only after the driver confirms the loss', async () => {
  const { account } = await renderFailedProof();

  await pressButton('Discard');
  await screen.findByText('Delete this proof for good?');
  expect(account.outboxSummary.get().proofCount).toBe(1);
  await pressButton('Delete proof');

  expect(await screen.findByText(ALL_SENT)).toBeOnTheScreen();
});
