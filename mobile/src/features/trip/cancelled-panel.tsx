import type { Delivery } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner.tsx';
import { BerthHeading } from '../../ui/berth-heading.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { useDevice } from '../runtime/runtime-context.tsx';

export function CancelledPanel({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('trip');
  const router = useRouter();
  const { haptics } = useDevice();
  const { id, berth, handoverType, yachtName, marina, seller } = delivery;
  useEffect(() => haptics.play('warning'), [haptics]);

  return (
    <>
      <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
        <Banner
          tone="danger"
          icon={Ban}
          title={t('cancelled.title')}
          message={t('cancelled.message', { storeName: seller.storeName })}
        />
        <BerthHeading
          berth={berth}
          handoverType={handoverType}
          yachtName={yachtName}
          isHighlighted={false}
          maxLineCount={2}
        >
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {marina}
          </Text>
        </BerthHeading>
      </ScrollView>
      <View style={styles.footer}>
        <Button label={t('cancelled.leave')} onPress={() => router.dismissTo('/')} />
        <Button
          label={t('cancelled.recordProof')}
          variant="plain"
          size="compact"
          onPress={() => router.navigate(getDeliveryPath(id, 'handover'))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginTop: SPACING.lg },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
