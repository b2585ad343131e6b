import type { Locale } from '@yacht-delivery/contract';
import type { i18n as I18n } from 'i18next';
import type { DeviceServices } from '../../device/device.ts';
import type { AuthorizedClient } from '../api/authorized-client.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { Permissions } from '../permissions.ts';
import type { Store } from '../store.ts';

/** What the runtime passes to the modules that assemble an account. */
export interface AccountEnvironment {
  driverId: string;
  apiUrl: string;
  device: DeviceServices;
  client: AuthorizedClient;
  serverClock: ServerClock;
  permissions: Permissions;
  i18n: I18n;
  locale: Store<Locale>;
  /** Aborts when the account closes. */
  signal: AbortSignal;
  /** Ignores errors after the account closes, when its pending writes are expected to reject. */
  reportError: (error: unknown) => void;
}
