import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../ui/action-row.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { CameraPage } from './camera-page.tsx';
import { PhotoPreview } from './photo-preview.tsx';
import { StepScreen, StepTitle, type StepFrame } from './step-screen.tsx';
import { useDraft } from './use-draft.ts';

interface PhotoStepProps {
  frame: StepFrame;
  /** Confirm found that the draft's photo file had gone. */
  isPhotoMissing: boolean;
  onNext: () => void;
}

export function PhotoStep({ frame, isPhotoMissing, onNext }: PhotoStepProps) {
  const { t } = useTranslation('handover');
  const photoPath = useDraft(frame.delivery.id, (draft) => draft?.photoPath ?? null);
  // The draft keeps this photo until another one is saved.
  const [rejectedPath, setRejectedPath] = useState<string | null>(null);

  if (!photoPath || photoPath === rejectedPath) {
    return (
      <CameraPage frame={frame} onCancel={photoPath ? () => setRejectedPath(null) : undefined}>
        {isPhotoMissing && !photoPath && (
          <Banner
            tone="danger"
            icon={ImageOff}
            title={t('photo.missing.title')}
            message={t('photo.missing.message')}
          />
        )}
      </CameraPage>
    );
  }

  const footer = (
    <ActionRow>
      <Button
        label={t('photo.retake')}
        icon={RotateCcw}
        variant="secondary"
        onPress={() => setRejectedPath(photoPath)}
      />
      <Button label={t('photo.use')} onPress={onNext} />
    </ActionRow>
  );
  return (
    <StepScreen frame={frame} footer={footer}>
      <StepTitle title={t('photo.reviewTitle')} hint={t('photo.reviewHint')} />
      <PhotoPreview path={photoPath} />
    </StepScreen>
  );
}
