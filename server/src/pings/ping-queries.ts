import type { Database } from '../database/connection.ts';
import { createPage, encodeCursor, limitToPage, type PageQuery } from '../http/pagination.ts';
import type { Timestamp } from '../time.ts';

/** Oldest first. */
export async function listPings(database: Database, deliveryId: string, page: PageQuery) {
  const pings = await limitToPage(
    database
      .selectFrom('locationPings')
      .select(['id', 'deliveryId', 'lat', 'lng', 'accuracyM', 'recordedAt'])
      .where('deliveryId', '=', deliveryId),
    { timeColumn: 'recordedAt', idColumn: 'id', direction: 'asc' },
    page,
  ).execute();
  return createPage(pings, page.limit, (ping) => encodeCursor(ping.recordedAt, ping.id));
}

/** `until` protects the pings of a later trip. */
export async function deletePingsAfter(
  database: Database,
  deliveryId: string,
  after: Timestamp,
  until: Timestamp | null = null,
): Promise<void> {
  await database
    .deleteFrom('locationPings')
    .where('deliveryId', '=', deliveryId)
    .where('recordedAt', '>', after)
    .where('recordedAt', '<=', until ?? 'infinity')
    .execute();
}
