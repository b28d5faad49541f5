import dayjs from 'dayjs';
import fc from 'fast-check';
import { createRange } from '../../../src/domain/arrays';
import {
  assessWeather,
  getWeatherLevel,
  listLegExposures,
  mergeExposures,
} from '../../../src/domain/passages/assessWeather';
import { suggestDeparture } from '../../../src/domain/passages/departures';
import { computeLegs } from '../../../src/domain/passages/legs';
import { scheduleLegs } from '../../../src/domain/passages/schedule';
import {
  findSamplingStartNm,
  listWeatherSamples,
} from '../../../src/domain/passages/weatherSamples';
import { HOUR_MS } from '../../../src/domain/time';
import { assertProperty } from '../../support/assertProperty';

const HOUR_COUNT = 48;
const MAX_SAMPLE_COUNT = 40;
/** Two legs of 60 NM, which take 6 hours each. */
const PLAN = { departAtMs: 0, speedKn: 10, maxWindKn: 25, maxWaveM: 2 };
const LEGS = computeLegs([0, 1, 2].map(lon => ({ lat: 0, lon })));

function createForecasts({ getWindKn = () => 10, getWaveM = () => 1 } = {}) {
  return listWeatherSamples(LEGS, MAX_SAMPLE_COUNT).map(sample => ({
    ...sample,
    hourly: {
      startMs: 0,
      windKn: createRange(HOUR_COUNT).map(hour => getWindKn(hour, sample.lon)),
      waveM: createRange(HOUR_COUNT).map(hour => getWaveM(hour, sample.lon)),
    },
  }));
}

function listStatuses(forecasts, plan = PLAN, legs = LEGS) {
  return listLegExposures(scheduleLegs(legs, plan.speedKn), forecasts).map(
    exposures => assessWeather(plan, exposures).status,
  );
}

function findSuggestion(plan, forecasts, nowMs) {
  return suggestDeparture(
    plan,
    mergeExposures(listLegExposures(scheduleLegs(LEGS, plan.speedKn), forecasts)),
    nowMs,
  );
}

test('a gale during a stay flags no leg', () => {
  const legs = computeLegs([0, 1, 2].map(lon => ({ lat: 0, lon, stayMs: 10 * HOUR_MS })));
  const forecasts = createForecasts({ getWindKn: hour => (hour > 7 && hour < 15 ? 40 : 10) });
  expect(listStatuses(forecasts, PLAN, legs)).toEqual(['within_limits', 'within_limits']);
});

test.each([
  [19, 'within_limits'],
  [20, 'near_limit'],
  [26, 'over_limit'],
])('%d kn against a limit of 25 kn is %s', (windKn, expectedLevel) => {
  const [exposures] = listLegExposures(
    scheduleLegs(LEGS, 10),
    createForecasts({ getWindKn: () => windKn }),
  );
  expect(getWeatherLevel(assessWeather(PLAN, exposures))).toBe(expectedLevel);
});

test.each([
  [
    'values equal to the limits are within them',
    { getWindKn: () => 25, getWaveM: () => 2 },
    ['within_limits', 'within_limits'],
  ],
  [
    'a squall between two calm waypoints flags its leg',
    { getWindKn: (hour, lon) => (hour === 3 && lon > 0.4 && lon < 0.6 ? 40 : 10) },
    ['over_limit', 'within_limits'],
  ],
  [
    'a gale after the ship has passed flags nothing',
    { getWindKn: (hour, lon) => (hour > 4 && lon < 0.3 ? 40 : 10) },
    ['within_limits', 'within_limits'],
  ],
  [
    'waves alone flag a leg',
    { getWaveM: hour => (hour === 10 ? 2.1 : 1) },
    ['within_limits', 'over_limit'],
  ],
  [
    'one missing wave height leaves its leg unchecked',
    { getWaveM: hour => (hour === 2 ? null : 1) },
    ['not_checked', 'within_limits'],
  ],
  [
    'one missing wind speed leaves its leg unchecked',
    { getWindKn: hour => (hour === 10 ? null : 10) },
    ['within_limits', 'not_checked'],
  ],
  [
    'a breach counts although other values are missing',
    { getWindKn: () => 30, getWaveM: () => null },
    ['over_limit', 'over_limit'],
  ],
])('%s', (_, conditions, expectedStatuses) => {
  expect(listStatuses(createForecasts(conditions))).toEqual(expectedStatuses);
});

