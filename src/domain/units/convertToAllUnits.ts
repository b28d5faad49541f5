import { defineNumberField } from '../forms/fields';
import { convertUnits, UNIT_FACTORS, type Unit } from './convertUnits';
import type { Quantity } from './unitPreferences';

export const CONVERTER_FIELD = defineNumberField({ min: 0, max: 1_000_000 });

const SIGNIFICANT_DIGIT_COUNT = 7;
/** The density that defines a column of mercury has six, so 1013.25 hPa is 760 mmHg. */
const PRESSURE_SIGNIFICANT_DIGIT_COUNT = 6;
const MAX_FRACTION_DIGIT_COUNT = 20;

/** Converts `value` to each unit of `quantity`. A null `value` gives null in each. */
export function convertToAllUnits(
  quantity: Quantity,
  value: number | null,
  sourceUnit: Unit,
): { unit: Unit; value: number | null }[] {
  const units = Object.keys(UNIT_FACTORS[quantity]) as Unit[];
  return units.map(unit => {
    if (value === null || unit === sourceUnit) return { unit, value };
    const exactValue = convertUnits(quantity, value, sourceUnit, unit);
    if (quantity !== 'pressure') return { unit, value: exactValue };
    return { unit, value: Number(exactValue.toPrecision(PRESSURE_SIGNIFICANT_DIGIT_COUNT)) };
  });
}

/** Rounds the fraction to seven significant digits, with no exponent and no trailing zeros. */
export function formatConvertedValue(value: number): string {
  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  const fractionDigitCount = Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
  const text = value.toFixed(Math.min(fractionDigitCount, MAX_FRACTION_DIGIT_COUNT));
  return fractionDigitCount > 0 ? text.replace(/\.?0+$/, '') : text;
}
