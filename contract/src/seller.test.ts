import { expect, test } from 'vitest';
import { storeCodeSchema } from './seller.ts';

test.each(['abcd2345', ' ABCD 2345 ', 'abcd-2345', 'ABCD–2345'])(
  'storeCodeSchema ignores case, spaces and hyphens in %j',
  (code) => {
    expect(storeCodeSchema.parse(code)).toBe('ABCD2345');
  },
);

test.each(['0', 'O', '1', 'I'])('storeCodeSchema rejects the character %s', (character) => {
  expect(storeCodeSchema.safeParse(`ABCD234${character}`).success).toBe(false);
});
