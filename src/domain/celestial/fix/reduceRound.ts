import { getItemAt } from '../../arrays';
import { ARCMIN_PER_DEGREE } from '../../geodesy/angles';
import type { Position } from '../../geodesy/position';
import { computeRunUncertaintyNm, type Motion } from '../../location/deadReckoning';
import type { CelestialBody } from '../body';
import { solvePzxTriangle } from '../computeSkyPosition';
import { predictMeridianAltitude } from '../meridianAltitude';
import { MAX_CLOCK_SKEW_MS, type Observation } from '../observation';
import { reduceSight, type SightReduction } from '../reduceSight';
import { runPosition } from './run';
import { MAX_RUN_MS, type StoredSight } from './sightLog';
import { findSuspects, solveFix, type LeastSquaresFix, type PositionLine } from './solveFix';

/** The standard error of one sextant altitude at sea. */
const SIGHT_ERROR_NM = 1;

type RoundSight = StoredSight & { body: CelestialBody };

export interface ReducedSight {
  sight: StoredSight;
  /** From the round's DR position, run back to the time of the sight. */
  observation: Observation;
  reduction: SightReduction;
  /** Run up to the round's time, and measured from its fix or, without one, from its DR position. */
  line: PositionLine;
  isSuspect: boolean;
}

export interface ReducedRound {
  /** The time of the latest sight in use. */
  timeMs: number;
  drPosition: Position;
  sights: ReducedSight[];
  fix: LeastSquaresFix | null;
}

/** Recomputes the line from `position` at the time of the sight, without rounding Hc. */
function computeSightLine(
  { meridianBearing }: StoredSight,
  { skyPosition: { ghaDeg, decDeg }, corrections }: SightReduction,
  position: Position,
): PositionLine {
  const { altitudeDeg, azimuthDeg } = meridianBearing
    ? predictMeridianAltitude(position.lat, decDeg, meridianBearing)
    : solvePzxTriangle(position.lat, decDeg, ghaDeg + position.lon);
  return {
    azimuthDeg,
    interceptNm: (corrections.trueAltitudeDeg - altitudeDeg) * ARCMIN_PER_DEGREE,
  };
}

/** Runs `sights` up to one time and fixes the ship. They are sorted by time, and at least one. */
export function reduceRound(sights: readonly RoundSight[], motion: Motion): ReducedRound {
  const { timeMs, position: drPosition } =
    sights.filter(sight => !sight.isExcluded).at(-1) ?? getItemAt(sights, sights.length - 1);
  const constraints = sights.map(({ body, ...sight }) => {
    const elapsedMs = timeMs - sight.timeMs;
    const runBack = (position: Position) => runPosition(position, motion, -elapsedMs);
    const observation = { body, timeMs: sight.timeMs, position: runBack(drPosition) };
    const reduction = reduceSight(observation, sight.reading, sight.meridianBearing);
    // The uncertainty of a run is a bound, which is taken as two standard errors.
    const runErrorNm = computeRunUncertaintyNm(motion.speedKn, Math.abs(elapsedMs)) / 2;
    return {
      details: { sight, observation, reduction },
      standardErrorNm: Math.hypot(SIGHT_ERROR_NM, runErrorNm),
      computeLine: (position: Position) => computeSightLine(sight, reduction, runBack(position)),
    };
  });
  const usedConstraints = constraints.filter(({ details }) => !details.sight.isExcluded);
  const fix = solveFix(usedConstraints, drPosition);
  const suspects = findSuspects(usedConstraints, drPosition);
  return {
    timeMs,
    drPosition,
    fix,
    sights: constraints.map(constraint => ({
      ...constraint.details,
      line: constraint.computeLine(fix?.position ?? drPosition),
      isSuspect: suspects.includes(constraint),
    })),
  };
}

/** Tells whether a fix at `timeMs` can be run on to `nowMs`. An exercise's fix cannot. */
export function isFixRecent(timeMs: number, nowMs: number): boolean {
  return timeMs >= nowMs - MAX_RUN_MS && timeMs <= nowMs + MAX_CLOCK_SKEW_MS;
}
