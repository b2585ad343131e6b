import { useGlobalSearchParams, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccount } from '../runtime/use-account.ts';
import { useStore } from '../runtime/use-store.ts';

/** After sign-in, moves a driver with no active link to Stores once the links have loaded. */
export function FirstTabRedirect() {
  const router = useRouter();
  const { isAfterSignIn } = useGlobalSearchParams<{ isAfterSignIn?: string }>();
  const links = useStore(useAccount().links);
  const hasActiveLink = links?.some(({ status }) => status === 'active');
  // The Deliveries tab keeps the parameter, and returning to that tab must not redirect again.
  const hasDecidedRef = useRef(false);

  useEffect(() => {
    if (!isAfterSignIn || hasActiveLink === undefined || hasDecidedRef.current) return;
    hasDecidedRef.current = true;
    if (!hasActiveLink) router.navigate('/stores');
  }, [router, isAfterSignIn, hasActiveLink]);

  return null;
}
