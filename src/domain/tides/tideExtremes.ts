import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { containsTime } from '../timeZones';
import type { Port } from './port';
import {
  getCurvePoint,
  predictTideCurve,
  TIDE_STEP_MS,
  type TideCurve,
  type TidePoint,
} from './tideCurve';

/** A diurnal tide can go more than a day between high waters. */
const SEARCH_DURATION_MS = 2 * DAY_MS;
/** A semidiurnal tide has a high water within this, so the longer search is seldom needed. */
const SHORT_SEARCH_DURATION_MS = 13 * HOUR_MS;
/** A high and a low water that differ by less are a stand of the tide. */
const MIN_TIDE_RANGE_M = 0.03;
/** The curve needed beyond each end of a period to tell the period's tides from stands. */
export const EXTREME_PADDING_MS = 18 * HOUR_MS;

export interface TideExtreme extends TidePoint {
  kind: 'high' | 'low';
}

/** Returns the vertex of the parabola through the point at `index` and its neighbors, to the minute. */
function refineExtreme(curve: TideCurve, index: number): TideExtreme {
  const { timeMs, heightM } = getCurvePoint(curve, index);
  const previousM = getCurvePoint(curve, index - 1).heightM;
  const nextM = getCurvePoint(curve, index + 1).heightM;
  const slopeM = (nextM - previousM) / 2;
  const curvatureM = nextM - 2 * heightM + previousM;
  const stepFraction = -slopeM / curvatureM;
  return {
    timeMs: Math.round((timeMs + stepFraction * curve.stepMs) / MINUTE_MS) * MINUTE_MS,
    heightM: heightM + (slopeM * stepFraction) / 2,
    kind: curvatureM < 0 ? 'high' : 'low',
  };
}

function findTurningPoints(curve: TideCurve): TideExtreme[] {
  const { heightsM } = curve;
  const turningPoints: TideExtreme[] = [];
  let previousM = 0;
  let wasRising = false;
  for (let index = 0, stepCount = heightsM.length; index < stepCount; index++) {
    const heightM = heightsM[index] ?? 0;
    const isRising = heightM > previousM;
    if (isRising !== wasRising && index > 1) turningPoints.push(refineExtreme(curve, index - 1));
    previousM = heightM;
    wasRising = isRising;
  }
  return turningPoints;
}

/**
 * Returns the high and low waters of `curve`, including double ones, but no stand. Of two highs with
 * only a stand between them the higher is kept, and of two lows the lower.
 */
export function findTideExtremes(curve: TideCurve): TideExtreme[] {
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

/** Returns the high and low waters of `durationMs` from `timeMs`. */
export function findNextExtremes(
  port: Port,
  timeMs: number,
  durationMs = SEARCH_DURATION_MS,
): TideExtreme[] {
  // Sampling on whole steps gives the same minute as the day's table.
  const startMs = Math.floor(timeMs / TIDE_STEP_MS) * TIDE_STEP_MS - EXTREME_PADDING_MS;
  const endMs = timeMs + durationMs;
  return findTideExtremes(predictTideCurve(port, startMs, endMs + EXTREME_PADDING_MS)).filter(
    extreme => containsTime({ startMs: timeMs, endMs }, extreme.timeMs),
  );
}

export function findNextHighWater(port: Port, timeMs: number): TideExtreme | undefined {
  const findHighWater = (durationMs: number) =>
    findNextExtremes(port, timeMs, durationMs).find(extreme => extreme.kind === 'high');
  return findHighWater(SHORT_SEARCH_DURATION_MS) ?? findHighWater(SEARCH_DURATION_MS);
}
