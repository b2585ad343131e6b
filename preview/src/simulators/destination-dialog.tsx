import { destinationUpdateSchema, routes, type Delivery } from '@yacht-delivery/contract';
import { Button } from '../components/button.tsx';
import { Dialog } from '../components/dialog.tsx';
import { Form, type FormValues } from '../components/form.tsx';
import type { Caller } from './caller.ts';
import { DestinationFields, readDestination } from './destination-fields.tsx';

interface DestinationDialogProps {
  caller: Caller;
  delivery: Delivery;
  onClose: () => void;
}

export function DestinationDialog({ caller, delivery, onClose }: DestinationDialogProps) {
  const canChangeMarina = caller.role === 'seller';

  async function moveDelivery(values: FormValues) {
    const marina = canChangeMarina ? values.getText('marina') : undefined;
    const body = destinationUpdateSchema.parse({ ...readDestination(values), marina });
    await caller.api(routes.updateDestination, { params: { id: delivery.id }, body });
    onClose();
  }

  return (
    <Dialog title={`Move ${delivery.yachtName}`} onClose={onClose}>
      <Form onSubmit={moveDelivery}>
        <DestinationFields initialDestination={delivery} canChangeMarina={canChangeMarina} />
        <Button type="submit" variant="primary">
          Tell the driver
        </Button>
      </Form>
    </Dialog>
  );
}
