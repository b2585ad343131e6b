import { ApiError } from '@yacht-delivery/contract';
import { expect } from 'vitest';
import { flushPromises } from '../support/transport.ts';

/** What the driver did and was told. The checks compare the phone and the server with it. */
export function createModel() {
  return {
    /** The deliveries whose trip the driver may have open. A kill leaves a command's effect unknown. */
    possibleTripDeliveryIds: new Set(),
    /** The trip that must be tracked for as long as the phone shows it open. */
    trackedTripId: null,
    /** By proof id: `{deliveryId, signedName, photoWidth, isConfirmed}`. */
    proofs: new Map(),
    /** In the order written: `{deliveryId, body, isQueued, hasFailed, isDiscarded}`. */
    messages: [],
    /** By latitude, which is unique: `{timeMs, isDuringTrip, tripId}`. `tripId` is set once queued. */
    fixes: new Map(),
    removedSellerIds: new Set(),
    otherPhoneProofIds: new Set(),
    hasClockJumped: false,
    hasWriteFailed: false,
  };
}

/** Resolves to `{status, value}`, with status `resolved`, `rejected` or `killed`. */
export async function runCommand({ phone }, command) {
  let outcome = { status: 'killed' };
  command().then(
    (value) => (outcome = { status: 'resolved', value }),
    (error) => {
      outcome = { status: 'rejected' };
      phone.device.reportError(error);
    },
  );
  await flushPromises();
  if (phone.runtime) expect(outcome.status, 'a command awaits no request').not.toBe('killed');
  return outcome;
}

/** Resolves to undefined when the server refuses a request that the current state does not allow. */
export function ignoreRefusal(request) {
  return request.catch((error) => {
    if (!(error instanceof ApiError) || ![409, 429].includes(error.status)) throw error;
  });
}

export function selectByIndex(values, index) {
  return values[index % values.length];
}
