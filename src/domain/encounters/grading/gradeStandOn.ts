import { getItemAt } from '../../arrays';
import { getRangeNm, isClosingWithin, predictApproach } from '../geometry';
import { MINUTE_S } from '../order';
import { completeOrders, isTurning } from '../ship';
import { createFinding, type Finding } from './finding';
import { gradeSize, listSustainedManoeuvres } from './gradeAvoidingAction';
import { gradeDoubtSignal, hasRequestedOvertaking } from './gradeSignals';
import { getTurnSide, isResumption, type Manoeuvre } from './manoeuvres';
import { getManoeuvreSample, type Sample, type TargetHistory } from './targetHistory';

/** A manoeuvre at a smaller TCPA no longer affects the passing. */
const MIN_TCPA_MINUTES = 0.5;

/** Tells whether the give-way vessel has yet to order an action that removes the risk. */
function isRiskUnresolved({ standard }: TargetHistory, { own, target }: Sample): boolean {
  return isClosingWithin(own, completeOrders(target), standard.passingNm);
}

function gradeManoeuvre(history: TargetHistory, manoeuvre: Manoeuvre): Finding {
  const { standard, samples } = history;
  const sample = getManoeuvreSample(history, manoeuvre);
  const { own, target, timeS } = sample;
  const occurrence = { timeS, rangeNm: getRangeNm(own, target) };
  if (!isRiskUnresolved(history, sample)) {
    const hasRestoredRisk = isRiskUnresolved(history, {
      ...sample,
      own: completeOrders(manoeuvre.orderedOwn),
    });
    // The target's action may not be apparent until its turn is complete.
    return createFinding(
      isTurning(target) && !hasRestoredRisk ? 'actedDuringGiveWay' : 'notStoodOn',
      'Rule 17(a)(i)',
      occurrence,
    );
  }
  const { tcpaMinutes } = predictApproach(own, target);
  const observedMinutes = (timeS - getItemAt(samples, 0).timeS) / MINUTE_S;
  if (observedMinutes < standard.observationMinutes && tcpaMinutes > standard.earlyMinutes) {
    return createFinding('notStoodOn', 'Rule 17(a)(i)', occurrence);
  }
  return createFinding(
    tcpaMinutes > standard.standOnMinutes ? 'actedSoon' : 'actedWhenPermitted',
    'Rule 17(a)(ii)',
    occurrence,
  );
}

/** Rule 17. `hasOtherDuty` is true if own ship had to act for another vessel. */
export function gradeStandOn(history: TargetHistory, hasOtherDuty: boolean): Finding[] {
  const { run, closestSample, standard } = history;
  const { own, target, timeS } = closestSample;
  const manoeuvres = history.manoeuvres.filter(manoeuvre => {
    const sample = getManoeuvreSample(history, manoeuvre);
    return predictApproach(sample.own, sample.target).tcpaMinutes > MIN_TCPA_MINUTES;
  });
  const inaction =
    getRangeNm(own, target) < standard.minPassingNm
      ? createFinding('stoodOnTooLong', 'Rule 17(b)', closestSample)
      : undefined;
  if (manoeuvres.length === 0) {
    return inaction
      ? [inaction, gradeDoubtSignal(run, timeS)]
      : [createFinding('stoodOn', 'Rule 17(a)(i)')];
  }
  if (hasOtherDuty) return [createFinding('actedForAnother', 'Rule 2(b)')];

  // Slowing down, or moving towards the starboard limit, is a step to permit safe passing.
  const [firstManoeuvre, ...laterManoeuvres] = manoeuvres.filter(
    manoeuvre => !hasRequestedOvertaking(target) || getTurnSide(run, manoeuvre) === 'port',
  );
  if (!firstManoeuvre) return [createFinding('permittedOvertaking', 'Rule 9(e)(i)')];
  const finding = gradeManoeuvre(history, firstManoeuvre);
  if (finding.kind === 'notStoodOn') return [finding];
  if (finding.kind === 'actedDuringGiveWay') {
    const laterFailure = laterManoeuvres
      .filter(manoeuvre => !isResumption(run, manoeuvre))
      .map(manoeuvre => gradeManoeuvre(history, manoeuvre))
      .find(({ verdict }) => verdict === 'fail');
    return [laterFailure ?? finding];
  }

  const sample = getManoeuvreSample(history, firstManoeuvre);
  const isLate = predictApproach(sample.own, sample.target).tcpaMinutes < standard.lateMinutes;
  return [
    inaction && isLate ? inaction : finding,
    gradeSize(history, listSustainedManoeuvres(history, manoeuvres)),
    // Acting under Rule 17(a)(ii) presupposes the doubt that Rule 34(d) requires to be signalled.
    gradeDoubtSignal(run, sample.timeS),
  ];
}
