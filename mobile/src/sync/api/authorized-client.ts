import { routes } from '@yacht-delivery/contract';
import type { ApiFailure, ApiResult, SendRequest } from './api-result.ts';
import type { HttpClient } from './http-client.ts';

export interface AuthorizedClient {
  sendRequest: SendRequest;
  getAccessToken: () => Promise<ApiResult<string>>;
  invalidateAccessToken: (token: string) => void;
}

interface AuthorizedClientDependencies {
  httpClient: HttpClient;
  signal: AbortSignal;
  initialAccessToken: string | undefined;
  /** Rejects while the keychain is locked, and resolves to null when there is no token. */
  readRefreshToken: () => Promise<string | null>;
  onSessionExpired: () => void;
}

const SESSION_EXPIRED: ApiFailure = {
  outcome: 'unauthenticated',
  code: 'unauthenticated',
  status: 401,
};

/** The access token lives in memory only. Concurrent requests share one refresh. */
export function createAuthorizedClient(
  dependencies: AuthorizedClientDependencies,
): AuthorizedClient {
  const { httpClient, signal, readRefreshToken, onSessionExpired } = dependencies;
  let accessToken = dependencies.initialAccessToken;
  let runningRefresh: Promise<ApiResult<string>> | undefined;

  async function refreshAccessToken(): Promise<ApiResult<string>> {
    let refreshToken: string | null;
    try {
      refreshToken = await readRefreshToken();
    } catch {
      return { outcome: 'retryable', code: 'keychain_locked', status: null };
    }
    const result = refreshToken
      ? await httpClient(routes.createSession, { body: { refreshToken } }, { signal })
      : SESSION_EXPIRED;
    if (result.outcome === 'accepted') {
      accessToken = result.data.accessToken;
      return { outcome: 'accepted', data: accessToken };
    }
    if (result.outcome === 'retryable') return result;
    if (!signal.aborted) onSessionExpired();
    // Never `rejected`, which would fail the outbox item that needed the token.
    return SESSION_EXPIRED;
  }

  async function getAccessToken(): Promise<ApiResult<string>> {
    if (accessToken) return { outcome: 'accepted', data: accessToken };
    runningRefresh ??= refreshAccessToken().finally(() => (runningRefresh = undefined));
    return runningRefresh;
  }

  function invalidateAccessToken(token: string): void {
    if (accessToken === token) accessToken = undefined;
  }

  const sendOnce: SendRequest = async (route, input, timeoutMs) => {
    const token = await getAccessToken();
    if (token.outcome !== 'accepted') return token;
    const result = await httpClient(route, input, { token: token.data, timeoutMs, signal });
    if (result.outcome === 'unauthenticated') invalidateAccessToken(token.data);
    return result;
  };

  const sendRequest: SendRequest = async (route, input, timeoutMs) => {
    const result = await sendOnce(route, input, timeoutMs);
    const hasStaleToken = result.outcome === 'unauthenticated' && result !== SESSION_EXPIRED;
    return hasStaleToken ? sendOnce(route, input, timeoutMs) : result;
  };

  return { sendRequest, getAccessToken, invalidateAccessToken };
}
