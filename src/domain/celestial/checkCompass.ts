import { normalizeSignedAngle } from '../geodesy/angles';
import { computeSkyPosition, isAboveHorizon, type SkyPosition } from './computeSkyPosition';
import type { Observation } from './observation';

export const COMPASS_TYPES = ['gyro', 'magnetic'] as const;
/** Above this, a slight tilt of the azimuth mirror spoils the bearing. */
export const MAX_RELIABLE_BEARING_ALTITUDE_DEG = 35;
/** A larger gyro error or deviation is more likely to be a mistake in the input. */
const MAX_PLAUSIBLE_ERROR_DEG = 10;

export type CompassReading = { bearingDeg: number } & (
  { compassType: 'gyro' } | { compassType: 'magnetic'; variationDeg: number }
);

/** East is positive, as in `variationDeg`. A gyro with an easterly error reads low. */
export interface CompassCheck {
  skyPosition: SkyPosition;
  errorDeg: number;
  /** The error that variation does not explain. For a gyro it equals `errorDeg`. */
  deviationDeg: number;
  warning: 'belowHorizon' | 'largeError' | 'highAltitude' | null;
}

function findWarning(skyPosition: SkyPosition, deviationDeg: number): CompassCheck['warning'] {
  if (!isAboveHorizon(skyPosition)) return 'belowHorizon';
  if (Math.abs(deviationDeg) > MAX_PLAUSIBLE_ERROR_DEG) return 'largeError';
  return skyPosition.altitudeDeg > MAX_RELIABLE_BEARING_ALTITUDE_DEG ? 'highAltitude' : null;
}

/** East is positive in `variationDeg` and in both results. */
export function computeCompassError(
  trueBearingDeg: number,
  compassBearingDeg: number,
  variationDeg: number,
) {
  const errorDeg = normalizeSignedAngle(trueBearingDeg - compassBearingDeg);
  return { errorDeg, deviationDeg: normalizeSignedAngle(errorDeg - variationDeg) };
}

export function checkCompass(
  { body, position, timeMs }: Observation,
  reading: CompassReading,
): CompassCheck {
  const skyPosition = computeSkyPosition(body, position, timeMs);
  const variationDeg = reading.compassType === 'magnetic' ? reading.variationDeg : 0;
  const { errorDeg, deviationDeg } = computeCompassError(
    skyPosition.azimuthDeg,
    reading.bearingDeg,
    variationDeg,
  );
  return { skyPosition, errorDeg, deviationDeg, warning: findWarning(skyPosition, deviationDeg) };
}

/** Names a gyro error, at the displayed precision of 0.1°. */
export function getGyroErrorName(errorDeg: number): 'high' | 'low' | 'none' {
  if (Number(errorDeg.toFixed(1)) === 0) return 'none';
  return errorDeg < 0 ? 'high' : 'low';
}
