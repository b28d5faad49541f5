import { getItemAt } from '../../arrays';
import { BEAM_DEG } from '../../geodesy/angles';
import { getRangeNm, getRelativeBearingDeg } from '../geometry';
import { NOMINAL_LIMITS } from '../rules/classifyEncounter';
import type { Ruling } from '../rules/ruling';
import { createFinding, type Finding } from './finding';
import { getTurnSide, type Side } from './manoeuvres';
import { computeSize } from './manoeuvreSize';
import {
  findBowCrossingNm,
  getManoeuvreSample,
  resolveOwnOffset,
  type Sample,
  type TargetHistory,
} from './targetHistory';

/** A bearing within this angle of a limit of Rule 19(d) is not held against the cadet. */
const DOUBT_DEG = 5;
/** For a target broader on the bow than this, a turn to port leads away from its track. */
const BROAD_BEARING_DEG = 60;
/** A smaller turn is no alteration under Rule 14(a), however much speed is also taken off. */
const MIN_HEAD_ON_TURN_SIZE = 1 / 3;

function hasTurnedTo({ run, avoidingManoeuvres }: TargetHistory, side: Side): boolean {
  return avoidingManoeuvres.some(manoeuvre => getTurnSide(run, manoeuvre) === side);
}

interface BarredTurn {
  side: Side;
  finding: Finding;
}

/** Returns the turn that Rule 19(d) says to avoid for this target. */
export function findBarredTurn({ own, target }: Sample): BarredTurn | undefined {
  const bearingDeg = getRelativeBearingDeg(own, target);
  // Just forward of the starboard beam, (d)(i) and (d)(ii) could each be read as applying.
  if (bearingDeg > BEAM_DEG - 2 * DOUBT_DEG && bearingDeg < BEAM_DEG) return undefined;
  if (Math.abs(bearingDeg) < BEAM_DEG) {
    const isOvertaken =
      target.speedKn > 0 &&
      Math.abs(getRelativeBearingDeg(target, own)) > NOMINAL_LIMITS.overtakingDeg - DOUBT_DEG;
    return isOvertaken
      ? undefined
      : { side: 'port', finding: createFinding('portForVesselAhead', 'Rule 19(d)(i)') };
  }
  if (Math.abs(bearingDeg) > 180 - DOUBT_DEG) return undefined;
  return {
    side: bearingDeg > 0 ? 'starboard' : 'port',
    finding: createFinding('towardsVesselAbaft', 'Rule 19(d)(ii)'),
  };
}

/** Rule 19(d) applies "so far as possible", so it yields if `areBothSidesBarred`. */
export function gradeFogSide(history: TargetHistory, areBothSidesBarred: boolean): Finding[] {
  if (!hasTurnedTo(history, 'port') && !hasTurnedTo(history, 'starboard')) return [];
  if (history.closestSample.target.record.isHiddenFromRadar)
    return [createFinding('blindTurn', 'Rule 7(c)')];
  const [barredTurn] = history.avoidingManoeuvres.flatMap(manoeuvre => {
    const turn = findBarredTurn(getManoeuvreSample(history, manoeuvre));
    return turn && turn.side === getTurnSide(history.run, manoeuvre) ? turn : [];
  });
  if (!barredTurn) return [createFinding('noBarredTurn', 'Rule 19(d)')];
  return [areBothSidesBarred ? createFinding('bothSidesBarred', 'Rule 19(d)') : barredTurn.finding];
}

function gradeHeadOnSide(history: TargetHistory): Finding {
  const { run, manoeuvres, closestSample } = history;
  const firstSide = manoeuvres.map(manoeuvre => getTurnSide(run, manoeuvre)).find(Boolean);
  const turnDeg =
    Math.max(...manoeuvres.map(({ orderedOwn }) => orderedOwn.orderedHeadingDeg)) -
    run.setup.own.courseDeg;
  const isLawful =
    firstSide === 'starboard' &&
    computeSize(run.setup, turnDeg, 0) >= MIN_HEAD_ON_TURN_SIZE &&
    !hasTurnedTo(history, 'port') &&
    resolveOwnOffset(closestSample).starboardNm < 0;
  return createFinding(isLawful ? 'turnedToStarboard' : 'notToStarboard', 'Rule 14(a)');
}

/** Rule 15 does not forbid a turn to port, only crossing ahead. */
function gradeCrossingSide(history: TargetHistory): Finding {
  if (findBowCrossingNm(history) !== undefined) return createFinding('crossedAhead', 'Rule 15');
  const { own, target } = getItemAt(history.samples, 0);
  const isRisky =
    hasTurnedTo(history, 'port') && getRelativeBearingDeg(own, target) < BROAD_BEARING_DEG;
  return isRisky
    ? createFinding('riskyPortTurn', 'Rule 8(a)')
    : createFinding('notCrossedAhead', 'Rule 15');
}

/** Rule 17(c) binds a stand-on vessel. One that must not impede has only to allow for the other. */
function gradeTurnForPortVessel(history: TargetHistory, { duty }: Ruling): Finding {
  const citation = duty === 'standOn' ? 'Rule 17(c)' : 'Rule 8(f)(ii)';
  if (!hasTurnedTo(history, 'port')) return createFinding('noBarredTurn', citation);
  return createFinding(duty === 'standOn' ? 'portForPortVessel' : 'riskyPortTurn', citation);
}

/** Tells whether own ship started clear of the target's track and crossed it close ahead. */
function hasCutAcross(history: TargetHistory): boolean {
  const { passingNm, earlyMinutes } = history.standard;
  const firstSample = getItemAt(history.samples, 0);
  if (Math.abs(resolveOwnOffset(firstSample).starboardNm) < passingNm) return false;
  return (
    (findBowCrossingNm(history) ?? Infinity) < (firstSample.target.speedKn * earlyMinutes) / 60
  );
}

/** Grades the direction of own ship's action towards a vessel in sight. */
export function gradeSide(history: TargetHistory, ruling: Ruling): Finding[] {
  if (ruling.situation === 'headOn') return [gradeHeadOnSide(history)];
  if (history.avoidingManoeuvres.length === 0) return [];
  if (ruling.situation === 'crossingFromStarboard') return [gradeCrossingSide(history)];
  if (ruling.duty === 'notImpede' && hasCutAcross(history)) {
    const { own, target } = history.closestSample;
    const hasLeftSeaRoom =
      !target.isChannelBound && getRangeNm(own, target) >= history.standard.passingNm;
    return [createFinding(hasLeftSeaRoom ? 'crossedClearAhead' : 'crossedAhead', ruling.citation)];
  }
  if (ruling.situation === 'crossingFromPort') return [gradeTurnForPortVessel(history, ruling)];
  return [
    createFinding('eitherSide', ruling.duty === 'standOn' ? 'Rule 17(a)(ii)' : ruling.citation),
  ];
}
