import { routes } from '@yacht-delivery/contract';
import type { RunTransaction } from '../database/transaction.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { createSeller, rotateApiKey } from './sellers.ts';

export function registerSellerRoutes(
  registerRoute: RegisterRoute,
  { runTransaction }: { runTransaction: RunTransaction },
) {
  registerRoute(routes.createSeller, ({ body }) =>
    runTransaction((context) => createSeller(context, body)),
  );

  registerRoute(routes.rotateSellerApiKey, ({ params }) =>
    runTransaction((context) => rotateApiKey(context, params.id)),
  );
}
