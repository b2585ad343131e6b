import type { Selectable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';

export type TripRow = Selectable<Tables['trips']>;

export function findTrip(database: Database, tripId: string): Promise<TripRow | undefined> {
  return database.selectFrom('trips').selectAll().where('id', '=', tripId).executeTakeFirst();
}

/** Only the latest trip of a delivery can be open. */
export function findLatestTrip(
  database: Database,
  deliveryId: string,
): Promise<TripRow | undefined> {
  return database
    .selectFrom('trips')
    .selectAll()
    .where('deliveryId', '=', deliveryId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function selectOpenTrips(database: Database) {
  return database.selectFrom('trips').select(['id', 'deliveryId']).where('endedAt', 'is', null);
}
