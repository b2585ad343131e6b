import type { Delivery } from '@yacht-delivery/contract';
import type { SceneContext } from '../define-scene.ts';

/** Opens Delivery detail or one of the delivery's other screens, once the list has loaded. */
export async function openDelivery(context: SceneContext, { id }: Delivery, subpath = '') {
  await context.waitForText(context.day.sirocco.yachtName);
  await context.phone.openPath(`/deliveries/${id}${subpath}`);
}

/** Answers the matching requests with an error in the API's format. */
export function rejectRequests({ page }: SceneContext, url: string, status: number, code: string) {
  const json = { error: { code, message: `Rejected with ${code} by the scene` } };
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(url, (route) => route.fulfill({ status, headers, json }));
}

/** Starts the trip without leaving the current screen. */
export function startTripInPlace({ page }: SceneContext, { id }: Delivery) {
  return page.evaluate(async (deliveryId) => {
    const session = window.phone.runtime.session.get();
    if (session.status === 'signedIn') await session.account.startTrip(deliveryId);
  }, id);
}
