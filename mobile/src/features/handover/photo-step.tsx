import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActionRow } from '../../ui/action-row.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { RADIUS } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { CameraPage } from './camera-page.tsx';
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
  const { photoFiles } = useDevice();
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

  const source = { uri: photoFiles.getUri(photoPath) };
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
      {/* The photo is shown whole, because a cropped edge could hide a guest. */}
      <View accessible role="img" aria-label={t('photo.image')} style={styles.frame}>
        <Image source={source} blurRadius={24} style={styles.image} />
        <Image source={source} resizeMode="contain" style={styles.image} />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.sheet },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
