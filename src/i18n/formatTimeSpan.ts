import type { Language } from '../domain/language';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import { formatMeasure, inflectSymbol } from './formatMeasure';
import type { GrammaticalCase, TimeUnit } from './messages/units';

/** Each unit leads from `minSpanMs`, so a passage of 30 hours is not shown in days. */
const SPAN_UNITS = [
  { unit: 'day', unitMs: DAY_MS, minSpanMs: 2 * DAY_MS },
  { unit: 'hour', unitMs: HOUR_MS, minSpanMs: HOUR_MS },
  { unit: 'minute', unitMs: MINUTE_MS, minSpanMs: MINUTE_MS },
  { unit: 'second', unitMs: SECOND_MS, minSpanMs: SECOND_MS },
] as const;

const NO_BREAK_SPACE = '\u00a0';
const SEPARATORS = { en: ' ', ar: ' و' };

interface TimeSpanOptions {
  smallestUnit?: 'second' | 'minute';
  maxUnitCount?: 1 | 2;
  grammaticalCase?: GrammaticalCase;
}

/** Formats a whole number of one unit. Arabic states one and two by the noun alone. */
export function formatTimeCount(
  unitCount: number,
  unit: TimeUnit,
  language: Language,
  grammaticalCase: GrammaticalCase = 'nominative',
): string {
  const symbol = inflectSymbol(String(unitCount), unit, language);
  if (language === 'ar' && unitCount === 1) return symbol;
  if (language === 'ar' && unitCount === 2)
    return formatMeasure(2, unit, language, grammaticalCase);
  return `${unitCount}${NO_BREAK_SPACE}${symbol}`;
}

/** Formats a duration or an age in its largest units, rounded down: "18 h 45 min" or "3 days". */
export function formatTimeSpan(
  spanMs: number,
  language: Language,
  { smallestUnit = 'minute', maxUnitCount = 2, grammaticalCase }: TimeSpanOptions = {},
): string {
  const units = SPAN_UNITS.filter(
    ({ unit, minSpanMs }) => spanMs >= minSpanMs && (unit !== 'second' || unit === smallestUnit),
  ).slice(0, maxUnitCount);
  const parts = units.flatMap(({ unit, unitMs }, index) => {
    const unitCount = Math.floor((spanMs % (units[index - 1]?.unitMs ?? Infinity)) / unitMs);
    return unitCount > 0 ? formatTimeCount(unitCount, unit, language, grammaticalCase) : [];
  });
  return parts.join(SEPARATORS[language]) || formatTimeCount(0, smallestUnit, language);
}
