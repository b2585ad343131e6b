import cors from '@fastify/cors';
import type { RouteDefinition } from '@yacht-delivery/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../src/http/http-error.ts';
import { createRouteSchema } from '../src/http/openapi.ts';
import { devRoutes, type DevCredentials } from './dev-route-definitions.ts';
import type { FakePushSender } from './fake-push-sender.ts';
import type { SmtpCapture } from './smtp-capture.ts';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface Dependencies {
  smtpCapture: SmtpCapture;
  pushSender: FakePushSender;
  getCredentials: () => DevCredentials;
}

/** The Host check keeps out a web page whose own domain resolves to loopback. */
function isLoopbackRequest(request: FastifyRequest): boolean {
  return LOOPBACK_ADDRESS.test(request.ip) && LOOPBACK_ORIGIN.test(`http://${request.host}`);
}

export async function registerDevRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { smtpCapture, pushSender, getCredentials } = dependencies;
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date'],
    maxAge: 3600,
  });

  type Query = { to?: string; token?: string };
  function registerDevRoute(route: RouteDefinition, getResponse: (query: Query) => object) {
    const schema = { ...createRouteSchema(route), hide: true };
    app.get<{ Querystring: Query }>(route.path, { schema }, (request) => {
      if (isLoopbackRequest(request)) return getResponse(request.query);
      throw new HttpError('not_found', `${route.path} answers loopback requests only`);
    });
  }

  registerDevRoute(devRoutes.listMail, ({ to }) => ({
    items: smtpCapture.mails.filter((mail) => !to || mail.to === to).reverse(),
  }));
  registerDevRoute(devRoutes.listPushes, ({ token }) => ({
    items: pushSender.messages.filter((push) => !token || push.token === token).reverse(),
  }));
  registerDevRoute(devRoutes.getCredentials, getCredentials);
}
