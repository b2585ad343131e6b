import MailWarning from 'lucide-react-native/icons/mail-warning';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../../sync/api/api-result.ts';
import { Banner } from '../../ui/banner.tsx';

interface SendFailureBannerProps {
  failure: ApiFailure;
  /** Offered at the hourly limit, when an earlier code can still be valid. */
  onEnterCode?: () => void;
}

export function SendFailureBanner({ failure, onEnterCode }: SendFailureBannerProps) {
  const { t } = useTranslation('auth');
  if (failure.status === 429) {
    return (
      <Banner
        tone="warning"
        icon={Timer}
        title={t('sendLimit.title')}
        message={t('sendLimit.message')}
        action={onEnterCode && { label: t('sendLimit.action'), onPress: onEnterCode }}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={MailWarning}
      title={t('sendFailure.title')}
      message={t(
        failure.code === 'network_error' ? 'sendFailure.unreachable' : 'sendFailure.server',
      )}
    />
  );
}
