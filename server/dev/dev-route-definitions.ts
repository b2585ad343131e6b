import {
  emailSchema,
  idSchema,
  notificationDataSchema,
  pushPlatformSchema,
  timestampSchema,
  type RouteDefinition,
} from '@yacht-delivery/contract';
import { z } from 'zod';

const capturedMailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  loginCode: z.string().nullable(),
  receivedAt: timestampSchema,
});
export type CapturedMail = z.infer<typeof capturedMailSchema>;

const capturedPushSchema = z.object({
  id: idSchema,
  token: z.string(),
  platform: pushPlatformSchema,
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
  sentAt: timestampSchema,
});
export type CapturedPush = z.infer<typeof capturedPushSchema>;

const devCredentialsSchema = z.object({
  marketplaceApiKey: z.string(),
  driverEmail: z.string(),
  sellers: z.array(
    z.object({
      id: idSchema,
      storeName: z.string(),
      storeCode: z.string(),
      email: z.string(),
      apiKey: z.string(),
    }),
  ),
});
export type DevCredentials = z.infer<typeof devCredentialsSchema>;

/** The dev server's extra routes. They answer loopback requests only. Lists are newest first. */
export const devRoutes = {
  listMail: {
    method: 'GET',
    path: '/dev/mail',
    callers: [],
    query: z.object({ to: emailSchema.optional() }),
    response: z.object({ items: z.array(capturedMailSchema) }),
  },
  listPushes: {
    method: 'GET',
    path: '/dev/pushes',
    callers: [],
    query: z.object({ token: z.string().optional() }),
    response: z.object({ items: z.array(capturedPushSchema) }),
  },
  getCredentials: {
    method: 'GET',
    path: '/dev/credentials',
    callers: [],
    response: devCredentialsSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
