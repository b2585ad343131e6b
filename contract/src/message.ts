import { z } from 'zod';
import { DURATIONS, LIMITS } from './limits.ts';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives.ts';

export const messageSchema = z.object({
  id: idSchema,
  deliveryId: idSchema,
  sequence: z.int().describe('The order within the delivery: 1, 2, 3, with no gaps.'),
  clientId: idSchema,
  senderId: idSchema,
  senderRole: z.enum(['driver', 'crew', 'seller']),
  senderName: z.string().nullable(),
  body: z.string(),
  createdAt: timestampSchema.describe('When it was written, which can precede its arrival.'),
});
export type Message = z.infer<typeof messageSchema>;

export const messageCreationSchema = z.object({
  clientId: idSchema,
  body: createTextSchema(1, LIMITS.maxMessageLength),
  createdAt: timestampSchema.optional().describe('Only a driver can backdate a message.'),
});
export type MessageCreation = z.infer<typeof messageCreationSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, { error: 'must be a message sequence' })
    .optional()
    .describe('The sequence of the last message that the caller already has.'),
});

export function isChatReadOnly(
  delivery: { deliveredAt: string | null; cancelledAt: string | null },
  timeMs: number,
): boolean {
  const completedAt = delivery.deliveredAt ?? delivery.cancelledAt;
  return (
    completedAt !== null && timeMs >= Date.parse(completedAt) + DURATIONS.chatOpenAfterCompletionMs
  );
}
