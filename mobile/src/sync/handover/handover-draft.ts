import {
  createProofLine,
  hasDiscrepancy,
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
  /** Null is all as ordered. A signature fixes the lines. */
  lines: z.array(proofLineSchema).nullable(),
  signature: signatureDraftSchema.nullable(),
});
export type HandoverDraft = z.infer<typeof handoverDraftSchema>;

/** Drafts by delivery id. */
export type DraftMap = ReturnType<typeof createDraftMap>;

export function createDraftMap(dependencies: StorageDependencies) {
  return createPersistentMap(dependencies, 'drafts', handoverDraftSchema);
}

/** A shortage is dropped once the seller has lowered the order to what was delivered. */
function applyDiscrepancy(line: ProofLine, { deliveredQuantity, reason }: ProofLine): ProofLine {
  if (deliveredQuantity < line.orderedQuantity) return { ...line, deliveredQuantity, reason };
  const isDamagedInFull = reason === 'damaged' && deliveredQuantity === line.orderedQuantity;
  return isDamagedInFull ? { ...line, reason } : line;
}

/** The lines that the recipient sees and signs for. Until signed, they follow the seller's edits. */
export function getDraftLines(
  draft: Pick<HandoverDraft, 'lines' | 'signature'> | undefined,
  delivery: Pick<Delivery, 'orderLines'>,
): ProofLine[] {
  if (draft?.lines && draft.signature) return draft.lines;
  // An edit replaces the order's lines and their ids, so they are matched by name and unit.
  const unmatchedLines = [...(draft?.lines ?? [])];
  return delivery.orderLines.map(createProofLine).map((line) => {
    const index = unmatchedLines.findIndex(
      ({ name, unit }) => name === line.name && unit === line.unit,
    );
    const [draftLine] = index === -1 ? [] : unmatchedLines.splice(index, 1);
    return draftLine && hasDiscrepancy(draftLine) ? applyDiscrepancy(line, draftLine) : line;
  });
}
