import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { getBerthPoint, getDistanceM } from '../../sync/geometry.ts';
import type { IconComponent } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useDelivery } from '../runtime/use-delivery.ts';
import { useIsOnline } from '../runtime/use-is-online.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { getCurrentPosition, getSharingState, type SharingState } from './sharing-state.ts';

const APPEARANCES: Record<SharingState, { tone: Tone; icon: IconComponent }> = {
  sharing: { tone: 'success', icon: Radio },
  foreground_only: { tone: 'success', icon: Radio },
  waiting_for_gps: { tone: 'warning', icon: Satellite },
  offline: { tone: 'warning', icon: CloudOff },
  approximate: { tone: 'danger', icon: LocateOff },
  services_disabled: { tone: 'danger', icon: MapPinOff },
  denied: { tone: 'danger', icon: MapPinOff },
  untracked: { tone: 'danger', icon: Smartphone },
  stopped: { tone: 'neutral', icon: MapPinOff },
};

/** What this phone is sharing for the delivery. `distanceM` is null without a current position. */
export function useSharingStatus(deliveryId: string) {
  const { t } = useTranslation('trip');
  const account = useAccount();
  const delivery = useDelivery(deliveryId);
  const isOnline = useIsOnline();
  const locationStatus = useStoreSelector(account.tracking, (tracking) =>
    tracking?.deliveryId === deliveryId ? tracking.locationStatus : null,
  );
  const distanceM = useStoreSelector(account.tracking, (tracking) => {
    const position = getCurrentPosition(tracking, deliveryId);
    return position && delivery ? getDistanceM(position, getBerthPoint(delivery)) : null;
  });
  const isEnRoute = delivery?.state === 'en_route';
  const state = getSharingState({ isEnRoute, locationStatus, isOnline });
  return { state, ...APPEARANCES[state], label: t(`sharing.${state}`), distanceM };
}
