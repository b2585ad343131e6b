import type { Delivery, Destination } from '@yacht-delivery/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../ui/field-error.tsx';
import { InlineIcon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { summarizeChanges, type ChangeSummary } from './summarize-changes.ts';
import { useDayTimeFormatter } from './use-day-time-formatter.ts';

/** Shows what seller or crew changed, until the driver acknowledges it. */
export function DeliveryChangesBanner({ delivery }: { delivery: Delivery }) {
  const summary = summarizeChanges(delivery);
  return summary && <ChangesBanner delivery={delivery} summary={summary} />;
}

interface ChangesProps {
  delivery: Delivery;
  summary: ChangeSummary;
}

function ChangesBanner({ delivery, summary }: ChangesProps) {
  const { t } = useTranslation('deliveries');
  const styles = useStyles();
  const { acknowledgeChanges } = useAccount();
  const { run, hasFailed } = useCommand();
  const { id, yachtName, destinationVersion } = delivery;
  const title = summary.hasMoved ? t('changes.moved', { yachtName }) : t('changes.edited');
  useAnnouncement(title);

  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <View accessible role="alert" style={styles.summary}>
          <InlineIcon icon={summary.hasMoved ? MapPin : PencilLine} color="warning" />
          <View style={styles.texts}>
            <Text variant="secondary" weight="semibold" color="warning">
              {title}
            </Text>
            <ChangeList delivery={delivery} summary={summary} />
          </View>
        </View>
        <Pressable
          onPress={() => run(() => acknowledgeChanges(id, destinationVersion))}
          style={styles.action}
        >
          <Text variant="secondary" weight="semibold" color="warning" align="center">
            {t('changes.acknowledge')}
          </Text>
        </Pressable>
      </View>
      {hasFailed && <FieldError message={t('saveFailed')} />}
    </View>
  );
}

function ChangeList({ delivery, summary }: ChangesProps) {
  const { t } = useTranslation('deliveries');
  const { formatDayWindow } = useDayTimeFormatter(delivery.timeZone);
  const { previousDestination, previousWindow } = summary;

  function formatDestination({ handoverType, berth, marina }: Destination): string {
    const name = t(`changes.destination.${handoverType}`, { berth });
    return previousDestination?.marina === delivery.marina ? name : `${name}, ${marina}`;
  }

  const notes = [
    summary.hasMoved && !previousDestination && t('changes.pin'),
    summary.hasGateChanged && t('changes.gate'),
    summary.hasEditedOrderLines && t('changes.orderLines'),
  ].filter((note) => note !== false);
  const isReverted = notes.length === 0 && !previousDestination && !previousWindow;

  return (
    <>
      {previousDestination && (
        <ValueChange
          previous={formatDestination(previousDestination)}
          current={formatDestination(delivery)}
        />
      )}
      {previousWindow && (
        <ValueChange
          previous={formatDayWindow(previousWindow)}
          current={formatDayWindow(delivery)}
        />
      )}
      {(isReverted ? [t('changes.reverted')] : notes).map((note) => (
        <Text key={note} variant="secondary" color="warning">
          {note}
        </Text>
      ))}
    </>
  );
}

function ValueChange({ previous, current }: { previous: string; current: string }) {
  const { t } = useTranslation('deliveries');
  const styles = useStyles();
  // A layout-only view is flattened on the phone, which would drop its label.
  return (
    <View
      collapsable={false}
      aria-label={t('changes.fromTo', { previous, current })}
      style={styles.change}
    >
      <Text variant="secondary" color="warning" style={styles.previous}>
        {previous}
      </Text>
      <View style={styles.current}>
        <InlineIcon icon={ArrowRight} color="warning" size={16} />
        <Text variant="headline" weight="bold">
          {current}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningMuted,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The action keeps its own width beside the summary, and fills the line once it wraps.
  summary: { flexGrow: 100, maxWidth: '100%', flexDirection: 'row', gap: 10 },
  texts: { flexShrink: 1, gap: SPACING.xs },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  previous: { textDecorationLine: 'line-through' },
  current: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  action: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
