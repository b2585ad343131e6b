import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { FakeClock } from '../../test/fake-clock.ts';
import { MINUTE_MS } from '../time.ts';
import { createAccessTokens } from './access-tokens.ts';

async function createVerifiedToken() {
  const clock = new FakeClock();
  const accessTokens = await createAccessTokens('a secret with at least 32 characters', clock);
  const token = await accessTokens.sign(randomUUID(), randomUUID());
  expect(await accessTokens.verify(token)).toMatchObject({ role: 'driver' });
  return { clock, accessTokens, token };
}

test('refuses a previously verified token once it expires', async () => {
  const { clock, accessTokens, token } = await createVerifiedToken();
  clock.advance(15 * MINUTE_MS);
  expect(await accessTokens.verify(token)).toBeUndefined();
});

test('refuses the claims of a previously verified token with another signature', async () => {
  const { accessTokens, token } = await createVerifiedToken();
  const [header, claims, signature] = token.split('.');
  const forgedToken = `${header}.${claims}.${'A'.repeat(signature.length)}`;
  expect(await accessTokens.verify(forgedToken)).toBeUndefined();
});
