import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { FONT_FAMILIES } from '../../ui/tokens.ts';
import type { Coordinates } from '../location.ts';
import type { MapPin } from '../views.ts';
import { toLatLng } from './map-geometry.ts';
import { useAnimatedCoordinates } from './use-animated-coordinates.ts';

const LABEL_HEIGHT = 36;
const POINTER_HEIGHT = 8;
export const PIN_HEIGHT = LABEL_HEIGHT + POINTER_HEIGHT;
export const MAX_PIN_WIDTH = 128;

interface PinMarkerProps {
  pin: MapPin;
  fillColor: string;
  inkColor: string;
  zIndex: number;
}

export function PinMarker({ pin, fillColor, inkColor, zIndex }: PinMarkerProps) {
  return (
    <Marker
      // Android draws the view into a bitmap, so a new label needs a new marker.
      key={pin.label}
      coordinate={toLatLng(pin)}
      accessibilityLabel={pin.label}
      zIndex={zIndex}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -PIN_HEIGHT / 2 }}
    >
      <View collapsable={false} style={styles.pin}>
        <View style={[styles.label, { backgroundColor: fillColor, borderColor: inkColor }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.labelText, { color: inkColor }]}
          >
            {pin.label}
          </Text>
        </View>
        <View style={[styles.pointer, { borderTopColor: inkColor }]} />
      </View>
    </Marker>
  );
}

export function DriverMarker({ driver, color }: { driver: Coordinates; color: string }) {
  const coordinates = useAnimatedCoordinates(driver);
  return (
    <Marker coordinate={toLatLng(coordinates)} anchor={{ x: 0.5, y: 0.5 }} zIndex={3}>
      <View collapsable={false} style={[styles.halo, { backgroundColor: `${color}33` }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: { height: PIN_HEIGHT, alignItems: 'center' },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: MAX_PIN_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    borderWidth: 2,
  },
  labelText: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 17 },
  pointer: {
    borderTopWidth: POINTER_HEIGHT,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  halo: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 22, height: 22, borderRadius: 11, borderWidth: 3, borderColor: 'white' },
});
