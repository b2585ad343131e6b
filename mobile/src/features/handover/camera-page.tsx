import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CameraHandle } from '../../device/views.ts';
import { ActionRow } from '../../ui/action-row.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { usePermissionRemedies } from '../settings/use-permission-remedies.ts';
import { StepScreen, StepTitle, type StepFrame } from './step-screen.tsx';

interface CameraPageProps {
  frame: StepFrame;
  /** Returns to the earlier photo during a retake. */
  onCancel?: () => void;
  /** A notice above the viewfinder. */
  children: ReactNode;
}

export function CameraPage(props: CameraPageProps) {
  const { t } = useTranslation(['handover', 'common']);
  const { permissions } = useRuntime();
  const { openAppSettings } = usePermissionRemedies();
  const permission = useStoreSelector(permissions.state, (state) => state.camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined') void permissions.requestCamera();
  }, [permission, permissions]);

  if (permission === 'granted' && !hasCameraFailed) {
    return <Viewfinder {...props} onError={() => setHasCameraFailed(true)} />;
  }

  function getRemedy() {
    if (permission === 'granted') {
      return { label: t('common:retry'), onPress: () => setHasCameraFailed(false) };
    }
    if (permission === 'blocked') {
      return { label: t('common:openSettings'), onPress: openAppSettings };
    }
    return { label: t('camera.denied.action'), onPress: () => void permissions.requestCamera() };
  }

  const problem = permission === 'granted' ? 'failed' : 'denied';
  const isPrompting = permission === 'undetermined';
  const footer = (
    <CameraFooter onCancel={props.onCancel}>
      <Button {...getRemedy()} />
    </CameraFooter>
  );
  return (
    <StepScreen frame={props.frame} footer={footer} isScrollable>
      <EmptyState
        icon={isPrompting ? Camera : CameraOff}
        tone={isPrompting ? 'primary' : 'danger'}
        title={t(`camera.${problem}.title`)}
        message={t(`camera.${problem}.message`)}
      />
    </StepScreen>
  );
}

function Viewfinder({
  frame,
  onCancel,
  onError,
  children,
}: CameraPageProps & { onError: () => void }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const account = useAccount();
  const { CameraView, haptics } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const command = useCommand();
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera restarts when the screen returns, and takes no photo until it is ready again.
  if (!isFocused && isReady) setIsReady(false);

  async function takePhoto() {
    haptics.play('selection');
    const uri = await cameraRef.current?.takePhoto();
    if (uri) await account.setPhoto(frame.delivery.id, uri);
  }

  const footer = (
    <CameraFooter onCancel={onCancel}>
      <Button
        label={t('photo.take')}
        icon={Camera}
        isDisabled={!isReady}
        isBusy={command.isRunning}
        onPress={() => command.run(takePhoto)}
      />
    </CameraFooter>
  );
  return (
    <StepScreen frame={frame} footer={footer}>
      <StepTitle title={t('photo.title')} hint={t('photo.hint')} />
      {command.hasFailed ? (
        <Banner
          tone="danger"
          icon={ImageOff}
          title={t('photo.saveFailed.title')}
          message={t('photo.saveFailed.message')}
        />
      ) : (
        children
      )}
      <View style={styles.viewfinder}>
        {/* A notification can open another screen on top, and the camera must then stop. */}
        {isFocused && (
          <CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t(isTorchOn ? 'photo.torchOff' : 'photo.torchOn')}
            variant={isTorchOn ? 'primary' : 'floating'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </StepScreen>
  );
}

function CameraFooter({ onCancel, children }: Pick<CameraPageProps, 'onCancel' | 'children'>) {
  const { t } = useTranslation();
  return (
    <ActionRow>
      {onCancel && <Button label={t('cancel')} variant="secondary" onPress={onCancel} />}
      {children}
    </ActionRow>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.brand,
  },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
}));
