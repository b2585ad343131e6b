import { useEffect, useMemo, useState } from 'react';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { createReceipt, type ProofReceipt } from '../../../sync/handover/proof-receipts.ts';
import { findProofItem } from '../../../sync/outbox/outbox-item.ts';
import { useAccount } from '../../runtime/use-account.ts';
import { useIsOnline } from '../../runtime/use-is-online.ts';
import { useStoreSelector } from '../../runtime/use-store.ts';

export interface ReceiptState {
  receipt: ProofReceipt | undefined;
  hasDownloadFailed: boolean;
  retryDownload: () => void;
}

/** The proof from the outbox or the phone's copy. Without either, it downloads the proof. */
export function useProofReceipt({ id, proof }: DeliveryView): ReceiptState {
  const { outboxItems, receipts, downloadReceipt } = useAccount();
  const isOnline = useIsOnline();
  const item = useStoreSelector(outboxItems, (items) => findProofItem(items, id));
  const storedReceipt = useStoreSelector(receipts, (entries) => entries.get(id));
  const receipt = useMemo(
    () => (item ? createReceipt(item) : storedReceipt),
    [item, storedReceipt],
  );
  const [hasFailed, setHasFailed] = useState(false);
  // Clearing the failure while offline makes the next connection download again.
  if (hasFailed && !isOnline) setHasFailed(false);

  const isMissing = proof !== null && (!receipt || (proof.photoUrl !== null && !receipt.photoPath));
  const shouldDownload = isMissing && isOnline && !hasFailed;
  useEffect(() => {
    if (!shouldDownload) return;
    void downloadReceipt(id).then(({ outcome }) => setHasFailed(outcome !== 'accepted'));
  }, [downloadReceipt, id, shouldDownload]);

  return {
    receipt,
    hasDownloadFailed: isMissing && !shouldDownload,
    retryDownload: () => setHasFailed(false),
  };
}
