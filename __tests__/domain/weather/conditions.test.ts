import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { getConditions, summarizeForecast } from '../../../src/domain/weather/conditions';
import { createForecast, MUSCAT } from '../../support/weather';

const START_MS = Date.UTC(2027, 0, 8);

function summarizeFirstDay(hourIndex, changes) {
  const forecast = createForecast(MUSCAT, START_MS, timeMs =>
    timeMs === START_MS + hourIndex * HOUR_MS ? changes : {},
  );
  return summarizeForecast(forecast, { startMs: START_MS, endMs: START_MS + DAY_MS });
}

test.each([-1, 10 * DAY_MS])('there are no conditions %d ms after the start', offsetMs => {
  expect(getConditions(createForecast(MUSCAT, START_MS), START_MS + offsetMs)).toBeNull();
});

test('a summary includes the last hour of its range and excludes the next', () => {
  expect(summarizeFirstDay(23, { windKn: 40 }).maxWindKn).toBe(40);
  expect(summarizeFirstDay(24, { windKn: 40 }).maxWindKn).toBe(19);
});

test('one unknown wave height makes the maximum unknown', () => {
  expect(summarizeFirstDay(5, { waveM: null })).toMatchObject({ maxWindKn: 19, maxWaveM: null });
});

test('one unknown wind speed leaves no summary', () => {
  expect(summarizeFirstDay(5, { windKn: null })).toBeNull();
});
