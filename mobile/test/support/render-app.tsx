import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { AppProviders } from '../../src/app-providers.tsx';
import { createRuntime } from '../../src/sync/create-runtime.ts';
import { apiUrl, getLatestLoginCode } from './api.ts';
import { registerCleanup } from './cleanup.ts';
import { createTestDevice } from './create-test-device.tsx';

// Jest has no `require.context`, so this reads the directory that `App` gives to Metro.
const routeContext = getMockContext(path.join(__dirname, '../../src/routes'));

interface RenderAppOptions {
  /** Signs this driver in before the first render. Without it the app opens signed out. */
  driver?: { email: string };
  /** The default is `createTestDevice()`. */
  device?: ReturnType<typeof createTestDevice>;
  /** The route to open, as a deep link does. */
  initialUrl?: string;
}

async function signIn(runtime, email: string) {
  expect(await runtime.requestLoginCode(email)).toMatchObject({ outcome: 'accepted' });
  const loginCode = await getLatestLoginCode(email);
  expect(await runtime.signIn(email, loginCode)).toMatchObject({ outcome: 'accepted' });
}

async function launchApp(device, { driver, initialUrl = '/' }: RenderAppOptions) {
  const runtime = createRuntime({ device, apiUrl });
  registerCleanup(runtime.stop);
  device.location.setTaskHandler(runtime.handleLocationFixes);
  await runtime.start();
  if (driver) await signIn(runtime, driver.email);
  const view = await render(
    <AppProviders device={device} runtime={runtime}>
      <ExpoRoot context={routeContext} location={initialUrl} />
    </AppProviders>,
  );
  return { runtime, view };
}

/** Renders the whole app on the fake Device, against the server that Jest's global setup started. */
export async function renderApp({
  device = createTestDevice(),
  ...options
}: RenderAppOptions = {}) {
  // Responses and socket frames update the screen at any time, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  let launch = await launchApp(device, options);

  return {
    device,
    /** The current runtime, which `restart` replaces. */
    get runtime() {
      return launch.runtime;
    },
    /** Ends the app and launches it again on the same Device, so only stored data survives. */
    async restart({ initialUrl }: Pick<RenderAppOptions, 'initialUrl'> = {}) {
      await launch.view.unmount();
      await launch.runtime.stop();
      launch = await launchApp(device, { initialUrl });
    },
  };
}
