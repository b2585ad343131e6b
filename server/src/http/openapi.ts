import swagger from '@fastify/swagger';
import { errorResponseSchema, routes, type RouteDefinition } from '@yacht-delivery/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const bytesSchema = z.unknown().meta({ type: 'string', format: 'binary' });

const SECURITY_SCHEMES = {
  marketplace: { type: 'http', scheme: 'bearer', description: 'MARKETPLACE_API_KEY' },
  seller: { type: 'http', scheme: 'bearer', description: "A seller's API key" },
  driver: { type: 'http', scheme: 'bearer', description: "A driver's access token" },
  crew: { type: 'http', scheme: 'bearer', description: 'A crew token for one delivery' },
} as const;

/** The schema that Fastify validates and serializes with, and that the document describes. */
export function createRouteSchema(route: RouteDefinition): FastifySchema {
  const operationId = Object.entries(routes).find(([, candidate]) => candidate === route)?.[0];
  const successSchema = route.responseMediaType
    ? { content: { [route.responseMediaType]: { schema: bytesSchema } } }
    : route.response;
  return {
    operationId,
    security: route.callers.map((role) => ({ [role]: [] })),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.bodyMediaType && { body: bytesSchema, consumes: [route.bodyMediaType] }),
    response: { [route.status ?? 200]: successSchema, default: errorResponseSchema },
  };
}

/** Must run before the routes are registered. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Yacht Delivery API', version: '1' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
