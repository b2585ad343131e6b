import type { ServerFrame, Topic } from '@yacht-delivery/contract';
import { LruMap } from 'toad-cache';
import type { Clock } from '../time.ts';
import type { RealtimeEvent } from './events.ts';
import type { SocketConnection } from './socket-connection.ts';

const MAX_TRACKED_TRIP_COUNT = 20_000;

/** Routes events to this process's sockets. */
export class SocketHub {
  readonly #clock: Clock;
  readonly #connections = new Set<SocketConnection>();
  readonly #subscribers = new Map<Topic, Set<SocketConnection>>();
  /**
   * The newest ping time per trip, or Infinity once the trip has ended. Pings are published after
   * their commit, so a newer ping or the trip's end can overtake one.
   */
  readonly #latestPingTimes = new LruMap<number>(MAX_TRACKED_TRIP_COUNT);
  #isSuspended = true;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** Closes all sockets and refuses new ones, since they would silently miss events. */
  suspend(): void {
    this.#isSuspended = true;
    for (const connection of this.#connections) connection.closeWithError('service_unavailable');
  }

  resume(): void {
    this.#isSuspended = false;
  }

  add(connection: SocketConnection): void {
    if (this.#isSuspended) connection.closeWithError('service_unavailable');
    else this.#connections.add(connection);
  }

  remove(connection: SocketConnection): void {
    for (const topic of connection.topics) this.unsubscribe(connection, topic);
    this.#connections.delete(connection);
  }

  subscribe(connection: SocketConnection, topic: Topic): void {
    connection.topics.add(topic);
    this.#subscribers.set(topic, (this.#subscribers.get(topic) ?? new Set()).add(connection));
  }

  unsubscribe(connection: SocketConnection, topic: Topic): void {
    connection.topics.delete(topic);
    const subscribers = this.#subscribers.get(topic);
    subscribers?.delete(connection);
    if (subscribers?.size === 0) this.#subscribers.delete(topic);
  }

  closeIfStale(connection: SocketConnection): void {
    connection.closeIfExpired(this.#clock.now());
    connection.checkLiveness();
  }

  dispatch(event: RealtimeEvent): void {
    switch (event.kind) {
      case 'frame':
        this.#broadcast(event.frame, event.topics, event.isHiddenFromDriver);
        break;
      case 'ping':
        this.#broadcastPing(event);
        break;
      case 'tripEnd':
        this.#latestPingTimes.set(event.tripId, Infinity);
        break;
      case 'revocation':
        this.#revoke(event.credentialId);
    }
  }

  #broadcastPing({ ping, tripId, sellerId }: Extract<RealtimeEvent, { kind: 'ping' }>): void {
    const timeMs = Date.parse(ping.recordedAt);
    if (timeMs <= (this.#latestPingTimes.get(tripId) ?? -Infinity)) return;
    this.#latestPingTimes.set(tripId, timeMs);
    this.#broadcast({ type: 'ping.recorded', ping }, [
      `delivery:${ping.deliveryId}`,
      `seller:${sellerId}`,
    ]);
  }

  #broadcast(frame: ServerFrame, topics: Topic[], isHiddenFromDriver = false): void {
    const recipients = new Set(
      topics.flatMap((topic) => [...(this.#subscribers.get(topic) ?? [])]),
    );
    const text = JSON.stringify(frame);
    for (const connection of recipients) {
      if (isHiddenFromDriver && connection.credential?.participant.role === 'driver') continue;
      connection.closeIfExpired(this.#clock.now());
      connection.sendText(text);
    }
  }

  #revoke(credentialId: string): void {
    for (const connection of this.#connections) {
      if (connection.credential?.participant.credentialId === credentialId) {
        connection.closeWithError('unauthenticated');
      }
    }
  }
}
