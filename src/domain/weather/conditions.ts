import dayjs from 'dayjs';
import { createRange } from '../arrays';
import type { Position } from '../geodesy/position';
import { HOUR_MS } from '../time';
import type { TimeRange } from '../timeZones';
import { mapFields, type WeatherField } from './weatherGrid';

/** The period of the barometric tendency. */
const TENDENCY_PERIOD_MS = 3 * HOUR_MS;

export interface Forecast extends Position {
  fetchedAtMs: number;
  /** The spacing of the grid that supplied any of the values. Null for a point forecast. */
  gridSpacingDeg: number | null;
  /** Index `i` of each array is valid `i` hours after `startMs`. Null or absent means unknown. */
  hourly: Record<WeatherField, (number | null)[]> & { startMs: number };
}

/** The values of an hour for which at least the wind speed is known. */
export interface Conditions extends Record<WeatherField, number | null> {
  timeMs: number;
  windKn: number;
}

export interface ForecastSummary {
  minWindKn: number;
  maxWindKn: number;
  /** The direction of the strongest wind. */
  windFromDeg: number | null;
  maxGustKn: number | null;
  maxWaveM: number | null;
  minVisibilityM: number | null;
  startPressureHpa: number | null;
  endPressureHpa: number | null;
}

/** Returns the values of the hour that contains `timeMs`, or null if its wind is unknown. */
export function getConditions({ hourly }: Forecast, timeMs: number): Conditions | null {
  const hourIndex = Math.floor((timeMs - hourly.startMs) / HOUR_MS);
  const { windKn, ...values } = mapFields(field => hourly[field][hourIndex] ?? null);
  if (windKn === null) return null;
  return { ...values, windKn, timeMs: hourly.startMs + hourIndex * HOUR_MS };
}

function countHours({ startMs, endMs }: TimeRange): number {
  return Math.ceil(endMs / HOUR_MS) - Math.floor(startMs / HOUR_MS);
}

/** Returns one item for each hour that overlaps `range`: null if its wind is unknown. */
export function listHourlyConditions(forecast: Forecast, range: TimeRange): (Conditions | null)[] {
  return createRange(countHours(range)).map(hour =>
    getConditions(forecast, range.startMs + hour * HOUR_MS),
  );
}

/** Returns the change of pressure over the three hours from `timeMs`. */
export function getPressureTendencyHpa(forecast: Forecast, timeMs: number): number | null {
  const startHpa = getConditions(forecast, timeMs)?.pressureHpa;
  const endHpa = getConditions(forecast, timeMs + TENDENCY_PERIOD_MS)?.pressureHpa;
  return startHpa && endHpa ? endHpa - startHpa : null;
}

/** An extreme is null unless every hour is known, because a missing hour could be the worst. */
export function summarizeForecast({ hourly }: Forecast, range: TimeRange): ForecastSummary | null {
  const startIndex = Math.floor((range.startMs - hourly.startMs) / HOUR_MS);
  const hourCount = countHours(range);
  const getValue = (field: WeatherField, hour: number) => hourly[field][startIndex + hour] ?? null;
  function listKnownValues(field: WeatherField): number[] | null {
    const values = hourly[field].slice(startIndex, startIndex + hourCount);
    return values.length === hourCount && values.every(value => value !== null) ? values : null;
  }
  function findExtreme(field: WeatherField, selectValue: typeof Math.max): number | null {
    const values = listKnownValues(field);
    return values && selectValue(...values);
  }

  const windsKn = startIndex >= 0 && hourCount > 0 && listKnownValues('windKn');
  if (!windsKn) return null;
  const maxWindKn = Math.max(...windsKn);
  return {
    minWindKn: Math.min(...windsKn),
    maxWindKn,
    windFromDeg: getValue('windFromDeg', windsKn.indexOf(maxWindKn)),
    maxGustKn: findExtreme('gustKn', Math.max),
    maxWaveM: findExtreme('waveM', Math.max),
    minVisibilityM: findExtreme('visibilityM', Math.min),
    startPressureHpa: getValue('pressureHpa', 0),
    endPressureHpa: getValue('pressureHpa', hourCount - 1),
  };
}

/** Returns `dayCount` dates of the device's zone. The first one runs from `startMs`. */
export function listDayRanges(startMs: number, dayCount: number): TimeRange[] {
  const midnight = dayjs(startMs).startOf('day');
  return createRange(dayCount).map(index => ({
    startMs: Math.max(startMs, midnight.add(index, 'day').valueOf()),
    endMs: midnight.add(index + 1, 'day').valueOf(),
  }));
}

/** Summarizes those of `listDayRanges(startMs, maxDayCount)` that `forecast` covers completely. */
export function listDaySummaries(
  forecast: Forecast,
  startMs: number,
  maxDayCount: number,
): (ForecastSummary & TimeRange)[] {
  return listDayRanges(startMs, maxDayCount).flatMap(range => {
    const summary = summarizeForecast(forecast, range);
    return summary ? { ...summary, ...range } : [];
  });
}
