import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';

/** A vector in the plane of a plot. The name of its variable gives the unit: NM or knots. */
export interface PlaneVector {
  east: number;
  north: number;
}

export const ZERO_VECTOR: PlaneVector = { east: 0, north: 0 };

/** Returns an offset from a bearing and a range, or a velocity from a course and a speed. */
export function createVector(directionDeg: number, magnitude: number): PlaneVector {
  const directionRad = toRadians(directionDeg);
  return { east: magnitude * Math.sin(directionRad), north: magnitude * Math.cos(directionRad) };
}

export function getMagnitude({ east, north }: PlaneVector): number {
  return Math.sqrt(east * east + north * north);
}

/** Returns the direction clockwise from north, in [0, 360). */
export function getDirectionDeg({ east, north }: PlaneVector): number {
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function addVectors(left: PlaneVector, right: PlaneVector): PlaneVector {
  return { east: left.east + right.east, north: left.north + right.north };
}

export function subtractVectors(left: PlaneVector, right: PlaneVector): PlaneVector {
  return { east: left.east - right.east, north: left.north - right.north };
}
