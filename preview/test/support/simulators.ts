import { expect, type Locator } from '@playwright/test';

/** What the seller and the crew can both do. */
export function createSimulator(region: Locator) {
  const dialog = region.getByRole('dialog');
  const press = (name: string) => region.getByRole('button', { name, exact: true }).click();

  async function submitDialog(buttonName: string) {
    await press(buttonName);
    await expect(dialog).toBeHidden();
  }

  return {
    region,
    dialog,
    press,
    submitDialog,
    getCard: (name: string) => region.getByRole('region', { name, exact: true }),
    getFact: (name: string) => region.getByRole('group', { name }).getByRole('definition'),
    async moveDelivery(location: string) {
      await press('Move');
      await dialog.getByLabel('Fill in from the map').selectOption(location);
      await submitDialog('Tell the driver');
    },
    async sendMessage(body: string) {
      await region.getByRole('textbox', { name: 'Message' }).fill(body);
      await press('Send');
    },
  };
}

interface Order {
  driverEmail: string;
  yachtName: string;
  location: string;
}

export function createSellerSimulator(region: Locator) {
  const simulator = createSimulator(region);
  const { dialog, press, submitDialog, getCard } = simulator;
  return {
    ...simulator,
    selectStore: (storeName: string) =>
      region.getByRole('combobox', { name: 'Store' }).selectOption(storeName),
    getDriverRow: (email: string) =>
      getCard('Drivers').getByRole('listitem').filter({ hasText: email }),
    async inviteDriver(email: string) {
      await region.getByLabel('Driver’s email').fill(email);
      await press('Invite');
    },
    /** The order has one line: 6 btl of Provence rosé. */
    async createDelivery({ driverEmail, yachtName, location }: Order) {
      await press('New delivery');
      await dialog.getByRole('combobox', { name: 'Driver' }).selectOption(driverEmail);
      await dialog.getByLabel('Order reference').fill(`${yachtName}-${Date.now()}`);
      await dialog.getByLabel('Yacht', { exact: true }).fill(yachtName);
      await dialog.getByLabel('Item 1').fill('Provence rosé');
      await dialog.getByLabel('Quantity 1').fill('6');
      await dialog.getByLabel('Unit 1').fill('btl');
      await dialog.getByLabel('Fill in from the map').selectOption(location);
      await submitDialog('Create delivery');
      await expect(getCard(yachtName)).toBeVisible();
    },
  };
}
