import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { publishEvent } from '../../../server/src/realtime/events.ts';
import { openSocket } from '../../../server/test/socket-client.ts';

const REPLY_TYPES = ['authenticated', 'subscribed', 'heartbeat', 'error'];

/** The phone's end of a real WebSocket to `server`. Each frame travels as one transport task. */
export function createSocketRelay(server, enqueueTask) {
  const events = new EventTarget();
  const outgoingFrames = [];
  const incomingEvents = [];
  let client;
  let topic;
  let isClosed = false;

  /** Tasks can run in any order, so each one takes the oldest event. */
  function enqueueEvent(event) {
    incomingEvents.push(event);
    enqueueTask(() => events.dispatchEvent(incomingEvents.shift()));
  }

  /** Queues the server's frames up to the first that matches `isLastFrame`, or up to the close. */
  async function receiveFrames(isLastFrame, markerId = undefined) {
    const isOpen = () => client.socket.readyState !== client.socket.CLOSED;
    while (isOpen() && !client.frames.some(isLastFrame)) {
      await Promise.race([once(client.socket, 'message'), client.closed]);
    }
    const frameCount = client.frames.findIndex(isLastFrame) + 1;
    for (const frame of client.frames.splice(0, frameCount || Infinity)) {
      if (frame.type === 'subscribed') topic = frame.topic;
      if (markerId && frame.linkId === markerId) continue;
      enqueueEvent(new MessageEvent('message', { data: JSON.stringify(frame) }));
    }
    if (frameCount > 0) return;
    isClosed = true;
    enqueueEvent(new Event('close'));
  }

  /** PostgreSQL delivers notifications in commit order, so a marker arrives after all earlier ones. */
  async function collectFrames() {
    if (isClosed || !topic) return;
    const markerId = randomUUID();
    const frame = { type: 'link.updated', linkId: markerId };
    await publishEvent(server.database, { kind: 'frame', frame, topics: [topic] });
    await receiveFrames(({ linkId }) => linkId === markerId, markerId);
  }

  async function forwardFrame() {
    await collectFrames();
    if (isClosed) return;
    // Opened with the first frame, because the server's authentication timeout runs in real time.
    client ??= await openSocket(server.url);
    client.socket.send(outgoingFrames.shift());
    await receiveFrames(({ type }) => REPLY_TYPES.includes(type));
  }

  enqueueEvent(new Event('open'));
  return {
    collectFrames,
    addEventListener: (type, listener) => events.addEventListener(type, listener),
    send(text) {
      outgoingFrames.push(text);
      enqueueTask(forwardFrame);
    },
    close() {
      isClosed = true;
      client?.socket.terminate();
    },
  };
}
