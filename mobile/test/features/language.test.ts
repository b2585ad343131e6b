import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { renderApp } from '../support/render-app.tsx';
import { renderSettings } from '../support/render-settings.ts';

async function selectLanguage(rowName, optionName) {
  await pressButton(rowName);
  await fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

test.each([
  [['fr-MC'], 'Recevoir le code'],
  [['es-ES'], 'Enviar código'],
  [['de-DE', 'it-IT'], 'Invia il codice'],
  [['de-DE'], 'Send login code'],
])('follows the phone languages %j', async (languageTags, expectedLabel) => {
  await renderApp({ device: createTestDevice({ regionalSettings: { languageTags } }) });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a choice in Settings translates the screen and the tabs at once', async () => {
  await renderSettings();

  await selectLanguage(/^Language/, 'Français');

  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Livraisons' })).toBeOnTheScreen();
});

test('the choice survives a restart', async () => {
  const { app } = await renderSettings();
  await selectLanguage(/^Language/, 'Italiano');
  await screen.findByRole('heading', { name: 'Impostazioni' });

  await app.restart({ initialUrl: '/settings' });

  expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
});

test('the server stores the choice, for notifications and mail', async () => {
  const { account } = await renderSettings();

  await selectLanguage(/^Language/, 'Español');

  await waitFor(() => expect(account.driver.get().locale).toBe('es'));
});

test('"Same as phone" removes the choice', async () => {
  await renderSettings();
  await selectLanguage(/^Language/, 'Français');

  await selectLanguage(/^Langue/, /^Comme le téléphone/);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
