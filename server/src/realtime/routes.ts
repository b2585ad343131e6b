import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { on } from 'node:events';
import { handleClientFrame, type RealtimeDependencies } from './client-frames.ts';
import { SocketConnection } from './socket-connection.ts';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const LIVENESS_CHECK_INTERVAL_MS = 30_000;
const MAX_QUEUED_FRAME_COUNT = 16;

/** Handles a socket's frames one at a time, and stops reading while too many are queued. */
async function serveSocket(dependencies: RealtimeDependencies, socket: WebSocket): Promise<void> {
  const connection = new SocketConnection(socket);
  const frames = on(socket, 'message', { close: ['close'], highWaterMark: MAX_QUEUED_FRAME_COUNT });
  const authenticationTimer = setTimeout(() => {
    if (!connection.credential) connection.closeWithError('unauthenticated');
  }, AUTHENTICATION_TIMEOUT_MS);
  dependencies.hub.add(connection);
  try {
    for await (const [data] of frames) {
      if (connection.isOpen) await handleClientFrame(dependencies, connection, String(data));
    }
  } finally {
    clearTimeout(authenticationTimer);
    dependencies.hub.remove(connection);
  }
}

export function registerRealtimeRoute(app: FastifyInstance, dependencies: RealtimeDependencies) {
  app.get('/realtime', { websocket: true }, (socket) => serveSocket(dependencies, socket));

  const livenessTimer = setInterval(
    () => dependencies.hub.closeStaleConnections(),
    LIVENESS_CHECK_INTERVAL_MS,
  );
  app.addHook('onClose', () => clearInterval(livenessTimer));
}
