import { z } from 'zod';
import { LIMITS } from './limits.ts';
import {
  createTextSchema,
  idSchema,
  localeSchema,
  phoneSchema,
  timestampSchema,
} from './primitives.ts';

/** The part of a driver that sellers and crew can read. It never includes the email. */
export const driverProfileSchema = z.object({
  displayName: z.string().describe('Empty until the driver enters a name.'),
  phone: z.string().nullable(),
  numberPlate: z.string().nullable(),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

export const driverSchema = driverProfileSchema.extend({
  id: idSchema,
  email: z.string(),
  locale: localeSchema,
  createdAt: timestampSchema,
});
export type Driver = z.infer<typeof driverSchema>;

export const pushPlatformSchema = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

export const profileUpdateSchema = z.object({
  displayName: createTextSchema(0, LIMITS.maxNameLength),
  phone: phoneSchema.nullable(),
  numberPlate: z
    .string()
    .toUpperCase()
    .pipe(createTextSchema(1, LIMITS.maxNumberPlateLength))
    .nullable(),
});

export const driverUpdateSchema = profileUpdateSchema
  .extend({
    locale: localeSchema,
    pushToken: createTextSchema(1, 1024).nullable(),
    pushPlatform: pushPlatformSchema,
  })
  .partial()
  .refine((update) => !update.pushToken || update.pushPlatform !== undefined, {
    path: ['pushPlatform'],
    error: 'is required with pushToken',
  });
export type DriverUpdate = z.infer<typeof driverUpdateSchema>;
