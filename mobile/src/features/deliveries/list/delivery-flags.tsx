import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { StatusPill, type StatusPillProps } from '../../../ui/status-pill.tsx';
import { isOverdue } from '../group-deliveries.ts';
import { summarizeChanges } from '../summarize-changes.ts';

interface DeliveryFlagsProps {
  delivery: DeliveryView;
  nowMs: number;
}

/** The most urgent first. */
function getFlags(
  { delivery, nowMs }: DeliveryFlagsProps,
  t: TFunction<'deliveries'>,
): StatusPillProps[] {
  const { state, trips, proof, proofStatus, rejectedTripStart, unreadCount } = delivery;
  const changes = summarizeChanges(delivery);
  const flags: StatusPillProps[] = [];

  if (proofStatus === 'failed') {
    flags.push({ tone: 'danger', icon: CircleAlert, label: t('proof.failed') });
  }
  if (rejectedTripStart && state === 'assigned') {
    flags.push({ tone: 'danger', icon: CircleAlert, label: t('flags.notStarted') });
  }
  if (isOverdue(delivery, nowMs)) {
    flags.push({ tone: 'danger', icon: ClockAlert, label: t('flags.overdue') });
  }
  if (changes?.hasMoved) {
    flags.push({ tone: 'warning', icon: MapPin, label: t('flags.moved') });
  } else if (changes) {
    flags.push({ tone: 'warning', icon: PencilLine, label: t('flags.changed') });
  }
  if (delivery.hasUnsentItems && proofStatus !== 'failed') {
    flags.push({ tone: 'warning', icon: CloudUpload, label: t('flags.unsent') });
  }
  if (unreadCount > 0) {
    const label = t('unreadMessages', { count: unreadCount });
    flags.push({ tone: 'primary', icon: MessageCircle, label });
  }
  if (state === 'assigned' && trips.some(({ endReason }) => endReason === 'failed')) {
    flags.push({ tone: 'neutral', icon: Undo2, label: t('flags.attempted') });
  }
  if (proof?.isAfterCancellation) {
    flags.push({ tone: 'success', icon: PackageCheck, label: t('flags.handedOver') });
  }
  return flags;
}

/** What needs the driver's attention, beyond the delivery's state. */
export function DeliveryFlags(props: DeliveryFlagsProps) {
  const { t } = useTranslation('deliveries');
  const flags = getFlags(props, t);
  if (flags.length === 0) return null;
  return (
    <View style={styles.flags}>
      {flags.map((flag) => (
        <StatusPill key={flag.label} {...flag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
});
