import { screen, waitFor } from '@testing-library/react-native';
import { createManualClock } from '../../dev/fake-clock.ts';
import { insertEmailBreak } from '../../src/ui/insert-email-break.ts';
import {
  failRequests,
  findSelectedTab,
  getLoadedAccount,
  pressButton,
  signInOnScreen,
  submitEmail,
  typeText,
} from '../support/account-flows.ts';
import { getLatestLoginCode } from '../support/api.ts';
import { createTestDevice } from '../support/create-test-device.tsx';
import {
  createAssignedDelivery,
  createDriver,
  createEmail,
  createInvitedDriver,
  createSeller,
} from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

const SEND_FAILURE = 'Can’t send login code, retry';

function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function enterWrongCode(code) {
  await typeText('Login code', createWrongCode(code));
  await waitFor(() => expect(screen.getByLabelText('Login code')).toHaveDisplayValue(''));
  await screen.findByRole('button', { name: 'Sign in', busy: false });
}

describe('email step', () => {
  test('shows an error for a malformed email and sends no request', async () => {
    const { device } = await renderApp();

    await typeText('Email', 'driver@example');
    await pressButton('Send login code');

    expect(await screen.findByText(/Enter a full email address/)).toBeOnTheScreen();
    expect(device.network.requestLog).toEqual([]);
  });

  test('trims and lower-cases the email', async () => {
    const email = createEmail();
    await renderApp();

    await submitEmail(` ${email.toUpperCase()} `);

    expect(screen.getByText(insertEmailBreak(email))).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    const { device } = await renderApp();
    device.network.setInterceptor(() => new Promise(() => undefined));
    await typeText('Email', createEmail());

    await pressButton('Send login code');
    await pressButton('Send login code');

    expect(await screen.findByRole('button', { name: 'Send login code' })).toBeBusy();
    expect(device.network.requestLog).toHaveLength(1);
  });

  test('shows the send failure when the server cannot send mail', async () => {
    const { device } = await renderApp();
    failRequests(device, '/auth/request', 'mail_unavailable');

    await typeText('Email', createEmail());
    await pressButton('Send login code');

    expect(await screen.findByText(SEND_FAILURE)).toBeOnTheScreen();
  });

  test('Retry sends the code once the network is back', async () => {
    const { device } = await renderApp();
    device.network.setAirplaneMode(true);
    await typeText('Email', createEmail());
    await pressButton('Send login code');
    await screen.findByText(SEND_FAILURE);

    device.network.setAirplaneMode(false);
    await pressButton('Retry');

    expect(await screen.findByLabelText('Login code')).toBeOnTheScreen();
  });

  test('accepts the latest code after the hourly code limit', async () => {
    const email = createEmail();
    const { runtime } = await renderApp();
    for (let count = 0; count < 5; count += 1) await runtime.requestLoginCode(email);
    await typeText('Email', email);
    await pressButton('Send login code');

    await pressButton('Enter my code');
    await typeText('Login code', await getLatestLoginCode(email));

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('accepts a pasted code with a space', async () => {
    await renderApp();
    const code = await submitEmail(createEmail());

    await typeText('Login code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  });

  test('asks for all six digits of an incomplete code', async () => {
    await renderApp();
    await submitEmail(createEmail());

    await typeText('Login code', '123');
    await pressButton('Sign in');

    expect(await screen.findByText('Enter all six digits.')).toBeOnTheScreen();
  });

  test('shows an error for a wrong code', async () => {
    await renderApp();

    await enterWrongCode(await submitEmail(createEmail()));

    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('shows the attempt limit after five wrong codes', async () => {
    await renderApp();
    const code = await submitEmail(createEmail());
    for (let count = 0; count < 5; count += 1) await enterWrongCode(code);

    await typeText('Login code', code);

    expect(await screen.findByText(/Too many wrong attempts/)).toBeOnTheScreen();
  });

  test('offers a new code at once when the code has expired', async () => {
    const { device } = await renderApp();
    const code = await submitEmail(createEmail());
    failRequests(device, '/session', 'code_expired');

    await typeText('Login code', code);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('keeps the code after a network error', async () => {
    const { device } = await renderApp();
    const code = await submitEmail(createEmail());
    device.network.setAirplaneMode(true);

    await typeText('Login code', code);

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Login code')).toHaveDisplayValue(code);
  });

  test('sends a new code only after a 30 s countdown', async () => {
    const clock = createManualClock();
    await renderApp({ device: createTestDevice({ clock }) });
    await submitEmail(createEmail());
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    clock.advance(30_000);
    await pressButton('Send a new code');

    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  });

  test('Back returns to the email step with the email kept', async () => {
    const email = createEmail();
    await renderApp();
    await submitEmail(email);

    await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('after sign-in', () => {
  test('opens Deliveries for a driver with an active link', async () => {
    const { driver } = await createAssignedDelivery();
    await renderApp();

    await signInOnScreen(driver.email);

    expect(await screen.findByText('Aurora')).toBeOnTheScreen();
    expect(await findSelectedTab('Deliveries')).toBeOnTheScreen();
  });

  test('opens Stores for a driver with only an invite', async () => {
    const driver = await createInvitedDriver(await createSeller());
    await renderApp();

    await signInOnScreen(driver.email);

    expect(await findSelectedTab('Stores')).toBeOnTheScreen();
  });

  test('asks for the notification permission', async () => {
    const device = createTestDevice({ permissionStatus: 'undetermined' });
    await renderApp({ device });

    await signInOnScreen(createEmail());

    await waitFor(() => expect(device.notifications.permission.getPromptCount()).toBe(1));
  });
});

test('an expired session leads to Sign-in, which names the unsent work and its owner', async () => {
  const { driver, delivery } = await createAssignedDelivery();
  const app = await renderApp({ driver, initialUrl: '/settings' });
  const account = await getLoadedAccount(app);
  app.device.network.setAirplaneMode(true);
  await account.sendMessage(delivery.id, 'At gate B');

  await createDriver(driver.email);
  app.device.network.setAirplaneMode(false);

  expect(await screen.findByText('1 unsent item is safe on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(driver.email);
});
