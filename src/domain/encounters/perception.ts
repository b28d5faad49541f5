import { getRangeNm } from './geometry';
import type { WhistleSignalId } from './order';
import type { Conditions } from './scenario';
import type { Ship } from './ship';

export const FOG_VISIBILITY_NM = 0.25;

/** Annex III 1(c). */
function getWhistleRangeNm(lengthM: number): number {
  if (lengthM >= 200) return 2;
  if (lengthM >= 75) return 1.5;
  return lengthM >= 20 ? 1 : 0.5;
}

export function isInSight(observer: Ship, other: Ship, { visibility }: Conditions): boolean {
  return visibility !== 'fog' || getRangeNm(observer, other) <= FOG_VISIBILITY_NM;
}

export function isAudible(observer: Ship, other: Ship): boolean {
  return getRangeNm(observer, other) <= getWhistleRangeNm(other.vessel.hull.lengthM);
}

/** Rule 35(a) to (c). */
export function getUnderwayFogSignalId({ category, vessel, speedKn }: Ship): WhistleSignalId {
  if (category !== 'power' || vessel.fogSignalIds.includes('towing')) return 'sailing';
  return speedKn > 0 ? 'power-making-way' : 'power-stopped';
}

/** An automatic whistle repeats `selectedId`, and changes from Rule 35(a) to (b) when stopped. */
export function getRepeatedFogSignalId(
  selectedId: WhistleSignalId,
  { speedKn }: Ship,
): WhistleSignalId {
  return selectedId === 'power-making-way' && speedKn === 0 ? 'power-stopped' : selectedId;
}
