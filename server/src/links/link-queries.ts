import type { DriverProfile, SellerLink } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { createPage, encodeCursor, limitToPage, type PageQuery } from '../http/pagination.ts';

/** Requires `seller_links` and `drivers` in the query. */
export const sharedDriverProfile = sql<DriverProfile | null>`
  case when seller_links.is_profile_shared then json_build_object(
    'displayName', drivers.display_name, 'phone', drivers.phone, 'numberPlate', drivers.number_plate
  ) end`;

function selectLinks(database: Database) {
  return database
    .selectFrom('sellerLinks')
    .innerJoin('sellers', 'sellers.id', 'sellerLinks.sellerId')
    .innerJoin('drivers', 'drivers.id', 'sellerLinks.driverId')
    .select([
      'sellerLinks.id',
      'driverId',
      'sellerId',
      'origin',
      'status',
      'storeName',
      'drivers.email as driverEmail',
      sharedDriverProfile.as('driver'),
      'sellerLinks.createdAt',
      'updatedAt',
    ]);
}

export function getLink(database: Database, linkId: string): Promise<SellerLink> {
  return selectLinks(database).where('sellerLinks.id', '=', linkId).executeTakeFirstOrThrow();
}

export function listDriverLinks(database: Database, driverId: string): Promise<SellerLink[]> {
  return selectLinks(database)
    .where('driverId', '=', driverId)
    .orderBy('sellerLinks.createdAt')
    .orderBy('sellerLinks.id')
    .execute();
}

/** Newest first. */
export async function listSellerLinks(database: Database, sellerId: string, page: PageQuery) {
  const links = await limitToPage(
    selectLinks(database).where('sellerId', '=', sellerId),
    { timeColumn: 'sellerLinks.createdAt', idColumn: 'sellerLinks.id', direction: 'desc' },
    page,
  ).execute();
  return createPage(links, page.limit, (link) => encodeCursor(link.createdAt, link.id));
}
