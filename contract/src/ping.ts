import { z } from 'zod';
import { deliveryStateSchema } from './delivery-machine.ts';
import { LIMITS } from './limits.ts';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './primitives.ts';

/** A ping as seller and crew read it. Speed is stored and never served. */
export const locationPingSchema = z.object({
  id: idSchema,
  deliveryId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number(),
  recordedAt: timestampSchema,
});
export type LocationPing = z.infer<typeof locationPingSchema>;

export const pingUploadSchema = locationPingSchema
  .omit({ deliveryId: true })
  .extend({ speedMps: z.number().min(0).nullish() });
export type PingUpload = z.infer<typeof pingUploadSchema>;

export const pingBatchSchema = z.object({
  deliveryId: idSchema,
  pings: z.array(pingUploadSchema).min(1).max(LIMITS.maxPingsPerBatch),
});

export const pingBatchResultSchema = z.object({
  deliveryState: deliveryStateSchema,
  rejectedPings: z.array(
    z.object({ id: idSchema, code: z.enum(['outside_trip', 'in_future', 'inaccurate']) }),
  ),
});
export type PingBatchResult = z.infer<typeof pingBatchResultSchema>;

/** A receiver reports an unknown accuracy as 0 or a negative number. */
export function isAccuracyAcceptable(accuracyM: number): boolean {
  return accuracyM > 0 && accuracyM <= LIMITS.maxPingAccuracyM;
}
