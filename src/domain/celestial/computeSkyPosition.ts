import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import type { CelestialBody } from './body';
import { computeBodyPosition, type BodyPosition } from './computeBodyPosition';

export const HORIZON_REFRACTION_DEG = 34 / 60;

export interface SkyPosition extends BodyPosition {
  lhaDeg: number;
  /** Hc: the altitude of the centre above the celestial horizon, without refraction or parallax. */
  altitudeDeg: number;
  /** Zn: the true bearing. */
  azimuthDeg: number;
}

/** Solves the PZX triangle. Unlike the textbook's arccosine, `atan2` is also defined at the poles. */
export function solvePzxTriangle(latDeg: number, decDeg: number, lhaDeg: number) {
  const latRad = toRadians(latDeg);
  const decRad = toRadians(decDeg);
  const towardsMeridian = Math.cos(decRad) * Math.cos(toRadians(lhaDeg));
  const east = -Math.cos(decRad) * Math.sin(toRadians(lhaDeg));
  const north = Math.cos(latRad) * Math.sin(decRad) - Math.sin(latRad) * towardsMeridian;
  const up = Math.sin(latRad) * Math.sin(decRad) + Math.cos(latRad) * towardsMeridian;
  return {
    altitudeDeg: toDegrees(Math.atan2(up, Math.hypot(east, north))),
    azimuthDeg: normalizeBearing(toDegrees(Math.atan2(east, north))),
  };
}

export function computeSkyPosition(
  body: CelestialBody,
  position: Position,
  timeMs: number,
): SkyPosition {
  const bodyPosition = computeBodyPosition(body, timeMs);
  const lhaDeg = normalizeBearing(bodyPosition.ghaDeg + position.lon);
  return {
    ...bodyPosition,
    lhaDeg,
    ...solvePzxTriangle(position.lat, bodyPosition.decDeg, lhaDeg),
  };
}

/** Tells whether the upper limb is above the sea horizon. */
export function isAboveHorizon(skyPosition: SkyPosition): boolean {
  const { altitudeDeg, horizontalParallaxDeg, semiDiameterDeg } = skyPosition;
  return altitudeDeg - horizontalParallaxDeg + semiDiameterDeg + HORIZON_REFRACTION_DEG > 0;
}
