import type { Clock } from '../src/device/system.ts';

export interface ManualClock extends Clock {
  /** Runs each timer that becomes due, in order, including timers that those timers set. */
  advance: (durationMs: number) => void;
  /** Changes the wall time, as the phone's owner can. Timers keep their remaining delay. */
  setTimeMs: (timeMs: number) => void;
  getTimerCount: () => number;
}

interface Timer {
  dueAtElapsedMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export function createManualClock(startTimeMs = Date.now()): ManualClock {
  const timers = new Map<unknown, Timer>();
  let nextTimerId = 1;
  let elapsedMs = 0;
  let originMs = startTimeMs;

  function findDueTimer(limitElapsedMs: number) {
    return [...timers]
      .filter(([, timer]) => timer.dueAtElapsedMs <= limitElapsedMs)
      .sort(([, first], [, second]) => first.dueAtElapsedMs - second.dueAtElapsedMs)[0];
  }

  return {
    getTimeMs: () => originMs + elapsedMs,
    setTimeout(callback, delayMs) {
      const timerId = nextTimerId++;
      timers.set(timerId, { dueAtElapsedMs: elapsedMs + Math.max(0, delayMs), callback });
      return timerId;
    },
    clearTimeout: (timerId) => void timers.delete(timerId),
    advance(durationMs) {
      const limitElapsedMs = elapsedMs + durationMs;
      for (let due = findDueTimer(limitElapsedMs); due; due = findDueTimer(limitElapsedMs)) {
        const [timerId, timer] = due;
        timers.delete(timerId);
        elapsedMs = timer.dueAtElapsedMs;
        timer.callback();
      }
      elapsedMs = limitElapsedMs;
    },
    setTimeMs(timeMs) {
      originMs = timeMs - elapsedMs;
    },
    getTimerCount: () => timers.size,
  };
}

export interface OffsetClock extends Clock {
  /** Sets how far the wall time is ahead of the host's. Timers are unaffected. */
  setOffsetMs: (offsetMs: number) => void;
}

/** A clock that runs in real time. */
export function createOffsetClock(initialOffsetMs = 0): OffsetClock {
  let currentOffsetMs = initialOffsetMs;
  return {
    getTimeMs: () => Date.now() + currentOffsetMs,
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timer) => clearTimeout(timer as ReturnType<typeof setTimeout>),
    setOffsetMs(offsetMs) {
      currentOffsetMs = offsetMs;
    },
  };
}
