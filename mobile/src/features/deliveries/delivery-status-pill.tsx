import type { Delivery } from '@yacht-delivery/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../ui/status-pill.tsx';

const APPEARANCE_BY_STATE = {
  assigned: { tone: 'neutral', icon: CircleDashed },
  en_route: { tone: 'primary', icon: Truck },
  delivered: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
} as const;

export function DeliveryStatusPill({ delivery }: { delivery: Pick<Delivery, 'state'> }) {
  const { t } = useTranslation('deliveries');
  const { state } = delivery;
  return <StatusPill {...APPEARANCE_BY_STATE[state]} label={t(`states.${state}`)} />;
}
