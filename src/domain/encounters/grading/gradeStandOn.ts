import { getItemAt } from '../../arrays';
import { getRangeNm, isClosingWithin, predictApproach } from '../geometry';
import { MINUTE_S } from '../order';
import { completeOrders, isTurning } from '../ship';
import { createFinding, type Finding } from './finding';
import { gradeDoubtSignal, hasRequestedOvertaking } from './gradeSignals';
import { getTurnDeg, type Manoeuvre } from './manoeuvres';
import { getManoeuvreSample, type Sample, type TargetHistory } from './targetHistory';

/** A manoeuvre at a smaller TCPA no longer affects the passing. */
const MIN_TCPA_MINUTES = 0.5;

/** Tells whether the give-way vessel has yet to order an action that removes the risk. */
function isRiskUnresolved({ standard }: TargetHistory, { own, target }: Sample): boolean {
  return isClosingWithin(own, completeOrders(target), standard.passingNm);
}

function gradeFirstManoeuvre(history: TargetHistory, manoeuvre: Manoeuvre): Finding {
  const { standard, samples } = history;
  const sample = getManoeuvreSample(history, manoeuvre);
  const { own, target, timeS } = sample;
  const rangeNm = getRangeNm(own, target);
  if (!isRiskUnresolved(history, sample)) {
    const hasRestoredRisk = isRiskUnresolved(history, {
      ...sample,
      own: completeOrders(manoeuvre.orderedOwn),
    });
    // The target's action may not be apparent until its turn is complete.
    return createFinding(
      isTurning(target) && !hasRestoredRisk ? 'actedDuringGiveWay' : 'notStoodOn',
      'Rule 17(a)(i)',
      rangeNm,
    );
  }
  const { tcpaMinutes } = predictApproach(own, target);
  const observedMinutes = (timeS - getItemAt(samples, 0).timeS) / MINUTE_S;
  if (observedMinutes < standard.observationMinutes && tcpaMinutes > standard.earlyMinutes) {
    return createFinding('notStoodOn', 'Rule 17(a)(i)', rangeNm);
  }
  return createFinding(
    tcpaMinutes > standard.standOnMinutes ? 'actedSoon' : 'actedWhenPermitted',
    'Rule 17(a)(ii)',
    rangeNm,
  );
}

/** Rule 17. `hasOtherDuty` is true if own ship had to act for another vessel. */
export function gradeStandOn(history: TargetHistory, hasOtherDuty: boolean): Finding[] {
  const { own, target, timeS } = history.closestSample;
  const manoeuvre = history.manoeuvres.find(candidate => {
    const sample = getManoeuvreSample(history, candidate);
    return predictApproach(sample.own, sample.target).tcpaMinutes > MIN_TCPA_MINUTES;
  });
  if (!manoeuvre) {
    return getRangeNm(own, target) < history.standard.minPassingNm
      ? [createFinding('stoodOnTooLong', 'Rule 17(b)'), gradeDoubtSignal(history.run, timeS)]
      : [createFinding('stoodOn', 'Rule 17(a)(i)')];
  }
  if (hasOtherDuty) return [createFinding('actedForAnother', 'Rule 2(b)')];
  // Slowing down, or moving towards the starboard limit, is a step to permit safe passing.
  if (hasRequestedOvertaking(target) && getTurnDeg(manoeuvre) >= 0)
    return [createFinding('permittedOvertaking', 'Rule 9(e)(i)')];
  const finding = gradeFirstManoeuvre(history, manoeuvre);
  // Acting under Rule 17(a)(ii) presupposes the doubt that Rule 34(d) requires to be signalled.
  const isInDoubt = finding.kind === 'actedWhenPermitted' || finding.kind === 'actedSoon';
  return isInDoubt ? [finding, gradeDoubtSignal(history.run, manoeuvre.frame.timeS)] : [finding];
}
