import { ARCMIN_PER_DEGREE, normalizeBearing, normalizeSignedAngle } from '../geodesy/angles';
import { computeDestination } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import { getBodyId } from './body';
import { computeSkyPosition, isAboveHorizon, type SkyPosition } from './computeSkyPosition';
import { correctAltitude, type AltitudeCorrections, type SextantReading } from './correctAltitude';
import { roundToTenthArcmin } from './formatAngles';
import {
  computeMeridianLatitude,
  predictMeridianAltitude,
  type MeridianBearing,
} from './meridianAltitude';
import type { Observation } from './observation';
import { computePolarisLatitudeDeg, POLARIS_ID } from './polarisLatitude';

export const RELIABLE_SIGHT_LIMITS = {
  /** Below this, refraction depends on layers of air that the observer cannot measure. */
  minAltitudeDeg: 15,
  /** Above this, the circle of equal altitude is too small to draw as a straight line. */
  maxAltitudeDeg: 85,
  maxInterceptNm: 30,
};

/** Eight minutes of time. */
const MAX_MERIDIAN_LHA_DEG = 2;

type SightWarning = 'offMeridian' | 'belowHorizon' | 'longIntercept' | 'lowAltitude' | 'nearZenith';

export interface SightReduction {
  /** For a meridian altitude, Hc and Zn are those at the passage. */
  skyPosition: SkyPosition;
  corrections: AltitudeCorrections;
  /** Ho − Hc. Positive is towards the body. */
  interceptNm: number;
  terminalPoint: Position;
  /** The direction of the line of position, in [0, 180). */
  lineBearingDeg: number;
  /** The latitude that a meridian altitude or a sight of Polaris gives by itself. */
  latDeg: number | null;
  warning: SightWarning | null;
}

function findWarning(skyPosition: SkyPosition, interceptNm: number): SightWarning | null {
  if (Math.abs(interceptNm) > RELIABLE_SIGHT_LIMITS.maxInterceptNm) {
    return isAboveHorizon(skyPosition) ? 'longIntercept' : 'belowHorizon';
  }
  if (skyPosition.altitudeDeg < RELIABLE_SIGHT_LIMITS.minAltitudeDeg) return 'lowAltitude';
  if (skyPosition.altitudeDeg > RELIABLE_SIGHT_LIMITS.maxAltitudeDeg) return 'nearZenith';
  return null;
}

function computeLatitudeDeg(
  bodyId: string,
  skyPosition: SkyPosition,
  trueAltitudeDeg: number,
  bearing: MeridianBearing | null,
): number | null {
  if (bearing) {
    const { decDeg } = skyPosition;
    const { latDeg } = computeMeridianLatitude({ trueAltitudeDeg, decDeg, bearing });
    return Math.abs(latDeg) <= 90 ? latDeg : null;
  }
  return bodyId === POLARIS_ID ? computePolarisLatitudeDeg(trueAltitudeDeg, skyPosition) : null;
}

/**
 * Applies the intercept (Marcq St Hilaire) method from the DR position of `observation`. With
 * `meridianBearing`, the reading is a meridian altitude, whose line is a parallel of latitude.
 */
export function reduceSight(
  { body, position, timeMs }: Observation,
  reading: SextantReading,
  meridianBearing: MeridianBearing | null = null,
): SightReduction {
  const timedPosition = computeSkyPosition(body, position, timeMs);
  const { decDeg, lhaDeg } = timedPosition;
  const skyPosition = meridianBearing
    ? { ...timedPosition, ...predictMeridianAltitude(position.lat, decDeg, meridianBearing) }
    : timedPosition;
  const isOffMeridian =
    meridianBearing !== null && Math.abs(normalizeSignedAngle(lhaDeg)) > MAX_MERIDIAN_LHA_DEG;
  const lineOfSight = { latDeg: position.lat, azimuthDeg: skyPosition.azimuthDeg };
  const corrections = correctAltitude(reading, skyPosition, lineOfSight);
  const { trueAltitudeDeg } = corrections;
  const calculatedAltitudeDeg = roundToTenthArcmin(skyPosition.altitudeDeg);
  const interceptNm = (trueAltitudeDeg - calculatedAltitudeDeg) * ARCMIN_PER_DEGREE;
  return {
    skyPosition,
    corrections,
    interceptNm,
    terminalPoint: computeDestination(
      position,
      skyPosition.azimuthDeg,
      interceptNm * NAUTICAL_MILE_M,
    ),
    lineBearingDeg: normalizeBearing(skyPosition.azimuthDeg + 90) % 180,
    latDeg: computeLatitudeDeg(getBodyId(body), skyPosition, trueAltitudeDeg, meridianBearing),
    warning: isOffMeridian ? 'offMeridian' : findWarning(skyPosition, interceptNm),
  };
}
