import { getBerthLayout } from './berth-layout.ts';

test.each([
  ['B12', 'short'],
  ['E-104', 'medium'],
  ['Môle 14', 'long'],
])('keeps %s on one line in the %s class', (berth, lengthClass) => {
  expect(getBerthLayout(berth)).toEqual({ lengthClass, text: berth });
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
