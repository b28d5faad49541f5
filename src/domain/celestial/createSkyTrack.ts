import { normalizeSignedAngle } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { HOUR_MS } from '../time';
import type { CelestialBody } from './body';
import { computeBodyPosition, type BodyPosition } from './computeBodyPosition';
import { solvePzxTriangle, type SkyPosition } from './computeSkyPosition';

/** At this interval, a cubic follows the Moon to 1″. It must stay under 180° of hour angle. */
const NODE_INTERVAL_MS = 8 * HOUR_MS;

export type TrackPoint = Omit<SkyPosition, 'ghaDeg' | 'shaDeg' | 'decDeg'>;

/** One body's motion through the sky of `position`. */
export interface SkyTrack {
  position: Position;
  getPoint(timeMs: number): TrackPoint;
}

/** Returns Newton's cubic through four equally spaced angles. It is `second` at 0 and `third` at 1. */
function fitCubic(first: number, second: number, third: number, fourth: number) {
  const before = normalizeSignedAngle(second - first);
  const linear = normalizeSignedAngle(third - second);
  const after = normalizeSignedAngle(fourth - third);
  const quadratic = (linear - before) / 2;
  const cubic = (after - 2 * linear + before) / 6;
  return (x: number) => second + x * (linear + (x - 1) * (quadratic + (x + 1) * cubic));
}

/**
 * Interpolates between a few readings of the ephemeris, as an almanac's user does. A search for a
 * day's events needs hundreds of points, and a reading costs as much as fifty of them.
 */
export function createSkyTrack(body: CelestialBody, position: Position): SkyTrack {
  const nodesByIndex: Record<number, BodyPosition> = {};
  const segmentsByIndex: Record<number, (fraction: number) => TrackPoint> = {};
  const getNode = (index: number) =>
    (nodesByIndex[index] ??= computeBodyPosition(body, index * NODE_INTERVAL_MS));

  function fitSegment(index: number) {
    const fitQuantity = (key: keyof BodyPosition) =>
      fitCubic(
        getNode(index - 1)[key],
        getNode(index)[key],
        getNode(index + 1)[key],
        getNode(index + 2)[key],
      );
    const getGhaDeg = fitQuantity('ghaDeg');
    const getDecDeg = fitQuantity('decDeg');
    const getSemiDiameterDeg = fitQuantity('semiDiameterDeg');
    const getParallaxDeg = fitQuantity('horizontalParallaxDeg');
    return (fraction: number): TrackPoint => {
      const lhaDeg = getGhaDeg(fraction) + position.lon;
      const { altitudeDeg, azimuthDeg } = solvePzxTriangle(
        position.lat,
        getDecDeg(fraction),
        lhaDeg,
      );
      return {
        lhaDeg,
        altitudeDeg,
        azimuthDeg,
        semiDiameterDeg: getSemiDiameterDeg(fraction),
        horizontalParallaxDeg: getParallaxDeg(fraction),
      };
    };
  }

  function getPoint(timeMs: number): TrackPoint {
    const index = Math.floor(timeMs / NODE_INTERVAL_MS);
    const interpolateSegment = (segmentsByIndex[index] ??= fitSegment(index));
    return interpolateSegment(timeMs / NODE_INTERVAL_MS - index);
  }

  return { position, getPoint };
}
