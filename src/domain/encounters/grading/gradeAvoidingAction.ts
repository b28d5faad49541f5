import { getRangeNm, isClosingWithin, predictApproach } from '../geometry';
import { predictTrialRangeNm } from '../predictTrialRangeNm';
import { DOUBT_CITATIONS } from '../rules/engagement';
import type { Duty, Ruling } from '../rules/ruling';
import { completeOrders, type Ship } from '../ship';
import { getLeastRangeNm, hasCollided, type Run } from '../simulation';
import { createFinding, type Finding } from './finding';
import { isResumption, type Manoeuvre } from './manoeuvres';
import { measureDeviation, measureSize } from './manoeuvreSize';
import { getManoeuvreSample, type TargetHistory } from './targetHistory';

/** The least size, as a fraction of a substantial one, that another vessel can notice. */
const MIN_APPARENT_SIZE_RATIO = 0.5;
/** This many alterations before any substantial one are the succession of Rule 8(b). */
const MIN_SUCCESSION_COUNT = 3;

const TIMING_CITATIONS: Partial<Record<Duty, string>> = {
  giveWay: 'Rule 16',
  notImpede: 'Rule 8(f)(i)',
  avoid: 'Rule 19(d)',
};

function gradeTiming(history: TargetHistory, manoeuvre: Manoeuvre, citation: string): Finding {
  const { earlyMinutes, lateMinutes } = history.standard;
  const { own, target, timeS } = getManoeuvreSample(history, manoeuvre);
  const { tcpaMinutes } = predictApproach(own, target);
  const occurrence = { timeS, rangeNm: getRangeNm(own, target) };
  if (tcpaMinutes >= earlyMinutes) return createFinding('early', citation, occurrence);
  return createFinding(tcpaMinutes >= lateMinutes ? 'ratherLate' : 'late', citation, occurrence);
}

/** Rule 8(b) applies to any action to avoid collision, including a stand-on vessel's. */
export function gradeSize(history: TargetHistory, manoeuvres: Manoeuvre[]): Finding {
  const sizes = manoeuvres.map(manoeuvre => measureSize(history.run, manoeuvre));
  const substantialIndex = sizes.findIndex(size => size >= 1);
  const smallSizes = substantialIndex < 0 ? sizes : sizes.slice(0, substantialIndex);
  if (smallSizes.filter(size => size > 0).length >= MIN_SUCCESSION_COUNT)
    return createFinding('tooSmall', 'Rule 8(b)');
  if (substantialIndex >= 0) return createFinding('substantial', 'Rule 8(b)');
  const { target } = history.closestSample;
  const isSufficientAlone =
    manoeuvres.length === 1 &&
    target.headingDeg === target.record.courseDeg &&
    gradeDistance(history).verdict === 'pass';
  return createFinding(
    Math.max(...sizes) >= MIN_APPARENT_SIZE_RATIO || isSufficientAlone ? 'modest' : 'tooSmall',
    'Rule 8(b)',
  );
}

/** Returns the index of the last of `manoeuvres` that is not a resumption, or -1. */
function findLastActionIndex(run: Run, manoeuvres: Manoeuvre[]): number {
  return manoeuvres.map(manoeuvre => isResumption(run, manoeuvre)).lastIndexOf(false);
}

/** Omits the manoeuvres that own ship undid, into an unsafe passing distance, before acting again. */
export function listSustainedManoeuvres(
  history: TargetHistory,
  manoeuvres: Manoeuvre[],
): Manoeuvre[] {
  const { run, standard } = history;
  const undoIndex = manoeuvres
    .map(manoeuvre => {
      const { orderedOwn } = manoeuvre;
      const { own, target } = getManoeuvreSample(history, manoeuvre);
      return (
        measureDeviation(run.setup, orderedOwn) < measureDeviation(run.setup, own) &&
        isClosingWithin(completeOrders(orderedOwn), completeOrders(target), standard.minPassingNm)
      );
    })
    .slice(0, Math.max(findLastActionIndex(run, manoeuvres), 0))
    .lastIndexOf(true);
  return manoeuvres.slice(undoIndex + 1);
}

/** Finds a resumption of course or speed, after the last action, into an unsafe passing distance. */
function findEarlyResumption(history: TargetHistory): Manoeuvre | undefined {
  const { run, standard, manoeuvres } = history;
  return manoeuvres.slice(findLastActionIndex(run, manoeuvres) + 1).find(manoeuvre => {
    const { own, target } = getManoeuvreSample(history, manoeuvre);
    const predictRangeNm = (ship: Ship) =>
      predictTrialRangeNm(ship, [completeOrders(target)], run.setup.windFromDeg);
    return (
      predictRangeNm(manoeuvre.orderedOwn) < Math.min(standard.minPassingNm, predictRangeNm(own))
    );
  });
}

function gradeTimingAndSize(history: TargetHistory, duty: Duty): [Finding, ...Finding[]] {
  const citation = TIMING_CITATIONS[duty] ?? 'Rule 8(a)';
  // Head-on, own ship's alteration is due even after the other's has removed the risk.
  const manoeuvres = listSustainedManoeuvres(
    history,
    duty === 'bothAlter' || history.avoidingManoeuvres.length === 0
      ? history.manoeuvres
      : history.avoidingManoeuvres,
  );
  // A token alteration does not make a later, real one early.
  const timedManoeuvre =
    manoeuvres.find(manoeuvre => measureSize(history.run, manoeuvre) >= MIN_APPARENT_SIZE_RATIO) ??
    manoeuvres[0];
  if (!timedManoeuvre) return [createFinding('noAction', citation)];
  return [gradeTiming(history, timedManoeuvre, citation), gradeSize(history, manoeuvres)];
}

/** Grades whether a vessel that had to act did so early, substantially and until it was clear. */
export function gradeAvoidingAction(
  history: TargetHistory,
  { duty, situation }: Ruling,
): Finding[] {
  const findings = gradeTimingAndSize(history, duty);
  const [timing] = findings;
  const doubtCitation = DOUBT_CITATIONS[situation];
  const alternativeDuty = history.closestSample.target.engagement?.alternativeRuling?.duty;
  if (doubtCitation && alternativeDuty === 'standOn' && timing.kind !== 'early')
    findings.push(createFinding('stoodOnInDoubt', doubtCitation, timing));
  const resumption = findEarlyResumption(history);
  if (resumption) {
    const citation = situation === 'overtaking' ? 'Rule 13(d)' : 'Rule 8(d)';
    findings.push(createFinding('actionUndone', citation, resumption.frame));
  }
  return findings;
}

export function gradeDistance({
  closestSample: { own, target, timeS },
  standard,
}: TargetHistory): Finding {
  const citation = target.engagement ? 'Rule 8(d)' : 'Rule 8(c)';
  const rangeNm = getLeastRangeNm(own, target);
  if (hasCollided(own, target)) return createFinding('collision', citation, { timeS });
  if (rangeNm < (target.record.minPassingNm ?? standard.minPassingNm)) {
    return createFinding('unsafeDistance', citation, { timeS, rangeNm });
  }
  const kind = rangeNm < standard.passingNm ? 'smallDistance' : 'safeDistance';
  return createFinding(kind, citation, { timeS, rangeNm });
}
