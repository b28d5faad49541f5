import { getItemAt } from '../arrays';
import { LIMIT_FRACTION_DIGIT_COUNT, roundDecimal, type Limit } from '../text/formatNumbers';
import { convertUnits, type Unit } from '../units/convertUnits';

export const BEAUFORT_FORCES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export type BeaufortForce = (typeof BEAUFORT_FORCES)[number];

/** The lowest whole-knot speed of forces 1 to 12 (WMO code table 1100). */
const FORCE_THRESHOLDS_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

/** A speed counts as its nearest whole knot, except that any speed under 1 kn is a calm. */
export const FORCE_LIMITS = FORCE_THRESHOLDS_KN.map((speedKn): Limit => ({
  value: Math.max(1, speedKn - 0.5),
  comparison: '>=',
}));

export function getBeaufortForce(windKn: number): BeaufortForce {
  return getItemAt(BEAUFORT_FORCES, FORCE_LIMITS.filter(limit => windKn >= limit.value).length);
}

/** Returns the least and the greatest figure in `unit` that have `force`. Force 12 has no greatest. */
export function getForceRange(force: BeaufortForce, unit: Unit<'speed'>) {
  // A whole metre a second is nearly as wide as a low force.
  const stepsPerUnit = unit === 'mps' ? 10 : 1;
  const [minStepCount = 0, nextStepCount] = [FORCE_LIMITS[force - 1], FORCE_LIMITS[force]].map(
    limit => {
      if (!limit) return undefined;
      const speed = convertUnits('speed', limit.value, 'kn', unit);
      return Math.ceil(roundDecimal(speed, LIMIT_FRACTION_DIGIT_COUNT) * stepsPerUnit);
    },
  );
  return {
    minSpeed: minStepCount / stepsPerUnit,
    maxSpeed: nextStepCount === undefined ? null : (nextStepCount - 1) / stepsPerUnit,
  };
}
