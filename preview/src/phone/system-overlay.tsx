import Anchor from 'lucide-react-native/icons/anchor';
import { useStore, type StoreApi } from 'zustand';
import { promptStore } from './permission-prompts.ts';
import type { PermissionName, PhoneState } from './phone-state.ts';
import './phone.css';
import { SystemBars } from './system-bars.tsx';

const PROMPT_TITLES: Record<PermissionName, string> = {
  foregroundLocationPermission: 'Allow this app to use your location while you use it?',
  backgroundLocationPermission: 'Allow this app to always use your location?',
  cameraPermission: 'Allow this app to use the camera?',
  notificationPermission: 'Allow this app to send you notifications?',
};

function PermissionPrompt() {
  const prompt = useStore(promptStore, ({ prompts }) => prompts[0]);
  if (!prompt) return null;
  const title = PROMPT_TITLES[prompt.permissionName];
  return (
    <div className="system-scrim">
      <div role="alertdialog" aria-label={title} className="system-prompt">
        <p>{title}</p>
        <button onClick={() => prompt.answer(false)}>Don’t allow</button>
        <button onClick={() => prompt.answer(true)}>Allow</button>
      </div>
    </div>
  );
}

/** What the operating system draws over the app. */
export function SystemOverlay({ store }: { store: StoreApi<PhoneState> }) {
  const state = useStore(store);
  return (
    <>
      {!state.isAppActive && (
        <div className="home-screen">
          <button onClick={() => store.setState({ isAppActive: true })}>
            <Anchor size={34} color="#ffc857" />
            Open the app
          </button>
        </div>
      )}
      <PermissionPrompt />
      <SystemBars state={state} />
    </>
  );
}
