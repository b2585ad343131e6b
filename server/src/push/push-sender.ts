import type { NotificationData, PushPlatform } from '@yacht-delivery/contract';

export interface PushMessage {
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: NotificationData;
}

/** `unregistered` means that the token is permanently invalid. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  /** Rejects on any other failure. */
  send: (message: PushMessage) => Promise<PushResult>;
}
