import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './connection.ts';
import { INITIAL_SCHEMA } from './migrations/0001-initial-schema.ts';

/** SQL scripts by name. They run in name order. */
export const MIGRATION_SCRIPTS = { '0001-initial-schema': INITIAL_SCHEMA };

function createMigration(script: string): Migration {
  return {
    up: async (database) => {
      await sql.raw(script).execute(database);
    },
  };
}

/** Kysely holds an advisory lock while it migrates, so processes can start simultaneously. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, createMigration(script)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error instanceof Error)
    throw new Error(`Migration failed: ${error.message}`, { cause: error });
}
