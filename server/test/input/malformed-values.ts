import * as fc from 'fast-check';

export const SEED = 20_300_813;

/** Values that have broken parsers, PostgreSQL or pages. `undefined` removes a field. */
export const EDGE_VALUES = [
  undefined,
  null,
  true,
  '',
  'a\0b',
  '\uD800',
  '😀'.repeat(2000),
  `<svg onload="alert(1)">');--\\\r\n`,
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  `9999999999999_00000000-0000-0000-0000-000000000000`,
  -1,
  Number.MIN_VALUE,
  2 ** 31,
  Number.MAX_VALUE,
  [],
  [[null]],
  { length: 1e9, toString: 0 },
];

export const anyValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

type Path = string[];

/** The path of every field, and of the first element of every array. */
export function listPaths(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [];
  const entries = Object.entries(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return entries.flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

export function replaceAt(container, [key, ...rest]: Path, replacement: unknown) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = replaceAt(container[key], rest, replacement);
  return copy;
}
