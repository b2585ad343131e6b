import { useState } from 'react';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useDevice } from './runtime-context.tsx';

/** Runs one command at a time, so that a double tap runs it once, and records a rejection. */
export function useCommand() {
  const { reportError } = useDevice();
  const [isRunning, runAction] = usePendingAction();
  const [hasFailed, setHasFailed] = useState(false);

  async function runCommand(command: () => Promise<unknown>): Promise<void> {
    setHasFailed(false);
    try {
      await command();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
    }
  }

  return {
    run: (command: () => Promise<unknown>) => runAction(() => runCommand(command)),
    isRunning,
    hasFailed,
    clearFailure: () => setHasFailed(false),
  };
}
