import { nameSchema } from '@yacht-delivery/contract';
import type { HandoverDraft } from '../../sync/handover/handover-draft.ts';

export const STEPS = ['photo', 'name', 'signature'] as const;
export type Step = (typeof STEPS)[number];

/** The step that a saved draft had reached. */
export function getResumeStep(draft: HandoverDraft | undefined): Step {
  if (!draft?.photoPath || draft.signedName === null) return 'photo';
  return nameSchema.safeParse(draft.signedName).success ? 'signature' : 'name';
}
