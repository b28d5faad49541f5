import XMLBuilder from 'fast-xml-builder';
import { unparse } from 'papaparse';
import { computeLegs } from '../passages/legs';
import type { PassagePlan, Waypoint } from '../passages/passage';
import { computeEtaMs, scheduleLegs, type ScheduledLeg } from '../passages/schedule';
import { mapInSteps, scaleProgress, type Task } from '../task';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Includes text that already starts with apostrophes, so that an import can remove exactly one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
/** Without it, Excel does not read Arabic as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export type ExportedRoute = Pick<PassagePlan, 'name' | 'waypoints' | 'speedKn' | 'departAtMs'>;

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

// By default the builder writes the attribute name="true" without its value.
const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, suppressBooleanAttributes: false });

/** Returns one line of XML for each of `items`. The builder escapes their texts. */
function* formatElements<Item>(
  items: readonly Item[],
  createElement: (item: Item, index: number) => object,
): Task<string> {
  const lines = yield* mapInSteps(items, (item, index) =>
    xmlBuilder.build(createElement(item, index)),
  );
  return lines.join('\n');
}

/** The schemas of GPX and RTZ take longitudes from −180 up to, but not including, 180. */
function formatCoordinates({ lat, lon }: Waypoint) {
  return { '@_lat': lat, '@_lon': lon === 180 ? -180 : lon };
}

function formatGeometryType({ isGreatCircle }: Waypoint) {
  return { '@_geometryType': isGreatCircle ? 'Orthodrome' : 'Loxodrome' };
}

/** GPX has no sailing, speed or stay, so they are in an extension that other programs ignore. */
function* formatGpxRoute({ name, waypoints, speedKn }: ExportedRoute): Task<string> {
  const formatLeg = (waypoint: Waypoint) => ({
    ...formatGeometryType(waypoint),
    '@_speed': waypoint.speedKn ?? speedKn,
    '@_stayMinutes': waypoint.stayMs && waypoint.stayMs / MINUTE_MS,
  });
  const points = yield* formatElements(waypoints, (waypoint, index) => ({
    rtept: {
      ...formatCoordinates(waypoint),
      name: waypoint.name,
      extensions: index > 0 ? { 'rubban:leg': formatLeg(waypoint) } : undefined,
    },
  }));
  return `${XML_DECLARATION}
<gpx version="1.1" creator="Rubban" xmlns="http://www.topografix.com/GPX/1/1" xmlns:rubban="urn:rubban:gpx:1">
<rte>
${xmlBuilder.build({ name })}
${points}
</rte>
</gpx>
`;
}

function formatRtzSchedule({ waypoints, speedKn, departAtMs }: ExportedRoute): Task<string> {
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString().replace('.000', '');
  const legs = scheduleLegs(computeLegs(waypoints), speedKn);

  function formatTimes(leg: ScheduledLeg | undefined) {
    if (!leg) return { '@_etd': formatTime(departAtMs) };
    const etaMs = computeEtaMs(departAtMs, leg);
    return {
      '@_speed': leg.speedKn,
      '@_eta': formatTime(etaMs),
      '@_etd': leg.end.stayMs ? formatTime(etaMs + leg.end.stayMs) : undefined,
    };
  }

  // The spelling `sheduleElement` is that of the version's schema.
  return formatElements(waypoints, (_waypoint, index) => ({
    sheduleElement: { '@_waypointId': index + 1, ...formatTimes(legs[index - 1]) },
  }));
}

function formatRtzWaypoints({ waypoints }: ExportedRoute): Task<string> {
  return formatElements(waypoints, (waypoint, index) => ({
    waypoint: {
      '@_id': index + 1,
      '@_name': waypoint.name || undefined,
      position: formatCoordinates(waypoint),
      leg: index > 0 ? formatGeometryType(waypoint) : undefined,
    },
  }));
}

/** Version 1.0 is the one that IEC 61174:2015 requires of an ECDIS. */
function* formatRtzRoute(route: ExportedRoute): Task<string> {
  const waypoints = yield* scaleProgress(formatRtzWaypoints(route), 0, 0.5);
  const schedule = yield* scaleProgress(formatRtzSchedule(route), 0.5, 1);
  return `${XML_DECLARATION}
<route xmlns="http://www.cirm.org/RTZ/1/0" version="1.0">
${xmlBuilder.build({ routeInfo: { '@_routeName': route.name } })}
<waypoints>
${waypoints}
</waypoints>
<schedules><schedule id="1"><calculated>
${schedule}
</calculated></schedule></schedules>
</route>
`;
}

function* formatCsvRoute({ name, waypoints, speedKn }: ExportedRoute): Task<string> {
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
  const data = yield* mapInSteps(waypoints, (waypoint, index) => [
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

export function* formatRouteFile(
  route: ExportedRoute,
  format: ExportFormat,
): Task<{ name: string; text: string; mimeType: string }> {
  const { formatRoute, mimeType } = EXPORT_FORMATS[format];
  // The name becomes part of a path and of a file URL.
  const baseName = route.name.match(/[\wÀ-ÿ\u0621-\u0669]+/g)?.join('-') ?? 'passage';
  return { name: `${baseName}.${format}`, text: yield* formatRoute(route), mimeType };
}
