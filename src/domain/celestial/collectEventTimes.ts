import type { AstroTime } from 'astronomy-engine';
import { DAY_MS, MINUTE_MS } from '../time';
import { createEphemerisTime } from './ephemeris';

type EventSearch = (startTime: AstroTime, limitDays: number) => AstroTime | null;

/** Repeats `searchNext` to return every occurrence of an event in [`startMs`, `endMs`). */
export function collectEventTimes(
  searchNext: EventSearch,
  startMs: number,
  endMs: number,
): number[] {
  const timesMs: number[] = [];
  let cursorMs = startMs;
  while (cursorMs < endMs) {
    const eventTime = searchNext(createEphemerisTime(cursorMs), (endMs - cursorMs) / DAY_MS);
    const timeMs = eventTime?.date.getTime();
    if (timeMs === undefined || timeMs >= endMs) break;
    timesMs.push(timeMs);
    // A search that starts at an event can converge on that same event.
    cursorMs = timeMs + MINUTE_MS;
  }
  return timesMs;
}
