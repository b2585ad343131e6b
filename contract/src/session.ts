import { z } from 'zod';
import { driverSchema } from './driver.ts';
import { LIMITS } from './limits.ts';
import { emailSchema, localeSchema } from './primitives.ts';

const loginCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.loginCodeLength}}$`), {
    error: `must be ${LIMITS.loginCodeLength} digits`,
  });

export const loginCodeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});

export const sessionRequestSchema = z.union([
  z.object({ email: emailSchema, code: loginCodeSchema }),
  z.object({ refreshToken: z.string().min(1).max(200) }),
]);

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z
    .string()
    .describe('Constant for the session, so that a refresh whose response is lost can repeat.'),
  driver: driverSchema,
});
export type Session = z.infer<typeof sessionSchema>;
