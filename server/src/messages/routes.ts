import { routes } from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import { assertReadable } from '../deliveries/delivery-access.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { createMessage, listMessages } from './messages.ts';

export function registerMessageRoutes(
  registerRoute: RegisterRoute,
  { database, runTransaction }: { database: Database; runTransaction: RunTransaction },
) {
  registerRoute(routes.listMessages, async ({ principal, params, query }) => {
    await assertReadable(database, principal, params.id);
    return listMessages(database, params.id, query);
  });

  registerRoute(routes.createMessage, ({ principal, params, body }) =>
    runTransaction((context) => createMessage(context, principal, params.id, body)),
  );
}
