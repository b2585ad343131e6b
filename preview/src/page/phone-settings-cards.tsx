import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useStore } from 'zustand';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { Select, Switch } from '../components/controls.tsx';
import type { Phone } from '../phone/create-phone.ts';

const PERMISSION_STATUS_LABELS = {
  undetermined: 'Will ask',
  granted: 'Allowed',
  denied: 'Refused once',
  blocked: 'Blocked',
};

const PERMISSIONS = [
  ['foregroundLocationPermission', 'Location in use'],
  ['backgroundLocationPermission', 'In background'],
  ['cameraPermission', 'Camera'],
  ['notificationPermission', 'Notifications'],
] as const;

const SWITCHES = [
  ['isLocationServiceEnabled', 'Location services'],
  ['isLocationPrecise', 'Precise location'],
  ['hasGpsSignal', 'GPS signal'],
] as const;

const LANGUAGE_LABELS: Record<string, string> = {
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'fr-FR': 'Français',
  'es-ES': 'Español',
  'it-IT': 'Italiano',
  'de-DE': 'Deutsch',
};

export function PermissionsCard({ phone: { store } }: { phone: Phone }) {
  const state = useStore(store);
  return (
    <Card title="Permissions">
      {PERMISSIONS.map(([name, label]) => (
        <Select
          key={name}
          label={label}
          value={state[name]}
          labelsByValue={PERMISSION_STATUS_LABELS}
          onChange={(status) => store.setState({ [name]: status })}
        />
      ))}
      {SWITCHES.map(([name, label]) => (
        <Switch
          key={name}
          label={label}
          isOn={state[name]}
          onChange={(isOn) => store.setState({ [name]: isOn })}
        />
      ))}
    </Card>
  );
}

export function SystemCard({ phone: { store, restartApp, erase } }: { phone: Phone }) {
  const state = useStore(store);
  return (
    <Card title="System">
      <Select
        label="Platform"
        value={state.platform}
        labelsByValue={{ ios: 'iOS', android: 'Android' }}
        onChange={(platform) => store.setState({ platform })}
      />
      <Select
        label="Language"
        value={state.languageTag}
        labelsByValue={LANGUAGE_LABELS}
        onChange={(languageTag) => store.setState({ languageTag })}
      />
      <Select
        label="Appearance"
        value={state.appearance}
        labelsByValue={{ system: 'As the browser', light: 'Light', dark: 'Dark' }}
        onChange={(appearance) => store.setState({ appearance })}
      />
      <Select
        label="Map"
        value={state.mapStatus}
        labelsByValue={{ working: 'Loads', unresponsive: 'Never loads', missing: 'No Maps key' }}
        onChange={(mapStatus) => store.setState({ mapStatus })}
      />
      <div className="fields">
        <Button icon={RotateCw} onClick={restartApp}>
          Restart app
        </Button>
        <Button variant="danger" onClick={erase}>
          Erase phone
        </Button>
      </div>
    </Card>
  );
}
