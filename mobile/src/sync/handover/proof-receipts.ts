import { proofLineSchema, routes, signatureDraftSchema } from '@yacht-delivery/contract';
import { z } from 'zod';
import type { PhotoFiles } from '../../device/storage.ts';
import { ACCEPTED, TIMEOUTS, type ApiResult, type SendRequest } from '../api/api-result.ts';
import type { ItemOfKind } from '../outbox/outbox-item.ts';
import { createPersistentMap, type StorageDependencies } from '../storage/persistent-map.ts';

/** Bounds the disk space of photos that the server already has. */
const MAX_RECEIPT_COUNT = 20;

const proofReceiptSchema = z.object({
  signedName: z.string(),
  signature: signatureDraftSchema,
  lines: z.array(proofLineSchema),
  photoPath: z.string().nullable(),
  savedAt: z.string(),
});

/** What Delivery detail shows of a proof. */
export type ProofReceipt = z.infer<typeof proofReceiptSchema>;

interface ProofReceiptDependencies extends StorageDependencies {
  sendRequest: SendRequest;
  photoFiles: PhotoFiles;
  createPhotoPath: () => string;
  getTimestamp: () => string;
}

export function createReceipt({ payload, createdAt }: ItemOfKind<'proof'>): ProofReceipt {
  const { signedName, signature, lines = [] } = payload.proof;
  return { signedName, signature, lines, photoPath: payload.photoPath, savedAt: createdAt };
}

/** Local copies of the latest sent proofs, by delivery id. Older ones download on demand. */
export function createProofReceipts(dependencies: ProofReceiptDependencies) {
  const { sendRequest, photoFiles, reportError } = dependencies;
  const receipts = createPersistentMap(dependencies, 'receipts', proofReceiptSchema);

  async function storeReceipt(deliveryId: string, receipt: ProofReceipt): Promise<void> {
    const oldEntries = [...receipts.entries.get()]
      .filter(([id]) => id !== deliveryId)
      .sort(([, first], [, second]) => second.savedAt.localeCompare(first.savedAt))
      .slice(MAX_RECEIPT_COUNT - 1);
    await receipts.publish([[deliveryId, receipt]]);
    for (const [id, { photoPath }] of oldEntries) {
      if (photoPath) await photoFiles.deleteFile(photoPath);
      await receipts.remove([id]);
    }
  }

  async function downloadReceipt(deliveryId: string): Promise<ApiResult<null>> {
    const input = { params: { id: deliveryId } };
    const proof = await sendRequest(routes.getProof, input, TIMEOUTS.largeBodyMs);
    if (proof.outcome !== 'accepted') return proof;
    const { signedName, signature, lines, photoUrl } = proof.data;
    let photoPath = null;
    if (photoUrl) {
      const photo = await sendRequest(routes.getProofPhoto, input, TIMEOUTS.photoMs);
      if (photo.outcome !== 'accepted') return photo;
      photoPath = dependencies.createPhotoPath();
      await photoFiles.writeBytes(photoPath, photo.data);
    }
    const savedAt = dependencies.getTimestamp();
    await storeReceipt(deliveryId, { signedName, signature, lines, photoPath, savedAt });
    return ACCEPTED;
  }

  return {
    entries: receipts.entries,
    load: receipts.load,
    storeSentProof: (item: ItemOfKind<'proof'>) =>
      storeReceipt(item.deliveryId, createReceipt(item)).catch(reportError),
    downloadReceipt: (deliveryId: string) =>
      downloadReceipt(deliveryId).catch((error: unknown): ApiResult<null> => {
        reportError(error);
        return { outcome: 'retryable', code: 'storage_failed', status: null };
      }),
  };
}
