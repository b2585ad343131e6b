import { accountRoutes } from './account-routes.ts';
import { deliveryRoutes } from './delivery-routes.ts';
import type { RouteDefinition } from './route-definition.ts';

/** Every HTTP route. The server, the app and the OpenAPI document all derive from this table. */
export const routes = { ...accountRoutes, ...deliveryRoutes } satisfies Record<
  string,
  RouteDefinition
>;
