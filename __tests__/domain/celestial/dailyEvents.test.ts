import fc from 'fast-check';
import { computeBodyDay } from '../../../src/domain/celestial/computeBodyDay';
import { computeSunDay } from '../../../src/domain/celestial/computeSunDay';
import { createSkyTrack } from '../../../src/domain/celestial/createSkyTrack';
import { computeDailyMoonPhase } from '../../../src/domain/celestial/moonPhase';
import { getClockDateBounds, getNauticalOffsetMinutes } from '../../../src/domain/clockZone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { addDaysToDate } from '../../../src/domain/timeZones';
import moonEvents from '../../fixtures/celestial/moonEvents.json';
import sunEvents from '../../fixtures/celestial/sunEvents.json';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

const DUBAI = { lat: 25.25, lon: 55.27 };
const DOVER = { lat: 51.11, lon: 1.32 };
const COPENHAGEN = { lat: 55.7, lon: 12.6 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.63 };

function listEventTimesMs({ events }, kind) {
  return events.filter(event => event.kind === kind).map(event => event.timeMs);
}

function expectTimesWithinMinute(timesMs, expectedClockTimes, { startMs }) {
  const expectedTimesMs = expectedClockTimes
    .filter(Boolean)
    .map(time => startMs + Date.parse(`1970-01-01T${time}Z`));
  expect(timesMs).toHaveLength(expectedTimesMs.length);
  timesMs.forEach((timeMs, index) =>
    expect(Math.abs(timeMs - expectedTimesMs[index])).toBeLessThan(MINUTE_MS),
  );
}

describe('against the US Naval Observatory', () => {
  test.each(sunEvents.rows)(
    'the Sun on %s at %d, %d',
    (date, lat, lon, utcOffsetHours, dawn, rise, set, dusk) => {
      const range = getClockDateBounds(date, utcOffsetHours * 60);

      const sunDay = computeSunDay({ lat, lon }, range);

      expectTimesWithinMinute(sunDay.twilights[0].dawnTimesMs, [dawn], range);
      expectTimesWithinMinute(listEventTimesMs(sunDay, 'rise'), [rise], range);
      expectTimesWithinMinute(listEventTimesMs(sunDay, 'set'), [set], range);
      expectTimesWithinMinute(sunDay.twilights[0].duskTimesMs, [dusk], range);
    },
  );

  test.each(moonEvents.rows)(
    'the Moon on %s at %d, %d',
    (date, lat, lon, rises, sets, illuminatedPercent) => {
      const range = getClockDateBounds(date, 0);

      const moonDay = computeBodyDay(createSkyTrack('moon', { lat, lon }), range);

      expectTimesWithinMinute(listEventTimesMs(moonDay, 'rise'), rises, range);
      expectTimesWithinMinute(listEventTimesMs(moonDay, 'set'), sets, range);
      expect(computeDailyMoonPhase(range).illuminatedFraction * 100).toBeCloseTo(
        illuminatedPercent,
        0,
      );
    },
  );

  test.each([
    ['nautical', '02:58', '20:48'],
    ['astronomical', '02:05', '21:41'],
  ])('%s twilight at Hartford', (kind, dawn, dusk) => {
    const range = getClockDateBounds('2024-06-21', -300);

    const { twilights } = computeSunDay({ lat: 41.76, lon: -72.69 }, range);

    const twilight = twilights.find(candidate => candidate.kind === kind);
    expectTimesWithinMinute(
      [...twilight.dawnTimesMs, ...twilight.duskTimesMs],
      [dawn, dusk],
      range,
    );
  });

  test.each([
    ['new', '1995-01-01', '10:56'],
    ['firstQuarter', '1995-01-08', '15:46'],
    ['full', '2005-01-25', '10:32'],
    ['lastQuarter', '1995-01-24', '04:58'],
  ])('the %s phase of %s', (expectedName, date, expectedTime) => {
    const range = getClockDateBounds(date, 0);

    const { name, principalPhases } = computeDailyMoonPhase(range);

    expect(name).toBe(expectedName);
    expectTimesWithinMinute([principalPhases[0].timeMs], [expectedTime], range);
  });
});

test.each([
  ['1995-01-04', 'waxingCrescent', 3],
  ['1995-01-12', 'waxingGibbous', 11],
  ['1995-01-20', 'waningGibbous', 19],
  ['1995-01-27', 'waningCrescent', 26],
])('the Moon of %s is a %s, %d days old', (date, name, ageDays) => {
  expect(computeDailyMoonPhase(getClockDateBounds(date, 0))).toMatchObject({
    name,
    ageDays: expect.closeTo(ageDays, 1),
  });
});

test('Dubai has no moonrise on 28 January 2027', () => {
  const range = getClockDateBounds('2027-01-28', 'Asia/Dubai');

  expect(computeBodyDay(createSkyTrack('moon', DUBAI), range).horizonStatus).toBe('noRise');
});

test('a polar day has 24 hours of daylight', () => {
  expect(computeSunDay(LONGYEARBYEN, getClockDateBounds('2027-06-21', 60))).toMatchObject({
    horizonStatus: 'alwaysAbove',
    daylightMs: DAY_MS,
  });
});

test('a polar night keeps the twilights that the Sun reaches', () => {
  const sunDay = computeSunDay(LONGYEARBYEN, getClockDateBounds('2027-12-21', 60));

  expect(sunDay.horizonStatus).toBe('alwaysBelow');
  expect(sunDay.twilights.map(({ status }) => status)).toEqual([
    'alwaysBelow',
    'crosses',
    'crosses',
  ]);
});

test('nautical twilight lasts all night at Copenhagen in June', () => {
  const { lightPeriods } = computeSunDay(
    COPENHAGEN,
    getClockDateBounds('2027-06-21', 'Europe/Copenhagen'),
  );

  expect(lightPeriods.map(({ level }) => level)).toEqual([
    'nautical',
    'civil',
    'day',
    'civil',
    'nautical',
  ]);
});

test('the path spans 23 hours on the day that daylight saving starts', () => {
  const { path } = computeSunDay(DOVER, getClockDateBounds('2027-03-28', 'Europe/London'));

  expect(path.at(-1).timeMs - path[0].timeMs).toBe(23 * HOUR_MS);
});

test('adjacent light periods differ by one level at any position and date', () => {
  const levels = ['day', 'civil', 'nautical', 'astronomical', 'night'];
  assertProperty(
    fc.property(positionArbitrary, fc.nat(365), (position, dayCount) => {
      const range = getClockDateBounds(
        addDaysToDate('2027-01-01', dayCount),
        getNauticalOffsetMinutes(position.lon),
      );
      const indexes = computeSunDay(position, range).lightPeriods.map(({ level }) =>
        levels.indexOf(level),
      );
      const steps = indexes
        .slice(1)
        .map((levelIndex, index) => Math.abs(levelIndex - indexes[index]));
      expect(steps.filter(step => step !== 1)).toEqual([]);
    }),
    50,
  );
});

test.each([
  [52.4, 180],
  [52.6, 240],
  [-74, -300],
  [180, 720],
])('zone time at longitude %d is %d minutes from UTC', (lon, expectedOffsetMinutes) => {
  expect(getNauticalOffsetMinutes(lon)).toBe(expectedOffsetMinutes);
});
