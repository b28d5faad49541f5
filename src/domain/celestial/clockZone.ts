import { DAY_MS, MINUTE_MS } from '../time';
import { getZoneDateBounds, getZoneOffsetMinutes, type TimeRange } from '../timeZones';
import { DEGREES_PER_HOUR } from './ephemeris';

/** A port's IANA zone, or the fixed UTC offset of a ship's clocks in minutes. */
export type ClockZone = string | number;

/** Returns the offset of zone time, which is kept for 7.5° on each side of a standard meridian. */
export function getNauticalOffsetMinutes(lon: number): number {
  return Math.round(lon / DEGREES_PER_HOUR) * 60;
}

export function getClockOffsetMinutes(timeMs: number, zone: ClockZone): number {
  return typeof zone === 'number' ? zone : getZoneOffsetMinutes(timeMs, zone);
}

export function getClockDateBounds(date: string, zone: ClockZone): TimeRange {
  if (typeof zone === 'string') return getZoneDateBounds(date, zone);
  const startMs = Date.parse(date) - zone * MINUTE_MS;
  return { startMs, endMs: startMs + DAY_MS };
}
