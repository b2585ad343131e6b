import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { LIMITS } from '@yacht-delivery/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { IncomingMessage } from 'node:http';
import { MINUTE_MS, type Clock } from '../time.ts';
import { limitDrainDuration } from './drain.ts';
import { handleError } from './error-handler.ts';
import { HttpError } from './http-error.ts';
import { compileSerializer } from './serialization.ts';
import { compileValidator } from './validation.ts';

// Long enough for a 1 MB photo on a weak mobile connection.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
// A phone without signal never answers a close frame, and ws's default of 30 s delays shutdown.
const SOCKET_OPTIONS = { maxPayload: LIMITS.maxFrameBytes, closeTimeout: 3000 };

interface HttpServerOptions {
  clock: Clock;
  logger: FastifyBaseLogger;
  trustedProxies: string[] | undefined;
}

/** Accepts JSON only, and an empty body, since many clients send content-type with no body. */
function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );
}

/** Not @fastify/helmet, which constructs this middleware again for every request. */
function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
}

function addResponseHeaders(app: FastifyInstance, clock: Clock): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    // The phone corrects its clock from the Date header.
    reply.header('date', new Date(clock.now()).toUTCString()).header('cache-control', 'no-store');
    // A drained keep-alive connection would otherwise delay shutdown until its idle timeout.
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });
}

/** Logs the route pattern and not the URL, which can contain anything that a client sends. */
function addRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
    done();
  });
}

/** Other routes ignore an Upgrade header, such as the h2c offer that Java's HttpClient sends. */
function isRealtimeRequest({ url = '' }: IncomingMessage): boolean {
  return url.split('?')[0] === '/realtime';
}

/** A Fastify instance with the API's conventions and no routes. */
export async function createHttpServer(options: HttpServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: options.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: LIMITS.maxJsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: { shouldUpgradeCallback: isRealtimeRequest },
    // Serves a request that was arriving when shutdown began.
    return503OnClosing: false,
    frameworkErrors: (_error, request, reply) => {
      handleError(
        new HttpError('validation_failed', 'path is malformed or too long'),
        request,
        reply,
      );
    },
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No route matches this method and path');
  });
  addJsonParser(app);
  addSecurityHeaders(app);
  addResponseHeaders(app, options.clock);
  addRequestLog(app);
  limitDrainDuration(app);

  await app.register(rateLimit, { global: false });
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: (error, socket, request) => {
      request.log.warn({ err: error }, 'Socket failed');
      socket.close(1011);
    },
  });
  return app;
}
