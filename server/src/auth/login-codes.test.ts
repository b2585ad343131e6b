import { routes } from '@yacht-delivery/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createEmail, requestLoginCode } from '../../test/factories.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const api = server.createClient();
afterAll(server.close);
afterEach(() => {
  server.smtp.isRefusing = false;
});

const submitCode = (email, code) => api(routes.createSession, { body: { email, code } });

/** Submits wrong codes in parallel and returns the error codes. */
function submitWrongCodes(email, code, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: count }, () => submitCode(email, wrongCode).catch((error) => error.code)),
  );
}

test('signs in a new email with the mailed code', async () => {
  const email = createEmail();
  const session = await submitCode(email, await requestLoginCode(server, email));
  expect(session.driver).toMatchObject({ email, displayName: '', locale: 'en' });
});

test('trims and lower-cases the email', async () => {
  await api(routes.requestLoginCode, { body: { email: '  Mixed.Case@Example.com ' } });
  const code = server.smtp.getLatestLoginCode('mixed.case@example.com');
  const { driver } = await submitCode('MIXED.CASE@example.com', code);
  expect(driver.email).toBe('mixed.case@example.com');
});

test('stores no code in plain text', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  const row = await server.database
    .selectFrom('loginCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  expect(Object.values(row)).not.toContain(code);
  expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
});

test('accepts a code only once', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  await submitCode(email, code);
  await expect(submitCode(email, code)).rejects.toMatchObject({
    status: 400,
    code: 'invalid_code',
  });
});

test('rejects a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  server.clock.advance(10 * MINUTE_MS);
  await expect(submitCode(email, code)).rejects.toMatchObject({
    status: 400,
    code: 'code_expired',
  });
});

test('accepts the correct code on the fifth attempt', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  await submitWrongCodes(email, code, 4);
  await expect(submitCode(email, code)).resolves.toHaveProperty('accessToken');
});

test('rejects the correct code after 5 failed attempts', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  await submitWrongCodes(email, code, 5);
  await expect(submitCode(email, code)).rejects.toMatchObject({
    status: 429,
    code: 'too_many_attempts',
  });
});

test('evaluates only 5 of 12 parallel attempts', async () => {
  const email = createEmail();
  const errorCodes = await submitWrongCodes(email, await requestLoginCode(server, email), 12);
  expect(errorCodes.filter((code) => code === 'invalid_code')).toHaveLength(5);
});

test('rejects a new code after 10 failed attempts in an hour', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestLoginCode(server, email), 5);
  await submitWrongCodes(email, await requestLoginCode(server, email), 5);
  const code = await requestLoginCode(server, email);
  await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'too_many_attempts' });
});

test('sends 5 codes per email per hour', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestLoginCode(server, email)));
  await expect(requestLoginCode(server, email)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
  server.clock.advance(HOUR_MS);
  await expect(requestLoginCode(server, email)).resolves.toMatch(/^\d{6}$/);
});

test('answers mail_unavailable to every failed send, without using the quota', async () => {
  const email = createEmail();
  server.smtp.isRefusing = true;
  for (let attempt = 0; attempt < 6; attempt += 1) {
    await expect(requestLoginCode(server, email)).rejects.toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
  }
});

test('keeps the previous code valid when a send fails', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  server.smtp.isRefusing = true;
  await expect(requestLoginCode(server, email)).rejects.toThrow();
  await expect(submitCode(email, code)).resolves.toHaveProperty('accessToken');
});

test.each([
  ['en', 'is your login code'],
  ['fr', 'est votre code de connexion'],
  ['es', 'es tu código de acceso'],
  ['it', 'è il tuo codice di accesso'],
] as const)('writes the login email in the locale %s', async (locale, expectedText) => {
  const code = await requestLoginCode(server, createEmail(), locale);
  expect(server.smtp.mails.at(-1)?.subject).toBe(`${code} ${expectedText}`);
});
