import { expect, type FrameLocator } from '@playwright/test';
import { drawSignature } from '../../automation/signature.ts';

export function createDriverApp(frame: FrameLocator) {
  const getField = (name: string) => frame.getByRole('textbox', { name });
  const getText = (text: string | RegExp) => frame.getByText(text).filter({ visible: true }).last();
  const tap = (name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
    frame.getByRole(role, { name }).last().click();

  return {
    getField,
    getText,
    tap,
    allowPrompt: (title: RegExp) =>
      frame
        .getByRole('alertdialog', { name: title })
        .getByRole('button', { name: 'Allow', exact: true })
        .click(),
    /** Leaves Delivery detail, if it is open. */
    async returnToTabs() {
      const backButton = frame.getByRole('button', { name: 'Back', exact: true });
      if (await backButton.isVisible()) await backButton.click();
    },
    async openDelivery(yachtName: string) {
      await tap('Deliveries', 'tab');
      await tap(yachtName);
    },
    async startTrip() {
      await tap('I’m on my way');
      await expect(frame.getByRole('button', { name: 'Pause trip' })).toBeVisible();
    },
    /** From the camera to the signature step. */
    async recordPhotoAndName(recipientName: string) {
      await tap('Take photo');
      await tap('Use photo');
      await getField('Recipient’s name').fill(recipientName);
      await tap('Continue');
    },
    async signAndConfirm() {
      await drawSignature(frame.getByLabel('Signature pad'));
      await tap('Confirm');
    },
  };
}
