import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createEmail, requestLoginCode } from '../../test/factories.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const submitCode = (email, code) =>
  server.createClient()(routes.createSession, { body: { email, code } });

test('a code is still valid after a restart', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  await server.restart();
  await expect(submitCode(email, code)).resolves.toHaveProperty('accessToken');
});

test('a stored code hash does not verify under another JWT_SECRET', async () => {
  const email = createEmail();
  const code = await requestLoginCode(server, email);
  server.config.JWT_SECRET = 'another-jwt-secret-with-32-characters';
  await server.restart();
  await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('the hourly code limit survives a restart', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestLoginCode(server, email)));
  await server.restart();
  await expect(requestLoginCode(server, email)).rejects.toMatchObject({ code: 'rate_limited' });
});
