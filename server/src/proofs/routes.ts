import { routes } from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import { changeDelivery } from '../deliveries/change-delivery.ts';
import { assertReadable } from '../deliveries/delivery-access.ts';
import { createNotFoundError } from '../http/http-error.ts';
import type { RegisterRoute } from '../http/register-route.ts';
import type { PhotoStore } from './photo-store.ts';
import { findProofStatus, getProofAs } from './proof-queries.ts';
import { sanitizePhoto } from './sanitize-photo.ts';
import { attachPhoto, submitProof } from './submit-proof.ts';

interface Dependencies {
  database: Database;
  runTransaction: RunTransaction;
  photoStore: PhotoStore;
}

export function registerProofRoutes(registerRoute: RegisterRoute, dependencies: Dependencies) {
  const { database, runTransaction, photoStore } = dependencies;

  registerRoute(routes.submitProof, ({ principal, params, body }) =>
    changeDelivery(runTransaction, principal, params.id, (context, delivery) =>
      submitProof(context, delivery, body),
    ),
  );

  registerRoute(routes.uploadProofPhoto, async ({ principal, params, query, body }) => {
    // Decoded first, so that image work holds no database connection.
    const photo = await sanitizePhoto(body);
    return changeDelivery(runTransaction, principal, params.id, (context, delivery) =>
      attachPhoto(context, delivery, query.proofId, () => photoStore.write(delivery.id, photo)),
    );
  });

  registerRoute(routes.getProof, ({ principal, params }) =>
    getProofAs(database, principal, params.id),
  );

  registerRoute(routes.getProofSignature, async ({ principal, params }) => {
    const { signatureSvg } = await getProofAs(database, principal, params.id);
    return Buffer.from(signatureSvg);
  });

  registerRoute(routes.getProofPhoto, async ({ principal, params }) => {
    await assertReadable(database, principal, params.id);
    const proof = await findProofStatus(database, params.id);
    if (!proof?.photoReceivedAt) throw createNotFoundError('The photo of delivery', params.id);
    return photoStore.read(params.id);
  });
}
