import { z } from 'zod';
import { deliveryStateSchema } from './delivery-machine.ts';
import { handoverTypeSchema } from './delivery.ts';
import { LIMITS } from './limits.ts';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  phoneSchema,
  timestampSchema,
} from './primitives.ts';

/** Returns the IANA spelling of `timeZone`, or an empty string when it is not a zone name. */
function normalizeTimeZone(timeZone: string): string {
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return /^[+-]/.test(resolved) ? '' : resolved;
  } catch {
    return '';
  }
}

const timeZoneSchema = z
  .string()
  .trim()
  .overwrite(normalizeTimeZone)
  .min(1, { error: 'must be an IANA time zone, such as Europe/Paris' });

const windowTimeSchema = timestampSchema.regex(/^2[01]/, { error: 'must be in 2000 to 2199' });

const orderLineInputSchema = z.object({
  name: createTextSchema(1, LIMITS.maxLineNameLength),
  quantity: z.int().min(1).max(LIMITS.maxQuantity),
  unit: createTextSchema(0, LIMITS.maxUnitLength),
  note: noteSchema.nullish(),
});

const destinationFields = {
  berth: createTextSchema(1, LIMITS.maxBerthLength),
  berthLat: latitudeSchema,
  berthLng: longitudeSchema,
  gateLat: latitudeSchema.nullish(),
  gateLng: longitudeSchema.nullish(),
  handoverType: handoverTypeSchema.optional(),
};

const editableFields = {
  yachtName: nameSchema,
  marina: nameSchema,
  ...destinationFields,
  accessNotes: createTextSchema(0, LIMITS.maxAccessNotesLength),
  recipientName: nameSchema.nullish(),
  recipientPhone: phoneSchema.nullish(),
  windowStart: windowTimeSchema,
  windowEnd: windowTimeSchema,
  timeZone: timeZoneSchema,
  orderLines: z.array(orderLineInputSchema).min(1).max(LIMITS.maxOrderLineCount),
};

function hasCompleteGatePoint(input: { gateLat?: number | null; gateLng?: number | null }) {
  return typeof input.gateLat === typeof input.gateLng;
}
const INCOMPLETE_GATE_POINT = {
  path: ['gateLng'],
  error: 'must match gateLat: both numbers, both null or both absent',
};

export const deliveryCreationSchema = z
  .object({ driverId: idSchema, orderRef: nameSchema, ...editableFields })
  .refine(hasCompleteGatePoint, INCOMPLETE_GATE_POINT);
export type DeliveryCreation = z.infer<typeof deliveryCreationSchema>;

/** Strict, so that an attempt to change `driverId` or `orderRef` is refused and not ignored. */
export const deliveryUpdateSchema = z
  .strictObject(editableFields)
  .partial()
  .refine(hasCompleteGatePoint, INCOMPLETE_GATE_POINT);
export type DeliveryUpdate = z.infer<typeof deliveryUpdateSchema>;

export const destinationUpdateSchema = z
  .object({ ...destinationFields, marina: nameSchema.optional().describe('Seller only.') })
  .refine(hasCompleteGatePoint, INCOMPLETE_GATE_POINT);

export const acknowledgementSchema = z.object({ destinationVersion: z.int32().min(1) });

export const deliveryListQuerySchema = pageQuerySchema.extend({
  state: deliveryStateSchema.optional(),
  orderRef: nameSchema.optional(),
});

export const crewTokenCreationSchema = z.object({ displayName: nameSchema.nullish() });

export const crewTokenSchema = z.object({
  id: idSchema,
  token: z.string().describe('Returned once. The server stores only its hash.'),
});
