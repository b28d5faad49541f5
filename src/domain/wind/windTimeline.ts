import { HOUR_MS } from '../time';
import type { WindGrid } from './windGrid';

const TIMELINE_MS = 48 * HOUR_MS;

export interface WindTimeline {
  startMs: number;
  endMs: number;
  /** True if the forecast ended in the past. The timeline is then its last 48 hours. */
  isExpired: boolean;
}

/** Returns the 48 hours from the current hour, limited to the times that `grids` cover. */
export function computeWindTimeline(grids: readonly WindGrid[], nowMs: number): WindTimeline {
  const validTimesMs = grids.flatMap(grid => grid.validTimesMs);
  const firstMs = Math.min(...validTimesMs);
  const lastMs = Math.max(...validTimesMs);
  const isExpired = nowMs >= lastMs;
  const currentHourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const startMs = Math.max(firstMs, isExpired ? lastMs - TIMELINE_MS : currentHourMs);
  return { startMs, endMs: Math.min(lastMs, startMs + TIMELINE_MS), isExpired };
}
