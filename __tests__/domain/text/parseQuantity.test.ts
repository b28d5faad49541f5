import fc from 'fast-check';
import { parseQuantity } from '../../../src/domain/text/parseQuantity';
import { assertProperty } from '../../support/assertProperty';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['١٢٫٥', 12.5],
  ['۱۲٫۵', 12.5],
  ['١٢،٥', 12.5],
  [' \u200f12.5 ', 12.5],
  ['.5', 0.5],
  ['−3', -3],
  ['0,125', 0.125],
  ['1.852', 1.852],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseQuantity(text)).toEqual({ ok: true, value: expectedValue });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1,852', 'ambiguous_comma'],
  ['1.2.3', 'not_a_number'],
  ['1e5', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['Infinity', 'not_a_number'],
])('refuses "%s" as %s', (text, expectedErrorCode) => {
  expect(parseQuantity(text)).toEqual({ ok: false, errorCode: expectedErrorCode });
});

test('gives the same value for Arabic and Western digits', () => {
  assertProperty(
    fc.property(fc.integer(), integer => {
      const westernText = (integer / 100).toFixed(2);
      const arabicText = westernText.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]).replace('.', '٫');
      expect(parseQuantity(arabicText)).toEqual({ ok: true, value: Number(westernText) });
    }),
  );
});

test('never returns a value that is not finite', () => {
  assertProperty(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.,-+e ٫٣') }), text => {
      const result = parseQuantity(text);
      expect(!result.ok || Number.isFinite(result.value)).toBe(true);
    }),
  );
});
