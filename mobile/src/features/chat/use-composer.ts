import { LIMITS, messageCreationSchema } from '@yacht-delivery/contract';
import { useRef } from 'react';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { useStoreSelector } from '../runtime/use-store.ts';

/** A quick reply stays on screen after it is queued, so a double tap would send it twice. */
const DOUBLE_TAP_INTERVAL_MS = 1000;

export function useMessageDraft(deliveryId: string): string {
  return useStoreSelector(useAccount().messageDrafts, (drafts) => drafts.get(deliveryId) ?? '');
}

/** The stored draft of a thread. Its text is cleared only after the outbox has the message. */
export function useComposer(deliveryId: string, onQueued: () => void) {
  const { messageDrafts, setMessageDraft, sendMessage } = useAccount();
  const { clock, haptics } = useDevice();
  const lastQuickReply = useRef({ body: '', timeMs: 0 });
  const { run, hasFailed, clearFailure } = useCommand();
  const draft = useMessageDraft(deliveryId);
  // The limit counts code points, and `String.length` counts an emoji twice.
  const length = Array.from(draft.trim()).length;
  const getDraft = () => messageDrafts.get().get(deliveryId) ?? '';

  async function queueMessage(body: string): Promise<void> {
    await sendMessage(deliveryId, body);
    haptics.play('selection');
    onQueued();
  }

  async function queueDraft(): Promise<void> {
    const body = getDraft();
    // The second tap of a double tap can arrive before the button is disabled.
    if (body.trim() === '') return;
    await queueMessage(body);
    // Keeps whatever the driver typed while the message was being stored.
    if (getDraft().startsWith(body)) setMessageDraft(deliveryId, getDraft().slice(body.length));
  }

  async function queueQuickReply(body: string): Promise<void> {
    const timeMs = clock.getTimeMs();
    const last = lastQuickReply.current;
    if (body === last.body && Math.abs(timeMs - last.timeMs) < DOUBLE_TAP_INTERVAL_MS) return;
    await queueMessage(body);
    lastQuickReply.current = { body, timeMs };
  }

  return {
    draft,
    length,
    excessLength: Math.max(length - LIMITS.maxMessageLength, 0),
    isValid: messageCreationSchema.shape.body.safeParse(draft).success,
    hasFailed,
    setDraft: (text: string) => {
      if (hasFailed) clearFailure();
      setMessageDraft(deliveryId, text);
    },
    sendDraft: () => run(queueDraft),
    sendQuickReply: (body: string) => run(() => queueQuickReply(body)),
  };
}
