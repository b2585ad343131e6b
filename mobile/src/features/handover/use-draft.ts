import { shallowEqual } from '@xstate/react';
import type { Delivery, ProofLine } from '@yacht-delivery/contract';
import { getDraftLines, type HandoverDraft } from '../../sync/handover/handover-draft.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';

/** Each signature stroke changes the draft, so a component selects only the value that it shows. */
export function useDraft<Selection>(
  deliveryId: string,
  select: (draft: HandoverDraft | undefined) => Selection,
  isEqual?: (previous: Selection, next: Selection) => boolean,
): Selection {
  return useStoreSelector(useAccount().drafts, (drafts) => select(drafts.get(deliveryId)), isEqual);
}

function areLinesEqual(first: ProofLine[], second: ProofLine[]): boolean {
  return (
    first.length === second.length &&
    first.every((line, index) => shallowEqual(line, second[index]))
  );
}

export function useDraftLines(delivery: Delivery): ProofLine[] {
  return useDraft(delivery.id, (draft) => getDraftLines(draft, delivery), areLinesEqual);
}
