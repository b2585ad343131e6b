import { findOpenTrip, isFinalState } from '@yacht-delivery/contract';
import sharp from 'sharp';
import { isFailedItem } from '../../../mobile/src/sync/outbox/outbox-summary.ts';
import { requestLoginCode } from '../../../server/test/factories.ts';
import { ignoreRefusal, runCommand, selectByIndex } from './model.ts';

const isEnRoute = (view) => view.state === 'en_route';
const isOpen = (view) => !isFinalState(view.state);
const isOffline = ({ phone }) => phone.device.network.isAirplaneModeOn();

/** Selects in creation order, because ids are random and a replay must make the same choice. */
function selectView({ phone, deliveries }, index, predicate = () => true) {
  const views = deliveries.flatMap((delivery) => phone.getView(delivery) ?? []);
  return selectByIndex(views.filter(predicate), index);
}

function recordTripEnd({ model }, deliveryId, { status }) {
  if (status !== 'rejected') model.trackedTripId = null;
  if (status === 'resolved') model.possibleTripDeliveryIds.delete(deliveryId);
}

async function startTrip(run, { index }) {
  const { phone, model, count } = run;
  const view = selectView(run, index, isOpen);
  if (!view) return;
  model.possibleTripDeliveryIds.add(view.id);
  const options = { shouldPauseOpenTrip: true };
  const { value } = await runCommand(run, () => phone.account.startTrip(view.id, options));
  if (value !== 'started' || !phone.account) return;
  model.possibleTripDeliveryIds = new Set([view.id]);
  model.trackedTripId = findOpenTrip(phone.getView(view))?.id ?? null;
  count(isOffline(run) ? 'trips started offline' : 'trips started online');
}

async function endTrip(run, counterName, command) {
  const view = selectView(run, 0, isEnRoute);
  if (!view) return;
  const outcome = await runCommand(run, () => command(view.id));
  recordTripEnd(run, view.id, outcome);
  if (outcome.status === 'resolved') run.count(counterName);
}

async function fillDraft(run, { index }) {
  const view = selectView(run, 0, isEnRoute) ?? selectView(run, index, isOpen);
  if (!view) return;
  const options = { signedName: `Recipient ${run.stepIndex}`, photoWidth: 16 + run.stepIndex };
  for (const step of await run.phone.createDraftSteps(view, options)) {
    if ((await runCommand(run, step)).status !== 'resolved' || !run.phone.account) return;
  }
}

async function confirmDraft(run, { index }) {
  const { phone, model, count } = run;
  const drafts = phone.account.drafts.get();
  const view = selectView(run, index, ({ id }) => drafts.has(id));
  const draft = drafts.get(view?.id);
  const photo = phone.device.photoFiles.store.get(draft?.photoPath);
  if (!photo) return;
  const { width: photoWidth } = await sharp(photo).metadata();

  const outcome = await runCommand(run, () => phone.account.confirmHandover(view.id));
  const isConfirmed = outcome.value === 'confirmed';
  if (!isConfirmed && outcome.status !== 'killed') return;
  recordTripEnd(run, view.id, outcome);
  if (model.proofs.get(draft.proofId)?.isConfirmed) return;
  const { signedName } = draft;
  model.proofs.set(draft.proofId, { deliveryId: view.id, signedName, photoWidth, isConfirmed });
  if (!isConfirmed) count('kills during Confirm');
  else count(isOffline(run) ? 'proofs confirmed offline' : 'proofs confirmed online');
}

async function sendMessage(run, { index }) {
  const view = selectView(run, index);
  if (!view) return;
  const message = { deliveryId: view.id, body: `Driver ${run.stepIndex}` };
  const { status } = await runCommand(run, () =>
    run.phone.account.sendMessage(view.id, message.body),
  );
  if (status === 'rejected') return;
  run.model.messages.push({ ...message, isQueued: status === 'resolved' });
}

async function resolveFailedItem(run, { index }) {
  const { phone, model } = run;
  const item = selectByIndex(phone.getItems().filter(isFailedItem), index);
  if (!item) return;
  const message = model.messages.find(({ body }) => body === item.payload.body);
  const shouldDiscard = message && index % 2 === 0;
  if (shouldDiscard) message.isDiscarded = true;
  const { discardFailedItem, retryFailedItem } = phone.account;
  await runCommand(run, () => (shouldDiscard ? discardFailedItem : retryFailedItem)(item.id));
}

async function acknowledgeChanges(run, { index }) {
  const view = selectView(run, index, (candidate) => candidate.unacknowledgedChanges.length > 0);
  if (!view) return;
  const { account } = run.phone;
  await runCommand(run, () => account.acknowledgeChanges(view.id, view.destinationVersion));
  run.count('changes acknowledged');
}

async function sendEta(run) {
  const view = selectView(run, 0, isEnRoute);
  if (view) await runCommand(run, () => run.phone.account.sendEta(view.id, 10));
}

async function restoreLink({ harness, phone, sellers }, { index }) {
  const seller = selectByIndex(sellers, index);
  void phone.account.requestLink({ storeCode: seller.storeCode });
  await harness.runNetwork();
  await ignoreRefusal(seller.setLinkStatus('active'));
}

/** Any fault can interrupt the sign-in, so the driver may still be signed out afterwards. */
async function signInAgain({ harness, phone, model, count }) {
  model.trackedTripId = null;
  const code = await ignoreRefusal(requestLoginCode(harness.server, harness.email));
  if (!code) return;
  void phone.runtime.signIn(harness.email, code);
  await harness.runNetwork();
  if (phone.account) count('returns after revocation');
}

/** The driver opens the app first, and signs in if the session has expired. */
function defineAction(weight, perform) {
  return {
    weight,
    async perform(run, step) {
      await run.phone.openApp();
      if (run.phone.session?.status === 'signedOut' && !isOffline(run)) await signInAgain(run);
      if (run.phone.account) await perform(run, step);
    },
  };
}

export const DRIVER_ACTIONS = {
  startTrip: defineAction(5, startTrip),
  pauseTrip: defineAction(3, (run) => endTrip(run, 'trips paused', run.phone.account.pauseTrip)),
  reportFailedAttempt: defineAction(3, (run) =>
    endTrip(run, 'failed attempts', (id) =>
      run.phone.account.reportFailedAttempt(id, 'recipient_absent'),
    ),
  ),
  fillDraft: defineAction(2, fillDraft),
  confirmDraft: defineAction(2, confirmDraft),
  sendMessage: defineAction(9, sendMessage),
  resolveFailedItem: defineAction(2, resolveFailedItem),
  acknowledgeChanges: defineAction(3, acknowledgeChanges),
  sendEta: defineAction(1, sendEta),
  restoreLink: defineAction(1, restoreLink),
  sendNow: defineAction(1, ({ phone }) => void phone.account.sendNow()),
};
