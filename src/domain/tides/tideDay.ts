import { createRange } from '../arrays';
import { addDaysToDate, containsTime, getZoneDateBounds, type TimeRange } from '../timeZones';
import type { Port } from './port';
import { computeSpringNeapCycle, type SpringNeapCycle } from './springsAndNeaps';
import { predictTideCurve, TIDE_STEP_MS, type TidePoint } from './tideCurve';
import { findTideExtremes, PADDING_STEP_COUNT, type TideExtreme } from './tideExtremes';

const WEEK_DAY_COUNT = 7;

/** Sea level and harbours change, so the constants do not hold far from their observations. */
export const TIDE_YEAR_LIMITS = { min: 1980, max: 2060 };

export interface TideDay extends TimeRange {
  date: string;
  /** From midnight to midnight, with both ends. */
  curve: TidePoint[];
  extremes: TideExtreme[];
  minHeightM: number;
  maxHeightM: number;
  cycle: SpringNeapCycle;
}

export function isDatePredictable(date: string): boolean {
  const year = Number.parseInt(date, 10);
  return year >= TIDE_YEAR_LIMITS.min && year <= TIDE_YEAR_LIMITS.max;
}

/** Predicts the calendar date `date` (YYYY-MM-DD) in the port's own zone. */
export function predictTideDay(port: Port, date: string): TideDay {
  const bounds = getZoneDateBounds(date, port.timeZone);
  const { startMs, endMs } = bounds;
  const paddingMs = PADDING_STEP_COUNT * TIDE_STEP_MS;
  const paddedCurve = predictTideCurve(port, startMs - paddingMs, endMs + paddingMs);
  const curve = paddedCurve.slice(PADDING_STEP_COUNT, -PADDING_STEP_COUNT);
  const heightsM = curve.map(point => point.heightM);
  return {
    ...bounds,
    date,
    curve,
    extremes: findTideExtremes(paddedCurve).filter(({ timeMs }) => containsTime(bounds, timeMs)),
    minHeightM: Math.min(...heightsM),
    maxHeightM: Math.max(...heightsM),
    cycle: computeSpringNeapCycle(port, bounds),
  };
}

export function predictTideWeek(port: Port, firstDate: string): TideDay[] {
  return createRange(WEEK_DAY_COUNT).map(index =>
    predictTideDay(port, addDaysToDate(firstDate, index)),
  );
}
