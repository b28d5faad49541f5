import { parsePosition } from '../geodesy/parsePosition';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../passages/passage';
import { normalizeDigits } from '../text/digits';
import { normalizeHeading, type CoordinateColumns, type CsvColumns } from './csvColumns';
import { readCsvTable, type CsvRow } from './csvTable';
import { parseCoordinatePair, type FileLocation, type RouteFileResult } from './routeFile';

/** The apostrophe with which `formatCsvRoute` and spreadsheets mark a formula as text. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;
const TOTAL_LABEL = /^(?:(?:grand |sub ?)?totals?|sum|(?:ال)?(?:مجموع|اجمالي))(?: |$)/;
const ANGLE_UNITS = /^(?:(?:deg|degrees|min|dd|mm|درجه|درجات) ?)*$/;
const NEGATIVE_HEMISPHERE_CELL = /^(?:[swجغ]|south|west)$/i;
const COMMENT_PREFIX = /^(?:#|\/\/)/;

function readName(cells: string[], index: number): string {
  return (cells[index] ?? '').replace(FORMULA_ESCAPE, '');
}

function readCoordinate(cells: string[], { indexes, hemisphere }: CoordinateColumns): string {
  const text = indexes
    .map(index => cells[index] ?? '')
    .join(' ')
    .trim();
  const isBareNumber = hemisphere !== undefined && text !== '' && normalizeHeading(text) === '';
  return isBareNumber ? `${text} ${hemisphere}` : text;
}

function readPosition(cells: string[], { position }: CsvColumns) {
  if (typeof position === 'number') return parsePosition(cells[position] ?? '');
  return parseCoordinatePair(
    readCoordinate(cells, position.lat),
    readCoordinate(cells, position.lon),
  );
}

function listPositionIndexes({ position }: CsvColumns): number[] {
  return typeof position === 'number'
    ? [position]
    : [...position.lat.indexes, ...position.lon.indexes];
}

function listPositionCells(cells: string[], columns: CsvColumns): string[] {
  return listPositionIndexes(columns).map(index => cells[index] ?? '');
}

/** Ignoring an S or W beside a coordinate would put the waypoint in the opposite hemisphere. */
function hasUnreadHemisphere(cells: string[], columns: CsvColumns): boolean {
  const indexes = listPositionIndexes(columns);
  return indexes
    .flatMap(index => [index - 1, index + 1])
    .filter(
      index =>
        index !== columns.nameIndex && index !== columns.routeNameIndex && !indexes.includes(index),
    )
    .some(index => NEGATIVE_HEMISPHERE_CELL.test(cells[index] ?? ''));
}

function findRowError({ cells, hasQuoteError }: CsvRow, columns: CsvColumns, columnCount: number) {
  if (hasQuoteError) return 'malformed';
  // An unquoted delimiter in a name or a number moves the later cells to other columns.
  if (cells.slice(columnCount).some(Boolean)) return 'extra_cells';
  return hasUnreadHemisphere(cells, columns) ? 'separate_hemisphere' : undefined;
}

function isUnitsRow(cells: string[], columns: CsvColumns): boolean {
  return (
    !/\d/.test(normalizeDigits(cells.join())) &&
    normalizeHeading(cells[columns.nameIndex] ?? '') === '' &&
    listPositionCells(cells, columns).every(cell => ANGLE_UNITS.test(normalizeHeading(cell)))
  );
}

/** Units, a total, a comment or a repeated header. Any other row must be a valid waypoint. */
function isAnnotationRow({ number, cells }: CsvRow, columns: CsvColumns, header?: CsvRow): boolean {
  if (header?.cells.every((heading, index) => heading === cells[index])) return true;
  if (header?.number === number - 1 && isUnitsRow(cells, columns)) return true;
  if (listPositionCells(cells, columns).some(Boolean)) return false;
  const label = cells.find(Boolean) ?? '';
  return (
    (COMMENT_PREFIX.test(label) && cells.length === 1) || TOTAL_LABEL.test(normalizeHeading(label))
  );
}

function locateRow({ number, cells }: CsvRow): FileLocation {
  return { kind: 'row', number, excerpt: cells.filter(Boolean).join(', ') };
}

export function parseCsvRoute(text: string): RouteFileResult {
  const table = readCsvTable(text);
  if (!table) return { ok: false, errorCode: 'unknown_format' };
  const { columns, header, isTruncated } = table;
  const rows = table.rows.filter(row => !isAnnotationRow(row, columns, header));
  if (isTruncated || rows.length > MAX_WAYPOINT_COUNT)
    return { ok: false, errorCode: 'too_many_waypoints' };
  const [firstRow] = rows;
  if (!firstRow) return { ok: false, errorCode: 'no_waypoints' };

  const columnCount = (header ?? firstRow).cells.length;
  const waypoints: Waypoint[] = [];
  for (const row of rows) {
    const errorCode = findRowError(row, columns, columnCount);
    if (errorCode) return { ok: false, errorCode, location: locateRow(row) };
    const position = readPosition(row.cells, columns);
    if (!position.ok) {
      const cause = position.errorCode;
      return { ok: false, errorCode: 'invalid_position', cause, location: locateRow(row) };
    }
    waypoints.push({ name: readName(row.cells, columns.nameIndex), ...position.value });
  }

  const routeNames = rows.map(row => readName(row.cells, columns.routeNameIndex)).filter(Boolean);
  if (new Set(routeNames).size > 1) return { ok: false, errorCode: 'multiple_routes' };
  const value = { name: routeNames[0] ?? '', waypoints };
  return header ? { ok: true, value } : { ok: true, value, warning: 'assumed_column_order' };
}
