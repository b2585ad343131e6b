import { createStore, type StoreApi } from 'zustand';
import type { PermissionStatus } from '../../../mobile/src/device/system.ts';
import type { PermissionName, PhoneState } from './phone-state.ts';

interface Prompt {
  permissionName: PermissionName;
  answer: (isAllowed: boolean) => void;
}

/** The system prompts that await an answer, oldest first. */
export const promptStore = createStore<{ prompts: Prompt[] }>(() => ({ prompts: [] }));

function showPrompt(permissionName: PermissionName): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isAllowed: boolean) => {
      promptStore.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
      resolve(isAllowed);
    };
    promptStore.setState(({ prompts }) => ({ prompts: [...prompts, { permissionName, answer }] }));
  });
}

/** iOS prompts once for each permission, and Android twice. */
export async function requestPermission(
  store: StoreApi<PhoneState>,
  permissionName: PermissionName,
): Promise<PermissionStatus> {
  const { platform, [permissionName]: currentStatus } = store.getState();
  if (currentStatus === 'granted' || currentStatus === 'blocked') return currentStatus;
  const refusedStatus = platform === 'ios' || currentStatus === 'denied' ? 'blocked' : 'denied';
  const status = (await showPrompt(permissionName)) ? 'granted' : refusedStatus;
  store.setState({ [permissionName]: status });
  return status;
}
