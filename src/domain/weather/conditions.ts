import { createRange } from '../arrays';
import { HOUR_MS } from '../time';
import type { TimeRange } from '../timeZones';

/** Null means unknown. */
interface ForecastValues {
  windKn: number | null;
  gustKn: number | null;
  windFromDeg: number | null;
  waveM: number | null;
}

export interface Forecast {
  current: ForecastValues & { timeMs: number };
  /** Index `i` of each array is valid `i` hours after `startMs`. */
  hourly: Record<keyof ForecastValues, (number | null)[]> & { startMs: number };
}

/** The values at a time for which at least the wind speed is known. */
export interface Conditions extends ForecastValues {
  timeMs: number;
  windKn: number;
}

export interface ForecastSummary {
  minWindKn: number;
  maxWindKn: number;
  maxGustKn: number | null;
  maxWaveM: number | null;
}

function getHourIndex({ hourly }: Forecast, timeMs: number): number {
  return Math.floor((timeMs - hourly.startMs) / HOUR_MS);
}

function getHourConditions({ hourly }: Forecast, hourIndex: number): Conditions | null {
  const windKn = hourly.windKn[hourIndex] ?? null;
  if (windKn === null) return null;
  return {
    timeMs: hourly.startMs + hourIndex * HOUR_MS,
    windKn,
    gustKn: hourly.gustKn[hourIndex] ?? null,
    windFromDeg: hourly.windFromDeg[hourIndex] ?? null,
    waveM: hourly.waveM[hourIndex] ?? null,
  };
}

/** Returns null if `forecast` has expired. Its `current` values apply only during their own hour. */
export function getPresentConditions(forecast: Forecast, nowMs: number): Conditions | null {
  const { timeMs, windKn } = forecast.current;
  const hourIndex = getHourIndex(forecast, nowMs);
  return windKn !== null && getHourIndex(forecast, timeMs) === hourIndex
    ? { ...forecast.current, windKn }
    : getHourConditions(forecast, hourIndex);
}

/** Returns one item for each hour that overlaps `range`: null if its wind is unknown. */
export function listHourlyConditions(forecast: Forecast, range: TimeRange): (Conditions | null)[] {
  const firstIndex = getHourIndex(forecast, range.startMs);
  const hourCount = getHourIndex(forecast, range.endMs - 1) - firstIndex + 1;
  return createRange(hourCount).map(offset => getHourConditions(forecast, firstIndex + offset));
}

function findCompleteMax(values: (number | null)[]): number | null {
  return values.every(value => value !== null) ? Math.max(...values) : null;
}

/** An extreme is null unless every hour is known, because a missing hour could be the worst. */
export function summarizeConditions(hours: (Conditions | null)[]): ForecastSummary | null {
  if (!hours.every(hour => hour !== null)) return null;
  const windsKn = hours.map(hour => hour.windKn);
  return {
    minWindKn: Math.min(...windsKn),
    maxWindKn: Math.max(...windsKn),
    maxGustKn: findCompleteMax(hours.map(hour => hour.gustKn)),
    maxWaveM: findCompleteMax(hours.map(hour => hour.waveM)),
  };
}
