import fc from 'fast-check';
import { examFormatCatalog } from '../../../src/catalog/questions';
import { TARGET_ACCURACY } from '../../../src/domain/progress/score';
import {
  formatBearing,
  formatCountdown,
  formatDecimal,
  formatInteger,
  formatLimit,
  formatEnglishOrdinal,
  formatPercent,
} from '../../../src/domain/text/formatNumbers';
import { assertProperty } from '../../support/assertProperty';

test.each([
  [5, '005°'],
  [359.6, '000°'],
  [-10, '350°'],
])('formats the bearing %d as %s', (bearingDeg, expectedText) => {
  expect(formatBearing(bearingDeg)).toBe(expectedText);
});

test('drops the sign of a negative value that rounds to zero', () => {
  expect(formatDecimal(-0.004, 2)).toBe('0.00');
});

test.each([
  [3_600_000, '60:00'],
  [1, '0:01'],
  [-500, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test.each([
  [359.99, '000.0°'],
  [45.26, '045.3°'],
  [-0.3, '359.7°'],
])('formats the bearing %d to a tenth as %s', (bearingDeg, expectedText) => {
  expect(formatBearing(bearingDeg, 1)).toBe(expectedText);
});

test.each([
  [0, '0'],
  [100, '100'],
  [2.5, '2.5'],
  [12.861, '12.86'],
])('formats the limit %d as %s', (limit, expectedText) => {
  expect(formatLimit(limit)).toBe(expectedText);
});

test.each([
  [2 / 3, '67%'],
  [0.698, '69%'],
  [0.6999, '69%'],
  [42 / 60, '70%'],
  [0.998, '99%'],
])('formats the fraction %d as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});

test('a score shows a pass mark or the target only if it reaches it', () => {
  const passPercents = examFormatCatalog
    .listAll()
    .flatMap(format => [format, ...format.sections])
    .flatMap(({ passPercent }) => passPercent ?? []);
  const property = fc.property(
    fc.constantFrom(TARGET_ACCURACY * 100, ...passPercents),
    fc.integer({ min: 2, max: 5000 }),
    fc.constantFrom(0, 1),
    (passPercent, totalCount, shortfallCount) => {
      const correctCount = Math.ceil((totalCount * passPercent) / 100) - shortfallCount;
      const isShownAsPassed =
        Number.parseFloat(formatPercent(correctCount / totalCount)) >= passPercent;
      return isShownAsPassed === (shortfallCount === 0);
    },
  );
  assertProperty(property, 2000);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '23rd', '30th'])(
  'formats the ordinal %s',
  expectedText => {
    expect(formatEnglishOrdinal(Number.parseInt(expectedText, 10))).toBe(expectedText);
  },
);

test('separates the thousands of an integer', () => {
  expect([0, 999, 1142, 1234567].map(formatInteger)).toEqual(['0', '999', '1,142', '1,234,567']);
});
