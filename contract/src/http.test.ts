import { expect, test } from 'vitest';
import { decodeResponse, encodeRequest } from './http.ts';
import { routes } from './routes.ts';

test('encodeRequest escapes query values and omits undefined ones', () => {
  const query = { orderRef: 'A&B #1', state: undefined };
  expect(encodeRequest(routes.listDeliveries, { query }).path).toBe(
    '/deliveries?orderRef=A%26B%20%231',
  );
});

test('decodeResponse returns the code of an API error', async () => {
  const error = { code: 'not_found', message: 'No such delivery' };
  const response = Response.json({ error }, { status: 404 });
  expect(await decodeResponse(routes.getHealth, response)).toEqual({
    isSuccess: false,
    status: 404,
    ...error,
  });
});

test.each([
  ['JSON', routes.getHealth],
  ['binary', routes.getProofPhoto],
])('decodeResponse rejects an HTML page with status 200 on a %s route', async (_kind, route) => {
  const response = new Response('<html>Wi-Fi</html>', { headers: { 'content-type': 'text/html' } });
  await expect(decodeResponse(route, response)).rejects.toThrow();
});
