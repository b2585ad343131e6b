import { useEffect, useState } from 'react';
import { useDevice, useRuntime } from './runtime-context.tsx';

/** Server time in epoch milliseconds. It updates every `intervalMs` and on foregrounding. */
export function useCurrentTimeMs(intervalMs = 30_000): number {
  const { clock, appState } = useDevice();
  const { serverClock } = useRuntime();
  const [timeMs, setTimeMs] = useState(serverClock.getTimeMs);

  useEffect(() => {
    let timer = clock.setTimeout(updateTime, intervalMs);
    function updateTime() {
      setTimeMs(serverClock.getTimeMs());
      clock.clearTimeout(timer);
      timer = clock.setTimeout(updateTime, intervalMs);
    }
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      unsubscribe();
      clock.clearTimeout(timer);
    };
  }, [appState, clock, intervalMs, serverClock]);

  return timeMs;
}
