import { generateToken } from '../auth/secrets.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { createNotFoundError } from '../http/http-error.ts';
import { publishEvent } from '../realtime/events.ts';

export async function createCrewToken(
  { transaction }: TransactionContext,
  deliveryId: string,
  displayName: string | null | undefined,
): Promise<{ id: string; token: string }> {
  const { token, tokenHash } = generateToken('crew');
  const { id } = await transaction
    .insertInto('crewTokens')
    .values({ deliveryId, tokenHash, displayName })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

export async function revokeCrewToken(
  { transaction, now }: TransactionContext,
  deliveryId: string,
  tokenId: string,
): Promise<void> {
  const { tokenHash } = await transaction
    .updateTable('crewTokens')
    .set({ revokedAt: now })
    .where((eb) => eb.and({ id: tokenId, deliveryId }))
    .returning('tokenHash')
    .executeTakeFirstOrThrow(() => createNotFoundError('Crew token', tokenId));
  await publishEvent(transaction, { kind: 'revocation', credentialId: tokenHash });
}
