import { rm } from 'node:fs/promises';
import type { Database } from '../../src/database/connection.ts';
import { getPhotoPath } from '../../src/proofs/photo-store.ts';
import { DEMO_DRIVER_EMAIL } from './demo-data.ts';

/** Deletes the demo driver's deliveries and links, which the public API cannot do. */
export async function resetDemoData(database: Database, storageDirectory: string): Promise<void> {
  const driverIds = database
    .selectFrom('drivers')
    .select('id')
    .where('email', '=', DEMO_DRIVER_EMAIL);
  const deliveries = await database
    .deleteFrom('deliveries')
    .where('driverId', 'in', driverIds)
    .returning('id')
    .execute();
  await database.deleteFrom('sellerLinks').where('driverId', 'in', driverIds).execute();
  await database.deleteFrom('rateLimitCounters').execute();
  for (const { id } of deliveries) await rm(getPhotoPath(storageDirectory, id), { force: true });
}
