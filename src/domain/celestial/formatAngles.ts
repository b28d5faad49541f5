import { ARCMIN_PER_DEGREE, normalizeBearing } from '../geodesy/angles';
import { formatDecimal } from '../text/formatNumbers';

const TENTHS_PER_DEGREE = 10 * ARCMIN_PER_DEGREE;

/** Rounds to 0.1′, the precision of the almanac. */
export function roundToTenthArcmin(angleDeg: number): number {
  return Math.round(angleDeg * TENTHS_PER_DEGREE) / TENTHS_PER_DEGREE;
}

/** Formats as 31°58.4′. */
export function formatDegreesMinutes(angleDeg: number): string {
  const tenthCount = Math.round(Math.abs(angleDeg) * TENTHS_PER_DEGREE);
  const sign = angleDeg < 0 && tenthCount > 0 ? '−' : '';
  const minutesText = ((tenthCount % TENTHS_PER_DEGREE) / 10)
    .toFixed(1)
    .padStart('00.0'.length, '0');
  return `${sign}${Math.floor(tenthCount / TENTHS_PER_DEGREE)}°${minutesText}′`;
}

/** Formats from 000°00.0′ to 359°59.9′. */
export function formatHourAngle(angleDeg: number): string {
  const roundedDeg = normalizeBearing(roundToTenthArcmin(angleDeg));
  return formatDegreesMinutes(roundedDeg).padStart('000°00.0′'.length, '0');
}

/** Formats a small angle in minutes, as 16.2′. */
export function formatArcmin(angleDeg: number): string {
  return `${formatDecimal(angleDeg * ARCMIN_PER_DEGREE, 1)}′`;
}

/** Formats as +16.2′, −8.6′ or 0.0′. */
export function formatCorrection(angleDeg: number): string {
  return `${roundToTenthArcmin(angleDeg) > 0 ? '+' : ''}${formatArcmin(angleDeg)}`;
}

/** Formats as 41.5° or −3.0°. */
export function formatDegrees(angleDeg: number): string {
  return `${formatDecimal(angleDeg, 1)}°`;
}

/** Formats an east-positive angle as 4.5°E, 2.3°W or 0.0°. */
export function formatEastWest(angleDeg: number): string {
  const magnitudeText = formatDegrees(Math.abs(angleDeg));
  if (magnitudeText === formatDegrees(0)) return magnitudeText;
  return `${magnitudeText}${angleDeg > 0 ? 'E' : 'W'}`;
}
