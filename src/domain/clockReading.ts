import type { z } from 'zod';
import type { clockReadingSchema } from './clockReadingSchema';
import { SECOND_MS } from './time';

/** A smaller difference between the two clocks is drift. */
export const MIN_CLOCK_SHIFT_MS = SECOND_MS;

export type ClockReading = z.infer<typeof clockReadingSchema>;

/** Returns a lower bound on how far the wall clock was set back between two readings. */
export function computeClockRollbackMs(previous: ClockReading, current: ClockReading): number {
  const minElapsedMs = Math.max(0, current.monotonicMs - previous.monotonicMs);
  return Math.max(0, Math.round(previous.wallMs + minElapsedMs - current.wallMs));
}
