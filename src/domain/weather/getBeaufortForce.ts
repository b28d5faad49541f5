/** The lowest whole-knot speed of forces 1 to 12 (WMO code table 1100). */
const FORCE_THRESHOLDS_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

export function getBeaufortForce(windKn: number): number {
  if (windKn < 1) return 0;
  return FORCE_THRESHOLDS_KN.filter(thresholdKn => Math.round(windKn) >= thresholdKn).length;
}
