import { padNumber } from '../text/formatNumbers';
import { DAY_MS, MINUTE_MS } from '../time';
import {
  formatUtcOffset,
  getOffsetWallClock,
  getZoneDateBounds,
  getZoneOffsetMinutes,
  type TimeRange,
} from '../timeZones';
import { DEGREES_PER_HOUR } from './ephemeris';

/** A port's IANA zone, or the fixed UTC offset of a ship's clocks in minutes. */
export type ClockZone = string | number;

/** Returns the offset of zone time, which is kept for 7.5° on each side of a standard meridian. */
export function getNauticalOffsetMinutes(lon: number): number {
  return Math.round(lon / DEGREES_PER_HOUR) * 60;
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

/** Formats as HH:mm. Like the almanac it rounds to the nearest minute, so 23:59:45 is 24:00. */
export function formatClockTime(timeMs: number, zone: ClockZone): string {
  const wallClock = getOffsetWallClock(timeMs, getClockOffsetMinutes(timeMs, zone));
  const minuteCount = Math.round(wallClock.diff(wallClock.startOf('day')) / MINUTE_MS);
  return `${padNumber(Math.floor(minuteCount / 60), 2)}:${padNumber(minuteCount % 60, 2)}`;
}

export function formatClockOffset(timeMs: number, zone: ClockZone): string {
  return formatUtcOffset(getClockOffsetMinutes(timeMs, zone));
}

/** Names the offsets of `timesMs`: "UTC+4", or "UTC / UTC+1" if they span a change of the clocks. */
export function formatClockOffsets(timesMs: number[], zone: ClockZone): string {
  const sortedMs = [...timesMs].sort((left, right) => left - right);
  return [...new Set(sortedMs.map(timeMs => formatClockOffset(timeMs, zone)))].join(' / ');
}
