import { HTTP_STATUS_BY_ERROR_CODE } from '@yacht-delivery/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/connection.ts';
import { HttpError } from './http-error.ts';

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    const byteCount = request.headers['content-length'] ?? 'more';
    const message = `body must be at most ${bodyLimit} bytes, received ${byteCount}`;
    return new HttpError('payload_too_large', message);
  }
  if (statusCode === 415) {
    const mediaType = request.routeOptions.schema?.consumes?.[0] ?? 'application/json';
    return new HttpError('unsupported_media_type', `content-type must be ${mediaType}`);
  }
  if (statusCode === 429) return new HttpError('rate_limited', error.message);
  if (statusCode < 500) return new HttpError('validation_failed', error.message);
  return isTransientDatabaseError(error)
    ? new HttpError('service_unavailable', 'The database is unavailable. Retry the request.')
    : new HttpError('internal_error', 'The server failed to handle the request');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message } = toHttpError(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ err: error, code }, 'Request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).type('application/json').send({ error: { code, message } });
}
