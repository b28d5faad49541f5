import {
  ecfToLookAngles,
  eciToEcf,
  gstime,
  json2satrec,
  propagate,
  type OMMJsonObject,
} from 'satellite.js';
import { toDegrees, toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { DAY_MS } from '../time';
import type { Constellation, Satellite } from './satellite';

/** Manoeuvres, launches and retirements make older elements misleading. */
const MAX_ELEMENT_AGE_DAYS = 90;
const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;

export interface Orbit {
  constellation: Constellation;
  omm: OMMJsonObject;
}

/** Returns the satellites above the horizon at sea level, highest first, by SGP4. */
export function predictSatellites(
  orbits: readonly Orbit[],
  { lat, lon }: Position,
  timeMs: number,
): Satellite[] {
  const date = new Date(timeMs);
  const julianDay = UNIX_EPOCH_JULIAN_DAY + timeMs / DAY_MS;
  const siderealTimeRad = gstime(date);
  const observer = { latitude: toRadians(lat), longitude: toRadians(lon), height: 0 };

  function predictSatellite({ constellation, omm }: Orbit) {
    const record = json2satrec(omm);
    if (Math.abs(julianDay - record.jdsatepoch) > MAX_ELEMENT_AGE_DAYS) return [];
    const state = propagate(record, date);
    // SGP4 returns null for elements that describe no valid orbit.
    if (!state) return [];
    const angles = ecfToLookAngles(observer, eciToEcf(state.position, siderealTimeRad));
    return {
      id: String(omm.NORAD_CAT_ID),
      name: omm.OBJECT_NAME,
      constellation,
      lookAngles: {
        azimuthDeg: toDegrees(angles.azimuth),
        elevationDeg: toDegrees(angles.elevation),
      },
      status: 'predicted' as const,
      cn0DbHz: null,
    };
  }

  return orbits
    .flatMap(predictSatellite)
    .filter(({ lookAngles }) => lookAngles.elevationDeg > 0)
    .sort((left, right) => right.lookAngles.elevationDeg - left.lookAngles.elevationDeg);
}
