import { createFakeDevice } from '../../../mobile/dev/create-fake-device.ts';
import { createManualClock } from '../../../mobile/dev/fake-clock.ts';
import { createDemoSignature } from '../../../server/dev/demo/demo-proof.ts';
import { createJpeg } from '../../../server/test/factories.ts';
import { getDraftLines } from '../../../mobile/src/sync/handover/handover-draft.ts';
import { createAppProcess } from './app-process.ts';
import { flushPromises } from './transport.ts';

/** About 1 km from the berth of `buildDelivery`. */
export const ROAD_POSITION = { lat: 43.58, lng: 7.12 };

/** A fake Device that outlives the app's processes, and the driver's actions on it. */
export function createPhone(server, transport, { platform = 'ios', clockOffsetMs = 0 }) {
  const clock = createManualClock(server.clock.now() + clockOffsetMs);
  const { fetch, WebSocket } = transport;
  const device = createFakeDevice({
    platform,
    clock,
    fetch,
    WebSocket,
    permissionStatus: 'granted',
  });
  let appProcess;
  let writeInterceptor = null;

  function launchProcess() {
    if (appProcess?.isAlive()) return appProcess.runtime;
    const interceptWrite = (key, write) => writeInterceptor?.(key, write) ?? write();
    appProcess = createAppProcess(device, server.url, interceptWrite);
    return appProcess.runtime;
  }
  // The system launches a killed app for a location event, with no screen.
  device.location.setTaskHandler((fixes) => launchProcess().handleLocationFixes(fixes));

  const phone = {
    device,
    clock,
    /** Undefined while the app is killed, like `session`. */
    get runtime() {
      return appProcess?.isAlive() ? appProcess.runtime : undefined;
    },
    get session() {
      return phone.runtime?.session.get();
    },
    get account() {
      return phone.session?.account;
    },
    getView: (delivery) => phone.account.deliveries.get().get(delivery.id),
    getItems: () => phone.account.outboxItems.get(),
    getTracking: () => phone.account.tracking.get(),

    /** `interceptor(key, write)` wraps every write to key-value storage, the keychain and files. */
    setWriteInterceptor(interceptor) {
      writeInterceptor = interceptor;
    },
    async openApp() {
      device.appState.setActive(true);
      void launchProcess().start();
      await flushPromises();
    },
    killApp() {
      appProcess?.kill();
      queueMicrotask(() => device.appState.setActive(false));
    },
    async restartApp() {
      phone.killApp();
      await flushPromises();
      await phone.openApp();
    },
    /** Does not await the task handler, which waits for its upload. */
    async emitFixes(...fixes) {
      void device.location.emitFixes(fixes);
      await flushPromises();
    },
    /** Resolves to the driver's steps before Confirm. `photoWidth` identifies the photo. */
    async createDraftSteps(delivery, { signedName = 'A. Lindqvist', photoWidth = 64 } = {}) {
      const cameraUri = device.photoFiles.createTemporary(await createJpeg(photoWidth, 8));
      const { account } = phone;
      const lines = getDraftLines(undefined, phone.getView(delivery));
      return [
        () => account.setPhoto(delivery.id, cameraUri),
        () => account.setSignedName(delivery.id, signedName),
        () => account.setSignature(delivery.id, createDemoSignature(), lines),
      ];
    },
    async fillDraft(delivery, options) {
      for (const step of await phone.createDraftSteps(delivery, options)) await step();
    },
    async handOver(delivery, options) {
      await phone.fillDraft(delivery, options);
      return phone.account.confirmHandover(delivery.id);
    },
  };
  return phone;
}
