import { describe, expect, test } from 'vitest';
import { createTextSchema, emailSchema, idSchema, phoneSchema } from './primitives.ts';

describe('createTextSchema', () => {
  const schema = createTextSchema(1, 3);

  test('trims before it measures', () => {
    expect(schema.parse('  abc \n')).toBe('abc');
  });

  test('counts an emoji as one code point', () => {
    expect(schema.parse('⛵😀😀')).toBe('⛵😀😀');
  });

  test.each([
    ['whitespace only', '   '],
    ['one code point too many', 'abcd'],
    ['NUL', 'a\0'],
    ['an unpaired high surrogate', 'a\uD83D'],
    ['an unpaired low surrogate', '\uDE00a'],
  ])('rejects %s', (_description, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

test('emailSchema trims and lower-cases', () => {
  expect(emailSchema.parse(' Driver@Example.COM ')).toBe('driver@example.com');
});

test.each(['driver', 'driver@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'emailSchema rejects %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test('idSchema lower-cases, so that ids compare as strings', () => {
  expect(idSchema.parse('AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA')).toBe(
    'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa',
  );
});

test.each(['+33 6 39 98 12 34', '0033 6.39.98.12.34', ' +33 (0)6 39 98 12 34 '])(
  'phoneSchema converts %j to E.164',
  (phone) => {
    expect(phoneSchema.parse(phone)).toBe('+33639981234');
  },
);

test('phoneSchema asks for the country code of a national number', () => {
  expect(phoneSchema.safeParse('06 39 98 12 34').error?.issues[0]?.message).toContain(
    'country code',
  );
});
