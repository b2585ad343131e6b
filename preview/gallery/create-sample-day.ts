import { routes } from '@yacht-delivery/contract';
import type { Fixture } from '../automation/create-fixture.ts';
import { DRIVER_PROFILE, STORE_NAMES } from '../automation/sample-data.ts';

export type SampleDay = Awaited<ReturnType<typeof createSampleDay>>;

/** A driver with a profile, three stores, three deliveries today and one tomorrow. */
export async function createSampleDay(fixture: Fixture) {
  await fixture.driverApi(routes.updateDriver, { body: DRIVER_PROFILE });
  const riviera = await fixture.createLinkedSeller(STORE_NAMES.riviera);
  const cave = await fixture.createLinkedSeller(STORE_NAMES.cave);
  const azur = await fixture.createLinkedSeller(STORE_NAMES.azur);
  return {
    riviera,
    cave,
    azur,
    aurora: await fixture.createDelivery(riviera, 'aurora'),
    blueHorizon: await fixture.createDelivery(cave, 'blueHorizon'),
    ladyMarlin: await fixture.createDelivery(riviera, 'ladyMarlin'),
    sirocco: await fixture.createDelivery(azur, 'sirocco'),
  };
}
