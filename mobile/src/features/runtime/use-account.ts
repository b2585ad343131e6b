import { useState } from 'react';
import type { Account } from '../../sync/account/open-account.ts';
import { useRuntime } from './runtime-context.tsx';
import { useStoreSelector } from './use-store.ts';

/**
 * For screens behind the sign-in guard. A screen can render once more after sign-out, before the
 * guard removes it, and then keeps the account that it had.
 */
export function useAccount(): Account {
  const currentAccount = useStoreSelector(useRuntime().session, (session) =>
    session.status === 'signedIn' ? session.account : null,
  );
  const [accountAtMount] = useState(currentAccount);
  const account = currentAccount ?? accountAtMount;
  if (!account) throw new Error('useAccount requires session.status to be "signedIn"');
  return account;
}
