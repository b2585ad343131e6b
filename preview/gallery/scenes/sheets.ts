import { defineScene } from '../define-scene.ts';
import { openNameStep, openPhotoReview, requestTrip, startTrip } from '../steps/trip.ts';

defineScene('location explanation', {
  isMain: true,
  phoneState: { backgroundLocationPermission: 'undetermined' },
  async drive(context) {
    await requestTrip(context, context.day.aurora);
    await context.waitForText(context.t('trip:disclosure.title'));
  },
});

defineScene('while using warning', {
  phoneState: { backgroundLocationPermission: 'undetermined' },
  async drive(context) {
    await requestTrip(context, context.day.aurora);
    await context.tap(context.t('common:notNow'));
    await context.waitForText(context.t('trip:whileUsing.title'));
  },
});

defineScene('second trip', {
  isMain: true,
  async drive(context) {
    await startTrip(context);
    await requestTrip(context, context.day.blueHorizon);
    await context.waitForText(context.t('trip:secondTrip.title'));
  },
});

defineScene('map app chooser', {
  async drive(context) {
    await startTrip(context);
    await context.tap(context.t('trip:actions.navigate'));
    await context.waitForText(context.t('trip:navigate.title'));
  },
});

defineScene('ETA', {
  async drive(context) {
    await startTrip(context);
    await context.tap(context.t('trip:actions.sendEta'));
    await context.waitForText(context.t('trip:eta.title'));
  },
});

defineScene('pause', {
  async drive(context) {
    await startTrip(context);
    await context.tap(context.t('trip:actions.pause'));
    await context.waitForText(context.t('trip:pause.title'));
  },
});

defineScene('could not deliver', {
  async drive(context) {
    const { page, t, tap } = context;
    await startTrip(context);
    await tap(t('trip:actions.reportFailure'));
    await tap(t('trip:failure.reasons.recipient_absent'));
    await page.getByRole('textbox').fill('Rang twice, passerelle raised');
    await page.getByRole('textbox').blur();
  },
});

defineScene('trip start not saved', {
  async drive(context) {
    const { day, phone, t, tap, waitForText } = context;
    await phone.openPath(`/deliveries/${day.aurora.id}`);
    await waitForText(t('deliveries:detail.startTrip'));
    await phone.evaluateOnDevice((device) => device.keyValueStorage.setFailingWrites(true));
    await tap(t('deliveries:detail.startTrip'));
    await waitForText(t('trip:saveFailed.start'));
  },
});

defineScene('discard draft', {
  async drive(context) {
    await openPhotoReview(context);
    await context.tap(context.t('common:close'));
    await context.waitForText(context.t('handover:discard.title'));
  },
});

defineScene('cancelled during Hand over', {
  async drive(context) {
    await openNameStep(context);
    await context.fixture.cancelDelivery(context.day.aurora);
    await context.waitForText(context.t('handover:cancelled.title'));
  },
});
