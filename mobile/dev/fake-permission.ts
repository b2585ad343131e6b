import type { PermissionStatus } from '../src/device/system.ts';
import { runAsync } from './run-async.ts';

type PromptAnswer = Exclude<PermissionStatus, 'undetermined'>;

export interface FakePermission {
  getStatus: () => PermissionStatus;
  /** Changes the status as the system's Settings app does: the app receives no event. */
  setStatus: (status: PermissionStatus) => void;
  /** Sets the answer to every later prompt. The default is `granted`. */
  setPromptAnswer: (answer: PromptAnswer) => void;
  getPromptCount: () => number;
  /** Prompts only while the status is `undetermined` or `denied`. */
  request: () => Promise<PermissionStatus>;
}

export function createFakePermission(initialStatus: PermissionStatus): FakePermission {
  let currentStatus = initialStatus;
  let promptAnswer: PromptAnswer = 'granted';
  let promptCount = 0;
  return {
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getPromptCount: () => promptCount,
    request: () =>
      runAsync(() => {
        if (currentStatus === 'undetermined' || currentStatus === 'denied') {
          promptCount += 1;
          currentStatus = promptAnswer;
        }
        return currentStatus;
      }),
  };
}
