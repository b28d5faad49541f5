import { toRadians } from '../geodesy/angles';
import type { BodyPosition } from './computeBodyPosition';
import { ARCMIN_PER_DEGREE, roundToTenthArcmin } from './formatAngles';

const DIP_ARCMIN_PER_ROOT_METRE = 1.76;

export const LIMBS = ['lower', 'upper'] as const;

export interface SextantReading {
  /** Hs. */
  sextantAltitudeDeg: number;
  /** Positive on the arc, where the sextant reads too much. */
  indexErrorArcmin: number;
  eyeHeightM: number;
  /** Has no effect for planets and stars. */
  limb: (typeof LIMBS)[number];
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

/** Bennett's formula (1982), for the almanac's standard conditions of 10 °C and 1010 hPa. */
function computeRefractionDeg(apparentAltitudeDeg: number): number {
  const angleDeg = apparentAltitudeDeg + 7.31 / (apparentAltitudeDeg + 4.4);
  return 1 / Math.tan(toRadians(angleDeg)) / ARCMIN_PER_DEGREE;
}

/** Rounds each correction to 0.1′, as the tables do, so that the working adds up as it is shown. */
export function correctAltitude(
  reading: SextantReading,
  bodyPosition: BodyPosition,
): AltitudeCorrections {
  const { horizontalParallaxDeg } = bodyPosition;
  const indexCorrectionDeg = -reading.indexErrorArcmin / ARCMIN_PER_DEGREE;
  const dipDeg = roundToTenthArcmin(
    (-DIP_ARCMIN_PER_ROOT_METRE * Math.sqrt(reading.eyeHeightM)) / ARCMIN_PER_DEGREE,
  );
  const apparentAltitudeDeg = reading.sextantAltitudeDeg + indexCorrectionDeg + dipDeg;
  const refractionDeg = roundToTenthArcmin(-computeRefractionDeg(apparentAltitudeDeg));
  // A high body is nearer to the observer than to the Earth's centre, so its disc is larger.
  const augmentation =
    1 + Math.sin(toRadians(horizontalParallaxDeg)) * Math.sin(toRadians(apparentAltitudeDeg));
  const limbSign = reading.limb === 'lower' ? 1 : -1;
  const semiDiameterDeg = roundToTenthArcmin(
    limbSign * bodyPosition.semiDiameterDeg * augmentation,
  );
  const centerAltitudeDeg = apparentAltitudeDeg + refractionDeg + semiDiameterDeg;
  const parallaxDeg = roundToTenthArcmin(
    horizontalParallaxDeg * Math.cos(toRadians(centerAltitudeDeg)),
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
