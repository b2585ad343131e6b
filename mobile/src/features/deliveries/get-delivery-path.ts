type DeliveryScreen = 'trip' | 'chat' | 'handover' | 'gate-card';

/** The path of Delivery detail, or of one of the delivery's other screens. */
export function getDeliveryPath(deliveryId: string, screen?: DeliveryScreen): string {
  return screen ? `/deliveries/${deliveryId}/${screen}` : `/deliveries/${deliveryId}`;
}
