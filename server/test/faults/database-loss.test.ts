import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { holdDeliveryLock, waitForBlockedStatements } from '../database-locks.ts';
import { createEmail } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { createDeployment, createSuiteCleanup, PROCESS_TEST_OPTIONS } from '../server-process.ts';
import { connectSocket } from '../socket-client.ts';
import { startTestServer } from '../test-server.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import { startUploadLoad } from './upload-load.ts';

const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' };

/** Cuts a production process off from PostgreSQL during uploads, then restores the route. */
async function runOutage(deferCleanup) {
  const { database, variables, startProcess } = await createDeployment(deferCleanup);
  const proxy = await startDatabaseProxy(variables.DATABASE_URL);
  deferCleanup(proxy.disconnect);
  const server = await startProcess({ DATABASE_URL: proxy.url });
  const load = await startUploadLoad(server);

  proxy.disconnect();
  expect(await load.errors).toMatchObject(Array(3).fill(SERVICE_UNAVAILABLE));
  await proxy.reconnect();
  await vi.waitFor(() => server.createClient()(routes.getHealth, {}), 15_000);
  return { ...load, database, server };
}

describe('a PostgreSQL outage during uploads', PROCESS_TEST_OPTIONS, () => {
  const deferCleanup = createSuiteCleanup();
  let outage;
  beforeAll(async () => {
    outage = await runOutage(deferCleanup);
  }, PROCESS_TEST_OPTIONS.timeout);

  test('loses nothing that was acknowledged', async () => {
    await outage.expectAcknowledgedUploads(outage.database);
  });

  test('is followed by working sockets, without a restart', async () => {
    const { server, seller, sendMessage } = outage;
    const connect = () => connectSocket(server.url, seller.apiKey, `seller:${seller.id}`);
    const client = await vi.waitFor(connect, 15_000);
    const message = await sendMessage(seller);
    expect((await client.waitForFrame('message.created')).message).toEqual(message);
  });

  test('is followed by working jobs, without a restart', async () => {
    const { server, seller } = outage;
    const email = createEmail();
    await seller.api(routes.inviteDriver, { body: { email } });
    await expect.poll(() => server.smtp.mails.map((mail) => mail.to)).toContain(email);
  });
});

test('a proof whose backend is terminated gets a retryable error and succeeds when repeated', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { delivery, submitProof } = await createScenario(server);
  const releaseLock = await holdDeliveryLock(server.database, delivery.id);
  const firstAttempt = submitProof().catch((error) => error);
  await waitForBlockedStatements(server.database, 1);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(server.database);
  const error = await firstAttempt.finally(releaseLock);

  expect(error).toMatchObject(SERVICE_UNAVAILABLE);
  expect((await submitProof()).state).toBe('delivered');
});
