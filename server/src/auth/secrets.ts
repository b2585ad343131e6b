import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const TOKEN_PREFIXES = { seller: 'seller_', crew: 'crew_', refresh: 'refresh_' } as const;

/** Tokens have 256 random bits, so an unsalted fast hash is sufficient. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

export function generateToken(kind: keyof typeof TOKEN_PREFIXES) {
  const token = TOKEN_PREFIXES[kind] + randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}
