import { NAUTICAL_MILE_M } from '../units/convertUnits';

/** Models differ in their upper limit, so a forecast reports any greater visibility as this. */
export const MAX_VISIBILITY_M = 24_000;

export type VisibilityClass = 'good' | 'moderate' | 'poor' | 'veryPoor';

/** Returns the term that marine forecasts use. */
export function classifyVisibility(visibilityM: number): VisibilityClass {
  if (visibilityM < 1000) return 'veryPoor';
  if (visibilityM < 2 * NAUTICAL_MILE_M) return 'poor';
  return visibilityM <= 5 * NAUTICAL_MILE_M ? 'moderate' : 'good';
}
