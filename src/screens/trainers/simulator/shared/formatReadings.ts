import { formatCountdown, formatDecimal } from '../../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../../domain/time';

export function formatRunTime(timeS: number): string {
  return formatCountdown(Math.floor(timeS) * SECOND_MS);
}

/** Rounds down, so that a range just inside a limit is never shown as the limit. */
export function formatRangeNm(rangeNm: number): string {
  return formatDecimal(Math.floor(rangeNm * 100 + 1e-6) / 100, 2);
}
