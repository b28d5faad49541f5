import {
  countCurrentStreakDays,
  EMPTY_STREAK,
  extendStreak,
} from '../../../src/domain/progress/streak';

function parseLocalTime(text) {
  return { date: text.slice(0, 10), timeMs: Date.parse(text) };
}

function buildStreak(answerTimes) {
  return answerTimes.map(parseLocalTime).reduce(extendStreak, EMPTY_STREAK);
}

const TWO_DAYS = ['2027-01-07T08:00+04:00', '2027-01-08T22:00+04:00'];

test.each([
  ['the next date', '2027-01-09T23:59+04:00', 3],
  ['the same date', '2027-01-08T23:00+04:00', 2],
  ['an earlier date', '2027-01-07T23:00+04:00', 2],
  ['the date after a gap', '2027-01-10T00:01+04:00', 1],
])('an answer on %s', (_description, answerTime, expectedDayCount) => {
  expect(buildStreak([...TWO_DAYS, answerTime]).currentDayCount).toBe(expectedDayCount);
});

test('continues over a date skipped at the date line', () => {
  expect(buildStreak(['2027-01-08T20:00-12:00', '2027-01-10T08:00+12:00']).currentDayCount).toBe(2);
});

test('keeps the best streak after a gap', () => {
  expect(buildStreak([...TWO_DAYS, '2027-02-01T08:00+04:00']).bestDayCount).toBe(2);
});

test.each([
  ['2027-01-09T23:59+04:00', 2],
  ['2027-01-10T00:01+04:00', 0],
])('without a new answer, at %s the streak shows %d', (time, expectedDayCount) => {
  expect(countCurrentStreakDays(buildStreak(TWO_DAYS), parseLocalTime(time))).toBe(
    expectedDayCount,
  );
});

describe.each([
  ['a year ahead', '2028-01-08T23:00+04:00'],
  ['years behind', '2000-01-01T00:00+04:00'],
])('after an answer with the clock %s', (_description, wrongTime) => {
  const answerTimes = [...TWO_DAYS, wrongTime, '2027-01-09T08:00+04:00'];

  test('the corrected clock shows the streak as it was', () => {
    const now = parseLocalTime('2027-01-08T23:30+04:00');
    expect(countCurrentStreakDays(buildStreak([...TWO_DAYS, wrongTime]), now)).toBe(2);
  });

  test('each later date extends the streak', () => {
    expect(buildStreak([...answerTimes, '2027-01-10T08:00+04:00']).currentDayCount).toBe(4);
  });

  test('a later gap ends the streak', () => {
    const now = parseLocalTime('2027-01-12T08:00+04:00');
    expect(countCurrentStreakDays(buildStreak(answerTimes), now)).toBe(0);
  });
});
