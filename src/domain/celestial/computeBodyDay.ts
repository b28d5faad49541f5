import { SearchHourAngle } from 'astronomy-engine';
import { createRange } from '../arrays';
import type { Position } from '../geodesy/position';
import type { TimeRange } from '../timeZones';
import type { SolarSystemBody } from './body';
import { collectEventTimes } from './collectEventTimes';
import { computeSkyPosition, isAboveHorizon } from './computeSkyPosition';
import { createSeaLevelObserver, resolveEphemerisBody } from './ephemeris';
import { findRiseSetEvents, type RiseSetEvent } from './findRiseSetEvents';

const PATH_INTERVAL_COUNT = 24;

export interface SkyPoint {
  timeMs: number;
  altitudeDeg: number;
  azimuthDeg: number;
}

export interface BodyEvent extends SkyPoint {
  kind: RiseSetEvent['kind'] | 'meridianPassage';
}

type HorizonStatus = 'risesAndSets' | 'noRise' | 'noSet' | 'alwaysAbove' | 'alwaysBelow';

export interface BodyDay {
  /** In time order. At high latitudes a kind can occur twice, or not at all. */
  events: BodyEvent[];
  horizonStatus: HorizonStatus;
  path: SkyPoint[];
}

/** Returns the times of upper transit in `range`, whether or not the body is above the horizon. */
export function findMeridianPassages(
  body: SolarSystemBody,
  position: Position,
  range: TimeRange,
): number[] {
  const observer = createSeaLevelObserver(position);
  return collectEventTimes(
    time => SearchHourAngle(resolveEphemerisBody(body, time), observer, 0, time).time,
    range.startMs,
    range.endMs,
  );
}

function getHorizonStatus(crossings: RiseSetEvent[], isInitiallyAbove: boolean): HorizonStatus {
  if (crossings.length === 0) return isInitiallyAbove ? 'alwaysAbove' : 'alwaysBelow';
  if (crossings.every(({ kind }) => kind === 'set')) return 'noRise';
  if (crossings.every(({ kind }) => kind === 'rise')) return 'noSet';
  return 'risesAndSets';
}

export function computeBodyDay(
  body: SolarSystemBody,
  position: Position,
  range: TimeRange,
): BodyDay {
  const { startMs, endMs } = range;
  const computePoint = (timeMs: number): SkyPoint => {
    const { altitudeDeg, azimuthDeg } = computeSkyPosition(body, position, timeMs);
    return { timeMs, altitudeDeg, azimuthDeg };
  };
  const crossings = findRiseSetEvents(body, position, startMs, endMs);
  const passages = findMeridianPassages(body, position, range).map(timeMs => ({
    timeMs,
    kind: 'meridianPassage' as const,
  }));
  const intervalMs = (endMs - startMs) / PATH_INTERVAL_COUNT;
  return {
    events: [...crossings, ...passages]
      .map(({ kind, timeMs }) => ({ kind, ...computePoint(timeMs) }))
      .sort((left, right) => left.timeMs - right.timeMs),
    horizonStatus: getHorizonStatus(
      crossings,
      isAboveHorizon(computeSkyPosition(body, position, startMs)),
    ),
    path: createRange(PATH_INTERVAL_COUNT + 1).map(index =>
      computePoint(startMs + index * intervalMs),
    ),
  };
}
