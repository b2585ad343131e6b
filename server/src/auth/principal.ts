import type { CallerRole } from '@yacht-delivery/contract';

interface Credential {
  /** The driver, seller or crew token id. */
  id: string;
  /** The session id or token hash. A revocation event names it. */
  credentialId: string;
  /** The credential is valid at least until this epoch time, unless it is revoked. */
  validUntilMs: number;
}

export type Principal =
  | { role: 'marketplace' }
  | (Credential & { role: 'seller'; name: string })
  | (Credential & { role: 'driver' })
  | (Credential & { role: 'crew'; name: string | null; deliveryId: string });

export type PrincipalOf<Role extends CallerRole> = Extract<Principal, { role: Role }>;

/** A party to a delivery. */
export type Participant = PrincipalOf<'driver' | 'seller' | 'crew'>;
