export const ARCMIN_PER_DEGREE = 60;
/** Along a great circle. */
export const NM_PER_DEGREE = 60;
/** The angle between the bow and either beam. */
export const BEAM_DEG = 90;

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedAngle(angleDeg: number): number {
  return normalizeBearing(angleDeg + 180) - 180;
}
