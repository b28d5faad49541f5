import { getItemAt } from '../arrays';
import { predictApproach } from './geometry';
import { STEP_S } from './order';
import { isTurning, type Ship } from './ship';
import { moveShip } from './shipMotion';
import { getLeastRangeNm } from './simulation';

/**
 * A radar's trial manoeuvre: both ships at each step until `own` has carried out its orders, if
 * `target` holds its present heading.
 */
export function predictTrialSteps(own: Ship, target: Ship, windFromDeg: number | undefined) {
  let step = { own, target: { ...target, orderedHeadingDeg: target.headingDeg } };
  const steps = [step];
  let isSteady = false;
  while (!isSteady) {
    const nextOwn = moveShip(step.own, STEP_S, windFromDeg);
    isSteady = !isTurning(nextOwn) && nextOwn.speedKn === step.own.speedKn;
    step = { own: nextOwn, target: moveShip(step.target, STEP_S, windFromDeg) };
    steps.push(step);
  }
  return steps;
}

export type TrialSteps = ReturnType<typeof predictTrialSteps>;

/** Returns the least range during a trial manoeuvre or after it. */
export function getTrialRangeNm(steps: TrialSteps): number {
  const lastStep = getItemAt(steps, steps.length - 1);
  const { cpaNm, tcpaMinutes } = predictApproach(lastStep.own, lastStep.target);
  return Math.min(
    ...steps.map(step => getLeastRangeNm(step.own, step.target)),
    tcpaMinutes > 0 ? cpaNm : Infinity,
  );
}

/** Returns the least range to any of `targets`. */
export function predictTrialRangeNm(
  own: Ship,
  targets: readonly Ship[],
  windFromDeg: number | undefined,
): number {
  return Math.min(
    ...targets.map(target => getTrialRangeNm(predictTrialSteps(own, target, windFromDeg))),
  );
}
