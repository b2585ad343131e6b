import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import type { StatusPillProps } from '../../../ui/status-pill.tsx';
import { isOverdue } from '../group-deliveries.ts';
import { summarizeChanges } from '../summarize-changes.ts';

type Translate = TFunction<'deliveries'>;

/** What has happened to an open delivery, the most urgent first. Empty once it has ended. */
export function getProgressFlags(delivery: DeliveryView, nowMs: number, t: Translate) {
  const { state, trips, rejectedTripStart } = delivery;
  const changes = summarizeChanges(delivery);
  const flags: StatusPillProps[] = [];

  if (state === 'assigned' && rejectedTripStart) {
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
  if (state === 'assigned' && trips.some(({ endReason }) => endReason === 'failed')) {
    flags.push({ tone: 'neutral', icon: Undo2, label: t('flags.attempted') });
  }
  return flags;
}

/** The status of a delivery's proof, outbox items and chat, the most urgent first. */
export function getActivityFlags(delivery: DeliveryView, t: Translate) {
  const { proof, proofStatus, hasUnsentItems, unreadCount } = delivery;
  const flags: StatusPillProps[] = [];

  if (proofStatus === 'failed') {
    flags.push({ tone: 'danger', icon: CircleAlert, label: t('proof.failed') });
  } else if (hasUnsentItems) {
    flags.push({ tone: 'warning', icon: CloudUpload, label: t('flags.unsent') });
  }
  if (unreadCount > 0) {
    const label = t('unreadMessages', { count: unreadCount });
    flags.push({ tone: 'primary', icon: MessageCircle, label });
  }
  if (proof?.isAfterCancellation) {
    flags.push({ tone: 'success', icon: PackageCheck, label: t('flags.handedOver') });
  }
  return flags;
}
