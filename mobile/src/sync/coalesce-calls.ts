import { Mutex } from 'async-mutex';

/** Runs `task` one call at a time. All calls made during a run share the one run after it. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | undefined;
  return () =>
    (queuedRun ??= mutex.runExclusive(() => {
      queuedRun = undefined;
      return task();
    }));
}
