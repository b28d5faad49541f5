import { HOUR_MS } from '../time';
import { getTotalDistanceNm, type RouteInterval } from './legs';
import type { PassagePlan } from './passage';
import { roundToMinute, type ScheduledLeg } from './schedule';

const NEAR_LIMIT_FRACTION = 0.8;

type WeatherStatus = 'within_limits' | 'over_limit' | 'not_checked';
/** `near_limit` is within limits, but from 80% of one. */
export type WeatherLevel = WeatherStatus | 'near_limit';
export type WeatherCriteria = Pick<PassagePlan, 'departAtMs' | 'maxWindKn' | 'maxWaveM'>;

export interface IntervalForecast extends RouteInterval {
  /** Index `i` of each array is valid `i` hours after `startMs`. Null is unknown. */
  hourly: { startMs: number; windKn: (number | null)[]; waveM: (number | null)[] } | undefined;
}

/** The time, counted from the departure, for which the ship is under way within one forecast. */
export interface Exposure {
  hourly: IntervalForecast['hourly'];
  entryOffsetMs: number;
  exitOffsetMs: number;
}

export interface WeatherAssessment {
  status: WeatherStatus;
  /** The greatest known value, or null if none is known. */
  windKn: number | null;
  waveM: number | null;
  /** False if any wind or wave value is missing. */
  isComplete: boolean;
  isWindOverLimit: boolean;
  isWaveOverLimit: boolean;
  /** The greater of the wind and the waves, each divided by its limit. */
  limitFraction: number;
  limitingQuantity: 'wind' | 'waves';
}

const UNKNOWN_EXPOSURE: Exposure = { hourly: undefined, entryOffsetMs: 0, exitOffsetMs: 0 };

function createExposure(leg: ScheduledLeg, { hourly, startNm, endNm }: IntervalForecast): Exposure {
  const msPerNm = (leg.endOffsetMs - leg.startOffsetMs) / (leg.endNm - leg.startNm || 1);
  return {
    hourly,
    entryOffsetMs: roundToMinute(leg.startOffsetMs + Math.max(startNm - leg.startNm, 0) * msPerNm),
    exitOffsetMs: roundToMinute(leg.endOffsetMs - Math.max(leg.endNm - endNm, 0) * msPerNm),
  };
}

/** Returns each leg's exposures. Both arrays are in sailing order. A stay is not an exposure. */
export function listLegExposures(
  legs: readonly ScheduledLeg[],
  forecasts: readonly IntervalForecast[],
): Exposure[][] {
  const coveredNm = getTotalDistanceNm(forecasts);
  let startIndex = 0;
  let endIndex = 0;
  return legs.map(leg => {
    while ((forecasts[startIndex]?.endNm ?? Infinity) < leg.startNm) startIndex++;
    while ((forecasts[endIndex]?.startNm ?? Infinity) <= leg.endNm) endIndex++;
    const exposures = forecasts
      .slice(startIndex, endIndex)
      .map(forecast => createExposure(leg, forecast));
    if (leg.endNm > coveredNm) exposures.push(UNKNOWN_EXPOSURE);
    return exposures;
  });
}

/** Returns the whole route's exposures, with continuous ones within a forecast as one. */
export function mergeExposures(legExposures: readonly Exposure[][]): Exposure[] {
  const merged: Exposure[] = [];
  for (const exposure of legExposures.flat()) {
    const previous = merged.at(-1);
    const isContinuous = !exposure.hourly || previous?.exitOffsetMs === exposure.entryOffsetMs;
    if (previous && previous.hourly === exposure.hourly && isContinuous)
      previous.exitOffsetMs = exposure.exitOffsetMs;
    else merged.push({ ...exposure });
  }
  return merged;
}

/** Reads from the whole hour before each exposure to the whole hour after it. */
function findWorstConditions(departAtMs: number, exposures: readonly Exposure[]) {
  let windKn: number | null = null;
  let waveM: number | null = null;
  let isComplete = exposures.length > 0;
  for (const { hourly, entryOffsetMs, exitOffsetMs } of exposures) {
    if (!hourly) {
      isComplete = false;
      continue;
    }
    const hourCount = hourly.windKn.length;
    const firstIndex = Math.floor((departAtMs + entryOffsetMs - hourly.startMs) / HOUR_MS);
    const lastIndex = Math.ceil((departAtMs + exitOffsetMs - hourly.startMs) / HOUR_MS);
    if (firstIndex < 0 || lastIndex >= hourCount) isComplete = false;
    for (let index = Math.max(firstIndex, 0); index <= lastIndex && index < hourCount; index++) {
      const hourWindKn = hourly.windKn[index] ?? null;
      const hourWaveM = hourly.waveM[index] ?? null;
      if (hourWindKn === null || hourWaveM === null) isComplete = false;
      if (hourWindKn !== null && hourWindKn >= (windKn ?? 0)) windKn = hourWindKn;
      if (hourWaveM !== null && hourWaveM >= (waveM ?? 0)) waveM = hourWaveM;
    }
  }
  return { windKn, waveM, isComplete };
}

/** A known breach counts even where other values are missing. `within_limits` needs every value. */
export function assessWeather(
  { departAtMs, maxWindKn, maxWaveM }: WeatherCriteria,
  exposures: readonly Exposure[],
): WeatherAssessment {
  const { windKn, waveM, isComplete } = findWorstConditions(departAtMs, exposures);
  const isWindOverLimit = windKn !== null && windKn > maxWindKn;
  const isWaveOverLimit = waveM !== null && waveM > maxWaveM;
  const statusWithoutBreach = isComplete ? 'within_limits' : 'not_checked';
  const windFraction = (windKn ?? 0) / maxWindKn;
  const waveFraction = (waveM ?? 0) / maxWaveM;
  return {
    status: isWindOverLimit || isWaveOverLimit ? 'over_limit' : statusWithoutBreach,
    windKn,
    waveM,
    isComplete,
    isWindOverLimit,
    isWaveOverLimit,
    limitFraction: Math.max(windFraction, waveFraction),
    limitingQuantity: windFraction >= waveFraction ? 'wind' : 'waves',
  };
}

export function getWeatherLevel(assessment: WeatherAssessment | undefined): WeatherLevel {
  if (!assessment) return 'not_checked';
  const { status, limitFraction } = assessment;
  return status === 'within_limits' && limitFraction >= NEAR_LIMIT_FRACTION ? 'near_limit' : status;
}
