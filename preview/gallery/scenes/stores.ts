import { routes } from '@yacht-delivery/contract';
import type { Fixture } from '../../automation/create-fixture.ts';
import { defineScene, type SceneContext } from '../define-scene.ts';
import { failRequests, stallRequests } from '../intercept-requests.ts';

async function createRequest(fixture: Fixture) {
  const seller = await fixture.createSeller('Yacht Linen Co.');
  const link = await fixture.driverApi(routes.requestLink, {
    body: { storeCode: seller.storeCode },
  });
  return { seller, link };
}

async function createInviteAndRequest({ fixture }: { fixture: Fixture }) {
  await fixture.inviteDriver(await fixture.createSeller('Marché Flowers'));
  await createRequest(fixture);
}

async function createDeclinedRequest({ fixture }: { fixture: Fixture }) {
  const { seller, link } = await createRequest(fixture);
  await seller.api(routes.updateLink, { params: { id: link.id }, body: { status: 'declined' } });
}

async function openStores({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('common:tabs.stores') }).click();
}

async function submitRequest(context: SceneContext, text: string) {
  await context.tap(context.t('stores:request.title'));
  await context.page.getByRole('dialog').getByRole('textbox').fill(text);
  await context.tap(context.t('stores:request.submit'));
}

defineScene('populated', {
  isMain: true,
  prepareData: createInviteAndRequest,
  async drive(context) {
    await openStores(context);
    await context.waitForText(context.t('stores:sections.invites'));
  },
});

defineScene('empty', {
  isMain: true,
  isEmpty: true,
  drive: ({ t, waitForText }) => waitForText(t('stores:empty')),
});

defineScene('loading', {
  isEmpty: true,
  preparePhone: ({ page }) => stallRequests(page, '/sync'),
  drive: openStores,
});

defineScene('first load failed', {
  isEmpty: true,
  preparePhone: ({ page }) => failRequests(page, '/sync', 'service_unavailable'),
  async drive(context) {
    await openStores(context);
    await context.waitForText(context.t('stores:loadFailed.title'));
  },
});

defineScene('request form', {
  isEmpty: true,
  async drive({ t, tap, waitForText }) {
    await tap(t('stores:request.title'));
    await waitForText(t('stores:request.hint'));
  },
});

defineScene('unknown store', {
  isEmpty: true,
  async drive(context) {
    await submitRequest(context, 'K7MP-42QX');
    await context.waitForText(context.t('stores:request.errors.store_not_found'));
  },
});

defineScene('already requested', {
  isEmpty: true,
  async drive(context) {
    const { storeCode } = await context.fixture.createSeller('Yacht Linen Co.');
    await submitRequest(context, storeCode);
    await context.waitForText(context.t('stores:status.pending'));
    await submitRequest(context, storeCode);
    await context.waitForText(context.t('stores:request.errors.already_requested'));
  },
});

defineScene('declined', {
  prepareData: createDeclinedRequest,
  async drive(context) {
    await openStores(context);
    await context.waitForText(context.t('stores:status.declined'));
  },
});

defineScene('declined request options', {
  prepareData: createDeclinedRequest,
  async drive(context) {
    await openStores(context);
    await context.tap(context.t('stores:status.declined'));
    await context.waitForText(context.t('stores:declinedRequest.message'));
  },
});

defineScene('leave confirmation', {
  async drive(context) {
    await openStores(context);
    await context.tap(context.day.riviera.storeName);
    await context.waitForText(context.t('stores:remove.active.message'));
  },
});

defineScene('offline', {
  prepareData: createInviteAndRequest,
  async drive(context) {
    await openStores(context);
    await context.waitForText(context.t('stores:sections.invites'));
    await context.phone.setState({ isAirplaneModeOn: true });
    await context.waitForText(context.t('stores:offline'));
  },
});
