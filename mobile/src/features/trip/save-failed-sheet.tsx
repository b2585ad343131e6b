import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';

interface SaveFailedSheetProps {
  action: 'start' | 'pause' | 'eta';
  onClose: () => void;
}

export function SaveFailedSheet({ action, onClose }: SaveFailedSheetProps) {
  const { t } = useTranslation('trip');
  return (
    <Sheet
      icon={HardDrive}
      iconTone="danger"
      title={t(`saveFailed.${action}`)}
      message={t('saveFailed.message')}
      onClose={onClose}
    >
      <Button label={t('saveFailed.dismiss')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
