import { screen } from '@testing-library/react-native';
import { createProofLine, routes } from '@yacht-delivery/contract';
import { getLoadedAccount, pressButton, typeText } from './account-flows.ts';
import { createTestDevice } from './create-test-device.tsx';
import { createAssignedDelivery } from './factories.ts';
import { createJpegBytes } from './jpeg.ts';
import { renderApp } from './render-app.tsx';
import { buildProofContent } from './sync-fixtures.ts';

export const HOUR_MS = 3_600_000;

/** A one-hour window that starts `startOffsetMs` from now. */
export function createWindow(startOffsetMs: number) {
  const startMs = Date.now() + startOffsetMs;
  return {
    windowStart: new Date(startMs).toISOString(),
    windowEnd: new Date(startMs + HOUR_MS).toISOString(),
  };
}

/** Renders the app at `initialUrl`, and resolves once the account has its first snapshot. */
export async function renderLoadedApp(driver, initialUrl = '/') {
  const app = await renderApp({ driver, initialUrl });
  return { app, device: app.device, account: await getLoadedAccount(app) };
}

/** Starts the trip of a new delivery on a phone that denies location. */
export async function renderUnsharedTrip(getUrl: (deliveryId: string) => string) {
  const { driver, delivery } = await createAssignedDelivery();
  const device = createTestDevice({ permissionStatus: 'blocked' });
  const app = await renderApp({ driver, device, initialUrl: getUrl(delivery.id) });
  await (await getLoadedAccount(app)).startTrip(delivery.id);
}

export function renderDelivery({ driver, delivery }, subpath = '') {
  return renderLoadedApp(driver, `/deliveries/${delivery.id}${subpath}`);
}

export function findRow(yachtName: string) {
  return screen.findByRole('button', { name: new RegExp(yachtName) });
}

export async function sendChatMessage(body: string) {
  await typeText('Message', body);
  await pressButton('Send');
}

export function postMessage(sender, delivery, body: string) {
  return sender.api(routes.createMessage, {
    params: { id: delivery.id },
    body: { clientId: crypto.randomUUID(), body },
  });
}

/** Records a handover through the app's commands, without the Hand over screen. */
export async function queueProof(
  { device, account },
  delivery,
  lines = delivery.orderLines.map(createProofLine),
) {
  await account.setPhoto(delivery.id, device.photoFiles.createTemporary(createJpegBytes()));
  await account.setSignedName(delivery.id, 'A. Lindqvist');
  await account.setSignature(delivery.id, buildProofContent().payload.proof.signature, lines);
  await account.confirmHandover(delivery.id);
}

/** Resolves to the proof's id. `driver.api` works only until the app signs in. */
export async function submitProofWithoutPhoto({ driver, delivery }) {
  const body = {
    ...buildProofContent().payload.proof,
    signedName: 'A. Lindqvist',
    capturedAt: new Date().toISOString(),
  };
  await driver.api(routes.submitProof, { params: { id: delivery.id }, body });
  return body.id;
}

/** Submits a proof and its photo as another phone would. */
export async function submitProof({ driver, delivery }) {
  const params = { id: delivery.id };
  const query = { proofId: await submitProofWithoutPhoto({ driver, delivery }) };
  await driver.api(routes.uploadProofPhoto, { params, query, body: createJpegBytes() });
}
