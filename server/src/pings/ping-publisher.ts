import type { Logger } from 'pino';
import type { Database } from '../database/connection.ts';
import { publishEvents, type RealtimeEvent } from '../realtime/events.ts';
import type { LatestPing } from './insert-pings.ts';

export interface PingPublisher {
  publish: (latestPing: LatestPing) => void;
  /** Resolves when every ping passed to `publish` has been sent or has failed. */
  flush: () => Promise<void>;
}

/**
 * Publishes pings after their commit, because NOTIFY holds a global lock until its transaction's
 * WAL flush. Pings that arrive during one statement share the next.
 */
export function createPingPublisher(database: Database, logger: Logger): PingPublisher {
  const queuedEvents: RealtimeEvent[] = [];
  let lastSend = Promise.resolve();

  async function sendQueuedEvents(): Promise<void> {
    try {
      await publishEvents(database, queuedEvents.splice(0));
    } catch (error) {
      logger.warn({ err: error }, 'Failed to publish pings');
    }
  }

  return {
    publish: (latestPing) => {
      queuedEvents.push({ kind: 'ping', ...latestPing });
      if (queuedEvents.length === 1) lastSend = lastSend.then(sendQueuedEvents);
    },
    flush: () => lastSend,
  };
}
