import { normalizeBearing } from '../../../../domain/geodesy/angles';
import { formatCountdown, formatDecimal } from '../../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../../domain/time';

export function formatRunTime(timeS: number): string {
  return formatCountdown(Math.floor(timeS) * SECOND_MS);
}

/** Formats to a tenth of a degree, which shows a slow drift: "045.3°". */
export function formatFineBearing(bearingDeg: number): string {
  return `${normalizeBearing(Math.round(bearingDeg * 10) / 10)
    .toFixed(1)
    .padStart(5, '0')}°`;
}

/** Rounds down, so that a range just inside a limit is never shown as the limit. */
export function formatRangeNm(rangeNm: number): string {
  return formatDecimal(Math.floor(rangeNm * 100 + 1e-6) / 100, 2);
}
