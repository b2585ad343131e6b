import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { useAccount } from './use-account.ts';
import { useStoreSelector } from './use-store.ts';

/** Undefined when the delivery is not, or no longer, on this phone. */
export function useDelivery(deliveryId: string): DeliveryView | undefined {
  return useStoreSelector(useAccount().deliveries, (deliveries) => deliveries.get(deliveryId));
}
