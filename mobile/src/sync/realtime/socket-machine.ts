import {
  DURATIONS,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
  type Topic,
} from '@yacht-delivery/contract';
import { assign, fromCallback, sendTo, setup } from 'xstate';
import type { Network, Socket } from '../../device/network.ts';
import type { AuthorizedClient } from '../api/authorized-client.ts';

const RESPONSE_TIMEOUT_MS = 10_000;
const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface SocketInput {
  url: string;
  topic: Topic;
  openSocket: Network['openSocket'];
  tokens: Pick<AuthorizedClient, 'getAccessToken' | 'invalidateAccessToken'>;
  /** Resolves to false when the fetch that the frame needs has failed. */
  handleFrame: (frame: ServerFrame) => Promise<boolean>;
}

type SocketEvent =
  | { type: 'connect' | 'disconnect' }
  | { type: 'subscribed' | 'caughtUp' | 'heartbeatReceived' | 'failed' };

function parseFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    // A newer server can send a frame type that this version does not know.
    return undefined;
  }
}

/** The protocol of one connection. Every failure ends it, so there is one retry path. */
const connectionLogic = fromCallback<{ type: 'sendHeartbeat' }, SocketInput>(
  ({ input, sendBack, receive }) => {
    let socket: Socket | undefined;
    let isStopped = false;
    const sendFrame = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));
    const reportFailure = () => sendBack({ type: 'failed' });

    async function receiveFrame(frame: ServerFrame, token: string): Promise<void> {
      if (frame.type === 'authenticated') {
        sendFrame({ type: 'subscribe', topic: input.topic });
      } else if (frame.type === 'heartbeat') {
        sendBack({ type: 'heartbeatReceived' });
      } else if (frame.type === 'error') {
        if (frame.code === 'unauthenticated') input.tokens.invalidateAccessToken(token);
        reportFailure();
      } else {
        if (frame.type === 'subscribed') sendBack({ type: 'subscribed' });
        sendBack({ type: (await input.handleFrame(frame)) ? 'caughtUp' : 'failed' });
      }
    }

    async function openConnection(): Promise<void> {
      const token = await input.tokens.getAccessToken();
      if (isStopped) return;
      if (token.outcome !== 'accepted') throw new Error(`No access token: ${token.code}`);
      socket = input.openSocket(input.url, {
        onOpen: () => sendFrame({ type: 'authenticate', token: token.data }),
        onMessage: (text) => {
          const frame = parseFrame(text);
          if (frame && !isStopped) receiveFrame(frame, token.data).catch(reportFailure);
        },
        onClose: reportFailure,
      });
    }

    receive(() => sendFrame({ type: 'heartbeat' }));
    openConnection().catch(reportFailure);
    return () => {
      isStopped = true;
      socket?.close();
    };
  },
);

/** Decides when to connect. `connect` also replaces a connection, which may be dead. */
export const socketMachine = setup({
  types: {
    input: {} as SocketInput,
    context: {} as SocketInput & { failureCount: number },
    events: {} as SocketEvent,
  },
  actors: { connection: connectionLogic },
  delays: {
    reconnectDelay: ({ context }) => {
      const backoffMs = BASE_RECONNECT_DELAY_MS * 2 ** (context.failureCount - 1);
      // Jitter spreads the reconnections after a server restart.
      return Math.min(backoffMs, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
    },
  },
}).createMachine({
  id: 'socket',
  context: ({ input }) => ({ ...input, failureCount: 0 }),
  initial: 'disconnected',
  on: { connect: '.active', disconnect: '.disconnected' },
  states: {
    disconnected: {},
    active: {
      invoke: {
        id: 'connection',
        src: 'connection',
        input: ({ context }) => context,
        onError: 'waiting',
      },
      on: { failed: 'waiting', caughtUp: { actions: assign({ failureCount: 0 }) } },
      initial: 'subscribing',
      states: {
        subscribing: {
          on: { subscribed: 'listening' },
          after: { [RESPONSE_TIMEOUT_MS]: '#socket.waiting' },
        },
        listening: { after: { [DURATIONS.heartbeatIntervalMs]: 'awaitingHeartbeat' } },
        awaitingHeartbeat: {
          entry: sendTo('connection', { type: 'sendHeartbeat' }),
          on: { heartbeatReceived: 'listening' },
          after: { [RESPONSE_TIMEOUT_MS]: '#socket.waiting' },
        },
      },
    },
    waiting: {
      entry: assign({ failureCount: ({ context }) => context.failureCount + 1 }),
      after: { reconnectDelay: 'active' },
    },
  },
});
