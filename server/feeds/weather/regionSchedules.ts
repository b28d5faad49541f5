import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import type { WeatherRegion } from '../../../src/domain/weather/weatherRegions';

const FORECAST_LENGTH_MS = 7 * DAY_MS;

interface RegionSchedule {
  refreshIntervalMs: number;
  /** The grid has every hour for this long, and `timeStepMs` afterwards. */
  hourlyLengthMs: number;
  timeStepMs: number;
}

export const REGION_SCHEDULES: Record<WeatherRegion, RegionSchedule> = {
  gulf: { refreshIntervalMs: 6 * HOUR_MS, hourlyLengthMs: 54 * HOUR_MS, timeStepMs: 3 * HOUR_MS },
  arabianSea: { refreshIntervalMs: 12 * HOUR_MS, hourlyLengthMs: 0, timeStepMs: 3 * HOUR_MS },
  northSea: {
    refreshIntervalMs: 12 * HOUR_MS,
    hourlyLengthMs: 60 * HOUR_MS,
    timeStepMs: 3 * HOUR_MS,
  },
  world: { refreshIntervalMs: DAY_MS, hourlyLengthMs: 0, timeStepMs: 6 * HOUR_MS },
};

/** Returns times from `nowMs` or before, which reach 7 days ahead until the next refresh. */
export function listValidTimesMs(region: WeatherRegion, nowMs: number): number[] {
  const { refreshIntervalMs, hourlyLengthMs, timeStepMs } = REGION_SCHEDULES[region];
  const startMs = Math.floor(nowMs / timeStepMs) * timeStepMs;
  const timesMs = [startMs];
  for (let timeMs = startMs; timeMs < nowMs + refreshIntervalMs + FORECAST_LENGTH_MS;) {
    timeMs += timeMs < startMs + hourlyLengthMs ? HOUR_MS : timeStepMs;
    timesMs.push(timeMs);
  }
  return timesMs;
}
