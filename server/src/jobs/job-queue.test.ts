import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createEmail, createSeller } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
await server.jobs.startWorkers();
afterAll(server.close);

test('a worker runs a job after its transaction commits', async () => {
  const email = createEmail();
  await (await createSeller(server)).api(routes.inviteDriver, { body: { email } });
  await expect.poll(() => server.smtp.mails.map((mail) => mail.to)).toContain(email);
});

test('schedules the timeout job each minute and the retention job each hour', async () => {
  const { rows } = await sql`select name, cron from pgboss.schedule order by name`.execute(
    server.database,
  );
  expect(rows).toEqual([
    { name: 'delete-expired-rows', cron: '17 * * * *' },
    { name: 'end-timed-out-trips', cron: '* * * * *' },
  ]);
});

test('enqueues no webhook without WEBHOOK_URL', async () => {
  await createScenario(server);
  const { rows } = await sql`select id from pgboss.job where name = 'send-webhook'`.execute(
    server.database,
  );
  expect(rows).toEqual([]);
});
