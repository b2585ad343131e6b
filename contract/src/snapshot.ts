import { z } from 'zod';
import { deliverySchema } from './delivery.ts';
import { driverSchema } from './driver.ts';
import { sellerLinkSchema } from './link.ts';

export const snapshotSchema = z.object({
  driver: driverSchema,
  links: z.array(sellerLinkSchema),
  deliveries: z.array(deliverySchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
