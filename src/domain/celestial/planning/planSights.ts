import { normalizeSignedAngle } from '../../geodesy/angles';
import type { Position } from '../../geodesy/position';
import { PLANETS, type CelestialBody } from '../body';
import { computeAriesGhaDeg } from '../computeBodyPosition';
import { computeSkyPosition, solvePzxTriangle, type SkyPosition } from '../computeSkyPosition';
import type { Star } from '../star';
import { chooseBestStars } from './chooseBestStars';
import { findSightTwilight, type SightTwilight } from './findSightTwilight';

/** Precession moves a star by less than this within a century of its catalogue position. */
const MAX_PRECESSION_DEG = 2;

export type SkyBody<Body = CelestialBody> = SkyPosition & { body: Body };

export interface SightPlan {
  twilight: SightTwilight | null;
  /** The time of the positions: the civil limit of a twilight to come, and otherwise the present. */
  timeMs: number;
  sun: SkyPosition;
  /** The Moon, planets and stars above the horizon. */
  bodies: SkyBody[];
  /** In the order in which to take them, from the east. They stay the same throughout a twilight. */
  bestStars: SkyBody<Star>[];
}

function measureAngleFromEastDeg({ azimuthDeg }: SkyPosition): number {
  return Math.abs(normalizeSignedAngle(azimuthDeg - 90));
}

/** Leaves out, without the ephemeris, the stars that are certainly below the horizon. */
function listRisenStars(stars: readonly Star[], { lat, lon }: Position, timeMs: number): Star[] {
  const ariesLhaDeg = computeAriesGhaDeg(timeMs) + lon;
  return stars.filter(
    ({ raDeg, decDeg }) =>
      solvePzxTriangle(lat, decDeg, ariesLhaDeg - raDeg).altitudeDeg > -MAX_PRECESSION_DEG,
  );
}

export function planSights(stars: readonly Star[], position: Position, nowMs: number): SightPlan {
  const locateBodies = <Body extends CelestialBody>(bodies: readonly Body[], atMs: number) =>
    bodies.map(body => ({ body, ...computeSkyPosition(body, position, atMs) }));
  const locateStars = (atMs: number) => locateBodies(listRisenStars(stars, position, atMs), atMs);
  const twilight = findSightTwilight(position, nowMs);
  const timeMs = twilight && nowMs < twilight.startMs ? twilight.civilMs : nowMs;
  const twilightStars = twilight ? locateStars(twilight.civilMs) : [];
  const bestStars = chooseBestStars(twilightStars)
    .sort((left, right) => measureAngleFromEastDeg(left) - measureAngleFromEastDeg(right))
    .map(({ body }) => body);
  const bodies = [
    ...locateBodies(['moon', ...PLANETS], timeMs),
    ...(timeMs === twilight?.civilMs ? twilightStars : locateStars(timeMs)),
  ];
  return {
    twilight,
    timeMs,
    sun: computeSkyPosition('sun', position, timeMs),
    bodies: bodies.filter(({ altitudeDeg }) => altitudeDeg > 0),
    bestStars: locateBodies(bestStars, timeMs),
  };
}
