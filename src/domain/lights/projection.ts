import { z } from 'zod';
import { toRadians } from '../geodesy/angles';

export const vesselPointSchema = z.object({
  forwardM: z.number(),
  starboardM: z.number(),
  heightM: z.number(),
});

/** A point on a vessel. The origin is amidships, on the centreline, at the waterline. */
export type VesselPoint = z.infer<typeof vesselPointSchema>;

/** A point as the observer sees it. `depthM` increases away from the observer. */
export interface ViewPoint {
  rightM: number;
  heightM: number;
  depthM: number;
}

export type Projector = (point: VesselPoint) => ViewPoint;

/**
 * Returns the orthographic projection for a distant observer at sea level. `bearingDeg` is the
 * observer's bearing from the vessel, clockwise from its bow.
 */
export function createProjector(bearingDeg: number): Projector {
  const sine = Math.sin(toRadians(bearingDeg));
  const cosine = Math.cos(toRadians(bearingDeg));
  return ({ forwardM, starboardM, heightM }) => ({
    rightM: forwardM * sine - starboardM * cosine,
    heightM,
    depthM: -forwardM * cosine - starboardM * sine,
  });
}

/** Sorts into drawing order: the farthest first. */
export function compareDepths(left: { depthM: number }, right: { depthM: number }): number {
  return right.depthM - left.depthM;
}
