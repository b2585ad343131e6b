import { getBerthLayout } from './berth-layout.ts';

test.each([
  ['B12', 'short'],
  ['E-104', 'medium'],
  ['IYCA-14', 'long'],
])('keeps %s on one line in the %s class', (berth, lengthClass) => {
  expect(getBerthLayout(berth)).toEqual({ lengthClass, text: berth });
});

test('breaks two short words into two lines to keep the medium class', () => {
  expect(getBerthLayout('Môle 14')).toEqual({ lengthClass: 'medium', text: 'Môle\n14' });
});

test('breaks a longer name into two lines at a space', () => {
  expect(getBerthLayout('Môle Sud 14')).toEqual({ lengthClass: 'long', text: 'Môle Sud\n14' });
});

test.each(["Quai d'Honneur 3", 'Milliardaires'])(
  'returns null when %s exceeds the tile',
  (berth) => {
    expect(getBerthLayout(berth)).toBeNull();
  },
);
