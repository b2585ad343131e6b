import * as fc from 'fast-check';
import { HOUR_MS } from '../../../server/src/time.ts';
import { BASIC_ACTIONS, COMBINED_ACTIONS } from './combined-actions.ts';

export const ACTIONS = { ...BASIC_ACTIONS, ...COMBINED_ACTIONS };
/** The actions after which pings may be lost. */
const LOSSY_ACTION_NAMES = ['jumpClock', 'failWrites', 'failDuringConfirm', 'failDuringSend'];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ACTIONS).flatMap(([name, { weight }]) => Array(weight).fill(name)),
  ),
  /** Selects the action's target and variant. */
  index: fc.nat(11),
  /** The network tasks to run next, by queue index. The rest stay in flight. Null runs them all. */
  taskIndexes: fc.option(fc.array(fc.nat(3), { maxLength: 5 }), { freq: 2 }),
});

function createStepsArbitrary(excludedActions) {
  const allowedStepArbitrary = stepArbitrary.filter(
    ({ action }) => !excludedActions.includes(action),
  );
  // Shrinking removes steps and leaves the others as they are, which needs far fewer runs.
  return fc.array(fc.noShrink(allowedStepArbitrary), { maxLength: 40, size: 'max' });
}

export const scheduleArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  clockOffsetMs: fc.constantFrom(0, 0, -14 * HOUR_MS, 3 * HOUR_MS),
  // Only a schedule without lossy actions can show that none is lost.
  steps: fc.oneof(createStepsArbitrary([]), createStepsArbitrary(LOSSY_ACTION_NAMES)),
});

export function formatSchedule({ steps, ...phoneOptions }) {
  const lines = steps.map(
    ({ action, index, taskIndexes }) =>
      `  ${action}(${index}), then network tasks: ${taskIndexes ? `[${taskIndexes}]` : 'all'}`,
  );
  return [JSON.stringify(phoneOptions), ...lines].join('\n');
}
