import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { COLORS_BY_SCHEME, SPACING } from '../../ui/tokens.ts';
import type { MapViewProps } from '../views.ts';
import { getInitialRegion, listFramePoints, toLatLng } from './map-geometry.ts';
import { DriverMarker, MAX_PIN_WIDTH, PIN_HEIGHT, PinMarker } from './map-markers.tsx';

/** Room for the markers themselves, inside `mapPadding`. */
const EDGE_PADDING = {
  top: PIN_HEIGHT + SPACING.sm,
  bottom: SPACING.xxl,
  left: MAX_PIN_WIDTH / 2,
  right: MAX_PIN_WIDTH / 2,
};

/** A dot and a gap. Android measures the gap in pixels, and iOS in points from the dot's centre. */
const DOTTED_PATTERN = Platform.OS === 'android' ? [1, 5 * PixelRatio.get()] : [0.1, 8];

/** A smaller accuracy circle is hidden behind the driver's marker. */
const MIN_VISIBLE_ACCURACY_M = 25;

function TripMap(props: MapViewProps) {
  const { ref, berth, gate, driver, padding, colorScheme, onLoad, onPan } = props;
  const colors = COLORS_BY_SCHEME[colorScheme];
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const isFollowingRef = useRef(true);
  const [isReady, setIsReady] = useState(false);
  // Each layout fits the frame again, because the screen's panel changes the map's height.
  const [layoutCount, setLayoutCount] = useState(0);
  const framePoints = listFramePoints(berth, [gate, driver]);

  function fitFrame() {
    // Google Maps throws when it fits bounds before the view has a size.
    if (!isReady || layoutCount === 0 || !isFollowingRef.current) return;
    mapRef.current?.fitToCoordinates(framePoints, {
      edgePadding: EDGE_PADDING,
      animated: !isMotionReduced,
    });
  }

  function stopFollowing() {
    isFollowingRef.current = false;
    onPan?.();
  }

  const handleFrameChange = useEffectEvent(fitFrame);
  const frameKey = JSON.stringify([framePoints, padding]);
  useEffect(() => handleFrameChange(), [frameKey, isReady, layoutCount]);

  useImperativeHandle(ref, () => ({
    recenter() {
      isFollowingRef.current = true;
      fitFrame();
    },
  }));

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={getInitialRegion(berth)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={() => setLayoutCount((count) => count + 1)}
      onMapReady={() => {
        setIsReady(true);
        // Apple Maps never calls `onMapLoaded`.
        if (Platform.OS === 'ios') onLoad();
      }}
      onMapLoaded={onLoad}
      // Apple Maps reports a gesture only through `onPanDrag`.
      onPanDrag={stopFollowing}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) stopFollowing();
      }}
    >
      {driver && driver.accuracyM >= MIN_VISIBLE_ACCURACY_M && (
        <Circle
          center={toLatLng(driver)}
          radius={driver.accuracyM}
          fillColor={`${colors.primary}1F`}
          strokeColor="transparent"
        />
      )}
      {driver && (
        <Polyline
          coordinates={[berth, driver].map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={3}
          lineCap="round"
          lineDashPattern={DOTTED_PATTERN}
        />
      )}
      {gate && (
        <PinMarker pin={gate} fillColor={colors.brand} inkColor={colors.onBrand} zIndex={1} />
      )}
      <PinMarker pin={berth} fillColor={colors.accent} inkColor={colors.onAccent} zIndex={2} />
      {driver && <DriverMarker driver={driver} color={colors.primary} />}
    </NativeMapView>
  );
}

export function MapView(props: MapViewProps) {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <TripMap key={props.colorScheme} {...props} />;
}
