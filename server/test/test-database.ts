import { hash } from 'node:crypto';
import { getConstructionPlans, PgBoss } from 'pg-boss';
import {
  createTemporaryDatabase,
  getDatabaseUrl,
  hasDatabase,
  replaceDatabaseName,
  withAdminClient,
  type TemporaryDatabase,
} from '../dev/database-admin.ts';
import { createDatabase, createPool } from '../src/database/connection.ts';
import { migrateDatabase, MIGRATION_SCRIPTS } from '../src/database/migrate.ts';
import { createLogger } from '../src/logger.ts';

// Named after its schema, so that a changed migration gets a new template.
const SCHEMA_HASH = hash('sha256', JSON.stringify([MIGRATION_SCRIPTS, getConstructionPlans()]));
const TEMPLATE_NAME = `yacht_delivery_template_${SCHEMA_HASH.slice(0, 12)}`;

async function installSchema(databaseUrl: string): Promise<void> {
  const pool = await createPool(databaseUrl, createLogger());
  await migrateDatabase(createDatabase(pool));
  await pool.end();
  const boss = await new PgBoss(databaseUrl).start();
  await boss.stop();
}

/** Renames the template into place last, so that an interrupted run leaves no partial one. */
function createTemplateIfMissing(): Promise<void> {
  return withAdminClient(getDatabaseUrl(), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    if (await hasDatabase(client, TEMPLATE_NAME)) return;
    const draftName = `${TEMPLATE_NAME}_draft`;
    await client.query(`drop database if exists ${draftName}`);
    await client.query(`create database ${draftName} template template0`);
    await installSchema(replaceDatabaseName(getDatabaseUrl(), draftName));
    await client.query(`alter database ${draftName} rename to ${TEMPLATE_NAME}`);
  });
}

/** An empty, migrated database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  await createTemplateIfMissing();
  return createTemporaryDatabase(TEMPLATE_NAME);
}
