import fc from 'fast-check';
import { createEmptyCard, fsrs } from 'ts-fsrs';
import { GRADES } from '../../../src/domain/flashcards/cardSchedule';
import { cardScheduleSchema } from '../../../src/domain/flashcards/cardScheduleSchema';
import { roundInterval } from '../../../src/domain/flashcards/roundInterval';
import { scheduleCard } from '../../../src/domain/flashcards/scheduleCard';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { assertProperty } from '../../support/assertProperty';

const NOW_MS = new Date(2027, 0, 8, 14).getTime();

test("a stored schedule gives the same due times as the library's own card", () => {
  const review = fc.record({
    grade: fc.constantFrom(...GRADES),
    delayMs: fc.nat(200).map(dayCount => dayCount * DAY_MS + MINUTE_MS),
  });
  assertProperty(
    fc.property(fc.array(review, { minLength: 1, maxLength: 20 }), reviews => {
      let nowMs = NOW_MS;
      let expectedCard = createEmptyCard(nowMs);
      let schedule;
      for (const { grade, delayMs } of reviews) {
        nowMs += delayMs;
        expectedCard = fsrs({ maximum_interval: 365 }).next(
          expectedCard,
          nowMs,
          GRADES.indexOf(grade) + 1,
        ).card;
        schedule = cardScheduleSchema.parse(scheduleCard(schedule, grade, nowMs));
        expect(schedule.dueAtMs).toBe(expectedCard.due.getTime());
      }
    }),
  );
});

test('a card can be graded after the clock is set back', () => {
  const earlierMs = NOW_MS - 3 * DAY_MS;

  const schedule = scheduleCard(scheduleCard(undefined, 'again', NOW_MS), 'good', earlierMs);

  expect(schedule.dueAtMs).toBe(earlierMs + 10 * MINUTE_MS);
});

test.each([
  [6 * MINUTE_MS, 6, 'minute'],
  [DAY_MS, 1, 'day'],
  [99 * DAY_MS, 99, 'day'],
  [365 * DAY_MS, 12, 'month'],
])('an interval of %d ms rounds to %d %s', (intervalMs, unitCount, unit) => {
  expect(roundInterval(intervalMs)).toEqual({ unitCount, unit });
});

test('two grades on one local date give the same interval at any hour', () => {
  const intervalsMs = Array.from({ length: 23 }, (_, hour) => {
    const firstMs = new Date(2027, 0, 8, hour, 55).getTime();
    const secondMs = firstMs + 10 * MINUTE_MS;
    return (
      scheduleCard(scheduleCard(undefined, 'good', firstMs), 'good', secondMs).dueAtMs - secondMs
    );
  });

  expect(new Set(intervalsMs)).toEqual(new Set([2 * DAY_MS]));
});
