import { decodeResponse, encodeRequest, routes } from '@yacht-delivery/contract';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createJpeg } from '../factories.ts';
import { createFixture, getFixtureState, ROUTE_NAMES, ROUTE_SAMPLES } from '../route-samples.ts';
import { startTestServer } from '../test-server.ts';
import { anyValue, EDGE_VALUES, listPaths, replaceAt, SEED } from './malformed-values.ts';

// After one success, these routes answer from the stored state and no longer use their input.
const SINGLE_USE_ROUTE_NAMES = ['startTrip', 'endTrip', 'submitProof'];
const MEDIA_TYPES = ['application/json', 'image/jpeg', ';'];
const RANDOM_RUN_COUNT = 4;

const server = await startTestServer();
afterAll(server.close);

/** Sends altered copies of the route's sample, and expects a contract response below 500. */
async function createSender(name) {
  const route = routes[name];
  let fixture, input;
  async function renewFixture() {
    fixture = await createFixture(server, getFixtureState(name));
    input = await ROUTE_SAMPLES[name](fixture);
  }
  await renewFixture();

  async function send({ alterInput = (input) => input, urlSuffix = '', rawBody }) {
    const token = fixture.tokens[route.callers[0]];
    const { path, request } = encodeRequest(route, alterInput(input), token);
    if (rawBody) {
      request.body = rawBody.body;
      request.headers['content-type'] = rawBody.mediaType;
    }
    const response = await server.fetch(path + urlSuffix, request);
    const result = await decodeResponse(route, response);
    expect(response.status, `${path} ${String(request.body).slice(0, 500)}`).toBeLessThan(500);

    if (!result.isSuccess) return;
    if (SINGLE_USE_ROUTE_NAMES.includes(name)) await renewFixture();
    else input = await ROUTE_SAMPLES[name](fixture);
  }
  return { send, paths: listPaths(input) };
}

function toUrlText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function assertProperty(arbitrary, examples, predicate) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed: SEED,
    examples: examples.map((example) => [example]),
    numRuns: examples.length + RANDOM_RUN_COUNT,
    endOnFailure: true,
  });
}

function selectRouteNames(predicate) {
  return ROUTE_NAMES.filter((name) => predicate(routes[name]));
}

describe('no 500 results from', { timeout: 120_000 }, () => {
  test.each(selectRouteNames((route) => route.body))('any value in a field of %s', async (name) => {
    const { send, paths } = await createSender(name);
    await assertProperty(anyValue, EDGE_VALUES, async (value) => {
      for (const path of paths.filter(([part]) => part === 'body')) {
        await send({ alterInput: (input) => replaceAt(input, path, value) });
      }
    });
  });

  test.each([
    ['createSession', 'refreshToken'],
    ['requestLink', 'sellerEmail'],
  ])('any value in the other body of %s, %s', async (name, field) => {
    const { send } = await createSender(name);
    await assertProperty(anyValue, EDGE_VALUES, (value) =>
      send({ alterInput: () => ({ body: { [field]: value } }) }),
    );
  });

  test.each(selectRouteNames((route) => route.params ?? route.query))(
    'any value in a path or query parameter of %s',
    async (name) => {
      const { send, paths } = await createSender(name);
      await assertProperty(anyValue, EDGE_VALUES, async (value) => {
        for (const path of paths.filter(([part, field]) => part !== 'body' && field)) {
          await send({ alterInput: (input) => replaceAt(input, path, toUrlText(value)) });
        }
      });
    },
  );

  test.each(selectRouteNames((route) => route.method === 'GET' || route.params))(
    'a malformed URL of %s',
    async (name) => {
      const { send } = await createSender(name);
      const examples = ['%', '%00', '%ED%A0%80', '&limit=1&limit=2', '?__proto__=1&cursor[]=1'];
      await assertProperty(fc.stringMatching(/^[%&=?\w]{1,20}$/), examples, (urlSuffix) =>
        send({ urlSuffix }),
      );
    },
  );

  test.each(selectRouteNames((route) => route.method !== 'GET'))(
    'any bytes as the body of %s',
    async (name) => {
      const { send } = await createSender(name);
      const examples = ['{"', '{"__proto__":{}}', '['.repeat(50_000) + ']'.repeat(50_000)];
      await assertProperty(fc.uint8Array({ minLength: 1 }), examples, async (body) => {
        for (const mediaType of MEDIA_TYPES) await send({ rawBody: { body, mediaType } });
      });
    },
  );

  test('a corrupted JPEG', async () => {
    const { send } = await createSender('uploadProofPhoto');
    const jpeg = await createJpeg();
    const corruptedJpeg = fc
      .tuple(fc.nat(jpeg.length - 1), fc.nat(255))
      .map(([index, byte]) => jpeg.with(index, byte));
    await fc.assert(
      fc.asyncProperty(corruptedJpeg, (body) =>
        send({ rawBody: { body, mediaType: 'image/jpeg' } }),
      ),
      { seed: SEED, numRuns: 50 },
    );
  });
});
