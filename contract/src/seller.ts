import { z } from 'zod';
import { LIMITS } from './limits.ts';
import { emailSchema, idSchema, nameSchema, phoneSchema } from './primitives.ts';

/** Omits 0, O, 1 and I, which readers confuse. */
export const STORE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const storeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(new RegExp(`^[${STORE_CODE_ALPHABET}]{${LIMITS.storeCodeLength}}$`), {
    error: `must be ${LIMITS.storeCodeLength} letters or digits, without 0, O, 1 or I`,
  });

export const sellerCreationSchema = z.object({
  storeName: nameSchema,
  email: emailSchema,
  phone: phoneSchema.nullish(),
});

/** The part of a seller that drivers and crew can read. */
export const sellerProfileSchema = z.object({
  storeName: z.string(),
  phone: z.string().nullable(),
});

export const sellerWithApiKeySchema = sellerProfileSchema.extend({
  id: idSchema,
  email: z.string(),
  storeCode: z.string(),
  apiKey: z.string().describe('Returned once. The server stores only its hash.'),
});
export type SellerWithApiKey = z.infer<typeof sellerWithApiKeySchema>;
