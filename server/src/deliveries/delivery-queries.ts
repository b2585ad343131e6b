import { DURATIONS, type Delivery, type DeliveryState } from '@yacht-delivery/contract';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Participant, PrincipalOf } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';
import { createNotFoundError } from '../http/http-error.ts';
import { createPage, encodeCursor, limitToPage, type PageQuery } from '../http/pagination.ts';
import { sharedDriverProfile } from '../links/link-queries.ts';
import { proofPhotoUrl } from '../proofs/proof-queries.ts';
import { addMilliseconds, SQL_TIMESTAMP_FORMAT, type Timestamp } from '../time.ts';
import { isReadableBy } from './delivery-access.ts';

const eb = expressionBuilder<Tables, 'deliveries' | 'sellers'>();

/** Inside JSON, PostgreSQL would write the session's offset and omit zero milliseconds. */
function selectTimestamp<Name extends string>(name: Name) {
  const format = sql.lit(SQL_TIMESTAMP_FORMAT);
  return sql<Timestamp>`to_char(${sql.ref(name)} at time zone 'UTC', ${format})`.as(name);
}

const trips = eb
  .selectFrom('trips')
  .select(['trips.id', 'endReason', 'failureReason', 'note', 'locationStatus'])
  .select((['startedAt', 'endedAt', 'etaAt', 'arrivedAt'] as const).map(selectTimestamp))
  .whereRef('trips.deliveryId', '=', 'deliveries.id')
  .orderBy('trips.sequence');

const openTripStart = eb
  .selectFrom('trips')
  .select('trips.startedAt')
  .whereRef('trips.deliveryId', '=', 'deliveries.id')
  .where('trips.endedAt', 'is', null);

const latestPing = eb
  .selectFrom('locationPings')
  .select([
    'locationPings.id',
    'deliveryId',
    'lat',
    'lng',
    'accuracyM',
    selectTimestamp('recordedAt'),
  ])
  .where('deliveries.state', '=', 'en_route')
  .whereRef('locationPings.deliveryId', '=', 'deliveries.id')
  .where('locationPings.recordedAt', '>=', openTripStart)
  .orderBy('locationPings.recordedAt', 'desc')
  .limit(1);

const proofSummary = eb
  .selectFrom('proofs')
  .select(['proofs.id', 'signedName', 'isAfterCancellation', 'discrepancyCount'])
  .select([selectTimestamp('capturedAt'), proofPhotoUrl.as('photoUrl')])
  .whereRef('proofs.deliveryId', '=', 'deliveries.id');

const unacknowledgedChanges = eb
  .selectFrom('deliveryChanges')
  .select(['deliveryChanges.destinationVersion', 'changedBy', selectTimestamp('changedAt')])
  .select(['previousDestination', 'previousWindow', 'hasEditedOrderLines'])
  .whereRef('deliveryChanges.deliveryId', '=', 'deliveries.id')
  .whereRef('deliveryChanges.destinationVersion', '>', 'deliveries.acknowledgedVersion')
  .orderBy('deliveryChanges.destinationVersion');

const sellerProfile = jsonBuildObject({
  storeName: eb.ref('sellers.storeName'),
  phone: eb.ref('sellers.phone'),
});

/** One statement, so that `version` matches every nested part. */
function selectDeliveries(database: Database) {
  return database
    .selectFrom('deliveries')
    .innerJoin('sellerLinks', 'sellerLinks.id', 'deliveries.linkId')
    .innerJoin('sellers', 'sellers.id', 'deliveries.sellerId')
    .innerJoin('drivers', 'drivers.id', 'deliveries.driverId')
    .selectAll('deliveries')
    .select([
      sql<boolean>`deliveries.state = 'en_route'`.as('sharingActive'),
      sellerProfile.as('seller'),
      sharedDriverProfile.as('driver'),
      jsonArrayFrom(trips).as('trips'),
      jsonObjectFrom(latestPing).as('latestPing'),
      jsonObjectFrom(proofSummary).as('proof'),
      jsonArrayFrom(unacknowledgedChanges).as('unacknowledgedChanges'),
    ]);
}

/** Checks no access. For the response to a write that already checked it. */
export function getDelivery(database: Database, deliveryId: string): Promise<Delivery> {
  return selectDeliveries(database)
    .where('deliveries.id', '=', deliveryId)
    .executeTakeFirstOrThrow();
}

export function getDeliveryAs(
  database: Database,
  participant: Participant,
  deliveryId: string,
): Promise<Delivery> {
  return selectDeliveries(database)
    .where('deliveries.id', '=', deliveryId)
    .where(isReadableBy(participant))
    .executeTakeFirstOrThrow(() => createNotFoundError('Delivery', deliveryId));
}

export function listDriverDeliveries(
  database: Database,
  driver: PrincipalOf<'driver'>,
  now: Timestamp,
): Promise<Delivery[]> {
  const retentionStart = addMilliseconds(now, -DURATIONS.completedDeliveryRetentionMs);
  // The link's driverId is redundant, but without it PostgreSQL reads every driver's links.
  return selectDeliveries(database)
    .where(isReadableBy(driver))
    .where('sellerLinks.driverId', '=', driver.id)
    .where(eb('completedAt', 'is', null).or('completedAt', '>', retentionStart))
    .orderBy('windowStart')
    .orderBy('deliveries.id')
    .execute();
}

/** Newest first. */
export async function listSellerDeliveries(
  database: Database,
  seller: PrincipalOf<'seller'>,
  { state, orderRef, ...page }: PageQuery & { state?: DeliveryState; orderRef?: string },
) {
  const deliveries = await limitToPage(
    selectDeliveries(database).where(isReadableBy(seller)).where(eb.and({ state, orderRef })),
    { timeColumn: 'deliveries.createdAt', idColumn: 'deliveries.id', direction: 'desc' },
    page,
  ).execute();
  return createPage(deliveries, page.limit, ({ createdAt, id }) => encodeCursor(createdAt, id));
}
