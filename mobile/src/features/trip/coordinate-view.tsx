import type { Delivery } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Coordinates } from '../../device/location.ts';
import type { MapViewProps } from '../../device/views.ts';
import { getBerthPoint, getGatePoint } from '../../sync/geometry.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, useTheme } from '../../ui/theme.ts';
import { RADIUS, SPACING, type ColorName } from '../../ui/tokens.ts';
import { BearingDial } from './bearing-dial.tsx';
import { formatCoordinates } from './navigation-urls.ts';
import { usePosition } from './use-position.ts';

/** Fits "-17.535000, -149.569600" at the default text size. */
const COORDINATES_WIDTH = 196;
const DIAL_SIZE = { min: 112, max: 200 };

interface CoordinateViewProps {
  delivery: Delivery;
  padding: MapViewProps['padding'];
  reason: 'offline' | 'timeout' | 'unsupported';
}

/** Stands in for the map, with everything that needs no tiles. */
export function CoordinateView({ delivery, padding, reason }: CoordinateViewProps) {
  const { t } = useTranslation(['trip', 'common']);
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const position = usePosition(delivery.id);
  const berth = getBerthPoint(delivery);
  const gate = getGatePoint(delivery);
  const columnWidth = COORDINATES_WIDTH * fontScale;
  const dialSize = Math.min(width - columnWidth - 3 * SPACING.lg, DIAL_SIZE.max);
  const hasDial = dialSize >= DIAL_SIZE.min;
  const berthLabel = `${t(`common:${delivery.handoverType}`)} ${delivery.berth}`;

  return (
    <View style={[styles.view, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.columns}>
          {hasDial && <BearingDial size={dialSize} position={position} berth={berth} gate={gate} />}
          <View style={[styles.points, { width: hasDial ? columnWidth : '100%' }]}>
            <PointRow color="accent" label={berthLabel} point={berth} />
            {gate && <PointRow color="surface" label={t('map.gate')} point={gate} />}
            <PointRow color="primary" label={t('map.you')} point={position} />
          </View>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {t(`map.unavailable.${reason}`)}
        </Text>
      </ScrollView>
    </View>
  );
}

function PointRow(props: { color: ColorName; label: string; point: Coordinates | null }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.point}>
      <View style={styles.label}>
        <View style={[styles.dot, { backgroundColor: colors[props.color] }]} />
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {props.label}
        </Text>
      </View>
      <Text variant="secondary" weight="semibold" isTabular selectable>
        {props.point ? formatCoordinates(props.point, ', ') : t('map.noPosition')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  view: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  points: { gap: 10 },
  // One line where the column is wide enough, and two beside the dial.
  point: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { minWidth: 90, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: RADIUS.full,
  },
}));
