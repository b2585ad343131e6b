import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Device } from './device/views.ts';
import { RuntimeProvider } from './features/runtime/runtime-context.tsx';
import { useStore } from './features/runtime/use-store.ts';
import type { Runtime } from './sync/create-runtime.ts';
import { FormatterProvider } from './ui/formatter-context.tsx';

interface AppProvidersProps {
  device: Device;
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ device, runtime, children }: AppProvidersProps) {
  const regionalSettings = useStore(runtime.language.regionalSettings);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeProvider device={device} runtime={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <FormatterProvider regionalSettings={regionalSettings}>{children}</FormatterProvider>
          </I18nextProvider>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
