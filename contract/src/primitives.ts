import parsePhoneNumber from 'libphonenumber-js/min';
import { z } from 'zod';
import { LIMITS } from './limits.ts';

// With the u flag a surrogate pair is one code point, so the range matches only unpaired halves.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed user text that PostgreSQL can store unchanged. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), {
      error: 'must not contain NUL or an unpaired surrogate',
    });
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const emptySchema = z.object({});

export const timestampSchema = z.iso.datetime({ offset: true });

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const nameSchema = createTextSchema(1, LIMITS.maxNameLength);

export const noteSchema = createTextSchema(0, LIMITS.maxNoteLength);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, { error: 'must be an email address' });

function formatInternationalNumber(text: string): string {
  const phoneNumber = parsePhoneNumber(text.replace(/^00/, '+'), { extract: false });
  return phoneNumber?.isPossible() ? phoneNumber.number : '';
}

/** Accepts "+33 6 12 34 56 78" or "0033 6.12.34.56.78" and outputs E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .overwrite(formatInternationalNumber)
  .min(1, { error: 'must be a phone number with its country code, such as +33 6 12 34 56 78' });

/** Groups the digits of an E.164 number for display: "+33 6 12 34 56 78". */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumber(phone)?.formatInternational() ?? phone;
}

export const LOCALES = ['en', 'fr', 'es', 'it'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(50),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
