/** The subset of `Map` that holds a fake's data. Reusing one keeps the data across a restart. */
export interface BackingStore<Value> {
  get: (key: string) => Value | undefined;
  set: (key: string, value: Value) => unknown;
  delete: (key: string) => unknown;
  keys: () => Iterable<string>;
}
