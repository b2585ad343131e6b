import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { buildPing, createEmail } from '../factories.ts';
import { createFixture } from '../route-samples.ts';
import { connectSocket } from '../socket-client.ts';
import { startTestServer } from '../test-server.ts';

const MESSAGE_BODY = 'The owner arrives at noon';
const POSITION = { lat: 43.581234567, lng: 7.120987654 };
const PUSH_TOKEN = 'push-token-of-the-phone';

const server = await startTestServer();
afterAll(server.close);
const fixture = await createFixture(server, 'en_route');
const { driver, seller, crew, delivery } = fixture;

function sendPrivateData() {
  return Promise.allSettled([
    fixture.sendMessage(crew, MESSAGE_BODY),
    fixture.uploadPings(buildPing(server.clock, POSITION)),
    server.createClient()(routes.requestLoginCode, { body: { email: driver.email } }),
  ]);
}

async function runSuccessfulRequests() {
  await driver.api(routes.updateDriver, { body: { pushToken: PUSH_TOKEN, pushPlatform: 'ios' } });
  const client = await connectSocket(server.url, crew.token, `delivery:${delivery.id}`);
  await sendPrivateData();
  await client.waitForFrame('ping.recorded');
  client.socket.send(MESSAGE_BODY.repeat(1000));
  await client.closed;
}

async function runRefusedRequests() {
  await fetch(`${server.url}/realtime?token=${crew.token}`);
  await Promise.allSettled([
    fixture.sendMessage(crew, `${MESSAGE_BODY}\0`),
    fixture.uploadPings(buildPing(server.clock, { ...POSITION, speedMps: -1 })),
    server.createClient(driver.refreshToken)(routes.getSnapshot, {}),
  ]);
}

/** Each of these errors quotes the row, address or token that it refuses. */
async function runFailingRequests() {
  for (const table of ['messages', 'location_pings']) {
    await sql`alter table ${sql.table(table)} add check (false) not valid`.execute(server.database);
  }
  server.smtp.isRefusing = true;
  vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error(`Bad token ${PUSH_TOKEN}`));
  await sendPrivateData();
  await seller.api(routes.inviteDriver, { body: { email: createEmail() } });
  await server.jobs.runQueuedJobs();
}

await runSuccessfulRequests();
await runRefusedRequests();
await runFailingRequests();
const entries = server.logLines.map((line) => JSON.parse(line));
// These fields hold digits that could equal a login code.
const logText = JSON.stringify(entries.map(({ time, pid, hostname, jobId, ...entry }) => entry));

test('the log records the failures', () => {
  const failures = entries.filter(({ err }) => err).map((entry) => entry.code ?? entry.job);
  expect(failures).toEqual(
    expect.arrayContaining(['internal_error', 'mail_unavailable', 'send-push', 'send-invite-mail']),
  );
});

test.each([
  ['login code', server.smtp.mails.flatMap((mail) => mail.loginCode ?? [])],
  ['token', [...Object.values(fixture.tokens), driver.refreshToken, PUSH_TOKEN]],
  ['coordinate', [POSITION.lat, POSITION.lng, delivery.berthLat, delivery.berthLng]],
  ['message body', [MESSAGE_BODY]],
  ['email address', ['@example.com']],
])('the log contains no %s', (_description, values) => {
  for (const value of values) expect(logText).not.toContain(String(value));
});
