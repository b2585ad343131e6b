import { useStore } from 'zustand';
import { Card } from '../components/card.tsx';
import type { Phone } from '../phone/create-phone.ts';
import { formatTime } from '../simulators/labels.ts';
import { tapNotification, useNotifications, type PhoneNotification } from './use-notifications.ts';

function describeStatus({ kind, isDelivered, timeMs }: PhoneNotification, timeZone: string) {
  if (isDelivered) return `${kind} · ${formatTime(timeMs, timeZone)}`;
  return kind === 'Push'
    ? 'Push · waits for signal'
    : `Local · due ${formatTime(timeMs, timeZone)}`;
}

export function NotificationsCard({ phone }: { phone: Phone }) {
  const notifications = useNotifications(phone);
  const timeZone = useStore(phone.store, (state) => state.timeZone);
  return (
    <Card title="Notifications">
      {notifications.length === 0 && (
        <p className="muted">Pushes and reminders appear here. Press one to tap it on the phone.</p>
      )}
      <ul className="choices">
        {notifications.map((notification) => (
          <li key={notification.key}>
            <button
              disabled={notification.kind === 'Push' && !notification.isDelivered}
              onClick={() => tapNotification(phone, notification)}
            >
              <span className="grow">
                <b>{notification.title}</b>
                <span>{notification.body}</span>
                <span className="muted">{describeStatus(notification, timeZone)}</span>
              </span>
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}
