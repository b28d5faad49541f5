import { BEAM_DEG, normalizeSignedAngle } from '../geodesy/angles';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  type PlaneVector,
} from '../radar/planeVector';
import { computePlaneApproach, type ClosestApproach } from '../radar/relativeMotion';
import type { Ship } from './ship';

export function getOffsetNm(observer: Ship, other: Ship): PlaneVector {
  return subtractVectors(other.positionNm, observer.positionNm);
}

export function getRangeNm(observer: Ship, other: Ship): number {
  return getMagnitude(getOffsetNm(observer, other));
}

export function getTrueBearingDeg(observer: Ship, other: Ship): number {
  return getDirectionDeg(getOffsetNm(observer, other));
}

/** Returns the angle from the observer's bow to `other`: positive to starboard. */
export function getRelativeBearingDeg(observer: Ship, other: Ship): number {
  return normalizeSignedAngle(getTrueBearingDeg(observer, other) - observer.headingDeg);
}

export function isForwardOfBeam(observer: Ship, other: Ship): boolean {
  return Math.abs(getRelativeBearingDeg(observer, other)) < BEAM_DEG;
}

export function getVelocityKn(ship: Ship): PlaneVector {
  return createVector(ship.headingDeg, ship.speedKn);
}

export function getRelativeVelocityKn(observer: Ship, other: Ship): PlaneVector {
  return subtractVectors(getVelocityKn(other), getVelocityKn(observer));
}

export function predictApproach(observer: Ship, other: Ship): ClosestApproach {
  return computePlaneApproach(getOffsetNm(observer, other), getRelativeVelocityKn(observer, other));
}

export function isClosingWithin(observer: Ship, other: Ship, distanceNm: number): boolean {
  const { cpaNm, tcpaMinutes } = predictApproach(observer, other);
  return tcpaMinutes > 0 && cpaNm < distanceNm;
}
