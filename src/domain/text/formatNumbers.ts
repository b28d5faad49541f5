import { normalizeBearing } from '../geodesy/angles';
import { SECOND_MS } from '../time';

/** Shown for a value that is not known. */
export const UNKNOWN_VALUE = '—';

export const LIMIT_FRACTION_DIGIT_COUNT = 2;

/** A boundary at which a verdict changes. */
export interface Limit {
  value: number;
  /** The test by which the verdict puts a reading above `value`. */
  comparison: '>' | '>=';
  /** The precision with which the limit itself is shown, if it is not that of `formatLimit`. */
  fractionDigitCount?: number;
}

/** Every pass mark, target and minimum that is shown as a percentage is a multiple of this. */
export const PASS_MARK_STEP_PERCENT = 10;

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Separates the thousands of an integer: "16,920". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function roundDecimal(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

/** Formats with Western digits and a true minus sign, and never as "−0.0". */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Formats a limit or a step of a scale without trailing zeros: "25", "2.5" or "12.86". */
export function formatLimit(value: number): string {
  return formatDecimal(value, LIMIT_FRACTION_DIGIT_COUNT).replace(/\.?0{1,2}$/, '');
}

function isAboveLimit(reading: number, { value, comparison }: Limit): boolean {
  return comparison === '>' ? reading > value : reading >= value;
}

/**
 * Formats `reading` so that it never contradicts its verdict: the figure is on the same side of each
 * displayed limit as `reading` is of the exact one. Where plain rounding would cross a limit, the
 * figure gets one more digit, so 2.54 above 2.5 is "2.54", and 2.501 is "2.51". `convertToDisplay`
 * applies to `reading` and `limits` alike.
 */
export function formatReading(
  reading: number,
  fractionDigitCount: number,
  limits: readonly Limit[] = [],
  convertToDisplay = (value: number) => value,
): string {
  const bounds = limits.map(limit => ({
    comparison: limit.comparison,
    value: roundDecimal(
      convertToDisplay(limit.value),
      limit.fractionDigitCount ?? LIMIT_FRACTION_DIGIT_COUNT,
    ),
    isLowerBound: isAboveLimit(reading, limit),
  }));
  const findCrossedBound = (figure: number) =>
    bounds.find(bound => isAboveLimit(figure, bound) !== bound.isLowerBound);

  const displayValue = convertToDisplay(reading);
  if (!findCrossedBound(roundDecimal(displayValue, fractionDigitCount))) {
    return formatDecimal(displayValue, fractionDigitCount);
  }

  const fineDigitCount = fractionDigitCount + 1;
  const bound = findCrossedBound(roundDecimal(displayValue, fineDigitCount));
  if (!bound) return formatDecimal(displayValue, fineDigitCount);

  const nearestFigure = roundDecimal(bound.value, fineDigitCount);
  const step = (bound.isLowerBound ? 1 : -1) / 10 ** fineDigitCount;
  const figure = findCrossedBound(nearestFigure) ? nearestFigure + step : nearestFigure;
  return formatDecimal(figure, fineDigitCount);
}

/** Formats any angle as a three-figure bearing: from 000° to 359°, or from 000.0° to 359.9°. */
export function formatBearing(bearingDeg: number | null, fractionDigitCount: 0 | 1 = 0): string {
  if (bearingDeg === null) return UNKNOWN_VALUE;
  const roundedDeg = roundDecimal(normalizeBearing(bearingDeg), fractionDigitCount) % 360;
  const figure = roundedDeg.toFixed(fractionDigitCount);
  return `${figure.padStart((360).toFixed(fractionDigitCount).length, '0')}°`;
}

/** Formats a whole percentage that is never rounded up to a pass mark: 0.698 is "69%". */
export function formatPercent(fraction: number | null): string {
  if (fraction === null) return UNKNOWN_VALUE;
  const percent = Math.round(fraction * 100);
  const isBelowPassMark = percent % PASS_MARK_STEP_PERCENT === 0 && fraction < percent / 100;
  return `${isBelowPassMark ? percent - 1 : percent}%`;
}

/** Formats as m:ss, rounding up so that 0:00 appears only when the time has run out. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60, 2)}`;
}

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatEnglishOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}
