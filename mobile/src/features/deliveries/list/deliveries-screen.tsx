import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../ui/screen.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useRefreshControl } from '../../../ui/use-refresh-control.tsx';
import { useAccount } from '../../runtime/use-account.ts';
import { useCurrentTimeMs } from '../../runtime/use-current-time.ts';
import { useIsOnline } from '../../runtime/use-is-online.ts';
import { useStore } from '../../runtime/use-store.ts';
import { groupDeliveries } from '../group-deliveries.ts';
import { createDaySummaryItems, createListItems, type ListItem } from './create-list-items.ts';
import { DeliveryListItem } from './delivery-list-item.tsx';
import { ListHeader } from './list-header.tsx';
import { ListPlaceholder } from './list-placeholder.tsx';
import { SearchBar } from './search-bar.tsx';
import { searchDeliveries } from './search-deliveries.ts';

export function DeliveriesScreen() {
  const deliveries = useStore(useAccount().deliveries);
  const nowMs = useCurrentTimeMs();
  const { refreshControl, hasRefreshFailed } = usePullToRefresh();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const { items, remainingCount } = useMemo(() => {
    const groups = groupDeliveries(searchDeliveries([...deliveries.values()], query ?? ''), nowMs);
    const summaryItems = query === null ? createDaySummaryItems(groups, nowMs) : [];
    return {
      items: [...summaryItems, ...createListItems(groups)],
      remainingCount: groups.today.length + (groups.enRoute ? 1 : 0),
    };
  }, [deliveries, query, nowMs]);

  const searchBar = isSearching && (
    <SearchBar query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />
  );
  const listHeader = isSearching ? null : (
    <ListHeader
      nowMs={nowMs}
      remainingCount={remainingCount}
      hasRefreshFailed={hasRefreshFailed}
      onSearch={deliveries.size > 0 ? () => setQuery('') : undefined}
    />
  );

  return (
    <Screen header={searchBar} isScrollable={false}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <DeliveryListItem item={item} nowMs={nowMs} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<ListPlaceholder isSearching={isSearching} />}
        ListEmptyComponentStyle={styles.placeholder}
        // A new trip or delivery at the top must come into view, and not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function usePullToRefresh() {
  const { refresh } = useAccount();
  const isOnline = useIsOnline();
  const [hasRefreshFailed, setHasRefreshFailed] = useState(false);
  // Offline has its own banner, and reconnecting fetches by itself.
  if (hasRefreshFailed && !isOnline) setHasRefreshFailed(false);
  const refreshControl = useRefreshControl(async () => {
    const { outcome } = await refresh();
    setHasRefreshFailed(outcome !== 'accepted');
  });
  return { refreshControl, hasRefreshFailed };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  placeholder: { flexGrow: 1, paddingTop: SPACING.md },
});
