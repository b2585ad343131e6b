import { DURATIONS, routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { defineScene, type SceneContext } from '../define-scene.ts';
import { failRequests } from '../intercept-requests.ts';
import { openDelivery } from '../steps/delivery-steps.ts';

const DRIVER_MESSAGE = 'Will do. 10 minutes away.';

async function createThread({ fixture, day }: Pick<SceneContext, 'fixture' | 'day'>) {
  const sellerMessage = 'The sea bass is in the blue cool box. Please bring the box back.';
  await fixture.sendMessage(day.aurora, 'seller', sellerMessage);
  await fixture.sendMessage(
    day.aurora,
    'crew',
    'Morning! Guests are aboard, so please use the port side.',
  );
  const body = { clientId: randomUUID(), body: DRIVER_MESSAGE };
  await fixture.driverApi(routes.createMessage, { params: { id: day.aurora.id }, body });
}

async function openThread(context: SceneContext) {
  await openDelivery(context, context.day.aurora, '/chat');
  await context.waitForText(DRIVER_MESSAGE);
}

async function sendMessage({ page, t, tap }: SceneContext, body: string) {
  await page.getByRole('textbox').fill(body);
  await tap(t('chat:send'));
}

async function typeLongDraft(context: SceneContext, sentenceCount: number) {
  const sentence = 'The second pallet is on the quay beside the harbour office. ';
  const input = context.page.getByRole('textbox');
  await input.fill(sentence.repeat(sentenceCount));
  await input.evaluate((element) => element.scrollTo(0, element.scrollHeight));
}

defineScene('three roles', { prepareData: createThread, drive: openThread });

defineScene('queued', {
  isMain: true,
  prepareData: createThread,
  async drive(context) {
    await openThread(context);
    await context.phone.setState({ isAirplaneModeOn: true });
    await sendMessage(context, 'At gate B');
    await context.page.getByLabel(context.t('chat:statuses.queued')).waitFor();
  },
  getAnchor: ({ page, t }) => page.getByLabel(t('chat:statuses.queued')),
});

defineScene('failed', {
  prepareData: createThread,
  async drive(context) {
    await openThread(context);
    await failRequests(context.page, '/messages', 'validation_failed');
    await sendMessage(context, 'At gate B');
    await context.waitForText(context.t('chat:discard'));
  },
});

defineScene('near the length limit', {
  prepareData: createThread,
  async drive(context) {
    await openThread(context);
    await typeLongDraft(context, 32);
    await context.waitForText('1,919 / 2,000');
  },
});

defineScene('over the length limit', {
  prepareData: createThread,
  async drive(context) {
    await openThread(context);
    await typeLongDraft(context, 34);
    await context.waitForText(context.t('chat:tooLong', { count: 39 }));
  },
});

defineScene('read-only', {
  async prepareData(data) {
    await createThread(data);
    await data.fixture.recordProof(data.day.aurora);
  },
  async drive(context) {
    const { page, phone, t, waitForText } = context;
    await openThread(context);
    // Offline, because each response corrects the phone's clock to the server's.
    await phone.setState({ isAirplaneModeOn: true, isAppActive: false });
    await page.clock.setFixedTime(Date.now() + DURATIONS.chatOpenAfterCompletionMs);
    await phone.setState({ isAppActive: true });
    await waitForText(t('chat:readOnlyTitle'));
  },
});

defineScene('messages not loaded', {
  prepareData: createThread,
  preparePhone: ({ page }) => failRequests(page, '/messages?*', 'service_unavailable'),
  async drive(context) {
    await openDelivery(context, context.day.aurora, '/chat');
    await context.waitForText(context.t('chat:notLoadedTitle'));
  },
});

defineScene('empty', {
  async drive(context) {
    await openDelivery(context, context.day.aurora, '/chat');
    await context.waitForText(context.t('chat:emptyTitle'));
  },
});
