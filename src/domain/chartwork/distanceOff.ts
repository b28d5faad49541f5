/** Miles per root metre. Tables use 2.03 to 2.12, according to the refraction that they assume. */
export const STANDARD_HORIZON_FACTOR = 2.03;
/** Minutes in a radian, divided by metres in a mile. */
export const VERTICAL_ANGLE_FACTOR = 1.856;
/** The constants of Bowditch's Table 15, converted to minutes of arc and to metres. */
export const HIDDEN_BASE_ANGLE_FACTOR = 1.2;
export const HIDDEN_BASE_HEIGHT_FACTOR = 4.46;

export function computeHorizonDistanceNm(
  heightM: number,
  horizonFactor = STANDARD_HORIZON_FACTOR,
): number {
  return horizonFactor * Math.sqrt(heightM);
}

/** `angleArcmin` is measured from the object's waterline, which must be inside the horizon. */
export function computeVerticalAngleDistanceNm(heightM: number, angleArcmin: number): number {
  return (VERTICAL_ANGLE_FACTOR * heightM) / angleArcmin;
}

/**
 * Returns the distance of an object whose waterline is beyond the horizon. `altitudeArcmin` is the
 * angle from the sea horizon to its top, less the dip.
 */
export function computeHiddenBaseDistanceNm(
  heightAboveEyeM: number,
  altitudeArcmin: number,
): number {
  const angleTermNm = HIDDEN_BASE_ANGLE_FACTOR * altitudeArcmin;
  return Math.sqrt(angleTermNm ** 2 + HIDDEN_BASE_HEIGHT_FACTOR * heightAboveEyeM) - angleTermNm;
}
