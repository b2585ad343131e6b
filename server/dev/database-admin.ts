import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/yacht_delivery';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL?.length ? process.env.DATABASE_URL : DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database of the server that `databaseUrl` names. */
export async function withAdminClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  let client: pg.Client;
  try {
    const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
    client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
      { cause: error },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withAdminClient(databaseUrl, async (client) => {
    const name = getDatabaseName(databaseUrl);
    if (await hasDatabase(client, name)) return;
    await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a uniquely named database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const serverUrl = getDatabaseUrl();
  const name = `yacht_delivery_temporary_${randomBytes(6).toString('hex')}`;
  const execute = async (statement: string) => {
    await withAdminClient(serverUrl, (client) => client.query(statement));
  };
  await execute(`create database ${name} template ${pg.escapeIdentifier(templateName)}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => execute(`drop database if exists ${name} with (force)`),
  };
}
