import {
  decodeResponse,
  encodeRequest,
  type HttpResponse,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
} from '@yacht-delivery/contract';
import type { Network } from '../../device/network.ts';
import type { Clock } from '../../device/system.ts';
import { classifyErrorStatus, TIMEOUTS, type ApiResult } from './api-result.ts';

interface RequestOptions {
  token?: string;
  timeoutMs?: number;
  signal: AbortSignal;
}

/** Never rejects: a network error or a timeout is a retryable result. */
export type HttpClient = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  options: RequestOptions,
) => Promise<ApiResult<RouteOutput<Route>>>;

interface HttpClientDependencies {
  apiUrl: string;
  network: Pick<Network, 'fetch'>;
  clock: Clock;
  /** `sentAtMs` is phone time. */
  onResponse: (response: HttpResponse, sentAtMs: number) => void;
  onNetworkError: () => void;
}

export function createHttpClient(dependencies: HttpClientDependencies): HttpClient {
  const { apiUrl, network, clock, onResponse, onNetworkError } = dependencies;

  return async (route, input, { token, timeoutMs = TIMEOUTS.defaultMs, signal }) => {
    const { path, request } = encodeRequest(route, input, token);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = clock.setTimeout(abortRequest, timeoutMs);
    if (signal.aborted) abortRequest();
    signal.addEventListener('abort', abortRequest);

    const sentAtMs = clock.getTimeMs();
    let response: HttpResponse | undefined;
    try {
      response = await network.fetch(apiUrl + path, { ...request, signal: controller.signal });
      const decoded = await decodeResponse(route, response);
      onResponse(response, sentAtMs);
      if (decoded.isSuccess) return { outcome: 'accepted', data: decoded.data };
      const { status, code } = decoded;
      return { outcome: classifyErrorStatus(status), code, status };
    } catch {
      if (!signal.aborted) onNetworkError();
      return { outcome: 'retryable', code: 'network_error', status: response?.status ?? null };
    } finally {
      clock.clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  };
}
