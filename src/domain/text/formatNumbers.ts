import { SECOND_MS } from '../time';

/** Shown for a value that is not known. */
export const UNKNOWN_VALUE = '—';

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats with Western digits and a true minus sign, and never as "−0.0". */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Formats any angle as a three-figure bearing from 000° to 359°. */
export function formatBearing(bearingDeg: number): string {
  return `${padNumber(((Math.round(bearingDeg) % 360) + 360) % 360, 3)}°`;
}

export function formatPercent(fraction: number | null): string {
  return fraction === null ? UNKNOWN_VALUE : `${Math.round(fraction * 100)}%`;
}

/** Formats as m:ss, rounding up so that 0:00 appears only when the time has run out. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60, 2)}`;
}
