import { createSkyTrack } from '../celestial/createSkyTrack';
import type { Crossing } from '../celestial/findZeroCrossings';
import { findRiseSetEvents } from '../celestial/skyEvents';
import { type ClockZone, getNauticalOffsetMinutes } from '../clockZone';
import type { Position } from '../geodesy/position';
import { DAY_MS } from '../time';
import { findNearestPorts } from './findNearestPorts';
import type { Port } from './port';
import { findNextHighWater, type TideExtreme } from './tideExtremes';

/** Beyond this distance, a port's tide and clocks say little about the position's. */
const MAX_PORT_DISTANCE_NM = 60;

export interface LocalOutlook {
  /** The nearest port, if one is in range. */
  port?: Port;
  highWater?: TideExtreme;
  /** Absent during polar day and polar night. */
  sunEvent?: Crossing;
  /** The port's zone or, without a port, zone time. */
  zone: ClockZone;
}

/** Returns the first high water and the first sunrise or sunset after `nowMs`. */
export function computeLocalOutlook(
  ports: readonly Port[],
  position: Position,
  nowMs: number,
): LocalOutlook {
  const port = findNearestPorts(ports, position, 1).find(
    ({ distanceNm }) => distanceNm <= MAX_PORT_DISTANCE_NM,
  )?.port;
  return {
    port,
    highWater: port && findNextHighWater(port, nowMs),
    sunEvent: findRiseSetEvents(createSkyTrack('sun', position), {
      startMs: nowMs,
      endMs: nowMs + DAY_MS,
    })[0],
    zone: port?.timeZone ?? getNauticalOffsetMinutes(position.lon),
  };
}
