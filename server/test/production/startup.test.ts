import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database-admin.ts';
import { devRoutes } from '../../dev/dev-route-definitions.ts';
import { createSeller } from '../factories.ts';
import { createDeployment, PROCESS_TEST_OPTIONS } from '../server-process.ts';

describe('npm start', PROCESS_TEST_OPTIONS, () => {
  test('migrates an empty database when three processes start simultaneously', async () => {
    const { startProcess } = await createDeployment();
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);
    const start = () => startProcess({ DATABASE_URL: emptyDatabase.url });
    for (const server of await Promise.all([start(), start(), start()])) {
      expect(await createSeller(server)).toHaveProperty('storeCode');
    }
  });

  test('serves no dev route', async () => {
    const server = await (await createDeployment()).startProcess();
    for (const route of Object.values(devRoutes)) {
      await expect(server.createClient()(route, {})).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  test('creates no demo data', async () => {
    const { database, startProcess } = await createDeployment();
    await startProcess();
    const { rows } = await sql`select from drivers union all select from sellers`.execute(database);
    expect(rows).toEqual([]);
  });

  test('exits with 1 and names a missing variable', async () => {
    const { startProcess } = await createDeployment();
    await expect(startProcess({ JWT_SECRET: '' })).rejects.toThrow(
      'The server exited with 1: JWT_SECRET is required',
    );
  });
});
