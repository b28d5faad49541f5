import dayjs from 'dayjs';
import { DAY_MS } from '../time';
import type { TimeRange } from '../timeZones';
import { listDayRanges } from './conditions';
import type { WeatherGrid } from './weatherGrid';

const TIMELINE_DAY_COUNT = 7;
const TIMELINE_MS = TIMELINE_DAY_COUNT * DAY_MS;
const NOON_HOUR = 12;

/** Both ends are hours that can be shown. */
export interface Timeline extends TimeRange {
  /** True if the forecast ended in the past. The timeline is then its last days. */
  isExpired: boolean;
}

/** Returns the seven days from `presentHourMs`, limited to the times that `grids` cover. */
export function computeTimeline(grids: readonly WeatherGrid[], presentHourMs: number): Timeline {
  const validTimesMs = grids.flatMap(grid => grid.validTimesMs);
  const firstMs = Math.min(...validTimesMs);
  const lastMs = Math.max(...validTimesMs);
  const isExpired = presentHourMs >= lastMs;
  const startMs = Math.max(firstMs, isExpired ? lastMs - TIMELINE_MS : presentHourMs);
  return { startMs, endMs: Math.min(lastMs, startMs + TIMELINE_MS), isExpired };
}

export function coversTime({ validTimesMs }: WeatherGrid, timeMs: number): boolean {
  return timeMs >= Math.min(...validTimesMs) && timeMs <= Math.max(...validTimesMs);
}

/** A date of the device's zone on the timeline's axis. Each of its periods is one column. */
export interface AxisDay extends TimeRange {
  periods: TimeRange[];
}

/** Returns the whole days, or the half days, that overlap `timeline`. */
export function listAxisDays(timeline: TimeRange, hasHalfDays: boolean): AxisDay[] {
  const midnightMs = dayjs(timeline.startMs).startOf('day').valueOf();
  return listDayRanges(midnightMs, TIMELINE_DAY_COUNT + 2).flatMap(day => {
    const noonMs = dayjs(day.startMs).hour(NOON_HOUR).valueOf();
    const halves = [
      { ...day, endMs: noonMs },
      { ...day, startMs: noonMs },
    ];
    const periods = (hasHalfDays ? halves : [day]).filter(
      period => period.endMs > timeline.startMs && period.startMs < timeline.endMs,
    );
    const [first, last = first] = periods;
    return first && last ? { startMs: first.startMs, endMs: last.endMs, periods } : [];
  });
}
