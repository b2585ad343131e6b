import { afterAll, expect, test } from 'vitest';
import { holdDriverLock } from '../../test/database-locks.ts';
import { buildPing, createEmail, requestLoginCode, signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DAY_MS, HOUR_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

const runJob = () => server.jobs.handlers['delete-expired-rows'](null);
const selectColumn = (table, column) => server.database.selectFrom(table).select(column).execute();

test('deletes expired login codes and their counters', async () => {
  await requestLoginCode(server, createEmail());
  clock.advance(2 * HOUR_MS);
  const email = createEmail();
  await requestLoginCode(server, email);
  await runJob();
  expect(await selectColumn('loginCodes', 'email')).toEqual([{ email }]);
  expect(await selectColumn('rateLimitCounters', 'key')).toHaveLength(1);
});

test('deletes expired sessions', async () => {
  await signIn(server);
  clock.advance(90 * DAY_MS);
  const driver = await signIn(server);
  await runJob();
  expect(await selectColumn('sessions', 'driverId')).toEqual([{ driverId: driver.id }]);
});

test('deletes pings older than 30 days', async () => {
  const { startTrip, uploadPings, listPingIds } = await createScenario(server);
  await startTrip();
  const newerPing = buildPing(clock, { recordedAt: clock.getTimestamp(1) });
  await uploadPings(buildPing(clock), newerPing);
  clock.advance(30 * DAY_MS + 1);
  await runJob();
  expect(await listPingIds()).toEqual([newerPing.id]);
});

test('skips the expired session of a driver whom a sign-in has locked', async () => {
  const driver = await signIn(server);
  clock.advance(90 * DAY_MS);
  const releaseLock = await holdDriverLock(server.database, driver.id);
  await runJob().finally(releaseLock);
  expect(await selectColumn('sessions', 'driverId')).toEqual([{ driverId: driver.id }]);
});
