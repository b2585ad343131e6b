import {
  DURATIONS,
  type DeliveryState,
  type LocationPing,
  type PingUpload,
} from '@yacht-delivery/contract';
import type { Pool } from 'pg';
import { createUnauthenticatedError } from '../auth/authorize.ts';
import type { PrincipalOf } from '../auth/principal.ts';
import { createNotFoundError } from '../http/http-error.ts';
import { SQL_TIMESTAMP_FORMAT } from '../time.ts';

/**
 * Checks the session and access, then inserts the pings that lie inside a trip, in one round trip.
 * The row locks order it against sign-out, account deletion and the end of a trip, each of which
 * would otherwise miss the rows that it inserts.
 */
const INSERT_PINGS_SQL = `
  with session as (
    select from sessions where id = $1 and driver_id = $2 for key share
  ), delivery as (
    select deliveries.id, deliveries.seller_id, state, delivered_at
    from deliveries join seller_links on seller_links.id = deliveries.link_id
    where deliveries.id = $3 and deliveries.driver_id = $2 and seller_links.was_active
      and exists (select from session)
  ), trip as (
    select trips.id, started_at, ended_at, least(
      ended_at, delivered_at, started_at + interval '${DURATIONS.tripTimeoutMs} milliseconds'
    ) as last_ping_at
    from trips join delivery on delivery.id = trips.delivery_id for share of trips
  ), ping as (
    select upload.*, exists (
      select from trip where recorded_at between started_at and last_ping_at
    ) as is_inside_trip
    from (
      select *, to_timestamp(time_ms / 1000) as recorded_at
      from unnest($4::uuid[], $5::float8[], $6::float8[], $7::float8[], $8::float8[], $9::float8[])
        as columns(id, lat, lng, accuracy_m, speed_mps, time_ms)
    ) as upload
  ), inserted as (
    insert into location_pings (id, delivery_id, lat, lng, accuracy_m, speed_mps, recorded_at)
    select id, $3, lat, lng, accuracy_m, speed_mps, recorded_at from ping where is_inside_trip
    on conflict (id) do nothing
    returning *
  ), latest as (
    select inserted.*, trip.id as trip_id from inserted, trip
    where trip.ended_at is null and inserted.recorded_at >= trip.started_at
      and inserted.recorded_at > coalesce(
        (select max(recorded_at) from location_pings where delivery_id = $3), '-infinity')
    order by inserted.recorded_at desc limit 1
  )
  select state as "deliveryState",
    array(select id from ping where not is_inside_trip) as "outsideTripIds",
    (select json_build_object('tripId', trip_id, 'sellerId', seller_id, 'ping', json_build_object(
      'id', id, 'deliveryId', delivery_id, 'lat', lat, 'lng', lng, 'accuracyM', accuracy_m,
      'recordedAt', to_char(recorded_at at time zone 'UTC', '${SQL_TIMESTAMP_FORMAT}')
    )) from latest) as "latestPing"
  from session left join delivery on true`;

export interface LatestPing {
  tripId: string;
  sellerId: string;
  ping: LocationPing;
}

interface InsertResult {
  deliveryState: DeliveryState;
  outsideTripIds: string[];
  /** Null unless the batch holds the open trip's newest ping. */
  latestPing: LatestPing | null;
}

/** `deliveryState` is null when the driver has no access to the delivery. */
type ResultRow = InsertResult | { deliveryState: null };

/**
 * One array literal per column, which PostgreSQL parses in a fraction of the time that JSON takes.
 * Validated UUIDs and numbers need none of the escaping that pg would apply to each element.
 */
function toArrayLiterals(pings: PingUpload[]): string[] {
  const columns = [
    pings.map((ping) => ping.id),
    pings.map((ping) => ping.lat),
    pings.map((ping) => ping.lng),
    pings.map((ping) => ping.accuracyM),
    pings.map((ping) => ping.speedMps ?? 'null'),
    // Epoch times, since PostgreSQL cannot parse every ISO 8601 year and offset.
    pings.map((ping) => Date.parse(ping.recordedAt)),
  ];
  return columns.map((values) => `{${values.join()}}`);
}

/** Uses pg directly because Kysely cannot name a statement, and planning this one is costly. */
export async function insertPings(
  pool: Pool,
  driver: PrincipalOf<'driver'>,
  deliveryId: string,
  pings: PingUpload[],
): Promise<InsertResult> {
  const { rows } = await pool.query<ResultRow>({
    name: 'insert-pings',
    text: INSERT_PINGS_SQL,
    values: [driver.credentialId, driver.id, deliveryId, ...toArrayLiterals(pings)],
  });
  const [result] = rows;
  if (!result) throw createUnauthenticatedError();
  if (!result.deliveryState) throw createNotFoundError('Delivery', deliveryId);
  return result;
}
