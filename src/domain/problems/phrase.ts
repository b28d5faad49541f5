import { formatClockTime } from '../clockZone';
import { formatBearing, formatDecimal, padNumber } from '../text/formatNumbers';
import { MINUTE_MS, MINUTES_PER_HOUR } from '../time';
import type { TermId } from './messageIds';

export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface Measure {
  figure: string;
  unit: 'mile' | 'kn' | 'm' | 'minute' | 'hour';
}

/** A string is notation, which is the same in both languages. */
export type Fragment = string | Measure | { termId: TermId };
/** Text without a language. The screen translates its fragments and joins them with spaces. */
export type Phrase = Fragment | Fragment[];

export function describeMiles(distanceNm: number, fractionDigitCount = 1): Measure {
  return { figure: formatDecimal(distanceNm, fractionDigitCount), unit: 'mile' };
}

export function describeKnots(speedKn: number): Measure {
  return { figure: formatTenths(speedKn), unit: 'kn' };
}

export function describeMetres(heightM: number): Measure {
  return { figure: formatTenths(heightM), unit: 'm' };
}

export function formatTenths(value: number): string {
  return formatDecimal(value, 1);
}

export function formatWholeDegrees(angleDeg: number): string {
  return `${formatDecimal(angleDeg, 0)}°`;
}

export function formatTrueBearing(bearingDeg: number, fractionDigitCount: 0 | 1 = 0): string {
  return `${formatBearing(bearingDeg, fractionDigitCount)}T`;
}

/** The letter is in brackets, because 086°C reads as a temperature. */
export function formatCompassBearing(bearingDeg: number, fractionDigitCount: 0 | 1 = 0): string {
  return `${formatBearing(bearingDeg, fractionDigitCount)}(C)`;
}

/** Formats minutes after any midnight, by default as four figures. */
export function formatClock(
  timeMinutes: number,
  style: 'fourFigures' | 'minutes' = 'fourFigures',
): string {
  return formatClockTime(Math.round(timeMinutes) * MINUTE_MS, 0, style);
}

/** Formats a non-negative duration for an equation, as 2h 05m. */
export function formatInterval(durationMinutes: number): string {
  const minutes = Math.round(durationMinutes);
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}h ${padNumber(minutes % MINUTES_PER_HOUR, 2)}m`;
}

/** Formats as +4 or −4. */
export function formatSigned(
  value: number,
  formatMagnitude: (magnitude: number) => string = String,
): string {
  return `${value < 0 ? '−' : '+'}${formatMagnitude(Math.abs(value))}`;
}

/** Formats the addition of `value` in an equation, as "− 18°". */
export function formatAddend(
  value: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  return formatSigned(value, magnitude => ` ${formatMagnitude(magnitude)}`);
}

/** Formats the argument of a sine or cosine, in brackets if it is negative. */
export function formatArgument(angleDeg: number): string {
  const text = `${formatDecimal(angleDeg, 3)}°`;
  return angleDeg < 0 ? `(${text})` : text;
}
