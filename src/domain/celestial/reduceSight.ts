import { normalizeBearing } from '../geodesy/angles';
import { computeDestination } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import { computeSkyPosition, isAboveHorizon, type SkyPosition } from './computeSkyPosition';
import { correctAltitude, type AltitudeCorrections, type SextantReading } from './correctAltitude';
import { ARCMIN_PER_DEGREE, roundToTenthArcmin } from './formatAngles';
import type { Observation } from './observation';

export const RELIABLE_SIGHT_LIMITS = {
  /** Below this, refraction depends noticeably on temperature and pressure. */
  minAltitudeDeg: 15,
  /** Above this, the circle of equal altitude is too small to draw as a straight line. */
  maxAltitudeDeg: 85,
  maxInterceptNm: 30,
};

type SightWarning = 'belowHorizon' | 'longIntercept' | 'lowAltitude' | 'nearZenith';

export interface SightReduction {
  skyPosition: SkyPosition;
  corrections: AltitudeCorrections;
  /** Ho − Hc. Positive is towards the body. */
  interceptNm: number;
  terminalPoint: Position;
  /** The direction of the line of position, in [0, 180). */
  lineBearingDeg: number;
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

/** Applies the intercept (Marcq St Hilaire) method from the DR position of `observation`. */
export function reduceSight(
  { body, position, timeMs }: Observation,
  reading: SextantReading,
): SightReduction {
  const skyPosition = computeSkyPosition(body, position, timeMs);
  const corrections = correctAltitude(reading, skyPosition);
  const calculatedAltitudeDeg = roundToTenthArcmin(skyPosition.altitudeDeg);
  const interceptNm = (corrections.trueAltitudeDeg - calculatedAltitudeDeg) * ARCMIN_PER_DEGREE;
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
    warning: findWarning(skyPosition, interceptNm),
  };
}
