import { XMLBuilder } from 'fast-xml-parser';
import { unparse } from 'papaparse';
import { computeLegs } from '../passages/legs';
import type { PassagePlan, Waypoint } from '../passages/passage';
import { computeEtaMs, scheduleLegs } from '../passages/schedule';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Includes text that already starts with apostrophes, so that an import can remove exactly one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
/** Without it, Excel does not read Arabic as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export type ExportedRoute = Pick<PassagePlan, 'name' | 'waypoints' | 'speedKn' | 'departAtMs'>;

function formatXml(root: object): string {
  // By default the builder writes the attribute name="true" without its value.
  return new XMLBuilder({
    ignoreAttributes: false,
    format: true,
    suppressBooleanAttributes: false,
  }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    ...root,
  });
}

/** The schemas of GPX and RTZ take longitudes from −180 up to, but not including, 180. */
function formatCoordinates({ lat, lon }: Waypoint) {
  return { '@_lat': lat, '@_lon': lon === 180 ? -180 : lon };
}

function formatGeometryType({ isGreatCircle }: Waypoint) {
  return { '@_geometryType': isGreatCircle ? 'Orthodrome' : 'Loxodrome' };
}

/** GPX has no sailing, speed or stay, so they are in an extension that other programs ignore. */
function formatGpxRoute({ name, waypoints, speedKn }: ExportedRoute): string {
  const formatLeg = (waypoint: Waypoint) => ({
    ...formatGeometryType(waypoint),
    '@_speed': waypoint.speedKn ?? speedKn,
    '@_stayMinutes': waypoint.stayMs && waypoint.stayMs / MINUTE_MS,
  });
  return formatXml({
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Rubban',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:rubban': 'urn:rubban:gpx:1',
      rte: {
        name,
        rtept: waypoints.map((waypoint, index) => ({
          ...formatCoordinates(waypoint),
          name: waypoint.name,
          extensions: index > 0 ? { 'rubban:leg': formatLeg(waypoint) } : undefined,
        })),
      },
    },
  });
}

function formatRtzSchedule(route: ExportedRoute) {
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString().replace('.000', '');
  const legs = scheduleLegs(computeLegs(route.waypoints), route.speedKn);
  const legElements = legs.map((leg, index) => {
    const etaMs = computeEtaMs(route.departAtMs, leg);
    return {
      '@_waypointId': index + 2,
      '@_speed': leg.speedKn,
      '@_eta': formatTime(etaMs),
      '@_etd': leg.end.stayMs ? formatTime(etaMs + leg.end.stayMs) : undefined,
    };
  });
  return [{ '@_waypointId': 1, '@_etd': formatTime(route.departAtMs) }, ...legElements];
}

/** Version 1.0 is the one that IEC 61174:2015 requires of an ECDIS. */
function formatRtzRoute(route: ExportedRoute): string {
  return formatXml({
    route: {
      '@_xmlns': 'http://www.cirm.org/RTZ/1/0',
      '@_version': '1.0',
      routeInfo: { '@_routeName': route.name },
      waypoints: {
        waypoint: route.waypoints.map((waypoint, index) => ({
          '@_id': index + 1,
          '@_name': waypoint.name || undefined,
          position: formatCoordinates(waypoint),
          leg: index > 0 ? formatGeometryType(waypoint) : undefined,
        })),
      },
      // The spelling `sheduleElement` is that of the version's schema.
      schedules: {
        schedule: { '@_id': 1, calculated: { sheduleElement: formatRtzSchedule(route) } },
      },
    },
  });
}

function formatCsvRoute({ name, waypoints, speedKn }: ExportedRoute): string {
  const fields = [
    'No.',
    'Name',
    'Latitude',
    'Longitude',
    'Route name',
    'Sailing',
    'Speed (kn)',
    'Stay (h)',
  ];
  const formatLeg = (waypoint: Waypoint) => [
    waypoint.isGreatCircle ? 'GC' : 'RL',
    waypoint.speedKn ?? speedKn,
    waypoint.stayMs ? waypoint.stayMs / HOUR_MS : '',
  ];
  const data = waypoints.map((waypoint, index) => [
    index + 1,
    waypoint.name,
    waypoint.lat,
    waypoint.lon,
    name,
    ...(index > 0 ? formatLeg(waypoint) : ['', '', '']),
  ]);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

const EXPORT_FORMATS = {
  rtz: { formatRoute: formatRtzRoute, mimeType: 'application/xml' },
  gpx: { formatRoute: formatGpxRoute, mimeType: 'application/gpx+xml' },
  csv: { formatRoute: formatCsvRoute, mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function formatRouteFile(route: ExportedRoute, format: ExportFormat) {
  const { formatRoute, mimeType } = EXPORT_FORMATS[format];
  // The name becomes part of a path and of a file URL.
  const baseName = route.name.match(/[\wÀ-ÿ\u0621-\u0669]+/g)?.join('-') ?? 'passage';
  return { name: `${baseName}.${format}`, text: formatRoute(route), mimeType };
}
