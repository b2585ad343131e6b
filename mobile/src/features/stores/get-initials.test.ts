import { getInitials } from './get-initials.ts';

test.each([
  ['Riviera Provisions', 'RP'],
  ['Cave du Port', 'CP'],
  ['épicerie fine', 'ÉF'],
  ['Smith & Sons Ltd', 'SS'],
  ['Chandlery', 'C'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
