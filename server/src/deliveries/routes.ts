import { routes } from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { cancelDelivery } from './cancel-delivery.ts';
import { changeDelivery } from './change-delivery.ts';
import { createDelivery } from './create-delivery.ts';
import { createCrewToken, revokeCrewToken } from './crew-tokens.ts';
import { lockDeliveryAs } from './delivery-access.ts';
import { getDelivery, getDeliveryAs, listSellerDeliveries } from './delivery-queries.ts';
import { acknowledgeChanges, editDelivery } from './edit-delivery.ts';

export function registerDeliveryRoutes(
  registerRoute: RegisterRoute,
  { database, runTransaction }: { database: Database; runTransaction: RunTransaction },
) {
  registerRoute(routes.createDelivery, ({ principal, body }) =>
    runTransaction(async (context) =>
      getDelivery(context.transaction, await createDelivery(context, principal.id, body)),
    ),
  );

  registerRoute(routes.listDeliveries, ({ principal, query }) =>
    listSellerDeliveries(database, principal, query),
  );

  registerRoute(routes.getDelivery, ({ principal, params }) =>
    getDeliveryAs(database, principal, params.id),
  );

  for (const route of [routes.updateDelivery, routes.updateDestination]) {
    registerRoute(route, ({ principal, params, body }) =>
      changeDelivery(runTransaction, principal, params.id, (context, delivery) =>
        editDelivery(context, delivery, principal.role, body),
      ),
    );
  }

  registerRoute(routes.acknowledgeChanges, ({ principal, params, body }) =>
    changeDelivery(runTransaction, principal, params.id, (context, delivery) =>
      acknowledgeChanges(context, delivery, body.destinationVersion),
    ),
  );

  registerRoute(routes.cancelDelivery, ({ principal, params }) =>
    changeDelivery(runTransaction, principal, params.id, cancelDelivery),
  );

  registerRoute(routes.createCrewToken, ({ principal, params, body }) =>
    runTransaction(async (context) => {
      const delivery = await lockDeliveryAs(context, principal, params.id);
      return createCrewToken(context, delivery.id, body.displayName);
    }),
  );

  registerRoute(routes.revokeCrewToken, ({ principal, params }) =>
    runTransaction(async (context) => {
      const delivery = await lockDeliveryAs(context, principal, params.id);
      await revokeCrewToken(context, delivery.id, params.tokenId);
      return {};
    }),
  );
}
