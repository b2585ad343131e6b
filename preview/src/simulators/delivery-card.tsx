import { useMutation } from '@tanstack/react-query';
import { isFinalState, routes, type Delivery } from '@yacht-delivery/contract';
import Ban from 'lucide-react-native/icons/ban';
import FileCheck from 'lucide-react-native/icons/file-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { Pill } from '../components/pill.tsx';
import type { Caller } from './caller.ts';
import { DeliveryFacts } from './delivery-facts.tsx';
import { DestinationDialog } from './destination-dialog.tsx';
import { EditDeliveryDialog } from './edit-delivery-dialog.tsx';
import { formatDestination, STATE_PILLS } from './labels.ts';
import { ProofDialog } from './proof-dialog.tsx';

const DIALOGS = { move: DestinationDialog, edit: EditDeliveryDialog, proof: ProofDialog };

/** One delivery as `caller` reads it, with the actions that its role allows. */
export function DeliveryCard({ caller, delivery }: { caller: Caller; delivery: Delivery }) {
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const cancellation = useMutation({
    mutationFn: () => caller.api(routes.cancelDelivery, { params: { id: delivery.id } }),
  });
  const OpenDialog = dialogName && DIALOGS[dialogName];
  const { proof, state } = delivery;
  const isOpen = !isFinalState(state);

  return (
    <Card title={delivery.yachtName} action={<Pill {...STATE_PILLS[state]} />}>
      <p className="subtitle">{`${formatDestination(delivery)} · ${delivery.orderRef}`}</p>
      <DeliveryFacts delivery={delivery} />
      <div className="actions">
        {isOpen && (
          <Button icon={MapPin} onClick={() => setDialogName('move')}>
            Move
          </Button>
        )}
        {isOpen && caller.role === 'seller' && (
          <>
            <Button icon={Pencil} onClick={() => setDialogName('edit')}>
              Edit
            </Button>
            <Button icon={Ban} variant="danger" onClick={() => cancellation.mutate()}>
              Cancel order
            </Button>
          </>
        )}
        {proof && (
          <Button icon={FileCheck} variant="primary" onClick={() => setDialogName('proof')}>
            Open proof
          </Button>
        )}
        {proof?.isAfterCancellation && (
          <Pill tone="warning" label="Handed over after cancellation" />
        )}
        {!!proof?.discrepancyCount && <Pill tone="warning" label="Not as ordered" />}
      </div>
      <ErrorNotice error={cancellation.error} />
      {OpenDialog && <OpenDialog {...{ caller, delivery }} onClose={() => setDialogName(null)} />}
    </Card>
  );
}
