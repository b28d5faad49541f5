import { normalizeBearing } from '../geodesy/angles';
import type { Vessel } from '../lights/vessel';
import { getApparentVessel, getHiddenHeightM } from './appearance';
import { getRangeNm, getRelativeBearingDeg, getTrueBearingDeg } from './geometry';
import { isInSight } from './perception';
import type { Conditions } from './scenario';
import type { Frame } from './simulation';

/** A target as seen from own ship's bridge. */
export interface Sighting {
  targetIndex: number;
  vessel: Vessel;
  trueBearingDeg: number;
  rangeNm: number;
  /** Own ship's bearing from the target, clockwise from the target's bow. */
  aspectDeg: number;
  /** The height that is hull down. */
  hiddenHeightM: number;
  isMakingWay: boolean;
}

/** Returns the targets in sight, the farthest first. */
export function listSightings({ own, targets }: Frame, conditions: Conditions): Sighting[] {
  const sightings = targets.flatMap((target, targetIndex) => {
    if (!isInSight(own, target, conditions)) return [];
    const rangeNm = getRangeNm(own, target);
    return {
      targetIndex,
      vessel: getApparentVessel(target, rangeNm, conditions.windFromDeg),
      trueBearingDeg: getTrueBearingDeg(own, target),
      rangeNm,
      aspectDeg: normalizeBearing(getRelativeBearingDeg(target, own)),
      hiddenHeightM: getHiddenHeightM(own, rangeNm),
      isMakingWay: target.speedKn > 0,
    };
  });
  return sightings.sort((left, right) => right.rangeNm - left.rangeNm);
}
