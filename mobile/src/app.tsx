import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';
import { AppProviders } from './app-providers.tsx';
import type { Device } from './device/views.ts';
import { useStoreSelector } from './features/runtime/use-store.ts';
import type { Runtime } from './sync/create-runtime.ts';
import { FONT_ASSETS } from './ui/fonts.ts';

const routeContext = require.context('./routes');

interface AppProps {
  device: Device;
  runtime: Runtime;
  /** Called when the first screen has rendered, to hide the splash screen. */
  onReady?: () => void;
}

export function App({ device, runtime, onReady }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionLoaded = useStoreSelector(runtime.session, ({ status }) => status !== 'loading');
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void runtime.start(), [runtime]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <AppProviders device={device} runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
