import type { Page } from '@playwright/test';
import type { FakeDevice } from '../../mobile/dev/create-fake-device.ts';
import { requestLoginCode } from '../automation/api.ts';
import type { PhoneState } from '../src/phone/phone-state.ts';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

export function createPhoneControls(page: Page) {
  return {
    /** Changes airplane mode, permissions, the position and so on. */
    setState: (state: Partial<PhoneState>) =>
      page.evaluate((changes) => void window.phone.store.setState(changes), state),

    /** Runs `callback` in the browser, so it can use nothing but its own two parameters. */
    async evaluateOnDevice<Argument = undefined>(
      callback: (device: FakeDevice, argument: Argument) => unknown,
      argument?: Argument,
    ) {
      const source = `(${callback.toString()})(window.phone.device, ${JSON.stringify(argument)})`;
      await page.evaluate(source);
    },

    /** Pushes a route, such as `/deliveries/<id>`. */
    openPath: (path: string) => page.evaluate((href) => window.phone.openPath(href), path),

    answerPrompt: (answer: 'Allow' | 'Don’t allow') =>
      page.getByRole('alertdialog').getByRole('button', { name: answer, exact: true }).click(),

    /** Starts the app, or kills and restarts it. */
    async launchApp() {
      await page.goto('/');
      await page.locator('#root [dir]').first().waitFor();
    },

    async signIn(email: string) {
      const code = await requestLoginCode(email);
      const { outcome } = await page.evaluate(
        async (credentials) => {
          await window.phone.runtime.start();
          return window.phone.runtime.signIn(credentials.email, credentials.code);
        },
        { email, code },
      );
      if (outcome !== 'accepted') throw new Error(`signIn for ${email} had outcome "${outcome}"`);
      await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
    },
  };
}
