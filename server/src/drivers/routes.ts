import { routes } from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import { listDriverDeliveries } from '../deliveries/delivery-queries.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { listDriverLinks } from '../links/link-queries.ts';
import { toTimestamp, type Clock } from '../time.ts';
import { deleteAccount } from './delete-account.ts';
import { getDriver, updateDriver } from './drivers.ts';

interface Dependencies {
  database: Database;
  clock: Clock;
  runTransaction: RunTransaction;
}

export function registerDriverRoutes(registerRoute: RegisterRoute, dependencies: Dependencies) {
  const { database, clock, runTransaction } = dependencies;

  registerRoute(routes.getSnapshot, ({ principal }) =>
    database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (transaction) => ({
        driver: await getDriver(transaction, principal.id),
        links: await listDriverLinks(transaction, principal.id),
        deliveries: await listDriverDeliveries(transaction, principal, toTimestamp(clock.now())),
      })),
  );

  registerRoute(routes.updateDriver, ({ principal, body }) =>
    runTransaction((context) => updateDriver(context, principal, body)),
  );

  registerRoute(routes.deleteDriver, async ({ principal }) => {
    await runTransaction((context) => deleteAccount(context, principal));
    return {};
  });
}
