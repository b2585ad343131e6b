import { routes } from '@yacht-delivery/contract';
import { DRIVER_PROFILE } from '../../automation/sample-data.ts';
import { defineScene } from '../define-scene.ts';
import { openDelivery } from '../steps/delivery-steps.ts';

defineScene('complete', {
  isMain: true,
  async drive(context) {
    await openDelivery(context, context.day.aurora, '/gate-card');
    await context.waitForText(DRIVER_PROFILE.numberPlate);
  },
});

defineScene('profile missing', {
  prepareData: ({ fixture }) =>
    fixture.driverApi(routes.updateDriver, { body: { displayName: '', numberPlate: null } }),
  async drive(context) {
    await openDelivery(context, context.day.aurora, '/gate-card');
    await context.waitForText(context.t('deliveries:gateCard.editProfile'));
  },
});
