import {
  createProofLine,
  idSchema,
  proofLineSchema,
  signatureDraftSchema,
  type Delivery,
  type ProofLine,
} from '@yacht-delivery/contract';
import { z } from 'zod';
import { createPersistentMap, type StorageDependencies } from '../storage/persistent-map.ts';

const handoverDraftSchema = z.object({
  /** Chosen with the draft, so that confirming twice writes one proof. */
  proofId: idSchema,
  photoPath: z.string().nullable(),
  /** Null until the driver types, when the delivery's `recipientName` is the suggestion. */
  signedName: z.string().nullable(),
  /** Null follows the order. A discrepancy or a signature fixes the lines. */
  lines: z.array(proofLineSchema).nullable(),
  signature: signatureDraftSchema.nullable(),
});
export type HandoverDraft = z.infer<typeof handoverDraftSchema>;

/** Drafts by delivery id. */
export type DraftMap = ReturnType<typeof createDraftMap>;

export function createDraftMap(dependencies: StorageDependencies) {
  return createPersistentMap(dependencies, 'drafts', handoverDraftSchema);
}

/** The lines that the recipient sees and signs for. */
export function getDraftLines(
  draft: Pick<HandoverDraft, 'lines'> | undefined,
  delivery: Pick<Delivery, 'orderLines'>,
): ProofLine[] {
  return draft?.lines ?? delivery.orderLines.map(createProofLine);
}
