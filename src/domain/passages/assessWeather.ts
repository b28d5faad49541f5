import { HOUR_MS } from '../time';
import { computeEtaMs, getTotalDistanceNm, type RouteInterval } from './legs';
import type { PassagePlan } from './passage';

export type WeatherStatus = 'within_limits' | 'over_limit' | 'not_checked';

export interface IntervalForecast extends RouteInterval {
  /** Index `i` of each array is valid `i` hours after `startMs`. Null is unknown. */
  hourly: { startMs: number; windKn: (number | null)[]; waveM: (number | null)[] } | undefined;
}

interface WorstConditions {
  /** The greatest known value, or null if none is known. */
  windKn: number | null;
  waveM: number | null;
  /** False if any wind or wave value is missing. */
  isComplete: boolean;
}

export interface WeatherAssessment extends WorstConditions {
  status: WeatherStatus;
  isWindOverLimit: boolean;
  isWaveOverLimit: boolean;
}

export type DepartureSuggestion =
  { status: 'within_limits'; departAtMs: number } | { status: 'over_limit' | 'not_checked' };

const UNKNOWN_CONDITIONS: WorstConditions = { windKn: null, waveM: null, isComplete: false };

function findKnownMax(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/** Reads from the whole hour before the ship enters the overlap to the whole hour after it leaves. */
function findWorstConditions(
  plan: PassagePlan,
  interval: RouteInterval,
  { hourly, startNm, endNm }: IntervalForecast,
): WorstConditions {
  if (!hourly) return UNKNOWN_CONDITIONS;
  const entryMs = computeEtaMs(plan, Math.max(startNm, interval.startNm));
  const exitMs = computeEtaMs(plan, Math.min(endNm, interval.endNm));
  const startIndex = Math.floor((entryMs - hourly.startMs) / HOUR_MS);
  const endIndex = Math.ceil((exitMs - hourly.startMs) / HOUR_MS) + 1;
  const windsKn = hourly.windKn.slice(Math.max(startIndex, 0), Math.max(endIndex, 0));
  const wavesM = hourly.waveM.slice(Math.max(startIndex, 0), Math.max(endIndex, 0));
  return {
    windKn: findKnownMax(windsKn),
    waveM: findKnownMax(wavesM),
    isComplete: [windsKn, wavesM].every(
      values => values.length === endIndex - startIndex && !values.includes(null),
    ),
  };
}

/** A known breach counts even where other values are missing. `within_limits` needs every value. */
export function assessWeather(
  plan: PassagePlan,
  interval: RouteInterval,
  forecasts: readonly IntervalForecast[],
): WeatherAssessment {
  const parts = forecasts
    .filter(({ startNm, endNm }) => startNm <= interval.endNm && endNm >= interval.startNm)
    .map(forecast => findWorstConditions(plan, interval, forecast));
  if (parts.length === 0 || interval.endNm > getTotalDistanceNm(forecasts))
    parts.push(UNKNOWN_CONDITIONS);

  const windKn = findKnownMax(parts.map(part => part.windKn));
  const waveM = findKnownMax(parts.map(part => part.waveM));
  const isComplete = parts.every(part => part.isComplete);
  const isWindOverLimit = windKn !== null && windKn > plan.maxWindKn;
  const isWaveOverLimit = waveM !== null && waveM > plan.maxWaveM;
  const statusWithoutBreach = isComplete ? 'within_limits' : 'not_checked';
  const status = isWindOverLimit || isWaveOverLimit ? 'over_limit' : statusWithoutBreach;
  return { status, windKn, waveM, isComplete, isWindOverLimit, isWaveOverLimit };
}

/**
 * Finds the first whole hour from `nowMs` that keeps the whole route within limits. Without one, the
 * status is `over_limit` if the forecast covered any departure completely, or else `not_checked`.
 */
export function suggestDeparture(
  plan: PassagePlan,
  legs: readonly RouteInterval[],
  forecasts: readonly IntervalForecast[],
  nowMs: number,
): DepartureSuggestion {
  const hourly = forecasts[0]?.hourly;
  if (!hourly) return { status: 'not_checked' };
  const route = { startNm: 0, endNm: getTotalDistanceNm(legs) };
  const startMs = Math.ceil(nowMs / HOUR_MS) * HOUR_MS;
  const endMs = hourly.startMs + hourly.windKn.length * HOUR_MS;
  let hasCompleteForecast = false;
  for (let departAtMs = startMs; departAtMs < endMs; departAtMs += HOUR_MS) {
    const { status, isComplete } = assessWeather({ ...plan, departAtMs }, route, forecasts);
    if (status === 'within_limits') return { status, departAtMs };
    hasCompleteForecast ||= isComplete;
  }
  return { status: hasCompleteForecast ? 'over_limit' : 'not_checked' };
}
