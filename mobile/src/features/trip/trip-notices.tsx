import { findOpenTrip, type Delivery } from '@yacht-delivery/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ship from 'lucide-react-native/icons/ship';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { TRIP_REMINDER_DELAY_MS } from '../../sync/account/local-notifications.ts';
import { Banner } from '../../ui/banner.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { DeliveryChangesBanner } from '../deliveries/delivery-changes-banner.tsx';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { usePermissionRemedies } from '../settings/use-permission-remedies.ts';
import { useSharingStatus } from './use-sharing-status.ts';

interface TripNoticesProps {
  delivery: Delivery;
  onResume: () => void;
}

/** Whatever the driver should know or do about this trip, most urgent first. */
export function TripNotices({ delivery, onResume }: TripNoticesProps) {
  const { t } = useTranslation('trip');
  return (
    <>
      <DeliveryChangesBanner delivery={delivery} />
      <SharingNotice delivery={delivery} onResume={onResume} />
      <LongTripNotice delivery={delivery} />
      {delivery.handoverType === 'tender' && (
        <Banner tone="primary" icon={Ship} title={t('notices.tender.title')} />
      )}
    </>
  );
}

function SharingNotice({ delivery, onResume }: TripNoticesProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { permissions } = useRuntime();
  const { openAppSettings, enableLocationService } = usePermissionRemedies();
  const { state, icon } = useSharingStatus(delivery.id);
  const permission = useStoreSelector(permissions.state, (value) => value.location);

  function getAction() {
    if (state === 'untracked') return { label: t('notices.untracked.action'), onPress: onResume };
    if (state === 'denied' && permission.foreground !== 'blocked') {
      const onPress = () => void permissions.requestForegroundLocation();
      return { label: t('notices.denied.action'), onPress };
    }
    if (state === 'services_disabled' && enableLocationService) {
      return { label: t('notices.services_disabled.action'), onPress: enableLocationService };
    }
    return { label: t('common:openSettings'), onPress: openAppSettings };
  }

  switch (state) {
    case 'stopped':
      return null;
    case 'untracked':
    case 'denied':
    case 'services_disabled':
    case 'approximate':
      return (
        <Banner
          tone="danger"
          icon={icon}
          title={t(`notices.${state}.title`)}
          message={t(`notices.${state}.message`)}
          action={getAction()}
        />
      );
    default:
      return permission.background === 'granted' ? null : (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('notices.foreground_only.title')}
          message={t('notices.foreground_only.message')}
        />
      );
  }
}

/** Repeats the reminder notification on the screen that it opens. */
function LongTripNotice({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('trip');
  const { formatTime } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const startedAt = findOpenTrip(delivery)?.startedAt;
  if (!startedAt || nowMs - Date.parse(startedAt) < TRIP_REMINDER_DELAY_MS) return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('notices.longTrip.title')}
      message={t('notices.longTrip.message', { time: formatTime(startedAt, delivery.timeZone) })}
    />
  );
}
