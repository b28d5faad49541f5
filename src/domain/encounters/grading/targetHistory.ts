import { getItemAt } from '../../arrays';
import { getOffsetNm, getRelativeVelocityKn } from '../geometry';
import { STEP_S } from '../order';
import { isTurning, type Ship } from '../ship';
import { getLeastRangeNm, type Run } from '../simulation';
import { STANDARDS, type Standard } from '../standards';
import type { Target } from '../targetBehaviour';
import { resolveOffset } from '../waterway';
import { isManoeuvreForTarget, type Manoeuvre } from './manoeuvres';

const MAX_PREDICTION_HOURS = 1;

export interface Sample {
  timeS: number;
  own: Ship;
  target: Target;
}

/** A run as it concerns one target. */
export interface TargetHistory {
  run: Run;
  standard: Standard;
  /** From when a risk of collision began, or from the start if none did. */
  samples: Sample[];
  closestSample: Sample;
  /** Own ship's manoeuvres from the first sample until the closest approach. */
  manoeuvres: Manoeuvre[];
  /** The manoeuvres made while the target was a risk. */
  avoidingManoeuvres: Manoeuvre[];
}

export function buildTargetHistory(
  run: Run,
  allManoeuvres: Manoeuvre[],
  targetIndex: number,
): TargetHistory {
  const allSamples = run.frames.map(({ timeS, own, targets }) => ({
    timeS,
    own,
    target: getItemAt(targets, targetIndex),
  }));
  const startTimeS = allSamples.at(-1)?.target.engagement?.startTimeS ?? 0;
  const samples = allSamples.slice(startTimeS / STEP_S);
  const rangesNm = samples.map(({ own, target }) => getLeastRangeNm(own, target));
  const closestSample = getItemAt(samples, rangesNm.indexOf(Math.min(...rangesNm)));
  const manoeuvres = allManoeuvres.filter(
    ({ frame }) => frame.timeS >= startTimeS && frame.timeS <= closestSample.timeS,
  );
  return {
    run,
    standard: STANDARDS[run.setup.standard],
    samples,
    closestSample,
    manoeuvres,
    avoidingManoeuvres: manoeuvres.filter(manoeuvre =>
      isManoeuvreForTarget(run, manoeuvre, targetIndex),
    ),
  };
}

export function getManoeuvreSample({ samples }: TargetHistory, { frame }: Manoeuvre): Sample {
  return getItemAt(samples, (frame.timeS - getItemAt(samples, 0).timeS) / STEP_S);
}

/** Returns own ship's offset from the target, along and across the target's heading. */
export function resolveOwnOffset({ own, target }: Sample) {
  return resolveOffset(getOffsetNm(target, own), target.headingDeg);
}

function predictBowCrossingNm(sample: Sample): number | undefined {
  const { own, target } = sample;
  const { aheadNm, starboardNm } = resolveOwnOffset(sample);
  const hourlyRun = resolveOffset(getRelativeVelocityKn(target, own), target.headingDeg);
  if (starboardNm * hourlyRun.starboardNm >= 0) return undefined;
  const durationHours = -starboardNm / hourlyRun.starboardNm;
  const crossingNm = aheadNm + hourlyRun.aheadNm * durationHours;
  return crossingNm > 0 && durationHours <= MAX_PREDICTION_HOURS ? crossingNm : undefined;
}

/** Returns how far ahead own ship crossed the target's course, or will on the last orders. */
export function findBowCrossingNm({ samples }: TargetHistory): number | undefined {
  const offsets = samples.map(resolveOwnOffset);
  const crossing = offsets.slice(1).find(
    ({ aheadNm, starboardNm }, index) =>
      aheadNm > 0 &&
      starboardNm * getItemAt(offsets, index).starboardNm <= 0 &&
      // The target's own turn can sweep its bow past own ship.
      !isTurning(getItemAt(samples, index).target),
  );
  return crossing?.aheadNm ?? predictBowCrossingNm(getItemAt(samples, samples.length - 1));
}
