import { skipToken, useQuery } from '@tanstack/react-query';
import { routes, type Delivery } from '@yacht-delivery/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { useRef } from 'react';
import { useColorScheme } from 'react-native';
import type { MapHandle } from '../../../mobile/src/device/views.ts';
import { getBerthPoint, getGatePoint } from '../../../mobile/src/sync/geometry.ts';
import { Button } from '../components/button.tsx';
import { Column } from '../components/column.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { FakeMapView } from '../map/fake-map-view.tsx';
import { createCaller, createClient, type Caller } from './caller.ts';
import { ChatCard } from './chat-card.tsx';
import { DeliveryCard } from './delivery-card.tsx';
import { RealtimeSubscription } from './realtime-subscription.tsx';

function CrewMap({ delivery }: { delivery: Delivery }) {
  const gatePoint = getGatePoint(delivery);
  const mapRef = useRef<MapHandle>(null);
  return (
    <div className="crew-map">
      <FakeMapView
        ref={mapRef}
        berth={{ label: delivery.berth, ...getBerthPoint(delivery) }}
        gate={gatePoint && { label: 'Gate', ...gatePoint }}
        driver={delivery.latestPing}
        padding={{ top: 0, bottom: 0 }}
        colorScheme={useColorScheme() === 'dark' ? 'dark' : 'light'}
        onLoad={() => undefined}
      />
      <Button icon={LocateFixed} aria-label="Recenter" onClick={() => mapRef.current?.recenter()} />
    </div>
  );
}

function CrewDelivery({ caller, id }: { caller: Caller; id: string }) {
  const { data: delivery, error } = useQuery({
    queryKey: [caller.token, 'delivery'],
    queryFn: () => caller.api(routes.getDelivery, { params: { id } }),
  });
  return (
    <>
      <RealtimeSubscription token={caller.token} topic={`delivery:${id}`} />
      <ErrorNotice error={error} />
      {delivery && (
        <>
          <CrewMap delivery={delivery} />
          <DeliveryCard caller={caller} delivery={delivery} />
          <ChatCard caller={caller} delivery={delivery} />
        </>
      )}
    </>
  );
}

/** The seller's key only issues the crew token. Everything shown is read with that token. */
export function CrewSimulator({
  sellerApiKey,
  deliveryId,
}: {
  sellerApiKey: string;
  deliveryId?: string;
}) {
  const { data: crewToken, error } = useQuery({
    queryKey: ['crew-token', deliveryId],
    queryFn: deliveryId
      ? () =>
          createClient(sellerApiKey)(routes.createCrewToken, {
            params: { id: deliveryId },
            body: {},
          })
      : skipToken,
    staleTime: 'static',
  });
  return (
    <Column title="Crew" icon={Sailboat}>
      <ErrorNotice error={error} />
      {!deliveryId && <p className="muted">The crew of the selected delivery appears here.</p>}
      {deliveryId && crewToken && (
        <CrewDelivery
          key={deliveryId}
          caller={createCaller('crew', crewToken.token)}
          id={deliveryId}
        />
      )}
    </Column>
  );
}
