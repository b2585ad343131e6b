import { HTTP_STATUS_BY_ERROR_CODE, routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { holdDeliveryLock, waitForBlockedStatements } from '../database-locks.ts';
import { buildDelivery, buildPing } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { startTestServer } from '../test-server.ts';

const ROUND_COUNT = 8;

const server = await startTestServer();
const { clock, database } = server;
afterAll(server.close);

const getOutcome = (request) =>
  request.then(
    () => 'accepted',
    (error) => error.code,
  );

describe('a cancellation racing a proof', () => {
  const CANCELLATION_FIRST = {
    cancel: 'accepted',
    submitProof: 'accepted',
    state: 'cancelled',
    isAfterCancellation: true,
  };
  const PROOF_FIRST = {
    cancel: 'delivery_delivered',
    submitProof: 'accepted',
    state: 'delivered',
    isAfterCancellation: false,
  };

  /** Both transactions are open and wait for the delivery's lock, in the given order. */
  async function runRace(actionNames) {
    const scenario = await createScenario(server);
    await scenario.startTrip();
    const releaseLock = await holdDeliveryLock(database, scenario.delivery.id);
    const outcomes = {};
    for (const [index, name] of actionNames.entries()) {
      outcomes[name] = getOutcome(scenario[name]());
      await waitForBlockedStatements(database, index + 1);
    }
    await releaseLock();
    const [cancel, submitProof] = [await outcomes.cancel, await outcomes.submitProof];
    const { state, proof } = await scenario.getDelivery();
    return { cancel, submitProof, state, isAfterCancellation: proof.isAfterCancellation };
  }

  test('keeps the proof on the cancelled delivery when the cancellation is first', async () => {
    expect(await runRace(['cancel', 'submitProof'])).toEqual(CANCELLATION_FIRST);
  });

  test('refuses the cancellation when the proof is first', async () => {
    expect(await runRace(['submitProof', 'cancel'])).toEqual(PROOF_FIRST);
  });
});

describe("an account deletion racing every party's writes", async () => {
  async function runRace() {
    const scenario = await createScenario(server);
    const { driver, seller, crew } = scenario;
    await driver.api(routes.updateDriver, { body: { displayName: 'Léa Martin' } });
    await scenario.startTrip();
    const requests = [
      scenario.uploadPings(buildPing(clock)),
      scenario.sendMessage(driver),
      scenario.sendMessage(crew),
      driver.api(routes.deleteDriver, {}),
      scenario.submitProof(),
      seller.api(routes.createDelivery, { body: buildDelivery(clock, driver.id) }),
      scenario.uploadPings(buildPing(clock)),
      scenario.sendMessage(driver),
      scenario.removeLink(),
    ];
    return Promise.all(requests.map(getOutcome));
  }

  const outcomes = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) outcomes.push(...(await runRace()));

  test('causes no deadlock', () => {
    // A deadlock is answered with service_unavailable.
    expect(outcomes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] >= 500)).toEqual([]);
  });

  test('leaves no ping, name or open delivery of the driver', async () => {
    const { rows } = await sql`
      select from deliveries join drivers on drivers.id = driver_id
      where email is null and (
        completed_at is null
        or exists (select from location_pings where delivery_id = deliveries.id)
        or exists (select from messages where sender_id = drivers.id and sender_name is not null)
      )`.execute(database);
    expect(rows).toEqual([]);
  });
});
