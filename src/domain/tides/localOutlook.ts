import { findRiseSetEvents } from '../celestial/findRiseSetEvents';
import { getNauticalOffsetMinutes, type ClockZone } from '../clockZone';
import type { Position } from '../geodesy/position';
import { DAY_MS, HOUR_MS } from '../time';
import { findNearestPorts } from './findNearestPorts';
import type { Port } from './port';
import { findNextHighWater } from './tideExtremes';

/** Beyond this distance, a port's tide and clocks say little about the position's. */
const MAX_PORT_DISTANCE_NM = 60;
/** Sunsets are more than 24 hours apart while the days lengthen. */
const SUNSET_SEARCH_MS = DAY_MS + HOUR_MS;

export interface LocalOutlook {
  /** The nearest port, if one is in range. */
  port?: Port;
  highWaterMs?: number;
  /** Absent during polar day and polar night. */
  sunsetMs?: number;
  /** The port's zone or, without a port, zone time. */
  zone: ClockZone;
}

/** Returns the first high water and the first sunset after `nowMs`. */
export function computeLocalOutlook(
  ports: readonly Port[],
  position: Position,
  nowMs: number,
): LocalOutlook {
  const port = findNearestPorts(ports, position, 1).find(
    ({ distanceNm }) => distanceNm <= MAX_PORT_DISTANCE_NM,
  )?.port;
  const sunset = findRiseSetEvents('sun', position, nowMs, nowMs + SUNSET_SEARCH_MS).find(
    ({ kind }) => kind === 'set',
  );
  return {
    port,
    highWaterMs: port && findNextHighWater(port, nowMs)?.timeMs,
    sunsetMs: sunset?.timeMs,
    zone: port?.timeZone ?? getNauticalOffsetMinutes(position.lon),
  };
}
