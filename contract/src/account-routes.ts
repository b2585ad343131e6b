import { z } from 'zod';
import { driverSchema, driverUpdateSchema } from './driver.ts';
import { linkInviteSchema, linkRequestSchema, linkUpdateSchema, sellerLinkSchema } from './link.ts';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema as params,
  pageQuerySchema,
} from './primitives.ts';
import { sellerCreationSchema, sellerWithApiKeySchema } from './seller.ts';
import { loginCodeRequestSchema, sessionRequestSchema, sessionSchema } from './session.ts';
import { snapshotSchema } from './snapshot.ts';

export const accountRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    callers: [],
    response: z.object({ status: z.literal('ok') }),
  },

  requestLoginCode: {
    method: 'POST',
    path: '/auth/request',
    callers: [],
    body: loginCodeRequestSchema,
    status: 202,
    response: emptySchema,
  },
  createSession: {
    method: 'POST',
    path: '/session',
    callers: [],
    body: sessionRequestSchema,
    response: sessionSchema,
  },
  deleteSession: { method: 'DELETE', path: '/session', callers: ['driver'], response: emptySchema },
  getSnapshot: { method: 'GET', path: '/sync', callers: ['driver'], response: snapshotSchema },
  updateDriver: {
    method: 'PATCH',
    path: '/driver',
    callers: ['driver'],
    body: driverUpdateSchema,
    response: driverSchema,
  },
  deleteDriver: { method: 'DELETE', path: '/driver', callers: ['driver'], response: emptySchema },

  createSeller: {
    method: 'POST',
    path: '/sellers',
    callers: ['marketplace'],
    body: sellerCreationSchema,
    status: 201,
    response: sellerWithApiKeySchema,
  },
  rotateSellerApiKey: {
    method: 'POST',
    path: '/sellers/:id/api-key',
    callers: ['marketplace'],
    params,
    response: sellerWithApiKeySchema,
  },

  inviteDriver: {
    method: 'POST',
    path: '/links/invite',
    callers: ['seller'],
    body: linkInviteSchema,
    response: sellerLinkSchema,
  },
  requestLink: {
    method: 'POST',
    path: '/links/request',
    callers: ['driver'],
    body: linkRequestSchema,
    response: sellerLinkSchema,
  },
  listLinks: {
    method: 'GET',
    path: '/links',
    callers: ['seller'],
    query: pageQuerySchema,
    response: createPageSchema(sellerLinkSchema),
  },
  updateLink: {
    method: 'PATCH',
    path: '/links/:id',
    callers: ['driver', 'seller'],
    params,
    body: linkUpdateSchema,
    response: sellerLinkSchema,
  },
} as const;
