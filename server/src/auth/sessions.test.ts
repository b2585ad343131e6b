import { routes } from '@yacht-delivery/contract';
import { decodeJwt } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { holdDeliveryLock, waitForBlockedStatements } from '../../test/database-locks.ts';
import { signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

const server = await startTestServer();
afterAll(server.close);

const refresh = ({ refreshToken }) =>
  server.createClient()(routes.createSession, { body: { refreshToken } });
const getSnapshot = ({ accessToken }) => server.createClient(accessToken)(routes.getSnapshot, {});

async function getPushToken({ id }) {
  const row = await server.database
    .selectFrom('drivers')
    .select('pushToken')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return row.pushToken;
}

test('issues a JWT with sub, role and sessionId', async () => {
  const driver = await signIn(server);
  expect(decodeJwt(driver.accessToken)).toMatchObject({
    sub: driver.id,
    role: 'authenticated',
    sessionId: expect.any(String),
  });
});

test('rejects an access token after 15 minutes', async () => {
  const driver = await signIn(server);
  server.clock.advance(15 * MINUTE_MS);
  await expect(getSnapshot(driver)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a refresh returns a working access token and the same refresh token', async () => {
  const driver = await signIn(server);
  server.clock.advance(15 * MINUTE_MS);
  const session = await refresh(driver);
  expect(session.refreshToken).toBe(driver.refreshToken);
  await expect(getSnapshot(session)).resolves.toMatchObject({ driver: { id: driver.id } });
});

test('a refresh extends the session by 90 days', async () => {
  const driver = await signIn(server);
  server.clock.advance(89 * DAY_MS);
  await refresh(driver);
  server.clock.advance(89 * DAY_MS);
  await expect(refresh(driver)).resolves.toHaveProperty('accessToken');
});

test('rejects a refresh token that was unused for 90 days', async () => {
  const driver = await signIn(server);
  server.clock.advance(90 * DAY_MS);
  await expect(refresh(driver)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('stores no generated key or token in plain text', async () => {
  const { driver, seller, crew } = await createScenario(server);
  const tables = ['sessions', 'sellers', 'crewTokens'] as const;
  const storedText = JSON.stringify(
    await Promise.all(
      tables.map((table) => server.database.selectFrom(table).selectAll().execute()),
    ),
  );
  for (const token of [driver.refreshToken, seller.apiKey, crew.token])
    expect(storedText).not.toContain(token);
});

test.each([
  ['signing in again', (driver) => signIn(server, driver.email)],
  ['signing out', (driver) => driver.api(routes.deleteSession, {})],
])('%s revokes both tokens and clears the push token', async (_action, endSession) => {
  const driver = await signIn(server);
  await driver.api(routes.updateDriver, { body: { pushToken: 'old-phone', pushPlatform: 'ios' } });
  await endSession(driver);
  await expect(getSnapshot(driver)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(refresh(driver)).rejects.toMatchObject(UNAUTHENTICATED);
  expect(await getPushToken(driver)).toBeNull();
});

test('signing in on a new phone leaves the trip open', async () => {
  const { driver, startTrip, getDelivery } = await createScenario(server);
  await startTrip();
  await signIn(server, driver.email);
  expect((await getDelivery()).state).toBe('en_route');
});

test('signing out pauses the open trip', async () => {
  const { driver, startTrip, getDelivery } = await createScenario(server);
  await startTrip();
  await driver.api(routes.deleteSession, {});
  expect(await getDelivery()).toMatchObject({
    state: 'assigned',
    trips: [{ endReason: 'paused' }],
  });
});

test('signing out pauses a trip whose start is still in progress', async () => {
  const { driver, delivery, startTrip, getDelivery } = await createScenario(server);
  const releaseLock = await holdDeliveryLock(server.database, delivery.id);
  const start = startTrip();
  await waitForBlockedStatements(server.database, 1);
  const signOut = driver.api(routes.deleteSession, {});
  await waitForBlockedStatements(server.database, 2).finally(releaseLock);
  await Promise.all([start, signOut]);
  expect((await getDelivery()).trips).toMatchObject([{ endReason: 'paused' }]);
});
