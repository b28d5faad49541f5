import { computeDestination, computeDistanceM, computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import type { Fix } from '../location/fix';
import type { Receiver } from '../location/observedFix';
import { isOnLand } from '../map/coastline';
import type { Basemap } from '../map/tile';
import { HOUR_MS, MINUTE_MS } from '../time';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import type { Evidence } from './evidence';
import { computeMaxErrorM, detectPositionJump } from './positionJump';

/** The phone can be a ship's length from the ship's antenna. */
const MAX_ANTENNA_DISTANCE_M = 400;
const MIN_UNDER_WAY_SPEED_KN = 3;
/** Exceeds the error of the bundled coastline, in which a berth can be land. */
const INLAND_MARGIN_M = NAUTICAL_MILE_M / 2;
const MARGIN_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_TRACK_GAP_MS = 2 * MINUTE_MS;
/** Over the ground, in a canal or a river. */
const MAX_WATERWAY_SPEED_KN = 18;

/** Compares the two receivers' current fixes, which can be some seconds apart. */
export function detectDisagreement(phoneFix: Fix, shipFix: Fix): Evidence | null {
  const speedKn = Math.max(phoneFix.sogKn ?? 0, shipFix.sogKn ?? 0);
  const runM = (speedKn * NAUTICAL_MILE_M * Math.abs(phoneFix.timeMs - shipFix.timeMs)) / HOUR_MS;
  const distanceM = computeDistanceM(phoneFix, shipFix);
  if (distanceM <= MAX_ANTENNA_DISTANCE_M + runM + computeMaxErrorM(phoneFix, shipFix)) return null;
  return { kind: 'disagreement', distanceNm: distanceM / NAUTICAL_MILE_M };
}

function isInland(basemap: Basemap, position: Position): boolean {
  return (
    isOnLand(basemap, position) &&
    MARGIN_BEARINGS_DEG.every(bearingDeg =>
      isOnLand(basemap, computeDestination(position, bearingDeg, INLAND_MARGIN_M)),
    )
  );
}

/** True for a user who was already ashore, or who was tracked across the coast, as into a canal. */
function isLandExpected(basemap: Basemap, fix: Fix, lastGoodFix: Fix): boolean {
  const isTracked =
    fix.timeMs - lastGoodFix.timeMs <= MAX_TRACK_GAP_MS && !detectPositionJump(lastGoodFix, fix);
  return isTracked ? isOnLand(basemap, lastGoodFix) : isInland(basemap, lastGoodFix);
}

/** True if a ship can have sailed to `fix` unobserved and be in a canal, a river or a dock there. */
export function isWaterwayPlausible(fix: Fix, lastGoodFix: Fix | null): boolean {
  if (!lastGoodFix || (fix.sogKn ?? 0) > MAX_WATERWAY_SPEED_KN) return false;
  const speedKn = Math.max(MAX_WATERWAY_SPEED_KN, lastGoodFix.sogKn ?? 0);
  const maxRunNm = (speedKn * (fix.timeMs - lastGoodFix.timeMs)) / HOUR_MS;
  return computeDistanceNm(lastGoodFix, fix) <= maxRunNm;
}

/** A spoofed fix can be stationary, so the speed of a good fix of the last hour also counts. */
export function detectFixOnLand(
  basemap: Basemap,
  receiver: Receiver,
  fix: Fix,
  lastGoodFix: Fix | null,
): Evidence | null {
  const isRecent = lastGoodFix !== null && fix.timeMs - lastGoodFix.timeMs <= HOUR_MS;
  const speedKn = Math.max(fix.sogKn ?? 0, (isRecent && lastGoodFix.sogKn) || 0);
  if (speedKn < MIN_UNDER_WAY_SPEED_KN || !isInland(basemap, fix)) return null;
  if (lastGoodFix && isLandExpected(basemap, fix, lastGoodFix)) return null;
  return { kind: 'onLand', receiver, speedKn };
}
