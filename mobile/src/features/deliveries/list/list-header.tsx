import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useAccount } from '../../runtime/use-account.ts';
import { useIsOnline } from '../../runtime/use-is-online.ts';
import { useStore } from '../../runtime/use-store.ts';

interface ListHeaderProps {
  nowMs: number;
  remainingCount: number;
  hasRefreshFailed: boolean;
  /** Undefined when there is nothing to search. */
  onSearch: (() => void) | undefined;
}

export function ListHeader({ nowMs, remainingCount, hasRefreshFailed, onSearch }: ListHeaderProps) {
  const { t } = useTranslation(['deliveries', 'common']);
  const date = useFormatter().formatLongDate(nowMs);
  const isOnline = useIsOnline();
  const isLoaded = useStore(useAccount().loadStatus) === 'loaded';
  // No-break spaces move the count to the next line as a whole.
  const remaining = t('list.remaining', { count: remainingCount }).replaceAll(' ', '\u00A0');

  return (
    <View style={styles.header}>
      <LargeTitle
        title={t('title')}
        subtitle={remainingCount > 0 ? `${date} · ${remaining}` : date}
        trailing={
          onSearch && <IconButton icon={Search} label={t('search.label')} onPress={onSearch} />
        }
      />
      {isLoaded && !isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('common:noSignal')}
          message={t('list.offline')}
        />
      )}
      {isLoaded && isOnline && hasRefreshFailed && (
        <Banner
          tone="warning"
          icon={RefreshCwOff}
          title={t('list.refreshFailed')}
          message={t('list.refreshFailedMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
