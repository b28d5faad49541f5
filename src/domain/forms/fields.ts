import { getItemAt } from '../arrays';
import { parsePosition } from '../geodesy/parsePosition';
import type { ParseResult } from '../parseResult';
import { parseBoundedQuantity, type QuantityLimits } from '../text/parseBoundedQuantity';
import { convertUnits, UNIT_FACTORS, type Unit } from '../units/convertUnits';
import { DEFAULT_UNITS, type Quantity } from '../units/unitPreferences';

/** The rule of one input, which serves both its control and the code that reads its value. */
export interface Field<Result extends ParseResult<unknown> = ParseResult<unknown>> {
  parse(text: string): Result;
  /** The unit in which the text is typed. */
  unit?: Unit;
  /** Returns this field for a text typed in another unit. */
  changeUnit?(unit: string): Field<Result>;
}

export type Fields = Record<string, Field>;
export type FieldTexts<FormFields extends Fields> = Record<keyof FormFields, string>;
type FieldResults<FormFields extends Fields> = {
  [Name in keyof FormFields]: ReturnType<FormFields[Name]['parse']>;
};
export type FieldValues<FormFields extends Fields> = {
  [Name in keyof FormFields]: Extract<FieldResults<FormFields>[Name], { ok: true }>['value'];
};

export type NumberField = Field<ReturnType<typeof parseBoundedQuantity>> & QuantityLimits;

export function defineNumberField(limits: QuantityLimits = {}): NumberField {
  return { ...limits, parse: text => parseBoundedQuantity(text, limits) };
}

/**
 * A number typed in `unit`. Its value and `baseLimits` are in the unit in which the app computes
 * `quantity`. The converted limits are rounded inwards to whole numbers.
 */
export function defineMeasureField<Kind extends Quantity>(
  quantity: Kind,
  unit: Unit<Kind>,
  baseLimits: Pick<QuantityLimits, 'min' | 'max'> = {},
): NumberField {
  const { min = -Infinity, max = Infinity } = baseLimits;
  const baseUnit = DEFAULT_UNITS[quantity] as Unit<Kind>;
  const limits = {
    min: Math.ceil(convertUnits(quantity, min, baseUnit, unit)),
    max: Math.floor(convertUnits(quantity, max, baseUnit, unit)),
  };
  return {
    ...limits,
    unit,
    parse(text) {
      const result = parseBoundedQuantity(text, limits);
      if (!result.ok) return result;
      return { ok: true, value: convertUnits(quantity, result.value, unit, baseUnit) };
    },
    changeUnit(otherUnit) {
      const isKnown = Object.keys(UNIT_FACTORS[quantity]).includes(otherUnit);
      return defineMeasureField(quantity, isKnown ? (otherUnit as Unit<Kind>) : unit, baseLimits);
    },
  };
}

/** Makes `field` optional: an empty text reads as `emptyValue`. */
export function allowEmptyText(field: NumberField, emptyValue: number): NumberField {
  const { changeUnit } = field;
  return {
    ...field,
    parse: text => (text.trim() === '' ? { ok: true, value: emptyValue } : field.parse(text)),
    changeUnit: changeUnit && (unit => allowEmptyText(changeUnit(unit), emptyValue)),
  };
}

/** One of `options`. Any other text, such as the empty one, reads as the first option. */
export function defineChoiceField<const Option extends string>(
  options: readonly Option[],
): Field<{ ok: true; value: Option }> {
  return {
    parse: text => ({
      ok: true,
      value: options.find(item => item === text) ?? getItemAt(options, 0),
    }),
  };
}

/** Any text, as typed. */
export const TEXT_FIELD: Field<{ ok: true; value: string }> = {
  parse: text => ({ ok: true, value: text }),
};

export const POSITION_FIELD = { parse: parsePosition } satisfies Field;

/** A missing text reads as the empty one. */
export function parseFields<FormFields extends Fields>(
  fields: FormFields,
  texts: Partial<FieldTexts<FormFields>>,
): FieldResults<FormFields> {
  const entries = Object.entries(fields).map(([name, { parse }]) => [
    name,
    parse(texts[name] ?? ''),
  ]);
  return Object.fromEntries(entries) as FieldResults<FormFields>;
}

/** Returns null unless every result is valid. */
export function collectValues<FormFields extends Fields>(
  results: FieldResults<FormFields>,
): FieldValues<FormFields> | null {
  const values: Record<string, unknown> = {};
  for (const [name, result] of Object.entries<ParseResult<unknown>>(results)) {
    if (!result.ok) return null;
    values[name] = result.value;
  }
  return values as FieldValues<FormFields>;
}
