import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SkeletonList } from '../../../ui/skeleton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { LoadFailure } from '../../runtime/load-failure.tsx';
import { useAccount } from '../../runtime/use-account.ts';
import { useStore, useStoreSelector } from '../../runtime/use-store.ts';

/** Replaces the list when it has no rows. */
export function ListPlaceholder({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation('deliveries');
  const loadStatus = useStore(useAccount().loadStatus);
  if (loadStatus === 'loading') return <SkeletonList rowCount={4} tileSize={60} />;
  if (loadStatus === 'failed') {
    return <LoadFailure title={t('list.loadFailed')} message={t('list.loadFailedMessage')} />;
  }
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
