import { getItemAt } from '../arrays';
import { toRadians } from '../geodesy/angles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { TimeRange } from '../timeZones';
import type { Port } from './port';
import { computeTideWorking, type TideTerm } from './tideWorking';

export const TIDE_STEP_MS = 6 * MINUTE_MS;

const SPARKLINE_STEP_MS = 20 * MINUTE_MS;
const PAST_STEP_COUNT = 18;
const FUTURE_STEP_COUNT = 45;

export interface TidePoint {
  timeMs: number;
  heightM: number;
}

/** Heights at equal steps of time. An object for each point would cost as much as its height. */
export interface TideCurve {
  startMs: number;
  stepMs: number;
  heightsM: readonly number[];
}

/** The state of x[n + 1] = 2·cos δ·x[n] − x[n − 1], which yields A·cos(θ + n·δ). */
interface Oscillator {
  multiplier: number;
  previousM: number;
  currentM: number;
}

const ZERO_OSCILLATOR: Oscillator = { multiplier: 0, previousM: 0, currentM: 0 };

function createOscillator(
  { constituent, nodeFactor, angleDeg, contributionM }: TideTerm,
  stepMs: number,
): Oscillator {
  const stepRad = toRadians((constituent.speedDegPerHr * stepMs) / HOUR_MS);
  return {
    multiplier: 2 * Math.cos(stepRad),
    previousM: nodeFactor * constituent.ampM * Math.cos(toRadians(angleDeg) - stepRad),
    currentM: contributionM,
  };
}

/**
 * Adds two oscillators to heights one step apart. Without a JIT compiler, cosines and array accesses
 * are the main costs: the recurrence removes the former, and pairing halves the latter.
 */
function accumulatePair(
  heightsM: number[],
  first = ZERO_OSCILLATOR,
  second = ZERO_OSCILLATOR,
): void {
  const firstMultiplier = first.multiplier;
  const secondMultiplier = second.multiplier;
  let { previousM: firstPreviousM, currentM: firstM } = first;
  let { previousM: secondPreviousM, currentM: secondM } = second;
  for (let index = 0, stepCount = heightsM.length; index < stepCount; index++) {
    heightsM[index] = (heightsM[index] ?? 0) + firstM + secondM;
    const firstNextM = firstMultiplier * firstM - firstPreviousM;
    const secondNextM = secondMultiplier * secondM - secondPreviousM;
    firstPreviousM = firstM;
    secondPreviousM = secondM;
    firstM = firstNextM;
    secondM = secondNextM;
  }
}

/** Returns the height at each step from `startMs` up to and including `endMs`. */
export function predictTideCurve(
  port: Port,
  startMs: number,
  endMs: number,
  stepMs = TIDE_STEP_MS,
): TideCurve {
  const segments: number[][] = [];
  let timeMs = startMs;
  // Each pass covers one UTC date, over which the terms' f and V₀ + u are constant.
  while (timeMs <= endMs) {
    const { epochMs, terms } = computeTideWorking(port, timeMs);
    const lastTimeMs = Math.min(endMs, epochMs + DAY_MS - 1);
    const stepCount = Math.trunc((lastTimeMs - timeMs) / stepMs) + 1;
    const heightsM = Array<number>(stepCount).fill(port.datumM);
    const oscillators = terms.map(term => createOscillator(term, stepMs));
    for (let index = 0; index < oscillators.length; index += 2) {
      accumulatePair(heightsM, oscillators[index], oscillators[index + 1]);
    }
    segments.push(heightsM);
    timeMs += stepCount * stepMs;
  }
  return { startMs, stepMs, heightsM: ([] as number[]).concat(...segments) };
}

export function getCurvePoint({ startMs, stepMs, heightsM }: TideCurve, index: number): TidePoint {
  return { timeMs: startMs + index * stepMs, heightM: getItemAt(heightsM, index) };
}

/** Returns the part of `curve` between the steps nearest to the ends of `range`, with both. */
export function sliceCurve({ startMs, stepMs, heightsM }: TideCurve, range: TimeRange): TideCurve {
  const getStepIndex = (timeMs: number) => Math.max(0, Math.round((timeMs - startMs) / stepMs));
  const firstIndex = getStepIndex(range.startMs);
  return {
    startMs: startMs + firstIndex * stepMs,
    stepMs,
    heightsM: heightsM.slice(firstIndex, getStepIndex(range.endMs) + 1),
  };
}

/** Returns the point at `nowMs`, and a coarse curve from 6 hours before it to 15 hours after. */
export function predictPresentTide(port: Port, nowMs: number) {
  const curve = predictTideCurve(
    port,
    nowMs - PAST_STEP_COUNT * SPARKLINE_STEP_MS,
    nowMs + FUTURE_STEP_COUNT * SPARKLINE_STEP_MS,
    SPARKLINE_STEP_MS,
  );
  return { curve, present: getCurvePoint(curve, PAST_STEP_COUNT) };
}
