import type { i18n as I18n } from 'i18next';
import type { Notifications } from '../../device/notifications.ts';
import type { OutboxItem } from '../outbox/outbox-item.ts';
import type { Tracking } from '../trip/tracker.ts';

export const TRIP_REMINDER_DELAY_MS = 2 * 60 * 60_000;
const PROOF_REMINDER_DELAY_MS = 10 * 60_000;

type ReminderType = 'trip_reminder' | 'proof_reminder';

interface LocalNotificationDependencies {
  notifications: Notifications;
  i18n: I18n;
  getTimeMs: () => number;
  reportError: (error: unknown) => void;
}

export function createLocalNotifications(dependencies: LocalNotificationDependencies) {
  const { notifications, i18n, getTimeMs, reportError } = dependencies;
  /** The trip or item that each reminder is scheduled for. Absent until the first update. */
  const subjectIds = new Map<ReminderType, string | undefined>();

  function scheduleNotification(
    type: ReminderType | 'delivery_cancelled',
    deliveryId: string,
    delayMs: number,
  ): void {
    const text = i18n.t(`notifications:${type}`, { returnObjects: true });
    notifications
      .schedule({ id: type, ...text, data: { type, deliveryId }, delayMs })
      .catch(reportError);
  }

  function updateReminder(
    type: ReminderType,
    subject?: { id: string; deliveryId: string; delayMs: number },
  ): void {
    if (subjectIds.has(type) && subjectIds.get(type) === subject?.id) return;
    subjectIds.set(type, subject?.id);
    if (!subject) notifications.cancel(type).catch(reportError);
    else if (subject.delayMs > 0) scheduleNotification(type, subject.deliveryId, subject.delayMs);
  }

  return {
    updateTripReminder: (tracking: Tracking | null) =>
      updateReminder(
        'trip_reminder',
        tracking
          ? {
              id: tracking.tripId,
              deliveryId: tracking.deliveryId,
              delayMs: Date.parse(tracking.startedAt) + TRIP_REMINDER_DELAY_MS - getTimeMs(),
            }
          : undefined,
      ),
    /** Stopping location also ends background execution, so only opening the app sends a proof. */
    updateProofReminder: (items: readonly OutboxItem[]) => {
      const item = items.find(({ kind, failureCode }) => kind === 'proof' && failureCode === null);
      updateReminder('proof_reminder', item && { ...item, delayMs: PROOF_REMINDER_DELAY_MS });
    },
    showCancellation: (deliveryId: string) =>
      scheduleNotification('delivery_cancelled', deliveryId, 0),
  };
}
