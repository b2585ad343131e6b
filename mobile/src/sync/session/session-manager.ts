import { routes, type Session } from '@yacht-delivery/contract';
import { Mutex } from 'async-mutex';
import type { LocationFix } from '../../device/location.ts';
import type { AccountEnvironment } from '../account/account-environment.ts';
import { openAccount, type OpenAccount } from '../account/open-account.ts';
import { ACCEPTED, type ApiResult } from '../api/api-result.ts';
import { createAuthorizedClient } from '../api/authorized-client.ts';
import type { HttpClient } from '../api/http-client.ts';
import { eraseAccountData } from '../storage/account-storage.ts';
import { createPersistentValue } from '../storage/persistent-value.ts';
import { createStore } from '../store.ts';
import { sessionRecordSchema, type SessionRecord, type SessionState } from './session-state.ts';
import { createTokenStorage } from './token-storage.ts';

type SessionDependencies = Omit<AccountEnvironment, 'driverId' | 'client' | 'reportError'> & {
  httpClient: HttpClient;
  loadSettings: () => Promise<unknown>;
};

/** Opens and closes the one account of this phone. Transitions run one at a time. */
export function createSessionManager({ httpClient, loadSettings, ...shared }: SessionDependencies) {
  const { device, signal: runtimeSignal } = shared;
  const { reportError, keyValueStorage: storage } = device;
  const state = createStore<SessionState>({ status: 'loading' });
  const record = createPersistentValue({ storage, reportError }, 'session', sessionRecordSchema);
  const tokens = createTokenStorage(device.secureStorage, httpClient, runtimeSignal);
  const mutex = new Mutex();
  let current: OpenAccount | undefined;
  let accountController: AbortController | undefined;
  /** The account whose deletion was requested and not answered, so the server may have done it. */
  let accountInDeletion: OpenAccount | undefined;
  runtimeSignal.addEventListener('abort', () => accountController?.abort());

  const sendRevocation = () => tokens.sendRevocation().catch(reportError);

  async function activateAccount({ driverId }: SessionRecord, newSession?: Session) {
    accountController?.abort();
    if (runtimeSignal.aborted) return;
    accountController = new AbortController();
    const { signal } = accountController;
    const client = createAuthorizedClient({
      httpClient,
      signal,
      initialAccessToken: newSession?.accessToken,
      readRefreshToken: () => tokens.readRefreshToken(driverId),
      onSessionExpired: () => void mutex.runExclusive(() => expireSession(signal)),
    });
    const reportAccountError = (error: unknown) => {
      if (!signal.aborted) reportError(error);
    };
    const environment = { ...shared, driverId, client, signal, reportError: reportAccountError };
    current = await openAccount(environment, newSession?.driver);
    state.set({ status: 'signedIn', account: current.account });
  }

  async function closeAccount(): Promise<void> {
    await current?.stopTracking();
    accountController?.abort();
    current = undefined;
  }

  function publishSignedOut(): void {
    const sessionRecord = record.get();
    const expiredSession = sessionRecord?.status === 'expired' ? sessionRecord : null;
    state.set({ status: 'signedOut', expiredSession });
  }

  /** Keeps the account's data for the driver's return. */
  async function expireSession(accountSignal: AbortSignal): Promise<void> {
    const sessionRecord = record.get();
    if (accountSignal.aborted || !current || !sessionRecord) return;
    const unsentCount = current.account.outboxSummary.get().totalCount;
    const hasLocalWork = unsentCount > 0 || current.account.drafts.get().size > 0;
    // The refusal can have another cause, so local work is never erased on a guess.
    if (current === accountInDeletion && !hasLocalWork) return signOut();
    // The record comes first, so that a kill cannot leave the driver signed in and not tracked.
    await record.publish({ ...sessionRecord, status: 'expired', unsentCount }).catch(reportError);
    await closeAccount();
    publishSignedOut();
  }

  /** Completes a sign-out, including one that a kill or a storage failure interrupted. */
  async function finishErasing(): Promise<void> {
    const sessionRecord = record.get();
    if (sessionRecord?.status !== 'erasing') return;
    const { driverId } = sessionRecord;
    await tokens.queueRevocation(driverId).catch(reportError);
    void sendRevocation();
    await eraseAccountData(device, driverId);
    await record.publish(null);
  }

  async function signOut(): Promise<void> {
    const sessionRecord = record.get();
    if (!current || !sessionRecord) return;
    current.cancelProofReminder();
    await closeAccount();
    await record.publish({ ...sessionRecord, status: 'erasing' }).catch(reportError);
    publishSignedOut();
    await finishErasing().catch(reportError);
  }

  async function restoreSession(): Promise<void> {
    await Promise.all([loadSettings(), record.load()]);
    const sessionRecord = record.get();
    if (sessionRecord?.status === 'active') return activateAccount(sessionRecord);
    await device.location.stopUpdates().catch(reportError);
    await finishErasing();
    await tokens.removeRefreshToken().catch(reportError);
    publishSignedOut();
  }

  /** Safe to repeat: the location task and the screens both call it. */
  function start(): Promise<void> {
    return mutex.runExclusive(async () => {
      const { status } = state.get();
      if (status !== 'loading' && status !== 'unavailable') return;
      await restoreSession().catch((error: unknown) => {
        reportError(error);
        state.set({ status: 'unavailable' });
      });
    });
  }

  async function storeSession(session: Session): Promise<void> {
    const { id: driverId, email } = session.driver;
    const sessionRecord = { driverId, email, status: 'active', unsentCount: 0 } as const;
    await closeAccount();
    await finishErasing();
    await tokens.writeRefreshToken(driverId, session.refreshToken);
    await record.publish(sessionRecord);
    await activateAccount(sessionRecord, session);
  }

  async function signIn(email: string, code: string): Promise<ApiResult<null>> {
    await sendRevocation();
    const input = { body: { email, code } };
    const result = await httpClient(routes.createSession, input, { signal: runtimeSignal });
    if (result.outcome !== 'accepted') return result;
    try {
      await mutex.runExclusive(() => storeSession(result.data));
      return ACCEPTED;
    } catch (error) {
      reportError(error);
      return { outcome: 'retryable', code: 'storage_failed', status: null };
    }
  }

  async function deleteAccount(): Promise<ApiResult<unknown>> {
    accountInDeletion = current;
    const result = (await current?.deleteOnServer()) ?? ACCEPTED;
    if (result.outcome === 'rejected') accountInDeletion = undefined;
    if (result.outcome === 'accepted') await mutex.runExclusive(signOut);
    return result;
  }

  async function handleLocationFixes(fixes: LocationFix[]): Promise<void> {
    await start();
    if (current) await current.handleLocationFixes(fixes);
    // With unreadable storage the trip may still be open, so updates keep running.
    else if (state.get().status === 'signedOut') await device.location.stopUpdates();
  }

  return {
    state,
    start,
    signIn,
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount,
    sendRevocation,
    handleLocationFixes,
  };
}
