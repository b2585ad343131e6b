import { isFinalState } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { Button } from '../../../ui/button.tsx';
import { DeliveryChangesBanner } from '../delivery-changes-banner.tsx';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { AccessCard } from './access-card.tsx';
import {
  FailedAttempts,
  HandoverDraftNotice,
  RejectedStartNotice,
  TripTimeoutNotice,
} from './delivery-notices.tsx';
import { DestinationCard } from './destination-card.tsx';
import { OutcomeCard } from './outcome-card.tsx';
import { ProofCard } from './proof-card.tsx';
import { ProofStatusBanner } from './proof-status-banner.tsx';
import { TripLink } from './trip-link.tsx';
import type { ReceiptState } from './use-proof-receipt.ts';

interface DetailSummaryProps {
  delivery: DeliveryView;
  receiptState: ReceiptState;
}

/** Everything above the order lines, with what needs the driver's attention first. */
export function DetailSummary({ delivery, receiptState }: DetailSummaryProps) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { id, state, proof, rejectedTripStart, unreadCount } = delivery;
  const signedName = receiptState.receipt?.signedName ?? proof?.signedName;
  return (
    <>
      <OutcomeCard delivery={delivery} />
      <ProofStatusBanner delivery={delivery} />
      {rejectedTripStart && <RejectedStartNotice failure={rejectedTripStart} />}
      {/* The outcome pushes the Chat tile and its badge out of view. */}
      {isFinalState(state) && unreadCount > 0 && (
        <Button
          label={t('unreadMessages', { count: unreadCount })}
          variant="secondary"
          size="compact"
          icon={MessageCircle}
          onPress={() => router.navigate(getDeliveryPath(id, 'chat'))}
        />
      )}
      {signedName !== undefined && <ProofCard signedName={signedName} {...receiptState} />}
      <DeliveryChangesBanner delivery={delivery} />
      <TripTimeoutNotice delivery={delivery} />
      <HandoverDraftNotice delivery={delivery} />
      {state === 'en_route' && <TripLink deliveryId={id} />}
      <DestinationCard delivery={delivery} />
      <FailedAttempts delivery={delivery} />
      <AccessCard delivery={delivery} />
    </>
  );
}
