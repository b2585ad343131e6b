import { createRuntime } from '../../../mobile/src/sync/create-runtime.ts';

const STORAGE_WRITES = {
  keyValueStorage: ['setItem', 'removeItem'],
  secureStorage: ['setItem', 'removeItem'],
  photoFiles: ['moveToDocuments', 'writeBytes', 'deleteFile', 'deleteDirectory'],
};
const OTHER_EFFECTS = {
  location: ['startUpdates', 'stopUpdates'],
  notifications: ['schedule', 'cancel'],
};

/**
 * One run of the app on `device`. After `kill`, a call with a lasting effect neither runs nor
 * returns, so no error handler or cleanup code can change what the next run finds.
 */
export function createAppProcess(device, apiUrl, interceptWrite) {
  let isAlive = true;
  const haltIfKilled = () => (isAlive ? undefined : new Promise(() => undefined));
  const processDevice = { ...device, reportError: (error) => isAlive && device.reportError(error) };

  function guardMethods(methodsByService, intercept) {
    for (const [serviceName, methodNames] of Object.entries(methodsByService)) {
      const service = (processDevice[serviceName] = { ...device[serviceName] });
      for (const methodName of methodNames) {
        const method = service[methodName];
        service[methodName] = (...args) =>
          haltIfKilled() ?? intercept(args[0], () => method(...args)).finally(haltIfKilled);
      }
    }
  }
  guardMethods(STORAGE_WRITES, interceptWrite);
  guardMethods(OTHER_EFFECTS, (_key, call) => call());

  const runtime = createRuntime({ device: processDevice, apiUrl });
  return {
    runtime,
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      // Deferred, because the caller can be inside one of the runtime's own transitions.
      queueMicrotask(runtime.stop);
    },
  };
}
