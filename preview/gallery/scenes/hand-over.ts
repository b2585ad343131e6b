import { routes } from '@yacht-delivery/contract';
import { defineScene, type SceneContext } from '../define-scene.ts';
import {
  openCamera,
  openNameStep,
  openPhotoReview,
  openSignatureStep,
  signOnPad,
} from '../steps/trip.ts';

async function openShortLine(context: SceneContext) {
  const { t, tap } = context;
  await openNameStep(context);
  await tap(t('handover:lines.changeLabel'));
  await tap('Provence rosé');
  await tap(t('handover:line.decrease'));
  await tap(t('handover:line.reasons.damaged'));
}

defineScene('camera', {
  async drive(context) {
    await openCamera(context);
    await context.waitForText(context.t('handover:photo.title'));
  },
});

defineScene('camera denied', {
  phoneState: { cameraPermission: 'blocked' },
  async drive(context) {
    await openCamera(context);
    await context.waitForText(context.t('handover:camera.denied.title'));
  },
});

defineScene('camera failed', {
  phoneState: { isCameraWorking: false },
  async drive(context) {
    await openCamera(context);
    await context.waitForText(context.t('handover:camera.failed.title'));
  },
});

defineScene('photo review', { isMain: true, drive: openPhotoReview });

defineScene('recipient name', { drive: openNameStep });

defineScene('recipient name missing', {
  async drive(context) {
    await openNameStep(context);
    await context.page.getByRole('textbox').fill('');
    await context.tap(context.t('handover:name.continue'));
    await context.waitForText(context.t('handover:name.errors.empty'));
  },
});

defineScene('line quantity and reason', { drive: openShortLine });

defineScene('line discrepancies', {
  async drive(context) {
    await openShortLine(context);
    await context.tap(context.t('handover:line.save'));
    await context.waitForText(context.t('handover:lines.quantity', { delivered: 5, ordered: 6 }));
  },
});

defineScene('search in 1,000 lines', {
  async prepareData({ fixture, day }) {
    const orderLines = Array.from({ length: 1000 }, (_, index) => ({
      name: `Côtes de Provence rosé, magnum in a wooden presentation case, lot ${index + 1}`,
      quantity: 12,
      unit: 'btl',
    }));
    await fixture.updateDelivery(day.aurora, { orderLines });
    await fixture.driverApi(routes.startTrip, {
      body: {
        id: crypto.randomUUID(),
        deliveryId: day.aurora.id,
        startedAt: new Date().toISOString(),
      },
    });
  },
  async drive({ day, page, phone, t, tap, waitForText }) {
    await phone.openPath(`/deliveries/${day.aurora.id}/handover`);
    await tap(t('handover:photo.take'));
    await tap(t('handover:photo.use'));
    await tap(t('handover:lines.changeLabel'));
    await page.getByRole('textbox').pressSequentially('rose 99');
    await waitForText('lot 199');
  },
});

defineScene('signature', {
  isMain: true,
  async drive(context) {
    const { t, tap } = context;
    await openShortLine(context);
    await tap(t('handover:line.save'));
    await tap(t('handover:lines.done'));
    await tap(t('handover:name.continue'));
    await signOnPad(context);
  },
});

defineScene('blank signature message', {
  async drive(context) {
    await openSignatureStep(context);
    await context.tap(context.t('handover:signature.confirm'));
    await context.waitForText(context.t('handover:signature.errors.blank'));
  },
});

defineScene('save failed', {
  async drive(context) {
    await openSignatureStep(context);
    await signOnPad(context);
    await context.phone.evaluateOnDevice((device) => device.keyValueStorage.setFailingWrites(true));
    await context.tap(context.t('handover:signature.confirm'));
    await context.waitForText(context.t('handover:saveFailed.title'));
  },
});
