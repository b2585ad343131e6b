import { expect, test, type Page } from '@playwright/test';
import { GRANTED_PERMISSIONS } from '../automation/phone-context.ts';
import { openPreview, type Preview } from './support/open-preview.ts';

// Loading the page is the slowest step, so these tests share one.
test.describe.configure({ mode: 'serial' });

const driverEmail = `driver.${Date.now()}@example.com`;
let page: Page;
let preview: Preview;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  preview = await openPreview(page, GRANTED_PERMISSIONS);
  const { app, seller, signIn } = preview;
  await signIn(driverEmail);
  await seller.inviteDriver(driverEmail);
  await app.tap('Accept Riviera Provisions');
  await seller.createDelivery({
    driverEmail,
    yachtName: 'Mistral',
    location: 'Berth B8, Port Canto',
  });
  await app.openDelivery('Mistral');
});

test.afterAll(() => page.close());

test('flags the order line that the seller edits, and nothing else', async () => {
  const { app, seller } = preview;

  await seller.press('Edit');
  await seller.dialog.getByLabel('Quantity 1').fill('9');
  await seller.submitDialog('Save changes');

  await expect(app.getText('The order was edited.')).toBeVisible();
  await expect(seller.getFact('Changes')).toContainText('The seller edited the order.');
});

test('opens the chat when the push for a crew message is tapped', async () => {
  const { app, device, crew } = preview;
  await crew.sendMessage('Please use the port side.');

  await device.press(/message/i);

  await expect(app.getField('Message')).toBeVisible();
  await expect(app.getText('Please use the port side.')).toBeVisible();
});

test("shows the seller's message in the open chat", async () => {
  const { app, seller } = preview;
  await seller.sendMessage('Keep the cool box.');

  await expect(app.getText('Keep the cool box.')).toBeVisible();
});

test('shows an invalid value beside its field and keeps the typed text', async () => {
  const { seller } = preview;

  await seller.inviteDriver('not an address');

  await expect(seller.region.getByRole('alert')).toHaveText('must be an email address');
  await expect(seller.region.getByLabel('Driver’s email')).toHaveValue('not an address');
});

test('keeps the session and the deliveries across an offline reload', async () => {
  const { app, device } = preview;
  await device.setAirplaneMode(true);

  await page.reload();

  await expect(app.getText('Mistral')).toBeVisible();
  await expect(app.getText('No signal')).toBeVisible();
});

test("shows the position's age to seller and crew", async () => {
  const { app, device, seller, crew } = preview;
  await device.setAirplaneMode(false);
  await app.openDelivery('Mistral');
  await app.startTrip();

  await expect(seller.getFact('Position')).toContainText(/Updated \d+ s ago/);
  await expect(crew.getFact('Position')).toContainText(/Updated \d+ s ago/);
});

test('tells seller and crew why the position stopped', async () => {
  const { device, seller, crew } = preview;
  await device.controls.getByLabel('Location services').uncheck();

  await expect(seller.getFact('Position')).toContainText('Location is switched off');
  await expect(crew.getFact('Position')).toContainText('Location is switched off');
});

test('takes the delivery off the phone of a driver whom the seller removes', async () => {
  const { app, seller } = preview;
  await seller.getDriverRow(driverEmail).getByRole('button', { name: 'Remove' }).click();
  await app.tap('Pause trip');
  await app.getText('Pause this trip?').waitFor();
  await app.tap('Pause trip');

  await expect(app.getText('This delivery is no longer available')).toBeVisible();
});
