import { getRangeNm, predictApproach } from './geometry';
import { STEP_S } from './order';
import { isTurning, type Ship } from './ship';
import { moveShip } from './shipMotion';
import { getLeastRangeNm } from './simulation';

/**
 * A radar's trial manoeuvre: the least range to any of `targets` if `own` carries out its orders
 * and each target holds its present heading.
 */
export function predictTrialRangeNm(
  own: Ship,
  targets: readonly Ship[],
  windFromDeg: number | undefined,
): number {
  let movedOwn = own;
  let movedTargets = targets.map(target => ({ ...target, orderedHeadingDeg: target.headingDeg }));
  let leastRangeNm = Infinity;
  let isSteady = false;
  while (!isSteady) {
    for (const target of movedTargets)
      leastRangeNm = Math.min(leastRangeNm, getLeastRangeNm(movedOwn, target));
    const nextOwn = moveShip(movedOwn, STEP_S, windFromDeg);
    isSteady = !isTurning(nextOwn) && nextOwn.speedKn === movedOwn.speedKn;
    movedOwn = nextOwn;
    movedTargets = movedTargets.map(target => moveShip(target, STEP_S, windFromDeg));
  }
  const finalRangesNm = movedTargets.map(target => {
    const { cpaNm, tcpaMinutes } = predictApproach(movedOwn, target);
    return tcpaMinutes > 0 ? cpaNm : getRangeNm(movedOwn, target);
  });
  return Math.min(leastRangeNm, ...finalRangesNm);
}
