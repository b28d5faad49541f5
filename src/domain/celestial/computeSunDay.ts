import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import type { TimeRange } from '../timeZones';
import { computeBodyDay, type BodyDay } from './computeBodyDay';
import { createSkyTrack, type SkyTrack } from './createSkyTrack';
import type { Crossing } from './findZeroCrossings';
import { findAltitudeCrossings, getCenterAltitudeDeg, getLimbAltitudeDeg } from './skyEvents';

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

function computeTwilight(limit: TwilightLimit, track: SkyTrack, range: TimeRange): Twilight {
  const crossings = findAltitudeCrossings(track, limit.altitudeDeg, range);
  const listTimesMs = (kind: Crossing['kind']) =>
    crossings.filter(crossing => crossing.kind === kind).map(({ timeMs }) => timeMs);
  const twilight = { ...limit, dawnTimesMs: listTimesMs('rise'), duskTimesMs: listTimesMs('set') };
  if (crossings.length > 0) return { ...twilight, status: 'crosses' };
  const isAbove = getCenterAltitudeDeg(track, range.startMs) > limit.altitudeDeg;
  return { ...twilight, status: isAbove ? 'alwaysAbove' : 'alwaysBelow' };
}

function computeLightLevel(track: SkyTrack, timeMs: number): LightLevel {
  if (getLimbAltitudeDeg(track, timeMs) > 0) return 'day';
  const altitudeDeg = getCenterAltitudeDeg(track, timeMs);
  return TWILIGHT_LIMITS.find(limit => altitudeDeg > limit.altitudeDeg)?.kind ?? 'night';
}

function splitIntoLightPeriods(track: SkyTrack, boundariesMs: number[]): LightPeriod[] {
  const sortedMs = [...boundariesMs].sort((left, right) => left - right);
  return sortedMs.slice(1).map((endMs, index) => {
    const startMs = getItemAt(sortedMs, index);
    return { startMs, endMs, level: computeLightLevel(track, (startMs + endMs) / 2) };
  });
}

export function computeSunDay(position: Position, range: TimeRange): SunDay {
  const track = createSkyTrack('sun', position);
  const bodyDay = computeBodyDay(track, range);
  const twilights = TWILIGHT_LIMITS.map(limit => computeTwilight(limit, track, range));
  const lightPeriods = splitIntoLightPeriods(track, [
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
