import type { TransactionContext } from '../database/transaction.ts';
import { createUnauthenticatedError } from './authorize.ts';
import type { PrincipalOf } from './principal.ts';

/**
 * Rechecks the session and makes its revocation wait for this transaction, so that a sign-out or
 * an account deletion sees every write that the session made.
 */
export async function lockSession(context: TransactionContext, driver: PrincipalOf<'driver'>) {
  await context.transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', driver.credentialId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createUnauthenticatedError);
}
