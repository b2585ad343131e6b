import { RefreshControl } from 'react-native';
import { useTheme } from './theme.ts';
import { usePendingAction } from './use-pending-action.ts';

/** The `refreshControl` of a list or a Screen. It spins until `refresh` settles. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, runAction] = usePendingAction();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => runAction(refresh)}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
