import { setImmediate } from 'node:timers/promises';
import { createSocketRelay } from './socket-relay.ts';

/** More tasks than this without a clock tick means that the app sends in a loop. */
const MAX_TASK_COUNT = 2000;

/** The fake Device uses only promises, so the app is idle after one turn of the event loop. */
export const flushPromises = () => setImmediate();

/** Unlike a `Response`, it reads its body without leaving the promise queue. */
export function createBufferedResponse(status, headers, body) {
  return {
    status,
    headers: new Headers(headers),
    json: async () => JSON.parse(Buffer.from(body).toString()),
    arrayBuffer: async () => body,
  };
}

/**
 * The network between the phone and `server`. A request, a response and a frame are each one task,
 * and nothing moves until a test runs it. That makes runs repeatable with no real-time wait.
 */
export function createTransport(server) {
  const tasks = [];
  const relays = [];
  /** Every request that reached the server, with the status that the server gave it. */
  const exchanges = [];
  let hasUncollectedFrames = false;

  function fetch(url, request) {
    return new Promise((resolve) => {
      tasks.push(async () => {
        const response = await server.fetch(url, request);
        const { status, headers } = response;
        const body = await response.arrayBuffer();
        exchanges.push({ ...request, path: new URL(url).pathname, status });
        hasUncollectedFrames ||= request.method !== 'GET';
        tasks.push(() => resolve(createBufferedResponse(status, headers, body)));
      });
    });
  }

  function WebSocket() {
    const relay = createSocketRelay(server, (task) => tasks.push(task));
    relays.push(relay);
    return relay;
  }

  async function collectFrames() {
    hasUncollectedFrames = false;
    for (const relay of relays) await relay.collectFrames();
  }

  /** Runs the task at `index` modulo the queue's length. Resolves to false when there is none. */
  async function runTask(index = 0) {
    await flushPromises();
    if (tasks.length === 0 && hasUncollectedFrames) await collectFrames();
    if (tasks.length === 0) return false;
    const [task] = tasks.splice(index % tasks.length, 1);
    await task();
    await flushPromises();
    return true;
  }

  async function runAllTasks(afterTask = undefined) {
    for (let taskCount = 0; await runTask(); taskCount++) {
      afterTask?.();
      if (taskCount > MAX_TASK_COUNT) throw new Error(`taskCount exceeds ${MAX_TASK_COUNT}`);
    }
  }

  return { fetch, WebSocket, exchanges, collectFrames, runTask, runAllTasks };
}
