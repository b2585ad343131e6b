import type { LinkRequest, LinkStatus, LinkUpdate, SellerLink } from '@yacht-delivery/contract';
import type { Selectable } from 'kysely';
import type { PrincipalOf } from '../auth/principal.ts';
import type { Tables } from '../database/tables.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { lockDriver, upsertDriver } from '../drivers/drivers.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';
import { publishEvent } from '../realtime/events.ts';
import { enqueueWebhook } from '../webhooks/webhook-events.ts';
import { getLink } from './link-queries.ts';

type LinkRow = Selectable<Tables['sellerLinks']>;
type LinkParties = Pick<LinkRow, 'driverId' | 'sellerId'>;
type LinkOrigin = LinkRow['origin'];

const INITIATOR_ROLES = { invite: 'seller', request: 'driver' } as const;

function selectLockedLinks({ transaction }: TransactionContext) {
  return transaction.selectFrom('sellerLinks').selectAll().forNoKeyUpdate();
}

/** Deliveries that were assigned while the link was pending become visible now. */
async function notifyAssignedDeliveries(context: TransactionContext, parties: LinkParties) {
  const { driverId, sellerId } = parties;
  const deliveries = await context.transaction
    .selectFrom('deliveries')
    .select('id')
    .where((eb) => eb.and({ driverId, sellerId, state: 'assigned' }))
    .where('completedAt', 'is', null)
    .execute();
  for (const { id } of deliveries) {
    const data = { type: 'delivery_assigned', deliveryId: id } as const;
    await context.enqueueJob('send-push', { driverId, sellerId, data });
  }
}

/** Creates or updates the one row of a driver and a seller, and announces the change. */
async function saveLink(
  context: TransactionContext,
  { driverId, sellerId, origin }: LinkParties & { origin: LinkOrigin },
  status: LinkStatus,
): Promise<SellerLink> {
  const { transaction, now } = context;
  const isActive = status === 'active';
  const columns = {
    origin,
    status,
    updatedAt: now,
    ...(isActive && { wasActive: true }),
    ...((isActive || origin === 'request') && { isProfileShared: true }),
  };
  const { id: linkId } = await transaction
    .insertInto('sellerLinks')
    .values({ driverId, sellerId, createdAt: now, ...columns })
    .onConflict((conflict) => conflict.columns(['driverId', 'sellerId']).doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();

  await publishEvent(transaction, {
    kind: 'frame',
    frame: { type: 'link.updated', linkId },
    topics: [`driver:${driverId}`, `seller:${sellerId}`],
  });
  await enqueueWebhook(context, 'link.updated', { linkId, sellerId, driverId, origin, status });
  if (isActive) await notifyAssignedDeliveries(context, { driverId, sellerId });
  return getLink(transaction, linkId);
}

/** Returns the pending link of `parties`, if any. The caller's lock on the driver serializes this. */
async function findPendingLink(context: TransactionContext, parties: LinkParties) {
  const link = await selectLockedLinks(context)
    .where((eb) => eb.and(parties))
    .executeTakeFirst();
  if (link?.status === 'active') {
    throw new HttpError('already_linked', `Link ${link.id} is already active`);
  }
  return link?.status === 'pending' ? link : undefined;
}

/** Repeating a pending invite changes nothing and sends no second email. */
export async function inviteDriver(context: TransactionContext, sellerId: string, email: string) {
  const parties = { sellerId, driverId: await upsertDriver(context, email) };
  const pendingLink = await findPendingLink(context, parties);
  if (pendingLink?.origin === 'invite') return getLink(context.transaction, pendingLink.id);
  if (pendingLink) return saveLink(context, pendingLink, 'active');

  const link = await saveLink(context, { ...parties, origin: 'invite' }, 'pending');
  await context.enqueueJob('send-invite-mail', { linkId: link.id });
  await context.enqueueJob('send-push', { ...parties, data: { type: 'invite' } });
  return link;
}

async function getSellerId({ transaction }: TransactionContext, request: LinkRequest) {
  const isByCode = 'storeCode' in request;
  const filter = isByCode ? { storeCode: request.storeCode } : { email: request.sellerEmail };
  const seller = await transaction
    .selectFrom('sellers')
    .select('id')
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
  if (seller) return seller.id;
  const field = isByCode ? 'storeCode' : 'sellerEmail';
  throw new HttpError('store_not_found', `No store matches ${field}`);
}

export async function requestLink(
  context: TransactionContext,
  driver: PrincipalOf<'driver'>,
  request: LinkRequest,
): Promise<SellerLink> {
  await lockDriver(context, driver);
  const parties = { driverId: driver.id, sellerId: await getSellerId(context, request) };
  const pendingLink = await findPendingLink(context, parties);
  if (pendingLink?.origin === 'request') {
    throw new HttpError('already_requested', `Link ${pendingLink.id} is already requested`);
  }
  if (pendingLink) return saveLink(context, pendingLink, 'active');
  return saveLink(context, { ...parties, origin: 'request' }, 'pending');
}

/** The initiator of a pending link can only withdraw it, and the other party can only answer. */
function isTransitionAllowed(link: LinkRow, role: 'driver' | 'seller', status: LinkStatus) {
  if (link.status !== 'pending') return status === 'removed';
  return INITIATOR_ROLES[link.origin] === role ? status === 'removed' : status !== 'removed';
}

export async function updateLink(
  context: TransactionContext,
  { role, id: partyId }: PrincipalOf<'driver' | 'seller'>,
  linkId: string,
  { status }: LinkUpdate,
): Promise<SellerLink> {
  const link = await selectLockedLinks(context)
    .where('id', '=', linkId)
    .where(`${role}Id`, '=', partyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Link', linkId));
  if (link.status === status) return getLink(context.transaction, linkId);
  if (isTransitionAllowed(link, role, status)) return saveLink(context, link, status);
  const message = `The ${role} cannot change status from ${link.status} to ${status} when origin is ${link.origin}`;
  throw new HttpError('invalid_link_transition', message);
}

export async function removeDriverLinks(context: TransactionContext, driverId: string) {
  const links = await selectLockedLinks(context)
    .where('driverId', '=', driverId)
    .where('status', '!=', 'removed')
    .execute();
  for (const link of links) await saveLink(context, link, 'removed');
}
