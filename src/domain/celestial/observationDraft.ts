import { parseBoundedQuantity } from '../text/parseBoundedQuantity';
import { convertUnits, type Unit } from '../units/convertUnits';
import type { CompassReading } from './checkCompass';
import type { SextantReading } from './correctAltitude';
import { ARCMIN_PER_DEGREE } from './formatAngles';
import { isDateSupported, parseTimeOfDay } from './observation';

export const INDEX_SIDES = ['on', 'off'] as const;
export const VARIATION_SIDES = ['east', 'west'] as const;

/** The sight and compass forms as typed. */
export interface ObservationDraft {
  bodyId: string;
  /** The date of UT. Null until a date or a time is entered. */
  date: string | null;
  timeText: string;
  degreesText: string;
  minutesText: string;
  limb: SextantReading['limb'];
  indexErrorText: string;
  indexSide: (typeof INDEX_SIDES)[number];
  eyeHeightText: string;
  /** The unit in which `eyeHeightText` was typed, which a change in Settings must not alter. */
  eyeHeightUnit: Unit<'depth'>;
  compassType: CompassReading['compassType'];
  bearingText: string;
  variationText: string;
  variationSide: (typeof VARIATION_SIDES)[number];
}

export const DRAFT_LIMITS = {
  degreesText: { min: 0, max: 89 },
  minutesText: { min: 0, max: 59.9 },
  indexErrorText: { min: 0, max: 30 },
  bearingText: { min: 0, max: 360 },
  variationText: { min: 0, max: 180 },
};

const MAX_EYE_HEIGHT_M = 100;

export function getEyeHeightLimits(unit: Unit<'depth'>) {
  return { min: 0, max: Math.floor(convertUnits('depth', MAX_EYE_HEIGHT_M, 'm', unit)) };
}

function parseField(draft: ObservationDraft, fieldName: keyof typeof DRAFT_LIMITS) {
  return parseBoundedQuantity(draft[fieldName], DRAFT_LIMITS[fieldName]);
}

/** "31.53" in the degrees field could mean 31°53′ or 31.53°, so it is refused. */
export function hasFractionalDegrees(draft: ObservationDraft): boolean {
  const degrees = parseField(draft, 'degreesText');
  return degrees.ok && !Number.isInteger(degrees.value);
}

/** Like the parsers below, returns null if a field is invalid. Each field shows its own error. */
export function parseObservationTimeMs({ date, timeText }: ObservationDraft): number | null {
  const timeOfDay = parseTimeOfDay(timeText);
  if (date === null || !isDateSupported(date) || !timeOfDay.ok) return null;
  return Date.parse(date) + timeOfDay.value;
}

export function parseSextantReading(draft: ObservationDraft): SextantReading | null {
  const degrees = parseField(draft, 'degreesText');
  const minutes = parseField(draft, 'minutesText');
  const indexError = parseField(draft, 'indexErrorText');
  const eyeHeight = parseBoundedQuantity(
    draft.eyeHeightText,
    getEyeHeightLimits(draft.eyeHeightUnit),
  );
  if (!degrees.ok || !minutes.ok || !indexError.ok || !eyeHeight.ok) return null;
  if (hasFractionalDegrees(draft)) return null;
  return {
    sextantAltitudeDeg: degrees.value + minutes.value / ARCMIN_PER_DEGREE,
    indexErrorArcmin: draft.indexSide === 'on' ? indexError.value : -indexError.value,
    eyeHeightM: convertUnits('depth', eyeHeight.value, draft.eyeHeightUnit, 'm'),
    limb: draft.limb,
  };
}

export function parseCompassReading(draft: ObservationDraft): CompassReading | null {
  const { compassType, variationSide } = draft;
  const bearing = parseField(draft, 'bearingText');
  if (!bearing.ok) return null;
  if (compassType === 'gyro') return { compassType, bearingDeg: bearing.value };
  const variation = parseField(draft, 'variationText');
  if (!variation.ok) return null;
  const variationDeg = variationSide === 'east' ? variation.value : -variation.value;
  return { compassType, bearingDeg: bearing.value, variationDeg };
}
