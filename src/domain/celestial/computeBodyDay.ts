import { createRange } from '../arrays';
import type { TimeRange } from '../timeZones';
import type { SkyTrack } from './createSkyTrack';
import type { Crossing } from './findZeroCrossings';
import { findMeridianPassages, findRiseSetEvents, getLimbAltitudeDeg } from './skyEvents';

const PATH_INTERVAL_COUNT = 24;

export interface SkyPoint {
  timeMs: number;
  altitudeDeg: number;
  azimuthDeg: number;
}

export interface BodyEvent extends SkyPoint {
  kind: Crossing['kind'] | 'meridianPassage';
}

type HorizonStatus = 'risesAndSets' | 'noRise' | 'noSet' | 'alwaysAbove' | 'alwaysBelow';

export interface BodyDay {
  /** In time order. At high latitudes a kind can occur twice, or not at all. */
  events: BodyEvent[];
  horizonStatus: HorizonStatus;
  path: SkyPoint[];
}

function getHorizonStatus(crossings: Crossing[], isInitiallyAbove: boolean): HorizonStatus {
  if (crossings.length === 0) return isInitiallyAbove ? 'alwaysAbove' : 'alwaysBelow';
  if (crossings.every(({ kind }) => kind === 'set')) return 'noRise';
  if (crossings.every(({ kind }) => kind === 'rise')) return 'noSet';
  return 'risesAndSets';
}

export function computeBodyDay(track: SkyTrack, range: TimeRange): BodyDay {
  const { startMs, endMs } = range;
  const computePoint = (timeMs: number): SkyPoint => {
    const { altitudeDeg, azimuthDeg } = track.getPoint(timeMs);
    return { timeMs, altitudeDeg, azimuthDeg };
  };
  const crossings = findRiseSetEvents(track, range);
  const passages = findMeridianPassages(track, range).map(timeMs => ({
    timeMs,
    kind: 'meridianPassage' as const,
  }));
  const intervalMs = (endMs - startMs) / PATH_INTERVAL_COUNT;
  return {
    events: [...crossings, ...passages]
      .map(({ kind, timeMs }) => ({ kind, ...computePoint(timeMs) }))
      .sort((left, right) => left.timeMs - right.timeMs),
    horizonStatus: getHorizonStatus(crossings, getLimbAltitudeDeg(track, startMs) > 0),
    path: createRange(PATH_INTERVAL_COUNT + 1).map(index =>
      computePoint(startMs + index * intervalMs),
    ),
  };
}
