import type { Delivery } from '@yacht-delivery/contract';
import type { Phone } from '../phone/create-phone.ts';
import { DrivingCard } from './driving-card.tsx';
import { NotificationsCard } from './notifications-card.tsx';
import { OpenedUrlsCard } from './opened-urls-card.tsx';
import { PermissionsCard, SystemCard } from './phone-settings-cards.tsx';
import { usePushDelivery } from './use-notifications.ts';

export function DeviceControls({ phone, destination }: { phone: Phone; destination?: Delivery }) {
  usePushDelivery(phone);
  return (
    <>
      <DrivingCard phone={phone} delivery={destination} />
      <NotificationsCard phone={phone} />
      <OpenedUrlsCard phone={phone} />
      <PermissionsCard phone={phone} />
      <SystemCard phone={phone} />
    </>
  );
}
