import {
  createProofLine,
  routes,
  type Delivery,
  type SellerWithApiKey,
} from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '../../src/time.ts';
import { createDemoActors, type DemoActors, type DemoDependencies } from './demo-actors.ts';
import {
  DEMO_DRIVER_EMAIL,
  DEMO_DRIVER_PROFILE,
  DEMO_ORDERS,
  DEMO_TIME_ZONE,
  type DemoOrder,
} from './demo-data.ts';
import { createDemoPhoto, createDemoSignature } from './demo-proof.ts';
import { createWindow, getLocalTimeMs, getTodaySlotMs } from './demo-schedule.ts';
import { resetDemoData } from './reset-demo-data.ts';

interface SeedContext extends DemoActors {
  nowMs: number;
  /** Moves the server's clock. */
  setTime: (timeMs: number) => void;
}

async function seedLinks({ sellers, driverApi, nowMs, setTime }: SeedContext) {
  const invite = { body: { email: DEMO_DRIVER_EMAIL } };
  for (const seller of [sellers.provisions, sellers.wine, sellers.chandlery]) {
    const { id } = await seller.api(routes.inviteDriver, invite);
    await driverApi(routes.updateLink, { params: { id }, body: { status: 'active' } });
  }
  setTime(nowMs - DAY_MS);
  await driverApi(routes.requestLink, { body: { storeCode: sellers.linen.storeCode } });
  setTime(nowMs - HOUR_MS);
  await sellers.flowers.api(routes.inviteDriver, invite);
}

function assignOrder(context: SeedContext, { seller, ...order }: DemoOrder, windowStartMs: number) {
  context.setTime(Math.min(context.nowMs, windowStartMs) - 50 * MINUTE_MS);
  return context.sellers[seller].api(routes.createDelivery, {
    body: {
      ...order,
      ...createWindow(windowStartMs),
      driverId: context.driverId,
      timeZone: DEMO_TIME_ZONE,
    },
  });
}

/** `damagedQuantity` applies to the first order line. */
async function handOver(
  context: SeedContext,
  delivery: Delivery,
  signedName: string,
  damagedQuantity = 0,
) {
  const startMs = Date.parse(delivery.windowStart);
  const capturedAtMs = startMs + 24 * MINUTE_MS;
  const params = { id: delivery.id };
  const proofId = randomUUID();
  const lines = delivery.orderLines.map(createProofLine).map((line, index) =>
    index === 0 && damagedQuantity > 0
      ? {
          ...line,
          deliveredQuantity: line.orderedQuantity - damagedQuantity,
          reason: 'damaged' as const,
        }
      : line,
  );

  context.setTime(capturedAtMs);
  await context.driverApi(routes.startTrip, {
    body: {
      id: randomUUID(),
      deliveryId: delivery.id,
      startedAt: toTimestamp(startMs),
      locationStatus: 'sharing',
    },
  });
  await context.driverApi(routes.submitProof, {
    params,
    body: {
      id: proofId,
      signedName,
      signature: createDemoSignature(),
      capturedAt: toTimestamp(capturedAtMs),
      lines,
    },
  });
  await context.driverApi(routes.uploadProofPhoto, {
    params,
    query: { proofId },
    body: await createDemoPhoto(),
  });
}

async function seedFinishedDeliveries(context: SeedContext) {
  const { nowMs } = context;
  const seaWhisper = await assignOrder(
    context,
    DEMO_ORDERS.seaWhisper,
    getLocalTimeMs(nowMs, -1, 16),
  );
  await handOver(context, seaWhisper, 'M. Okafor', 1);
  const calypso = await assignOrder(
    context,
    DEMO_ORDERS.calypso,
    getTodaySlotMs(nowMs, 0) - 2 * HOUR_MS,
  );
  await handOver(context, calypso, 'S. Moreau');
}

async function seedChat(context: SeedContext, deliveryId: string) {
  const params = { id: deliveryId };
  const sellerApi = context.sellers.provisions.api;
  const { token } = await sellerApi(routes.createCrewToken, { params, body: {} });
  const messages = [
    {
      api: sellerApi,
      ageMinutes: 45,
      body: 'The sea bass is in the blue cool box. Please bring the box back.',
    },
    { api: context.driverApi, ageMinutes: 38, body: 'Will do. Loading the van now.' },
    {
      api: context.createClient(token),
      ageMinutes: 12,
      body: 'Guests are aboard, so please use the port side.',
    },
  ];
  for (const { api, ageMinutes, body } of messages) {
    context.setTime(context.nowMs - ageMinutes * MINUTE_MS);
    await api(routes.createMessage, { params, body: { clientId: randomUUID(), body } });
  }
}

async function seedOpenDeliveries(context: SeedContext) {
  const { nowMs } = context;
  const aurora = await assignOrder(context, DEMO_ORDERS.aurora, getTodaySlotMs(nowMs, 0));
  await assignOrder(context, DEMO_ORDERS.blueHorizon, getTodaySlotMs(nowMs, 1));
  const ladyMarlin = await assignOrder(context, DEMO_ORDERS.ladyMarlin, getTodaySlotMs(nowMs, 2));
  await assignOrder(context, DEMO_ORDERS.halcyon, getTodaySlotMs(nowMs, 3));
  await assignOrder(context, DEMO_ORDERS.sirocco, getLocalTimeMs(nowMs, 1, 8));
  // Hidden from the driver until the flower shop's invite is accepted.
  await assignOrder(context, DEMO_ORDERS.belleEtoile, getLocalTimeMs(nowMs, 2, 10));

  await seedChat(context, aurora.id);
  await context.sellers.provisions.api(routes.updateDestination, {
    params: { id: ladyMarlin.id },
    body: { berth: '27', berthLat: 43.566, berthLng: 7.07749 },
  });
}

/** Replaces the demo driver's data with a working day around the current time. */
export async function seedDemoData(dependencies: DemoDependencies): Promise<SellerWithApiKey[]> {
  const { server, config, clock } = dependencies;
  const nowMs = clock.now();
  const setTime = (timeMs: number) => {
    clock.offsetMs = timeMs - Date.now();
  };
  await resetDemoData(server.database, config.STORAGE_DIRECTORY);

  setTime(nowMs - 7 * DAY_MS);
  const context = { ...(await createDemoActors(dependencies)), nowMs, setTime };
  await context.driverApi(routes.updateDriver, { body: DEMO_DRIVER_PROFILE });
  await seedLinks(context);
  await seedFinishedDeliveries(context);
  await seedOpenDeliveries(context);
  await context.driverApi(routes.deleteSession, {});
  await server.jobs.runQueuedJobs();

  clock.offsetMs = 0;
  return Object.values(context.sellers).map(({ api, ...seller }) => seller);
}
