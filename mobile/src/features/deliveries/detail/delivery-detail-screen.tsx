import { FlashList } from '@shopify/flash-list';
import { type OrderLine, type ProofLine } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { BackHeader } from '../../../ui/back-header.tsx';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useStartTrip } from '../../trip/use-start-trip.tsx';
import { DeliveryStatusPill } from '../delivery-status-pill.tsx';
import { DeliveryUnavailableScreen } from '../delivery-unavailable-screen.tsx';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { useRouteDelivery } from '../use-route-delivery.ts';
import { DetailSummary } from './detail-summary.tsx';
import { NextDeliveryButton } from './next-delivery-button.tsx';
import { OrderLineRow } from './order-line-row.tsx';
import { useProofReceipt } from './use-proof-receipt.ts';

const ACTION_BY_STATE = {
  assigned: 'start',
  en_route: 'handOver',
  delivered: 'next',
  cancelled: 'next',
} as const;

export function DeliveryDetailScreen() {
  const delivery = useRouteDelivery();
  if (!delivery) return <DeliveryUnavailableScreen />;
  return <DeliveryDetail key={delivery.id} delivery={delivery} />;
}

function DeliveryDetail({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { requestStart, isStarting, sheets } = useStartTrip();
  const { id, state, seller, orderRef, proofStatus } = delivery;
  // The state turns en_route before the map opens, when a double tap would land on Hand over.
  const action = isStarting ? 'start' : ACTION_BY_STATE[state];

  const header = (
    <BackHeader
      title={seller.storeName}
      subtitle={t('orderRef', { orderRef })}
      trailing={<DeliveryStatusPill delivery={delivery} />}
    />
  );
  const footer = (
    <>
      {action === 'start' && (
        <Button
          label={t('detail.startTrip')}
          icon={Truck}
          isBusy={isStarting}
          onPress={() => requestStart(delivery)}
        />
      )}
      {action === 'handOver' && (
        <Button
          label={t('detail.handOver')}
          icon={PackageCheck}
          onPress={() => router.navigate(getDeliveryPath(id, 'handover'))}
        />
      )}
      {action === 'next' && <NextDeliveryButton />}
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      {/* The key returns the list to its top, where a new outcome appears. */}
      <DetailList key={`${state}/${String(proofStatus !== null)}`} delivery={delivery} />
      {sheets}
    </Screen>
  );
}

/** An order can have 1,000 lines, so they are virtualized and the rest is the list's header. */
function DetailList({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const receiptState = useProofReceipt(delivery);
  const signedLines = delivery.proof ? receiptState.receipt?.lines : undefined;
  const lines: (OrderLine | ProofLine)[] = signedLines ?? delivery.orderLines;
  const { seller, orderRef } = delivery;

  return (
    <FlashList
      data={lines}
      renderItem={({ item, index }) => (
        <OrderLineRow line={item} isFirst={index === 0} isLast={index === lines.length - 1} />
      )}
      ListHeaderComponent={
        <View style={styles.summary}>
          <DetailSummary delivery={delivery} receiptState={receiptState} />
          <SectionHeader
            title={t(signedLines ? 'detail.signedOrder' : 'detail.order')}
            detail={t('detail.itemCount', { count: lines.length })}
          />
        </View>
      }
      // The pinned header cuts a long name or reference short, so they are repeated in full.
      ListFooterComponent={
        <Text variant="secondary" color="textMuted" align="center" style={styles.reference}>
          {`${seller.storeName} · ${orderRef}`}
        </Text>
      }
      // A new notice at the top must come into view, and not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  summary: { gap: SPACING.md, paddingBottom: SPACING.md },
  reference: { paddingVertical: SPACING.lg },
});
