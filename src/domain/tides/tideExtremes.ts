import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { containsTime } from '../timeZones';
import type { Port } from './port';
import { predictTideCurve, TIDE_STEP_MS, type TidePoint } from './tideCurve';

/** A diurnal tide can go more than a day between high waters. */
const SEARCH_DURATION_MS = 2 * DAY_MS;
/** A high and a low water that differ by less are a stand of the tide. */
const MIN_TIDE_RANGE_M = 0.03;
/** The curve needed beyond each end of a period to tell the period's tides from stands. */
export const EXTREME_PADDING_MS = 18 * HOUR_MS;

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

function findTurningPoints(curve: readonly TidePoint[]): TideExtreme[] {
  const turningPoints: TideExtreme[] = [];
  curve.forEach((current, index) => {
    const previous = curve[index - 1];
    const next = curve[index + 1];
    if (!previous || !next) return;
    const wasRising = current.heightM > previous.heightM;
    const isRising = next.heightM > current.heightM;
    if (wasRising !== isRising) turningPoints.push(refineExtreme(previous, current, next));
  });
  return turningPoints;
}

/**
 * Returns the high and low waters of `curve`, including double ones, but no stand. Of two highs with
 * only a stand between them the higher is kept, and of two lows the lower.
 */
export function findTideExtremes(curve: readonly TidePoint[]): TideExtreme[] {
  const extremes: TideExtreme[] = [];
  for (const point of findTurningPoints(curve)) {
    const lastExtreme = extremes.at(-1);
    const sign = point.kind === 'high' ? 1 : -1;
    const excessM = lastExtreme ? sign * (point.heightM - lastExtreme.heightM) : Infinity;
    if (point.kind === lastExtreme?.kind) {
      if (excessM > 0) extremes[extremes.length - 1] = point;
    } else if (excessM >= MIN_TIDE_RANGE_M) {
      extremes.push(point);
    }
  }
  return extremes;
}

/** Returns the high and low waters of the two days from `timeMs`. */
export function findNextExtremes(port: Port, timeMs: number): TideExtreme[] {
  // Sampling on whole steps gives the same minute as the day's table.
  const startMs = Math.floor(timeMs / TIDE_STEP_MS) * TIDE_STEP_MS - EXTREME_PADDING_MS;
  const endMs = timeMs + SEARCH_DURATION_MS;
  return findTideExtremes(predictTideCurve(port, startMs, endMs + EXTREME_PADDING_MS)).filter(
    extreme => containsTime({ startMs: timeMs, endMs }, extreme.timeMs),
  );
}

export function findNextHighWater(port: Port, timeMs: number): TideExtreme | undefined {
  return findNextExtremes(port, timeMs).find(extreme => extreme.kind === 'high');
}
