import { formatPosition } from '../domain/geodesy/formatPosition';
import type { Position } from '../domain/geodesy/position';
import { getLocalizedText, type Bilingual, type Language } from '../domain/language';
import { formatDecimal } from '../domain/text/formatNumbers';
import { convertUnits } from '../domain/units/convertUnits';
import { DEFAULT_UNITS, type UnitPreferences } from '../domain/units/unitPreferences';
import type { ForecastSummary } from '../domain/weather/conditions';
import { getBeaufortForce } from '../domain/weather/getBeaufortForce';
import { getTranslator } from './getTranslator';

const FRACTION_DIGIT_COUNTS = { speed: 0, depth: 1 };

export function describeForecastLocation(
  location: Position & { port?: Bilingual<'name'> },
  language: Language,
): string {
  return location.port
    ? getLocalizedText(location.port, 'name', language)
    : formatPosition(location);
}

/** Returns sentences such as "Force 4–5, up to 19 kn. Gusts 26 kn. Waves up to 1.4 m." */
export function describeForecastSummary(
  { minWindKn, maxWindKn, maxGustKn, maxWaveM }: ForecastSummary,
  language: Language,
  units: UnitPreferences,
): string {
  const t = getTranslator(language).getFixedT(null, ['seaState', 'units']);

  function formatQuantity(quantity: keyof typeof FRACTION_DIGIT_COUNTS, baseValue: number): string {
    const value = convertUnits(quantity, baseValue, DEFAULT_UNITS[quantity], units[quantity]);
    const symbol = t(`units:symbol.${units[quantity]}`);
    return `${formatDecimal(value, FRACTION_DIGIT_COUNTS[quantity])} ${symbol}`;
  }

  const forces = [...new Set([minWindKn, maxWindKn].map(getBeaufortForce))].join('–');
  return [
    t('summary.wind', { forces, speed: formatQuantity('speed', maxWindKn) }),
    maxGustKn !== null && t('summary.gusts', { speed: formatQuantity('speed', maxGustKn) }),
    maxWaveM !== null && t('summary.waves', { height: formatQuantity('depth', maxWaveM) }),
  ]
    .filter(Boolean)
    .join(' ');
}
