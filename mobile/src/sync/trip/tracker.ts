import { findOpenTrip, getTripDeadlineMs, type LocationStatus } from '@yacht-delivery/contract';
import { Mutex } from 'async-mutex';
import type { LocationFix, LocationPermission } from '../../device/location.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { DeliveryViews } from '../cache/delivery-views.ts';
import type { StateChange } from '../outbox/outbox-item.ts';
import type { Outbox } from '../outbox/outbox.ts';
import { createStore, type Store } from '../store.ts';
import type { LocalTripStore } from './local-trip.ts';
import {
  convertFix,
  getLocationStatus,
  hasReachedDestination,
  selectLatestPosition,
  shouldRecordPing,
  type Position,
} from './location-rules.ts';
import type { LocationUpdates } from './location-updates.ts';

/** The trip that this phone is tracking. */
export interface Tracking {
  tripId: string;
  deliveryId: string;
  startedAt: string;
  /** The latest accurate fix, which can be newer than the latest ping. */
  position: Position | null;
  locationStatus: LocationStatus;
}

interface TrackerDependencies {
  localTrip: LocalTripStore;
  deliveries: Store<DeliveryViews>;
  outbox: Outbox;
  locationUpdates: LocationUpdates;
  serverClock: ServerClock;
  getPermission: () => LocationPermission;
  createUuid: () => string;
  signal: AbortSignal;
  reportError: (error: unknown) => void;
}

export type Tracker = ReturnType<typeof createTracker>;

/** Records pings exactly while the local trip is open in `deliveries`. */
export function createTracker(dependencies: TrackerDependencies) {
  const { localTrip, deliveries, outbox, locationUpdates, serverClock, reportError } = dependencies;
  const tracking = createStore<Tracking | null>(null);
  const mutex = new Mutex();
  /** The status in the latest queued update, so that a rejected update is not queued in a loop. */
  let queuedStatus: LocationStatus | undefined;

  function findActiveTrip() {
    const local = localTrip.get();
    const delivery = local && deliveries.get().get(local.deliveryId);
    const trip = delivery && findOpenTrip(delivery);
    return local && delivery && trip?.id === local.tripId ? { local, delivery, trip } : null;
  }
  type ActiveTrip = NonNullable<ReturnType<typeof findActiveTrip>>;

  const enqueueChange = ({ delivery }: ActiveTrip, payload: StateChange) =>
    outbox.enqueue(delivery.id, { kind: 'stateChange', payload });

  async function stopTracking(): Promise<void> {
    tracking.set(null);
    await Promise.all([locationUpdates.stop(), localTrip.get() && localTrip.publish(null)]);
  }

  async function publishTracking(active: ActiveTrip, newPosition?: Position): Promise<void> {
    const { local, trip } = active;
    const previous = tracking.get()?.tripId === trip.id ? tracking.get() : null;
    const timeMs = serverClock.getTimeMs();
    const knownPosition = previous ? previous.position : local.lastPing;
    const position = newPosition
      ? selectLatestPosition(knownPosition, newPosition, timeMs)
      : knownPosition;
    const locationStatus = getLocationStatus(dependencies.getPermission(), position, timeMs);

    const { id: tripId, startedAt } = trip;
    if (previous?.position !== position || previous.locationStatus !== locationStatus) {
      tracking.set({ tripId, deliveryId: local.deliveryId, startedAt, position, locationStatus });
      queuedStatus = undefined;
    }
    if (locationStatus === trip.locationStatus || locationStatus === queuedStatus) return;
    await enqueueChange(active, { type: 'updateTrip', tripId, body: { locationStatus } });
    queuedStatus = locationStatus;
  }

  /** Makes location updates, `tracking` and the reported status match the deliveries. */
  async function reconcile(): Promise<void> {
    if (dependencies.signal.aborted) return;
    const active = findActiveTrip();
    if (!active) return stopTracking();

    const deadlineMs = getTripDeadlineMs(active.trip);
    if (serverClock.getTimeMs() >= deadlineMs) {
      const body = { endedAt: new Date(deadlineMs).toISOString(), endReason: 'timeout' } as const;
      const change = { type: 'endTrip', tripId: active.trip.id, body } as const;
      await enqueueChange(active, change).finally(stopTracking);
      return;
    }
    await publishTracking(active).catch(reportError);
    await locationUpdates.start(dependencies.getPermission());
  }

  /** Resolves to the fix's position, or to null when the fix is not usable. */
  async function recordFix(fix: LocationFix): Promise<Position | null> {
    const active = findActiveTrip();
    if (!active) return null;
    const { local, delivery, trip } = active;
    const recordedAtMs = serverClock.convertPhoneTimeMs(fix.timestampMs);
    const position = convertFix(fix, { recordedAtMs, tripStartedAt: trip.startedAt });
    if (!position || recordedAtMs >= getTripDeadlineMs(trip)) return null;

    if (shouldRecordPing(position, local.lastPing)) {
      const lastPing = { id: dependencies.createUuid(), ...position };
      await outbox.enqueuePing(delivery.id, trip.id, lastPing);
      await localTrip.publish({ ...local, lastPing }).catch(reportError);
    }
    if (trip.arrivedAt === null && hasReachedDestination(position, delivery)) {
      const body = { arrivedAt: position.recordedAt };
      await enqueueChange(active, { type: 'updateTrip', tripId: trip.id, body });
    }
    return position;
  }

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    // An event outside a trip shows that updates are still running.
    if (!findActiveTrip()) locationUpdates.invalidateState();
    let newestPosition: Position | null = null;
    for (const fix of [...fixes].sort((first, second) => first.timestampMs - second.timestampMs)) {
      newestPosition = (await recordFix(fix)) ?? newestPosition;
    }
    const active = findActiveTrip();
    if (active && newestPosition) await publishTracking(active, newestPosition);
  }

  /** Runs `command` with no fix or other command interleaved, then reconciles. */
  function runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => command().finally(() => reconcile().catch(reportError)));
  }

  return {
    tracking: tracking as Store<Tracking | null>,
    runCommand,
    reconcile: () => mutex.runExclusive(reconcile).catch(reportError),
    recordFixes: (fixes: LocationFix[]) => runCommand(() => recordFixes(fixes)),
    /** Stops tracking and leaves the trip open, for when the session ends. */
    abandonTrip: () => mutex.runExclusive(stopTracking),
  };
}
