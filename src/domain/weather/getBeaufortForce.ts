import { getItemAt } from '../arrays';

export const BEAUFORT_FORCES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export type BeaufortForce = (typeof BEAUFORT_FORCES)[number];

/** The lowest whole-knot speed of forces 1 to 12 (WMO code table 1100). */
export const FORCE_THRESHOLDS_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

export function getBeaufortForce(windKn: number): BeaufortForce {
  if (windKn < 1) return 0;
  const reachedThresholdsKn = FORCE_THRESHOLDS_KN.filter(speedKn => Math.round(windKn) >= speedKn);
  return getItemAt(BEAUFORT_FORCES, reachedThresholdsKn.length);
}
