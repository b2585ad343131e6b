import type { CallerRole, ErrorCode } from '@yacht-delivery/contract';
import type { RouteName } from '../route-samples.ts';

interface AccessRule {
  /** Stated here and not read from the contract, so that widening a route's callers fails a test. */
  roles: CallerRole[];
  /** The refusal of another party in one of `roles`. Absent when the route names no resource. */
  foreignCode?: ErrorCode;
}

function allowAny(...roles: CallerRole[]): AccessRule {
  return { roles };
}

function allowOwner(...roles: CallerRole[]): AccessRule {
  return { roles, foreignCode: 'not_found' };
}

export const PUBLIC_ROUTE_NAMES: RouteName[] = ['getHealth', 'requestLoginCode', 'createSession'];

export const ACCESS_TABLE: Partial<Record<RouteName, AccessRule>> = {
  deleteSession: allowAny('driver'),
  getSnapshot: allowAny('driver'),
  updateDriver: allowAny('driver'),
  deleteDriver: allowAny('driver'),
  createSeller: allowAny('marketplace'),
  rotateSellerApiKey: allowAny('marketplace'),
  inviteDriver: allowAny('seller'),
  requestLink: allowAny('driver'),
  listLinks: allowAny('seller'),
  updateLink: allowOwner('driver', 'seller'),
  createDelivery: { roles: ['seller'], foreignCode: 'driver_not_linked' },
  listDeliveries: allowAny('seller'),
  getDelivery: allowOwner('driver', 'seller', 'crew'),
  updateDelivery: allowOwner('seller'),
  cancelDelivery: allowOwner('seller'),
  updateDestination: allowOwner('seller', 'crew'),
  acknowledgeChanges: allowOwner('driver'),
  createCrewToken: allowOwner('seller'),
  revokeCrewToken: allowOwner('seller'),
  startTrip: allowOwner('driver'),
  updateTrip: allowOwner('driver'),
  endTrip: allowOwner('driver'),
  uploadPings: allowOwner('driver'),
  listPings: allowOwner('seller'),
  listMessages: allowOwner('driver', 'seller', 'crew'),
  createMessage: allowOwner('driver', 'seller', 'crew'),
  submitProof: allowOwner('driver'),
  uploadProofPhoto: allowOwner('driver'),
  getProof: allowOwner('driver', 'seller', 'crew'),
  getProofPhoto: allowOwner('driver', 'seller', 'crew'),
  getProofSignature: allowOwner('driver', 'seller', 'crew'),
};
