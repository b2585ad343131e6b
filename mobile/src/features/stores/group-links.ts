import type { SellerLink } from '@yacht-delivery/contract';

/** Removed links and invites that the driver declined are in no group. */
export function groupLinks(links: readonly SellerLink[]) {
  const sortedLinks = [...links].sort((first, second) =>
    first.storeName.localeCompare(second.storeName),
  );
  const select = (origin: SellerLink['origin'], status: SellerLink['status']) =>
    sortedLinks.filter((link) => link.origin === origin && link.status === status);
  return {
    invites: select('invite', 'pending'),
    active: sortedLinks.filter((link) => link.status === 'active'),
    requests: [...select('request', 'pending'), ...select('request', 'declined')],
  };
}
