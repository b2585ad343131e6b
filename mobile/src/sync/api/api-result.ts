import type { RouteDefinition, RouteInput, RouteOutput } from '@yacht-delivery/contract';

export interface ApiFailure {
  outcome: 'retryable' | 'unauthenticated' | 'rejected';
  /** The API's error code, or `network_error` when the API gave no answer. */
  code: string;
  /** Null when no response arrived. */
  status: number | null;
}

export type ApiResult<Data> = { outcome: 'accepted'; data: Data } | ApiFailure;

/** Sends one request with the driver's credential. It never rejects. */
export type SendRequest = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  timeoutMs?: number,
) => Promise<ApiResult<RouteOutput<Route>>>;

export const ACCEPTED: ApiResult<null> = { outcome: 'accepted', data: null };

export const TIMEOUTS = {
  /** Android releases a location task event after 15 s, so a ping upload must end before that. */
  defaultMs: 9_000,
  largeBodyMs: 60_000,
  photoMs: 180_000,
} as const;

/** Classifies an error response that parsed as this API's. */
export function classifyErrorStatus(status: number): ApiFailure['outcome'] {
  if (status === 401) return 'unauthenticated';
  const isClientError = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isClientError ? 'rejected' : 'retryable';
}
