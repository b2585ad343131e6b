import {
  hasDiscrepancy,
  nameSchema,
  proofSubmissionSchema,
  signatureSchema,
  type ProofLine,
  type Signature,
} from '@yacht-delivery/contract';
import type { PhotoFiles } from '../../device/storage.ts';
import type { DeliveryViews } from '../cache/delivery-views.ts';
import type { Outbox } from '../outbox/outbox.ts';
import type { Store } from '../store.ts';
import type { Tracker } from '../trip/tracker.ts';
import { getDraftLines, type DraftMap, type HandoverDraft } from './handover-draft.ts';
import { savePhoto } from './save-photo.ts';

export type ConfirmResult = 'confirmed' | 'photoMissing' | 'nameInvalid' | 'signatureInvalid';

interface HandoverDependencies {
  drafts: DraftMap;
  deliveries: Store<DeliveryViews>;
  outbox: Outbox;
  tracker: Tracker;
  onConfirmed: () => void;
  photoFiles: PhotoFiles;
  createPhotoPath: () => string;
  createUuid: () => string;
  getTimestamp: () => string;
  reportError: (error: unknown) => void;
}

export function createHandoverCommands(dependencies: HandoverDependencies) {
  const { drafts, deliveries, outbox, tracker, photoFiles, reportError } = dependencies;

  /** True from Confirm on. The photo then belongs to the proof and no draft command deletes it. */
  function isConfirmed(deliveryId: string, draft: HandoverDraft): boolean {
    const isQueued = outbox.items.get().some((item) => item.id === draft.proofId);
    return isQueued || deliveries.get().get(deliveryId)?.proof?.id === draft.proofId;
  }

  function getDraft(deliveryId: string): HandoverDraft | undefined {
    const draft = drafts.entries.get().get(deliveryId);
    return draft && !isConfirmed(deliveryId, draft) ? draft : undefined;
  }

  /** Takes effect at once. If the write fails, Confirm still works from memory. */
  function updateDraft(deliveryId: string, update: Partial<HandoverDraft>): Promise<void> {
    const draft = getDraft(deliveryId);
    if (!draft && deliveries.get().get(deliveryId)?.proof) return Promise.resolve();
    const emptyDraft = { photoPath: null, signedName: null, lines: null, signature: null };
    const base = draft ?? { ...emptyDraft, proofId: dependencies.createUuid() };
    return drafts.publish([[deliveryId, { ...base, ...update }]]).catch(reportError);
  }

  async function setPhotoPath(deliveryId: string, photoPath: string | null): Promise<void> {
    const previousPath = getDraft(deliveryId)?.photoPath;
    await updateDraft(deliveryId, { photoPath });
    if (previousPath) await photoFiles.deleteFile(previousPath).catch(reportError);
  }

  async function discardDraft(deliveryId: string): Promise<void> {
    const photoPath = getDraft(deliveryId)?.photoPath;
    if (drafts.entries.get().has(deliveryId)) await drafts.remove([deliveryId]);
    if (photoPath) await photoFiles.deleteFile(photoPath);
  }

  async function confirmHandover(deliveryId: string): Promise<ConfirmResult> {
    const draft = getDraft(deliveryId);
    const delivery = deliveries.get().get(deliveryId);
    if (!draft || !delivery) return delivery?.proof ? 'confirmed' : 'photoMissing';
    const { proofId, photoPath, signature } = draft;
    if (!photoPath || !(await photoFiles.readBytes(photoPath))) {
      await setPhotoPath(deliveryId, null);
      return 'photoMissing';
    }
    if (!nameSchema.safeParse(draft.signedName).success) return 'nameInvalid';
    if (!signatureSchema.safeParse(signature).success) return 'signatureInvalid';

    const tracking = tracker.tracking.get();
    const position = tracking?.deliveryId === deliveryId ? tracking.position : null;
    const proof = proofSubmissionSchema.parse({
      id: proofId,
      signedName: draft.signedName,
      signature,
      capturedAt: dependencies.getTimestamp(),
      lat: position?.lat,
      lng: position?.lng,
      lines: getDraftLines(draft, delivery),
    });
    // This one write is the commit: the delivered state and the upload both derive from it.
    const payload = { proof, photoPath, isDataAccepted: false };
    await outbox.enqueue(deliveryId, { kind: 'proof', payload }, proofId);
    // Stopping location also ends background execution, so the upload cannot wait for a backoff.
    dependencies.onConfirmed();
    await drafts.remove([deliveryId]).catch(reportError);
    return 'confirmed';
  }

  /** Removes the drafts that were confirmed just before the app was killed. */
  function removeConfirmedDrafts(): Promise<void> {
    return drafts.remove([...drafts.entries.get().keys()].filter((id) => !getDraft(id)));
  }

  // Commands that delete a photo run through the tracker, so that none interleaves with Confirm.
  return {
    removeConfirmedDrafts,
    /** Rejects when the photo cannot be saved. The previous photo then stays. */
    setPhoto: async (deliveryId: string, cameraUri: string) => {
      const photoPath = dependencies.createPhotoPath();
      await savePhoto(photoFiles, cameraUri, photoPath);
      await tracker.runCommand(() => setPhotoPath(deliveryId, photoPath));
    },
    setSignedName: (deliveryId: string, signedName: string) =>
      updateDraft(deliveryId, { signedName }),
    /** Clears the signature, because it was given for other lines. */
    setLines: (deliveryId: string, lines: ProofLine[]) =>
      updateDraft(deliveryId, {
        lines: lines.some(hasDiscrepancy) ? lines : null,
        signature: null,
      }),
    /** `lines` are the ones on screen. They stay fixed if the seller then edits the order. */
    setSignature: (deliveryId: string, signature: Signature, lines: ProofLine[]) =>
      updateDraft(deliveryId, { signature, lines }),
    discardDraft: (deliveryId: string) => tracker.runCommand(() => discardDraft(deliveryId)),
    /** Resolves after sharing has stopped. Rejects when storage fails, and keeps the draft. */
    confirmHandover: (deliveryId: string) => tracker.runCommand(() => confirmHandover(deliveryId)),
  };
}
