import {
  isAccuracyAcceptable,
  routes,
  type PingBatchResult,
  type PingUpload,
} from '@yacht-delivery/contract';
import type { Pool } from 'pg';
import type { Database } from '../database/connection.ts';
import { assertReadable } from '../deliveries/delivery-access.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { MINUTE_MS, type Clock } from '../time.ts';
import { insertPings } from './insert-pings.ts';
import type { PingPublisher } from './ping-publisher.ts';
import { listPings } from './ping-queries.ts';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

interface Dependencies {
  pool: Pool;
  database: Database;
  clock: Clock;
  pingPublisher: PingPublisher;
}

/** Applies the rules that need no stored data. */
function partitionPings(pings: PingUpload[], nowMs: number) {
  const validPings: PingUpload[] = [];
  const rejectedPings: PingBatchResult['rejectedPings'] = [];
  for (const ping of pings) {
    if (!isAccuracyAcceptable(ping.accuracyM)) {
      rejectedPings.push({ id: ping.id, code: 'inaccurate' });
    } else if (Date.parse(ping.recordedAt) > nowMs + MAX_CLOCK_LEAD_MS) {
      rejectedPings.push({ id: ping.id, code: 'in_future' });
    } else {
      validPings.push(ping);
    }
  }
  return { validPings, rejectedPings };
}

export function registerPingRoutes(registerRoute: RegisterRoute, dependencies: Dependencies) {
  const { pool, database, clock, pingPublisher } = dependencies;

  registerRoute(
    routes.uploadPings,
    async ({ principal, body }) => {
      const { validPings, rejectedPings } = partitionPings(body.pings, clock.now());
      const result = await insertPings(pool, principal, body.deliveryId, validPings);
      if (result.latestPing) pingPublisher.publish(result.latestPing);
      for (const id of result.outsideTripIds) rejectedPings.push({ id, code: 'outside_trip' });
      return { deliveryState: result.deliveryState, rejectedPings };
    },
    { isSessionCheckedByHandler: true },
  );

  registerRoute(routes.listPings, async ({ principal, params, query }) => {
    await assertReadable(database, principal, params.id);
    return listPings(database, params.id, query);
  });
}
