import { getItemAt } from '../arrays';
import type { Limit } from '../text/formatNumbers';
import { NAUTICAL_MILE_M } from '../units/convertUnits';

/** Models differ in their upper limit, so a forecast reports any greater visibility as this. */
export const MAX_VISIBILITY_M = 24_000;

const VISIBILITY_CLASSES = ['veryPoor', 'poor', 'moderate', 'good'] as const;

/** Where each class after the first starts, in nautical miles. */
export const VISIBILITY_LIMITS = [1000 / NAUTICAL_MILE_M, 2, 5].map((value): Limit => ({
  value,
  comparison: '>=',
}));

/** Returns the term that marine forecasts use. */
export function classifyVisibility(visibilityM: number) {
  const visibilityNm = visibilityM / NAUTICAL_MILE_M;
  return getItemAt(
    VISIBILITY_CLASSES,
    VISIBILITY_LIMITS.filter(limit => visibilityNm >= limit.value).length,
  );
}
