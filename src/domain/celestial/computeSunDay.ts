import { Body, SearchAltitude } from 'astronomy-engine';
import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import type { TimeRange } from '../timeZones';
import { collectEventTimes } from './collectEventTimes';
import { computeBodyDay, type BodyDay } from './computeBodyDay';
import { computeSkyPosition, isAboveHorizon } from './computeSkyPosition';
import { createSeaLevelObserver } from './ephemeris';
import { SEARCH_DIRECTIONS } from './findRiseSetEvents';

/** The altitude of the Sun's centre at the dark end of each twilight, brightest first. */
export const TWILIGHT_LIMITS = [
  { kind: 'civil', altitudeDeg: -6 },
  { kind: 'nautical', altitudeDeg: -12 },
  { kind: 'astronomical', altitudeDeg: -18 },
] as const;

type TwilightLimit = (typeof TWILIGHT_LIMITS)[number];
type LightLevel = 'day' | TwilightLimit['kind'] | 'night';

export type Twilight = TwilightLimit & {
  dawnTimesMs: number[];
  duskTimesMs: number[];
  /** The Sun's relation to `altitudeDeg` during the day. */
  status: 'crosses' | 'alwaysAbove' | 'alwaysBelow';
};

interface LightPeriod extends TimeRange {
  level: LightLevel;
}

export interface SunDay extends BodyDay {
  twilights: Twilight[];
  /** Consecutive periods that cover the whole day. */
  lightPeriods: LightPeriod[];
  daylightMs: number;
}

function computeTwilight(
  limit: TwilightLimit,
  position: Position,
  { startMs, endMs }: TimeRange,
): Twilight {
  const observer = createSeaLevelObserver(position);
  const findCrossings = (direction: number) =>
    collectEventTimes(
      (time, limitDays) =>
        SearchAltitude(Body.Sun, observer, direction, time, limitDays, limit.altitudeDeg),
      startMs,
      endMs,
    );
  const dawnTimesMs = findCrossings(SEARCH_DIRECTIONS.rise);
  const duskTimesMs = findCrossings(SEARCH_DIRECTIONS.set);
  const twilight = { ...limit, dawnTimesMs, duskTimesMs };
  if (dawnTimesMs.length + duskTimesMs.length > 0) return { ...twilight, status: 'crosses' };
  const isAbove = computeSkyPosition('sun', position, startMs).altitudeDeg > limit.altitudeDeg;
  return { ...twilight, status: isAbove ? 'alwaysAbove' : 'alwaysBelow' };
}

function computeLightLevel(position: Position, timeMs: number): LightLevel {
  const sun = computeSkyPosition('sun', position, timeMs);
  if (isAboveHorizon(sun)) return 'day';
  return TWILIGHT_LIMITS.find(limit => sun.altitudeDeg > limit.altitudeDeg)?.kind ?? 'night';
}

function splitIntoLightPeriods(position: Position, boundariesMs: number[]): LightPeriod[] {
  const sortedMs = [...boundariesMs].sort((left, right) => left - right);
  return sortedMs.slice(1).map((endMs, index) => {
    const startMs = getItemAt(sortedMs, index);
    return { startMs, endMs, level: computeLightLevel(position, (startMs + endMs) / 2) };
  });
}

export function computeSunDay(position: Position, range: TimeRange): SunDay {
  const bodyDay = computeBodyDay('sun', position, range);
  const twilights = TWILIGHT_LIMITS.map(limit => computeTwilight(limit, position, range));
  const lightPeriods = splitIntoLightPeriods(position, [
    range.startMs,
    range.endMs,
    ...bodyDay.events.filter(({ kind }) => kind !== 'meridianPassage').map(({ timeMs }) => timeMs),
    ...twilights.flatMap(({ dawnTimesMs, duskTimesMs }) => [...dawnTimesMs, ...duskTimesMs]),
  ]);
  const daylightMs = lightPeriods
    .filter(({ level }) => level === 'day')
    .reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
  return { ...bodyDay, twilights, lightPeriods, daylightMs };
}
