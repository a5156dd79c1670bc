import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneSchema } from '../src/phone.ts';

test.each([
  ['333 123 4567', '+393331234567'],
  ['0039 333.123.4567', '+393331234567'],
  ['02/1234 5678', '+390212345678'],
  ['+44 20 7946 0958', '+442079460958'],
  ['  ', null],
])('"%s" is stored as %s', (text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

test.each(['123', 'call me', '+39', '333 123 4567 / 333 765 4321', '02 1234 5678 int. 4'])(
  '"%s" is refused',
  (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  },
);

test('the separators and prefix of a mobile number do not change the result', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 3_300_000_000, max: 3_499_999_999 }),
    fc.constantFrom('', '+39', '0039', '(+39)'),
    fc.constantFrom('', ' ', '-', '.', '\u00a0'),
    async (digits, prefix, separator) => {
      const text =
        prefix +
        String(digits)
          .match(/.{1,3}/g)
          .join(separator);
      expect(phoneSchema.parse(text)).toBe(`+39${digits}`);
    },
  );
  await fc.assert(property);
});
