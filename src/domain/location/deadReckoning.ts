import { z } from 'zod';
import { normalizeBearing } from '../geodesy/angles';
import { computeBearingDeg, computeDistanceNm } from '../geodesy/greatCircle';
import { positionSchema } from '../geodesy/position';
import { computeRhumbDestination } from '../geodesy/rhumbLine';
import { DAY_MS, HOUR_MS } from '../time';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import type { Fix } from './fix';
import { observedFixSchema } from './observedFixSchema';

/** The allowance for unknown set and leeway. */
const DRIFT_ALLOWANCE_KN = 1;
/** The allowance for errors of steering and of the log: about 3°, or 5% of the run. */
const RUN_ERROR_FRACTION = 0.05;
/** A fix agrees with the DR within twice the DR's uncertainty, plus this. */
const AGREEMENT_MARGIN_NM = 0.5;
/** Past this age, the DR gives way to any trusted fix. */
const MAX_RECKONING_AGE_MS = DAY_MS;

/** A tenth of a minute, the precision to which a position is usually typed. */
export const TYPED_FIX_ACCURACY_M = NAUTICAL_MILE_M / 10;

export const motionSchema = z.object({
  courseDeg: z.number().min(0).max(360),
  speedKn: z.number().min(0),
});

export const reckoningSchema = z.object({
  fix: observedFixSchema.omit({ sogKn: true, cogDeg: true }),
  /** The fix, or the DR position at the latest change of `motion`. */
  legStart: positionSchema.extend({ timeMs: z.number(), accuracyM: z.number().min(0) }),
  motion: motionSchema,
  /** True if a receiver had a fix when this began, so the user chose the DR over that fix. */
  isOverride: z.boolean(),
});

/** How far out the DR was when a fix was observed. */
export const reckoningErrorSchema = z.object({
  timeMs: z.number(),
  /** The time since the fix from which the DR ran. */
  elapsedMs: z.number(),
  /** From the DR position to the fix. */
  bearingDeg: z.number(),
  distanceNm: z.number(),
});

export type Motion = z.infer<typeof motionSchema>;
export type Reckoning = z.infer<typeof reckoningSchema>;
export type ReckoningFix = Reckoning['fix'];
export type ReckoningError = z.infer<typeof reckoningErrorSchema>;

export function createReckoning(fix: ReckoningFix, motion: Motion, isOverride: boolean): Reckoning {
  const { lat, lon, timeMs, accuracyM, origin } = fix;
  const legStart = { lat, lon, timeMs, accuracyM };
  return { fix: { ...legStart, origin }, legStart, motion, isOverride };
}

/** Returns how much a run of `elapsedMs` adds to the radius of a position's uncertainty. */
export function computeRunUncertaintyNm(speedKn: number, elapsedMs: number): number {
  return ((DRIFT_ALLOWANCE_KN + RUN_ERROR_FRACTION * speedKn) * elapsedMs) / HOUR_MS;
}

/** Returns the DR position at `timeMs`. Its `accuracyM` is the radius of its uncertainty. */
export function computeReckonedFix({ legStart, motion }: Reckoning, timeMs: number): Fix {
  const elapsedMs = Math.max(0, timeMs - legStart.timeMs);
  const runNm = motion.speedKn * (elapsedMs / HOUR_MS);
  const growthNm = computeRunUncertaintyNm(motion.speedKn, elapsedMs);
  return {
    ...computeRhumbDestination(legStart, motion.courseDeg, runNm),
    accuracyM: legStart.accuracyM + growthNm * NAUTICAL_MILE_M,
    sogKn: motion.speedKn,
    cogDeg: motion.speedKn > 0 ? normalizeBearing(motion.courseDeg) : null,
    timeMs,
  };
}

/** Applies `motion` from `timeMs` on, and keeps the run and the uncertainty up to then. */
export function alterMotion(reckoning: Reckoning, motion: Motion, timeMs: number): Reckoning {
  const { lat, lon, accuracyM } = computeReckonedFix(reckoning, timeMs);
  return { ...reckoning, legStart: { lat, lon, accuracyM, timeMs }, motion };
}

export function measureReckoningError(
  reckoning: Reckoning,
  fix: Pick<Fix, 'lat' | 'lon' | 'timeMs'>,
): ReckoningError {
  const reckonedFix = computeReckonedFix(reckoning, fix.timeMs);
  const distanceNm = computeDistanceNm(reckonedFix, fix);
  return {
    timeMs: fix.timeMs,
    elapsedMs: fix.timeMs - reckoning.fix.timeMs,
    bearingDeg: distanceNm > 0 ? computeBearingDeg(reckonedFix, fix) : 0,
    distanceNm,
  };
}

/**
 * Tells whether a receiver's `fix` ends `reckoning` without the user's decision. A fix far from the
 * DR does not, because spoofing often follows jamming.
 */
export function isReckoningSuperseded(reckoning: Reckoning, fix: Fix): boolean {
  const { elapsedMs, distanceNm } = measureReckoningError(reckoning, fix);
  if (elapsedMs > MAX_RECKONING_AGE_MS) return true;
  const uncertaintyNm = computeReckonedFix(reckoning, fix.timeMs).accuracyM / NAUTICAL_MILE_M;
  return !reckoning.isOverride && distanceNm <= 2 * uncertaintyNm + AGREEMENT_MARGIN_NM;
}
