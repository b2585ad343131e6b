import { Stack, usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { SheetHost } from '../../ui/sheet-host.tsx';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useStoreSelector } from '../runtime/use-store.ts';

/** The sign-in guard: its screens mount only with an account. */
export function SignedInLayout() {
  const isSignedIn = useStoreSelector(useRuntime().session, ({ status }) => status === 'signedIn');
  const [wasSignedInAtMount] = useState(isSignedIn);
  if (!isSignedIn) return <SignInRedirect shouldReturn={!wasSignedInAtMount} />;

  return (
    <SheetHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="profile" />
        <Stack.Screen name="deliveries/[id]/index" />
        <Stack.Screen name="deliveries/[id]/chat" />
        <Stack.Screen name="deliveries/[id]/gate-card" />
        {/* From iOS 26 the back swipe starts anywhere, and competes with a pan or a signature. */}
        <Stack.Screen name="deliveries/[id]/trip" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="deliveries/[id]/handover" options={{ gestureEnabled: false }} />
      </Stack>
    </SheetHost>
  );
}

/** `shouldReturn` is true for a link opened while signed out, and false after a sign-out. */
function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }) {
  const router = useRouter();
  const pathname = usePathname();
  const [params] = useState(shouldReturn && pathname !== '/' ? { returnPath: pathname } : {});
  // `dismissTo` reuses an open Sign-in screen, which keeps a half-entered code.
  useEffect(() => router.dismissTo({ pathname: '/sign-in', params }), [router, params]);
  return null;
}
