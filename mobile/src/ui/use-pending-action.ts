import { useRef, useState } from 'react';

/** Runs one asynchronous action at a time. A call made while one is pending is ignored. */
export function usePendingAction() {
  const [isPending, setIsPending] = useState(false);
  // The ref also stops a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void action().finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return [isPending, runAction] as const;
}
