import type { Delivery, SellerLink } from '@yacht-delivery/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { Pill } from '../components/pill.tsx';
import type { Caller } from './caller.ts';
import { CreateDeliveryDialog } from './create-delivery-dialog.tsx';
import { formatWindow, STATE_PILLS } from './labels.ts';

interface DeliveriesCardProps {
  caller: Caller;
  links: SellerLink[];
  deliveries: Delivery[];
  selectedId?: string;
  onSelect: (delivery: Delivery) => void;
}

export function DeliveriesCard(props: DeliveriesCardProps) {
  const { caller, links, deliveries, selectedId, onSelect } = props;
  const [isCreating, setIsCreating] = useState(false);
  const assignableLinks = links.filter(({ status }) => status === 'active' || status === 'pending');
  const createButton = (
    <Button icon={Plus} disabled={assignableLinks.length === 0} onClick={() => setIsCreating(true)}>
      New delivery
    </Button>
  );
  return (
    <Card title="Deliveries" action={createButton}>
      {deliveries.length === 0 && <p className="muted">Invite a driver, then create a delivery.</p>}
      <ul className="choices">
        {deliveries.map((delivery) => (
          <li key={delivery.id}>
            <button aria-pressed={delivery.id === selectedId} onClick={() => onSelect(delivery)}>
              <span className="grow">
                <b>{`${delivery.yachtName} · ${delivery.berth}`}</b>
                <span className="muted">{formatWindow(delivery)}</span>
              </span>
              <Pill {...STATE_PILLS[delivery.state]} />
            </button>
          </li>
        ))}
      </ul>
      {isCreating && (
        <CreateDeliveryDialog
          {...{ caller, assignableLinks }}
          onCreated={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Card>
  );
}
