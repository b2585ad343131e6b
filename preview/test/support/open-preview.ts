import { expect, type Page } from '@playwright/test';
import { preparePhone } from '../../automation/phone-context.ts';
import type { PhoneState } from '../../src/phone/phone-state.ts';
import { createDriverApp } from './driver-app.ts';
import { createSellerSimulator, createSimulator } from './simulators.ts';

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** Opens the page, and returns what a person can do in each part of it. */
export async function openPreview(page: Page, phoneState: Partial<PhoneState> = {}) {
  await preparePhone(page.context(), phoneState);
  await page.goto('/');
  const controls = page.getByRole('region', { name: 'Device' });
  const app = createDriverApp(page.frameLocator('iframe'));

  return {
    app,
    seller: createSellerSimulator(page.getByRole('region', { name: 'Seller' })),
    crew: createSimulator(page.getByRole('region', { name: 'Crew' })),
    device: {
      controls,
      press: (name: string | RegExp) => controls.getByRole('button', { name }).first().click(),
      setAirplaneMode: (isOn: boolean) => controls.getByLabel('Airplane mode').setChecked(isOn),
    },
    async signIn(email: string) {
      await app.getField('Email').fill(email);
      await app.tap('Send login code');
      const code = await controls.getByLabel(`Code for ${email}`).innerText();
      await app.getField('Login code').fill(code);
      await expect(app.getField('Login code')).toBeHidden();
    },
  };
}
