import { createManualClock } from '../../dev/fake-clock.ts';
import { getLoadedAccount } from './account-flows.ts';
import { createTestDevice } from './create-test-device.tsx';
import { createAssignedDelivery } from './factories.ts';
import { renderApp } from './render-app.tsx';

/** Opens Settings for a driver who has one assigned delivery. */
export async function renderSettings(device?) {
  const scenario = await createAssignedDelivery();
  const app = await renderApp({ device, driver: scenario.driver, initialUrl: '/settings' });
  return { ...scenario, app, device: app.device, account: await getLoadedAccount(app) };
}

/**
 * As `renderSettings`, with one queued message whose requests fail until `restoreNetwork`. The
 * clock is stopped, so its backoff never elapses.
 */
export async function renderSettingsWithQueuedMessage() {
  const context = await renderSettings(createTestDevice({ clock: createManualClock() }));
  const { network } = context.device;
  network.setInterceptor((request, forward) =>
    request.path.endsWith('/messages') ? Promise.reject(new Error('fetch failed')) : forward(),
  );
  await context.account.sendMessage(context.delivery.id, 'At gate B');
  await context.account.sendNow();
  return { ...context, restoreNetwork: () => network.setInterceptor(null) };
}
