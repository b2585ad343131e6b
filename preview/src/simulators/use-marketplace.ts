import { useQueries } from '@tanstack/react-query';
import { isFinalState, routes, type Delivery } from '@yacht-delivery/contract';
import { useState } from 'react';
import type { DevCredentials } from '../../../server/dev/dev-route-definitions.ts';
import { createClient, fetchAllPages } from './caller.ts';

export type DemoSeller = DevCredentials['sellers'][number];
export type Marketplace = ReturnType<typeof useMarketplace>;

/** Open deliveries first, each group by the start of its window. */
function compareDeliveries(first: Delivery, second: Delivery): number {
  return (
    Number(isFinalState(first.state)) - Number(isFinalState(second.state)) ||
    Date.parse(first.windowStart) - Date.parse(second.windowStart)
  );
}

/** Every demo store's deliveries, and the selection. A trip that starts selects its delivery. */
export function useMarketplace(sellers: DemoSeller[]) {
  const results = useQueries({
    queries: sellers.map(({ apiKey }) => ({
      queryKey: [apiKey, 'deliveries'],
      queryFn: () =>
        fetchAllPages((query) => createClient(apiKey)(routes.listDeliveries, { query })),
    })),
  });
  const allDeliveries = results.flatMap(({ data }) => data ?? []).sort(compareDeliveries);
  const runningDelivery = allDeliveries.find(({ state }) => state === 'en_route');

  const [selection, setSelection] = useState<{ sellerId?: string; id?: string }>({});
  const [followedId, setFollowedId] = useState<string>();
  if (runningDelivery?.id !== followedId) {
    setFollowedId(runningDelivery?.id);
    if (runningDelivery) setSelection(runningDelivery);
  }

  const seller = sellers.find(({ id }) => id === selection.sellerId) ?? sellers[0];
  const deliveries = allDeliveries.filter(({ sellerId }) => sellerId === seller?.id);
  const delivery = deliveries.find(({ id }) => id === selection.id) ?? deliveries[0];
  // Without this, a default selection would move to the next delivery when its own completes.
  if (delivery && !selection.id) setSelection(delivery);

  return {
    sellers,
    seller,
    deliveries,
    delivery,
    runningDelivery,
    error: results.find(({ error }) => error)?.error ?? null,
    selectSeller: (sellerId: string) => setSelection({ sellerId }),
    selectDelivery: (selected: Delivery) => setSelection(selected),
  };
}
