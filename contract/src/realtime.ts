import { z } from 'zod';
import { messageSchema } from './message.ts';
import { locationPingSchema } from './ping.ts';
import { idSchema } from './primitives.ts';

const topicSchema = z.templateLiteral([z.enum(['driver', 'seller', 'delivery']), ':', z.uuid()]);
export type Topic = z.infer<typeof topicSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal(['subscribe', 'unsubscribe']), topic: topicSchema }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('subscribed'), topic: topicSchema }),
  z.object({ type: z.literal('error'), code: z.string(), topic: topicSchema.optional() }),
  z.object({ type: z.literal('message.created'), message: messageSchema }),
  z.object({ type: z.literal('ping.recorded'), ping: locationPingSchema }),
  z.object({ type: z.literal('delivery.updated'), deliveryId: idSchema }),
  z.object({ type: z.literal('proof.received'), deliveryId: idSchema }),
  z.object({ type: z.literal('link.updated'), linkId: idSchema }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export function getRealtimeUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/realtime`;
}
