import { z } from 'zod';
import { computeDistanceM } from '../geodesy/greatCircle';
import { positionSchema, type Position } from '../geodesy/position';
import { computeOffsetNm } from '../radar/computeOffsetNm';
import { HOUR_MS, SECOND_MS } from '../time';
import { NAUTICAL_MILE_M } from '../units/convertUnits';

export const MAX_TRACK_POINT_COUNT = 600;
const THINNED_POINT_COUNT = 450;
const MIN_INTERVAL_MS = 5 * SECOND_MS;
/** About one semidiurnal tide. */
const MAX_AGE_MS = 13 * HOUR_MS;
/** A millionth of a degree is about 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;

export const trackPointSchema = positionSchema.extend({ timeMs: z.number() });

export type TrackPoint = z.infer<typeof trackPointSchema>;

export interface AnchorOffset {
  eastM: number;
  northM: number;
}

export function computeAnchorOffset(anchor: Position, position: Position): AnchorOffset {
  const { east, north } = computeOffsetNm(anchor, position);
  return { eastM: east * NAUTICAL_MILE_M, northM: north * NAUTICAL_MILE_M };
}

/** Keeps one point in each equal interval: the furthest from `anchor`, so that no peak is lost. */
function decimateTrack(track: TrackPoint[], anchor: Position, nowMs: number): TrackPoint[] {
  const recentPoints = track.filter(point => nowMs - point.timeMs <= MAX_AGE_MS);
  const startMs = recentPoints[0]?.timeMs ?? nowMs;
  const pointsByInterval = new Map<number, TrackPoint>();
  for (const point of recentPoints) {
    const index = Math.floor((THINNED_POINT_COUNT * (point.timeMs - startMs)) / (nowMs - startMs));
    const keptPoint = pointsByInterval.get(index);
    if (!keptPoint || computeDistanceM(anchor, point) > computeDistanceM(anchor, keptPoint)) {
      pointsByInterval.set(index, point);
    }
  }
  return [...pointsByInterval.values()];
}

/** Returns `track` itself if `fix` follows its last point too soon. */
export function extendTrack(track: TrackPoint[], anchor: Position, fix: TrackPoint): TrackPoint[] {
  const { timeMs } = fix;
  const intervalMs = timeMs - (track[track.length - 1]?.timeMs ?? -Infinity);
  // The clock was set back, so the track moves to the new clock.
  if (intervalMs < 0) return track.map(point => ({ ...point, timeMs: point.timeMs + intervalMs }));
  if (intervalMs < MIN_INTERVAL_MS) return track;
  const lat = Number(fix.lat.toFixed(COORDINATE_DIGIT_COUNT));
  const lon = Number(fix.lon.toFixed(COORDINATE_DIGIT_COUNT));
  const points =
    track.length < MAX_TRACK_POINT_COUNT ? track : decimateTrack(track, anchor, timeMs);
  return [...points, { lat, lon, timeMs }];
}
