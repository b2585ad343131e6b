import type { Delivery } from '@yacht-delivery/contract';
import { searchItems } from '../search-items.ts';

type SearchableDelivery = Pick<Delivery, 'yachtName' | 'berth' | 'marina' | 'orderRef'>;

/** The deliveries that contain every word of `query` in their yacht, berth, marina or reference. */
export function searchDeliveries<Item extends SearchableDelivery>(
  deliveries: readonly Item[],
  query: string,
): readonly Item[] {
  return searchItems(deliveries, query, (item) => [
    item.yachtName,
    item.berth,
    item.marina,
    item.orderRef,
  ]);
}
