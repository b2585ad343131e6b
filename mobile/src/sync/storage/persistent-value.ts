import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type Store } from '../store.ts';
import { createEntryDecoder, encodeEntry, type StorageDependencies } from './persistent-map.ts';

export interface PersistentValue<Value> extends Store<Value | null> {
  /** Rejects when the read fails. A value that does not parse is reported and loads as null. */
  load: () => Promise<void>;
  /** Publishes, then writes. Null removes the key. */
  publish: (value: Value | null) => Promise<void>;
}

export function createPersistentValue<Value>(
  { storage, reportError }: StorageDependencies,
  key: string,
  schema: z.ZodType<Value>,
): PersistentValue<Value> {
  const decodeEntry = createEntryDecoder(schema);
  const { set, ...store } = createStore<Value | null>(null);
  const mutex = new Mutex();

  return {
    ...store,
    load: async () => {
      const text = await storage.getItem(key);
      try {
        set(text === null ? null : decodeEntry(text));
      } catch (cause) {
        reportError(new Error(`Cannot parse storage key "${key}"`, { cause }));
      }
    },
    publish: (value) => {
      set(value);
      return mutex.runExclusive(() =>
        value === null ? storage.removeItem(key) : storage.setItem(key, encodeEntry(value)),
      );
    },
  };
}
