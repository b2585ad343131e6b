import { routes, type Session } from '@yacht-delivery/contract';
import type { RunTransaction, TransactionContext } from '../database/transaction.ts';
import { getDriver } from '../drivers/drivers.ts';
import { HttpError } from '../http/http-error.ts';
import type { RegisterRoute, RequestHook } from '../http/register-route.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { AccessTokens } from './access-tokens.ts';
import { redeemLoginCode, sendLoginCode } from './login-codes.ts';
import { refreshSession, signIn, signOut, type SessionRecord } from './sessions.ts';

interface Dependencies {
  runTransaction: RunTransaction;
  mailer: Mailer;
  accessTokens: AccessTokens;
  secret: string;
  limitRate: RequestHook;
}

export function registerAuthRoutes(registerRoute: RegisterRoute, dependencies: Dependencies) {
  const { runTransaction, accessTokens, secret, limitRate } = dependencies;

  async function toSession(context: TransactionContext, record: SessionRecord): Promise<Session> {
    return {
      accessToken: await accessTokens.sign(record.driverId, record.id),
      refreshToken: record.refreshToken,
      driver: await getDriver(context.transaction, record.driverId),
    };
  }

  registerRoute(
    routes.requestLoginCode,
    async ({ body }) => {
      await sendLoginCode(dependencies, body);
      return {};
    },
    { onRequest: limitRate },
  );

  registerRoute(
    routes.createSession,
    async ({ body }) => {
      const result = await runTransaction(async (context) => {
        if ('refreshToken' in body) {
          return toSession(context, await refreshSession(context, body.refreshToken));
        }
        const redemption = await redeemLoginCode(context, secret, body);
        if (redemption instanceof HttpError) return redemption;
        return toSession(
          context,
          await signIn(context, body.email, redemption.locale ?? undefined),
        );
      });
      if (result instanceof HttpError) throw result;
      return result;
    },
    { onRequest: limitRate },
  );

  registerRoute(routes.deleteSession, async ({ principal }) => {
    await runTransaction((context) => signOut(context, principal));
    return {};
  });
}
