import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens.ts';
import { DeliveryUnavailableScreen } from '../deliveries/delivery-unavailable-screen.tsx';
import { useRouteDelivery } from '../deliveries/use-route-delivery.ts';
import { CancelledPanel } from './cancelled-panel.tsx';
import { TripMap } from './trip-map.tsx';
import { TripPanel } from './trip-panel.tsx';
import { TripTopBar } from './trip-top-bar.tsx';
import { useReturnToDetail } from './use-return-to-detail.ts';
import { useStartTrip } from './use-start-trip.tsx';

/** What stays free for the map below the top bar, however much the panel has to show. */
const MIN_MAP_HEIGHT = 176;

export function TripScreen() {
  const delivery = useRouteDelivery();
  return delivery ? <Trip key={delivery.id} delivery={delivery} /> : <DeliveryUnavailableScreen />;
}

function Trip({ delivery }: { delivery: DeliveryView }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [topBarHeight, setTopBarHeight] = useState(SIZE.touchTarget + SPACING.md);
  const padding = { top: insets.top + topBarHeight, bottom: RADIUS.sheet };
  const { requestStart, isStarting, sheets } = useStartTrip();
  // Resuming pauses the trip and starts another, so the delivery is briefly assigned.
  const isEnded = (delivery.state === 'assigned' && !isStarting) || delivery.proof !== null;
  useReturnToDetail(delivery.id, isEnded);

  return (
    <View style={styles.screen}>
      <View
        pointerEvents="box-none"
        onLayout={(event) => setTopBarHeight(event.nativeEvent.layout.height)}
        style={[styles.topBar, { top: insets.top }]}
      >
        <TripTopBar delivery={delivery} />
      </View>
      <View style={[styles.map, { flexBasis: padding.top + MIN_MAP_HEIGHT }]}>
        <TripMap delivery={delivery} padding={padding} />
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        {delivery.state === 'cancelled' ? (
          <CancelledPanel delivery={delivery} />
        ) : (
          <TripPanel delivery={delivery} onResume={() => requestStart(delivery)} />
        )}
      </View>
      {sheets}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  // The map continues behind the panel's rounded corners.
  map: { flexGrow: 1, marginBottom: -RADIUS.sheet, overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 16px rgba(7, 17, 29, 0.14)',
  },
}));
