import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { computeTimeline, listAxisDays } from '../../../src/domain/weather/timeline';

test.each([
  ['a fresh forecast', 5, 5, 173, false],
  ['an old forecast', 60, 60, 180, false],
  ['an expired forecast', 200, 12, 180, true],
  ['a clock that is behind', -30, 0, 168, false],
])(
  'the timeline stays within the valid times for %s',
  (_name, nowHour, startHour, endHour, isExpired) => {
    expect(computeTimeline([{ validTimesMs: [0, 180 * HOUR_MS] }], nowHour * HOUR_MS)).toEqual({
      startMs: startHour * HOUR_MS,
      endMs: endHour * HOUR_MS,
      isExpired,
    });
  },
);

test.each([
  ['09:00', true, [2, 2, 2, 2, 2, 2, 2, 1]],
  ['15:00', true, [1, 2, 2, 2, 2, 2, 2, 2]],
  ['15:00', false, [1, 1, 1, 1, 1, 1, 1, 1]],
])('a week from %s, with half days %s, has the columns %j', (time, hasHalfDays, expectedCounts) => {
  const startMs = dayjs(`2027-01-08T${time}`).valueOf();
  const days = listAxisDays({ startMs, endMs: startMs + 7 * DAY_MS }, hasHalfDays);
  expect(days.map(day => day.periods.length)).toEqual(expectedCounts);
});
