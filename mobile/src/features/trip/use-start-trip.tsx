import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { findEnRouteDelivery } from '../../sync/trip/trip-commands.ts';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { LocationDisclosureSheet, WhileUsingSheet } from './location-sheets.tsx';
import { SaveFailedSheet } from './save-failed-sheet.tsx';
import { SecondTripSheet } from './second-trip-sheet.tsx';
import { waitUntilActive } from './wait-until-active.ts';

interface StartRequest {
  delivery: DeliveryView;
  shouldPauseOpenTrip: boolean;
}

type Prompt =
  | { kind: 'secondTrip'; request: StartRequest; openDelivery: DeliveryView }
  | { kind: 'disclosure' | 'whileUsing'; request: StartRequest };

/**
 * Asks whatever is needed to start a trip, starts it and opens the trip map. For a delivery that
 * is already en route, it moves the trip to this phone. The caller renders `sheets`.
 */
export function useStartTrip() {
  const router = useRouter();
  const account = useAccount();
  const { permissions } = useRuntime();
  const { appState, haptics } = useDevice();
  const command = useCommand();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function runStep(step: () => Promise<void>) {
    setPrompt(null);
    command.run(step);
  }

  /** The system's prompt or settings page can still cover the app when its request resolves. */
  async function requestPermission(showPrompt: () => Promise<unknown>) {
    await showPrompt();
    await waitUntilActive(appState);
    await permissions.refresh();
  }

  async function checkOpenTrip(request: StartRequest) {
    const openDelivery = findEnRouteDelivery(account.deliveries.get());
    if (openDelivery && openDelivery.id !== request.delivery.id) {
      setPrompt({ kind: 'secondTrip', request, openDelivery });
    } else {
      await checkPermissions({ ...request, shouldPauseOpenTrip: openDelivery !== undefined });
    }
  }

  async function checkPermissions(request: StartRequest) {
    await permissions.refresh();
    const needsForeground = permissions.state.get().location.foreground !== 'granted';
    if (needsForeground) await requestPermission(permissions.requestForegroundLocation);

    const { location, hasAskedForBackgroundLocation } = permissions.state.get();
    const isWhileUsing = location.foreground === 'granted' && location.background !== 'granted';
    if (isWhileUsing && !hasAskedForBackgroundLocation) setPrompt({ kind: 'disclosure', request });
    else if (isWhileUsing && needsForeground) setPrompt({ kind: 'whileUsing', request });
    else await startTrip(request);
  }

  async function requestBackgroundLocation(request: StartRequest) {
    await requestPermission(permissions.requestBackgroundLocation);
    if (permissions.state.get().location.background === 'granted') await startTrip(request);
    else setPrompt({ kind: 'whileUsing', request });
  }

  async function startTrip(request: StartRequest) {
    const { delivery, shouldPauseOpenTrip } = request;
    const result = await account.startTrip(delivery.id, { shouldPauseOpenTrip });
    // Another trip can open while a permission prompt is showing.
    if (result === 'tripInProgress') await checkOpenTrip(request);
    if (result !== 'started') return;
    haptics.play('impact');
    router.navigate(getDeliveryPath(delivery.id, 'trip'));
  }

  const closePrompt = () => setPrompt(null);
  const sheets = (
    <>
      {prompt?.kind === 'secondTrip' && (
        <SecondTripSheet
          openDelivery={prompt.openDelivery}
          nextDelivery={prompt.request.delivery}
          onFinish={() => {
            closePrompt();
            router.navigate(getDeliveryPath(prompt.openDelivery.id, 'trip'));
          }}
          onPause={() =>
            runStep(() => checkPermissions({ ...prompt.request, shouldPauseOpenTrip: true }))
          }
          onClose={closePrompt}
        />
      )}
      {prompt?.kind === 'disclosure' && (
        <LocationDisclosureSheet
          onAccept={() => runStep(() => requestBackgroundLocation(prompt.request))}
          onDecline={() => setPrompt({ ...prompt, kind: 'whileUsing' })}
          onClose={closePrompt}
        />
      )}
      {prompt?.kind === 'whileUsing' && (
        <WhileUsingSheet
          onStart={() => runStep(() => startTrip(prompt.request))}
          onClose={closePrompt}
        />
      )}
      {command.hasFailed && <SaveFailedSheet action="start" onClose={command.clearFailure} />}
    </>
  );

  return {
    requestStart: (delivery: DeliveryView) =>
      runStep(() => checkOpenTrip({ delivery, shouldPauseOpenTrip: false })),
    isStarting: command.isRunning,
    sheets,
  };
}
