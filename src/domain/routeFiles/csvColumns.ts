import { createRange } from '../arrays';
import { parseCoordinate } from '../geodesy/parsePosition';
import type { Position } from '../geodesy/position';
import { normalizeSearchText } from '../text/findTextMatches';

export interface CoordinateColumns {
  /** Several if degrees, minutes and the hemisphere have a cell each. */
  indexes: number[];
  /** The hemisphere of a heading such as "Longitude (W)". */
  hemisphere?: string;
}

/** An index of −1 means that the file has no such column. */
export interface CsvColumns {
  nameIndex: number;
  routeNameIndex: number;
  /** A number is the index of one column that holds both coordinates. */
  position: Record<keyof Position, CoordinateColumns> | number;
}

// The patterns match the output of `normalizeHeading`, in which ة is ه.
const AXIS_HEADINGS = {
  lat: /^(?:(?:wpt?|waypoint|pos|position|gps) )?(?:lat|latitude|(?:خط |دائره )?(?:ال)?عرض)(?: |$)/,
  lon: /^(?:(?:wpt?|waypoint|pos|position|gps) )?(?:long?(?! name)|lng|longitude|(?:خط )?(?:ال)?طول)(?: |$)/,
};
const PART_HEADING =
  /^(?:min|minutes?|sec|seconds?|n ?s|e ?w|hem|hemi|hemisphere|dir|(?:ال)?(?:دقائق|ثواني)|نصف الكره)$/;
const NEGATIVE_HEMISPHERE = /^(?:deg |degrees )?(s|south|w|west|جنوبا?|غربا?)$/;
const POSITION_HEADING =
  /^(?:pos|position|coordinates|lat(?:itude)? (?:long?|longitude)|(?:ال)?(?:موقع|احداثيات))$/;
const ROUTE_NAME_HEADING = /^(?:route name|اسم (?:المسار|الرحله))$/;
/** In order of preference. */
const NAME_HEADINGS = [
  /^(?:(?:wpt?|way ?point|point) ?)?name$|^(?:ال)?اسم(?: النقطه| نقطه المسار)?$/,
  /^(?:way ?points?|point|label|title|location|place|port|(?:ال)?نقطه(?: (?:ال)?مسار)?|الميناء)$/,
  /^(?:wpt?|ident|desc|description|الوصف)$/,
];
const INTEGER_PATTERN = /^[+-]?\d+$/;

/** Returns lower-case words without punctuation or digits. */
export function normalizeHeading(cell: string): string {
  return normalizeSearchText(cell.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\u0621-\u064a]+/g, ' ')
    .trim();
}

function findCoordinateColumns(headings: string[]): CsvColumns['position'] | null {
  const latIndex = headings.findIndex(heading => AXIS_HEADINGS.lat.test(heading));
  const lonIndex = headings.findIndex(heading => AXIS_HEADINGS.lon.test(heading));
  if (latIndex < 0 || lonIndex < 0) {
    const positionIndex = headings.findIndex(heading => POSITION_HEADING.test(heading));
    return positionIndex < 0 ? null : positionIndex;
  }
  // A heading merged over several cells is saved as one heading and then empty ones.
  const hasMergedHeadings = headings[latIndex + 1] === '' && headings[lonIndex + 1] === '';

  function describeAxis(axis: keyof Position, firstIndex: number): CoordinateColumns {
    const [qualifier = '', ...nextQualifiers] = headings
      .slice(firstIndex)
      .map(heading => heading.replace(AXIS_HEADINGS[axis], ''));
    const indexes = [firstIndex];
    for (const nextQualifier of nextQualifiers) {
      const index = firstIndex + indexes.length;
      if (!PART_HEADING.test(nextQualifier) && !(hasMergedHeadings && headings[index] === ''))
        break;
      indexes.push(index);
    }
    return { indexes, hemisphere: NEGATIVE_HEMISPHERE.exec(qualifier)?.[1] };
  }
  return { lat: describeAxis('lat', latIndex), lon: describeAxis('lon', lonIndex) };
}

/** Returns null unless `cells` is a header row that names the coordinates. */
export function matchHeaderRow(cells: readonly string[]): CsvColumns | null {
  const headings = cells.map(normalizeHeading);
  const position = findCoordinateColumns(headings);
  if (position === null) return null;
  const findColumn = (pattern: RegExp) => headings.findIndex(heading => pattern.test(heading));
  const nameIndex = NAME_HEADINGS.map(findColumn).find(index => index >= 0) ?? -1;
  return { nameIndex, routeNameIndex: findColumn(ROUTE_NAME_HEADING), position };
}

/** For a file without a header. Returns null unless exactly one pair of cells reads as a position. */
export function inferColumns(cells: readonly string[]): CsvColumns | null {
  // A bare integer could be a waypoint's number, or half of a number with a decimal comma.
  const isCoordinate = (axis: keyof Position, cell = '') =>
    !INTEGER_PATTERN.test(cell) && parseCoordinate(cell, axis).ok;
  const [latIndex, otherIndex] = createRange(cells.length).filter(
    index => isCoordinate('lat', cells[index]) && isCoordinate('lon', cells[index + 1]),
  );
  if (latIndex === undefined || otherIndex !== undefined) return null;
  return {
    nameIndex: latIndex > 0 ? latIndex - 1 : latIndex + 2,
    routeNameIndex: -1,
    position: { lat: { indexes: [latIndex] }, lon: { indexes: [latIndex + 1] } },
  };
}
