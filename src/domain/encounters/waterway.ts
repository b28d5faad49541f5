import { z } from 'zod';
import { normalizeSignedAngle, toRadians } from '../geodesy/angles';
import type { PlaneVector } from '../radar/planeVector';

export const SEPARATION_ZONE_HALF_WIDTH_NM = 0.25;
/** A vessel that heads within this angle of the axis is following it, not crossing. */
const MAX_FOLLOWING_ANGLE_DEG = 30;

/** A straight narrow channel, or two traffic lanes with a separation zone between them. */
export const waterwaySchema = z.object({
  kind: z.enum(['channel', 'scheme']),
  /** The direction of buoyage, or of the traffic to starboard of the centreline. */
  axisDeg: z.number(),
  halfWidthNm: z.number().positive(),
  /** How far to starboard of the centreline own ship starts, looking along the axis. */
  ownOffsetNm: z.number(),
});

export type Waterway = z.infer<typeof waterwaySchema>;

interface Pose {
  positionNm: PlaneVector;
  headingDeg: number;
}

/** Resolves `offsetNm` along `directionDeg` and to starboard of it. */
export function resolveOffset({ east, north }: PlaneVector, directionDeg: number) {
  const sine = Math.sin(toRadians(directionDeg));
  const cosine = Math.cos(toRadians(directionDeg));
  return { aheadNm: east * sine + north * cosine, starboardNm: east * cosine - north * sine };
}

function getCentrelineOffsetNm(waterway: Waterway, positionNm: PlaneVector): number {
  return resolveOffset(positionNm, waterway.axisDeg).starboardNm + waterway.ownOffsetNm;
}

/** Returns the position `alongNm` up the axis from the start, at `offsetNm` from the centreline. */
export function getWaterwayPosition(
  waterway: Waterway,
  alongNm: number,
  offsetNm: number,
): PlaneVector {
  const localNm = { east: offsetNm - waterway.ownOffsetNm, north: alongNm };
  const { aheadNm, starboardNm } = resolveOffset(localNm, -waterway.axisDeg);
  return { east: starboardNm, north: aheadNm };
}

export function isInWaterway(waterway: Waterway, positionNm: PlaneVector): boolean {
  return Math.abs(getCentrelineOffsetNm(waterway, positionNm)) <= waterway.halfWidthNm;
}

export function isAlongAxis({ axisDeg }: Waterway, headingDeg: number): boolean {
  const angleDeg = Math.abs(normalizeSignedAngle(headingDeg - axisDeg));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_FOLLOWING_ANGLE_DEG;
}

/** Returns the ship's distance from the centreline: positive on the ship's starboard side. */
export function getProperSideOffsetNm(waterway: Waterway, pose: Pose): number {
  const direction = Math.sign(Math.cos(toRadians(pose.headingDeg - waterway.axisDeg)));
  return direction * getCentrelineOffsetNm(waterway, pose.positionNm);
}

/** Tells whether the ship follows the channel, or a lane in its direction of flow. */
export function isFollowingWaterway(waterway: Waterway, pose: Pose): boolean {
  if (!isInWaterway(waterway, pose.positionNm) || !isAlongAxis(waterway, pose.headingDeg))
    return false;
  return (
    waterway.kind === 'channel' ||
    getProperSideOffsetNm(waterway, pose) >= SEPARATION_ZONE_HALF_WIDTH_NM
  );
}
