import { screen } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { findSelectedTab, pressButton, typeText } from '../support/account-flows.ts';
import { createCrew } from '../support/factories.ts';
import { renderSettings } from '../support/render-settings.ts';

async function renderProfile() {
  const context = await renderSettings();
  await pressButton(/Name, phone and number plate/);
  return context;
}

test('saves a normalized profile that the crew can read', async () => {
  const { seller, delivery } = await renderProfile();
  const crew = await createCrew(seller, delivery);

  await typeText('Name', ' Marco Bellini ');
  await typeText('Phone', '0033 6.39.98.12.34');
  await typeText('Number plate', 'gh-482-kt');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Marco Bellini/ })).toBeOnTheScreen();
  const { driver } = await crew.api(routes.getDelivery, { params: { id: delivery.id } });
  expect(driver).toEqual({
    displayName: 'Marco Bellini',
    phone: '+33639981234',
    numberPlate: 'GH-482-KT',
  });
});

test('saves blank optional fields as null', async () => {
  const { account } = await renderProfile();

  await typeText('Name', 'Marco');
  await typeText('Phone', ' ');
  await pressButton('Save');

  await findSelectedTab('Settings');
  expect(account.driver.get()).toMatchObject({ displayName: 'Marco', phone: null });
});

test.each([
  ['Name', 'a'.repeat(81), 'Use 80 characters or fewer.'],
  ['Phone', '06 39 98 12 34', /Enter the full number with its country code/],
  ['Number plate', 'A'.repeat(17), 'Use 16 characters or fewer.'],
])('shows the error of an invalid %s', async (label, text, expectedError) => {
  await renderProfile();

  await typeText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('keeps the text when saving fails offline', async () => {
  const { device } = await renderProfile();
  device.network.setAirplaneMode(true);

  await typeText('Name', 'Marco');
  await pressButton('Save');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marco');
});

test('Back with unsaved text asks, and "Keep editing" keeps it', async () => {
  await renderProfile();
  await typeText('Name', 'Marco');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Marco');
});

test('"Discard changes" leaves without saving', async () => {
  await renderProfile();
  await typeText('Name', 'Marco');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Name, phone and number plate')).toBeOnTheScreen();
});
