import { formatPosition } from '../domain/geodesy/formatPosition';
import type { Position } from '../domain/geodesy/position';
import { getLocalizedText, type Bilingual, type Language } from '../domain/language';
import type { UnitPreferences } from '../domain/units/unitPreferences';
import type { ForecastSummary } from '../domain/weather/conditions';
import { FORCE_LIMITS, getBeaufortForce } from '../domain/weather/getBeaufortForce';
import { STATE_LIMITS } from '../domain/weather/getDouglasState';
import { createUnitFormatter } from './formatMeasure';
import { getTranslator } from './getTranslator';

export function describeForecastLocation(
  location: Position & { port?: Bilingual<'name'> },
  language: Language,
): string {
  return location.port
    ? getLocalizedText(location.port, 'name', language)
    : formatPosition(location);
}

/** Returns "4–5", or "5" if both ends have the same force. */
export function formatForceRange({ minWindKn, maxWindKn }: ForecastSummary): string {
  return [...new Set([minWindKn, maxWindKn].map(getBeaufortForce))].join('–');
}

/** Returns the decimals that resolve about one hectopascal in `unit`. */
export function getPressureDigitCount(unit: string): number {
  return unit === 'inhg' ? 2 : 0;
}

export function formatPressure(
  pressureHpa: number | null,
  { unit, formatText }: ReturnType<typeof createUnitFormatter>,
): string {
  return formatText(pressureHpa, getPressureDigitCount(unit));
}

/** Returns sentences such as "Force 4–5, up to 19 kn. Gusts 26 kn. Waves up to 1.4 m." */
export function describeForecastSummary(
  summary: ForecastSummary,
  language: Language,
  units: UnitPreferences,
): string {
  const t = getTranslator(language).getFixedT(null, 'seaState');
  const formatSpeed = createUnitFormatter('speed', units.speed, language).formatText;
  const formatHeight = createUnitFormatter('depth', units.depth, language).formatText;
  const { maxWindKn, maxGustKn, maxWaveM } = summary;
  const forces = formatForceRange(summary);
  return [
    t('summary.wind', { forces, speed: formatSpeed(maxWindKn, 0, FORCE_LIMITS) }),
    maxGustKn !== null && t('summary.gusts', { speed: formatSpeed(maxGustKn, 0) }),
    maxWaveM !== null && t('summary.waves', { height: formatHeight(maxWaveM, 1, STATE_LIMITS) }),
  ]
    .filter(Boolean)
    .join(' ');
}
