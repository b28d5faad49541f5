import { padNumber } from './text/formatNumbers';
import { DAY_MS, MINUTE_MS } from './time';
import {
  formatUtcOffset,
  getOffsetWallClock,
  getZoneDateBounds,
  getZoneOffsetMinutes,
  type TimeRange,
} from './timeZones';

export const CLOCK_PATTERNS = { minutes: 'HH:mm', seconds: 'HH:mm:ss', fourFigures: 'HHmm' };
const ZONE_WIDTH_DEG = 15;

/** A port's IANA zone, or the fixed UTC offset of a ship's clocks in minutes. */
export type ClockZone = string | number;

/** Returns the offset of zone time, which is kept for 7.5° on each side of a standard meridian. */
export function getNauticalOffsetMinutes(lon: number): number {
  return Math.round(lon / ZONE_WIDTH_DEG) * 60;
}

function getClockOffsetMinutes(timeMs: number, zone: ClockZone): number {
  return typeof zone === 'number' ? zone : getZoneOffsetMinutes(timeMs, zone);
}

export function getClockDateBounds(date: string, zone: ClockZone): TimeRange {
  if (typeof zone === 'string') return getZoneDateBounds(date, zone);
  const startMs = Date.parse(date) - zone * MINUTE_MS;
  return { startMs, endMs: startMs + DAY_MS };
}

export function getClockDate(timeMs: number, zone: ClockZone): string {
  return getOffsetWallClock(timeMs, getClockOffsetMinutes(timeMs, zone)).format('YYYY-MM-DD');
}

/**
 * Formats a time of day. The `almanac` style rounds to the nearest minute within the date, so
 * 23:59:45 is 24:00. The other styles truncate, as a clock does.
 */
export function formatClockTime(
  timeMs: number,
  zone: ClockZone,
  style: keyof typeof CLOCK_PATTERNS | 'almanac' = 'almanac',
): string {
  const offsetMinutes = getClockOffsetMinutes(timeMs, zone);
  if (style !== 'almanac' && style !== 'minutes')
    return getOffsetWallClock(timeMs, offsetMinutes).format(CLOCK_PATTERNS[style]);
  // Tables and drags format many of these, so they avoid dayjs.
  const wallClockMs = timeMs + offsetMinutes * MINUTE_MS;
  const exactMinutes = (wallClockMs - Math.floor(wallClockMs / DAY_MS) * DAY_MS) / MINUTE_MS;
  const minutes = style === 'almanac' ? Math.round(exactMinutes) : Math.floor(exactMinutes);
  return `${padNumber(Math.floor(minutes / 60), 2)}:${padNumber(minutes % 60, 2)}`;
}

export function formatClockOffset(timeMs: number, zone: ClockZone): string {
  return formatUtcOffset(getClockOffsetMinutes(timeMs, zone));
}

/** Names the offsets of `timesMs`: "UTC+4", or "UTC / UTC+1" if they span a change of the clocks. */
export function formatClockOffsets(timesMs: number[], zone: ClockZone): string {
  const sortedMs = [...timesMs].sort((left, right) => left - right);
  return [...new Set(sortedMs.map(timeMs => formatClockOffset(timeMs, zone)))].join(' / ');
}
