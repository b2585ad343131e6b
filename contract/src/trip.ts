import { z } from 'zod';
import { DURATIONS } from './limits.ts';
import { idSchema, noteSchema, timestampSchema } from './primitives.ts';

/** Tells seller and crew why there is no position, or why it has gaps. */
const locationStatusSchema = z.enum([
  'sharing',
  'foreground_only',
  'waiting_for_gps',
  'approximate',
  'services_disabled',
  'denied',
]);
export type LocationStatus = z.infer<typeof locationStatusSchema>;

export const failureReasonSchema = z.enum([
  'recipient_absent',
  'yacht_absent',
  'access_denied',
  'goods_refused',
  'other',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const endReasonSchema = z.enum(['paused', 'failed', 'timeout', 'delivered', 'cancelled']);
export type TripEndReason = z.infer<typeof endReasonSchema>;

export const tripSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  endReason: endReasonSchema.nullable(),
  failureReason: failureReasonSchema.nullable(),
  note: z.string().nullable(),
  locationStatus: locationStatusSchema,
  etaAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripStartSchema = z.object({
  id: idSchema,
  deliveryId: idSchema,
  startedAt: timestampSchema,
  locationStatus: locationStatusSchema.default('waiting_for_gps'),
});
export type TripStart = z.infer<typeof tripStartSchema>;

export const tripUpdateSchema = z
  .object({
    locationStatus: locationStatusSchema,
    etaAt: timestampSchema,
    arrivedAt: timestampSchema.describe('Only the first arrival of a trip is stored.'),
  })
  .partial();
export type TripUpdate = z.infer<typeof tripUpdateSchema>;

export const tripEndSchema = z
  .object({
    endedAt: timestampSchema,
    endReason: endReasonSchema.extract(['paused', 'failed', 'timeout']),
    failureReason: failureReasonSchema.optional(),
    note: noteSchema.optional(),
  })
  .refine((end) => (end.endReason === 'failed') === (end.failureReason !== undefined), {
    path: ['failureReason'],
    error: 'is required when endReason is "failed", and not allowed otherwise',
  })
  .refine((end) => end.failureReason !== 'other' || Boolean(end.note), {
    path: ['note'],
    error: 'is required when failureReason is "other"',
  });
export type TripEnd = z.infer<typeof tripEndSchema>;

export function findOpenTrip(delivery: { trips: Trip[] }): Trip | undefined {
  return delivery.trips.find((trip) => trip.endedAt === null);
}

/** The epoch time at which the phone and the server each end a trip that is still open. */
export function getTripDeadlineMs(trip: { startedAt: string }): number {
  return Date.parse(trip.startedAt) + DURATIONS.tripTimeoutMs;
}
