import {
  getRealtimeUrl,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
  type Topic,
} from '@yacht-delivery/contract';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A real WebSocket client that keeps every frame, in order. */
export class SocketClient {
  readonly socket: WebSocket;
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly #readFrames = new Set<ServerFrame>();

  constructor(apiUrl: string) {
    this.socket = new WebSocket(getRealtimeUrl(apiUrl));
    this.socket.on('message', (data) => {
      const frame = JSON.parse(String(data));
      // The parsed result is not kept, because parsing would hide a leaked field.
      serverFrameSchema.parse(frame);
      this.frames.push(frame);
    });
    this.closed = new Promise((resolve) => this.socket.on('close', resolve));
  }

  send(frame: ClientFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  getFrames<Type extends ServerFrame['type']>(...types: Type[]) {
    return this.frames.filter((frame): frame is Extract<ServerFrame, { type: Type }> =>
      types.includes(frame.type as Type),
    );
  }

  /** Returns the oldest frame of one of `types` that no earlier call returned. */
  async waitForFrame<Type extends ServerFrame['type']>(...types: Type[]) {
    for (;;) {
      const frame = this.getFrames(...types).find((candidate) => !this.#readFrames.has(candidate));
      if (frame) {
        this.#readFrames.add(frame);
        return frame;
      }
      if (this.socket.readyState === WebSocket.CLOSED) {
        throw new Error(
          `The socket closed before ${types.join(' or ')}, after ${JSON.stringify(this.frames)}`,
        );
      }
      await Promise.race([once(this.socket, 'message'), this.closed]);
    }
  }

  async close(): Promise<void> {
    this.socket.close();
    await this.closed;
  }
}

export async function openSocket(apiUrl: string): Promise<SocketClient> {
  const client = new SocketClient(apiUrl);
  await once(client.socket, 'open');
  return client;
}

/** Resolves once authenticated and subscribed to every topic. */
export async function connectSocket(apiUrl: string, token: string, ...topics: Topic[]) {
  const client = await openSocket(apiUrl);
  client.send({ type: 'authenticate', token });
  await client.waitForFrame('authenticated');
  for (const topic of topics) {
    client.send({ type: 'subscribe', topic });
    await client.waitForFrame('subscribed');
  }
  return client;
}
