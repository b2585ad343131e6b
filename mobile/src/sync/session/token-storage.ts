import { routes } from '@yacht-delivery/contract';
import type { SecureStorage } from '../../device/storage.ts';
import type { HttpClient } from '../api/http-client.ts';
import { coalesceCalls } from '../coalesce-calls.ts';

const REFRESH_TOKEN_KEY = 'refreshToken';
const REVOKED_TOKEN_KEY = 'refreshTokenToRevoke';

/** Every method rejects while the keychain is locked. */
export function createTokenStorage(
  secureStorage: SecureStorage,
  httpClient: HttpClient,
  signal: AbortSignal,
) {
  /** The value includes its driver, so that one account's outbox is never sent as another's. */
  async function readRefreshToken(driverId: string): Promise<string | null> {
    const [ownerId, token] = (await secureStorage.getItem(REFRESH_TOKEN_KEY))?.split(' ') ?? [];
    return ownerId === driverId && token ? token : null;
  }

  const removeRefreshToken = () => secureStorage.removeItem(REFRESH_TOKEN_KEY);

  /** Ends the signed-out session on the server, which also pauses its trip and stops its pushes. */
  const sendRevocation = coalesceCalls(async () => {
    const refreshToken = await secureStorage.getItem(REVOKED_TOKEN_KEY);
    if (!refreshToken) return;
    const session = await httpClient(routes.createSession, { body: { refreshToken } }, { signal });
    const result =
      session.outcome === 'accepted'
        ? await httpClient(routes.deleteSession, {}, { token: session.data.accessToken, signal })
        : session;
    if (result.outcome !== 'retryable') await secureStorage.removeItem(REVOKED_TOKEN_KEY);
  });

  return {
    readRefreshToken,
    removeRefreshToken,
    sendRevocation,
    writeRefreshToken: (driverId: string, token: string) =>
      secureStorage.setItem(REFRESH_TOKEN_KEY, `${driverId} ${token}`),
    /** Keeps the token for `sendRevocation` alone, so that signing out works offline. */
    queueRevocation: async (driverId: string) => {
      const token = await readRefreshToken(driverId);
      if (token) await secureStorage.setItem(REVOKED_TOKEN_KEY, token);
      await removeRefreshToken();
    },
  };
}
