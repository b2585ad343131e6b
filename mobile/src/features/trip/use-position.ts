import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { getCurrentPosition } from './sharing-state.ts';

/** Renders again with each fix, so only the components that draw the position call it. */
export function usePosition(deliveryId: string) {
  return useStoreSelector(useAccount().tracking, (tracking) =>
    getCurrentPosition(tracking, deliveryId),
  );
}
