import { BEAM_DEG, normalizeSignedAngle } from '../../geodesy/angles';
import { getOffsetNm, getTrueBearingDeg } from '../geometry';
import type { Conditions } from '../scenario';
import type { Ship } from '../ship';
import { resolveOffset } from '../waterway';
import type { Ruling } from './ruling';

/** Within this distance across their mean course, neither vessel is to leeward. */
const LEEWARD_TOLERANCE_NM = 1e-6;

/** Returns the angle of the wind from the bow: negative with the wind on the port side. */
export function getWindAngleDeg(ship: Ship, windFromDeg: number): number {
  return normalizeSignedAngle(windFromDeg - ship.headingDeg);
}

function createRuling(isGivingWay: boolean, citation: string): Ruling {
  return { situation: 'sailing', duty: isGivingWay ? 'giveWay' : 'standOn', citation };
}

/** Rule 12. */
export function classifySailingEncounter(
  own: Ship,
  other: Ship,
  { windFromDeg, visibility }: Conditions,
): Ruling {
  if (windFromDeg === undefined) throw new Error('windFromDeg is required for two sailing vessels');
  const ownAngleDeg = getWindAngleDeg(own, windFromDeg);
  const otherAngleDeg = getWindAngleDeg(other, windFromDeg);
  const isOnPortTack = ownAngleDeg < 0;
  const isOtherOnPortTack = otherAngleDeg < 0;

  // A green light in the quadrant clockwise from the wind can belong to a vessel on either tack.
  const bearingFromWindDeg = normalizeSignedAngle(getTrueBearingDeg(own, other) - windFromDeg);
  const isTackUncertain =
    visibility === 'night' &&
    bearingFromWindDeg >= 0 &&
    bearingFromWindDeg < Math.min(BEAM_DEG, -ownAngleDeg);
  if (isOnPortTack && isTackUncertain) return createRuling(true, 'Rule 12(a)(iii)');
  if (isOnPortTack !== isOtherOnPortTack) return createRuling(isOnPortTack, 'Rule 12(a)(i)');

  const meanHeadingDeg = windFromDeg - (ownAngleDeg + otherAngleDeg) / 2;
  const { starboardNm } = resolveOffset(getOffsetNm(own, other), meanHeadingDeg);
  const otherToWindwardNm = isOnPortTack ? -starboardNm : starboardNm;
  return createRuling(otherToWindwardNm < LEEWARD_TOLERANCE_NM, 'Rule 12(a)(ii)');
}
