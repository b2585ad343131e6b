import { pino, type DestinationStream, type Logger } from 'pino';

/** An error whose message contains no user data and can be logged. */
export class LoggableError extends Error {}

const LOGGED_ERROR_FIELDS = ['code', 'syscall', 'constraint', 'routine', 'responseCode'];

/** Omits library messages, because PostgreSQL and SMTP errors quote values and addresses. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = Object.entries(error).filter(([name]) => LOGGED_ERROR_FIELDS.includes(name));
  const stackLines = error.stack?.replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: error instanceof LoggableError ? error.message : undefined,
    ...Object.fromEntries(fields),
    stack: stackLines?.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
