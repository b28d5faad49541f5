import type { Position } from '../geodesy/position';
import { memoizeByObject } from '../memoizeByObject';
import { findNearestPorts } from '../tides/findNearestPorts';
import type { Port } from '../tides/port';
import { TIDE_YEAR_LIMITS } from '../tides/tideDay';
import { findNextExtremes } from '../tides/tideExtremes';
import { computeTideWorking, isTideRising } from '../tides/tideWorking';
import type { Leg } from './legs';

/** Includes a port's anchorage, pilot station and approach. */
const PORT_RADIUS_NM = 7;
const NM_PER_LATITUDE_DEG = 60;
const NEXT_EXTREME_COUNT = 2;

interface PortCall {
  port: Port;
  waypointIndex: number;
  /** From the waypoint to the port. */
  distanceNm: number;
}

const getLatitudeBands = memoizeByObject<readonly Port[], Map<number, Port[]>>(() => new Map());

/** Returns those of `ports` that can be within 30 NM of `lat`. A long route reuses each list. */
function listPortsNearLatitude(ports: readonly Port[], lat: number): Port[] {
  const bands = getLatitudeBands(ports);
  const bandLat = Math.round(lat);
  const band = bands.get(bandLat) ?? ports.filter(port => Math.abs(port.lat - bandLat) <= 1);
  bands.set(bandLat, band);
  return band;
}

/** `radiusNm` is at most 30. */
export function findPortWithin(ports: readonly Port[], position: Position, radiusNm: number) {
  // Comparing latitudes first avoids most of the trigonometry on a long route.
  const radiusDeg = radiusNm / NM_PER_LATITUDE_DEG;
  const candidates = listPortsNearLatitude(ports, position.lat).filter(
    port => Math.abs(port.lat - position.lat) <= radiusDeg,
  );
  if (candidates.length === 0) return undefined;
  return findNearestPorts(candidates, position, 1).find(({ distanceNm }) => distanceNm <= radiusNm);
}

/** Of consecutive waypoints near one port, the nearest stands for the call. */
export function listPortCalls(ports: readonly Port[], legs: readonly Leg[]): PortCall[] {
  const waypoints = [...legs.slice(0, 1).map(leg => leg.start), ...legs.map(leg => leg.end)];
  const calls: PortCall[] = [];
  let previousPort: Port | undefined;
  waypoints.forEach((waypoint, waypointIndex) => {
    const match = findPortWithin(ports, waypoint, PORT_RADIUS_NM);
    const currentCall = match?.port === previousPort ? calls.at(-1) : undefined;
    previousPort = match?.port;
    if (!match) return;
    const call = { ...match, waypointIndex };
    if (!currentCall) calls.push(call);
    else if (call.distanceNm < currentCall.distanceNm) calls[calls.length - 1] = call;
  });
  return calls;
}

/** Returns null outside the years for which tides are predicted. */
export function predictPortTide(port: Port, timeMs: number) {
  const year = new Date(timeMs).getUTCFullYear();
  if (year < TIDE_YEAR_LIMITS.min || year > TIDE_YEAR_LIMITS.max) return null;
  const working = computeTideWorking(port, timeMs);
  return {
    heightM: working.heightM,
    isRising: isTideRising(working),
    nextExtremes: findNextExtremes(port, timeMs).slice(0, NEXT_EXTREME_COUNT),
  };
}
