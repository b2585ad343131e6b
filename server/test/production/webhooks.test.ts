import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createEmail, createSeller } from '../factories.ts';
import { startHttpReceiver } from '../http-receiver.ts';
import { createDeployment, PROCESS_TEST_OPTIONS } from '../server-process.ts';

const WEBHOOK_SECRET = `whsec_${randomBytes(32).toString('base64')}`;

/** Returns once a production process has failed its first attempt and scheduled a retry. */
async function createFailedWebhook() {
  const receiver = await startHttpReceiver();
  onTestFinished(receiver.close);
  receiver.response.status = 500;
  const { database, startProcess } = await createDeployment();
  const server = await startProcess({ WEBHOOK_URL: receiver.url, WEBHOOK_SECRET });
  await (await createSeller(server)).api(routes.inviteDriver, { body: { email: createEmail() } });

  const findJob = async () => {
    const { rows } = await sql`select * from pgboss.job where name = 'send-webhook'`.execute(
      database,
    );
    return rows[0];
  };
  await expect.poll(findJob).toMatchObject({ state: 'retry' });
  return { receiver, database, server, findJob };
}

describe('a failed webhook', PROCESS_TEST_OPTIONS, () => {
  test('is sent by the next process, signed, when its last retry is due 72 hours later', async () => {
    const { receiver, database, server, findJob } = await createFailedWebhook();
    await server.stop('SIGTERM');
    // webhook-sender.test.ts adds up the delays of all retries. This skips to the last one.
    await sql`update pgboss.job
      set retry_count = retry_limit - 1, start_after = now(),
        created_on = created_on - interval '72 hours', keep_until = keep_until - interval '72 hours'
      where name = 'send-webhook'`.execute(database);
    receiver.response.status = 200;
    await server.restart();

    await expect.poll(findJob).toMatchObject({ state: 'completed' });
    const { body, headers } = receiver.requests.at(-1);
    expect(headers['webhook-id']).toBe(receiver.requests[0].headers['webhook-id']);
    expect(new Webhook(WEBHOOK_SECRET).verify(body, headers).type).toBe('link.updated');
  });
});
