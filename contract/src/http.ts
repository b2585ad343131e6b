import { errorResponseSchema } from './errors.ts';
import type { RouteDefinition, RouteInput, RouteOutput } from './route-definition.ts';

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** The subset of `Response` that Node's, Expo's and the browser's `fetch` have in common. */
export interface HttpResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  json: () => Promise<unknown>;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

export type DecodedResponse<Output> =
  | { isSuccess: true; data: Output }
  | { isSuccess: false; status: number; code: string; message: string };

interface UntypedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

function createPath(route: RouteDefinition, { params = {}, query = {} }: UntypedInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function encodeRequest<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  token?: string,
): { path: string; request: HttpRequest } {
  const untypedInput = input as UntypedInput;
  const request: HttpRequest = { method: route.method, headers: {} };
  if (token) request.headers.authorization = `Bearer ${token}`;
  if (route.bodyMediaType) {
    request.headers['content-type'] = route.bodyMediaType;
    request.body = untypedInput.body as Uint8Array<ArrayBuffer>;
  } else if (route.body) {
    request.headers['content-type'] = 'application/json';
    request.body = JSON.stringify(untypedInput.body);
  }
  return { path: createPath(route, untypedInput), request };
}

async function readSuccessBody(route: RouteDefinition, response: HttpResponse): Promise<unknown> {
  if (route.response) return route.response.parse(await response.json());
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.split(';')[0] !== route.responseMediaType) {
    throw new Error(`Expected content-type ${route.responseMediaType}, received "${contentType}"`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Rejects when the body is not this API's, as with a Wi-Fi login page. */
export async function decodeResponse<Route extends RouteDefinition>(
  route: Route,
  response: HttpResponse,
): Promise<DecodedResponse<RouteOutput<Route>>> {
  if (response.status >= 200 && response.status < 300) {
    const data = (await readSuccessBody(route, response)) as RouteOutput<Route>;
    return { isSuccess: true, data };
  }
  const { error } = errorResponseSchema.parse(await response.json());
  return { isSuccess: false, status: response.status, ...error };
}
