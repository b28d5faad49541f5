/** Miles per root metre. Tables use 2.03 to 2.12, according to the refraction that they assume. */
export const STANDARD_HORIZON_FACTOR = 2.03;
/** Minutes in a radian, divided by metres in a mile. */
export const VERTICAL_ANGLE_FACTOR = 1.856;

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
