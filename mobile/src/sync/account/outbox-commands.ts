import { messageCreationSchema } from '@yacht-delivery/contract';
import type { PhotoFiles } from '../../device/storage.ts';
import { INITIAL_RETRY_STATE } from '../outbox/outbox-item.ts';
import type { OutboxRunner } from '../outbox/outbox-runner.ts';
import { isFailedItem } from '../outbox/outbox-summary.ts';
import type { Outbox } from '../outbox/outbox.ts';

interface OutboxCommandDependencies {
  outbox: Outbox;
  runner: OutboxRunner;
  deletePhoto: PhotoFiles['deleteFile'];
  createUuid: () => string;
  getTimestamp: () => string;
  reportError: (error: unknown) => void;
}

/** Each command but `sendNow` resolves once storage has the change, and rejects when it fails. */
export function createOutboxCommands(dependencies: OutboxCommandDependencies) {
  const { outbox, runner, createUuid, getTimestamp, reportError } = dependencies;

  return {
    sendMessage: async (deliveryId: string, body: string) => {
      const payload = messageCreationSchema.parse({
        clientId: createUuid(),
        body,
        createdAt: getTimestamp(),
      });
      await outbox.enqueue(deliveryId, { kind: 'message', payload }, payload.clientId);
    },
    /** Resolves when every queue is empty or has failed again. */
    sendNow: async () => {
      await outbox.loadUnreadableItems();
      await runner.sendAllItems();
    },
    retryFailedItem: (itemId: string) =>
      outbox.update(itemId, (item) =>
        isFailedItem(item)
          ? { ...item, ...INITIAL_RETRY_STATE, sequence: outbox.getNextSequence() }
          : item,
      ),
    /** Also dismisses a rejected trip start. For a proof, the driver must confirm the loss first. */
    discardFailedItem: async (itemId: string) => {
      const item = outbox.items.get().find(({ id }) => id === itemId);
      if (!item?.failureCode) return;
      await outbox.remove([itemId]);
      if (item.kind === 'proof')
        await dependencies.deletePhoto(item.payload.photoPath).catch(reportError);
    },
  };
}
