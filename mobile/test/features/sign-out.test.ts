import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '@yacht-delivery/contract';
import { findSelectedTab, pressButton, signInOnScreen } from '../support/account-flows.ts';
import { createEmail } from '../support/factories.ts';
import { renderSettings, renderSettingsWithQueuedMessage } from '../support/render-settings.ts';

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Email');
}

function getDelivery({ seller, delivery }) {
  return seller.api(routes.getDelivery, { params: { id: delivery.id } });
}

describe('sign-out', () => {
  test('leads to an empty Sign-in form', async () => {
    await renderSettings();

    await signOut();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('the next driver starts on Stores and sees none of the previous account', async () => {
    await renderSettings();
    await signOut();

    await signInOnScreen(createEmail());

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
    expect(screen.queryByText(/Aurora|Riviera/, { includeHiddenElements: true })).toBeNull();
  });

  test('names and pauses a running trip', async () => {
    const context = await renderSettings();
    await context.account.startTrip(context.delivery.id);
    await screen.findByText('Everything is sent');
    await waitFor(async () => expect((await getDelivery(context)).state).toBe('en_route'));
    await context.account.sendNow();

    await pressButton('Sign out');
    await screen.findByText('Your trip to Aurora will be paused');
    await pressButton('Sign out');

    await waitFor(async () => expect((await getDelivery(context)).state).toBe('assigned'));
    expect(context.device.location.isStarted()).toBe(false);
  });

  test('is blocked by unsent items, and names them', async () => {
    await renderSettingsWithQueuedMessage();

    await pressButton('Sign out');

    expect(await screen.findByText('Some work isn’t sent yet')).toBeOnTheScreen();
    expect(screen.getByText('1 message')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /sign out/i })).toBeNull();
  });

  test('names an unconfirmed handover as a loss', async () => {
    const { account, delivery } = await renderSettings();
    await account.setSignedName(delivery.id, 'Anna Lindqvist');

    await pressButton('Sign out');

    expect(await screen.findByText('1 unconfirmed handover')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Erase and sign out' })).toBeOnTheScreen();
  });

  test('is unblocked by "Send now"', async () => {
    const { restoreNetwork } = await renderSettingsWithQueuedMessage();
    await pressButton('Sign out');
    await screen.findByText('Some work isn’t sent yet');
    restoreNetwork();

    await pressButton('Send now');

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
    expect(screen.queryByText('This will be lost')).toBeNull();
  });

  test('erases unsent items once the driver confirms the loss', async () => {
    const { device } = await renderSettingsWithQueuedMessage();

    await pressButton('Sign out');
    await pressButton('Continue without sending');
    await pressButton('Erase and sign out');

    await screen.findByLabelText('Email');
    await waitFor(() =>
      expect([...device.keyValueStorage.store.values()].join()).not.toContain('At gate B'),
    );
  });
});

describe('account deletion', () => {
  test('cancels the open deliveries and leads to Sign-in', async () => {
    const context = await renderSettings();

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(await getDelivery(context)).toMatchObject({ state: 'cancelled' });
  });

  test('the same email then starts with no stores', async () => {
    const { driver } = await renderSettings();
    await pressButton('Delete account');
    await pressButton('Delete my account');

    await signInOnScreen(driver.email);

    expect(await screen.findByText(/^No stores yet/)).toBeOnTheScreen();
  });

  test('shows an error offline and keeps the session', async () => {
    const { app } = await renderSettings();
    app.device.network.setAirplaneMode(true);

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(app.runtime.session.get().status).toBe('signedIn');
  });

  test('is blocked by unsent items', async () => {
    await renderSettingsWithQueuedMessage();

    await pressButton('Delete account');

    expect(await screen.findByText('Some work isn’t sent yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /delete/i })).toBeNull();
  });
});
