import { expect, test } from 'vitest';
import { isChatReadOnly } from './message.ts';

const COMPLETED_AT = '2027-06-01T10:00:00Z';
const CLOSING_TIME_MS = Date.parse('2027-06-03T10:00:00Z');

test.each([
  ['deliveredAt', { deliveredAt: COMPLETED_AT, cancelledAt: null }],
  ['cancelledAt', { deliveredAt: null, cancelledAt: COMPLETED_AT }],
])('chat becomes read-only exactly 48 hours after %s', (_field, delivery) => {
  expect(isChatReadOnly(delivery, CLOSING_TIME_MS - 1)).toBe(false);
  expect(isChatReadOnly(delivery, CLOSING_TIME_MS)).toBe(true);
});

test('chat stays open while the delivery is open', () => {
  expect(isChatReadOnly({ deliveredAt: null, cancelledAt: null }, CLOSING_TIME_MS)).toBe(false);
});
