import { lruMemoize } from '@reduxjs/toolkit';
import { computeAnchorOffset, type TrackPoint } from '../../../../domain/anchor/swingTrack';
import { memoizeByObject } from '../../../../domain/memoizeByObject';
import { projectOffset } from './plotGeometry';

export interface DistanceSample {
  timeMs: number;
  distanceM: number;
}

/** Returns a function that measures each point once, until the anchor moves. */
export const getTrackSampler = lruMemoize((lat: number, lon: number) =>
  memoizeByObject((point: TrackPoint) => {
    const { eastM, northM } = computeAnchorOffset({ lat, lon }, point);
    return { eastM, northM, distanceM: Math.hypot(eastM, northM), timeMs: point.timeMs };
  }),
);

/** Returns a function that projects each point once, until the anchor or the scale changes. */
export const getTrackProjector = lruMemoize(
  (lat: number, lon: number, size: number, pointsPerM: number) => {
    const getSample = getTrackSampler(lat, lon);
    return memoizeByObject((point: TrackPoint) => {
      const { x, y } = projectOffset({ size, pointsPerM }, getSample(point));
      return { x, y, timeMs: point.timeMs };
    });
  },
);

/**
 * Splits `samples` where two are more than `maxGapMs` apart. Of each `intervalMs` it keeps the
 * furthest sample, so that no peak is lost, a run's first sample and the last one of all.
 */
export function listTraceRuns(samples: DistanceSample[], intervalMs: number, maxGapMs: number) {
  const runs: DistanceSample[][] = [];
  const lastSample = samples[samples.length - 1];
  let run: DistanceSample[] = [];
  let previousMs = -Infinity;
  for (const sample of samples) {
    if (sample.timeMs - previousMs > maxGapMs) runs.push((run = []));
    const isSameInterval =
      Math.floor(sample.timeMs / intervalMs) === Math.floor(previousMs / intervalMs);
    const keptSample = run[run.length - 1];
    const isReplaceable = keptSample && run.length > 1 && isSameInterval;
    if (!isReplaceable || sample === lastSample) run.push(sample);
    else if (sample.distanceM > keptSample.distanceM) run[run.length - 1] = sample;
    previousMs = sample.timeMs;
  }
  return runs;
}
