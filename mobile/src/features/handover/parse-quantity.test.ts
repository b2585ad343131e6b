import { parseQuantity } from './parse-quantity.ts';

test.each([
  ['0', 0],
  [' 05 ', 5],
  ['1 200', 1200],
])('parses "%s" as %d', (text, expected) => {
  expect(parseQuantity(text, 1200)).toBe(expected);
});

test.each(['', '-1', '2,5', '2.5', '1e2', '1201'])('refuses "%s"', (text) => {
  expect(parseQuantity(text, 1200)).toBeNull();
});
