import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS, type Clock } from '../time.ts';
import type { PrincipalOf } from './principal.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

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

  return {
    sign: (driverId, sessionId) =>
      new SignJWT({ role: 'authenticated', sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(driverId)
        .setIssuedAt(new Date(clock.now()))
        .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    verify: async (token) => {
      try {
        const { payload } = await jwtVerify<Claims>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sub', 'sessionId', 'exp'],
          currentDate: new Date(clock.now()),
        });
        const { sub, sessionId, exp } = payload;
        return { role: 'driver', id: sub, credentialId: sessionId, validUntilMs: exp * 1000 };
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
