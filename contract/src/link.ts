import { z } from 'zod';
import { driverProfileSchema } from './driver.ts';
import { emailSchema, idSchema, timestampSchema } from './primitives.ts';
import { storeCodeSchema } from './seller.ts';

const linkStatusSchema = z.enum(['pending', 'active', 'declined', 'removed']);
export type LinkStatus = z.infer<typeof linkStatusSchema>;

export const sellerLinkSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  sellerId: idSchema,
  origin: z.enum(['invite', 'request']),
  status: linkStatusSchema,
  storeName: z.string(),
  driverEmail: z.string().nullable().describe('Null after the driver deletes the account.'),
  driver: driverProfileSchema.nullable().describe('Null until the driver requests or accepts.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type SellerLink = z.infer<typeof sellerLinkSchema>;

export const linkInviteSchema = z.object({ email: emailSchema });

export const linkRequestSchema = z.union([
  z.object({ storeCode: storeCodeSchema }),
  z.object({ sellerEmail: emailSchema }),
]);
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const linkUpdateSchema = z.object({ status: linkStatusSchema.exclude(['pending']) });
export type LinkUpdate = z.infer<typeof linkUpdateSchema>;
