import { getRealtimeUrl, serverFrameSchema, type ServerFrame } from '@yacht-delivery/contract';
import { WebSocket } from 'undici';
import { apiUrl } from './api.ts';
import { registerCleanup } from './cleanup.ts';

/**
 * Opens a socket with a crew token or a seller's key. Resolves, once subscribed, to an array that
 * grows with each later frame. The socket closes after the test.
 */
export function subscribeToDelivery(token: string, deliveryId: string): Promise<ServerFrame[]> {
  const socket = new WebSocket(getRealtimeUrl(apiUrl));
  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const frames: ServerFrame[] = [];
  registerCleanup(() => socket.close());

  return new Promise((resolve, reject) => {
    socket.addEventListener('open', () => sendFrame({ type: 'authenticate', token }));
    socket.addEventListener('close', ({ code }) =>
      reject(new Error(`Socket closed with code ${code} before subscribing to ${deliveryId}`)),
    );
    socket.addEventListener('message', ({ data }) => {
      const frame = serverFrameSchema.parse(JSON.parse(data));
      if (frame.type === 'authenticated') {
        sendFrame({ type: 'subscribe', topic: `delivery:${deliveryId}` });
      } else if (frame.type === 'subscribed') {
        resolve(frames);
      } else {
        frames.push(frame);
        if (frame.type === 'error') reject(new Error(`Subscription failed with ${frame.code}`));
      }
    });
  });
}
