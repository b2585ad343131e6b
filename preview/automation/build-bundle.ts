import { getServerUrl } from './environment.ts';

/** Metro bundles on the first request. Making it here keeps that time out of a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const previewUrl = getServerUrl('PREVIEW_URL');
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${previewUrl} loads no bundle`);
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed: ${body.slice(0, 1500)}`);
}
