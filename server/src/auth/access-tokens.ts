import { errors, jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';
import { MINUTE_MS, type Clock } from '../time.ts';
import type { PrincipalOf } from './principal.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sub: string;
  sessionId: string;
  exp: number;
}

export interface AccessTokens {
  sign: (driverId: string, sessionId: string) => Promise<string>;
  /** Checks the signature and expiry, but not whether the session still exists. */
  verify: (token: string) => Promise<PrincipalOf<'driver'> | undefined>;
}

export async function createAccessTokens(secret: string, clock: Clock): Promise<AccessTokens> {
  // Given raw bytes, jose imports the key again on every call.
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  // A phone presents one token for 15 minutes, and WebCrypto takes a thread pool round trip per check.
  const verifiedTokens = new LruMap<PrincipalOf<'driver'>>(MAX_CACHED_TOKEN_COUNT);

  async function verifySignedToken(token: string): Promise<PrincipalOf<'driver'> | undefined> {
    try {
      const { payload } = await jwtVerify<Claims>(token, key, {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'sessionId', 'exp'],
        currentDate: new Date(clock.now()),
      });
      const { sub: id, sessionId: credentialId, exp } = payload;
      const driver = { role: 'driver', id, credentialId, validUntilMs: exp * 1000 } as const;
      verifiedTokens.set(token, driver);
      return driver;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    sign: (driverId, sessionId) =>
      new SignJWT({ role: 'authenticated', sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(driverId)
        .setIssuedAt(new Date(clock.now()))
        .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    verify: async (token) => {
      const driver = verifiedTokens.get(token) ?? (await verifySignedToken(token));
      return driver && clock.now() < driver.validUntilMs ? driver : undefined;
    },
  };
}
