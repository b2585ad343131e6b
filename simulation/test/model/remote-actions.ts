import { isFinalState, routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../server/src/time.ts';
import { buildProof } from '../../../server/test/factories.ts';
import { ignoreRefusal, selectByIndex } from './model.ts';

const selectRole = (index) => (index % 2 === 0 ? 'seller' : 'crew');

/** Prefers the delivery that the driver is on the way to, where a change has the most effects. */
function selectDelivery({ deliveries, model }, index) {
  const tripDelivery = deliveries.find(({ id }) => model.possibleTripDeliveryIds.has(id));
  return (index % 3 > 0 && tripDelivery) || selectByIndex(deliveries, index);
}

export async function assignDelivery({ harness, sellers, deliveries }, { index }) {
  // Distinct windows give the snapshot an order that does not depend on random ids.
  const windowStart = harness.server.clock.getTimestamp(HOUR_MS + deliveries.length * 1000);
  const seller = selectByIndex(sellers, index);
  const delivery = await ignoreRefusal(harness.assignDelivery(seller, { windowStart }));
  if (delivery) deliveries.push(delivery);
}

async function cancelDelivery(run, { index }) {
  const delivery = selectDelivery(run, index);
  const isTracked = run.phone.account?.tracking.get()?.deliveryId === delivery.id;
  const result = await ignoreRefusal(delivery.cancel());
  if (result && isTracked) run.count('cancellations during a trip');
}

async function removeLink(run, { index }) {
  const { seller } = selectDelivery(run, index);
  run.model.removedSellerIds.add(seller.id);
  if (await ignoreRefusal(seller.setLinkStatus('removed'))) run.count('links removed');
}

async function changeDestination(run, { index }) {
  const body = { berth: `C${run.stepIndex}`, berthLat: 43.588, berthLng: 7.129 };
  const request = selectDelivery(run, index).changeDestination(selectRole(index), body);
  if (await ignoreRefusal(request)) run.count('destination changes');
}

async function editOrder(run, { index }) {
  const orderLines = [{ name: 'Ice', quantity: 1 + run.stepIndex, unit: 'kg' }];
  await ignoreRefusal(selectDelivery(run, index).edit({ orderLines }));
}

async function sendRemoteMessage(run, { index }) {
  const delivery = selectDelivery(run, index);
  await ignoreRefusal(delivery.sendMessage(selectRole(index), `Remote ${run.stepIndex}`));
}

/** Revokes the phone's session. The other phone then does nothing, starts a trip or hands over. */
async function signInOnOtherPhone({ harness, deliveries, model, count }, { index }) {
  const { clock } = harness.server;
  const driver = await ignoreRefusal(harness.signInOnOtherPhone());
  if (!driver) return;
  count('sessions revoked');
  const snapshot = await driver.api(routes.getSnapshot, {});
  const isOpen = ({ id }) =>
    snapshot.deliveries.some((listed) => listed.id === id && !isFinalState(listed.state));
  const openDeliveries = deliveries.filter(isOpen);
  if (openDeliveries.length === 0) return;
  const { id } = selectDelivery({ deliveries: openDeliveries, model }, index);
  if (index % 3 === 1) {
    const body = { id: randomUUID(), deliveryId: id, startedAt: clock.getTimestamp() };
    await ignoreRefusal(driver.api(routes.startTrip, { body }));
  } else if (index % 3 === 2) {
    const body = buildProof(clock);
    model.otherPhoneProofIds.add(body.id);
    await driver.api(routes.submitProof, { params: { id }, body });
  }
}

async function deliverPushes({ harness, count }) {
  count('pushes delivered', (await harness.deliverPushes()).length);
}

export const REMOTE_ACTIONS = {
  assignDelivery: { weight: 3, perform: assignDelivery },
  cancelDelivery: { weight: 3, perform: cancelDelivery },
  removeLink: { weight: 2, perform: removeLink },
  changeDestination: { weight: 3, perform: changeDestination },
  editOrder: { weight: 1, perform: editOrder },
  sendRemoteMessage: { weight: 3, perform: sendRemoteMessage },
  signInOnOtherPhone: { weight: 2, perform: signInOnOtherPhone },
  deliverPushes: { weight: 2, perform: deliverPushes },
};
