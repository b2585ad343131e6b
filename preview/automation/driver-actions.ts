import {
  routes,
  type ApiClient,
  type Delivery,
  type FailureReason,
  type ProofSubmission,
} from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { SCENE_SVG } from '../src/camera/quay-scene.ts';
import { createSampleSignature } from './signature.ts';

/** What the driver did earlier. Signing in on the phone revokes the session that these use. */
export function createDriverActions(api: ApiClient) {
  /** Resolves to the proof's id. */
  async function recordProofWithoutPhoto(
    { id }: Delivery,
    overrides: Partial<ProofSubmission> = {},
  ) {
    const body = {
      id: randomUUID(),
      signedName: 'A. Lindqvist',
      signature: createSampleSignature(),
      capturedAt: new Date().toISOString(),
      ...overrides,
    };
    await api(routes.submitProof, { params: { id }, body });
    return body.id;
  }

  return {
    async recordFailedAttempt(
      { id: deliveryId }: Delivery,
      failureReason: FailureReason,
      note?: string,
    ) {
      const id = randomUUID();
      const startedAt = new Date(Date.now() - 20 * 60_000).toISOString();
      await api(routes.startTrip, { body: { id, deliveryId, startedAt } });
      const endedAt = new Date().toISOString();
      const body = { endedAt, endReason: 'failed', failureReason, note } as const;
      return api(routes.endTrip, { params: { id }, body });
    },
    recordProofWithoutPhoto,
    async recordProof(delivery: Delivery, overrides: Partial<ProofSubmission> = {}) {
      const proofId = await recordProofWithoutPhoto(delivery, overrides);
      const photo = await sharp(Buffer.from(SCENE_SVG)).resize(600).jpeg().toBuffer();
      const input = { params: { id: delivery.id }, query: { proofId } };
      return api(routes.uploadProofPhoto, { ...input, body: new Uint8Array(photo) });
    },
  };
}
