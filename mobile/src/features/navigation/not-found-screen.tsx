import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      footerVariant="plain"
      footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}
