import { useLocalSearchParams } from 'expo-router';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { useDelivery } from '../runtime/use-delivery.ts';

/** The delivery of the route's `id`, or undefined when it is not on this phone. */
export function useRouteDelivery(): DeliveryView | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useDelivery(id.toLowerCase());
}
