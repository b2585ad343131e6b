import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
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
      {/* The router's provider measures insets on phones only. This one starts from its values. */}
      <SafeAreaProvider>
        {isStorageUnavailable ? (
          <ErrorScreen cause="storageUnavailable" onRetry={runtime.start} />
        ) : (
          <RootStack />
        )}
      </SafeAreaProvider>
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
