import type { KeyValueStorage } from '../src/device/storage.ts';
import type { BackingStore } from './backing-store.ts';
import { runAsync } from './run-async.ts';

/** Android accepts a larger value and then cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2_000_000;

/** `true` matches every key and `false` none. */
type KeyMatcher = boolean | ((key: string) => boolean);

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored entries, for inspecting or corrupting them without going through the app. */
  store: BackingStore<string>;
  /** `getAllKeys` fails only with `true`. */
  setFailingReads: (matcher: KeyMatcher) => void;
  /** Applies to `setItem` and `removeItem`. */
  setFailingWrites: (matcher: KeyMatcher) => void;
  /** `setItem` rejects when it would grow the keys and values past this size. */
  setCapacityBytes: (capacityBytes: number) => void;
  getUsedBytes: () => number;
  /** The total size of the keys and values of every successful `setItem`. */
  getWrittenBytes: () => number;
}

const textEncoder = new TextEncoder();

function getEntryBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : textEncoder.encode(key + value).length;
}

function matchesKey(matcher: KeyMatcher, key: string): boolean {
  return typeof matcher === 'function' ? matcher(key) : matcher;
}

export function createFakeKeyValueStorage(
  store: BackingStore<string> = new Map(),
): FakeKeyValueStorage {
  let failingReads: KeyMatcher = false;
  let failingWrites: KeyMatcher = false;
  let maxBytes = Infinity;
  let writtenBytes = 0;

  function getUsedBytes() {
    return [...store.keys()].reduce((sum, key) => sum + getEntryBytes(key, store.get(key)), 0);
  }

  function assertWritable(key: string) {
    if (matchesKey(failingWrites, key)) throw new Error(`Storage write failed for key "${key}"`);
  }

  function assertCapacity(key: string, entryBytes: number) {
    if (maxBytes === Infinity) return;
    const growthBytes = entryBytes - getEntryBytes(key, store.get(key));
    if (growthBytes > 0 && getUsedBytes() + growthBytes > maxBytes) {
      throw new Error(`Storage is full: key "${key}" exceeds capacityBytes ${maxBytes}`);
    }
  }

  return {
    getAllKeys: () =>
      runAsync(() => {
        if (failingReads === true) throw new Error('Storage read failed for the key list');
        return [...store.keys()];
      }),
    getItem: (key) =>
      runAsync(() => {
        const value = store.get(key);
        if (matchesKey(failingReads, key) || getEntryBytes(key, value) > MAX_READABLE_VALUE_BYTES) {
          throw new Error(`Storage read failed for key "${key}"`);
        }
        return value ?? null;
      }),
    setItem: (key, value) =>
      runAsync(() => {
        const entryBytes = getEntryBytes(key, value);
        assertWritable(key);
        assertCapacity(key, entryBytes);
        store.set(key, value);
        writtenBytes += entryBytes;
      }),
    removeItem: (key) =>
      runAsync(() => {
        assertWritable(key);
        store.delete(key);
      }),

    store,
    setFailingReads(matcher) {
      failingReads = matcher;
    },
    setFailingWrites(matcher) {
      failingWrites = matcher;
    },
    setCapacityBytes(capacityBytes) {
      maxBytes = capacityBytes;
    },
    getUsedBytes,
    getWrittenBytes: () => writtenBytes,
  };
}
