import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStorage } from '../../device/storage.ts';
import { createStore, type Store } from '../store.ts';

const SCHEMA_VERSION = 1;

export interface StorageDependencies {
  storage: KeyValueStorage;
  reportError: (error: unknown) => void;
}

export interface PersistentMap<Value> {
  entries: Store<ReadonlyMap<string, Value>>;
  /** Entries that threw on read or did not parse. They stay in storage. */
  unreadableIds: Store<readonly string[]>;
  /** Reads the entries that are not in memory yet, so a second call retries unreadable ones. */
  load: () => Promise<void>;
  /** Writes, then publishes. For the driver's own work, which must not show before it is safe. */
  commit: (id: string, value: Value) => Promise<void>;
  /** Publishes, then writes. For values that must take effect even if the write fails. */
  publish: (entries: [id: string, value: Value][]) => Promise<void>;
  remove: (ids: readonly string[]) => Promise<void>;
  /** Replaces an entry, or hides it with null, and leaves the stored one for the next `load`. */
  setInMemory: (id: string, value: Value | null) => void;
}

export function encodeEntry(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function createEntryDecoder<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() });
  return (text) => schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}

/** A map with one storage key per entry, because only a single-key write is atomic. */
export function createPersistentMap<Value>(
  { storage, reportError }: StorageDependencies,
  name: string,
  schema: z.ZodType<Value>,
): PersistentMap<Value> {
  const prefix = `${name}/`;
  const decodeEntry = createEntryDecoder(schema);
  const entries = createStore<ReadonlyMap<string, Value>>(new Map());
  const unreadableIds = createStore<readonly string[]>([]);
  const unsavedIds = new Set<string>();
  const mutex = new Mutex();

  function setEntries(newEntries: [string, Value][]): void {
    if (newEntries.length === 0) return;
    const map = new Map(entries.get());
    for (const [id, value] of newEntries) map.set(id, value);
    entries.set(map);
  }

  function deleteEntries(ids: readonly string[]): void {
    const map = new Map(entries.get());
    for (const id of ids) map.delete(id);
    entries.set(map);
  }

  async function load(): Promise<void> {
    const ids = (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((id) => !entries.get().has(id));
    const loadedEntries: [string, Value][] = [];
    const failedIds: string[] = [];
    await Promise.all(
      ids.map(async (id) => {
        try {
          const text = await storage.getItem(prefix + id);
          if (text !== null) loadedEntries.push([id, decodeEntry(text)]);
        } catch (cause) {
          failedIds.push(id);
          reportError(new Error(`Cannot read storage key "${prefix}${id}"`, { cause }));
        }
      }),
    );
    setEntries(loadedEntries);
    unreadableIds.set(failedIds);
  }

  async function saveEntries(ids: string[]): Promise<void> {
    for (const id of ids) {
      const value = entries.get().get(id);
      if (value === undefined || !unsavedIds.has(id)) continue;
      await storage.setItem(prefix + id, encodeEntry(value));
      if (entries.get().get(id) === value) unsavedIds.delete(id);
    }
  }

  async function removeEntries(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) await storage.removeItem(prefix + id);
    deleteEntries(ids);
    if (unreadableIds.get().length > 0) {
      unreadableIds.set(unreadableIds.get().filter((id) => !ids.includes(id)));
    }
  }

  return {
    entries,
    unreadableIds,
    load: () => mutex.runExclusive(load),
    commit: (id, value) =>
      mutex.runExclusive(async () => {
        await storage.setItem(prefix + id, encodeEntry(value));
        setEntries([[id, value]]);
      }),
    publish: (newEntries) => {
      // An equal value keeps its identity, so that it causes no write and no render.
      const changedEntries = newEntries.filter(
        ([id, value]) => JSON.stringify(value) !== JSON.stringify(entries.get().get(id)),
      );
      for (const [id] of changedEntries) unsavedIds.add(id);
      setEntries(changedEntries);
      return mutex.runExclusive(() => saveEntries(newEntries.map(([id]) => id)));
    },
    remove: (ids) => mutex.runExclusive(() => removeEntries(ids)),
    setInMemory: (id, value) => (value === null ? deleteEntries([id]) : setEntries([[id, value]])),
  };
}
