import type { LocationPing, ServerFrame, Topic } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';

export const EVENT_CHANNEL = 'realtime';

export type RealtimeEvent =
  | { kind: 'frame'; frame: ServerFrame; topics: Topic[]; isHiddenFromDriver?: boolean }
  | { kind: 'ping'; ping: LocationPing; tripId: string; sellerId: string }
  | { kind: 'tripEnd'; tripId: string }
  | { kind: 'revocation'; credentialId: string };

// 1,900 code points are at most 7,600 bytes, and a NOTIFY payload must be under 8,000.
const CHUNK = /.{1,1900}/gsu;

/**
 * Each payload is "<remaining chunk count>:<JSON text>". PostgreSQL delivers a transaction's
 * payloads together and in order, and the count keeps it from merging equal chunks.
 */
function encodeEvent(event: RealtimeEvent): string[] {
  const chunks = JSON.stringify(event).match(CHUNK) ?? [];
  return chunks.map((chunk, index) => `${chunks.length - 1 - index}:${chunk}`);
}

/** Returns a function that takes one connection's payloads and calls `onEvent` per whole event. */
export function createEventDecoder(onEvent: (event: RealtimeEvent) => void) {
  const chunks: string[] = [];
  return (payload: string): void => {
    chunks.push(payload.slice(payload.indexOf(':') + 1));
    if (payload.startsWith('0:')) onEvent(JSON.parse(chunks.splice(0).join('')) as RealtimeEvent);
  };
}

/** Inside a transaction, every server process receives the events when it commits. */
export async function publishEvents(database: Database, events: RealtimeEvent[]): Promise<void> {
  const payloads = events.flatMap(encodeEvent);
  await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    database,
  );
}

export function publishEvent(database: Database, event: RealtimeEvent): Promise<void> {
  return publishEvents(database, [event]);
}
