import { useQuery } from '@tanstack/react-query';
import { routes } from '@yacht-delivery/contract';
import Store from 'lucide-react-native/icons/store';
import { Fragment } from 'react';
import { Column } from '../components/column.tsx';
import { Select } from '../components/controls.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { createCaller, fetchAllPages } from './caller.ts';
import { ChatCard } from './chat-card.tsx';
import { DeliveriesCard } from './deliveries-card.tsx';
import { DeliveryCard } from './delivery-card.tsx';
import { DriversCard } from './drivers-card.tsx';
import { RealtimeSubscription } from './realtime-subscription.tsx';
import type { DemoSeller, Marketplace } from './use-marketplace.ts';

interface SellerSimulatorProps {
  marketplace: Marketplace;
  seller: DemoSeller;
}

export function SellerSimulator({ marketplace, seller }: SellerSimulatorProps) {
  const { sellers, deliveries, delivery, selectSeller, selectDelivery } = marketplace;
  const caller = createCaller('seller', seller.apiKey);
  const { data: links = [], error } = useQuery({
    queryKey: [caller.token, 'links'],
    queryFn: () => fetchAllPages((query) => caller.api(routes.listLinks, { query })),
  });
  const storeSelect = (
    <Select
      label="Store"
      isLabelHidden
      value={seller.id}
      labelsByValue={Object.fromEntries(sellers.map(({ id, storeName }) => [id, storeName]))}
      onChange={selectSeller}
    />
  );

  return (
    <Column title="Seller" icon={Store} action={storeSelect}>
      {sellers.map(({ id, apiKey }) => (
        <RealtimeSubscription key={id} token={apiKey} topic={`seller:${id}`} />
      ))}
      <ErrorNotice error={marketplace.error ?? error} />
      <DeliveriesCard
        {...{ caller, links, deliveries }}
        selectedId={delivery?.id}
        onSelect={selectDelivery}
      />
      {delivery && (
        <Fragment key={delivery.id}>
          <RealtimeSubscription token={caller.token} topic={`delivery:${delivery.id}`} />
          <DeliveryCard caller={caller} delivery={delivery} />
          <ChatCard caller={caller} delivery={delivery} />
        </Fragment>
      )}
      <DriversCard key={seller.id} caller={caller} storeCode={seller.storeCode} links={links} />
    </Column>
  );
}
