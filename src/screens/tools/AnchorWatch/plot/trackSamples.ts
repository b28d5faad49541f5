import { lruMemoize } from '@reduxjs/toolkit';
import { computeAnchorOffset, type TrackPoint } from '../../../../domain/anchor/swingTrack';
import { memoizeByObject } from '../../../../domain/memoizeByObject';

export interface DistanceSample {
  timeMs: number;
  distanceM: number;
}

/** Returns a function that measures each point once, until the anchor moves. */
const getTrackSampler = lruMemoize((lat: number, lon: number) =>
  memoizeByObject((point: TrackPoint) => {
    const { eastM, northM } = computeAnchorOffset({ lat, lon }, point);
    return { eastM, northM, distanceM: Math.sqrt(eastM ** 2 + northM ** 2), timeMs: point.timeMs };
  }),
);

/** The plot and the trace share the result. */
export const getTrackSamples = lruMemoize((track: TrackPoint[], lat: number, lon: number) =>
  track.map(getTrackSampler(lat, lon)),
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
  let intervalEndMs = -Infinity;
  for (const sample of samples) {
    if (sample.timeMs - previousMs > maxGapMs) runs.push((run = []));
    const isSameInterval = sample.timeMs < intervalEndMs;
    if (!isSameInterval) intervalEndMs = (Math.floor(sample.timeMs / intervalMs) + 1) * intervalMs;
    const keptSample = run[run.length - 1];
    const isReplaceable = keptSample && run.length > 1 && isSameInterval;
    if (!isReplaceable || sample === lastSample) run.push(sample);
    else if (sample.distanceM > keptSample.distanceM) run[run.length - 1] = sample;
    previousMs = sample.timeMs;
  }
  return runs;
}
