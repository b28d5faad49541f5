import { createRange } from '../../../../domain/arrays';
import type { TideDay } from '../../../../domain/tides/tideDay';

export const CHART_HEIGHT = 236;
/** The hour labels are below this line. */
export const PLOT_HEIGHT = 212;
/** Room above and below the curve for the labels of high and low waters. */
const PLOT_PADDING = 32;
const TICK_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10];
const MAX_TICK_INTERVAL_COUNT = 4;

/** Maps a day to canvas units. The height axis always includes the datum. */
export function createTideChartScale(day: TideDay, width: number) {
  const minM = Math.min(0, day.minHeightM);
  const maxM = Math.max(0, day.maxHeightM);
  const durationMs = day.endMs - day.startMs;
  const unitsPerM = (PLOT_HEIGHT - 2 * PLOT_PADDING) / (maxM - minM);
  return {
    width,
    minM,
    maxM,
    getX: (timeMs: number) => ((timeMs - day.startMs) / durationMs) * width,
    getY: (heightM: number) => PLOT_PADDING + (maxM - heightM) * unitsPerM,
    getTimeMs: (x: number) => day.startMs + (x / width) * durationMs,
  };
}

export type TideChartScale = ReturnType<typeof createTideChartScale>;

/** Returns evenly spaced round values between `min` and `max`. */
export function listTickValues(min: number, max: number): number[] {
  const minStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const step = TICK_STEPS.find(candidate => candidate >= minStep) ?? Math.ceil(minStep);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return createRange(tickCount).map(index => Number(((firstIndex + index) * step).toFixed(2)));
}
