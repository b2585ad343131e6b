import { idSchema, pingUploadSchema } from '@yacht-delivery/contract';
import { z } from 'zod';
import type { StorageDependencies } from '../storage/persistent-map.ts';
import { createPersistentValue, type PersistentValue } from '../storage/persistent-value.ts';

const localTripSchema = z.object({
  tripId: idSchema,
  deliveryId: idSchema,
  lastPing: pingUploadSchema.nullable(),
});

/** The trip that the driver started on this phone. Server data never creates one. */
export type LocalTripStore = PersistentValue<z.infer<typeof localTripSchema>>;

export function createLocalTripStore(dependencies: StorageDependencies): LocalTripStore {
  return createPersistentValue(dependencies, 'localTrip', localTripSchema);
}
