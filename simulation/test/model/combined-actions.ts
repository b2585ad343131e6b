import { flushPromises } from '../support/transport.ts';
import { DRIVER_ACTIONS } from './driver-actions.ts';
import { ENVIRONMENT_ACTIONS } from './environment-actions.ts';
import { REMOTE_ACTIONS } from './remote-actions.ts';
import { checkStep } from './step-checks.ts';

export const BASIC_ACTIONS = { ...DRIVER_ACTIONS, ...REMOTE_ACTIONS, ...ENVIRONMENT_ACTIONS };

/** The index of a write fault that hits the first or second write, in both of its variants. */
const selectEarlyWrite = (index) => [0, 1, 6, 7][index % 4];

/** Each part is an action's name, or its name and a function that maps the step's index. */
function combineActions(weight, ...parts) {
  return {
    weight,
    async perform(run, step) {
      for (const part of parts) {
        const [name, mapIndex = (index) => index] = [part].flat();
        await BASIC_ACTIONS[name].perform(run, { ...step, index: mapIndex(step.index) });
        await flushPromises();
        checkStep(run);
      }
    },
  };
}

/** Sequences that matter most, and that independent steps would rarely line up. */
export const COMBINED_ACTIONS = {
  startTripAndDrive: combineActions(9, 'startTrip', 'drive'),
  handOver: combineActions(5, 'fillDraft', 'confirmDraft'),
  deliverOffline: combineActions(3, 'goOffline', 'startTrip', 'drive', 'fillDraft', 'confirmDraft'),
  killDuringConfirm: combineActions(
    2,
    'fillDraft',
    ['killAtWrite', selectEarlyWrite],
    'confirmDraft',
  ),
  failDuringConfirm: combineActions(
    2,
    'fillDraft',
    ['failWrites', selectEarlyWrite],
    'confirmDraft',
  ),
  killDuringSend: combineActions(1, ['killAtWrite', selectEarlyWrite], 'sendMessage'),
  failDuringSend: combineActions(2, ['failWrites', selectEarlyWrite], 'sendMessage'),
  sendAfterRemoval: combineActions(2, 'removeLink', 'sendMessage'),
  timeOutTrip: combineActions(1, 'startTrip', 'wait', 'expireTrips'),
  cancelDuringTrip: combineActions(2, 'startTrip', 'drive', 'cancelDelivery'),
  returnAfterRevocation: combineActions(1, 'sendMessage', 'signInOnOtherPhone', 'wait', 'sendNow'),
};
