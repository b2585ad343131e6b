import {
  deliveryCreationSchema,
  routes,
  type Delivery,
  type SellerLink,
} from '@yacht-delivery/contract';
import { Button } from '../components/button.tsx';
import { Dialog } from '../components/dialog.tsx';
import { Field, Form, type FormValues } from '../components/form.tsx';
import { MARINA_TIME_ZONE } from '../map/marinas.ts';
import type { Caller } from './caller.ts';
import { DestinationFields, readDestination } from './destination-fields.tsx';
import { OrderFields, readOrder } from './order-fields.tsx';

interface CreateDeliveryDialogProps {
  caller: Caller;
  assignableLinks: SellerLink[];
  onCreated: (delivery: Delivery) => void;
  onClose: () => void;
}

export function CreateDeliveryDialog(props: CreateDeliveryDialogProps) {
  const { caller, assignableLinks, onCreated, onClose } = props;

  async function createDelivery(values: FormValues) {
    const body = deliveryCreationSchema.parse({
      ...readOrder(values, MARINA_TIME_ZONE),
      ...readDestination(values),
      driverId: values.getText('driverId'),
      orderRef: values.getText('orderRef'),
      marina: values.getText('marina'),
      timeZone: MARINA_TIME_ZONE,
    });
    onCreated(await caller.api(routes.createDelivery, { body }));
    onClose();
  }

  return (
    <Dialog title="New delivery" onClose={onClose}>
      <Form onSubmit={createDelivery}>
        <div className="fields">
          <label className="field">
            <span>Driver</span>
            <select name="driverId">
              {assignableLinks.map(({ driverId, driverEmail }) => (
                <option key={driverId} value={driverId}>
                  {driverEmail}
                </option>
              ))}
            </select>
          </label>
          <Field name="orderRef" label="Order reference" />
        </div>
        <OrderFields timeZone={MARINA_TIME_ZONE} />
        <DestinationFields canChangeMarina />
        <Button type="submit" variant="primary">
          Create delivery
        </Button>
      </Form>
    </Dialog>
  );
}
