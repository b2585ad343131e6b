import { routes } from '@yacht-delivery/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAccessTokens } from './auth/access-tokens.ts';
import { createAuthorizer } from './auth/authorize.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { RunTransaction } from './database/transaction.ts';
import { registerDeliveryRoutes } from './deliveries/routes.ts';
import { registerDriverRoutes } from './drivers/routes.ts';
import { createHttpServer } from './http/http-server.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createRouteRegistrar } from './http/register-route.ts';
import { registerLinkRoutes } from './links/routes.ts';
import type { Mailer } from './mail/mailer.ts';
import { registerMessageRoutes } from './messages/routes.ts';
import { createPingPublisher } from './pings/ping-publisher.ts';
import { registerPingRoutes } from './pings/routes.ts';
import { openPhotoStore } from './proofs/photo-store.ts';
import { registerProofRoutes } from './proofs/routes.ts';
import { registerRealtimeRoute } from './realtime/routes.ts';
import type { SocketHub } from './realtime/socket-hub.ts';
import { registerSellerRoutes } from './sellers/routes.ts';
import type { Clock } from './time.ts';
import { registerTripRoutes } from './trips/routes.ts';

interface AppDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  database: Database;
  runTransaction: RunTransaction;
  mailer: Mailer;
  hub: SocketHub;
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, clock, logger, pool, database, runTransaction, mailer, hub } = dependencies;
  const photoStore = await openPhotoStore(config.STORAGE_DIRECTORY);
  const app = await createHttpServer({ clock, logger, trustedProxies: config.TRUST_PROXY });
  await registerOpenApi(app);

  const accessTokens = await createAccessTokens(config.JWT_SECRET, clock);
  const marketplaceApiKey = config.MARKETPLACE_API_KEY;
  const authorize = createAuthorizer({ database, clock, accessTokens, marketplaceApiKey });
  const registerRoute = createRouteRegistrar(app, authorize);
  const pingPublisher = createPingPublisher(database, logger);
  app.addHook('onClose', pingPublisher.flush);

  registerRoute(routes.getHealth, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' as const };
  });
  registerAuthRoutes(registerRoute, {
    runTransaction,
    mailer,
    accessTokens,
    secret: config.JWT_SECRET,
    limitRate: app.rateLimit({ max: config.AUTH_RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' }),
  });
  registerDriverRoutes(registerRoute, { database, clock, runTransaction });
  registerSellerRoutes(registerRoute, { runTransaction });
  registerLinkRoutes(registerRoute, { database, runTransaction });
  registerDeliveryRoutes(registerRoute, { database, runTransaction });
  registerTripRoutes(registerRoute, { runTransaction });
  registerPingRoutes(registerRoute, { pool, database, clock, pingPublisher });
  registerMessageRoutes(registerRoute, { database, runTransaction });
  registerProofRoutes(registerRoute, { database, runTransaction, photoStore });
  registerRealtimeRoute(app, { database, authorize, hub });
  return app;
}
