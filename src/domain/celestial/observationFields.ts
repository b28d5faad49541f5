import {
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
  type FieldResults,
  type FieldValues,
} from '../forms/fields';
import type { ParseResult } from '../parseResult';
import type { Unit } from '../units/convertUnits';
import { SOLAR_SYSTEM_BODIES } from './body';
import { COMPASS_TYPES, type CompassReading } from './checkCompass';
import { LIMBS, type SextantReading } from './correctAltitude';
import { ARCMIN_PER_DEGREE } from './formatAngles';
import { isDateSupported, parseTimeOfDay } from './observation';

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
    time: { parse: parseTimeOfDay },
  };
}

export function defineSextantFields(heightUnit: Unit<'depth'>) {
  return {
    // "31.53" could mean 31°53′ or 31.53°, so it is refused.
    degrees: defineNumberField({ min: 0, max: 89, isInteger: true }),
    minutes: defineNumberField({ min: 0, max: 59.9 }),
    limb: defineChoiceField(LIMBS),
    indexErrorArcmin: defineNumberField({ min: 0, max: 30 }),
    indexSide: defineChoiceField(INDEX_SIDES),
    eyeHeightM: defineMeasureField('depth', heightUnit, { min: 0, max: MAX_EYE_HEIGHT_M }),
  };
}

export function createSextantReading(
  values: FieldValues<ReturnType<typeof defineSextantFields>>,
): SextantReading {
  const { degrees, minutes, limb, indexErrorArcmin, indexSide, eyeHeightM } = values;
  return {
    sextantAltitudeDeg: degrees + minutes / ARCMIN_PER_DEGREE,
    indexErrorArcmin: indexSide === 'on' ? indexErrorArcmin : -indexErrorArcmin,
    eyeHeightM,
    limb,
  };
}

export const COMPASS_FIELDS = {
  compassType: defineChoiceField(COMPASS_TYPES),
  bearingDeg: defineNumberField({ min: 0, max: 360 }),
  variationDeg: defineNumberField({ min: 0, max: 180 }),
  variationSide: defineChoiceField(VARIATION_SIDES),
};

/** Returns null if a field is invalid. A gyro compass needs no variation. */
export function createCompassReading(
  results: FieldResults<typeof COMPASS_FIELDS>,
): CompassReading | null {
  const { compassType, bearingDeg, variationDeg, variationSide } = results;
  if (!bearingDeg.ok) return null;
  if (compassType.value === 'gyro') return { compassType: 'gyro', bearingDeg: bearingDeg.value };
  if (!variationDeg.ok) return null;
  return {
    compassType: 'magnetic',
    bearingDeg: bearingDeg.value,
    variationDeg: variationSide.value === 'east' ? variationDeg.value : -variationDeg.value,
  };
}
