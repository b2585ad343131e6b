import { HOUR_MS, MINUTE_MS } from '../../../server/src/time.ts';
import { NETWORK_FAULTS } from '../support/network-faults.ts';
import { ROAD_POSITION } from '../support/phone.ts';
import { flushPromises } from '../support/transport.ts';
import { selectByIndex } from './model.ts';
import { checkStep } from './step-checks.ts';

/** About 110 m, so that every fix is far enough from the previous one to become a ping. */
const LATITUDE_STEP = 0.001;

/** Events arrive even when updates are stopped, as late ones do on a phone. */
async function drive(run, { index }) {
  const { harness, phone, model } = run;
  for (let fixIndex = 0; fixIndex <= index % 3; fixIndex++) {
    await harness.advanceClocks(2000);
    const lat = ROAD_POSITION.lat + model.fixes.size * LATITUDE_STEP;
    const views = [...(phone.account?.deliveries.get().values() ?? [])];
    const isDuringTrip = phone.runtime
      ? views.some(({ id, state }) => state === 'en_route' && model.possibleTripDeliveryIds.has(id))
      : model.possibleTripDeliveryIds.size > 0;
    model.fixes.set(lat, { timeMs: harness.server.clock.now(), isDuringTrip });
    if (!isDuringTrip) run.count('fixes outside a trip');
    if (isDuringTrip && !phone.runtime) run.count('launches by the location task');
    void phone.device.location.emitLateFixes([{ lat, lng: 7.128 }]);
    await flushPromises();
    checkStep(run);
  }
}

async function expireTrips({ harness, model }, { index }) {
  // 49 hours also close the chat of a completed delivery.
  harness.skipTime(selectByIndex([13, 13, 49], index) * HOUR_MS);
  model.trackedTripId = null;
  if (index % 4 === 0) return;
  await harness.server.jobs.handlers['end-timed-out-trips'](null);
  await harness.server.jobs.handlers['delete-expired-rows'](null);
}

function jumpClock({ phone, model, count }, { index }) {
  const jumpMs = selectByIndex([-14, -3, -0.05, 0.05, 3, 14], index) * HOUR_MS;
  phone.clock.setTimeMs(phone.clock.getTimeMs() + jumpMs);
  model.hasClockJumped = true;
  model.trackedTripId = null;
  count('clock jumps');
}

/** Affects the next one to six requests. Half of the faults let reads through. */
function injectNetworkFault(faultName) {
  return ({ phone, count }, { index }) => {
    let remainingCount = 1 + (Math.floor(index / 2) % 6);
    phone.device.network.setInterceptor((request, forward) => {
      if (remainingCount === 0 || (index % 2 === 0 && request.method === 'GET')) return forward();
      remainingCount -= 1;
      count(`network fault: ${faultName}`);
      return NETWORK_FAULTS[faultName](request, forward);
    });
  };
}

/** Lets up to five writes through, then replaces the next `faultCount` writes with `fault`. */
function injectWriteFault(phone, index, faultCount, fault) {
  let writeIndex = -(index % 6);
  phone.setWriteInterceptor((_key, write) => {
    const isFaulty = writeIndex >= 0 && writeIndex < faultCount;
    writeIndex += 1;
    return isFaulty ? fault(write) : write();
  });
}

function killAtWrite({ phone, count }, { index }) {
  injectWriteFault(phone, index, 1, async (write) => {
    const isWriteApplied = index >= 6;
    count(isWriteApplied ? 'kills just after a write' : 'kills just before a write');
    phone.killApp();
    if (isWriteApplied) await write();
  });
}

function failWrites({ phone, model, count }, { index }) {
  injectWriteFault(phone, index, index >= 6 ? 4 : 1, async () => {
    model.hasWriteFailed = true;
    count('failed writes');
    throw new Error('Injected fault: failed write');
  });
}

async function restartServer({ harness, count }) {
  await harness.server.restart();
  count('server restarts');
}

function togglePermission({ phone }) {
  const permission = phone.device.location.foregroundPermission;
  permission.setStatus(permission.getStatus() === 'granted' ? 'denied' : 'granted');
}

export const ENVIRONMENT_ACTIONS = {
  drive: { weight: 10, perform: drive },
  wait: {
    weight: 4,
    perform: ({ harness }, { index }) =>
      harness.advanceTime(selectByIndex([5, 15, 40], index) * 1000),
  },
  stallNetwork: { weight: 2, perform: ({ harness }) => harness.advanceClocks(35_000) },
  expireAccessToken: { weight: 2, perform: ({ harness }) => harness.skipTime(16 * MINUTE_MS) },
  expireTrips: { weight: 3, perform: expireTrips },
  goOffline: { weight: 4, perform: ({ phone }) => phone.device.network.setAirplaneMode(true) },
  goOnline: { weight: 7, perform: ({ phone }) => phone.device.network.setAirplaneMode(false) },
  leaveApp: { weight: 2, perform: ({ phone }) => phone.device.appState.setActive(false) },
  killApp: { weight: 2, perform: ({ phone }) => phone.killApp() },
  killAtWrite: { weight: 9, perform: killAtWrite },
  failWrites: { weight: 5, perform: failWrites },
  jumpClock: { weight: 4, perform: jumpClock },
  togglePermission: { weight: 1, perform: togglePermission },
  makeSocketHalfOpen: {
    weight: 1,
    perform: ({ phone }) => phone.device.network.makeSocketsHalfOpen(),
  },
  restartServer: { weight: 1, perform: restartServer },
  ...Object.fromEntries(
    Object.keys(NETWORK_FAULTS).map((faultName) => [
      faultName,
      { weight: faultName === 'lostResponse' ? 5 : 2, perform: injectNetworkFault(faultName) },
    ]),
  ),
};
