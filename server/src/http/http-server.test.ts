import { LIMITS, routes } from '@yacht-delivery/contract';
import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

function postText(path, body, headers = {}) {
  return server.fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

async function getError(response) {
  return { status: response.status, ...(await response.json()).error };
}

test('sets the Date header from the injected clock', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(response.headers.get('date')).toBe('Tue, 13 Aug 2030 08:00:00 GMT');
});

test.each(['/health', '/sync', '/unknown'])('forbids caching of %s', async (path) => {
  const response = await fetch(server.url + path);
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('answers an unknown route with not_found', async () => {
  expect(await getError(await postText('/unknown', '{}'))).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('answers malformed JSON with validation_failed', async () => {
  expect(await getError(await postText('/session', '{"email":'))).toMatchObject({
    status: 400,
    code: 'validation_failed',
  });
});

test('answers an oversized body with payload_too_large', async () => {
  expect(
    await getError(await postText('/session', ' '.repeat(LIMITS.maxJsonBodyBytes + 1))),
  ).toEqual({
    status: 413,
    code: 'payload_too_large',
    message: 'body must be at most 1000000 bytes, received 1000001',
  });
});

test('answers another media type with unsupported_media_type', async () => {
  const response = await postText('/session', '{}', { 'content-type': 'text/plain' });
  expect(await getError(response)).toMatchObject({
    status: 415,
    message: 'content-type must be application/json',
  });
});

test('accepts an empty body with a JSON content type on a route that takes none', async () => {
  const { seller, delivery } = await createScenario(server);
  const response = await postText(`/deliveries/${delivery.id}/cancel`, '', {
    authorization: `Bearer ${seller.apiKey}`,
  });
  expect(await response.json()).toMatchObject({ state: 'cancelled' });
});

test.each(['h2c', 'websocket'])('ignores "Upgrade: %s" outside /realtime', async (upgrade) => {
  const headers = { connection: 'upgrade', upgrade };
  const [response] = await once(get(`${server.url}/health`, { headers }), 'response');
  expect(response.resume().statusCode).toBe(200);
});

test('logs no part of a URL', async () => {
  await fetch(`${server.url}/unknown/secret-value?token=secret-value`);
  await fetch(`${server.url}/health?token=secret-value`);
  expect(server.logLines.join('')).not.toContain('secret-value');
});

test('describes every route and its callers in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const [operationId, { path, method, callers }] of Object.entries(routes)) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation).toMatchObject({
      operationId,
      security: callers.map((role) => ({ [role]: [] })),
    });
  }
});

test.each([
  ['ignores', {}, 429],
  ['honours', { TRUST_PROXY: '127.0.0.1' }, 400],
])(
  'the sign-in rate limit %s X-Forwarded-For with %o',
  async (_verb, variables, expectedStatus) => {
    const limitedServer = await startTestServer({
      environment: { AUTH_RATE_LIMIT_PER_MINUTE: '1', ...variables },
    });
    onTestFinished(limitedServer.close);
    const postFrom = (address) =>
      limitedServer.fetch('/session', { method: 'POST', headers: { 'x-forwarded-for': address } });
    await postFrom('192.0.2.1');
    expect((await postFrom('192.0.2.2')).status).toBe(expectedStatus);
  },
);
