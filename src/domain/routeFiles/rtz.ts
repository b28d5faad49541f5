import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { MAX_READ_POINT_COUNT, readOptionalNumber, type XmlRoute } from './xmlRoute';
import { findChild, listChildren, type XmlElement } from './xmlTree';

/** `extension` keeps a manufacturer's elements apart from the standard ones. */
export const RTZ_TAGS =
  'route routeInfo waypoints defaultWaypoint waypoint position leg schedule manual calculated scheduleElement sheduleElement extension'.split(
    ' ',
  );

const ISO_DURATION = /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/;
/** RTZ 1.0 documents a stay as dd.hh.mm, and types it as a time of day. */
const VERSION_1_0_DURATIONS = [/^(\d+)\.(\d\d)\.(\d\d)$/, /^()(\d\d):(\d\d):(\d\d)Z?$/];
const DURATION_UNITS_MS = [DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS];
const ZONE_SUFFIX = /(?:Z|[+-]\d\d:\d\d)$/;

type Attributes = XmlElement['attributes'];

/** A time without a zone is UTC. Returns NaN for a malformed one. */
function parseTimeMs(text: string): number {
  return Date.parse(ZONE_SUFFIX.test(text) ? text : `${text}Z`);
}

function readStayMs({ stay, eta, etd }: Attributes): number | undefined {
  if (!stay) return eta && etd ? parseTimeMs(etd) - parseTimeMs(eta) : undefined;
  const match = [ISO_DURATION, ...VERSION_1_0_DURATIONS]
    .map(pattern => pattern.exec(stay))
    .find(Boolean);
  if (!match) return NaN;
  return DURATION_UNITS_MS.reduce(
    (sumMs, unitMs, index) => sumMs + unitMs * Number(match[index + 1] ?? 0),
    0,
  );
}

/** Returns the first schedule by waypoint id. Manual values take precedence over calculated ones. */
function readSchedule(route: XmlElement): Map<string | undefined, Attributes> {
  const schedule = findChild(route, 'schedule');
  const entries = new Map<string | undefined, Attributes>();
  for (const tag of ['calculated', 'manual']) {
    // The schema of RTZ 1.0 spells these elements `sheduleElement`.
    for (const { attributes } of findChild(schedule, tag)?.children.slice(
      0,
      MAX_READ_POINT_COUNT,
    ) ?? []) {
      const { waypointId } = attributes;
      if (waypointId) entries.set(waypointId, { ...entries.get(waypointId), ...attributes });
    }
  }
  return entries;
}

function getGeometryType(waypoint: XmlElement | undefined): string | undefined {
  return findChild(waypoint, 'leg')?.attributes.geometryType?.trim().toLowerCase();
}

/** In RTZ, a waypoint's `leg` and speed describe the leg that ends at it. */
export function readRtzRoute(route: XmlElement): XmlRoute {
  const waypointList = findChild(route, 'waypoints');
  const waypoints = listChildren(waypointList, 'waypoint').slice(0, MAX_READ_POINT_COUNT);
  const defaultGeometryType = getGeometryType(findChild(waypointList, 'defaultWaypoint'));
  const schedule = readSchedule(route);
  const points = waypoints.map(waypoint => {
    const { lat = '', lon = '' } = findChild(waypoint, 'position')?.attributes ?? {};
    const scheduleEntry = schedule.get(waypoint.attributes.id) ?? {};
    return {
      name: waypoint.attributes.name?.trim() ?? '',
      latText: lat.trim(),
      lonText: lon.trim(),
      isGreatCircle: (getGeometryType(waypoint) ?? defaultGeometryType) === 'orthodrome',
      speedKn: readOptionalNumber(scheduleEntry.speed),
      stayMs: readStayMs(scheduleEntry),
    };
  });
  const departAtMs = parseTimeMs(schedule.get(waypoints[0]?.attributes.id)?.etd ?? '');
  return {
    name: findChild(route, 'routeInfo')?.attributes.routeName?.trim() ?? '',
    departAtMs: departAtMs > 0 ? departAtMs : undefined,
    segments: [points],
  };
}
