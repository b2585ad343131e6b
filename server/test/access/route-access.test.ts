import { encodeRequest, routes } from '@yacht-delivery/contract';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll, describe, expect, test } from 'vitest';
import { createFixture, getFixtureState, ROUTE_SAMPLES } from '../route-samples.ts';
import { startTestServer } from '../test-server.ts';
import { ACCESS_TABLE, PUBLIC_ROUTE_NAMES } from './access-table.ts';
import { createInvalidCredentials, PARTICIPANT_ROLES } from './credentials.ts';

// Fastify derives each HEAD route from a GET route, with the same hooks.
const registeredRoutes = new Set();
function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  });
}
subscribe('fastify.initialization', recordRoutes);
const server = await startTestServer();
unsubscribe('fastify.initialization', recordRoutes);
afterAll(server.close);

const invalidCredentials = await createInvalidCredentials(server);
const targets = {
  assigned: await createFixture(server, 'assigned'),
  en_route: await createFixture(server, 'en_route'),
  delivered: await createFixture(server, 'delivered'),
};
const foreignParties = await createFixture(server, 'en_route');

async function sendSample(name, fixture, token) {
  return server.createClient(token)(routes[name], await ROUTE_SAMPLES[name](fixture));
}

test('the access table covers every registered route', () => {
  const coveredRoutes = [...PUBLIC_ROUTE_NAMES, ...Object.keys(ACCESS_TABLE)].map(
    (name) => `${routes[name].method} ${routes[name].path}`,
  );
  // /openapi.json is public, and topic-access.test.ts covers /realtime.
  const expectedRoutes = new Set([...coveredRoutes, 'GET /openapi.json', 'GET /realtime']);
  expect(registeredRoutes).toEqual(expectedRoutes);
});

test.each(PUBLIC_ROUTE_NAMES)('%s accepts a request without a credential', async (name) => {
  await expect(sendSample(name, targets.en_route)).resolves.toBeDefined();
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (name, { roles, foreignCode }) => {
  const target = targets[getFixtureState(name)];
  const allowedParticipants = PARTICIPANT_ROLES.filter((role) => roles.includes(role));
  const forbiddenRoles = Object.keys(target.tokens).filter((role) => !roles.includes(role));

  async function expectRefusal(token, code) {
    await expect(sendSample(name, target, token)).rejects.toMatchObject({ code });
  }

  test.each(roles)("gives its own %s the contract's fields and no others", async (role) => {
    const route = routes[name];
    const fixture = await createFixture(server, getFixtureState(name));
    const input = await ROUTE_SAMPLES[name](fixture);
    const { path, request } = encodeRequest(route, input, fixture.tokens[role]);
    const response = await server.fetch(path, request);
    expect(response.status).toBe(route.status ?? 200);
    if (!route.response) return;
    const body = await response.json();
    expect(body).toEqual(route.response.parse(body));
  });

  test.each(invalidCredentials)('answers %s with unauthenticated', (_description, token) =>
    expectRefusal(token, 'unauthenticated'),
  );

  test.each(forbiddenRoles)('answers its own %s with forbidden', (role) =>
    expectRefusal(target.tokens[role], 'forbidden'),
  );

  test.each(forbiddenRoles.filter((role) => role !== 'marketplace'))(
    'answers another %s with forbidden',
    (role) => expectRefusal(foreignParties.tokens[role], 'forbidden'),
  );

  if (foreignCode) {
    test.each(allowedParticipants)(
      `answers another %s with ${foreignCode} and changes nothing`,
      async (role) => {
        const readState = () => target.driver.api(routes.getSnapshot, {});
        const expectedState = await readState();
        await expectRefusal(foreignParties.tokens[role], foreignCode);
        expect(await readState()).toEqual(expectedState);
      },
    );
  } else {
    test.each(allowedParticipants)('gives another %s only its own data', async (role) => {
      const { tokens } = await createFixture(server, 'en_route');
      const response = JSON.stringify(await sendSample(name, target, tokens[role]));
      expect(response).not.toMatch(new RegExp(`${target.driver.id}|${target.seller.id}`));
    });
  }
});
