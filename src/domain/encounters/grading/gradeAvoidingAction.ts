import { getRangeNm, isClosingWithin, isForwardOfBeam, predictApproach } from '../geometry';
import { SPEED_FRACTIONS, STEP_S } from '../order';
import { isAudible } from '../perception';
import type { Duty } from '../rules/ruling';
import { completeOrders } from '../ship';
import { getLeastRangeNm, hasCollided } from '../simulation';
import { FOG_SIGNAL_INTERVAL_S } from '../targetBehaviour';
import { createFinding, type Finding } from './finding';
import { getTurnDeg, getTurnSide, type Manoeuvre } from './manoeuvres';
import { getManoeuvreSample, type TargetHistory } from './targetHistory';

const SUBSTANTIAL_TURN_DEG = 30;
/** A narrow channel does not admit a large alteration. */
const SUBSTANTIAL_CHANNEL_TURN_DEG = 5;
const SUBSTANTIAL_SPEED_FRACTION = 1 / 3;
/** The least size, as a fraction of a substantial one, that another vessel can notice. */
const MIN_APPARENT_SIZE_RATIO = 0.5;

const TIMING_CITATIONS: Partial<Record<Duty, string>> = {
  giveWay: 'Rule 16',
  notImpede: 'Rule 8(f)(i)',
  avoid: 'Rule 19(d)',
};

/** Adds the changes of course and speed, where 1 is substantial. Resuming either counts as 0. */
function measureSize({ run }: TargetHistory, manoeuvre: Manoeuvre): number {
  const { frame, orderedOwn } = manoeuvre;
  const isInChannel = run.setup.waterway?.kind === 'channel';
  const turnDeg = getTurnSide(run, manoeuvre) ? Math.abs(getTurnDeg(manoeuvre)) : 0;
  const speedReduction =
    SPEED_FRACTIONS[frame.own.speedSetting] - SPEED_FRACTIONS[orderedOwn.speedSetting];
  return (
    turnDeg / (isInChannel ? SUBSTANTIAL_CHANNEL_TURN_DEG : SUBSTANTIAL_TURN_DEG) +
    Math.max(speedReduction, 0) / SUBSTANTIAL_SPEED_FRACTION
  );
}

function gradeTiming(history: TargetHistory, manoeuvre: Manoeuvre, citation: string): Finding {
  const { earlyMinutes, lateMinutes } = history.standard;
  const { own, target } = getManoeuvreSample(history, manoeuvre);
  const { tcpaMinutes } = predictApproach(own, target);
  const rangeNm = getRangeNm(own, target);
  if (tcpaMinutes >= earlyMinutes) return createFinding('early', citation, rangeNm);
  return createFinding(tcpaMinutes >= lateMinutes ? 'ratherLate' : 'late', citation, rangeNm);
}

function gradeSize(history: TargetHistory, manoeuvres: Manoeuvre[]): Finding {
  const size = Math.max(...manoeuvres.map(manoeuvre => measureSize(history, manoeuvre)));
  if (size >= 1) return createFinding('substantial', 'Rule 8(b)');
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

/** Grades whether a vessel that had to act did so early and substantially. */
export function gradeAvoidingAction(history: TargetHistory, duty: Duty): Finding[] {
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

export function gradeDistance({
  closestSample: { own, target },
  standard,
}: TargetHistory): Finding {
  const citation = target.engagement ? 'Rule 8(d)' : 'Rule 8(c)';
  const rangeNm = getLeastRangeNm(own, target);
  if (hasCollided(own, target)) return createFinding('collision', citation);
  if (rangeNm < (target.record.minPassingNm ?? standard.minPassingNm)) {
    return createFinding('unsafeDistance', citation, rangeNm);
  }
  return createFinding(
    rangeNm < standard.passingNm ? 'smallDistance' : 'safeDistance',
    citation,
    rangeNm,
  );
}

/** Rule 19(e): a fog signal forward of the beam, with a risk of collision, requires steerage way. */
export function gradeFogSpeed({ samples, closestSample, standard }: TargetHistory): Finding[] {
  const firstAudibleSample = samples.find(
    ({ own, target }) =>
      isAudible(own, target) &&
      isForwardOfBeam(own, target) &&
      isClosingWithin(own, target, standard.minPassingNm),
  );
  if (!firstAudibleSample) return [];
  // An order first shows in the sample after its time.
  const deadlineS = firstAudibleSample.timeS + FOG_SIGNAL_INTERVAL_S + STEP_S;
  const { own } =
    samples.find(({ timeS }) => timeS === deadlineS && timeS < closestSample.timeS) ??
    closestSample;
  const hasSlowed = SPEED_FRACTIONS[own.speedSetting] <= SPEED_FRACTIONS.deadSlow;
  return [createFinding(hasSlowed ? 'slowed' : 'notSlowed', 'Rule 19(e)')];
}
