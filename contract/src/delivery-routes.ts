import { z } from 'zod';
import {
  acknowledgementSchema,
  crewTokenCreationSchema,
  crewTokenSchema,
  deliveryCreationSchema,
  deliveryListQuerySchema,
  deliveryUpdateSchema,
  destinationUpdateSchema,
} from './delivery-requests.ts';
import { deliverySchema } from './delivery.ts';
import { messageCreationSchema, messageListQuerySchema, messageSchema } from './message.ts';
import { locationPingSchema, pingBatchResultSchema, pingBatchSchema } from './ping.ts';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema as params,
  idSchema,
  pageQuerySchema,
} from './primitives.ts';
import { proofSchema, proofSubmissionSchema } from './proof.ts';
import { tripEndSchema, tripStartSchema, tripUpdateSchema } from './trip.ts';

const participants = ['driver', 'seller', 'crew'] as const;

export const deliveryRoutes = {
  createDelivery: {
    method: 'POST',
    path: '/deliveries',
    callers: ['seller'],
    body: deliveryCreationSchema,
    status: 201,
    response: deliverySchema,
  },
  listDeliveries: {
    method: 'GET',
    path: '/deliveries',
    callers: ['seller'],
    query: deliveryListQuerySchema,
    response: createPageSchema(deliverySchema),
  },
  getDelivery: {
    method: 'GET',
    path: '/deliveries/:id',
    callers: participants,
    params,
    response: deliverySchema,
  },
  updateDelivery: {
    method: 'PATCH',
    path: '/deliveries/:id',
    callers: ['seller'],
    params,
    body: deliveryUpdateSchema,
    response: deliverySchema,
  },
  cancelDelivery: {
    method: 'POST',
    path: '/deliveries/:id/cancel',
    callers: ['seller'],
    params,
    response: deliverySchema,
  },
  updateDestination: {
    method: 'PATCH',
    path: '/deliveries/:id/destination',
    callers: ['seller', 'crew'],
    params,
    body: destinationUpdateSchema,
    response: deliverySchema,
  },
  acknowledgeChanges: {
    method: 'POST',
    path: '/deliveries/:id/destination/acknowledge',
    callers: ['driver'],
    params,
    body: acknowledgementSchema,
    response: deliverySchema,
  },
  createCrewToken: {
    method: 'POST',
    path: '/deliveries/:id/crew-tokens',
    callers: ['seller'],
    params,
    body: crewTokenCreationSchema,
    status: 201,
    response: crewTokenSchema,
  },
  revokeCrewToken: {
    method: 'DELETE',
    path: '/deliveries/:id/crew-tokens/:tokenId',
    callers: ['seller'],
    params: params.extend({ tokenId: idSchema }),
    response: emptySchema,
  },

  startTrip: {
    method: 'POST',
    path: '/trips',
    callers: ['driver'],
    body: tripStartSchema,
    response: deliverySchema,
  },
  updateTrip: {
    method: 'PATCH',
    path: '/trips/:id',
    callers: ['driver'],
    params,
    body: tripUpdateSchema,
    response: deliverySchema,
  },
  endTrip: {
    method: 'POST',
    path: '/trips/:id/end',
    callers: ['driver'],
    params,
    body: tripEndSchema,
    response: deliverySchema,
  },

  uploadPings: {
    method: 'POST',
    path: '/pings/batch',
    callers: ['driver'],
    body: pingBatchSchema,
    response: pingBatchResultSchema,
  },
  listPings: {
    method: 'GET',
    path: '/deliveries/:id/pings',
    callers: ['seller'],
    params,
    query: pageQuerySchema,
    response: createPageSchema(locationPingSchema),
  },

  listMessages: {
    method: 'GET',
    path: '/deliveries/:id/messages',
    callers: participants,
    params,
    query: messageListQuerySchema,
    response: createPageSchema(messageSchema),
  },
  createMessage: {
    method: 'POST',
    path: '/deliveries/:id/messages',
    callers: participants,
    params,
    body: messageCreationSchema,
    status: 201,
    response: messageSchema,
  },

  submitProof: {
    method: 'PUT',
    path: '/deliveries/:id/proof',
    callers: ['driver'],
    params,
    body: proofSubmissionSchema,
    response: deliverySchema,
  },
  uploadProofPhoto: {
    method: 'PUT',
    path: '/deliveries/:id/proof/photo',
    callers: ['driver'],
    params,
    query: z.object({ proofId: idSchema }),
    bodyMediaType: 'image/jpeg',
    response: deliverySchema,
  },
  getProof: {
    method: 'GET',
    path: '/deliveries/:id/proof',
    callers: participants,
    params,
    response: proofSchema,
  },
  getProofPhoto: {
    method: 'GET',
    path: '/deliveries/:id/proof/photo',
    callers: participants,
    params,
    responseMediaType: 'image/jpeg',
  },
  getProofSignature: {
    method: 'GET',
    path: '/deliveries/:id/proof/signature',
    callers: participants,
    params,
    responseMediaType: 'image/svg+xml',
  },
} as const;
