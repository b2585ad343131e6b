import { createProofLine } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { defineScene, type SceneContext } from '../define-scene.ts';
import { failRequests } from '../intercept-requests.ts';
import {
  LOCATION_BLOCKED,
  openDelivery,
  startTripOnCurrentScreen,
} from '../steps/delivery-steps.ts';
import { openSignatureStep, signOnPad } from '../steps/trip.ts';

async function completeHandover(context: SceneContext) {
  await openSignatureStep(context);
  await signOnPad(context);
  await context.tap(context.t('handover:signature.confirm'));
}

async function showAurora(context: SceneContext, expectedText: string) {
  await openDelivery(context, context.day.aurora);
  await context.waitForText(expectedText);
}

defineScene('assigned', {
  isMain: true,
  drive: (context) => showAurora(context, 'Wild sea bass'),
});

defineScene('en route', {
  prepareData: ({ fixture, day }) => fixture.sendMessage(day.aurora, 'crew', 'Use the port side.'),
  async drive(context) {
    await showAurora(context, 'Wild sea bass');
    await startTripOnCurrentScreen(context, context.day.aurora);
    await context.waitForText(context.t('trip:sharing.sharing'));
  },
});

defineScene('location not shared', {
  phoneState: LOCATION_BLOCKED,
  async drive(context) {
    await showAurora(context, 'Wild sea bass');
    await startTripOnCurrentScreen(context, context.day.aurora);
    await context.waitForText(context.t('trip:sharing.denied'));
  },
});

defineScene('proof pending', {
  isMain: true,
  async drive(context) {
    await context.waitForText(context.day.aurora.yachtName);
    await context.phone.setState({ isAirplaneModeOn: true });
    await completeHandover(context);
    await context.waitForText(context.t('deliveries:proof.pending'));
  },
});

defineScene('proof sent', {
  prepareData: ({ fixture, day }) => fixture.recordProof(day.aurora),
  drive: (context) => showAurora(context, context.t('deliveries:detail.signedOrder')),
});

defineScene('proof sent without its photo', {
  prepareData: ({ fixture, day }) => fixture.recordProofWithoutPhoto(day.aurora),
  drive: (context) => showAurora(context, context.t('deliveries:proof.noPhoto')),
});

defineScene('enlarged photo', {
  prepareData: ({ fixture, day }) => fixture.recordProof(day.aurora),
  async drive(context) {
    await openDelivery(context, context.day.aurora);
    await context.tap(context.t('deliveries:proof.photo'));
    await context.page.getByRole('dialog').waitFor();
  },
});

defineScene('lines as signed', {
  prepareData({ fixture, day }) {
    const lines = day.aurora.orderLines
      .map(createProofLine)
      .map((line) =>
        line.unit === 'btl' ? { ...line, deliveredQuantity: 5, reason: 'damaged' as const } : line,
      );
    return fixture.recordProof(day.aurora, { lines });
  },
  async drive(context) {
    await showAurora(context, context.t('deliveries:detail.signedOrder'));
    const reference = await context.waitForText(`· ${context.day.aurora.orderRef}`);
    await reference.scrollIntoViewIfNeeded();
    await context.waitForText('Sourdough loaf');
  },
});

defineScene('proof failed', {
  async drive(context) {
    await failRequests(context.page, '/proof/photo*', 'invalid_photo');
    await context.waitForText(context.day.aurora.yachtName);
    await completeHandover(context);
    await context.waitForText(context.t('settings:failed.reasons.badPhoto'));
  },
});

defineScene('cancelled', {
  prepareData: ({ fixture, day }) => fixture.cancelDelivery(day.aurora),
  drive: (context) => showAurora(context, context.t('deliveries:outcome.cancelled')),
});

defineScene('handed over after cancellation', {
  async prepareData({ fixture, day }) {
    await fixture.cancelDelivery(day.aurora);
    await fixture.recordProof(day.aurora);
  },
  drive: (context) => showAurora(context, context.t('deliveries:detail.signedOrder')),
});

defineScene('after a failed attempt', {
  prepareData: ({ fixture, day }) =>
    fixture.recordFailedAttempt(
      day.aurora,
      'recipient_absent',
      'Rang twice. The passerelle was up.',
    ),
  drive: (context) => showAurora(context, 'Rang twice'),
});

defineScene('berth changed', {
  prepareData: ({ fixture, day }) =>
    fixture.updateDelivery(day.aurora, { berth: 'C4', berthLat: 43.5864, berthLng: 7.1296 }),
  drive: (context) => showAurora(context, context.t('deliveries:changes.acknowledge')),
});

defineScene('changed to a tender, with a new window and lines', {
  prepareData: ({ fixture, day }) =>
    fixture.updateDelivery(day.aurora, {
      handoverType: 'tender',
      berth: 'Fuel dock',
      windowStart: fixture.getTime('11:00'),
      windowEnd: fixture.getTime('11:30'),
      orderLines: day.aurora.orderLines.slice(0, 3),
    }),
  drive: (context) => showAurora(context, context.t('deliveries:changes.acknowledge')),
});

defineScene('trip start rejected', {
  async drive(context) {
    await failRequests(context.page, '/trips', 'trip_in_progress');
    await showAurora(context, 'Wild sea bass');
    await startTripOnCurrentScreen(context, context.day.aurora);
    await context.waitForText(context.t('deliveries:rejectedStart.title'));
  },
});

defineScene('call', {
  async drive(context) {
    await showAurora(context, 'Wild sea bass');
    await context.tap(context.t('deliveries:call.action'));
    await context.waitForText(context.t('deliveries:call.title'));
  },
});

defineScene('200 order lines with long notes', {
  async drive(context) {
    const { fixture, day, page, waitForText } = context;
    const note =
      'Pack apart from the fish, label for the crew mess, and keep below 4°C until aboard.';
    const orderLines = Array.from({ length: 40 }, (_, index) =>
      day.aurora.orderLines.map((line) => ({
        ...line,
        quantity: line.quantity * (index + 1),
        note,
      })),
    ).flat();
    const overrides = { orderRef: 'RP-2050', orderLines };
    await openDelivery(context, await fixture.createDelivery(day.riviera, 'aurora', overrides));
    await waitForText(note);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 380);
    await waitForText('Sourdough loaf');
  },
});

defineScene('no longer available', {
  async drive(context) {
    await openDelivery(context, { ...context.day.aurora, id: randomUUID() });
    await context.waitForText(context.t('deliveries:unavailable.title'));
  },
});
