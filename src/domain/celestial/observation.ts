import type { Position } from '../geodesy/position';
import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/digits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { getOffsetWallClock } from '../timeZones';
import type { CelestialBody } from './body';

export interface Observation {
  body: CelestialBody;
  position: Position;
  timeMs: number;
}

/** The predicted rotation of the Earth (ΔT), and so the Moon's position, degrades in later years. */
export const SUPPORTED_YEARS = { min: 1950, max: 2050 };
/** How far the chronometer may be ahead of the phone's clock. */
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

const SEPARATED_TIME_PATTERN = /^(\d{1,2})[:., -]+(\d\d)[:., -]+(\d\d)$/;
const COMPACT_TIME_PATTERN = /^(\d\d)(\d\d)(\d\d)$/;

/** `date` is YYYY-MM-DD. */
export function isDateSupported(date: string): boolean {
  const year = Number.parseInt(date, 10);
  return year >= SUPPORTED_YEARS.min && year <= SUPPORTED_YEARS.max;
}

export function formatUtDate(timeMs: number): string {
  return getOffsetWallClock(timeMs, 0).format('YYYY-MM-DD');
}

/**
 * Parses "05:24:36" or "052436" into milliseconds after midnight. The seconds are required,
 * because four of them move a line of position by up to a mile.
 */
export function parseTimeOfDay(
  text: string,
): ParseResult<number, 'invalid_format' | 'out_of_range'> {
  const normalizedText = normalizeDigits(text).trim();
  const match =
    SEPARATED_TIME_PATTERN.exec(normalizedText) ?? COMPACT_TIME_PATTERN.exec(normalizedText);
  if (!match) return { ok: false, errorCode: 'invalid_format' };
  const [hours = 0, minutes = 0, seconds = 0] = match.slice(1).map(Number);
  if (hours > 23 || minutes > 59 || seconds > 59) return { ok: false, errorCode: 'out_of_range' };
  return { ok: true, value: hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS };
}

/** Returns the UT date on which `timeText` last occurred, or today's while it is incomplete. */
export function inferUtDate(timeText: string, nowMs: number): string {
  const time = parseTimeOfDay(timeText);
  return formatUtDate(time.ok ? nowMs + MAX_CLOCK_SKEW_MS - time.value : nowMs);
}
