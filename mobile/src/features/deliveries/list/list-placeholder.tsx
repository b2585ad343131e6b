import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SkeletonList } from '../../../ui/skeleton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useAccount } from '../../runtime/use-account.ts';
import { useStore, useStoreSelector } from '../../runtime/use-store.ts';

/** Takes the place of the list when it has no rows. */
export function ListPlaceholder({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation('deliveries');
  const loadStatus = useStore(useAccount().loadStatus);
  if (loadStatus === 'loading') return <SkeletonList rowCount={4} tileSize={60} />;
  if (loadStatus === 'failed') return <LoadFailure />;
  if (!isSearching) return <NoDeliveries />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}

function LoadFailure() {
  const { t } = useTranslation(['deliveries', 'common']);
  const { refresh } = useAccount();
  const [isRetrying, setIsRetrying] = useState(false);

  function retryLoad(): void {
    setIsRetrying(true);
    void refresh().then(() => setIsRetrying(false));
  }

  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('list.loadFailed')}
      message={t('list.loadFailedMessage')}
    >
      <Button
        label={t('common:retry')}
        icon={RefreshCw}
        isBusy={isRetrying}
        onPress={retryLoad}
        style={styles.action}
      />
    </EmptyState>
  );
}

function NoDeliveries() {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const hasActiveLink = useStoreSelector(useAccount().links, (links) =>
    links?.some(({ status }) => status === 'active'),
  );
  return (
    <EmptyState title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      {!hasActiveLink && (
        <Button
          label={t('list.openStores')}
          icon={Store}
          onPress={() => router.navigate('/stores')}
          style={styles.action}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 220, marginTop: SPACING.md } });
