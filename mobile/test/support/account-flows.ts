import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HTTP_STATUS_BY_ERROR_CODE } from '@yacht-delivery/contract';
import { Response } from 'undici';
import { getLatestLoginCode } from './api.ts';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name: new RegExp(`^${name}`), selected: true });
}

export function waitUntilTextIsAbsent(text: string | RegExp) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** Completes the email step of Sign-in, and resolves to the code that the server mailed. */
export async function submitEmail(email: string) {
  await typeText('Email', email);
  await pressButton('Send login code');
  await screen.findByLabelText('Login code');
  return getLatestLoginCode(email.trim().toLowerCase());
}

export async function signInOnScreen(email: string) {
  await typeText('Login code', await submitEmail(email));
}

export async function requestToJoin(storeCodeOrEmail: string) {
  await pressButton('Request to join');
  await typeText('Store code or seller email', storeCodeOrEmail);
  await pressButton('Send request');
}

/** Resolves to the signed-in account once it has its first snapshot. */
export async function getLoadedAccount(app) {
  const { account } = app.runtime.session.get();
  await waitFor(() => expect(account.loadStatus.get()).toBe('loaded'));
  return account;
}

/** Answers each request whose path ends with `pathSuffix` with the API error `code`. */
export function failRequests(device, pathSuffix: string, code: string) {
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  device.network.setInterceptor(async (request, forward) =>
    request.path.endsWith(pathSuffix)
      ? Response.json({ error: { code, message: code } }, { status })
      : forward(),
  );
}
