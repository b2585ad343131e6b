import { expect, test } from '@playwright/test';
import { GRANTED_PERMISSIONS } from '../automation/phone-context.ts';
import { openPreview, type Preview } from './support/open-preview.ts';

const DRIVER_EMAIL = `driver.${Date.now()}@example.com`;
const BERTH = 'Berth A8, Port Vauban';

// One driver's day on one phone: each test continues from the previous one.
test.describe.configure({ mode: 'serial' });

let preview: Preview;

test.beforeAll(async ({ browser }) => {
  preview = await openPreview(await browser.newPage(), GRANTED_PERMISSIONS);
  await preview.signIn(DRIVER_EMAIL);
});

test.afterAll(() => preview.device.controls.page().close());

async function startDelivery(storeName: string, yachtName: string, location = BERTH) {
  const { app, seller } = preview;
  await seller.selectStore(storeName);
  await seller.createDelivery({ driverEmail: DRIVER_EMAIL, yachtName, location });
  await app.returnToTabs();
  await app.openDelivery(yachtName);
  await app.startTrip();
  await expect(seller.getCard(yachtName)).toContainText('On the way');
}

async function handOver(recipientName: string) {
  const { app } = preview;
  await app.tap('Hand over');
  await app.recordPhotoAndName(recipientName);
  await app.signAndConfirm();
  await expect(app.getText('Proof sent')).toBeVisible();
}

async function expectBothToShow(yachtName: string, text: string | RegExp) {
  await expect(preview.seller.getCard(yachtName)).toContainText(text);
  await expect(preview.crew.getCard(yachtName)).toContainText(text);
}

async function expectBothProofsToShow(texts: (string | RegExp)[]) {
  for (const simulator of [preview.seller, preview.crew]) {
    await simulator.press('Open proof');
    for (const text of texts) await expect(simulator.dialog).toContainText(text);
    await simulator.press('Close');
  }
}

for (const storeName of ['Riviera Provisions', 'Cave du Port']) {
  test(`links the driver who accepts the invite of ${storeName}`, async () => {
    const { app, seller } = preview;
    await seller.selectStore(storeName);
    await seller.inviteDriver(DRIVER_EMAIL);

    await app.tap(`Accept ${storeName}`);

    await expect(seller.getDriverRow(DRIVER_EMAIL)).toContainText('Active');
  });
}

test('links the driver whose request the third seller approves', async () => {
  const { app, seller } = preview;
  await seller.selectStore('Azur Chandlery');
  const storeCode = await seller.getCard('Drivers').getByRole('code').innerText();
  await app.tap('Request to join');
  await app.getField('Store code or seller email').fill(storeCode);
  await app.tap('Send request');

  await seller.getDriverRow(DRIVER_EMAIL).getByRole('button', { name: 'Approve' }).click();

  await expect(seller.getDriverRow(DRIVER_EMAIL)).toContainText('Active');
});

test('follows a yacht that moves while the phone is offline', async () => {
  const { app, device, crew } = preview;
  await startDelivery('Riviera Provisions', 'Meltemi');
  await device.setAirplaneMode(true);

  await crew.moveDelivery('Berth C8, Port Vauban');
  await expectBothToShow('Meltemi', 'Not yet seen by the driver');
  await expect(app.getText('Meltemi has moved')).toBeHidden();

  await device.setAirplaneMode(false);
  await expect(app.getText(/A8.*C8/)).toBeVisible();
  await app.tap('Got it');
  await expectBothToShow('Meltemi', 'Seen by the driver at');

  await app.tap('Navigate');
  await app.tap(/^Apple Maps/);
  await expect(device.controls).toContainText('maps://?daddr=43.587750,7.129640');

  await handOver('Ingrid Moe');
  await expectBothToShow('Meltemi', /Delivered.*Berth C8/);
});

test('reports the ETA and the arrival at a tender landing', async () => {
  const { app, device, seller, crew } = preview;
  await startDelivery('Cave du Port', 'Tramontane', 'Tender at West Steps, Port Vauban');
  await expect(app.getText('Meet the tender at the landing point')).toBeVisible();

  await app.tap('Send ETA');
  await app.tap('In 10 minutes');
  await expect(seller.getFact('ETA')).toHaveText(/^\d\d:\d\d$/);
  await expect(crew.getFact('ETA')).toHaveText(/^\d\d:\d\d$/);

  await device.press('Jump to berth');
  await expectBothToShow('Tramontane', /Arrived\d\d:\d\d/);

  await handOver('Luca Ferri');
  await expectBothToShow('Tramontane', /Delivered.*Tender at West Steps/);
});

test('records a short order as it was signed', async () => {
  const { app } = preview;
  await startDelivery('Azur Chandlery', 'Libeccio');
  await app.tap('Hand over');
  await app.recordPhotoAndName('Sam Okafor');

  await app.tap('Change delivered items');
  await app.tap('Provence rosé');
  await app.getField('Quantity delivered').fill('5');
  await app.tap('Damaged', 'radio');
  await app.tap('Save');
  await app.tap('Done');
  await app.signAndConfirm();

  await expectBothToShow('Libeccio', 'Not as ordered');
  await expectBothProofsToShow(['Signed by Sam Okafor', /Provence rosé.*damaged.*5 of 6 btl/]);
});

test('keeps the failed attempt beside the proof of the second attempt', async () => {
  const { app } = preview;
  await startDelivery('Riviera Provisions', 'Ponente');

  await app.tap('Couldn’t deliver');
  await app.tap('Nobody aboard', 'radio');
  await app.tap('End trip');
  await expectBothToShow('Ponente', /Assigned.*Shared only during a trip.*Nobody aboard/);

  await app.startTrip();
  await handOver('Maya Costa');
  await expectBothToShow('Ponente', /Delivered.*Nobody aboard/);
});

test('records both a cancellation and a concurrent offline handover', async () => {
  const { app, device, seller } = preview;
  await startDelivery('Cave du Port', 'Levante');
  await device.setAirplaneMode(true);
  await app.tap('Hand over');
  await app.recordPhotoAndName('Noor Haddad');

  await seller.press('Cancel order');
  await expectBothToShow('Levante', 'Cancelled');
  await app.signAndConfirm();
  await expect(app.getText('Proof pending')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(app.getText('Handed over after cancellation')).toBeVisible();
  await expect(app.getText('Proof sent')).toBeVisible();
  await expectBothToShow('Levante', /Cancelled.*Handed over after cancellation/);
  await expectBothProofsToShow(['Signed by Noor Haddad', 'after the order was cancelled']);
});
