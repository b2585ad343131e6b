import { useState } from 'react';
import { useDevice } from '../runtime/runtime-context.tsx';

/** Runs a command that rejects when storage fails, and keeps that failure for the screen to show. */
export function useQueuedCommand() {
  const { reportError } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  function runCommand(command: () => Promise<unknown>): void {
    setHasFailed(false);
    command().catch((error: unknown) => {
      reportError(error);
      setHasFailed(true);
    });
  }

  return { runCommand, hasFailed };
}
