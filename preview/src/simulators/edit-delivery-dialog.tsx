import { deliveryUpdateSchema, routes, type Delivery } from '@yacht-delivery/contract';
import { Button } from '../components/button.tsx';
import { Dialog } from '../components/dialog.tsx';
import { Form, type FormValues } from '../components/form.tsx';
import type { Caller } from './caller.ts';
import { OrderFields, readOrder } from './order-fields.tsx';

interface EditDeliveryDialogProps {
  caller: Caller;
  delivery: Delivery;
  onClose: () => void;
}

export function EditDeliveryDialog({ caller, delivery, onClose }: EditDeliveryDialogProps) {
  async function updateDelivery(values: FormValues) {
    const body = deliveryUpdateSchema.parse(readOrder(values, delivery.timeZone));
    await caller.api(routes.updateDelivery, { params: { id: delivery.id }, body });
    onClose();
  }

  return (
    <Dialog title={`Edit order ${delivery.orderRef}`} onClose={onClose}>
      <Form onSubmit={updateDelivery}>
        <OrderFields delivery={delivery} timeZone={delivery.timeZone} />
        <Button type="submit" variant="primary">
          Save changes
        </Button>
      </Form>
    </Dialog>
  );
}
