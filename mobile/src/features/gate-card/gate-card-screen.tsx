import { useRouter } from 'expo-router';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../ui/back-header.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { DeliveryUnavailableScreen } from '../deliveries/delivery-unavailable-screen.tsx';
import { useRouteDelivery } from '../deliveries/use-route-delivery.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStore } from '../runtime/use-store.ts';
import { GateCard } from './gate-card.tsx';

export function GateCardScreen() {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const delivery = useRouteDelivery();
  const driver = useStore(useAccount().driver);
  if (!delivery) return <DeliveryUnavailableScreen />;

  const profilePrompt = (
    <>
      <Text variant="secondary" color="textMuted" align="center">
        {t('gateCard.incomplete')}
      </Text>
      <Button
        label={t('gateCard.editProfile')}
        icon={UserRoundPen}
        onPress={() => router.navigate('/profile')}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('gateCard.title')} subtitle={t('gateCard.subtitle')} />}
      footer={driver?.displayName && driver.numberPlate ? null : profilePrompt}
    >
      <GateCard delivery={delivery} driver={driver} />
    </Screen>
  );
}
