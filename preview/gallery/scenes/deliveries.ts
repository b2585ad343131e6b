import { POSITIONS } from '../../automation/sample-data.ts';
import { defineScene } from '../define-scene.ts';
import { stallRequests } from '../intercept-requests.ts';
import { LOCATION_BLOCKED, startTripOnCurrentScreen } from '../steps/delivery-steps.ts';
import { queueWorkOffline } from '../steps/queue-work.ts';

defineScene('active trip', {
  isMain: true,
  phoneState: { position: POSITIONS.far },
  prepareData: ({ fixture, day }) => fixture.updateDelivery(day.ladyMarlin, { berth: '31' }),
  async drive(context) {
    const { day, t, waitForText } = context;
    await waitForText(day.aurora.yachtName);
    await startTripOnCurrentScreen(context, day.aurora);
    await waitForText(t('trip:sharing.sharing'));
    await context.page.getByText(t('deliveries:flags.unsent')).waitFor({ state: 'hidden' });
  },
});

defineScene('location not shared', {
  phoneState: LOCATION_BLOCKED,
  prepareData: ({ fixture, day }) => fixture.sendMessage(day.aurora, 'crew', 'Use the port side.'),
  async drive(context) {
    await context.waitForText(context.t('deliveries:unreadMessages', { count: 1 }));
    await startTripOnCurrentScreen(context, context.day.aurora);
    await context.waitForText(context.t('trip:sharing.denied'));
  },
});

defineScene('three groups', {
  async prepareData({ fixture, day }) {
    await fixture.recordProof(day.aurora);
    await fixture.cancelDelivery(day.ladyMarlin);
  },
  drive: ({ t, waitForText }) => waitForText(t('deliveries:list.done')),
});

defineScene('overdue, attempted and unread chat', {
  isMain: true,
  async prepareData({ fixture, day }) {
    const window = { windowStart: fixture.getTime('07:30'), windowEnd: fixture.getTime('08:30') };
    const overrides = { ...window, orderRef: 'RP-2038', yachtName: 'Halcyon', berth: 'Quai 3' };
    const overdue = await fixture.createDelivery(day.riviera, 'aurora', overrides);
    await fixture.recordFailedAttempt(overdue, 'recipient_absent');
    await fixture.sendMessage(day.aurora, 'crew', 'Please use the port side.');
    await fixture.sendMessage(day.aurora, 'seller', 'Bring the cool box back.');
  },
  drive: ({ t, waitForText }) => waitForText(t('deliveries:unreadMessages', { count: 2 })),
});

defineScene('offline with an unsent proof', {
  async prepareData({ fixture, day }) {
    await fixture.cancelDelivery(day.ladyMarlin);
  },
  async drive(context) {
    await context.waitForText(context.day.aurora.yachtName);
    await queueWorkOffline(context);
    await context.waitForText(context.t('deliveries:flags.unsent'));
  },
});

defineScene('all done today', {
  async prepareData({ fixture, day }) {
    for (const delivery of [day.aurora, day.blueHorizon, day.ladyMarlin]) {
      await fixture.recordProof(delivery);
    }
  },
  drive: ({ t, waitForText }) => waitForText(t('deliveries:list.allDone')),
});

defineScene('search', {
  async drive({ page, t, tap, waitForText }) {
    await tap(t('deliveries:search.label'));
    await page.getByRole('searchbox').fill('vauban');
    await waitForText('Port Vauban');
  },
});

defineScene('search without a match', {
  async drive({ page, t, tap, waitForText }) {
    await tap(t('deliveries:search.label'));
    await page.getByRole('searchbox').fill('Calypso');
    await waitForText(t('deliveries:search.emptyTitle'));
  },
});

defineScene('empty', {
  isEmpty: true,
  async drive({ t, tap, waitForText }) {
    await waitForText(t('stores:request.title'));
    await tap(t('common:tabs.deliveries'));
    await waitForText(t('deliveries:list.emptyTitle'));
  },
});

defineScene('loading', {
  preparePhone: ({ page }) => stallRequests(page, '/sync'),
  drive: ({ page }) => page.getByRole('progressbar').first().waitFor(),
});

defineScene('first load failed', {
  preparePhone: ({ page }) => page.route('**/sync', (route) => route.abort()),
  drive: ({ t, waitForText }) => waitForText(t('deliveries:list.loadFailed')),
});
