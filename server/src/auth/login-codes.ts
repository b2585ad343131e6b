import { DURATIONS, LIMITS, type Locale } from '@yacht-delivery/contract';
import { createHmac, randomInt } from 'node:crypto';
import type { RunTransaction, TransactionContext } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import { TRANSLATIONS } from '../i18n/translations.ts';
import type { Mailer } from '../mail/mailer.ts';
import { addMilliseconds, MINUTE_MS } from '../time.ts';
import { consumeQuota, isQuotaExhausted, refundQuota, type Counter } from './rate-limits.ts';
import { areHashesEqual } from './secrets.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

interface LoginCodeDependencies {
  runTransaction: RunTransaction;
  mailer: Mailer;
  secret: string;
}

function generateLoginCode(): string {
  return String(randomInt(10 ** LIMITS.loginCodeLength)).padStart(LIMITS.loginCodeLength, '0');
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashLoginCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`login-code:${email}:${code}`).digest('hex');
}

/** A failed send uses no quota and leaves the previous code valid. */
export async function sendLoginCode(
  { runTransaction, mailer, secret }: LoginCodeDependencies,
  { email, locale }: { email: string; locale?: Locale },
): Promise<void> {
  const counter: Counter = { name: 'login codes', subject: email };
  await runTransaction((context) => consumeQuota(context, counter));

  const code = generateLoginCode();
  const lifetimeMinutes = DURATIONS.loginCodeLifetimeMs / MINUTE_MS;
  try {
    await mailer.send(email, TRANSLATIONS[locale ?? 'en'].loginMail(code, lifetimeMinutes));
  } catch (error) {
    await runTransaction((context) => refundQuota(context, counter));
    throw new HttpError('mail_unavailable', 'The login code could not be sent', { cause: error });
  }

  await runTransaction(({ transaction, now }) => {
    const columns = {
      codeHash: hashLoginCode(secret, email, code),
      locale: locale ?? null,
      failedAttemptCount: 0,
      expiresAt: addMilliseconds(now, DURATIONS.loginCodeLifetimeMs),
    };
    return transaction
      .insertInto('loginCodes')
      .values({ email, ...columns })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(columns))
      .execute();
  });
}

/**
 * Deletes the code when it is correct. A refusal is returned and not thrown, so that the
 * failed attempt commits. The row lock serializes parallel attempts.
 */
export async function redeemLoginCode(
  context: TransactionContext,
  secret: string,
  { email, code }: { email: string; code: string },
): Promise<{ locale: Locale | null } | HttpError> {
  const { transaction, now } = context;
  const loginCode = await transaction
    .selectFrom('loginCodes')
    .selectAll()
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
  const counter: Counter = { name: 'failed attempts', subject: email };
  const invalidCodeError = new HttpError(
    'invalid_code',
    'code is not the latest one sent to email',
  );

  if (!loginCode) return invalidCodeError;
  if (await isQuotaExhausted(context, counter)) {
    return new HttpError('too_many_attempts', 'email has too many failed attempts this hour');
  }
  if (loginCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    const message = `code allows ${MAX_ATTEMPTS_PER_CODE} attempts. Request another one.`;
    return new HttpError('too_many_attempts', message);
  }
  if (loginCode.expiresAt <= now) {
    return new HttpError('code_expired', `code expired at ${loginCode.expiresAt}`);
  }
  if (!areHashesEqual(loginCode.codeHash, hashLoginCode(secret, email, code))) {
    await consumeQuota(context, counter);
    await transaction
      .updateTable('loginCodes')
      .set({ failedAttemptCount: loginCode.failedAttemptCount + 1 })
      .where('email', '=', email)
      .execute();
    return invalidCodeError;
  }
  await transaction.deleteFrom('loginCodes').where('email', '=', email).execute();
  return { locale: loginCode.locale };
}
