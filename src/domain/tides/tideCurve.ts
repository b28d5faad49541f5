import { getItemAt } from '../arrays';
import { toRadians } from '../geodesy/angles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { Port } from './port';
import { computeTideWorking, type TideTerm } from './tideWorking';

export const TIDE_STEP_MS = 6 * MINUTE_MS;

const PAST_STEP_COUNT = 60;
const FUTURE_STEP_COUNT = 150;

export interface TidePoint {
  timeMs: number;
  heightM: number;
}

/** The state of x[n + 1] = 2·cos δ·x[n] − x[n − 1], which yields A·cos(θ + n·δ). */
interface Oscillator {
  multiplier: number;
  previousM: number;
  currentM: number;
}

const ZERO_OSCILLATOR: Oscillator = { multiplier: 0, previousM: 0, currentM: 0 };

function createOscillator({
  constituent,
  nodeFactor,
  angleDeg,
  contributionM,
}: TideTerm): Oscillator {
  const stepRad = toRadians((constituent.speedDegPerHr * TIDE_STEP_MS) / HOUR_MS);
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
  heightsM: Float64Array,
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

/** Returns the height at 6-minute steps from `startMs` up to and including `endMs`. */
export function predictTideCurve(port: Port, startMs: number, endMs: number): TidePoint[] {
  const curve: TidePoint[] = [];
  let timeMs = startMs;
  // Each pass covers one UTC date, over which the terms' f and V₀ + u are constant.
  while (timeMs <= endMs) {
    const { epochMs, terms } = computeTideWorking(port, timeMs);
    const lastTimeMs = Math.min(endMs, epochMs + DAY_MS - 1);
    const stepCount = Math.trunc((lastTimeMs - timeMs) / TIDE_STEP_MS) + 1;
    const heightsM = new Float64Array(stepCount).fill(port.datumM);
    const oscillators = terms.map(createOscillator);
    for (let index = 0; index < oscillators.length; index += 2) {
      accumulatePair(heightsM, oscillators[index], oscillators[index + 1]);
    }
    for (const heightM of heightsM) {
      curve.push({ timeMs, heightM });
      timeMs += TIDE_STEP_MS;
    }
  }
  return curve;
}

/** Returns the point at `nowMs`, and the curve from 6 hours before it to 15 hours after. */
export function predictPresentTide(port: Port, nowMs: number) {
  const curve = predictTideCurve(
    port,
    nowMs - PAST_STEP_COUNT * TIDE_STEP_MS,
    nowMs + FUTURE_STEP_COUNT * TIDE_STEP_MS,
  );
  return { curve, present: getItemAt(curve, PAST_STEP_COUNT) };
}
