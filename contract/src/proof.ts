import { z } from 'zod';
import { LIMITS } from './limits.ts';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './primitives.ts';
import { signatureDraftSchema, signatureSchema } from './signature.ts';

export const discrepancyReasonSchema = z.enum(['missing', 'damaged', 'refused']);

const quantitySchema = z.int().min(0).max(LIMITS.maxQuantity);

/** An order line as the recipient saw it when signing. */
export const proofLineSchema = z
  .object({
    name: createTextSchema(1, LIMITS.maxLineNameLength),
    unit: createTextSchema(0, LIMITS.maxUnitLength),
    orderedQuantity: quantitySchema,
    deliveredQuantity: quantitySchema,
    reason: discrepancyReasonSchema.nullable(),
  })
  .refine((line) => line.deliveredQuantity <= line.orderedQuantity, {
    path: ['deliveredQuantity'],
    error: 'must be at most orderedQuantity',
  })
  .refine((line) => line.deliveredQuantity >= line.orderedQuantity || line.reason !== null, {
    path: ['reason'],
    error: 'is required when deliveredQuantity is less than orderedQuantity',
  });
export type ProofLine = z.infer<typeof proofLineSchema>;

export const proofSubmissionSchema = z.object({
  id: idSchema,
  signedName: nameSchema,
  signature: signatureSchema,
  capturedAt: timestampSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  lines: z
    .array(proofLineSchema)
    .max(LIMITS.maxOrderLineCount)
    .optional()
    .describe('Defaults to the current order lines, all as ordered.'),
});
export type ProofSubmission = z.infer<typeof proofSubmissionSchema>;

export const proofSummarySchema = z.object({
  id: idSchema,
  signedName: z.string(),
  capturedAt: timestampSchema,
  photoUrl: z.string().nullable().describe('A path on this API. Null until the photo arrives.'),
  isAfterCancellation: z.boolean(),
  discrepancyCount: z.int(),
});

export const proofSchema = proofSummarySchema.extend({
  deliveryId: idSchema,
  signature: signatureDraftSchema,
  signatureSvg: z.string(),
  lines: z.array(proofLineSchema),
  lat: latitudeSchema.nullable().describe('Null for crew, and when captured outside a trip.'),
  lng: longitudeSchema.nullable(),
  receivedAt: timestampSchema,
});
export type Proof = z.infer<typeof proofSchema>;

export function createProofLine(line: { name: string; unit: string; quantity: number }): ProofLine {
  const { name, unit, quantity } = line;
  return { name, unit, orderedQuantity: quantity, deliveredQuantity: quantity, reason: null };
}

export function hasDiscrepancy(line: ProofLine): boolean {
  return line.reason !== null;
}
