import { formatClockTime } from '../../src/domain/clockZone';

test.each([
  ['almanac', '05:24:29', '09:24'],
  ['almanac', '05:24:30', '09:25'],
  ['almanac', '19:59:45', '24:00'],
  ['minutes', '19:59:45', '23:59'],
  ['seconds', '05:24:36', '09:24:36'],
  ['fourFigures', '20:05:59', '0005'],
])('the %s style formats %s UT in Muscat as %s', (style, utcTime, expectedText) => {
  const timeMs = Date.parse(`2027-01-08T${utcTime}Z`);
  expect(formatClockTime(timeMs, 'Asia/Muscat', style)).toBe(expectedText);
});
