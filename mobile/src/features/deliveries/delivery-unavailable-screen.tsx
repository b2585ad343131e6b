import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageX from 'lucide-react-native/icons/package-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../ui/back-header.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SkeletonList } from '../../ui/skeleton.tsx';
import { useAccount } from '../runtime/use-account.ts';

/**
 * For a route whose delivery is not on this phone. It fetches first, because a notification or a
 * link can arrive before its delivery does.
 */
export function DeliveryUnavailableScreen() {
  const { t } = useTranslation(['deliveries', 'common']);
  const router = useRouter();
  const { refresh } = useAccount();
  const [status, setStatus] = useState<'loading' | 'unreachable' | 'unavailable'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    void refresh().then(({ outcome }) =>
      setStatus(outcome === 'accepted' ? 'unavailable' : 'unreachable'),
    );
  }, [refresh, status]);

  const footer =
    status === 'unreachable' ? (
      <Button label={t('common:retry')} onPress={() => setStatus('loading')} />
    ) : (
      <Button label={t('backToList')} onPress={() => router.dismissTo('/')} />
    );

  return (
    <Screen
      header={<BackHeader title={t('delivery')} />}
      footer={status !== 'loading' && footer}
      footerVariant="plain"
    >
      {status === 'loading' ? (
        <SkeletonList rowCount={3} />
      ) : (
        <EmptyState
          icon={status === 'unreachable' ? CloudOff : PackageX}
          tone={status === 'unreachable' ? 'warning' : 'neutral'}
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
        />
      )}
    </Screen>
  );
}
