import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { devRoutes } from '../../dev/dev-route-definitions.ts';
import { createDeployment, createSuiteCleanup, PROCESS_TEST_OPTIONS } from '../server-process.ts';

describe('three simultaneous starts on an empty database', PROCESS_TEST_OPTIONS, () => {
  const deferCleanup = createSuiteCleanup();
  let deployment, servers;
  beforeAll(async () => {
    deployment = await createDeployment(deferCleanup);
    const { database, startProcess } = deployment;
    await sql`drop schema public, pgboss cascade; create schema public`.execute(database);
    servers = await Promise.all([startProcess(), startProcess(), startProcess()]);
  }, PROCESS_TEST_OPTIONS.timeout);

  test('all migrate and serve', async () => {
    for (const server of servers) {
      expect(await server.createClient()(routes.getHealth, {})).toEqual({ status: 'ok' });
    }
  });

  test.each(Object.values(devRoutes))('serve no $path', async (route) => {
    await expect(servers[0].createClient()(route, {})).rejects.toMatchObject({ code: 'not_found' });
  });

  test('each warn once about a missing PUSH_GATEWAY_URL', () => {
    for (const { logLines } of servers) {
      expect(logLines.filter((line) => line.includes('PUSH_GATEWAY_URL'))).toHaveLength(1);
    }
  });

  test('create no demo data', async () => {
    const statement = sql`select from drivers union all select from sellers`;
    expect((await statement.execute(deployment.database)).rows).toEqual([]);
  });
});

test('a start without a variable exits with 1 and names it', PROCESS_TEST_OPTIONS, async () => {
  const { startProcess } = await createDeployment();
  await expect(startProcess({ JWT_SECRET: '' })).rejects.toThrow(
    'The server exited with 1: JWT_SECRET is required',
  );
});
