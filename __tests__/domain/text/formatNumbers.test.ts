import {
  formatBearing,
  formatCountdown,
  formatDecimal,
} from '../../../src/domain/text/formatNumbers';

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
