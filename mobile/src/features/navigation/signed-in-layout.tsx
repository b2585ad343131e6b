import { Stack } from 'expo-router';
import { SheetHost } from '../../ui/sheet-host.tsx';

export function SignedInLayout() {
  return (
    <SheetHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="profile" />
        <Stack.Screen name="deliveries/[id]/index" />
        <Stack.Screen name="deliveries/[id]/trip" />
        <Stack.Screen name="deliveries/[id]/chat" />
        <Stack.Screen name="deliveries/[id]/gate-card" />
        {/* The iOS back swipe starts anywhere on the screen, so it would take signature strokes. */}
        <Stack.Screen name="deliveries/[id]/handover" options={{ gestureEnabled: false }} />
      </Stack>
    </SheetHost>
  );
}
