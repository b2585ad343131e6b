import type { Locator, Page, TestInfo } from '@playwright/test';
import path from 'node:path';
import { enlargeText } from './enlarge-text.ts';
import { getImagePath } from './output-paths.ts';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

/** Resolves when the DOM has not changed for 250 ms, or after 2 s for an endless animation. */
async function waitUntilSettled(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => {
      let timer = setTimeout(resolve, 250);
      const observer = new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, 250);
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      setTimeout(() => observer.disconnect(), 2000);
    });
  });
}

/** Saves one image, and attaches it under its caption for the contact sheet. */
export async function captureImage(page: Page, testInfo: TestInfo, variantName: string) {
  const screenName = path.basename(testInfo.titlePath[0] ?? '', '.ts');
  const imagePath = getImagePath(screenName, testInfo.title, variantName);
  await waitUntilSettled(page);
  await page.screenshot({ path: imagePath, animations: 'disabled' });
  testInfo.attachments.push({ name: variantName, path: imagePath, contentType: 'image/png' });
}

/** The variants that need no second run of the scene. */
export async function captureVariants(
  page: Page,
  testInfo: TestInfo,
  { isMain, anchor }: { isMain?: boolean; anchor?: Locator },
) {
  await captureImage(page, testInfo, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureImage(page, testInfo, 'dark');
  if (!isMain) return;

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureImage(page, testInfo, '320 x 568');

  await page.setViewportSize(PHONE_VIEWPORT);
  await page.evaluate((scale) => window.phone.setFontScale(scale), LARGE_FONT_SCALE);
  await waitUntilSettled(page);
  await page.evaluate(enlargeText, LARGE_FONT_SCALE);
  // A list can mount other rows once its texts have grown.
  await waitUntilSettled(page);
  await page.evaluate(enlargeText, LARGE_FONT_SCALE);
  await anchor?.scrollIntoViewIfNeeded();
  await captureImage(page, testInfo, '200% text');
}
