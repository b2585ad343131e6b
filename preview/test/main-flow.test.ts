import { expect, test } from '@playwright/test';
import { openPreview } from './support/open-preview.ts';

test('runs one delivery from sign-in to the proof that the seller opens', async ({ page }) => {
  const { app, device, seller, crew, signIn } = await openPreview(page);

  await test.step('sign in as the seeded driver with an emailed code', async () => {
    await signIn('driver@example.com');
    await app.allowPrompt(/notifications/);
  });

  await test.step('start the trip and allow location', async () => {
    await app.openDelivery('Aurora');
    await app.tap('I’m on my way');
    await app.allowPrompt(/while you use it/);
    await app.tap('Continue');
    await app.allowPrompt(/always/);
    await expect(app.getText('Sharing location')).toBeVisible();
  });

  await test.step('the crew sees the position move', async () => {
    const coordinates = crew.getFact('Position').getByText(/^43\.\d+, 7\.\d+$/);
    const initialCoordinates = await coordinates.innerText();
    await device.press('Drive to the berth');
    await expect(coordinates).not.toHaveText(initialCoordinates);
    await expect(crew.region.getByTestId('driver-dot')).toBeVisible();
  });

  await test.step('hand over in airplane mode', async () => {
    await device.setAirplaneMode(true);
    await app.tap('Hand over');
    await app.allowPrompt(/camera/);
    await app.recordPhotoAndName('Anna Lindqvist');
    await app.signAndConfirm();
    await expect(app.getText('Proof pending')).toBeVisible();
    await expect(seller.getCard('Aurora')).toContainText('On the way');
  });

  await test.step('the proof is sent once the phone is online', async () => {
    await device.setAirplaneMode(false);
    await expect(app.getText('Proof sent')).toBeVisible();
    await expect(crew.region.getByTestId('driver-dot')).toBeHidden();
  });

  await test.step('the seller opens the proof', async () => {
    await seller.press('Open proof');
    await expect(seller.dialog).toContainText('Signed by Anna Lindqvist');
    await expect(seller.dialog.getByAltText('Photo of the goods')).toHaveJSProperty(
      'naturalHeight',
      1600,
    );
    await expect(seller.dialog.getByAltText('Signature')).not.toHaveJSProperty('naturalWidth', 0);
  });
});
