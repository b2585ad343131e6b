import { idSchema } from '@yacht-delivery/contract';
import { z } from 'zod';
import type { Account } from '../account/open-account.ts';

export type SessionState =
  | { status: 'loading' }
  /** Storage could not be read. Nothing was changed, and `start` tries again. */
  | { status: 'unavailable' }
  | { status: 'signedOut'; expiredSession: { email: string; unsentCount: number } | null }
  | { status: 'signedIn'; account: Account };

/**
 * Names the account that the app opens at launch. It is also the install marker: the keychain
 * survives an uninstall, and this record does not.
 */
export const sessionRecordSchema = z.object({
  driverId: idSchema,
  email: z.string(),
  /** `erasing` lets the next launch finish a sign-out that was interrupted. */
  status: z.enum(['active', 'expired', 'erasing']),
  unsentCount: z.int(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
