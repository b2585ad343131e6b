import type { WebSocket } from '@fastify/websocket';
import type { ErrorCode, ServerFrame, Topic } from '@yacht-delivery/contract';
import type { Participant } from '../auth/principal.ts';

const MAX_BUFFERED_BYTES = 256 * 1024;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

/** One client's socket, with its credential and subscriptions. */
export class SocketConnection {
  readonly topics = new Set<Topic>();
  /** Set by the authenticate frame. */
  credential: { token: string; participant: Participant } | undefined;
  readonly #socket: WebSocket;
  #isAwaitingPong = false;

  constructor(socket: WebSocket) {
    this.#socket = socket;
    socket.on('pong', () => (this.#isAwaitingPong = false));
    // ws answers each protocol ping itself, and those pongs are buffered too.
    socket.on('ping', () => this.#terminateIfSlow());
  }

  get isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  sendText(text: string): void {
    this.#terminateIfSlow();
    if (this.isOpen) this.#socket.send(text);
  }

  closeWithError(
    code: Extract<ErrorCode, 'unauthenticated' | 'forbidden' | 'service_unavailable'>,
  ) {
    this.sendFrame({ type: 'error', code });
    this.#socket.close(code === 'service_unavailable' ? TRY_AGAIN_LATER : POLICY_VIOLATION);
  }

  closeIfExpired(nowMs: number): void {
    const validUntilMs = this.credential?.participant.validUntilMs ?? Infinity;
    if (validUntilMs <= nowMs) this.closeWithError('unauthenticated');
  }

  /** Terminates a peer that did not answer the previous call's protocol ping. */
  checkLiveness(): void {
    if (this.#isAwaitingPong) this.#socket.terminate();
    else this.#socket.ping();
    this.#isAwaitingPong = true;
  }

  /** A client that reads too slowly is disconnected. It fetches what it missed on reconnecting. */
  #terminateIfSlow(): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
  }
}
