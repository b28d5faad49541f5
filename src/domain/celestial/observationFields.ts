import {
  allowEmptyText,
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
  TEXT_FIELD,
  type FieldValues,
} from '../forms/fields';
import { ARCMIN_PER_DEGREE } from '../geodesy/angles';
import type { ParseResult } from '../parseResult';
import type { Unit } from '../units/convertUnits';
import { SOLAR_SYSTEM_BODIES } from './body';
import { COMPASS_TYPES, type CompassReading } from './checkCompass';
import { LIMBS, STANDARD_ATMOSPHERE, type SextantReading } from './correctAltitude';
import { MERIDIAN_BEARINGS } from './meridianAltitude';
import { isDateSupported, parseTimeOfDay } from './observation';

export const SIGHT_METHODS = ['intercept', 'meridian'] as const;
export const INDEX_SIDES = ['on', 'off'] as const;
export const VARIATION_SIDES = ['east', 'west'] as const;

const MAX_EYE_HEIGHT_M = 100;

/** Parses YYYY-MM-DD into the time of 00:00 UT. */
function parseUtDate(date: string): ParseResult<number, 'unsupported'> {
  const startMs = Date.parse(date);
  return isDateSupported(date) && Number.isFinite(startMs)
    ? { ok: true, value: startMs }
    : { ok: false, errorCode: 'unsupported' };
}

export function defineObservationFields(starIds: readonly string[]) {
  return {
    bodyId: defineChoiceField([...SOLAR_SYSTEM_BODIES, ...starIds]),
    date: { parse: parseUtDate },
    /** The UT date on which the user picked `date`. On any later day, a new time sets its own. */
    datePickedOn: TEXT_FIELD,
    time: { parse: parseTimeOfDay },
  };
}

export const ALTITUDE_FIELDS = {
  // "31.53" could mean 31°53′ or 31.53°, so it is refused.
  degrees: defineNumberField({ min: 0, max: 89, isInteger: true }),
  minutes: defineNumberField({ min: 0, max: 59.9 }),
  limb: defineChoiceField(LIMBS),
  method: defineChoiceField(SIGHT_METHODS),
  meridianBearing: defineChoiceField(MERIDIAN_BEARINGS),
};

/** The fields that stay the same from one sight to the next. */
export function defineConditionFields(heightUnit: Unit<'depth'>, pressureUnit: Unit<'pressure'>) {
  return {
    indexErrorArcmin: defineNumberField({ min: 0, max: 30 }),
    indexSide: defineChoiceField(INDEX_SIDES),
    eyeHeightM: defineMeasureField('depth', heightUnit, { min: 0, max: MAX_EYE_HEIGHT_M }),
    temperatureC: allowEmptyText(
      defineNumberField({ min: -50, max: 60 }),
      STANDARD_ATMOSPHERE.temperatureC,
    ),
    pressureHpa: allowEmptyText(
      defineMeasureField('pressure', pressureUnit, { min: 870, max: 1090 }),
      STANDARD_ATMOSPHERE.pressureHpa,
    ),
  };
}

export function createSextantReading(
  { degrees, minutes, limb }: FieldValues<typeof ALTITUDE_FIELDS>,
  conditions: FieldValues<ReturnType<typeof defineConditionFields>>,
): SextantReading {
  const { indexErrorArcmin, indexSide, eyeHeightM, temperatureC, pressureHpa } = conditions;
  return {
    sextantAltitudeDeg: degrees + minutes / ARCMIN_PER_DEGREE,
    indexErrorArcmin: indexSide === 'on' ? indexErrorArcmin : -indexErrorArcmin,
    eyeHeightM,
    limb,
    atmosphere: { temperatureC, pressureHpa },
  };
}

export const COMPASS_FIELDS = {
  compassType: defineChoiceField(COMPASS_TYPES),
  bearingDeg: defineNumberField({ min: 0, max: 360 }),
};

export const VARIATION_FIELDS = {
  variationDeg: defineNumberField({ min: 0, max: 180 }),
  variationSide: defineChoiceField(VARIATION_SIDES),
};

/** An argument is null while its fields are invalid. A gyro compass needs no `variation`. */
export function createCompassReading(
  compass: FieldValues<typeof COMPASS_FIELDS> | null,
  variation: FieldValues<typeof VARIATION_FIELDS> | null,
): CompassReading | null {
  if (!compass) return null;
  const { compassType, bearingDeg } = compass;
  if (compassType === 'gyro') return { compassType, bearingDeg };
  if (!variation) return null;
  const sign = variation.variationSide === 'east' ? 1 : -1;
  return { compassType, bearingDeg, variationDeg: sign * variation.variationDeg };
}
