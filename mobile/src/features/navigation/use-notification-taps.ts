import { notificationDataSchema, type NotificationData } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { useDevice } from '../runtime/runtime-context.tsx';

/** Every other notification about a delivery opens Delivery detail. */
const SCREEN_BY_TYPE: Partial<Record<NotificationData['type'], 'chat' | 'trip'>> = {
  message: 'chat',
  trip_reminder: 'trip',
};

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const router = useRouter();

  useEffect(() => {
    function openScreen(tapData: unknown) {
      const { data } = notificationDataSchema.safeParse(tapData);
      if (!data) return;
      if (data.type === 'invite') {
        // With a screen open above the tabs, `navigate` would stack a second set of tabs.
        if (router.canDismiss()) router.dismissTo('/stores');
        else router.navigate('/stores');
        return;
      }
      const path = getDeliveryPath(data.deliveryId, SCREEN_BY_TYPE[data.type]);
      router.navigate(path, { withAnchor: true });
    }

    openScreen(notifications.consumeLaunchTap());
    return notifications.subscribeToTaps(openScreen);
  }, [notifications, router]);
}
