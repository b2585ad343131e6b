import { z } from 'zod';
import { idSchema } from './primitives.ts';

/** The custom data of a push or local notification. It selects the screen that a tap opens. */
export const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('invite') }),
  z.object({
    type: z.literal([
      'delivery_assigned',
      'delivery_changed',
      'delivery_cancelled',
      'message',
      'trip_reminder',
      'proof_reminder',
    ]),
    deliveryId: idSchema,
  }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
