import {
  findOpenTrip,
  getTripDeadlineMs,
  isFinalState,
  tripEndSchema,
  type FailureReason,
  type TripEnd,
} from '@yacht-delivery/contract';
import type { LocationPermission } from '../../device/location.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { DeliveryView, DeliveryViews } from '../cache/delivery-views.ts';
import { isRejectedTripStart, type StateChange } from '../outbox/outbox-item.ts';
import type { Outbox } from '../outbox/outbox.ts';
import type { Store } from '../store.ts';
import type { LocalTripStore } from './local-trip.ts';
import { getLocationStatus } from './location-rules.ts';
import type { Tracker } from './tracker.ts';

/** `tripInProgress`: another delivery, or this one from another phone, is en route. */
export type StartTripResult = 'started' | 'tripInProgress' | 'unavailable';

interface TripCommandDependencies {
  tracker: Tracker;
  localTrip: LocalTripStore;
  deliveries: Store<DeliveryViews>;
  outbox: Outbox;
  serverClock: ServerClock;
  /** Asks the system, because a permission can change while the app stays in the foreground. */
  readPermission: () => Promise<LocationPermission>;
  discardDraft: (deliveryId: string) => Promise<void>;
  createUuid: () => string;
  reportError: (error: unknown) => void;
}

export function findEnRouteDelivery(deliveries: DeliveryViews): DeliveryView | undefined {
  return [...deliveries.values()].find((delivery) => delivery.state === 'en_route');
}

/** Each command resolves once its item is stored, and rejects when storage fails. */
export function createTripCommands(dependencies: TripCommandDependencies) {
  const { tracker, localTrip, deliveries, outbox, serverClock } = dependencies;

  const enqueueChange = (deliveryId: string, payload: StateChange) =>
    outbox.enqueue(deliveryId, { kind: 'stateChange', payload });

  function findOpenTripId(deliveryId: string): string | undefined {
    const delivery = deliveries.get().get(deliveryId);
    return delivery && findOpenTrip(delivery)?.id;
  }

  async function endTrip(deliveryId: string, end: Omit<TripEnd, 'endedAt'>): Promise<void> {
    const tripId = findOpenTripId(deliveryId);
    if (!tripId) return;
    const body = tripEndSchema.parse({ ...end, endedAt: serverClock.getTimestamp() });
    await enqueueChange(deliveryId, { type: 'endTrip', tripId, body });
  }

  async function startTrip(deliveryId: string, shouldPause: boolean): Promise<StartTripResult> {
    const delivery = deliveries.get().get(deliveryId);
    if (!delivery || isFinalState(delivery.state)) return 'unavailable';
    const openTrip = findOpenTrip(delivery);
    const isRunning =
      openTrip !== undefined &&
      openTrip.id === localTrip.get()?.tripId &&
      serverClock.getTimeMs() < getTripDeadlineMs(openTrip);
    if (isRunning) return 'started';

    const enRouteDeliveries = [...deliveries.get().values()].filter((view) => view.sharingActive);
    if (enRouteDeliveries.length > 0 && !shouldPause) return 'tripInProgress';
    for (const { id } of enRouteDeliveries) await endTrip(id, { endReason: 'paused' });

    const tripId = dependencies.createUuid();
    const startedAt = serverClock.getTimestamp();
    const locationStatus = getLocationStatus(await dependencies.readPermission(), null, 0);
    // The item is the commit. A local trip without one is discarded by the tracker.
    await outbox.runPriorityWrite(() => localTrip.publish({ tripId, deliveryId, lastPing: null }));
    const body = { id: tripId, deliveryId, startedAt, locationStatus };
    await enqueueChange(deliveryId, { type: 'startTrip', tripId, body });

    const notices = outbox.items
      .get()
      .filter((item) => item.deliveryId === deliveryId && isRejectedTripStart(item));
    await outbox.remove(notices.map((item) => item.id)).catch(dependencies.reportError);
    return 'started';
  }

  async function sendEta(deliveryId: string, minutes: number): Promise<void> {
    const tripId = findOpenTripId(deliveryId);
    if (!tripId) return;
    const etaAt = new Date(serverClock.getTimeMs() + minutes * 60_000).toISOString();
    await enqueueChange(deliveryId, { type: 'updateTrip', tripId, body: { etaAt } });
  }

  return {
    /** Resolves after location updates start, so that a map app can open next. */
    startTrip: (deliveryId: string, { shouldPauseOpenTrip = false } = {}) =>
      tracker.runCommand(() => startTrip(deliveryId, shouldPauseOpenTrip)),
    pauseTrip: (deliveryId: string) =>
      tracker.runCommand(() => endTrip(deliveryId, { endReason: 'paused' })),
    reportFailedAttempt: async (
      deliveryId: string,
      failureReason: FailureReason,
      note?: string,
    ) => {
      await tracker.runCommand(() =>
        endTrip(deliveryId, { endReason: 'failed', failureReason, note }),
      );
      // A photo or signature from this attempt must not appear in the next one's proof.
      await dependencies.discardDraft(deliveryId).catch(dependencies.reportError);
    },
    sendEta: (deliveryId: string, minutes: number) =>
      tracker.runCommand(() => sendEta(deliveryId, minutes)),
    /** `destinationVersion` is the one on screen, so that a newer change stays flagged. */
    acknowledgeChanges: (deliveryId: string, destinationVersion: number) =>
      enqueueChange(deliveryId, { type: 'acknowledgeChanges', body: { destinationVersion } }),
  };
}
