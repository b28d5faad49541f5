import { getItemAt } from '../../arrays';
import { getRangeNm, isClosingWithin, predictApproach } from '../geometry';
import { STEP_S } from '../order';
import { predictTrialRangeNm } from '../predictTrialRangeNm';
import { DOUBT_CITATIONS } from '../rules/engagement';
import type { Duty, Ruling } from '../rules/ruling';
import { completeOrders, type Ship } from '../ship';
import { getLeastRangeNm, hasCollided } from '../simulation';
import { createFinding, type Finding } from './finding';
import {
  getSpeedReduction,
  getTurnDeg,
  getTurnSide,
  isResumption,
  type Manoeuvre,
} from './manoeuvres';
import { getManoeuvreSample, type TargetHistory } from './targetHistory';

const SUBSTANTIAL_TURN_DEG = 30;
/** A narrow channel does not admit a large alteration. */
const SUBSTANTIAL_CHANNEL_TURN_DEG = 5;
const SUBSTANTIAL_SPEED_FRACTION = 1 / 3;
/** The least size, as a fraction of a substantial one, that another vessel can notice. */
const MIN_APPARENT_SIZE_RATIO = 0.5;
/** This many alterations, none of them substantial, are the succession of Rule 8(b). */
const MIN_SUCCESSION_COUNT = 3;

const TIMING_CITATIONS: Partial<Record<Duty, string>> = {
  giveWay: 'Rule 16',
  notImpede: 'Rule 8(f)(i)',
  avoid: 'Rule 19(d)',
};

/**
 * Adds the changes of course and speed that own ship carried out, where 1 is substantial. Resuming
 * either counts as 0.
 */
function measureSize({ run }: TargetHistory, manoeuvre: Manoeuvre): number {
  const { own, timeS } = manoeuvre.frame;
  const laterShips = run.frames.slice(timeS / STEP_S).map(frame => frame.own);
  laterShips.push(completeOrders(getItemAt(laterShips, laterShips.length - 1)));
  const findMaximum = (getValue: (ship: Ship) => number) => Math.max(...laterShips.map(getValue));

  const orderedTurnDeg = getTurnSide(run, manoeuvre) ? getTurnDeg(manoeuvre) : 0;
  const turnDeg = Math.min(
    Math.abs(orderedTurnDeg),
    findMaximum(ship => Math.sign(orderedTurnDeg) * (ship.headingDeg - own.headingDeg)),
  );
  const speedReduction = Math.min(
    Math.max(getSpeedReduction(manoeuvre), 0),
    findMaximum(ship => (own.speedKn - ship.speedKn) / own.fullSpeedKn),
  );
  const isInChannel = run.setup.waterway?.kind === 'channel';
  return (
    turnDeg / (isInChannel ? SUBSTANTIAL_CHANNEL_TURN_DEG : SUBSTANTIAL_TURN_DEG) +
    speedReduction / SUBSTANTIAL_SPEED_FRACTION
  );
}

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
  const sizes = manoeuvres.map(manoeuvre => measureSize(history, manoeuvre));
  const size = Math.max(...sizes);
  if (size >= 1) return createFinding('substantial', 'Rule 8(b)');
  if (sizes.filter(stepSize => stepSize > 0).length >= MIN_SUCCESSION_COUNT)
    return createFinding('tooSmall', 'Rule 8(b)');
  const { target } = history.closestSample;
  const isSufficientAlone =
    manoeuvres.length === 1 &&
    target.headingDeg === target.record.courseDeg &&
    gradeDistance(history).verdict === 'pass';
  return createFinding(
    size >= MIN_APPARENT_SIZE_RATIO || isSufficientAlone ? 'modest' : 'tooSmall',
    'Rule 8(b)',
  );
}

/** Omits the manoeuvres that own ship undid while the passing distance was still unsafe. */
function listSustainedManoeuvres(history: TargetHistory, manoeuvres: Manoeuvre[]): Manoeuvre[] {
  const { run, standard } = history;
  const restartIndex = manoeuvres
    .map(manoeuvre => {
      const { own, target } = getManoeuvreSample(history, manoeuvre);
      return (
        own.orderedHeadingDeg === run.setup.own.courseDeg &&
        own.speedSetting === 'full' &&
        isClosingWithin(completeOrders(own), target, standard.minPassingNm)
      );
    })
    .lastIndexOf(true);
  return manoeuvres.slice(Math.max(restartIndex, 0));
}

/** Finds a last manoeuvre that resumed course or speed into an unsafe passing distance. */
function findEarlyResumption(history: TargetHistory): Manoeuvre | undefined {
  const { run, standard, manoeuvres } = history;
  const manoeuvre = manoeuvres.at(-1);
  if (!manoeuvre || !isResumption(run, manoeuvre)) return undefined;
  const { own, target } = getManoeuvreSample(history, manoeuvre);
  const predictRangeNm = (ship: Ship) =>
    predictTrialRangeNm(ship, [completeOrders(target)], run.setup.windFromDeg);
  const isUnsafe =
    predictRangeNm(manoeuvre.orderedOwn) < Math.min(standard.minPassingNm, predictRangeNm(own));
  return isUnsafe ? manoeuvre : undefined;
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
    manoeuvres.find(manoeuvre => measureSize(history, manoeuvre) >= MIN_APPARENT_SIZE_RATIO) ??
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
