import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../location.ts';

/** About 65 m. Without it, fitting the berth alone zooms in until no pontoon is visible. */
const BERTH_MARGIN_DEGREES = 0.0006;
const INITIAL_SPAN_DEGREES = 0.01;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function getInitialRegion(berth: Coordinates): Region {
  return {
    ...toLatLng(berth),
    latitudeDelta: INITIAL_SPAN_DEGREES,
    longitudeDelta: INITIAL_SPAN_DEGREES,
  };
}

/** The points to keep in frame: the berth's surroundings and each of `otherPoints`. */
export function listFramePoints(berth: Coordinates, otherPoints: (Coordinates | null)[]): LatLng[] {
  const corners = [-BERTH_MARGIN_DEGREES, BERTH_MARGIN_DEGREES].map((offset) => ({
    lat: berth.lat + offset,
    lng: berth.lng + offset,
  }));
  return [...corners, ...otherPoints].filter((point) => point !== null).map(toLatLng);
}
