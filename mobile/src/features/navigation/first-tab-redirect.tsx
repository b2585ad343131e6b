import { useGlobalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../runtime/use-account.ts';
import { useStore } from '../runtime/use-store.ts';

/** After sign-in, moves a driver with no active link to Stores once the links have loaded. */
export function FirstTabRedirect() {
  const router = useRouter();
  const { isAfterSignIn } = useGlobalSearchParams<{ isAfterSignIn?: string }>();
  const links = useStore(useAccount().links);
  const hasActiveLink = links?.some(({ status }) => status === 'active');

  useEffect(() => {
    if (!isAfterSignIn || hasActiveLink === undefined) return;
    router.setParams({ isAfterSignIn: undefined });
    if (!hasActiveLink) router.navigate('/stores');
  }, [router, isAfterSignIn, hasActiveLink]);

  return null;
}
