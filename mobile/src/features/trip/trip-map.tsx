import type { Delivery } from '@yacht-delivery/contract';
import { useIsFocused } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapHandle, MapViewProps } from '../../device/views.ts';
import { getBerthPoint, getGatePoint } from '../../sync/geometry.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useTheme } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useIsOnline } from '../runtime/use-is-online.ts';
import { CoordinateView } from './coordinate-view.tsx';
import { usePosition } from './use-position.ts';

const MAP_LOAD_TIMEOUT_MS = 10_000;

interface TripMapProps {
  delivery: Delivery;
  padding: MapViewProps['padding'];
}

/** The map, or the coordinate view when there can be no map. */
export function TripMap(props: TripMapProps) {
  const { MapView } = useDevice();
  const isOnline = useIsOnline();
  if (!MapView) return <CoordinateView {...props} reason="unsupported" />;
  if (!isOnline) return <CoordinateView {...props} reason="offline" />;
  return <OnlineMap {...props} MapView={MapView} />;
}

function OnlineMap({ MapView, ...props }: TripMapProps & { MapView: ComponentType<MapViewProps> }) {
  const { delivery, padding } = props;
  const { t } = useTranslation('trip');
  const { scheme } = useTheme();
  const { clock } = useDevice();
  const mapRef = useRef<MapHandle>(null);
  const position = usePositionWhileFocused(delivery.id);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const [isPanned, setIsPanned] = useState(false);
  const gatePoint = getGatePoint(delivery);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = clock.setTimeout(() => setStatus('timedOut'), MAP_LOAD_TIMEOUT_MS);
    return () => clock.clearTimeout(timer);
  }, [clock, status]);

  return (
    <>
      {/* It stays mounted after the timeout, so that a slow map still appears. */}
      <View aria-hidden={status === 'timedOut'} style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          berth={{ ...getBerthPoint(delivery), label: delivery.berth }}
          gate={gatePoint && { ...gatePoint, label: t('map.gate') }}
          driver={position}
          padding={padding}
          colorScheme={scheme}
          onLoad={() => setStatus('loaded')}
          onPan={() => setIsPanned(true)}
        />
      </View>
      {status === 'timedOut' && <CoordinateView {...props} reason="timeout" />}
      {/* While the map follows the driver, the button would only cover a pin. */}
      {isPanned && status !== 'timedOut' && (
        <View style={[styles.recenter, { bottom: padding.bottom + SPACING.md }]}>
          <IconButton
            icon={LocateFixed}
            variant="floating"
            label={t('map.recenter')}
            onPress={() => {
              mapRef.current?.recenter();
              setIsPanned(false);
            }}
          />
        </View>
      )}
    </>
  );
}

/** The marker animates on the JavaScript thread, which a signature on the screen above needs. */
function usePositionWhileFocused(deliveryId: string) {
  const isFocused = useIsFocused();
  const position = usePosition(deliveryId);
  const [shownPosition, setShownPosition] = useState(position);
  if (isFocused && shownPosition !== position) setShownPosition(position);
  return shownPosition;
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: SPACING.lg },
});
