import { DAY_MS, MINUTE_MS } from '../time';
import type { Port } from './port';
import { predictTideCurve, TIDE_STEP_MS, type TidePoint } from './tideCurve';

/** A diurnal tide can go more than a day between high waters. */
const HIGH_WATER_SEARCH_MS = 2 * DAY_MS;

/** The steps that a curve needs beyond each end of a range to give the range's turning points. */
export const PADDING_STEP_COUNT = 3;

export interface TideExtreme extends TidePoint {
  kind: 'high' | 'low';
}

/** Returns the vertex of the parabola through three equally spaced points, to the minute. */
function refineExtreme(previous: TidePoint, current: TidePoint, next: TidePoint): TideExtreme {
  const slopeM = (next.heightM - previous.heightM) / 2;
  const curvatureM = next.heightM - 2 * current.heightM + previous.heightM;
  const stepFraction = -slopeM / curvatureM;
  const timeMs = current.timeMs + stepFraction * (next.timeMs - current.timeMs);
  return {
    timeMs: Math.round(timeMs / MINUTE_MS) * MINUTE_MS,
    heightM: current.heightM + (slopeM * stepFraction) / 2,
    kind: curvatureM < 0 ? 'high' : 'low',
  };
}

/**
 * Returns the turning points of `curve`, including those of a double high or low water. A high and a
 * low less than one step apart are an inflection that the steps cannot resolve, and are omitted.
 */
export function findTideExtremes(curve: readonly TidePoint[]): TideExtreme[] {
  const extremes: TideExtreme[] = [];
  curve.forEach((current, index) => {
    const previous = curve[index - 1];
    const next = curve[index + 1];
    if (!previous || !next) return;
    const wasRising = current.heightM > previous.heightM;
    const isRising = next.heightM > current.heightM;
    if (wasRising === isRising) return;
    const extreme = refineExtreme(previous, current, next);
    const lastExtreme = extremes.at(-1);
    if (lastExtreme && extreme.timeMs - lastExtreme.timeMs < TIDE_STEP_MS) extremes.pop();
    else extremes.push(extreme);
  });
  return extremes;
}

export function findNextHighWater(port: Port, timeMs: number): TideExtreme | undefined {
  // Sampling on whole steps gives the same minute as the day's table.
  const startMs = (Math.floor(timeMs / TIDE_STEP_MS) - PADDING_STEP_COUNT) * TIDE_STEP_MS;
  return findTideExtremes(predictTideCurve(port, startMs, startMs + HIGH_WATER_SEARCH_MS)).find(
    extreme => extreme.kind === 'high' && extreme.timeMs >= timeMs,
  );
}
