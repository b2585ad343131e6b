import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

function createSlug(text: string): string {
  return (text.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
}

/** Git ignores this directory. */
export function getImagePath(screenName: string, sceneName: string, variantName: string): string {
  const fileName = `${createSlug(sceneName)}.${createSlug(variantName)}.png`;
  return path.join(ROOT_DIRECTORY, '.data/screenshots', screenName, fileName);
}

export function getContactSheetPath(screenName: string): string {
  return path.join(ROOT_DIRECTORY, 'docs/screenshots', `${screenName}.webp`);
}
