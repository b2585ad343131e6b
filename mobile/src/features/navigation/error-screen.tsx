import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { usePendingAction } from '../../ui/use-pending-action.ts';

interface ErrorScreenProps {
  cause: 'crash' | 'storageUnavailable';
  onRetry: () => Promise<void>;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();
  const [isRetrying, runAction] = usePendingAction();
  return (
    <Screen
      footerVariant="plain"
      footer={
        <Button
          label={t('retry')}
          icon={RefreshCw}
          isBusy={isRetrying}
          onPress={() => runAction(onRetry)}
        />
      }
    >
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
      />
    </Screen>
  );
}
