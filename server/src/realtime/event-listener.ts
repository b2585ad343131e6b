import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../database/connection.ts';
import { createEventDecoder, EVENT_CHANNEL } from './events.ts';
import type { SocketHub } from './socket-hub.ts';

const RECONNECT_DELAY_MS = 500;

/** Feeds `hub` from a dedicated LISTEN connection and restores it when lost. Returns `stop`. */
export async function listenForEvents(
  connectionString: string,
  hub: SocketHub,
  logger: Logger,
): Promise<() => Promise<void>> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const logError = (error: unknown) => {
    if (!signal.aborted) logger.warn({ err: error }, 'The LISTEN connection failed');
  };

  /** Resolves once listening. `ended` resolves when the connection is lost or stopped. */
  async function connect(): Promise<{ ended: Promise<void> }> {
    const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString });
    const decodePayload = createEventDecoder((event) => hub.dispatch(event));
    const disconnect = () => void client.end();
    client.on('error', logError).on('notification', ({ payload = '' }) => decodePayload(payload));
    const ended = new Promise((resolve) => client.once('end', resolve)).then(() => {
      signal.removeEventListener('abort', disconnect);
      hub.suspend();
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      signal.throwIfAborted();
    } catch (error) {
      await client.end();
      throw error;
    }
    signal.addEventListener('abort', disconnect);
    hub.resume();
    return { ended };
  }

  async function reconnectUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await delay(RECONNECT_DELAY_MS, undefined, { signal })
        .then(connect)
        .then(({ ended }) => ended, logError);
    }
  }

  const { ended } = await connect();
  const stopped = ended.then(reconnectUntilStopped);
  return () => {
    abortController.abort();
    return stopped;
  };
}