test.each([
  [-1, ['not_checked', 'within_limits']],
  [-30, ['not_checked', 'not_checked']],
  [36, ['within_limits', 'not_checked']],
])(
  'a departure at hour %d leaves the legs outside the forecast unchecked',
  (hour, expectedStatuses) => {
    expect(listStatuses(createForecasts(), { ...PLAN, departAtMs: hour * HOUR_MS })).toEqual(
      expectedStatuses,
    );
  },
);

test('a point without a forecast leaves its leg unchecked', () => {
  const forecasts = createForecasts();
  forecasts[2].hourly = undefined;
  expect(listStatuses(forecasts)).toEqual(['not_checked', 'within_limits']);
});

test('a leg that continues past the last sample is unchecked', () => {
  expect(listStatuses(createForecasts().slice(0, -1))).toEqual(['within_limits', 'not_checked']);
});

test('the samples of an ocean route are 60 NM apart up to its end', () => {
  const legs = computeLegs([
    { lat: 0, lon: 150 },
    { lat: 0, lon: -100.5 },
  ]);
  expect(listWeatherSamples(legs, MAX_SAMPLE_COUNT).at(-1)).toMatchObject({
    startNm: expect.closeTo(6540),
    lon: expect.closeTo(-100.75),
  });
});

describe('a great circle across the Pacific', () => {
  const legs = computeLegs([
    { lat: 35, lon: 141 },
    { lat: 37.7, lon: -123, isGreatCircle: true },
  ]);

  test('is sampled up to its vertex', () => {
    const latitudes = listWeatherSamples(legs, MAX_SAMPLE_COUNT).map(sample => sample.lat);
    expect(Math.max(...latitudes)).toBeCloseTo(47.8, 0);
  });

  test('has its end among the first 40 samples once the ship is half way', () => {
    const startNm = findSamplingStartNm(legs, MAX_SAMPLE_COUNT, 2207);
    expect(listWeatherSamples(legs, MAX_SAMPLE_COUNT, startNm)[39].endNm).toBe(legs[0].endNm);
  });
});

describe('suggestDeparture', () => {
  test('is not before the planned date', () => {
    const plan = { ...PLAN, departAtMs: 30 * HOUR_MS };
    expect(findSuggestion(plan, createForecasts(), 0).departAtMs).toBe(
      dayjs(plan.departAtMs).startOf('day').valueOf(),
    );
  });

  test('is the first hour after a gale', () => {
    const forecasts = createForecasts({ getWindKn: hour => (hour < 20 ? 35 : 10) });
    expect(findSuggestion(PLAN, forecasts, 0).departAtMs).toBe(20 * HOUR_MS);
  });

  test('is never in the past', () => {
    expect(findSuggestion(PLAN, createForecasts(), 2.5 * HOUR_MS).departAtMs).toBe(3 * HOUR_MS);
  });

  test('does not run past the end of the forecast', () => {
    const forecasts = createForecasts({ getWindKn: hour => (hour < 40 ? 35 : 10) });
    expect(findSuggestion(PLAN, forecasts, 0)).toEqual({ status: 'over_limit' });
  });

  test('suggests nothing without wave heights', () => {
    expect(findSuggestion(PLAN, createForecasts({ getWaveM: () => null }), 0)).toEqual({
      status: 'not_checked',
    });
  });

  test('is the first hour at which every leg is within limits', () => {
    assertProperty(
      fc.property(
        fc.array(fc.nat(HOUR_COUNT), { maxLength: 4 }),
        fc.integer({ min: 5, max: 40 }),
        (galeHours, speedKn) => {
          const forecasts = createForecasts({
            getWindKn: (hour, lon) => (galeHours.includes(hour) && lon > 0.7 ? 40 : 10),
          });
          const expectedMs = createRange(HOUR_COUNT)
            .map(hour => hour * HOUR_MS)
            .find(departAtMs =>
              listStatuses(forecasts, { ...PLAN, speedKn, departAtMs }).every(
                status => status === 'within_limits',
              ),
            );
          expect(findSuggestion({ ...PLAN, speedKn }, forecasts, 0).departAtMs).toBe(expectedMs);
        },
      ),
      50,
    );
  });
});
