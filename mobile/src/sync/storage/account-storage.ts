import type { DeviceServices } from '../../device/device.ts';
import type { KeyValueStorage } from '../../device/storage.ts';

/**
 * A view of the keys of one driver. Writes reject once `signal` aborts, so that a late response
 * cannot restore data after sign-out.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  driverId: string,
  signal?: AbortSignal,
): KeyValueStorage {
  const prefix = `account/${driverId}/`;

  function getWritableKey(key: string): string {
    if (signal?.aborted) throw new Error(`Cannot write "${key}": the account is closed`);
    return prefix + key;
  }

  return {
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getItem: (key) => storage.getItem(prefix + key),
    setItem: async (key, value) => storage.setItem(getWritableKey(key), value),
    removeItem: async (key) => storage.removeItem(getWritableKey(key)),
  };
}

export function getPhotoDirectory(driverId: string): string {
  return `proofs/${driverId}`;
}

export async function eraseAccountData(
  { keyValueStorage, photoFiles }: Pick<DeviceServices, 'keyValueStorage' | 'photoFiles'>,
  driverId: string,
): Promise<void> {
  const storage = createAccountStorage(keyValueStorage, driverId);
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  await photoFiles.deleteDirectory(getPhotoDirectory(driverId));
}
