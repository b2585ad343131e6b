import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { MINUTE_MS, toTimestamp } from '../time.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Releases the row locks of a process whose machine stopped without closing its connections.
  idle_in_transaction_session_timeout: 60_000,
};

// pg closes an idle connection after 10 s by default, and the next burst then waits for a new one.
const POOL_OPTIONS = { max: 16, idleTimeoutMillis: 10 * MINUTE_MS };

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toTimestamp);

/** Rejects with a message that names DATABASE_URL when the first connection fails. */
export async function createPool(connectionString: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, ...POOL_OPTIONS, connectionString, types });
  const logError = (error: Error) => logger.warn({ err: error }, 'Lost a PostgreSQL connection');
  // An 'error' event without a listener ends the process. The pool's covers only idle clients.
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

// SQLSTATE classes: connection, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)[0-9A-Z]{3}$/;
const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
// pg raises these without a code.
const TRANSIENT_MESSAGE = /^(Connection terminated|Client has encountered a conn|timeout exceeded)/;

export function isTransientDatabaseError(error: { code?: string; message: string }): boolean {
  const { code = '', message } = error;
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    TRANSIENT_MESSAGE.test(message)
  );
}
