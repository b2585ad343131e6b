import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { pressButton, typeText } from '../support/account-flows.ts';
import { renderDelivery, sendChatMessage } from '../support/delivery-flows.ts';
import { createAssignedDelivery } from '../support/factories.ts';

/** One code point, and two UTF-16 units. */
const EMOJI = '\u{1F6A4}';

const getInput = () => screen.getByLabelText('Message');

async function renderChat(overrides = {}) {
  const { seller, driver, delivery } = await createAssignedDelivery(overrides);
  const session = await renderDelivery({ driver, delivery });
  await pressButton('Chat');

  async function listReceivedBodies() {
    const { items } = await seller.api(routes.listMessages, {
      params: { id: delivery.id },
      query: {},
    });
    return items.map(({ body }) => body);
  }
  return { ...session, delivery, listReceivedBodies };
}

test.each(['At the gate', 'I’m at the berth', 'Need a hand, please'])(
  'sends the quick reply "%s" with one tap',
  async (reply) => {
    const { listReceivedBodies } = await renderChat();

    await pressButton(reply);

    await waitFor(async () => expect(await listReceivedBodies()).toEqual([reply]));
  },
);

test('queues a quick reply once when the second tap follows the storage write', async () => {
  const { device, account } = await renderChat();
  device.network.setAirplaneMode(true);
  jest.spyOn(device.clock, 'getTimeMs').mockReturnValue(Date.now());
  const getQueuedBodies = () => account.outboxItems.get().map((item) => item.payload.body);
  await pressButton('At the gate');
  await waitFor(() => expect(getQueuedBodies()).toHaveLength(1));

  await pressButton('At the gate');
  await pressButton('I’m at the berth');

  await waitFor(() => expect(getQueuedBodies()).toEqual(['At the gate', 'I’m at the berth']));
});

test('offers a landing point quick reply for a tender handover', async () => {
  await renderChat({ handoverType: 'tender' });

  expect(await screen.findByRole('button', { name: 'I’m at the landing point' })).toBeOnTheScreen();
});

test('clears the input once the message is queued', async () => {
  await renderChat();

  await sendChatMessage('At gate B');

  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
});

test('queues one message for a double tap', async () => {
  const { device, account } = await renderChat();
  device.network.setAirplaneMode(true);
  await typeText('Message', 'At gate B');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await fireEvent.press(sendButton);
  await fireEvent.press(sendButton);

  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
  expect(account.outboxItems.get()).toHaveLength(1);
});

test('disables Send for a blank message', async () => {
  await renderChat();

  await typeText('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('counts code points near the limit', async () => {
  await renderChat();

  await typeText('Message', EMOJI.repeat(1900));

  expect(await screen.findByText('1,900 / 2,000')).toBeOnTheScreen();
});

test('sends a message of 2,000 emoji', async () => {
  const { listReceivedBodies } = await renderChat();

  await sendChatMessage(EMOJI.repeat(2000));

  await waitFor(async () => expect(await listReceivedBodies()).toEqual([EMOJI.repeat(2000)]));
});

test('refuses a message over the limit and keeps its text', async () => {
  await renderChat();

  await typeText('Message', 'a'.repeat(2003));

  expect(await screen.findByText('Too long to send. Remove 3 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(getInput()).toHaveDisplayValue('a'.repeat(2003));
});

test('explains a character that the server cannot store', async () => {
  await renderChat();

  await typeText('Message', 'Gate\0B');

  expect(await screen.findByText(/a character that can’t be sent/)).toBeOnTheScreen();
});

test('keeps the text when the message cannot be stored', async () => {
  const { device } = await renderChat();
  device.keyValueStorage.setFailingWrites(true);

  await sendChatMessage('At gate B');

  expect(await screen.findByText(/this phone couldn’t save it/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('At gate B');
});

test('keeps the text when the driver leaves the screen', async () => {
  await renderChat();
  await typeText('Message', 'At gate');

  await pressButton('Back');
  await pressButton('Chat');

  expect(await screen.findByDisplayValue('At gate')).toBeOnTheScreen();
});

test('keeps the text when the app restarts', async () => {
  const { app, delivery } = await renderChat();
  await typeText('Message', 'At gate');

  await app.restart({ initialUrl: `/deliveries/${delivery.id}/chat` });

  expect(await screen.findByDisplayValue('At gate')).toBeOnTheScreen();
});
