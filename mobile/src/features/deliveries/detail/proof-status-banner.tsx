import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import type { DeliveryView, ItemFailure } from '../../../sync/cache/delivery-views.ts';
import { Banner } from '../../../ui/banner.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { useAccount } from '../../runtime/use-account.ts';
import { useCommand } from '../../runtime/use-command.ts';
import { useIsOnline } from '../../runtime/use-is-online.ts';
import { getFailureReasonKey } from '../../runtime/failure-reason.ts';

export function ProofStatusBanner({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const isOnline = useIsOnline();
  if (delivery.proofFailure) return <ProofFailureBanner failure={delivery.proofFailure} />;

  switch (delivery.proofStatus) {
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title={t('proof.pending')}
          message={t(isOnline ? 'proof.pendingOnline' : 'proof.pendingOffline')}
        />
      );
    case 'sent':
      return (
        <Banner
          tone="success"
          icon={CloudCheck}
          title={t('proof.sent')}
          message={t('proof.sentMessage')}
        />
      );
    case 'sentWithoutPhoto':
      return (
        <Banner
          tone="warning"
          icon={ImageOff}
          title={t('proof.sentWithoutPhoto')}
          message={t('proof.sentWithoutPhotoMessage')}
        />
      );
    default:
      return null;
  }
}

function ProofFailureBanner({ failure }: { failure: ItemFailure }) {
  const { t } = useTranslation(['deliveries', 'common', 'settings']);
  const { retryFailedItem } = useAccount();
  const { run, hasFailed } = useCommand();
  const retryProof = () => run(() => retryFailedItem(failure.itemId));
  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('proof.failed')}
        message={t(getFailureReasonKey(failure.code))}
        action={{ label: t('common:retry'), onPress: retryProof }}
      />
      {hasFailed && <FieldError message={t('saveFailed')} />}
    </>
  );
}
