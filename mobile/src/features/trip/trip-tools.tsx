import { findOpenTrip, type Delivery } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../ui/action-row.tsx';
import { ActionTile } from '../../ui/action-tile.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { CallSheet } from '../deliveries/call-sheet.tsx';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { EtaSheet } from './eta-sheet.tsx';
import { NavigateSheet } from './navigate-sheet.tsx';

export function TripTools({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('trip');
  const router = useRouter();
  const { formatTime } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'navigate' | 'eta' | 'call' | null>(null);
  const sheetProps = { delivery, onClose: () => setOpenSheet(null) };
  const etaAt = findOpenTrip(delivery)?.etaAt;
  const etaLabel = etaAt && t('actions.eta', { time: formatTime(etaAt, delivery.timeZone) });

  return (
    <>
      <ActionRow>
        <ActionTile
          icon={Navigation}
          label={t('actions.navigate')}
          onPress={() => setOpenSheet('navigate')}
        />
        <ActionTile
          icon={IdCard}
          label={t('actions.gateCard')}
          onPress={() => router.navigate(getDeliveryPath(delivery.id, 'gate-card'))}
        />
        <ActionTile
          icon={Timer}
          label={etaLabel ?? t('actions.sendEta')}
          onPress={() => setOpenSheet('eta')}
        />
        <ActionTile icon={Phone} label={t('actions.call')} onPress={() => setOpenSheet('call')} />
      </ActionRow>
      {openSheet === 'navigate' && <NavigateSheet {...sheetProps} />}
      {openSheet === 'eta' && <EtaSheet {...sheetProps} />}
      {openSheet === 'call' && <CallSheet {...sheetProps} />}
    </>
  );
}
