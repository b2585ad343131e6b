import type { FullConfig, Reporter, Suite, TestCase } from '@playwright/test/reporter';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { composeSheet, type CaptionedImage } from './compose-sheet.ts';
import { getContactSheetPath, getImagePath } from './output-paths.ts';

const MAX_SHEET_BYTES = 400_000;
const WEBP_QUALITIES = [80, 65, 50, 35, 20];

/** The README's picture. */
const OVERVIEW_IMAGES: CaptionedImage[] = [
  {
    path: getImagePath('deliveries', 'active trip', 'light'),
    title: 'Deliveries',
    subtitle: 'During a trip',
  },
  {
    path: getImagePath('delivery-detail', 'assigned', 'light'),
    title: 'Delivery detail',
    subtitle: 'Before the trip',
  },
  {
    path: getImagePath('trip-map', 'sharing', 'light'),
    title: 'Trip map',
    subtitle: 'Simulated map',
  },
  {
    path: getImagePath('chat', 'queued', 'dark'),
    title: 'Chat',
    subtitle: 'Offline, in dark mode',
  },
  {
    path: getImagePath('hand-over', 'signature', 'light'),
    title: 'Hand over',
    subtitle: 'Signature',
  },
];

function getScreenName(test: TestCase): string {
  return path.basename(test.parent.title, '.ts');
}

function listImages(test: TestCase): CaptionedImage[] {
  return (test.results.at(-1)?.attachments ?? []).flatMap(({ name, path, contentType }) =>
    path && contentType === 'image/png' ? { path, title: test.title, subtitle: name } : [],
  );
}

async function writeContactSheet(name: string, images: CaptionedImage[], tileWidthPx = 270) {
  const sheet = await composeSheet(images, { maxColumnCount: 8, tileWidthPx });
  const sheetPath = getContactSheetPath(name);
  await mkdir(path.dirname(sheetPath), { recursive: true });
  for (const quality of WEBP_QUALITIES) {
    const bytes = await sheet.webp({ quality, smartSubsample: true }).toBuffer();
    await writeFile(sheetPath, bytes);
    if (bytes.length <= MAX_SHEET_BYTES) break;
  }
  console.log(sheetPath);
}

async function writeSceneStrip(screenName: string, sceneName: string, images: CaptionedImage[]) {
  const stripPath = getImagePath(screenName, sceneName, 'all');
  const strip = await composeSheet(images, { maxColumnCount: 6, tileWidthPx: 390 });
  await strip.toFile(stripPath);
  console.log(stripPath);
}

/** Writes a strip for each scene, and a contact sheet for each screen whose scenes all ran. */
export default class ContactSheetReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite) {
    this.tests = suite.allTests();
  }

  async onEnd() {
    const isPartialRun = process.argv.some((argument) => /^(-g|--grep|--project)/.test(argument));
    for (const [screenName, tests] of Map.groupBy(this.tests, getScreenName)) {
      const passedTests = tests.filter((test) => test.outcome() === 'expected');
      const scenes = Map.groupBy(passedTests.flatMap(listImages), ({ title }) => title);
      for (const [sceneName, images] of scenes) {
        await writeSceneStrip(screenName, sceneName, images);
      }
      if (!isPartialRun && passedTests.length === tests.length) {
        await writeContactSheet(screenName, [...scenes.values()].flat());
      }
    }
    const capturedPaths = new Set(this.tests.flatMap(listImages).map((image) => image.path));
    if (OVERVIEW_IMAGES.every((image) => capturedPaths.has(image.path))) {
      await writeContactSheet('overview', OVERVIEW_IMAGES, 390);
    }
  }

  printsToStdio() {
    return false;
  }
}
