import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../location.ts';

const MOVE_DURATION_MS = 700;

/**
 * Follows `lat` and `lng` gradually. On iOS the marker's own animation truncates its duration to
 * whole seconds and drops a move that arrives while it runs.
 */
export function useAnimatedCoordinates({ lat, lng }: Coordinates): Coordinates {
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new Animated.ValueXY({ x: lng, y: lat }));
  const [coordinates, setCoordinates] = useState({ lat, lng });

  useEffect(() => {
    const listenerId = position.addListener(({ x, y }) => setCoordinates({ lat: y, lng: x }));
    const animation = Animated.timing(position, {
      toValue: { x: lng, y: lat },
      duration: isMotionReduced ? 0 : MOVE_DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      position.removeListener(listenerId);
    };
  }, [position, lat, lng, isMotionReduced]);

  return coordinates;
}
