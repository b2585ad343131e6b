import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../ui/theme.ts';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useStoreSelector } from '../runtime/use-store.ts';
import { ErrorScreen } from './error-screen.tsx';
import { useNotificationTaps } from './use-notification-taps.ts';

export function RootLayout() {
  const runtime = useRuntime();
  const { scheme, colors } = useTheme();
  const isStorageUnavailable = useStoreSelector(
    runtime.session,
    ({ status }) => status === 'unavailable',
  );
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      {isStorageUnavailable ? (
        <ErrorScreen cause="storageUnavailable" onRetry={runtime.start} />
      ) : (
        <RootStack />
      )}
    </ThemeProvider>
  );
}

function RootStack() {
  useNotificationTaps();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="(signed-in)" />
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
