import type { z } from 'zod';
import { getItemAt } from '../arrays';
import { normalizeSignedAngle } from '../geodesy/angles';
import { computeDistanceNm, computeGreatCircleSailing } from '../geodesy/greatCircle';
import type { Fix } from '../location/fix';
import type { legProgressSchema } from './followingSchema';
import { computeSailing, type Leg } from './legs';
import type { Waypoint } from './passage';
import { scheduleLegs, type ScheduledLeg } from './schedule';
import { computeDistanceToLegNm, computeTrackOffset } from './trackOffset';

const ARRIVAL_RADIUS_NM = 0.1;
/** Within this distance of a waypoint, an early turn completes its leg. */
const TURN_RADIUS_NM = 2;
/** Legs whose distances from the ship differ by less than this are equally near. */
const NEAREST_LEG_TOLERANCE_NM = 0.5;
/** Below this speed over ground the ship is stopped, and ETAs use the planned speeds. */
const MIN_UNDER_WAY_SPEED_KN = 1;

export type LegProgress = z.infer<typeof legProgressSchema>;
type ShipMotion = Pick<Fix, 'lat' | 'lon' | 'cogDeg' | 'timeMs'>;

export const INITIAL_PROGRESS: LegProgress = { legIndex: null, isHeld: false, reachedAtMs: null };

function computeCourseDifferenceDeg(firstDeg: number | null, secondDeg: number | null): number {
  return firstDeg === null || secondDeg === null
    ? Infinity
    : Math.abs(normalizeSignedAngle(firstDeg - secondDeg));
}

/** Of equally near legs, as on a route out and back, takes the first whose end is ahead of the ship. */
function findNearestLegIndex(legs: readonly Leg[], ship: ShipMotion): number {
  const distancesNm = legs.map(leg => computeDistanceToLegNm(leg, ship));
  const maxDistanceNm = Math.min(...distancesNm) + NEAREST_LEG_TOLERANCE_NM;
  if (computeDistanceNm(ship, getItemAt(legs, 0).start) <= maxDistanceNm) return 0;
  const nearLegs = legs.filter((_, index) => getItemAt(distancesNm, index) <= maxDistanceNm);
  const legAhead = nearLegs.find(
    leg => computeCourseDifferenceDeg(ship.cogDeg, computeSailing(ship, leg.end).courseDeg) < 90,
  );
  return legs.indexOf(legAhead ?? getItemAt(nearLegs, 0));
}

/** A ship that turns inside a sharp corner never has the waypoint abeam of the old track. */
function hasTurnedEarly(leg: Leg, nextLeg: Leg, ship: ShipMotion): boolean {
  const finalCourseDeg = leg.end.isGreatCircle
    ? computeGreatCircleSailing(leg.start, leg.end).finalCourseDeg
    : leg.courseDeg;
  return (
    computeDistanceToLegNm(nextLeg, ship) < computeDistanceToLegNm(leg, ship) &&
    computeCourseDifferenceDeg(ship.cogDeg, nextLeg.courseDeg) <
      computeCourseDifferenceDeg(ship.cogDeg, finalCourseDeg)
  );
}

function isLegComplete(legs: readonly Leg[], legIndex: number, ship: ShipMotion): boolean {
  const [leg, nextLeg] = legs.slice(legIndex, legIndex + 2);
  if (!leg) return false;
  const distanceNm = computeDistanceNm(ship, leg.end);
  if (distanceNm <= ARRIVAL_RADIUS_NM) return true;
  const isPastAbeam = computeTrackOffset(leg, ship).abeamFraction >= 1;
  const isNear = distanceNm <= TURN_RADIUS_NM;
  // Passing far from the destination is not an arrival.
  if (!nextLeg) return isPastAbeam && isNear;
  return isPastAbeam || (isNear && hasTurnedEarly(leg, nextLeg, ship));
}

function skipCompleteLegs(legs: readonly Leg[], startIndex: number, ship: ShipMotion): number {
  let legIndex = startIndex;
  while (isLegComplete(legs, legIndex, ship)) legIndex++;
  return legIndex;
}

/** Returns `progress` itself if the fix `ship` changes nothing. `legs` must not be empty. */
export function advanceProgress(
  legs: readonly Leg[],
  progress: LegProgress,
  ship: ShipMotion,
): LegProgress {
  const startIndex = progress.legIndex ?? findNearestLegIndex(legs, ship);
  if (progress.isHeld) {
    return isLegComplete(legs, startIndex, ship) ? progress : { ...progress, isHeld: false };
  }
  const legIndex = skipCompleteLegs(legs, startIndex, ship);
  if (legIndex === progress.legIndex) return progress;
  return { legIndex, isHeld: false, reachedAtMs: legIndex > startIndex ? ship.timeMs : null };
}

/**
 * For a position that jumps from `oldShip` to `newShip`, as when a fix corrects dead reckoning: takes
 * back the legs that only `oldShip` had completed. A leg set by hand ahead of the ship is kept.
 */
export function correctProgress(
  legs: readonly Leg[],
  progress: LegProgress,
  oldShip: ShipMotion,
  newShip: ShipMotion,
): LegProgress {
  if (progress.isHeld || computeDistanceNm(oldShip, newShip) <= ARRIVAL_RADIUS_NM) return progress;
  const findLegIndex = (ship: ShipMotion) =>
    skipCompleteLegs(legs, findNearestLegIndex(legs, ship), ship);
  if (findLegIndex(oldShip) !== progress.legIndex) return progress;
  const legIndex = findLegIndex(newShip);
  return legIndex < progress.legIndex ? { ...INITIAL_PROGRESS, legIndex } : progress;
}

/** Keeps the next waypoint through an edit of the route. If it is gone, the next fix finds the leg. */
export function transferProgress(
  progress: LegProgress,
  oldWaypoints: readonly Waypoint[],
  newWaypoints: readonly Waypoint[],
): LegProgress {
  const { legIndex } = progress;
  const target = legIndex === null ? undefined : oldWaypoints[legIndex + 1];
  const listLegIndexes = (waypoints: readonly Waypoint[]) =>
    waypoints
      .slice(1)
      .flatMap(({ lat, lon }, index) => (lat === target?.lat && lon === target.lon ? index : []));
  // A route can pass one position several times.
  const newLegIndex =
    listLegIndexes(newWaypoints)[listLegIndexes(oldWaypoints).indexOf(legIndex ?? -1)];
  return newLegIndex === undefined ? INITIAL_PROGRESS : { ...progress, legIndex: newLegIndex };
}

export function getUnderWaySpeedKn(sogKn: number | null): number | undefined {
  return sogKn !== null && sogKn >= MIN_UNDER_WAY_SPEED_KN ? sogKn : undefined;
}

interface RemainingRun {
  legIndex: number;
  /** From the ship to the end of that leg. */
  distanceNm: number;
  plannedSpeedKn: number;
  /** Undefined while the ship is stopped. */
  presentSpeedKn: number | undefined;
}

/** Schedules the rest of the active leg and all the later ones. */
export function scheduleRemainingLegs(
  legs: readonly Leg[],
  { legIndex, distanceNm, plannedSpeedKn, presentSpeedKn }: RemainingRun,
): ScheduledLeg[] {
  const leg = legs[legIndex];
  if (!leg) return [];
  const remainder = { ...leg, distanceNm, startNm: Math.max(leg.endNm - distanceNm, 0) };
  return scheduleLegs([remainder, ...legs.slice(legIndex + 1)], plannedSpeedKn, presentSpeedKn);
}
