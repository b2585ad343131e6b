import { insertEmailBreak } from './insert-email-break.ts';

test('inserts a zero-width space before the "@"', () => {
  expect(insertEmailBreak('driver@example.com')).toBe('driver\u200B@example.com');
});
