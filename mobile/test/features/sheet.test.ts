import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton, waitUntilTextIsAbsent } from '../support/account-flows.ts';
import { renderSettings } from '../support/render-settings.ts';

const SHEET_TITLE = 'Delete your account?';

async function openSheet() {
  const context = await renderSettings();
  await pressButton('Delete account');
  await screen.findByText(SHEET_TITLE);
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test('closes from its handle', async () => {
  await openSheet();

  await pressButton('Close');

  await waitUntilTextIsAbsent(SHEET_TITLE);
});

test('closes on the escape gesture of a screen reader', async () => {
  await openSheet();

  await fireEvent(screen.getByLabelText(SHEET_TITLE), 'accessibilityEscape');

  await waitUntilTextIsAbsent(SHEET_TITLE);
});

test('closes on Android Back and consumes the event', async () => {
  await renderSettings();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Delete account');
  await screen.findByText(SHEET_TITLE);

  const [, handleBack] = addListener.mock.lastCall;

  expect(handleBack()).toBe(true);
  await waitUntilTextIsAbsent(SHEET_TITLE);
});

test('does not cover a screen that a notification opens', async () => {
  const { device, delivery } = await openSheet();

  device.notifications.tapNotification({ type: 'delivery_changed', deliveryId: delivery.id });

  expect(await screen.findByText(delivery.accessNotes)).toBeOnTheScreen();
  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});
