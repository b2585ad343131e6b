import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  failRequests,
  pressButton,
  typeText,
  waitUntilTextIsAbsent,
} from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  HOUR_MS,
  postMessage,
  renderDelivery,
  sendChatMessage,
  submitProof,
} from '../support/delivery-flows.ts';
import { createAssignedDelivery, createCrew } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

async function renderChat() {
  const fixture = await createAssignedDelivery();
  return { ...fixture, ...(await renderDelivery(fixture, '/chat')) };
}

/** The phone goes offline first, because each response corrects its clock to the server's. */
function advancePhoneClock(device, durationMs: number) {
  device.network.setAirplaneMode(true);
  device.appState.setActive(false);
  device.clock.setOffsetMs(durationMs);
  device.appState.setActive(true);
}

describe('messages', () => {
  test('labels live messages with the role, name and time of their sender', async () => {
    const { seller, delivery } = await renderChat();

    await postMessage(await createCrew(seller, delivery, 'Anna'), delivery, 'Port side');
    await postMessage(seller, delivery, 'Keep the box');

    expect(await screen.findByLabelText(/^Crew · Anna, Port side, \d\d:\d\d/)).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(/^Seller · Riviera Provisions, Keep the box, \d\d:\d\d/),
    ).toBeOnTheScreen();
  });

  test('has one separator for each day', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery({ timeZone: 'UTC' });
    await postMessage(seller, delivery, 'First');
    await postMessage(seller, delivery, 'Second');
    const { device } = await renderDelivery({ driver, delivery }, '/chat');
    await screen.findByText('Second');
    advancePhoneClock(device, 24 * HOUR_MS);

    await sendChatMessage('Third');

    await screen.findByText('Third');
    expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  });

  test('is readable after a restart with no signal', async () => {
    const { seller, delivery, app, device, account } = await renderChat();
    await postMessage(seller, delivery, 'Keep the box');
    await account.refresh();
    device.network.setAirplaneMode(true);

    await app.restart({ initialUrl: `/deliveries/${delivery.id}/chat` });

    expect(await screen.findByText('Keep the box')).toBeOnTheScreen();
  });

  test('shows a message as waiting until the signal returns', async () => {
    const { device } = await renderChat();
    device.network.setAirplaneMode(true);
    await sendChatMessage('At gate B');
    await screen.findByLabelText(/At gate B, .*, Waiting to send$/);

    device.network.setAirplaneMode(false);

    expect(await screen.findByLabelText(/At gate B, .*, Sent$/)).toBeOnTheScreen();
  });
});

describe('a thread that failed to download', () => {
  async function renderUnloadedThread() {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await postMessage(seller, delivery, 'Keep the box');
    const device = createTestDevice();
    failRequests(device, '/messages', 'service_unavailable');
    await renderApp({ driver, device, initialUrl: `/deliveries/${delivery.id}/chat` });
    return device;
  }

  test('counts the messages that the server has', async () => {
    await renderUnloadedThread();

    expect(await screen.findByText(/^This chat has 1 message\./)).toBeOnTheScreen();
  });

  test('downloads on Retry', async () => {
    const device = await renderUnloadedThread();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    device.network.setInterceptor(null);

    await fireEvent.press(retryButton);

    expect(await screen.findByText('Keep the box')).toBeOnTheScreen();
  });
});

describe('a rejected message', () => {
  async function renderRejectedMessage() {
    const { device } = await renderChat();
    failRequests(device, '/messages', 'chat_read_only');
    await sendChatMessage('At gate B');
    await screen.findByLabelText(/At gate B, .*, Not sent$/);
    device.network.setInterceptor(null);
  }

  test('shows the reason', async () => {
    await renderRejectedMessage();

    expect(screen.getByText('This chat has closed.')).toBeOnTheScreen();
  });

  test('is sent on Retry', async () => {
    await renderRejectedMessage();

    await pressButton('Retry');

    expect(await screen.findByLabelText(/At gate B, .*, Sent$/)).toBeOnTheScreen();
  });

  test('is removed on Discard', async () => {
    await renderRejectedMessage();

    await pressButton('Discard');

    await waitUntilTextIsAbsent('At gate B');
  });
});

describe('after delivery', () => {
  async function renderDeliveredChat(ageMs: number) {
    const fixture = await createAssignedDelivery();
    await submitProof(fixture);
    const { device } = await renderDelivery(fixture, '/chat');
    await typeText('Message', 'Thank you');
    advancePhoneClock(device, ageMs);
  }

  test('has a composer at 47 hours', async () => {
    await renderDeliveredChat(47 * HOUR_MS);

    await screen.findByText('No signal');
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('is read-only at 48 hours', async () => {
    await renderDeliveredChat(48 * HOUR_MS);

    expect(await screen.findByText('This chat has closed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('still shows a draft that the closing interrupted', async () => {
    await renderDeliveredChat(48 * HOUR_MS);

    expect(await screen.findByText('Not sent: Thank you')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  const getUnreadCount = ({ account, delivery }) =>
    account.deliveries.get().get(delivery.id).unreadCount;

  async function receiveMessage({ seller, delivery, account }) {
    await postMessage(seller, delivery, 'Keep the box');
    await account.refresh();
    await screen.findByText('Keep the box', { includeHiddenElements: true });
  }

  test('lose their badge once the chat has been opened', async () => {
    const { seller, driver, delivery } = await createAssignedDelivery();
    await postMessage(seller, delivery, 'Keep the box');
    await renderDelivery({ driver, delivery });

    await pressButton('Chat, 1 new message');
    await screen.findByText('Keep the box');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
  });

  test('stay unread until the app returns to the foreground', async () => {
    const chat = await renderChat();
    chat.device.appState.setActive(false);

    await receiveMessage(chat);

    expect(getUnreadCount(chat)).toBe(1);
    chat.device.appState.setActive(true);
    await waitFor(() => expect(getUnreadCount(chat)).toBe(0));
  });

  test('stay unread while another screen covers the chat', async () => {
    const chat = await renderChat();
    router.push(`/deliveries/${chat.delivery.id}/gate-card`);
    await screen.findByText('Show this to marina security');

    await receiveMessage(chat);

    expect(getUnreadCount(chat)).toBe(1);
  });
});
