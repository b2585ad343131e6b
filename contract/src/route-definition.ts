import type { z } from 'zod';

export type CallerRole = 'marketplace' | 'seller' | 'driver' | 'crew';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Empty for a route that needs no credential. */
  callers: readonly CallerRole[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set instead of `body` when the request body is bytes. */
  bodyMediaType?: string;
  /** The success status, when it is not 200. */
  status?: number;
  response?: z.ZodType;
  /** Set instead of `response` when the response body is bytes. */
  responseMediaType?: string;
}

type Bytes = Uint8Array<ArrayBuffer>;

export type RouteInput<Route extends RouteDefinition> = (Route extends { params: infer Params }
  ? { params: z.input<Params> }
  : unknown) &
  (Route extends { query: infer Query } ? { query?: z.input<Query> } : unknown) &
  (Route extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (Route extends { bodyMediaType: string } ? { body: Bytes } : unknown);

export type RouteOutput<Route extends RouteDefinition> = Route extends { response: infer Response }
  ? z.output<Response>
  : Bytes;
