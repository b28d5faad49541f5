import { Body, SearchAltitude, SearchRiseSet } from 'astronomy-engine';
import type { Position } from '../../geodesy/position';
import { DAY_MS, HOUR_MS } from '../../time';
import type { TimeRange } from '../../timeZones';
import { collectEventTimes } from '../collectEventTimes';
import { TWILIGHT_LIMITS } from '../computeSunDay';
import { createEphemerisTime, createSeaLevelObserver } from '../ephemeris';
import { SEARCH_DIRECTIONS, type RiseSetEvent } from '../findRiseSetEvents';

const [CIVIL_LIMIT, NAUTICAL_LIMIT] = TWILIGHT_LIMITS;
const MAX_HALF_DURATION_MS = 6 * HOUR_MS;
/** Applies at high latitudes, on a side where the Sun reaches no further limit. */
const DEFAULT_HALF_DURATION_MS = HOUR_MS;

/** From sunset to the end of nautical twilight, or from its start to sunrise. */
export interface SightTwilight extends TimeRange {
  sunEvent: RiseSetEvent['kind'];
  /** Sunrise or sunset. Like `nauticalMs`, it is null where the Sun does not reach that limit. */
  horizonMs: number | null;
  civilMs: number;
  nauticalMs: number | null;
}

function computeTwilight(
  position: Position,
  { kind, timeMs: civilMs }: RiseSetEvent,
): SightTwilight {
  const observer = createSeaLevelObserver(position);
  const direction = SEARCH_DIRECTIONS[kind];
  const time = createEphemerisTime(civilMs);
  // A negative limit searches backwards.
  const limitDays = (direction * MAX_HALF_DURATION_MS) / DAY_MS;
  const [horizonMs = null, nauticalMs = null] = [
    SearchRiseSet(Body.Sun, observer, direction, time, limitDays),
    SearchAltitude(Body.Sun, observer, direction, time, -limitDays, NAUTICAL_LIMIT.altitudeDeg),
  ].map(eventTime => eventTime?.date.getTime());
  const boundsMs = [
    horizonMs ?? civilMs + direction * DEFAULT_HALF_DURATION_MS,
    nauticalMs ?? civilMs - direction * DEFAULT_HALF_DURATION_MS,
  ];
  const range = { startMs: Math.min(...boundsMs), endMs: Math.max(...boundsMs) };
  return { ...range, sunEvent: kind, horizonMs, civilMs, nauticalMs };
}

/** Returns the twilight in progress or the next, or null if the Sun does not cross −6° in a day. */
export function findSightTwilight(position: Position, nowMs: number): SightTwilight | null {
  const observer = createSeaLevelObserver(position);
  const findCrossings = (kind: RiseSetEvent['kind']) => {
    const direction = SEARCH_DIRECTIONS[kind];
    return collectEventTimes(
      (time, limitDays) =>
        SearchAltitude(Body.Sun, observer, direction, time, limitDays, CIVIL_LIMIT.altitudeDeg),
      nowMs - MAX_HALF_DURATION_MS,
      nowMs + DAY_MS,
    ).map(timeMs => ({ kind, timeMs }));
  };
  const crossings = [...findCrossings('rise'), ...findCrossings('set')];
  for (const crossing of crossings.sort((left, right) => left.timeMs - right.timeMs)) {
    const twilight = computeTwilight(position, crossing);
    if (twilight.endMs > nowMs) return twilight;
  }
  return null;
}
