import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { useAccount } from '../../runtime/use-account.ts';
import { useCurrentTimeMs } from '../../runtime/use-current-time.ts';
import { useStoreSelector } from '../../runtime/use-store.ts';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { findNextDelivery } from '../group-deliveries.ts';

/** At a font scale of 1. A longer label would wrap the pinned button over much of the screen. */
const MAX_LABEL_LENGTH = 36;

/** Leads to today's next delivery, or to the list when there is none. */
export function NextDeliveryButton() {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const nowMs = useCurrentTimeMs();
  const next = useStoreSelector(useAccount().deliveries, (deliveries) =>
    findNextDelivery([...deliveries.values()], nowMs),
  );
  if (!next) return <Button label={t('backToList')} onPress={() => router.dismissTo('/')} />;
  const { id, yachtName, berth } = next;
  const fullLabel = t('detail.next', { yachtName, berth });
  return (
    <Button
      label={fullLabel.length * fontScale > MAX_LABEL_LENGTH ? t('detail.nextShort') : fullLabel}
      accessibilityLabel={fullLabel}
      trailingIcon={ArrowRight}
      onPress={() => router.replace(getDeliveryPath(id))}
    />
  );
}
