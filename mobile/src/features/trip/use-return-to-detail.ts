import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';

/**
 * Once `shouldReturn` holds on the focused screen, shows Delivery detail directly above the tabs,
 * so that Back never leads to a trip or a handover that has ended.
 */
export function useReturnToDetail(deliveryId: string, shouldReturn: boolean): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!shouldReturn || !isFocused) return;
    router.dismissAll();
    router.push(getDeliveryPath(deliveryId));
  }, [deliveryId, isFocused, router, shouldReturn]);
}
