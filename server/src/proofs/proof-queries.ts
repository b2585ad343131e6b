import type { Proof } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import type { Participant } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import { assertReadable } from '../deliveries/delivery-access.ts';
import { createNotFoundError } from '../http/http-error.ts';
import { createSignatureSvg } from './signature-svg.ts';

/** Requires `proofs` in the query. */
export const proofPhotoUrl = sql<string | null>`
  case when proofs.photo_received_at is not null
    then '/deliveries/' || proofs.delivery_id || '/proof/photo' end`;

export function findProofStatus(database: Database, deliveryId: string) {
  return database
    .selectFrom('proofs')
    .select(['id', 'photoReceivedAt'])
    .where('deliveryId', '=', deliveryId)
    .executeTakeFirst();
}

export async function getProofAs(
  database: Database,
  participant: Participant,
  deliveryId: string,
): Promise<Proof> {
  await assertReadable(database, participant, deliveryId);
  const proof = await database
    .selectFrom('proofs')
    .selectAll()
    .select(proofPhotoUrl.as('photoUrl'))
    .where('deliveryId', '=', deliveryId)
    .executeTakeFirstOrThrow(() => createNotFoundError('The proof of delivery', deliveryId));
  return {
    ...proof,
    signatureSvg: createSignatureSvg(proof.signature),
    ...(participant.role === 'crew' && { lat: null, lng: null }),
  };
}
