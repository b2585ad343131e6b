import { routes } from '@yacht-delivery/contract';
import { consumeQuota } from '../auth/rate-limits.ts';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { inviteDriver, requestLink, updateLink } from './link-changes.ts';
import { listSellerLinks } from './link-queries.ts';

export function registerLinkRoutes(
  registerRoute: RegisterRoute,
  { database, runTransaction }: { database: Database; runTransaction: RunTransaction },
) {
  registerRoute(routes.inviteDriver, ({ principal, body }) =>
    runTransaction((context) => inviteDriver(context, principal.id, body.email)),
  );

  registerRoute(routes.requestLink, async ({ principal, body }) => {
    // A separate transaction, so that a look-up that finds no store still counts.
    await runTransaction((context) =>
      consumeQuota(context, { name: 'store look-ups', subject: principal.id }),
    );
    return runTransaction((context) => requestLink(context, principal, body));
  });

  registerRoute(routes.listLinks, ({ principal, query }) =>
    listSellerLinks(database, principal.id, query),
  );

  registerRoute(routes.updateLink, ({ principal, params, body }) =>
    runTransaction((context) => updateLink(context, principal, params.id, body)),
  );
}
