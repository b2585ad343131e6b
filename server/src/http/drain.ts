import type { FastifyInstance } from 'fastify';

// Below the 30 s after which Kubernetes sends SIGKILL by default.
export const DRAIN_TIMEOUT_MS = 20_000;

/** Node stops enforcing `requestTimeout` on close, so a stalled upload would block shutdown. */
export function limitDrainDuration(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', () => {
    timer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  });
  app.addHook('onClose', () => clearTimeout(timer));
}
