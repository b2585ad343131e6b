import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';
import { useStore } from '../runtime/use-store.ts';
import { LanguageRow } from './language-row.tsx';
import { PermissionRow } from './permission-row.tsx';
import {
  summarizeLocationPermission,
  summarizePermission,
  type PermissionSummary,
} from './permission-summary.ts';

/** The three permissions and the language. */
export function PreferencesCard() {
  const { t } = useTranslation(['settings', 'common']);
  const { urlOpener, reportError } = useDevice();
  const { permissions } = useRuntime();
  const state = useStore(permissions.state);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  function openSettings() {
    urlOpener.openAppSettings().catch(reportError);
  }

  function getRowProps({ status, canPrompt }: PermissionSummary, showPrompt: () => unknown) {
    return { status, onPress: canPrompt ? showPrompt : openSettings };
  }

  async function requestLocation() {
    setIsDisclosureOpen(false);
    const { location } = await permissions.requestForegroundLocation();
    if (location.foreground === 'granted') await permissions.requestBackgroundLocation();
  }

  return (
    <>
      <ListCard>
        <PermissionRow
          icon={MapPin}
          title={t('permissions.location')}
          {...getRowProps(summarizeLocationPermission(state), () => setIsDisclosureOpen(true))}
        />
        <PermissionRow
          icon={Bell}
          title={t('permissions.notifications')}
          {...getRowProps(
            summarizePermission(state.notifications),
            permissions.requestNotifications,
          )}
        />
        <PermissionRow
          icon={Camera}
          title={t('permissions.camera')}
          {...getRowProps(summarizePermission(state.camera), permissions.requestCamera)}
        />
        <LanguageRow />
      </ListCard>
      {/* Google Play requires this disclosure before the background location prompt. */}
      <ConfirmSheet
        isOpen={isDisclosureOpen}
        icon={MapPin}
        title={t('permissions.locationSheet.title')}
        message={t('permissions.locationSheet.message')}
        confirmLabel={t('permissions.locationSheet.confirm')}
        cancelLabel={t('common:notNow')}
        onConfirm={() => void requestLocation()}
        onClose={() => setIsDisclosureOpen(false)}
      />
    </>
  );
}
