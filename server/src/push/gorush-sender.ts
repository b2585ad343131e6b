import { z } from 'zod';
import { LoggableError } from '../logger.ts';
import type { PushMessage, PushSender } from './push-sender.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const ANDROID_CHANNEL_ID = 'deliveries';

// gorush reports APNs' reason, "Unregistered", and FCM's message text without its error code.
// BadDeviceToken is absent because a gateway in the wrong APNs environment also reports it.
const UNREGISTERED_ERROR = /unregistered|NotRegistered|Requested entity was not found/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

/** expo-notifications reads custom data from `body`: an object on iOS and JSON text on Android. */
function createNotification(message: PushMessage, iosBundleId: string) {
  const content = { tokens: [message.token], title: message.title, message: message.body };
  if (message.platform === 'ios') {
    return {
      ...content,
      platform: 1,
      topic: iosBundleId,
      sound: 'default',
      data: { body: message.data },
    };
  }
  // No `topic`, which on Android means a broadcast. The system reads `channel_id` while the app
  // is in the background, and expo-notifications reads `channelId` in the foreground.
  return {
    ...content,
    platform: 2,
    android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } },
    data: { body: JSON.stringify(message.data), channelId: ANDROID_CHANNEL_ID },
  };
}

/** The gateway must run with `core.sync: true`, or its response reports no failures. */
export function createGorushSender(gatewayUrl: string, iosBundleId: string): PushSender {
  const pushUrl = `${gatewayUrl.replace(/\/$/, '')}/api/push`;
  return {
    send: async (message) => {
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [createNotification(message, iosBundleId)] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new LoggableError(`PUSH_GATEWAY_URL responded with status ${response.status}`);
      }
      const { counts, logs } = responseSchema.parse(await response.json());
      if (counts === 0) throw new LoggableError(`The gateway has ${message.platform} disabled`);
      const failure = logs?.find((entry) => entry.type === 'failed-push');
      if (!failure) return 'sent';
      if (UNREGISTERED_ERROR.test(failure.error)) return 'unregistered';
      const reason = failure.error.replaceAll(message.token, '[token]');
      throw new LoggableError(`The ${message.platform} push failed: ${reason}`);
    },
  };
}
