import { routes } from '@yacht-delivery/contract';
import type { PrincipalOf } from '../auth/principal.ts';
import type { RunTransaction, TransactionContext } from '../database/transaction.ts';
import { changeDelivery } from '../deliveries/change-delivery.ts';
import { lockDeliveryAs, type DeliveryRecord } from '../deliveries/delivery-access.ts';
import { getDelivery } from '../deliveries/delivery-queries.ts';
import { createNotFoundError } from '../http/http-error.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import { endTrip } from './end-trip.ts';
import { startTrip } from './start-trip.ts';
import { findTrip, type TripRow } from './trip-queries.ts';
import { updateTrip } from './update-trip.ts';

async function lockTrip(
  context: TransactionContext,
  driver: PrincipalOf<'driver'>,
  tripId: string,
): Promise<{ delivery: DeliveryRecord; trip: TripRow }> {
  async function getOwnTrip() {
    const trip = await findTrip(context.transaction, tripId);
    if (trip?.driverId !== driver.id) throw createNotFoundError('Trip', tripId);
    return trip;
  }
  const { deliveryId } = await getOwnTrip();
  const delivery = await lockDeliveryAs(context, driver, deliveryId);
  // The trip can have changed while this transaction waited for the lock.
  return { delivery, trip: await getOwnTrip() };
}

export function registerTripRoutes(
  registerRoute: RegisterRoute,
  { runTransaction }: { runTransaction: RunTransaction },
) {
  registerRoute(routes.startTrip, ({ principal, body }) =>
    changeDelivery(runTransaction, principal, body.deliveryId, (context, delivery) =>
      startTrip(context, delivery, body),
    ),
  );

  registerRoute(routes.updateTrip, ({ principal, params, body }) =>
    runTransaction(async (context) => {
      const { delivery, trip } = await lockTrip(context, principal, params.id);
      await updateTrip(context, delivery, trip, body);
      return getDelivery(context.transaction, delivery.id);
    }),
  );

  registerRoute(routes.endTrip, ({ principal, params, body }) =>
    runTransaction(async (context) => {
      const { delivery, trip } = await lockTrip(context, principal, params.id);
      await endTrip(context, delivery, trip, body);
      return getDelivery(context.transaction, delivery.id);
    }),
  );
}
