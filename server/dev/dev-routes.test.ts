import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { handleError } from '../src/http/error-handler.ts';
import { registerDevRoutes } from './dev-routes.ts';

const app = Fastify()
  .setValidatorCompiler(validatorCompiler)
  .setSerializerCompiler(serializerCompiler)
  .setErrorHandler(handleError);
await registerDevRoutes(app, {
  getCredentials: () => ({
    marketplaceApiKey: 'key',
    driverEmail: 'driver@example.com',
    sellers: [],
  }),
});

test.each([
  ['127.0.0.1', 'localhost:4000', 200],
  ['192.0.2.1', 'localhost:4000', 404],
  ['127.0.0.1', 'example.com:4000', 404],
])('answers a request from %s for host %s with %i', async (remoteAddress, host, expectedStatus) => {
  const response = await app.inject({ url: '/dev/credentials', remoteAddress, headers: { host } });
  expect(response.statusCode).toBe(expectedStatus);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', undefined],
])('answers the origin %s with access-control-allow-origin %s', async (origin, expectedHeader) => {
  const response = await app.inject({ url: '/dev/credentials', headers: { origin } });
  expect(response.headers['access-control-allow-origin']).toBe(expectedHeader);
});
