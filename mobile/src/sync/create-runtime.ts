import { routes } from '@yacht-delivery/contract';
import type { DeviceServices } from '../device/device.ts';
import { createHttpClient } from './api/http-client.ts';
import { createServerClock, type ServerClock } from './api/server-clock.ts';
import { createLanguage } from './language.ts';
import { createPermissions } from './permissions.ts';
import { createSessionManager } from './session/session-manager.ts';
import { createStore } from './store.ts';

/** The server waits for its SMTP relay before it answers. */
const LOGIN_CODE_TIMEOUT_MS = 30_000;

interface Connection {
  /** False after a failed request or a connectivity loss, until the server answers again. */
  isOnline: boolean;
  /** Server time of the latest response. */
  lastSyncAt: string | null;
}

export type Runtime = ReturnType<typeof createRuntime>;

/**
 * Everything that runs with no screen mounted. An entry point creates one runtime, passes it to
 * `App`, and passes location task events to `handleLocationFixes`.
 */
export function createRuntime({ device, apiUrl }: { device: DeviceServices; apiUrl: string }) {
  const { clock, network, appState, keyValueStorage: storage, reportError } = device;
  const controller = new AbortController();
  const { signal } = controller;
  const connection = createStore<Connection>({ isOnline: true, lastSyncAt: null });
  const serverClock = createServerClock({ storage, reportError }, clock);
  const permissions = createPermissions(device);
  const language = createLanguage(device);

  function markOffline(): void {
    if (connection.get().isOnline) connection.set({ ...connection.get(), isOnline: false });
  }

  const httpClient = createHttpClient({
    apiUrl,
    network,
    clock,
    onResponse: (response, sentAtMs) => {
      serverClock.recordDateHeader(response.headers.get('date'), sentAtMs);
      connection.set({ isOnline: true, lastSyncAt: serverClock.getTimestamp() });
    },
    onNetworkError: markOffline,
  });
  const session = createSessionManager({
    apiUrl,
    device,
    httpClient,
    serverClock,
    permissions,
    i18n: language.i18n,
    locale: language.locale,
    signal,
    loadSettings: () => Promise.all([serverClock.load(), permissions.load(), language.load()]),
  });

  const subscriptions = [
    network.subscribeToConnectivity((isConnected) => {
      if (isConnected) void session.sendRevocation();
      else markOffline();
    }),
    appState.subscribe((isActive) => {
      if (!isActive) return;
      language.refreshRegionalSettings();
      void session.start();
      void session.sendRevocation();
    }),
  ];

  return {
    session: session.state,
    connection,
    permissions,
    language,
    i18n: language.i18n,
    serverClock: serverClock as ServerClock,

    start: session.start,
    /** Ends timers, sockets and requests, and changes nothing in storage. */
    stop: () => {
      controller.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
    handleLocationFixes: session.handleLocationFixes,

    requestLoginCode: (email: string) => {
      const body = { email, locale: language.locale.get() };
      return httpClient(
        routes.requestLoginCode,
        { body },
        { signal, timeoutMs: LOGIN_CODE_TIMEOUT_MS },
      );
    },
    signIn: session.signIn,
    /** Erases the account's data, unsent items included. Works offline. */
    signOut: session.signOut,
    deleteAccount: session.deleteAccount,
  };
}
