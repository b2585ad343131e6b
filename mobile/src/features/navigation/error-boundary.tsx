import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDevice } from '../runtime/runtime-context.tsx';
import { ErrorScreen } from './error-screen.tsx';

/** Replaces the screens only. Tracking and the outbox run outside React, so they continue. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useDevice();
  useEffect(() => reportError(error), [error, reportError]);
  // This replaces RootLayout, and with it that layout's SafeAreaProvider.
  return (
    <SafeAreaProvider>
      <ErrorScreen cause="crash" onRetry={retry} />
    </SafeAreaProvider>
  );
}
