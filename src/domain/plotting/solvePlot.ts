import { BEAM_DEG, normalizeSignedAngle, toDegrees, toRadians } from '../geodesy/angles';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  type PlaneVector,
} from '../radar/planeVector';
import { advanceOffset, computePlaneApproach } from '../radar/relativeMotion';
import {
  ACTION_DELAY_MINUTES,
  getSide,
  PLOT_DURATION_MINUTES,
  type PlottingProblem,
  type RadarObservation,
  type Side,
} from './plottingProblem';

const PLOTS_PER_HOUR = 60 / PLOT_DURATION_MINUTES;

export function getEchoOffsetNm({ bearingDeg, rangeNm }: RadarObservation): PlaneVector {
  return createVector(bearingDeg, rangeNm);
}

function getSideVelocityKn(startNm: PlaneVector, endNm: PlaneVector): PlaneVector {
  const { east, north } = subtractVectors(endNm, startNm);
  return { east: east * PLOTS_PER_HOUR, north: north * PLOTS_PER_HOUR };
}

/** OA is the relative motion, WO the way of own ship, and WA the way of the other ship. */
function solveTriangle({ ownCourseDeg, ownSpeedKn, observations }: PlottingProblem) {
  const [firstObservation, , lastObservation] = observations;
  const pointONm = getEchoOffsetNm(firstObservation);
  const pointANm = getEchoOffsetNm(lastObservation);
  const pointWNm = advanceOffset(
    pointONm,
    createVector(ownCourseDeg, ownSpeedKn),
    -PLOT_DURATION_MINUTES,
  );
  const relativeVelocityKn = getSideVelocityKn(pointONm, pointANm);
  const targetVelocityKn = getSideVelocityKn(pointWNm, pointANm);
  const targetCourseDeg = getDirectionDeg(targetVelocityKn);
  const { cpaNm, tcpaMinutes } = computePlaneApproach(pointANm, relativeVelocityKn);
  return {
    pointONm,
    pointANm,
    pointWNm,
    cpaPointNm: advanceOffset(pointANm, relativeVelocityKn, tcpaMinutes),
    /** The echo at the time of the alteration. */
    actionPointNm: advanceOffset(pointANm, relativeVelocityKn, ACTION_DELAY_MINUTES),
    relativeSpeedKn: getMagnitude(relativeVelocityKn),
    cpaNm,
    /** From the last observation. */
    tcpaMinutes,
    targetCourseDeg,
    targetSpeedKn: getMagnitude(targetVelocityKn),
    /** At the last observation. Green is positive and red is negative. */
    aspectDeg: normalizeSignedAngle(lastObservation.bearingDeg + 180 - targetCourseDeg),
  };
}

type PlotTriangle = ReturnType<typeof solveTriangle>;

/** Returns each own course at `ownSpeedKn` on which the echo moves in the direction `trackDeg`. */
function listCoursesForTrack(
  triangle: PlotTriangle,
  ownSpeedKn: number,
  trackDeg: number,
): number[] {
  const { targetCourseDeg, targetSpeedKn } = triangle;
  const angleRad = toRadians(targetCourseDeg - trackDeg);
  // Own ship matches the target's speed across the track, which fixes own ship's speed along it.
  const acrossKn = targetSpeedKn * Math.sin(angleRad);
  if (Math.abs(acrossKn) > ownSpeedKn) return [];
  const ownAlongKn = Math.sqrt(ownSpeedKn ** 2 - acrossKn ** 2);
  const targetAlongKn = targetSpeedKn * Math.cos(angleRad);
  const targetVelocityKn = createVector(targetCourseDeg, targetSpeedKn);
  return [targetAlongKn + ownAlongKn, targetAlongKn - ownAlongKn]
    .filter(relativeSpeedKn => relativeSpeedKn > 0)
    .map(relativeSpeedKn =>
      getDirectionDeg(subtractVectors(targetVelocityKn, createVector(trackDeg, relativeSpeedKn))),
    );
}

/** Returns each alteration whose relative track is a tangent to the circle of the required CPA. */
function listAlterations(problem: PlottingProblem, triangle: PlotTriangle) {
  const rangeNm = getMagnitude(triangle.actionPointNm);
  if (rangeNm <= problem.requiredCpaNm) return [];
  const inboundDeg = getDirectionDeg(triangle.actionPointNm) + 180;
  const tangentAngleDeg = toDegrees(Math.asin(problem.requiredCpaNm / rangeNm));
  return [inboundDeg - tangentAngleDeg, inboundDeg + tangentAngleDeg].flatMap(newTrackDeg =>
    listCoursesForTrack(triangle, problem.ownSpeedKn, newTrackDeg).map(newCourseDeg => ({
      newTrackDeg,
      newCourseDeg,
      /** Positive to starboard. */
      alterationDeg: normalizeSignedAngle(newCourseDeg - problem.ownCourseDeg),
      newPointONm: advanceOffset(
        triangle.pointWNm,
        createVector(newCourseDeg, problem.ownSpeedKn),
        PLOT_DURATION_MINUTES,
      ),
    })),
  );
}

/** Applies Rule 19(d) to a target that own ship is not overtaking. */
function getLawfulTurn(relativeBearingDeg: number): { sector: 'forward' | 'abaft'; side: Side } {
  return Math.abs(relativeBearingDeg) < BEAM_DEG
    ? { sector: 'forward', side: 'starboard' }
    : { sector: 'abaft', side: getSide(-relativeBearingDeg) };
}

/**
 * Solves the triangle, and finds the least lawful alteration of course that gives the required
 * CPA, assuming an instant turn at constant speed. Returns undefined if there is none.
 */
export function solvePlot(problem: PlottingProblem) {
  const triangle = solveTriangle(problem);
  const relativeBearingDeg = normalizeSignedAngle(
    getDirectionDeg(triangle.actionPointNm) - problem.ownCourseDeg,
  );
  const lawfulTurn = getLawfulTurn(relativeBearingDeg);
  const alteration = listAlterations(problem, triangle)
    .filter(({ alterationDeg }) => getSide(alterationDeg) === lawfulTurn.side)
    .sort((left, right) => Math.abs(left.alterationDeg) - Math.abs(right.alterationDeg))[0];
  return alteration && { ...triangle, ...alteration, relativeBearingDeg, lawfulTurn };
}

export type PlotSolution = NonNullable<ReturnType<typeof solvePlot>>;
