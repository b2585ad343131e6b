import { LIMITS, STORE_CODE_ALPHABET, type SellerWithApiKey } from '@yacht-delivery/contract';
import { randomInt } from 'node:crypto';
import { generateToken } from '../auth/secrets.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';
import { publishEvent } from '../realtime/events.ts';

const SELLER_COLUMNS = ['id', 'storeName', 'storeCode', 'email', 'phone'] as const;

function generateStoreCode(): string {
  const pickCharacter = () => STORE_CODE_ALPHABET.charAt(randomInt(STORE_CODE_ALPHABET.length));
  return Array.from({ length: LIMITS.storeCodeLength }, pickCharacter).join('');
}

export async function createSeller(
  { transaction, now }: TransactionContext,
  creation: { storeName: string; email: string; phone?: string | null },
): Promise<SellerWithApiKey> {
  const { token, tokenHash } = generateToken('seller');
  const seller = await transaction
    .insertInto('sellers')
    .values({ ...creation, storeCode: generateStoreCode(), apiKeyHash: tokenHash, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(SELLER_COLUMNS)
    .executeTakeFirst();
  if (seller) return { ...seller, apiKey: token };

  // The id lets a marketplace that lost the first response rotate the key.
  const { id } = await transaction
    .selectFrom('sellers')
    .select('id')
    .where('email', '=', creation.email)
    .executeTakeFirstOrThrow();
  throw new HttpError('duplicate_seller_email', `email already belongs to seller ${id}`);
}

export async function rotateApiKey(
  { transaction }: TransactionContext,
  sellerId: string,
): Promise<SellerWithApiKey> {
  const { apiKeyHash, ...seller } = await transaction
    .selectFrom('sellers')
    .select([...SELLER_COLUMNS, 'apiKeyHash'])
    .where('id', '=', sellerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Seller', sellerId));
  const { token, tokenHash } = generateToken('seller');
  await transaction
    .updateTable('sellers')
    .set({ apiKeyHash: tokenHash })
    .where('id', '=', sellerId)
    .execute();
  await publishEvent(transaction, { kind: 'revocation', credentialId: apiKeyHash });
  return { ...seller, apiKey: token };
}
