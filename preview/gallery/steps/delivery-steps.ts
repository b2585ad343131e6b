import type { Delivery } from '@yacht-delivery/contract';
import type { SceneContext } from '../define-scene.ts';

/** Opens Delivery detail or one of the delivery's other screens, once the list has loaded. */
export async function openDelivery(context: SceneContext, { id }: Delivery, subpath = '') {
  await context.waitForText(context.day.sirocco.yachtName);
  await context.phone.openPath(`/deliveries/${id}${subpath}`);
}

/** Starts the trip without leaving the current screen. */
export function startTripOnCurrentScreen({ page }: SceneContext, { id }: Delivery) {
  return page.evaluate(async (deliveryId) => {
    const session = window.phone.runtime.session.get();
    if (session.status === 'signedIn') await session.account.startTrip(deliveryId);
  }, id);
}

export const LOCATION_BLOCKED = {
  foregroundLocationPermission: 'blocked',
  backgroundLocationPermission: 'blocked',
} as const;
