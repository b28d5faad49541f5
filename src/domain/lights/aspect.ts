import { BEAM_DEG, normalizeSignedAngle } from '../geodesy/angles';

const ASTERN_DEG = 180;
/** "On the beam" and "astern" extend this far to each side. */
const TOLERANCE_DEG = 5;

export type Aspect = 'ahead' | 'astern' | `${'port' | 'starboard'}${'Bow' | 'Beam' | 'Quarter'}`;

/** Names the observer's position. Only 000° is "ahead": no other bearing shows both sidelights. */
export function getAspect(bearingDeg: number): Aspect {
  const signedBearingDeg = normalizeSignedAngle(bearingDeg);
  const offBowDeg = Math.abs(signedBearingDeg);
  const side = signedBearingDeg < 0 ? 'port' : 'starboard';
  if (offBowDeg === 0) return 'ahead';
  if (offBowDeg >= ASTERN_DEG - TOLERANCE_DEG) return 'astern';
  if (Math.abs(offBowDeg - BEAM_DEG) <= TOLERANCE_DEG) return `${side}Beam`;
  return offBowDeg < BEAM_DEG ? `${side}Bow` : `${side}Quarter`;
}

/** Returns the direction in which the observer sees the vessel's bow point. */
export function getApparentHeading(bearingDeg: number): 'towards' | 'away' | 'left' | 'right' {
  const signedBearingDeg = normalizeSignedAngle(bearingDeg);
  if (signedBearingDeg === 0) return 'towards';
  if (Math.abs(signedBearingDeg) === ASTERN_DEG) return 'away';
  return signedBearingDeg > 0 ? 'right' : 'left';
}
