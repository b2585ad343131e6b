import { createFakeDevice } from './create-fake-device.ts';

const NOTIFICATION_TEXT = { title: 'Sharing location', body: '' };
const FIXES = [{ lat: 43.5871, lng: 7.1284 }];

function setUpDevice(platform) {
  const device = createFakeDevice({ platform, permissionStatus: 'granted' });
  const taskHandler = jest.fn();
  device.location.setTaskHandler(taskHandler);
  return { ...device, taskHandler };
}

test('delivers fixes only while updates are started', async () => {
  const { location, taskHandler } = setUpDevice('ios');

  await location.emitFixes(FIXES);
  await location.startUpdates(NOTIFICATION_TEXT);
  await location.emitFixes(FIXES);
  await location.stopUpdates();
  await location.emitFixes(FIXES);

  expect(taskHandler).toHaveBeenCalledTimes(1);
});

test('Android refuses to start updates from the background', async () => {
  const { location, appState } = setUpDevice('android');
  appState.setActive(false);

  await expect(location.startUpdates(NOTIFICATION_TEXT)).rejects.toThrow('background');
});

test('Android starts and delivers nothing while location is switched off', async () => {
  const { location, taskHandler } = setUpDevice('android');
  location.setServiceEnabled(false);

  await location.startUpdates(NOTIFICATION_TEXT);
  await location.emitFixes(FIXES);

  expect(taskHandler).not.toHaveBeenCalled();
});

test('iOS refuses to start updates while location is switched off', async () => {
  const { location } = setUpDevice('ios');
  location.setServiceEnabled(false);

  await expect(location.startUpdates(NOTIFICATION_TEXT)).rejects.toThrow('location services');
});
