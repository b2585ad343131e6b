import { useEffect, useState } from 'react';

/** The epoch time, refreshed once a second. */
export function useCurrentTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}
