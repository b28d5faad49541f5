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
