import type { SecureStorage } from '../src/device/storage.ts';
import type { BackingStore } from './backing-store.ts';
import { runAsync } from './run-async.ts';

export interface FakeSecureStorage extends SecureStorage {
  store: BackingStore<string>;
  /** Every call rejects while the keychain is locked. */
  setLocked: (isLocked: boolean) => void;
}

/** expo-secure-store refuses any other key. */
const KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStorage(
  store: BackingStore<string> = new Map(),
): FakeSecureStorage {
  let isKeychainLocked = false;

  function accessKey<Result>(key: string, operation: () => Result): Promise<Result> {
    return runAsync(() => {
      if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN.source}: "${key}"`);
      if (isKeychainLocked) throw new Error(`Keychain is locked, cannot access key "${key}"`);
      return operation();
    });
  }

  return {
    getItem: (key) => accessKey(key, () => store.get(key) ?? null),
    setItem: (key, value) => accessKey(key, () => void store.set(key, value)),
    removeItem: (key) => accessKey(key, () => void store.delete(key)),

    store,
    setLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
  };
}
