import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import {
  createEmail,
  createSeller,
  requestLoginCode,
  signIn as signInByApi,
} from '../../../server/test/factories.ts';
import { createPhone, ROAD_POSITION } from './phone.ts';
import { createRemoteDelivery } from './remote-delivery.ts';
import { createTransport, flushPromises } from './transport.ts';

/** Below every request timeout, so that a working network answers in time. */
const TIME_STEP_MS = 5000;

/** A new driver, signed in on a new phone and linked to one seller, with the network idle. */
export async function createHarness(server, phoneOptions = {}) {
  const transport = createTransport(server);
  const phone = createPhone(server, transport, phoneOptions);
  const email = createEmail();
  let forwardedPushCount = server.pushSender.messages.length;

  /** Runs the network until the phone and the server have nothing left to exchange. */
  async function runNetwork() {
    await transport.collectFrames();
    await transport.runAllTasks();
  }

  /** Awaits a call of the app that needs the network. */
  async function resolveOnline(promise) {
    await runNetwork();
    return promise;
  }

  /** Moves both clocks and fires the phone's timers, and runs no network task. */
  async function advanceClocks(durationMs) {
    server.clock.advance(durationMs);
    phone.clock.advance(durationMs);
    await flushPromises();
  }

  async function advanceTime(durationMs) {
    await runNetwork();
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
      await advanceClocks(Math.min(remainingMs, TIME_STEP_MS));
      await transport.runAllTasks();
    }
  }

  /** Moves both clocks and fires no timer, as while the system suspends the app. */
  function skipTime(durationMs) {
    server.clock.advance(durationMs);
    phone.clock.setTimeMs(phone.clock.getTimeMs() + durationMs);
  }

  async function signIn(driverEmail = email) {
    const code = await requestLoginCode(server, driverEmail);
    return resolveOnline(phone.runtime.signIn(driverEmail, code));
  }

  async function createLinkedSeller() {
    const seller = await createSeller(server);
    const link = await resolveOnline(phone.account.requestLink({ storeCode: seller.storeCode }));
    const setLinkStatus = (status) =>
      seller.api(routes.updateLink, { params: { id: link.data.id }, body: { status } });
    await setLinkStatus('active');
    return { ...seller, setLinkStatus };
  }

  /** Runs the push jobs, and hands their messages to the app if it is running. */
  async function deliverPushes() {
    await server.jobs.runQueuedJobs();
    const { notifications } = phone.device;
    const pushes = server.pushSender.messages
      .slice(forwardedPushCount)
      .filter(({ token }) => token === notifications.getCurrentPushToken());
    forwardedPushCount = server.pushSender.messages.length;
    for (const { data } of pushes) notifications.receivePush(data);
    await flushPromises();
    return pushes;
  }

  await phone.openApp();
  await signIn();
  const { driverId } = phone.account;
  const seller = await createLinkedSeller();
  await runNetwork();

  return {
    server,
    transport,
    phone,
    email,
    driverId,
    seller,
    runNetwork,
    resolveOnline,
    advanceClocks,
    advanceTime,
    skipTime,
    signIn,
    /** Revokes the phone's session, and resolves to the other phone's API client. */
    signInOnOtherPhone: () => signInByApi(server, email),
    async startTripOnOtherPhone({ id: deliveryId }) {
      const driver = await signInByApi(server, email);
      const body = { id: randomUUID(), deliveryId, startedAt: server.clock.getTimestamp() };
      await driver.api(routes.startTrip, { body });
    },
    createLinkedSeller,
    deliverPushes,
    /** The phone learns of the delivery when the network next runs. */
    assignDelivery: (owner = seller, overrides = {}) =>
      createRemoteDelivery(server, owner, driverId, overrides),
    /** Emits one fix every 15 s, so that each becomes a ping. */
    async drive(fixCount) {
      await runNetwork();
      for (let index = 0; index < fixCount; index++) {
        await advanceClocks(15_000);
        await phone.emitFixes(ROAD_POSITION);
        await transport.runAllTasks();
      }
    },
    async close() {
      phone.killApp();
      await flushPromises();
    },
  };
}
