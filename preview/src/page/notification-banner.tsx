import Anchor from 'lucide-react-native/icons/anchor';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../phone/create-phone.ts';
import { tapNotification, useNotifications } from './use-notifications.ts';

/** Slides over the phone for each notification that arrives after the app has started. */
export function NotificationBanner({ phone }: { phone: Phone }) {
  const [launchTimeMs] = useState(Date.now);
  const [dismissedKey, setDismissedKey] = useState<string>();
  const isAllowed = useStore(phone.store, (state) => state.notificationPermission === 'granted');
  const latest = useNotifications(phone).find(({ isDelivered }) => isDelivered);
  if (!isAllowed || !latest || latest.timeMs < launchTimeMs || latest.key === dismissedKey) {
    return null;
  }
  return (
    <button
      key={latest.key}
      className="banner"
      onAnimationEnd={() => setDismissedKey(latest.key)}
      onClick={() => {
        setDismissedKey(latest.key);
        tapNotification(phone, latest);
      }}
    >
      <Anchor size={20} />
      <span className="grow">
        <b>{latest.title}</b>
        <span>{latest.body}</span>
      </span>
    </button>
  );
}
