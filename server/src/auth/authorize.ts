import type { CallerRole } from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import { HttpError } from '../http/http-error.ts';
import { DAY_MS, type Clock } from '../time.ts';
import type { AccessTokens } from './access-tokens.ts';
import type { Principal, PrincipalOf } from './principal.ts';
import { areHashesEqual, hashToken, TOKEN_PREFIXES } from './secrets.ts';

const CREW_TOKEN_LIFETIME_AFTER_COMPLETION_MS = 30 * DAY_MS;

export interface AuthorizeOptions {
  /** The handler's own SQL statement checks the driver's session, which saves a round trip. */
  isSessionCheckedByHandler?: boolean;
}

/** Rejects with 401 for an invalid token, and with 403 for a role that is not in `callers`. */
export type Authorize = <Role extends CallerRole>(
  token: string,
  callers: readonly Role[],
  options?: AuthorizeOptions,
) => Promise<PrincipalOf<Role>>;

interface AuthorizerDependencies {
  database: Database;
  clock: Clock;
  accessTokens: AccessTokens;
  marketplaceApiKey: string;
}

export function createUnauthenticatedError(): HttpError {
  return new HttpError('unauthenticated', 'The credential is missing, invalid, expired or revoked');
}

async function findSeller(database: Database, tokenHash: string): Promise<Principal | undefined> {
  const seller = await database
    .selectFrom('sellers')
    .select(['id', 'storeName as name'])
    .where('apiKeyHash', '=', tokenHash)
    .executeTakeFirst();
  return seller && { role: 'seller', ...seller, credentialId: tokenHash, validUntilMs: Infinity };
}

async function findCrew(
  database: Database,
  tokenHash: string,
  nowMs: number,
): Promise<Principal | undefined> {
  const row = await database
    .selectFrom('crewTokens')
    .innerJoin('deliveries', 'deliveries.id', 'crewTokens.deliveryId')
    .select(['crewTokens.id', 'displayName as name', 'deliveryId', 'completedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return undefined;
  const { completedAt, ...crew } = row;
  const earliestCompletionMs = completedAt ? Date.parse(completedAt) : nowMs;
  const validUntilMs = earliestCompletionMs + CREW_TOKEN_LIFETIME_AFTER_COMPLETION_MS;
  if (validUntilMs <= nowMs) return undefined;
  return { role: 'crew', ...crew, credentialId: tokenHash, validUntilMs };
}

async function hasSession(database: Database, driver: PrincipalOf<'driver'>): Promise<boolean> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', driver.credentialId)
    .where('driverId', '=', driver.id)
    .executeTakeFirst();
  return session !== undefined;
}

function hasRole<Role extends CallerRole>(
  principal: Principal,
  roles: readonly Role[],
): principal is PrincipalOf<Role> {
  return roles.some((role) => role === principal.role);
}

export function createAuthorizer(dependencies: AuthorizerDependencies): Authorize {
  const { database, clock, accessTokens } = dependencies;
  const marketplaceKeyHash = hashToken(dependencies.marketplaceApiKey);

  async function findPrincipal(
    token: string,
    options: AuthorizeOptions,
  ): Promise<Principal | undefined> {
    const tokenHash = hashToken(token);
    if (areHashesEqual(tokenHash, marketplaceKeyHash)) return { role: 'marketplace' };
    if (token.startsWith(TOKEN_PREFIXES.seller)) return findSeller(database, tokenHash);
    if (token.startsWith(TOKEN_PREFIXES.crew)) return findCrew(database, tokenHash, clock.now());
    const driver = await accessTokens.verify(token);
    if (!driver || options.isSessionCheckedByHandler) return driver;
    return (await hasSession(database, driver)) ? driver : undefined;
  }

  return async (token, callers, options = {}) => {
    const principal = await findPrincipal(token, options);
    if (!principal) throw createUnauthenticatedError();
    if (hasRole(principal, callers)) return principal;
    const message = `The credential's role must be ${callers.join(' or ')}, received ${principal.role}`;
    throw new HttpError('forbidden', message);
  };
}
