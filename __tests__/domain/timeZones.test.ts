import {
  addDaysToDate,
  formatUtcOffset,
  getZoneDate,
  getZoneDateBounds,
  getZoneOffsetMinutes,
  getZoneTimeMs,
  getZoneWallClock,
} from '../../src/domain/timeZones';
import { formatDate } from '../../src/i18n/formatDate';

test.each([
  ['Europe/London', '2027-03-28T00:59:59.5Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['Asia/Tehran', '2027-07-01T20:30Z', 210],
  ['America/Los_Angeles', '2027-01-01T00:00Z', -480],
])('the offset of %s at %s is %d minutes', (timeZone, time, expectedOffsetMinutes) => {
  expect(getZoneOffsetMinutes(Date.parse(time), timeZone)).toBe(expectedOffsetMinutes);
});

test.each([
  ['Europe/London', '2027-03-28T10:00Z', '11:00'],
  // These wall-clock times do not exist on a device set to London or to Auckland.
  ['Asia/Dubai', '2027-03-27T21:30Z', '01:30'],
  ['Asia/Dubai', '2027-09-25T22:30Z', '02:30'],
])('the time in %s at %s is shown as %s', (timeZone, time, expectedText) => {
  expect(formatDate(getZoneWallClock(Date.parse(time), timeZone), 'time', 'ar')).toBe(expectedText);
});

test('the date changes at midnight in the zone', () => {
  expect(getZoneDate(Date.parse('2027-01-08T19:59Z'), 'Asia/Dubai')).toBe('2027-01-08');
  expect(getZoneDate(Date.parse('2027-01-08T20:00Z'), 'Asia/Dubai')).toBe('2027-01-09');
});

test.each([
  ['2027-01-08', 'Asia/Dubai', '2027-01-07T20:00Z', '2027-01-08T20:00Z'],
  ['2027-03-28', 'Europe/London', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
  ['2027-10-31', 'Europe/London', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  // Egypt changes its clocks at midnight.
  ['2027-04-30', 'Africa/Cairo', '2027-04-29T22:00Z', '2027-04-30T21:00Z'],
  ['2027-10-28', 'Africa/Cairo', '2027-10-27T21:00Z', '2027-10-28T22:00Z'],
])('%s in %s runs from %s to %s', (date, timeZone, expectedStart, expectedEnd) => {
  expect(getZoneDateBounds(date, timeZone)).toEqual({
    startMs: Date.parse(expectedStart),
    endMs: Date.parse(expectedEnd),
  });
});

test.each([
  ['in summer is an hour ahead of UTC', '2027-03-28', '11:00', '2027-03-28T10:00Z'],
  ['that is skipped moves forward', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
  ['that is repeated is its first occurrence', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
])('a London clock time %s', (_case, date, time, expectedTime) => {
  expect(getZoneTimeMs(date, time, 'Europe/London')).toBe(Date.parse(expectedTime));
});

test('adding days crosses the end of a year', () => {
  expect(addDaysToDate('2027-12-30', 3)).toBe('2028-01-02');
});

test.each([
  [0, 'UTC'],
  [240, 'UTC+4'],
  [210, 'UTC+3:30'],
  [-300, 'UTC−5'],
])('an offset of %d minutes is written %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
