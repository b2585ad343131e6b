import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Device } from './device/views.ts';
import { RuntimeProvider } from './features/runtime/runtime-provider.tsx';
import type { Runtime } from './sync/create-runtime.ts';
import { FormatterProvider } from './ui/formatter-context.tsx';

interface AppProvidersProps {
  device: Device;
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ device, runtime, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeProvider device={device} runtime={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <FormatterProvider device={device}>{children}</FormatterProvider>
          </I18nextProvider>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
