import { XMLBuilder } from 'fast-xml-parser';
import { unparse } from 'papaparse';
import type { Route } from '../passages/passage';

/** Includes text that already starts with apostrophes, so that an import can remove exactly one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
/** Without it, Excel does not read Arabic as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function formatGpxRoute({ name, waypoints }: Route): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Rubban',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      rte: {
        name,
        rtept: waypoints.map(point => ({
          '@_lat': point.lat,
          '@_lon': point.lon,
          name: point.name,
        })),
      },
    },
  });
}

function formatCsvRoute({ name, waypoints }: Route): string {
  const fields = ['Name', 'Latitude', 'Longitude', 'Route name'];
  const data = waypoints.map(waypoint => [waypoint.name, waypoint.lat, waypoint.lon, name]);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

const EXPORT_FORMATS = {
  gpx: { formatRoute: formatGpxRoute, mimeType: 'application/gpx+xml' },
  csv: { formatRoute: formatCsvRoute, mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function formatRouteFile(route: Route, format: ExportFormat) {
  const { formatRoute, mimeType } = EXPORT_FORMATS[format];
  // The name becomes part of a path and of a file URL.
  const baseName = route.name.match(/[\wÀ-ÿ\u0621-\u0669]+/g)?.join('-') ?? 'passage';
  return { name: `${baseName}.${format}`, text: formatRoute(route), mimeType };
}
