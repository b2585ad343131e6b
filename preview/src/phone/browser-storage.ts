import type { BackingStore } from '../../../mobile/dev/backing-store.ts';

type Bytes = Uint8Array<ArrayBuffer>;

export function createTextStore(name: string): BackingStore<string> {
  const prefix = `phone/${name}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function createByteStore(name: string): BackingStore<Bytes> {
  const textStore = createTextStore(name);
  return {
    ...textStore,
    get(key) {
      const base64 = textStore.get(key);
      return base64 === undefined ? undefined : Uint8Array.fromBase64(base64);
    },
    set: (key, bytes) => textStore.set(key, bytes.toBase64()),
  };
}
