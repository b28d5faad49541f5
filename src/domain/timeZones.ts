// dayjs's timezone plugin parses the output of toLocaleString, which fails on Hermes. Offsets come
// from Intl.DateTimeFormat instead. `timeZone` is an IANA name, and `date` is YYYY-MM-DD.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { padNumber } from './text/formatNumbers';
import { DAY_MS, MINUTE_MS } from './time';

dayjs.extend(utc);

/** `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function containsTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

const formattersByZone: Record<string, Intl.DateTimeFormat> = {};
const midnightOffsetsByZone: Record<string, Record<number, number>> = {};

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  return (formattersByZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }));
}

function readZoneOffsetMinutes(timeMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(timeMs);
  const getPart = (type: string) => Number(parts.find(part => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // Some engines format the first hour of a date as 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

/** `Intl` is slow on phones, so each UTC midnight is read once. */
function getMidnightOffsetMinutes(dayIndex: number, timeZone: string): number {
  const offsetsByDay = (midnightOffsetsByZone[timeZone] ??= {});
  return (offsetsByDay[dayIndex] ??= readZoneOffsetMinutes(dayIndex * DAY_MS, timeZone));
}

/** Returns the offset of `timeZone` from UTC at `timeMs`. East is positive. */
export function getZoneOffsetMinutes(timeMs: number, timeZone: string): number {
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMinutes = getMidnightOffsetMinutes(dayIndex, timeZone);
  const hasClockChange = offsetMinutes !== getMidnightOffsetMinutes(dayIndex + 1, timeZone);
  return hasClockChange ? readZoneOffsetMinutes(timeMs, timeZone) : offsetMinutes;
}

/**
 * Returns a dayjs whose fields show `timeMs` at a fixed offset. Use it only for formatting: its
 * instant is shifted, because dayjs's `utcOffset` is an hour out near the device's own DST changes.
 */
export function getOffsetWallClock(timeMs: number, offsetMinutes: number): Dayjs {
  return dayjs.utc(timeMs + offsetMinutes * MINUTE_MS);
}

/** Returns a dayjs whose fields show `timeMs` in `timeZone`, for `formatDate`. */
export function getZoneWallClock(timeMs: number, timeZone: string): Dayjs {
  return getOffsetWallClock(timeMs, getZoneOffsetMinutes(timeMs, timeZone));
}

function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the calendar date of `timeMs` in `timeZone`. */
export function getZoneDate(timeMs: number, timeZone: string): string {
  return getUtcDate(timeMs + getZoneOffsetMinutes(timeMs, timeZone) * MINUTE_MS);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/**
 * Returns the first instant at which the clocks of `timeZone` show `time` (HH:mm) on `date`. A time
 * that a DST change skips is moved forward by the length of the gap.
 */
export function getZoneTimeMs(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map(timeMs => wallClockMs - getZoneOffsetMinutes(timeMs, timeZone) * MINUTE_MS)
    .filter(timeMs => getZoneWallClock(timeMs, timeZone).valueOf() >= wallClockMs);
  return Math.min(...candidatesMs);
}

/** Returns the span of `date` in `timeZone`, which is 23 or 25 hours at a DST change. */
export function getZoneDateBounds(date: string, timeZone: string): TimeRange {
  return {
    startMs: getZoneTimeMs(date, '00:00', timeZone),
    endMs: getZoneTimeMs(addDaysToDate(date, 1), '00:00', timeZone),
  };
}

/** Formats as "UTC", "UTC+4", "UTC+3:30" or "UTC−5". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${padNumber(minutes, 2)}`;
}
