import type { AccountData } from './account-data.ts';
import type { AccountEnvironment } from './account-environment.ts';
import type { AccountServices } from './account-services.ts';

/** How often a trip is checked for its timeout, a stale position and a changed permission. */
const TRIP_CHECK_INTERVAL_MS = 15_000;

/** Connects the services to the phone's events, until `environment.signal` aborts. */
export async function runAccountServices(
  environment: AccountEnvironment,
  { outbox, deliveries }: AccountData,
  services: AccountServices,
): Promise<void> {
  const { device, permissions, signal } = environment;
  const { appState, clock, network, notifications } = device;
  const { runner, socket, tracker, synchronizer, registration, localNotifications } = services;
  let tripCheckTimer: unknown;

  function scheduleTripCheck(): void {
    if (tripCheckTimer !== undefined || !tracker.tracking.get() || signal.aborted) return;
    tripCheckTimer = clock.setTimeout(() => {
      tripCheckTimer = undefined;
      scheduleTripCheck();
      void permissions.refresh().then(tracker.reconcile);
    }, TRIP_CHECK_INTERVAL_MS);
  }

  function handleTrackingChange(): void {
    localNotifications.updateTripReminder(tracker.tracking.get());
    scheduleTripCheck();
  }

  function resumeNetworkWork(): void {
    void outbox.loadUnreadableItems().then(runner.sendAllItems);
    if (!appState.isActive()) return;
    socket.send({ type: 'connect' });
    // The socket fetches too, but a network can block WebSockets and allow HTTP.
    void synchronizer.fetchAll();
    registration.register();
  }

  function handleAppStateChange(isActive: boolean): void {
    if (!isActive) {
      socket.send({ type: 'disconnect' });
      return;
    }
    services.locationUpdates.invalidateState();
    void permissions.refresh().then(tracker.reconcile);
    resumeNetworkWork();
  }

  await tracker.reconcile();
  if (signal.aborted) return;
  runner.start();
  socket.start();

  const subscriptions = [
    deliveries.subscribe(() => void tracker.reconcile()),
    permissions.state.subscribe(() => void tracker.reconcile()),
    tracker.tracking.subscribe(handleTrackingChange),
    outbox.items.subscribe(() => localNotifications.updateProofReminder(outbox.items.get())),
    environment.locale.subscribe(registration.register),
    notifications.subscribeToPushToken(registration.setPushToken),
    notifications.subscribeToReceived((data) => void services.serverEvents.handlePush(data)),
    notifications.subscribeToTaps((data) => void services.serverEvents.handlePush(data)),
    appState.subscribe(handleAppStateChange),
    network.subscribeToConnectivity((isConnected) => {
      if (isConnected) resumeNetworkWork();
    }),
  ];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    if (tripCheckTimer !== undefined) clock.clearTimeout(tripCheckTimer);
    runner.stop();
    socket.stop();
  });

  handleTrackingChange();
  localNotifications.updateProofReminder(outbox.items.get());
  if (appState.isActive()) resumeNetworkWork();
}
