import type { Position } from '../../geodesy/position';
import { DAY_MS, HOUR_MS } from '../../time';
import type { TimeRange } from '../../timeZones';
import { TWILIGHT_LIMITS } from '../computeSunDay';
import { createSkyTrack, type SkyTrack } from '../createSkyTrack';
import type { Crossing } from '../findZeroCrossings';
import { findAltitudeCrossings, findRiseSetEvents } from '../skyEvents';

const [CIVIL_LIMIT, NAUTICAL_LIMIT] = TWILIGHT_LIMITS;
const MAX_HALF_DURATION_MS = 6 * HOUR_MS;
/** The search stops at the first twilight, so it reads the ephemeris only that far. */
const SEARCH_STEP_MS = 10 * HOUR_MS;
/** Applies at high latitudes, on a side where the Sun reaches no further limit. */
const DEFAULT_HALF_DURATION_MS = HOUR_MS;

/** From sunset to the end of nautical twilight, or from its start to sunrise. */
export interface SightTwilight extends TimeRange {
  sunEvent: Crossing['kind'];
  /** Sunrise or sunset. Like `nauticalMs`, it is null where the Sun does not reach that limit. */
  horizonMs: number | null;
  civilMs: number;
  nauticalMs: number | null;
}

function computeTwilight(track: SkyTrack, { kind, timeMs: civilMs }: Crossing): SightTwilight {
  const before = { startMs: civilMs - MAX_HALF_DURATION_MS, endMs: civilMs };
  const after = { startMs: civilMs, endMs: civilMs + MAX_HALF_DURATION_MS };
  const [darkRange, brightRange] = kind === 'rise' ? [before, after] : [after, before];
  const findTimeMs = (crossings: Crossing[]) =>
    crossings.find(crossing => crossing.kind === kind)?.timeMs ?? null;
  const horizonMs = findTimeMs(findRiseSetEvents(track, brightRange));
  const nauticalMs = findTimeMs(
    findAltitudeCrossings(track, NAUTICAL_LIMIT.altitudeDeg, darkRange),
  );
  const direction = kind === 'rise' ? 1 : -1;
  const boundsMs = [
    horizonMs ?? civilMs + direction * DEFAULT_HALF_DURATION_MS,
    nauticalMs ?? civilMs - direction * DEFAULT_HALF_DURATION_MS,
  ];
  const range = { startMs: Math.min(...boundsMs), endMs: Math.max(...boundsMs) };
  return { ...range, sunEvent: kind, horizonMs, civilMs, nauticalMs };
}

/** Returns the twilight in progress or the next, or null if the Sun does not cross −6° in a day. */
export function findSightTwilight(position: Position, nowMs: number): SightTwilight | null {
  const track = createSkyTrack('sun', position);
  const endMs = nowMs + DAY_MS;
  for (let startMs = nowMs - MAX_HALF_DURATION_MS; startMs < endMs; startMs += SEARCH_STEP_MS) {
    const range = { startMs, endMs: Math.min(startMs + SEARCH_STEP_MS, endMs) };
    for (const crossing of findAltitudeCrossings(track, CIVIL_LIMIT.altitudeDeg, range)) {
      const twilight = computeTwilight(track, crossing);
      if (twilight.endMs > nowMs) return twilight;
    }
  }
  return null;
}
