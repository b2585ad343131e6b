import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { Readable } from 'node:stream';
import { handleClientFrame, type RealtimeDependencies } from './client-frames.ts';
import { SocketConnection } from './socket-connection.ts';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const LIVENESS_CHECK_INTERVAL_MS = 30_000;
const MAX_QUEUED_FRAME_COUNT = 16;

/** Stops reading while too many frames are queued. `events.on` would allocate 32 KB per socket. */
function createFrameStream(socket: WebSocket): Readable {
  const frames = new Readable({
    objectMode: true,
    highWaterMark: MAX_QUEUED_FRAME_COUNT,
    read: () => socket.resume(),
  });
  socket.on('message', (data) => {
    if (!frames.push(data)) socket.pause();
  });
  socket.on('close', () => frames.push(null));
  return frames;
}

/** Handles a socket's frames one at a time. */
async function serveSocket(dependencies: RealtimeDependencies, socket: WebSocket): Promise<void> {
  const connection = new SocketConnection(socket);
  const frames = createFrameStream(socket);
  const authenticationTimer = setTimeout(() => {
    if (!connection.credential) connection.closeWithError('unauthenticated');
  }, AUTHENTICATION_TIMEOUT_MS);
  // One timer per socket, because pinging thousands at once would delay every event.
  const livenessTimer = setInterval(
    () => dependencies.hub.closeIfStale(connection),
    LIVENESS_CHECK_INTERVAL_MS,
  );
  dependencies.hub.add(connection);
  try {
    for await (const data of frames) {
      if (connection.isOpen) await handleClientFrame(dependencies, connection, String(data));
    }
  } finally {
    clearTimeout(authenticationTimer);
    clearInterval(livenessTimer);
    dependencies.hub.remove(connection);
  }
}

export function registerRealtimeRoute(app: FastifyInstance, dependencies: RealtimeDependencies) {
  app.get('/realtime', { websocket: true }, (socket) => serveSocket(dependencies, socket));
}
