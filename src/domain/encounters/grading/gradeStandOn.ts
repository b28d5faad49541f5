import { getItemAt } from '../../arrays';
import { getRangeNm, isClosingWithin, predictApproach } from '../geometry';
import { listSignalOrders, MINUTE_S } from '../order';
import { completeOrders } from '../ship';
import { createFinding, type Finding } from './finding';
import type { Manoeuvre } from './manoeuvres';
import { getManoeuvreSample, type Sample, type TargetHistory } from './targetHistory';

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
    return createFinding(
      hasRestoredRisk ? 'notStoodOn' : 'actedAfterGiveWay',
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

function gradeDoubtSignal({ run, closestSample }: TargetHistory): Finding {
  const hasSignalled = listSignalOrders(run.orders, ['doubt']).some(
    order => order.timeS <= closestSample.timeS + MINUTE_S,
  );
  return createFinding(hasSignalled ? 'doubtSignalled' : 'doubtNotSignalled', 'Rule 34(d)');
}

/** Rule 17. `hasOtherDuty` is true if own ship had to act for another vessel. */
export function gradeStandOn(history: TargetHistory, hasOtherDuty: boolean): Finding[] {
  const [manoeuvre] = history.manoeuvres;
  if (!manoeuvre) {
    const { own, target } = history.closestSample;
    return getRangeNm(own, target) < history.standard.minPassingNm
      ? [createFinding('stoodOnTooLong', 'Rule 17(b)'), gradeDoubtSignal(history)]
      : [createFinding('stoodOn', 'Rule 17(a)(i)')];
  }
  if (hasOtherDuty) return [createFinding('actedForAnother', 'Rule 2(b)')];
  const finding = gradeFirstManoeuvre(history, manoeuvre);
  // Acting under Rule 17(a)(ii) presupposes the doubt that Rule 34(d) requires her to signal.
  const isInDoubt = finding.kind === 'actedWhenPermitted' || finding.kind === 'actedSoon';
  return isInDoubt ? [finding, gradeDoubtSignal(history)] : [finding];
}
