import { getClockDateBounds, type ClockZone } from '../clockZone';
import type { Position } from '../geodesy/position';
import { computeBodyDay } from './computeBodyDay';
import { computeSunDay } from './computeSunDay';
import { createSkyTrack } from './createSkyTrack';

export type SkyDay = ReturnType<typeof computeSkyDay>;

/** Returns the Sun's and Moon's paths and events on `date` (YYYY-MM-DD) in `zone`. */
export function computeSkyDay(position: Position, date: string, zone: ClockZone) {
  const range = getClockDateBounds(date, zone);
  return {
    position,
    range,
    sunDay: computeSunDay(position, range),
    moonDay: computeBodyDay(createSkyTrack('moon', position), range),
  };
}
