import { findOpenTrip, type Delivery } from '@yacht-delivery/contract';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDayOffset } from '../../i18n/calendar-days.ts';
import { BerthHeading } from '../../ui/berth-heading.tsx';
import { getBerthLayout } from '../../ui/berth-layout.ts';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { StatusPill } from '../../ui/status-pill.tsx';
import { Text } from '../../ui/text.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { BerthDistance } from './berth-distance.tsx';

/** The distance gets a column of its own only where the names still fit beside it. */
const MIN_THREE_COLUMN_WIDTH = 386;
const MAX_THREE_COLUMN_NAME_LENGTH = 12;

export function TripHeading({ delivery }: { delivery: Delivery }) {
  const { width, fontScale } = useWindowDimensions();
  const { berth, handoverType, yachtName, marina } = delivery;
  const hasDistanceColumn =
    width / fontScale >= MIN_THREE_COLUMN_WIDTH &&
    yachtName.length <= MAX_THREE_COLUMN_NAME_LENGTH &&
    getBerthLayout(berth)?.lengthClass === 'short';

  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <BerthHeading
          berth={berth}
          handoverType={handoverType}
          yachtName={yachtName}
          maxLineCount={2}
        >
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {marina}
          </Text>
          <TripTiming delivery={delivery} />
          {!hasDistanceColumn && <BerthDistance delivery={delivery} isInline />}
        </BerthHeading>
      </View>
      {hasDistanceColumn && <BerthDistance delivery={delivery} isInline={false} />}
    </View>
  );
}

/** The arrival time once there is one, and the end of the time window before. */
function TripTiming({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('trip');
  const { formatDay, formatTime } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const { windowEnd, timeZone } = delivery;
  const arrivedAt = findOpenTrip(delivery)?.arrivedAt;
  const arrival = arrivedAt && t('panel.arrived', { time: formatTime(arrivedAt, timeZone) });
  useAnnouncement(arrival);

  if (arrival) {
    return (
      <View style={styles.arrival}>
        <StatusPill tone="success" icon={MapPinCheck} label={arrival} />
      </View>
    );
  }
  const isOverdue = nowMs > Date.parse(windowEnd);
  const isToday = getDayOffset(windowEnd, nowMs, timeZone) === 0;
  const day = isToday ? '' : `${formatDay(windowEnd, nowMs, timeZone)}, `;
  return (
    <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'} isTabular>
      {t(isOverdue ? 'panel.wasDue' : 'panel.dueBy', {
        time: day + formatTime(windowEnd, timeZone),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
  arrival: { alignItems: 'flex-start', paddingVertical: 2 },
});
