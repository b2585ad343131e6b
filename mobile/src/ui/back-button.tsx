import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button.tsx';

export interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'surface' | 'floating';
  /** Replaces the default, which returns to the previous screen. */
  onPress?: () => void;
}

export function BackButton({ kind = 'back', variant, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(kind)}
      variant={variant}
      onPress={onPress ?? (() => router.back())}
    />
  );
}
