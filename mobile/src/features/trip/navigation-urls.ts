import type { PushPlatform } from '@yacht-delivery/contract';
import type { Coordinates } from '../../device/location.ts';

export interface MapApp {
  name: string;
  /** The URLs to try in order. The last one opens in a browser when the app is not installed. */
  listUrls: (point: Coordinates) => string[];
}

/** Never localized: a decimal comma would change the destination. */
export function formatCoordinates({ lat, lng }: Coordinates, separator = ','): string {
  return `${lat.toFixed(6)}${separator}${lng.toFixed(6)}`;
}

function createGoogleWebUrl(point: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatCoordinates(point, '%2C')}`;
}

export const MAP_APPS_BY_PLATFORM: Record<PushPlatform, MapApp[]> = {
  ios: [
    {
      name: 'Apple Maps',
      listUrls: (point) => [
        `maps://?daddr=${formatCoordinates(point)}`,
        `https://maps.apple.com/?daddr=${formatCoordinates(point)}`,
      ],
    },
    {
      name: 'Google Maps',
      listUrls: (point) => [
        `comgooglemaps://?daddr=${formatCoordinates(point)}`,
        createGoogleWebUrl(point),
      ],
    },
  ],
  android: [
    {
      name: 'Google Maps',
      listUrls: (point) => [
        `google.navigation:q=${formatCoordinates(point)}`,
        createGoogleWebUrl(point),
      ],
    },
    {
      name: 'Waze',
      // An app link, which Android opens in Waze or else in the browser.
      listUrls: (point) => [`https://waze.com/ul?ll=${formatCoordinates(point)}&navigate=yes`],
    },
  ],
};

/** Rejects when no URL opens. */
export async function openFirstUrl(
  openUrl: (url: string) => Promise<void>,
  urls: string[],
): Promise<void> {
  let cause: unknown;
  for (const url of urls) {
    try {
      await openUrl(url);
      return;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`None of the ${urls.length} navigation URLs opened`, { cause });
}
