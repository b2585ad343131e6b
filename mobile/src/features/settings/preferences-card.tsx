import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/card.tsx';
import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';
import { useStore } from '../runtime/use-store.ts';
import { LocationDisclosureSheet } from '../trip/location-sheets.tsx';
import { waitUntilActive } from '../trip/wait-until-active.ts';
import { LanguageRow } from './language-row.tsx';
import { PermissionRow } from './permission-row.tsx';
import {
  summarizeLocationPermission,
  summarizePermission,
  type PermissionSummary,
} from './permission-summary.ts';
import { usePermissionRemedies } from './use-permission-remedies.ts';

/** The three permissions and the language. */
export function PreferencesCard() {
  const { t } = useTranslation('settings');
  const { appState } = useDevice();
  const { openAppSettings, enableLocationService } = usePermissionRemedies();
  const { permissions } = useRuntime();
  const state = useStore(permissions.state);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const closeDisclosure = () => setIsDisclosureOpen(false);

  function getRowProps({ status, canPrompt }: PermissionSummary, showPrompt: () => unknown) {
    if (status === 'serviceOff' && enableLocationService)
      return { status, onPress: enableLocationService };
    return { status, onPress: canPrompt ? showPrompt : openAppSettings };
  }

  async function requestLocation() {
    closeDisclosure();
    const { location } = await permissions.requestForegroundLocation();
    if (location.foreground !== 'granted') return;
    await waitUntilActive(appState);
    await permissions.requestBackgroundLocation();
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
      {isDisclosureOpen && (
        <LocationDisclosureSheet
          onAccept={() => void requestLocation()}
          onDecline={closeDisclosure}
          onClose={closeDisclosure}
        />
      )}
    </>
  );
}
