import { routes, type Driver, type Locale, type PushPlatform } from '@yacht-delivery/contract';
import type { SendRequest } from '../api/api-result.ts';
import { coalesceCalls } from '../coalesce-calls.ts';
import type { PersistentValue } from '../storage/persistent-value.ts';
import type { Store } from '../store.ts';

interface DeviceRegistrationDependencies {
  sendRequest: SendRequest;
  driver: PersistentValue<Driver>;
  locale: Store<Locale>;
  pushPlatform: PushPlatform;
  getPushToken: () => Promise<string>;
  reportError: (error: unknown) => void;
}

/** Keeps the server's copy of the push token and the language current. */
export function createDeviceRegistration(dependencies: DeviceRegistrationDependencies) {
  const { sendRequest, driver, pushPlatform, reportError } = dependencies;
  let pushToken: string | undefined;
  let registeredPushToken: string | undefined;

  const sendChanges = coalesceCalls(async () => {
    const locale = dependencies.locale.get();
    if (pushToken === registeredPushToken && locale === driver.get()?.locale) return;
    const body = pushToken ? { locale, pushToken, pushPlatform } : { locale };
    const result = await sendRequest(routes.updateDriver, { body });
    if (result.outcome !== 'accepted') return;
    registeredPushToken = body.pushToken;
    await driver.publish(result.data).catch(reportError);
  });

  function setPushToken(token: string): void {
    pushToken = token;
    void sendChanges();
  }

  return {
    setPushToken,
    register: () => {
      // Not awaited, because the system's call can stay pending while offline.
      if (!pushToken) dependencies.getPushToken().then(setPushToken, reportError);
      void sendChanges();
    },
  };
}
