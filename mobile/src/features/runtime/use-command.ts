import { useRef, useState } from 'react';
import { useDevice } from './runtime-context.tsx';

/** Runs one command at a time, so that a double tap runs it once, and records a rejection. */
export function useCommand() {
  const { reportError } = useDevice();
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function runCommand(command: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('running');
    try {
      await command();
      setStatus('idle');
    } catch (error) {
      reportError(error);
      setStatus('failed');
    }
    isRunningRef.current = false;
  }

  return {
    run: (command: () => Promise<unknown>) => void runCommand(command),
    isRunning: status === 'running',
    hasFailed: status === 'failed',
    clearFailure: () => setStatus('idle'),
  };
}
