import { notificationDataSchema } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../runtime/runtime-context.tsx';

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
      const subpath = data.type === 'message' ? '/chat' : '';
      router.navigate(`/deliveries/${data.deliveryId}${subpath}`, { withAnchor: true });
    }

    openScreen(notifications.consumeLaunchTap());
    return notifications.subscribeToTaps(openScreen);
  }, [notifications, router]);
}
