import { decodeResponse, encodeRequest, type HttpRequest, type HttpResponse } from './http.ts';
import type { RouteDefinition, RouteInput, RouteOutput } from './route-definition.ts';

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor({ status, code, message }: { status: number; code: string; message: string }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export type ApiClient = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
) => Promise<RouteOutput<Route>>;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  fetch: (url: string, request: HttpRequest) => Promise<HttpResponse>;
}

/** A typed client for one credential. An error response rejects with `ApiError`. */
export function createApiClient({ apiUrl, token, fetch }: ApiClientOptions): ApiClient {
  return async (route, input) => {
    const { path, request } = encodeRequest(route, input, token);
    const decoded = await decodeResponse(route, await fetch(apiUrl + path, request));
    if (!decoded.isSuccess) throw new ApiError(decoded);
    return decoded.data;
  };
}
