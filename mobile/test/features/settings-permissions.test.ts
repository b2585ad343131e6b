import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { renderSettings } from '../support/render-settings.ts';

test.each([
  ['Always', () => undefined],
  ['While using', (location) => location.backgroundPermission.setStatus('denied')],
  ['Approximate', (location) => location.setPrecise(false)],
  ['Turn on', (location) => location.foregroundPermission.setStatus('blocked')],
  ['switched off on this phone', (location) => location.setServiceEnabled(false)],
])('the Location row reads "%s"', async (expectedText, configureLocation) => {
  const device = createTestDevice();
  configureLocation(device.location);

  await renderSettings(device);

  const name = new RegExp(`^Location.*${expectedText}`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('explains background location before the system prompts', async () => {
  const { device } = await renderSettings(createTestDevice({ permissionStatus: 'undetermined' }));

  await pressButton(/^Location/);
  await screen.findByText(/even when the app is closed or not in use/);
  expect(device.location.foregroundPermission.getPromptCount()).toBe(0);
  await pressButton('Continue');

  expect(await screen.findByText('Always')).toBeOnTheScreen();
});

test.each(['Camera', 'Notifications'])('%s prompts while it is undetermined', async (title) => {
  await renderSettings(createTestDevice({ permissionStatus: 'undetermined' }));

  await pressButton(`${title} Not set`);

  expect(await screen.findByRole('button', { name: `${title} On` })).toBeOnTheScreen();
});

test('the Location row switches location on in place on Android', async () => {
  const device = createTestDevice({ platform: 'android' });
  device.location.setServiceEnabled(false);
  await renderSettings(device);

  await pressButton(/^Location.*switched off/);

  expect(await screen.findByRole('button', { name: /^Location.*Always/ })).toBeOnTheScreen();
});

test('a blocked permission opens the phone settings', async () => {
  const { device } = await renderSettings(createTestDevice({ permissionStatus: 'blocked' }));

  await pressButton('Camera Turn on');

  await waitFor(() => expect(device.urlOpener.openedUrls).toEqual(['app-settings:']));
});

test('shows a permission changed in the phone settings on returning to the app', async () => {
  const { device } = await renderSettings(createTestDevice({ permissionStatus: 'blocked' }));

  device.appState.setActive(false);
  device.camera.permission.setStatus('granted');
  device.appState.setActive(true);

  expect(await screen.findByRole('button', { name: 'Camera On' })).toBeOnTheScreen();
});
