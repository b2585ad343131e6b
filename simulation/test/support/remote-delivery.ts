import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buildDelivery } from '../../../server/test/factories.ts';

/** Creates a delivery, and returns what its seller and crew can do through the public API. */
export async function createRemoteDelivery(server, seller, driverId, overrides) {
  const body = buildDelivery(server.clock, driverId, overrides);
  const { id } = await seller.api(routes.createDelivery, { body });
  const params = { id };
  const { token } = await seller.api(routes.createCrewToken, { params, body: {} });
  const apis = { seller: seller.api, crew: server.createClient(token) };
  const listItems = async (route) =>
    (await seller.api(route, { params, query: { limit: 200 } })).items;

  return {
    id,
    seller,
    read: (role = 'seller') => apis[role](routes.getDelivery, { params }),
    listPings: () => listItems(routes.listPings),
    listMessages: () => listItems(routes.listMessages),
    readPhotoWidth: async () =>
      (await sharp(await seller.api(routes.getProofPhoto, { params })).metadata()).width,
    cancel: () => seller.api(routes.cancelDelivery, { params }),
    edit: (body) => seller.api(routes.updateDelivery, { params, body }),
    changeDestination: (role, body) => apis[role](routes.updateDestination, { params, body }),
    sendMessage: (role, text) =>
      apis[role](routes.createMessage, { params, body: { clientId: randomUUID(), body: text } }),
  };
}
