import {
  acknowledgementSchema,
  idSchema,
  messageCreationSchema,
  pingUploadSchema,
  proofSubmissionSchema,
  timestampSchema,
  tripEndSchema,
  tripStartSchema,
  tripUpdateSchema,
} from '@yacht-delivery/contract';
import { z } from 'zod';

const stateChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('startTrip'), tripId: idSchema, body: tripStartSchema }),
  z.object({ type: z.literal('updateTrip'), tripId: idSchema, body: tripUpdateSchema }),
  z.object({ type: z.literal('endTrip'), tripId: idSchema, body: tripEndSchema }),
  z.object({ type: z.literal('acknowledgeChanges'), body: acknowledgementSchema }),
]);
export type StateChange = z.infer<typeof stateChangeSchema>;

const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stateChange'), payload: stateChangeSchema }),
  z.object({
    kind: z.literal('ping'),
    payload: z.object({ tripId: idSchema, pings: z.array(pingUploadSchema) }),
  }),
  z.object({ kind: z.literal('message'), payload: messageCreationSchema }),
  z.object({
    kind: z.literal('proof'),
    payload: z.object({
      proof: proofSubmissionSchema,
      photoPath: z.string(),
      isDataAccepted: z.boolean(),
    }),
  }),
]);
export type OutboxContent = z.infer<typeof contentSchema>;

export const outboxItemSchema = contentSchema.and(
  z.object({
    id: idSchema,
    deliveryId: idSchema,
    /** The order within the outbox. It is a counter, because the clock can jump. */
    sequence: z.int(),
    createdAt: timestampSchema,
    attempts: z.int(),
    /** The number of consecutive 5xx responses. */
    serverErrorCount: z.int(),
    /** Phone time, in epoch milliseconds. */
    nextAttemptAt: z.number(),
    /** Set when the item was rejected. It then waits for the driver and blocks no other item. */
    failureCode: z.string().nullable(),
  }),
);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type ItemOfKind<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>;

/** Separate queues keep a slow photo from delaying chat or positions. */
export const QUEUE_NAMES = ['trip', 'message', 'photo'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export const INITIAL_RETRY_STATE = {
  attempts: 0,
  serverErrorCount: 0,
  nextAttemptAt: 0,
  failureCode: null,
} as const;

function getQueueName(item: OutboxItem): QueueName {
  if (item.kind === 'message') return 'message';
  return item.kind === 'proof' && item.payload.isDataAccepted ? 'photo' : 'trip';
}

export function isPendingInQueue(item: OutboxItem, queueName: QueueName): boolean {
  return item.failureCode === null && getQueueName(item) === queueName;
}

export function getTripId(item: OutboxItem): string | undefined {
  return 'tripId' in item.payload ? item.payload.tripId : undefined;
}

/** A rejected trip start stays in the outbox only as a notice. It holds no work to lose. */
export function isRejectedTripStart(item: OutboxItem): boolean {
  return item.kind === 'stateChange' && item.failureCode !== null;
}

/** The newest proof of a delivery that the server has not fully acknowledged. */
export function findProofItem(
  items: readonly OutboxItem[],
  deliveryId: string,
): ItemOfKind<'proof'> | undefined {
  return items.findLast(
    (item): item is ItemOfKind<'proof'> => item.kind === 'proof' && item.deliveryId === deliveryId,
  );
}
