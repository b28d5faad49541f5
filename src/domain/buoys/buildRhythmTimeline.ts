import { createRange } from '../arrays';
import type { Flash, LightRhythm } from './buoy';

/** One period of Q or VQ is a single flash, which would not read as a continuous rhythm. */
const MIN_DURATION_MS = 5000;

/** Repeats `rhythm` for as many whole periods as make it readable in a still diagram. */
export function buildRhythmTimeline(rhythm: LightRhythm): { durationMs: number; flashes: Flash[] } {
  const periodCount = Math.ceil(MIN_DURATION_MS / rhythm.periodMs);
  return {
    durationMs: periodCount * rhythm.periodMs,
    flashes: createRange(periodCount).flatMap(periodIndex =>
      rhythm.flashes.map(flash => ({
        ...flash,
        startMs: flash.startMs + periodIndex * rhythm.periodMs,
      })),
    ),
  };
}
