import { routes } from '@yacht-delivery/contract';
import type { World } from '../automation/create-world.ts';
import { DRIVER_PROFILE, STORE_NAMES } from '../automation/sample-data.ts';

export type SampleDay = Awaited<ReturnType<typeof createSampleDay>>;

/** A driver with a profile, three stores, three deliveries today and one tomorrow. */
export async function createSampleDay(world: World) {
  await world.driverApi(routes.updateDriver, { body: DRIVER_PROFILE });
  const riviera = await world.createLinkedSeller(STORE_NAMES.riviera);
  const cave = await world.createLinkedSeller(STORE_NAMES.cave);
  const azur = await world.createLinkedSeller(STORE_NAMES.azur);
  return {
    riviera,
    cave,
    azur,
    aurora: await world.createDelivery(riviera, 'aurora'),
    blueHorizon: await world.createDelivery(cave, 'blueHorizon'),
    ladyMarlin: await world.createDelivery(riviera, 'ladyMarlin'),
    sirocco: await world.createDelivery(azur, 'sirocco'),
  };
}
