// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '../domain/language';
import {
  formatLimit,
  formatReading,
  UNKNOWN_VALUE,
  type Limit,
} from '../domain/text/formatNumbers';
import { convertUnits, type Unit } from '../domain/units/convertUnits';
import { DEFAULT_UNITS, type Quantity } from '../domain/units/unitPreferences';
import {
  ARABIC_DUALS,
  INFLECTED_SYMBOLS,
  unitsMessages,
  type GrammaticalCase,
  type SymbolName,
} from './messages/units';

const PLURAL_RULES = { en: new Intl.PluralRules('en'), ar: new Intl.PluralRules('ar') };

/** Returns the form of a unit that agrees with `figure`. A decimal takes the basic form. */
export function inflectSymbol(figure: string, unit: SymbolName, language: Language): string {
  const symbol = unitsMessages[language][`symbol.${unit}`];
  const forms = INFLECTED_SYMBOLS[language][unit];
  if (!forms) return symbol;
  // The unit of a range such as "4–6" agrees with its last number.
  const lastNumber = /[\d.]+$/.exec(figure)?.[0];
  if (!lastNumber || lastNumber.includes('.')) return symbol;
  return forms[PLURAL_RULES[language].select(Number(lastNumber))] ?? symbol;
}

/**
 * Joins a figure and its unit: "3 NM", «3 أميال بحرية» or «12 ميلًا بحريًا». With `grammaticalCase`,
 * 2 becomes the Arabic dual. Omit it for a reading or an axis label, which keeps its digit.
 */
export function formatMeasure(
  figure: string | number,
  unit: SymbolName,
  language: Language,
  grammaticalCase?: GrammaticalCase,
): string {
  const duals = language === 'ar' && String(figure) === '2' && ARABIC_DUALS[unit];
  if (duals && grammaticalCase) return duals[grammaticalCase];
  return `${figure} ${inflectSymbol(String(figure), unit, language)}`;
}

/** Converts and formats between `unit` and the one in which the app computes: kn, NM, m or hPa. */
export function createUnitFormatter<Kind extends Quantity>(
  quantity: Kind,
  unit: Unit<Kind>,
  language: Language,
) {
  const baseUnit = DEFAULT_UNITS[quantity] as Unit<Kind>;
  const convertToDisplay = (value: number) => convertUnits(quantity, value, baseUnit, unit);

  /**
   * Returns the fields of a `Figure`. Null is shown as unknown, without a unit. Pass the `limits` of
   * any verdict that is shown with the figure.
   */
  function formatParts(
    value: number | null,
    fractionDigitCount: number,
    limits?: readonly Limit[],
  ) {
    if (value === null) return { value: UNKNOWN_VALUE, unit: '' };
    const figure = formatReading(value, fractionDigitCount, limits, convertToDisplay);
    return { value: figure, unit: inflectSymbol(figure, unit, language) };
  }

  /** For a tile or a row of figures, where the two-word Arabic symbol for NM does not fit. */
  function formatCompactParts(...parameters: Parameters<typeof formatParts>) {
    const parts = formatParts(...parameters);
    return unit === 'nm' && parts.unit
      ? { ...parts, unit: inflectSymbol(parts.value, 'mile', language) }
      : parts;
  }

  function formatText(...parameters: Parameters<typeof formatParts>): string {
    const parts = formatParts(...parameters);
    return `${parts.value} ${parts.unit}`.trim();
  }

  return {
    unit,
    symbol: inflectSymbol('', unit, language),
    convertToDisplay,
    convertToBase: (value: number) => convertUnits(quantity, value, unit, baseUnit),
    formatParts,
    formatCompactParts,
    formatText,
    formatLimitText: (value: number) =>
      formatMeasure(formatLimit(convertToDisplay(value)), unit, language),
  };
}
