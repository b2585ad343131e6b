import { routes } from '@yacht-delivery/contract';
import { POSITIONS } from '../../automation/sample-data.ts';
import type { PhoneState } from '../../src/phone/phone-state.ts';
import { defineScene, type SceneContext } from '../define-scene.ts';
import { startTrip } from '../steps/trip.ts';

const HOUR_MS = 3_600_000;

/** A trip on a phone in `phoneState`, captured once the text from `getText` shows. */
function defineTripScene(
  name: string,
  phoneState: Partial<PhoneState>,
  getText: (t: SceneContext['t']) => string,
) {
  defineScene(name, {
    phoneState,
    async drive(context) {
      await startTrip(context);
      await context.waitForText(getText(context.t));
    },
  });
}

defineScene('sharing', {
  isMain: true,
  prepareData: ({ fixture, day }) => fixture.sendMessage(day.aurora, 'crew', 'Port side, please.'),
  async drive(context) {
    await startTrip(context);
    await context.waitForText(context.t('trip:sharing.sharing'));
  },
});

defineScene('offline', {
  isMain: true,
  async drive(context) {
    await startTrip(context);
    await context.phone.setState({ isAirplaneModeOn: true });
    await context.waitForText(context.t('trip:sharing.offline'));
  },
});

defineTripScene('waiting for GPS', { hasGpsSignal: false }, (t) =>
  t('trip:sharing.waiting_for_gps'),
);

defineTripScene('precise location off', { isLocationPrecise: false }, (t) =>
  t('trip:sharing.approximate'),
);

defineTripScene(
  'location not shared',
  { foregroundLocationPermission: 'blocked', backgroundLocationPermission: 'blocked' },
  (t) => t('trip:notices.denied.title'),
);

defineTripScene('location switched off', { isLocationServiceEnabled: false }, (t) =>
  t('trip:notices.services_disabled.title'),
);

defineTripScene('coordinate view', { platform: 'android', mapStatus: 'missing' }, (t) =>
  t('trip:sharing.sharing'),
);

defineTripScene('arrived', { position: POSITIONS.gate }, (t) =>
  t('trip:panel.arrived', { time: '' }),
);

defineScene('while using only', {
  async drive(context) {
    await startTrip(context);
    await context.waitForText(context.t('trip:sharing.sharing'));
    await context.phone.setState({ backgroundLocationPermission: 'denied' });
    await context.page.evaluate(() => window.phone.runtime.permissions.refresh());
    await context.waitForText(context.t('trip:notices.foreground_only.title'));
  },
});

defineScene('started on another phone', {
  prepareData: ({ fixture, day }) =>
    fixture.driverApi(routes.startTrip, {
      body: {
        id: crypto.randomUUID(),
        deliveryId: day.aurora.id,
        startedAt: new Date().toISOString(),
      },
    }),
  async drive({ day, phone, t, waitForText }) {
    await phone.openPath(`/deliveries/${day.aurora.id}/trip`);
    await waitForText(t('trip:notices.untracked.title'));
  },
});

defineScene('open for 2 hours', {
  async drive(context) {
    const { page, phone, t, waitForText } = context;
    await startTrip(context);
    // Offline, so that no response corrects the phone's clock.
    await phone.setState({ isAirplaneModeOn: true });
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.setState({ isAppActive: false });
    await phone.setState({ isAppActive: true });
    await waitForText(t('trip:notices.longTrip.title'));
    await waitForText(t('trip:sharing.offline'));
  },
});

defineScene('tender with an ETA', {
  prepareData: ({ fixture, day }) =>
    fixture.updateDelivery(day.aurora, { handoverType: 'tender', berth: 'Quai 3' }),
  async drive(context) {
    const { t, tap, waitForText } = context;
    await startTrip(context);
    await tap(t('deliveries:changes.acknowledge'));
    await tap(t('trip:actions.sendEta'));
    await tap(t('trip:eta.option', { minutes: 10 }));
    await waitForText(t('trip:sharing.sharing'));
  },
});

defineScene('berth changed', {
  async drive(context) {
    const { fixture, day, t, waitForText } = context;
    await startTrip(context);
    await fixture.updateDelivery(day.aurora, { berth: 'C7', berthLat: 43.5862, berthLng: 7.1292 });
    await waitForText(t('trip:sharing.sharing'));
    await waitForText(t('deliveries:changes.acknowledge'));
  },
});

defineScene('panel collapsed', {
  async drive(context) {
    await startTrip(context);
    await context.waitForText(context.t('trip:sharing.sharing'));
    await context.tap(context.t('trip:panel.collapse'));
  },
});

defineScene('cancelled during the trip', {
  async drive(context) {
    await startTrip(context);
    await context.fixture.cancelDelivery(context.day.aurora);
    await context.waitForText(context.t('trip:cancelled.leave'));
  },
});
