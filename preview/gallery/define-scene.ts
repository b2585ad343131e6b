import { test, type Locator, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import { createI18n, findSupportedLocale } from '../../mobile/src/i18n/create-i18n.ts';
import { createFixture, type Fixture } from '../automation/create-fixture.ts';
import { GRANTED_PERMISSIONS, preparePhone } from '../automation/phone-context.ts';
import { POSITIONS } from '../automation/sample-data.ts';
import { PHONE_WINDOW_NAME, type PhoneState } from '../src/phone/phone-state.ts';
import { captureImage, captureVariants } from './capture-variants.ts';
import { createSampleDay, type SampleDay } from './create-sample-day.ts';
import { createPhoneControls, type PhoneControls } from './phone-controls.ts';
import { FRENCH_PROJECT, LONG_NAMES_PROJECT, MAIN_TAG, STANDARD_PROJECT } from './projects.ts';

interface SceneData {
  fixture: Fixture;
  /** Reading it throws in a scene with `isEmpty`. */
  day: SampleDay;
}

export interface SceneContext extends SceneData {
  page: Page;
  phone: PhoneControls;
  /** Translates into the phone's language: `t('trip:start')`. */
  t: I18n['t'];
  /** Presses the visible control whose accessible name contains `name`. The topmost one wins. */
  tap: (name: string | RegExp) => Promise<void>;
  /** Waits until `text` is visible, and returns its element. */
  waitForText: (text: string | RegExp) => Promise<Locator>;
}

interface Scene {
  /** Also captures the scene at 320 x 568, with 200% text, in French and with long names. */
  isMain?: boolean;
  isSignedOut?: boolean;
  /** The driver has no profile, stores or deliveries. */
  isEmpty?: boolean;
  /** By default the phone is online, near Aurora, and has every permission. */
  phoneState?: Partial<PhoneState>;
  /** Runs before the app opens, while `fixture.driverApi` is still valid. */
  prepareData?: (data: SceneData) => Promise<unknown>;
  /** Runs after the app opens and before it signs in. */
  preparePhone?: (context: SceneContext) => Promise<unknown>;
  /** Must end by waiting for the state to capture. */
  drive: (context: SceneContext) => Promise<unknown>;
  /** Scrolled into view after the text is enlarged, for a screen that opens at its end. */
  getAnchor?: (context: SceneContext) => Locator;
}

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;

const MISSING_DAY = new Proxy({} as SampleDay, {
  get(_target, name) {
    throw new Error(`day.${String(name)} does not exist in a scene with isEmpty`);
  },
});

function createPageActions(page: Page): Pick<SceneContext, 'tap' | 'waitForText'> {
  return {
    tap: (name) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
        .reduce((union, locator) => union.or(locator))
        .last()
        .click(),
    async waitForText(text) {
      const element = page.getByText(text).filter({ visible: true }).last();
      await element.waitFor();
      return element;
    },
  };
}

async function configurePage(page: Page, phoneState: Partial<PhoneState>) {
  await preparePhone(page.context(), phoneState);
  await page.addInitScript((name) => (window.name = name), PHONE_WINDOW_NAME);
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    const isFromApp = message.args().length > 0;
    if (message.type() === 'error' && isFromApp) console.error(message.text().slice(0, 500));
  });
}

/** Adds a scene to the contact sheet that is named after the calling file. */
export function defineScene(name: string, scene: Scene): void {
  test(name, { tag: scene.isMain ? [MAIN_TAG] : [] }, async ({ page }, testInfo) => {
    const projectName = testInfo.project.name;
    const languageTag = projectName === FRENCH_PROJECT ? 'fr-FR' : 'en-GB';
    const fixture = await createFixture({ hasLongNames: projectName === LONG_NAMES_PROJECT });
    const day = scene.isEmpty ? MISSING_DAY : await createSampleDay(fixture);
    await scene.prepareData?.({ fixture, day });

    const phoneState = {
      ...GRANTED_PERMISSIONS,
      languageTag,
      timeZone: fixture.timeZone,
      position: POSITIONS.nearby,
      ...scene.phoneState,
    };
    await configurePage(page, phoneState);
    const phone = createPhoneControls(page);
    await phone.launchApp();
    const { t } = createI18n(findSupportedLocale([phoneState.languageTag]));
    const context = { fixture, day, page, phone, t, ...createPageActions(page) };
    await scene.preparePhone?.(context);
    if (!scene.isSignedOut) await phone.signIn(fixture.driver.email);
    await scene.drive(context);

    await page.mouse.move(0, 0);
    const variantOptions = { isMain: scene.isMain, anchor: scene.getAnchor?.(context) };
    if (projectName === STANDARD_PROJECT) await captureVariants(page, testInfo, variantOptions);
    else await captureImage(page, testInfo, projectName);
  });
}
