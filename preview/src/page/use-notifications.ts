import { useQuery } from '@tanstack/react-query';
import type { NotificationData } from '@yacht-delivery/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { devRoutes } from '../../../server/dev/dev-route-definitions.ts';
import { useCurrentTimeMs } from '../components/use-current-time.ts';
import type { Phone } from '../phone/create-phone.ts';
import { createClient } from '../simulators/caller.ts';

export interface PhoneNotification {
  key: string;
  title: string;
  body: string;
  data: NotificationData;
  kind: 'Push' | 'Local';
  timeMs: number;
  /** False for a push that waits for the network, and for a local one that is not yet due. */
  isDelivered: boolean;
}

function usePushes({ store }: Phone) {
  const token = useStore(store, ({ pushToken }) => pushToken);
  return useQuery({
    queryKey: ['pushes', token],
    queryFn: () => createClient()(devRoutes.listPushes, { query: { token } }),
    refetchInterval: 1000,
  }).data?.items;
}

/** Stands in for APNs and FCM: hands each captured push to the phone once it is online. */
export function usePushDelivery(phone: Phone): void {
  const pushes = usePushes(phone);
  const isOffline = useStore(phone.store, ({ isAirplaneModeOn }) => isAirplaneModeOn);
  useEffect(() => {
    if (isOffline || !pushes) return;
    const { receivedPushIds, isAppActive } = phone.store.getState();
    phone.store.setState({ receivedPushIds: pushes.map(({ id }) => id) });
    // expo-notifications calls its listener only in the foreground.
    if (!isAppActive) return;
    for (const { id, data } of pushes.toReversed()) {
      if (!receivedPushIds.includes(id)) phone.device.notifications.receivePush(data);
    }
  }, [phone, pushes, isOffline]);
}

/** Captured pushes and the app's local notifications, newest first. */
export function useNotifications(phone: Phone): PhoneNotification[] {
  const pushes = usePushes(phone) ?? [];
  const { receivedPushIds, localNotifications } = useStore(phone.store);
  const timeMs = useCurrentTimeMs();
  return [
    ...pushes.map((push) => ({
      ...push,
      key: push.id,
      kind: 'Push' as const,
      timeMs: Date.parse(push.sentAt),
      isDelivered: receivedPushIds.includes(push.id),
    })),
    ...localNotifications.map((local) => ({
      ...local,
      key: `${local.id}/${local.dueAtMs}`,
      kind: 'Local' as const,
      timeMs: local.dueAtMs,
      isDelivered: local.dueAtMs <= timeMs,
    })),
  ].sort((first, second) => second.timeMs - first.timeMs);
}

export function tapNotification({ store, device }: Phone, { data }: PhoneNotification): void {
  store.setState({ isAppActive: true });
  device.notifications.tapNotification(data);
}
