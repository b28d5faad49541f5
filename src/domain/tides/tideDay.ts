import { lruMemoize } from '@reduxjs/toolkit';
import { createRange, getItemAt } from '../arrays';
import { addDaysToDate, containsTime, getZoneTimeMs, type TimeRange } from '../timeZones';
import type { Port } from './port';
import { computeSpringNeapCycle, type SpringNeapCycle } from './springsAndNeaps';
import { predictTideCurve, sliceCurve, type TideCurve } from './tideCurve';
import { EXTREME_PADDING_MS, findTideExtremes, type TideExtreme } from './tideExtremes';

/** Sea level and harbours change, so the constants do not hold far from their observations. */
export const TIDE_YEAR_LIMITS = { min: 1980, max: 2060 };
/** Three batches cover a month. */
const TABLE_BATCH_DAY_COUNT = 11;
const CACHED_PREDICTION_COUNT = 8;

export interface TideDay extends TimeRange {
  date: string;
  /** From midnight to midnight, with both ends. */
  curve: TideCurve;
  extremes: TideExtreme[];
  minHeightM: number;
  maxHeightM: number;
  cycle: SpringNeapCycle;
}

export function isDatePredictable(date: string): boolean {
  const year = Number.parseInt(date, 10);
  return year >= TIDE_YEAR_LIMITS.min && year <= TIDE_YEAR_LIMITS.max;
}

/** Returns the span of `TIDE_YEAR_LIMITS` in the port's zone. */
export function getPredictableRange({ timeZone }: Port): TimeRange {
  return {
    startMs: getZoneTimeMs(`${TIDE_YEAR_LIMITS.min}-01-01`, '00:00', timeZone),
    endMs: getZoneTimeMs(`${TIDE_YEAR_LIMITS.max + 1}-01-01`, '00:00', timeZone),
  };
}

/** Predicts `dayCount` calendar dates from `firstDate` (YYYY-MM-DD), in the port's own zone. */
export function predictTideDays(port: Port, firstDate: string, dayCount: number): TideDay[] {
  const midnightsMs = createRange(dayCount + 1).map(index =>
    getZoneTimeMs(addDaysToDate(firstDate, index), '00:00', port.timeZone),
  );
  const curveStartMs = getItemAt(midnightsMs, 0) - EXTREME_PADDING_MS;
  const curveEndMs = getItemAt(midnightsMs, dayCount) + EXTREME_PADDING_MS;
  const paddedCurve = predictTideCurve(port, curveStartMs, curveEndMs);
  const extremes = findTideExtremes(paddedCurve);

  return createRange(dayCount).map(index => {
    const bounds = {
      startMs: getItemAt(midnightsMs, index),
      endMs: getItemAt(midnightsMs, index + 1),
    };
    const curve = sliceCurve(paddedCurve, bounds);
    return {
      ...bounds,
      date: addDaysToDate(firstDate, index),
      curve,
      extremes: extremes.filter(({ timeMs }) => containsTime(bounds, timeMs)),
      minHeightM: Math.min(...curve.heightsM),
      maxHeightM: Math.max(...curve.heightsM),
      cycle: computeSpringNeapCycle(port, bounds),
    };
  });
}

/** `predictTideDays` with its latest results kept, for a table's rows and a return to a week. */
export const getTideDays = lruMemoize(predictTideDays, { maxSize: CACHED_PREDICTION_COUNT });

/** Returns a day of `month` (YYYY-MM), which is predicted in a batch on first use. */
export function getMonthTideDay(port: Port, month: string, dayIndex: number): TideDay {
  const indexInBatch = dayIndex % TABLE_BATCH_DAY_COUNT;
  const firstDate = addDaysToDate(`${month}-01`, dayIndex - indexInBatch);
  return getItemAt(getTideDays(port, firstDate, TABLE_BATCH_DAY_COUNT), indexInBatch);
}

/** Returns the curve of consecutive `days`, with each midnight once. */
export function joinDayCurves(days: readonly TideDay[]): TideCurve {
  const { curve } = getItemAt(days, 0);
  const laterHeightsM = days.slice(1).map(day => day.curve.heightsM.slice(1));
  return { ...curve, heightsM: curve.heightsM.concat(...laterHeightsM) };
}
