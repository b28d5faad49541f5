import { SearchRiseSet } from 'astronomy-engine';
import type { Position } from '../geodesy/position';
import type { CelestialBody } from './body';
import { collectEventTimes } from './collectEventTimes';
import { createSeaLevelObserver, resolveEphemerisBody } from './ephemeris';

/** The `direction` argument of astronomy-engine's altitude searches. */
export const SEARCH_DIRECTIONS = { rise: 1, set: -1 };

export interface RiseSetEvent {
  timeMs: number;
  kind: 'rise' | 'set';
}

/**
 * Returns the risings and settings in [`startMs`, `endMs`), in time order. As in the almanac, the
 * upper limb is then on the horizon of an observer at sea level, with 34′ of refraction.
 */
export function findRiseSetEvents(
  body: CelestialBody,
  position: Position,
  startMs: number,
  endMs: number,
): RiseSetEvent[] {
  const observer = createSeaLevelObserver(position);
  const findEvents = (kind: RiseSetEvent['kind']) =>
    collectEventTimes(
      (time, limitDays) => {
        const ephemerisBody = resolveEphemerisBody(body, time);
        return SearchRiseSet(ephemerisBody, observer, SEARCH_DIRECTIONS[kind], time, limitDays);
      },
      startMs,
      endMs,
    ).map(timeMs => ({ timeMs, kind }));
  return [...findEvents('rise'), ...findEvents('set')].sort(
    (left, right) => left.timeMs - right.timeMs,
  );
}
