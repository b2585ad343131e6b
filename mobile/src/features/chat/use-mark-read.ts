import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';

/** Marks the thread as read whenever the driver can see it. */
export function useMarkRead({ id, unreadCount }: DeliveryView): void {
  const { markChatRead } = useAccount();
  const { appState } = useDevice();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isVisible = useIsFocused() && isAppActive;
  useEffect(() => {
    if (isVisible && unreadCount > 0) markChatRead(id);
  }, [id, isVisible, markChatRead, unreadCount]);
}
