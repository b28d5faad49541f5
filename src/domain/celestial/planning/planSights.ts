import { lruMemoize } from '@reduxjs/toolkit';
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

function locateBodies<Body extends CelestialBody>(
  bodies: readonly Body[],
  position: Position,
  timeMs: number,
): SkyBody<Body>[] {
  return bodies.map(body => ({ body, ...computeSkyPosition(body, position, timeMs) }));
}

/** Each minute's plan needs the stars of the same twilight, and during it those of the present. */
const locateStars = lruMemoize(
  (stars: readonly Star[], lat: number, lon: number, timeMs: number) =>
    locateBodies(listRisenStars(stars, { lat, lon }, timeMs), { lat, lon }, timeMs),
  { maxSize: 2 },
);

export function planSights(stars: readonly Star[], position: Position, nowMs: number): SightPlan {
  const { lat, lon } = position;
  const twilight = findSightTwilight(position, nowMs);
  const timeMs = twilight && nowMs < twilight.startMs ? twilight.civilMs : nowMs;
  const twilightStars = twilight ? locateStars(stars, lat, lon, twilight.civilMs) : [];
  const bestStars = chooseBestStars(twilightStars)
    .sort((left, right) => measureAngleFromEastDeg(left) - measureAngleFromEastDeg(right))
    .map(({ body }) => body);
  const risenStars = locateStars(stars, lat, lon, timeMs);
  const bodies = [...locateBodies(['moon', ...PLANETS], position, timeMs), ...risenStars];
  return {
    twilight,
    timeMs,
    sun: computeSkyPosition('sun', position, timeMs),
    bodies: bodies.filter(({ altitudeDeg }) => altitudeDeg > 0),
    bestStars: bestStars.flatMap(
      star =>
        risenStars.find(({ body }) => body === star) ?? locateBodies([star], position, timeMs),
    ),
  };
}
