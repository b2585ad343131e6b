import type { Delivery } from '@yacht-delivery/contract';
import { drawSignature } from '../../automation/signature.ts';
import type { SceneContext } from '../define-scene.ts';

type DeliveryReference = Pick<Delivery, 'id'>;

/** Opens Delivery detail and taps "I'm on my way". */
export async function requestTrip(context: SceneContext, delivery: DeliveryReference) {
  await context.phone.openPath(`/deliveries/${delivery.id}`);
  await context.tap(context.t('deliveries:detail.startTrip'));
}

/** Ends on the trip map. */
export async function startTrip(
  context: SceneContext,
  delivery: DeliveryReference = context.day.aurora,
) {
  await requestTrip(context, delivery);
  await context.waitForText(context.t('trip:actions.pause'));
}

export async function openCamera(context: SceneContext) {
  await startTrip(context);
  await context.tap(context.t('trip:actions.handOver'));
}

export async function openPhotoReview(context: SceneContext) {
  await openCamera(context);
  await context.tap(context.t('handover:photo.take'));
  await context.waitForText(context.t('handover:photo.reviewTitle'));
}

export async function openNameStep(context: SceneContext) {
  await openPhotoReview(context);
  await context.tap(context.t('handover:photo.use'));
  await context.waitForText(context.t('handover:name.title'));
}

export async function openSignatureStep(context: SceneContext) {
  await openNameStep(context);
  await context.tap(context.t('handover:name.continue'));
  await context.waitForText(context.t('handover:signature.placeholder'));
}

export function signOnPad({ page, t }: SceneContext) {
  return drawSignature(page.getByRole('img', { name: t('handover:signature.pad') }));
}
