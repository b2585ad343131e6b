import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from '../support/account-flows.ts';
import { drawSignature, openSignatureStep, renderTrip } from '../support/trip-flows.ts';

async function renderSignatureStep(overrides = {}) {
  const context = await renderTrip({ overrides });
  await openSignatureStep();
  return context;
}

async function openWineLine() {
  await pressButton(/Change delivered items/);
  await pressButton(/Provence rosé/);
}

async function selectReason(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function reportDamagedWine() {
  await openWineLine();
  await pressButton('One less');
  await selectReason('Damaged');
  await pressButton('Save');
  await pressButton('Done');
}

async function confirmProof() {
  await pressButton('Confirm');
  await screen.findByText('Proof sent');
}

test('the default is all as ordered', async () => {
  await renderSignatureStep();

  expect(screen.getByText('2 items as ordered')).toBeOnTheScreen();
});

test('the recipient sees a discrepancy above the signature', async () => {
  await renderSignatureStep();

  await reportDamagedWine();

  await screen.findByLabelText('Signature pad');
  for (const text of ['1 of 2 as ordered', 'Provence rosé', 'Damaged', /^5 of 6/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the seller receives the quantity and the reason', async () => {
  const { fetchProof } = await renderSignatureStep();
  await reportDamagedWine();
  await drawSignature();

  await confirmProof();

  expect((await fetchProof()).lines).toMatchObject([
    { name: 'Wild sea bass', deliveredQuantity: 3, reason: null },
    { name: 'Provence rosé', orderedQuantity: 6, deliveredQuantity: 5, reason: 'damaged' },
  ]);
});

test('changing a line clears the signature', async () => {
  await renderSignatureStep();
  await drawSignature();

  await reportDamagedWine();
  await pressButton('Confirm');

  expect(await screen.findByText(/Ask the recipient to sign/)).toBeOnTheScreen();
});

test('saving a line unchanged keeps the signature', async () => {
  const { fetchDelivery } = await renderSignatureStep();
  await drawSignature();

  await openWineLine();
  await pressButton('Save');
  await pressButton('Done');
  await confirmProof();

  expect((await fetchDelivery()).state).toBe('delivered');
});

test('the proof has the lines as signed after the seller edits the order', async () => {
  const { account, delivery, fetchProof, updateDelivery } = await renderSignatureStep();
  await drawSignature();

  await updateDelivery({ orderLines: [{ name: 'Oysters', quantity: 24, unit: 'pc' }] });
  await waitFor(() => expect(account.deliveries.get().get(delivery.id).orderLines).toHaveLength(1));
  await confirmProof();

  expect((await fetchProof()).lines).toMatchObject([
    { name: 'Wild sea bass' },
    { name: 'Provence rosé' },
  ]);
});

test('a short quantity requires a reason', async () => {
  await renderSignatureStep();
  await openWineLine();

  await typeText('Quantity delivered', '4');
  await pressButton('Save');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a quantity above the order is refused', async () => {
  await renderSignatureStep();
  await openWineLine();

  await typeText('Quantity delivered', '7');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 0 to 6.')).toBeOnTheScreen();
});

test('"Missing" lowers a full quantity by one', async () => {
  await renderSignatureStep();
  await openWineLine();

  await selectReason('Missing');

  expect(screen.getByLabelText('Quantity delivered')).toHaveDisplayValue('5');
});

test('"Delivered as ordered" removes a discrepancy', async () => {
  await renderSignatureStep();
  await reportDamagedWine();

  await openWineLine();
  await pressButton('Delivered as ordered');
  await pressButton('Done');

  expect(await screen.findByText('2 items as ordered')).toBeOnTheScreen();
});

describe('1,000 lines', () => {
  const orderLines = Array.from({ length: 1000 }, (_, index) => ({
    name: index === 999 ? 'Provence rosé' : `Crate ${index}`,
    quantity: 6,
    unit: 'pc',
  }));

  test('mounts a bounded number of rows', async () => {
    await renderSignatureStep({ orderLines });

    await pressButton(/Change delivered items/);

    expect((await screen.findAllByText(/^Crate/)).length).toBeLessThan(50);
  });

  test('search finds the last line without its accent', async () => {
    await renderSignatureStep({ orderLines });
    await pressButton(/Change delivered items/);

    await typeText('Search items', 'ROSE');

    expect(await screen.findByText('Provence rosé')).toBeOnTheScreen();
  });
});
