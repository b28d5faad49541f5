import {
  allowEmptyText,
  defineChoiceField,
  defineNumberField,
  POSITION_FIELD,
  TEXT_FIELD,
  type FieldValues,
} from '../forms/fields';
import { formatPosition } from '../geodesy/formatPosition';
import { HOUR_MS } from '../time';
import type { UnitPreferences } from '../units/unitPreferences';
import { createWaypoint, MAX_STAY_MS, type Waypoint } from './passage';
import { convertFromFieldUnit, convertToFieldUnit, defineLimitedField } from './passageDraft';
import { roundToMinute } from './schedule';

export const SAILINGS = ['rhumbLine', 'greatCircle'] as const;

const MINUTE_FRACTION_DIGIT_COUNT = 3;
/** Enough to give back the same whole minute. */
const HOUR_FRACTION_DIGIT_COUNT = 2;

/** `speed` is in `units`. An empty speed or stay reads as 0, which means none. */
export function defineWaypointFields(maxOrder: number, units: UnitPreferences) {
  return {
    position: POSITION_FIELD,
    name: TEXT_FIELD,
    order: defineNumberField({ min: 1, max: maxOrder, isInteger: true }),
    sailing: defineChoiceField(SAILINGS),
    speed: allowEmptyText(defineLimitedField('speedKn', units), 0),
    stayHours: allowEmptyText(defineNumberField({ min: 0, max: MAX_STAY_MS / HOUR_MS }), 0),
  };
}

export function formatWaypointTexts(
  waypoint: Waypoint | undefined,
  index: number,
  units: UnitPreferences,
) {
  const { name = '', isGreatCircle, speedKn, stayMs } = waypoint ?? {};
  return {
    position: waypoint ? formatPosition(waypoint, MINUTE_FRACTION_DIGIT_COUNT) : '',
    name,
    order: String(index + 1),
    sailing: isGreatCircle ? 'greatCircle' : 'rhumbLine',
    speed: speedKn ? String(convertToFieldUnit(speedKn, 'speedKn', units)) : '',
    stayHours: stayMs ? String(Number((stayMs / HOUR_MS).toFixed(HOUR_FRACTION_DIGIT_COUNT))) : '',
  };
}

export function createEditedWaypoint(
  {
    position,
    name,
    sailing,
    speed,
    stayHours,
  }: FieldValues<ReturnType<typeof defineWaypointFields>>,
  units: UnitPreferences,
  original: Waypoint | undefined,
): Waypoint {
  return createWaypoint(position, name, {
    isGreatCircle: sailing === 'greatCircle',
    speedKn: speed && convertFromFieldUnit(speed, 'speedKn', units, original?.speedKn),
    stayMs: roundToMinute(stayHours * HOUR_MS),
  });
}
