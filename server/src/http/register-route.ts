import { LIMITS, type RouteDefinition } from '@yacht-delivery/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { z } from 'zod';
import type { Authorize, AuthorizeOptions } from '../auth/authorize.ts';
import type { Principal, PrincipalOf } from '../auth/principal.ts';
import { createRouteSchema } from './openapi.ts';

interface HandlerInput<Route extends RouteDefinition> {
  principal: PrincipalOf<Route['callers'][number]>;
  params: z.output<Route['params']>;
  query: z.output<Route['query']>;
  body: Route extends { bodyMediaType: string } ? Buffer : z.output<Route['body']>;
}

type HandlerOutput<Route> = Route extends { response: infer Schema } ? z.output<Schema> : Buffer;

export type RequestHook = (
  this: FastifyInstance,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<unknown>;

interface RegisterRouteOptions extends AuthorizeOptions {
  /** Runs before authorization and body parsing. */
  onRequest?: RequestHook;
}

export type RegisterRoute = <Route extends RouteDefinition>(
  route: Route,
  handler: (input: HandlerInput<Route>) => Promise<HandlerOutput<Route>> | HandlerOutput<Route>,
  options?: RegisterRouteOptions,
) => void;

function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Its own plugin scope keeps the media type away from JSON routes, and JSON away from it. */
function addBinaryRoute(app: FastifyInstance, mediaType: string, options: RouteOptions): void {
  app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(mediaType, { parseAs: 'buffer' }, (_request, body, onParsed) => {
      onParsed(null, body);
    });
    scope.route({ ...options, bodyLimit: LIMITS.maxPhotoBytes });
    done();
  });
}

/** Method, path, callers, schemas and status all come from the route's definition. */
export function createRouteRegistrar(app: FastifyInstance, authorize: Authorize): RegisterRoute {
  app.decorateRequest('principal', null);

  return (route, handler, options = {}) => {
    const authorizeRequest: RequestHook = async (request) => {
      const principal = await authorize(getBearerToken(request), route.callers, options);
      request.setDecorator('principal', principal);
    };
    const routeOptions: RouteOptions = {
      method: route.method,
      url: route.path,
      schema: createRouteSchema(route),
      onRequest: [
        ...(options.onRequest ? [options.onRequest] : []),
        ...(route.callers.length > 0 ? [authorizeRequest] : []),
      ],
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const principal = request.getDecorator<Principal>('principal');
        const output = await handler({ principal, params, query, body } as HandlerInput<
          typeof route
        >);
        if (route.responseMediaType) reply.type(route.responseMediaType);
        reply.code(route.status ?? 200);
        return output;
      },
    };
    if (route.bodyMediaType) addBinaryRoute(app, route.bodyMediaType, routeOptions);
    else app.route(routeOptions);
  };
}
