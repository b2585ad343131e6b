import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getLoadedAccount, pressButton } from './account-flows.ts';
import { createTestDevice } from './create-test-device.tsx';
import { createAssignedDelivery } from './factories.ts';
import { renderApp } from './render-app.tsx';

/** 1 km south of the berth of `createDelivery`. */
export const ROAD_POSITION = { lat: 43.5781, lng: 7.1284 };
export const GATE = { gateLat: 43.5882, gateLng: 7.1262 };

const SIGNATURE_POINTS = Array.from({ length: 12 }, (_, index) => ({
  x: 20 + index * 10,
  y: 100 + (index % 2) * 30,
}));

/** Opens Delivery detail for a new assigned delivery. `overrides` are the delivery's fields. */
export async function renderAssignedDelivery({ device = createTestDevice(), overrides = {} } = {}) {
  const { seller, driver, delivery } = await createAssignedDelivery(overrides);
  const app = await renderApp({ driver, device, initialUrl: `/deliveries/${delivery.id}` });
  const account = await getLoadedAccount(app);
  const params = { id: delivery.id };
  return {
    app,
    account,
    device,
    seller,
    driver,
    delivery,
    fetchDelivery: () => seller.api(routes.getDelivery, { params }),
    fetchPings: async () => (await seller.api(routes.listPings, { params, query: {} })).items,
    fetchProof: () => seller.api(routes.getProof, { params }),
    cancelDelivery: () => seller.api(routes.cancelDelivery, { params }),
    updateDelivery: (body) => seller.api(routes.updateDelivery, { params, body }),
  };
}

export function waitForTripMap() {
  return screen.findByRole('button', { name: 'Pause trip' });
}

/** Ends on the trip map, once the server has the trip. */
export async function renderTrip(options = {}) {
  const context = await renderAssignedDelivery(options);
  await pressButton('I’m on my way');
  await waitForTripMap();
  await waitFor(async () => expect((await context.fetchDelivery()).state).toBe('en_route'));
  return context;
}

/** From the trip map or Delivery detail to the name step. */
export async function openNameStep() {
  await pressButton('Hand over');
  await pressButton('Take photo');
  await pressButton('Use photo');
  await screen.findByLabelText('Recipient’s name');
}

export async function openSignatureStep() {
  await openNameStep();
  await pressButton('Continue');
  await screen.findByLabelText('Signature pad');
}

export async function layOutSignaturePad() {
  await fireEvent(await screen.findByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
}

export async function drawStroke([firstPoint, ...otherPoints] = SIGNATURE_POINTS) {
  const gesture = createGestureController('signature');
  await act(() => gesture.begin(firstPoint));
  await act(() => gesture.activate(firstPoint));
  for (const point of otherPoints) await act(() => gesture.update(point));
  await act(() => gesture.end());
}

export async function drawSignature(points = SIGNATURE_POINTS) {
  await layOutSignaturePad();
  await drawStroke(points);
}

/** From the trip map or Delivery detail to a confirmed proof. */
export async function completeHandover() {
  await openSignatureStep();
  await drawSignature();
  await pressButton('Confirm');
}

/** Two presses with no render between them. */
export async function doublePressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(() => {
    button.props.onClick();
    button.props.onClick();
  });
}

/** The positions in the batches that left the phone, in the order sent. */
export function listUploadedPings(device) {
  return device.network.requestLog
    .filter(({ path }) => path === '/pings/batch')
    .flatMap(({ body }) => JSON.parse(body).pings);
}
