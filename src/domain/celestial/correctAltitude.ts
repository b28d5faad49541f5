import { z } from 'zod';
import { ARCMIN_PER_DEGREE, toRadians } from '../geodesy/angles';
import type { BodyPosition } from './computeBodyPosition';
import { roundToTenthArcmin } from './formatAngles';

export const DIP_ARCMIN_PER_ROOT_METRE = 1.76;
export const EARTH_FLATTENING = 1 / 298.257;
const ZERO_CELSIUS_K = 273;

export const LIMBS = ['lower', 'upper'] as const;
/** The conditions of the almanac's refraction table. */
export const STANDARD_ATMOSPHERE = { temperatureC: 10, pressureHpa: 1010 };

export const sextantReadingSchema = z.object({
  /** Hs. */
  sextantAltitudeDeg: z.number().min(0).max(90),
  /** Positive on the arc, where the sextant reads too much. */
  indexErrorArcmin: z.number(),
  eyeHeightM: z.number().min(0),
  /** Has no effect for planets and stars. */
  limb: z.enum(LIMBS),
  /** The default is `STANDARD_ATMOSPHERE`. */
  atmosphere: z.object({ temperatureC: z.number(), pressureHpa: z.number() }).optional(),
});

export type SextantReading = z.infer<typeof sextantReadingSchema>;

/** The observer's latitude and the body's azimuth. */
interface LineOfSight {
  latDeg: number;
  azimuthDeg: number;
}

/** Each correction has the sign with which it is added. */
export interface AltitudeCorrections {
  indexCorrectionDeg: number;
  dipDeg: number;
  /** Ha. */
  apparentAltitudeDeg: number;
  refractionDeg: number;
  semiDiameterDeg: number;
  parallaxDeg: number;
  /** Ho. */
  trueAltitudeDeg: number;
}

/** Returns the density of the air relative to the standard, by which refraction is multiplied. */
export function computeRefractionFactor({ temperatureC, pressureHpa } = STANDARD_ATMOSPHERE) {
  const temperatureRatio =
    (ZERO_CELSIUS_K + STANDARD_ATMOSPHERE.temperatureC) / (ZERO_CELSIUS_K + temperatureC);
  return (pressureHpa / STANDARD_ATMOSPHERE.pressureHpa) * temperatureRatio;
}

/** Bennett's formula (1982). */
function computeStandardRefractionDeg(apparentAltitudeDeg: number): number {
  const angleDeg = apparentAltitudeDeg + 7.31 / (apparentAltitudeDeg + 4.4);
  return 1 / Math.tan(toRadians(angleDeg)) / ARCMIN_PER_DEGREE;
}

/**
 * Returns the parallax in altitude as a fraction of HP. Away from the equator, the Earth's
 * flattening shortens the observer's radius and tilts it from the vertical: up to 0.24′ for the Moon.
 */
function computeParallaxFactor(altitudeDeg: number, { latDeg, azimuthDeg }: LineOfSight): number {
  const altitudeRad = toRadians(altitudeDeg);
  const radiusRatio = 1 - EARTH_FLATTENING * Math.sin(toRadians(latDeg)) ** 2;
  const tiltRad = EARTH_FLATTENING * Math.sin(toRadians(2 * latDeg));
  return radiusRatio * Math.cos(altitudeRad - tiltRad * Math.cos(toRadians(azimuthDeg)));
}

/**
 * Rounds each correction to 0.1′, as the tables do, so that the working adds up as it is shown.
 * Only the Moon needs `lineOfSight`.
 */
export function correctAltitude(
  reading: SextantReading,
  bodyPosition: BodyPosition,
  lineOfSight: LineOfSight = { latDeg: 0, azimuthDeg: 0 },
): AltitudeCorrections {
  const { horizontalParallaxDeg } = bodyPosition;
  const indexCorrectionDeg = -reading.indexErrorArcmin / ARCMIN_PER_DEGREE;
  const dipDeg = roundToTenthArcmin(
    (-DIP_ARCMIN_PER_ROOT_METRE * Math.sqrt(reading.eyeHeightM)) / ARCMIN_PER_DEGREE,
  );
  const apparentAltitudeDeg = reading.sextantAltitudeDeg + indexCorrectionDeg + dipDeg;
  const refractionDeg = roundToTenthArcmin(
    -computeStandardRefractionDeg(apparentAltitudeDeg) *
      computeRefractionFactor(reading.atmosphere),
  );
  // A high body is nearer to the observer than to the Earth's centre, so its disc is larger.
  const augmentation =
    1 + Math.sin(toRadians(horizontalParallaxDeg)) * Math.sin(toRadians(apparentAltitudeDeg));
  const limbSign = reading.limb === 'lower' ? 1 : -1;
  const semiDiameterDeg = roundToTenthArcmin(
    limbSign * bodyPosition.semiDiameterDeg * augmentation,
  );
  const centerAltitudeDeg = apparentAltitudeDeg + refractionDeg + semiDiameterDeg;
  const parallaxDeg = roundToTenthArcmin(
    horizontalParallaxDeg * computeParallaxFactor(centerAltitudeDeg, lineOfSight),
  );
  return {
    indexCorrectionDeg,
    dipDeg,
    apparentAltitudeDeg,
    refractionDeg,
    semiDiameterDeg,
    parallaxDeg,
    trueAltitudeDeg: centerAltitudeDeg + parallaxDeg,
  };
}
