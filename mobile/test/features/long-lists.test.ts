import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { router } from 'expo-router';
import { Response } from 'undici';
import { getLoadedAccount, typeText } from '../support/account-flows.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import { postMessage, renderDelivery, renderLoadedApp } from '../support/delivery-flows.ts';
import { createAssignedDelivery, createDelivery } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

const MAX_MOUNTED_ROW_COUNT = 30;

/** Rewrites the server's responses for a path. Creating that many rows would take half a minute. */
async function renderWithExpandedResponse(driver, pathSuffix: string, expandBody) {
  const device = createTestDevice();
  device.network.setInterceptor(async ({ path }, forward) => {
    const response = await forward();
    return path.endsWith(pathSuffix) ? Response.json(expandBody(await response.json())) : response;
  });
  const account = await getLoadedAccount(await renderApp({ driver, device }));
  await account.refresh();
  return { device, account };
}

/**
 * Returns a function that counts the rows rendered since this call. `Text` builds a new style
 * array in each render, so the identity of that array shows whether its row rendered.
 */
function observeRowRenders(rowText: RegExp) {
  const getStyles = () => screen.getAllByText(rowText).map(({ props }) => props.style);
  const initialStyles = new Set(getStyles());
  return () => getStyles().filter((style) => !initialStyles.has(style)).length;
}

/** Starts the trip with one fix, so that later pings change nothing but the position. */
async function startSharing({ device, account, delivery }) {
  await account.startTrip(delivery.id);
  await uploadPing({ device, account }, 43.59);
  await account.refresh();
}

async function uploadPing({ device, account }, lat: number) {
  await device.location.emitFixes([{ lat, lng: 7.12 }]);
  await account.sendNow();
  await waitFor(() => expect(account.outboxItems.get()).toHaveLength(0));
}

async function countStoredPings({ seller, delivery }) {
  const page = await seller.api(routes.listPings, { params: { id: delivery.id }, query: {} });
  return page.items.length;
}

describe('Deliveries with 500 rows', () => {
  const ROW_TEXT = /^Yacht \d+$/;

  async function renderList() {
    const fixture = await createAssignedDelivery();
    const copies = Array.from({ length: 499 }, (_, index) => ({
      ...fixture.delivery,
      id: crypto.randomUUID(),
      yachtName: `Yacht ${index}`,
    }));
    const session = await renderWithExpandedResponse(fixture.driver, '/sync', (snapshot) => ({
      ...snapshot,
      deliveries: [...snapshot.deliveries, ...copies],
    }));
    await screen.findByText(/500 to go/);
    return { ...fixture, ...session };
  }

  test('mounts a bounded number of rows', async () => {
    await renderList();

    expect((await screen.findAllByText(ROW_TEXT)).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders no row for a ping', async () => {
    const session = await renderList();
    await startSharing(session);
    const countRenderedRows = observeRowRenders(ROW_TEXT);

    await uploadPing(session, 43.6);

    await screen.findByText(/Port Vauban · 1\.6\skm/);
    expect(await countStoredPings(session)).toBe(2);
    expect(countRenderedRows()).toBe(0);
  });
});

describe('Chat with 2,000 messages', () => {
  const ROW_TEXT = /^Message \d+$/;

  async function renderThread() {
    const fixture = await createAssignedDelivery();
    const message = await postMessage(fixture.seller, fixture.delivery, 'Original');
    const items = Array.from({ length: 2000 }, (_, index) => ({
      ...message,
      id: crypto.randomUUID(),
      sequence: index + 1,
      body: `Message ${index + 1}`,
    }));
    const session = await renderWithExpandedResponse(fixture.driver, '/messages', (page) => ({
      ...page,
      items,
    }));
    router.push(`/deliveries/${fixture.delivery.id}/chat`);
    await screen.findByText('Message 2000');
    return { ...fixture, ...session };
  }

  test('mounts a bounded number of rows', async () => {
    await renderThread();

    expect(screen.getAllByText(ROW_TEXT).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders no row for a ping', async () => {
    const session = await renderThread();
    await startSharing(session);
    const countRenderedRows = observeRowRenders(ROW_TEXT);

    await uploadPing(session, 43.6);

    expect(await countStoredPings(session)).toBe(2);
    expect(countRenderedRows()).toBe(0);
  });

  test('renders no row for a keystroke', async () => {
    await renderThread();
    const countRenderedRows = observeRowRenders(ROW_TEXT);

    await typeText('Message', 'A');

    await screen.findByDisplayValue('A');
    expect(countRenderedRows()).toBe(0);
  });
});

test('Deliveries renders only the row of an edited delivery', async () => {
  const { seller, driver, delivery } = await createAssignedDelivery({ yachtName: 'Yacht 1' });
  await createDelivery(seller, driver, { yachtName: 'Yacht 2' });
  await renderLoadedApp(driver);
  await screen.findByText('Yacht 2');
  const countRenderedRows = observeRowRenders(/^Yacht \d+$/);

  await seller.api(routes.updateDelivery, { params: { id: delivery.id }, body: { berth: 'C4' } });

  await screen.findByText('C4');
  expect(countRenderedRows()).toBe(1);
});

test('Delivery detail mounts a bounded number of its 1,000 order lines', async () => {
  const orderLines = Array.from({ length: 1000 }, (_, index) => ({
    name: `Item ${index}`,
    quantity: 1,
    unit: 'pc',
  }));

  await renderDelivery(await createAssignedDelivery({ orderLines }));

  await screen.findByText('1,000 items');
  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
