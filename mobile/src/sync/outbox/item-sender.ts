import {
  routes,
  type Delivery,
  type Message,
  type PingBatchResult,
} from '@yacht-delivery/contract';
import type { PhotoFiles } from '../../device/storage.ts';
import { ACCEPTED, TIMEOUTS, type ApiResult, type SendRequest } from '../api/api-result.ts';
import type { ItemOfKind, OutboxItem } from './outbox-item.ts';

interface ItemSenderDependencies {
  sendRequest: SendRequest;
  readPhoto: PhotoFiles['readBytes'];
  storeDelivery: (delivery: Delivery) => Promise<void>;
  isPhotoOnServer: (deliveryId: string) => boolean;
  storeMessage: (message: Message) => Promise<ApiResult<null>>;
  fetchMessages: (deliveryId: string) => Promise<ApiResult<null>>;
  onPingsAccepted: (deliveryId: string, result: PingBatchResult) => Promise<void>;
  onPhotoAccepted: (item: ItemOfKind<'proof'>) => Promise<void>;
  reportError: (error: unknown) => void;
}

export type SendResult = ApiResult<unknown> | { outcome: 'acceptedButNotStored' };

/** Sends one item, and stores the response before it resolves as accepted. */
export type SendItem = (item: OutboxItem) => Promise<SendResult>;

export function createItemSender(dependencies: ItemSenderDependencies): SendItem {
  const { sendRequest } = dependencies;

  async function storeDeliveryResult(result: ApiResult<Delivery>): Promise<SendResult> {
    try {
      if (result.outcome === 'accepted') await dependencies.storeDelivery(result.data);
      return result;
    } catch (error) {
      dependencies.reportError(error);
      return { outcome: 'acceptedButNotStored' };
    }
  }

  function sendStateChange({ deliveryId, payload }: ItemOfKind<'stateChange'>) {
    switch (payload.type) {
      case 'startTrip':
        return sendRequest(routes.startTrip, { body: payload.body });
      case 'updateTrip':
        return sendRequest(routes.updateTrip, {
          params: { id: payload.tripId },
          body: payload.body,
        });
      case 'endTrip':
        return sendRequest(routes.endTrip, { params: { id: payload.tripId }, body: payload.body });
      case 'acknowledgeChanges':
        return sendRequest(routes.acknowledgeChanges, {
          params: { id: deliveryId },
          body: payload.body,
        });
    }
  }

  async function sendPings({ deliveryId, payload: { pings } }: ItemOfKind<'ping'>) {
    const result = await sendRequest(routes.uploadPings, { body: { deliveryId, pings } });
    if (result.outcome === 'accepted') await dependencies.onPingsAccepted(deliveryId, result.data);
    return result;
  }

  async function sendMessage({ deliveryId, payload }: ItemOfKind<'message'>) {
    const input = { params: { id: deliveryId }, body: payload };
    const result = await sendRequest(routes.createMessage, input);
    if (result.outcome !== 'accepted' && result.code !== 'duplicate_client_id') return result;
    const storeResult =
      result.outcome === 'accepted'
        ? await dependencies.storeMessage(result.data)
        : await dependencies.fetchMessages(deliveryId);
    // The server has the message even if the driver can no longer read the thread.
    return storeResult.outcome === 'rejected' ? ACCEPTED : storeResult;
  }

  function sendProofData({ deliveryId, payload }: ItemOfKind<'proof'>) {
    const input = { params: { id: deliveryId }, body: payload.proof };
    return sendRequest(routes.submitProof, input, TIMEOUTS.largeBodyMs);
  }

  async function sendPhoto(item: ItemOfKind<'proof'>): Promise<SendResult> {
    const body = await dependencies.readPhoto(item.payload.photoPath).catch(() => undefined);
    if (body === undefined) return { outcome: 'retryable', code: 'photo_unreadable', status: null };
    // A repeated item can outlive its file.
    if (body === null && dependencies.isPhotoOnServer(item.deliveryId)) return ACCEPTED;
    if (body === null) return { outcome: 'rejected', code: 'photo_missing', status: null };
    const query = { proofId: item.payload.proof.id };
    const input = { params: { id: item.deliveryId }, query, body };
    const result = await sendRequest(routes.uploadProofPhoto, input, TIMEOUTS.photoMs);
    const sendResult = await storeDeliveryResult(result);
    if (result.outcome === 'accepted') await dependencies.onPhotoAccepted(item);
    return sendResult;
  }

  return async (item) => {
    switch (item.kind) {
      case 'stateChange':
        return storeDeliveryResult(await sendStateChange(item));
      case 'ping':
        return sendPings(item);
      case 'message':
        return sendMessage(item);
      case 'proof':
        if (item.payload.isDataAccepted) return sendPhoto(item);
        return storeDeliveryResult(await sendProofData(item));
    }
  };
}
