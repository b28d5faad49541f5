import { defineNumberField } from '../forms/fields';
import { convertUnits, UNIT_FACTORS, type Unit } from './convertUnits';
import type { Quantity } from './unitPreferences';

export const CONVERTER_FIELD = defineNumberField({ min: 0, max: 1_000_000 });

const SIGNIFICANT_DIGIT_COUNT = 7;
const MAX_FRACTION_DIGIT_COUNT = 20;

/** Converts `value` to each unit of `quantity`. A null `value` gives null in each. */
export function convertToAllUnits(
  quantity: Quantity,
  value: number | null,
  sourceUnit: Unit,
): { unit: Unit; value: number | null }[] {
  const units = Object.keys(UNIT_FACTORS[quantity]) as Unit[];
  return units.map(unit => ({
    unit,
    value: value === null ? null : convertUnits(quantity, value, sourceUnit, unit),
  }));
}

/** Rounds the fraction to seven significant digits, with no exponent and no trailing zeros. */
export function formatConvertedValue(value: number): string {
  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  const fractionDigitCount = Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
  const text = value.toFixed(Math.min(fractionDigitCount, MAX_FRACTION_DIGIT_COUNT));
  return fractionDigitCount > 0 ? text.replace(/\.?0+$/, '') : text;
}
