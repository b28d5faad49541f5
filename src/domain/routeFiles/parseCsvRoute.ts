import { MAX_WAYPOINT_COUNT, type Waypoint } from '../passages/passage';
import { normalizeDigits } from '../text/digits';
import { listPositionIndexes, type CsvColumns } from './csvColumns';
import {
  DEGREE_WORD,
  DIRECTION_HEADING,
  HEMISPHERE_HEADINGS,
  normalizeHeading,
  SIGNATURE_LABEL,
  SUBDIVISION_HEADING,
  TOTAL_LABEL,
} from './csvHeadings';
import { createPositionValidator, readPosition } from './csvPosition';
import { readCsvTable, type CsvRow } from './csvTable';
import type { FileLocation, RouteFileResult, RouteFileWarning } from './routeFile';

/** The apostrophe with which `formatCsvRoute` and spreadsheets mark a formula as text. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;
const COMMENT_PREFIX = /^(?:#|\/\/)/;
const GREAT_CIRCLE_CELL = /^(?:gc|great[ _-]?circle)$/i;
const UNIT_PATTERNS = [
  /^(?:mm)?$/,
  DEGREE_WORD,
  SUBDIVISION_HEADING,
  DIRECTION_HEADING,
  ...Object.values(HEMISPHERE_HEADINGS),
];

function readName(cells: string[], index: number): string {
  return (cells[index] ?? '').replace(FORMULA_ESCAPE, '');
}

function hasDigits(cells: string[]): boolean {
  return /\d/.test(normalizeDigits(cells.join()));
}

function isUnitCell(cell: string): boolean {
  const isUnit = (text: string) => UNIT_PATTERNS.some(pattern => pattern.test(text));
  const heading = normalizeHeading(cell);
  return isUnit(heading) || heading.split(' ').every(isUnit);
}

/** Units, a total, a signature, a comment or a repeated header. Other rows must be waypoints. */
function isAnnotationRow({ number, cells }: CsvRow, columns: CsvColumns, header?: CsvRow): boolean {
  if (header?.cells.every((heading, index) => heading === cells[index])) return true;
  const positionCells = listPositionIndexes(columns.position).map(index => cells[index] ?? '');
  if (hasDigits(positionCells)) return false;
  const isUnitsRow =
    header?.number === number - 1 &&
    !hasDigits(cells) &&
    normalizeHeading(cells[columns.nameIndex] ?? '') === '' &&
    positionCells.every(isUnitCell);
  const label = cells.find(Boolean) ?? '';
  return (
    isUnitsRow ||
    (COMMENT_PREFIX.test(label) && cells.length === 1) ||
    [TOTAL_LABEL, SIGNATURE_LABEL].some(pattern => pattern.test(normalizeHeading(label)))
  );
}

function findSyntaxError({ cells, hasQuoteError }: CsvRow, columnCount: number) {
  if (hasQuoteError) return 'malformed';
  // An unquoted delimiter in a name or a number moves the later cells to other columns.
  return cells.slice(columnCount).some(Boolean) ? 'extra_cells' : undefined;
}

function findWarning(
  rows: CsvRow[],
  columns: CsvColumns,
  header?: CsvRow,
): RouteFileWarning | undefined {
  if (!header) return 'assumed_column_order';
  const isGreatCircleCell = (cell: string, index: number) =>
    index !== columns.nameIndex && index !== columns.routeNameIndex && GREAT_CIRCLE_CELL.test(cell);
  return rows.some(({ cells }) => cells.some(isGreatCircleCell)) ? 'great_circle_legs' : undefined;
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
  const validatePosition = createPositionValidator(
    rows.map(row => row.cells),
    columns,
  );
  const waypoints: Waypoint[] = [];
  for (const row of rows) {
    const syntaxError = findSyntaxError(row, columnCount);
    if (syntaxError) return { ok: false, errorCode: syntaxError, location: locateRow(row) };
    const position = readPosition(row.cells, columns.position);
    if (!position.ok) {
      const positionErrorCode = position.errorCode;
      return {
        ok: false,
        errorCode: 'invalid_position',
        positionErrorCode,
        location: locateRow(row),
      };
    }
    const errorCode = validatePosition(row.cells, position.value);
    if (errorCode) return { ok: false, errorCode, location: locateRow(row) };
    waypoints.push({ name: readName(row.cells, columns.nameIndex), ...position.value });
  }

  const routeNames = rows.map(row => readName(row.cells, columns.routeNameIndex)).filter(Boolean);
  if (new Set(routeNames).size > 1) return { ok: false, errorCode: 'multiple_routes' };
  const warning = findWarning(rows, columns, header);
  return { ok: true, value: { name: routeNames[0] ?? '', waypoints, warning } };
}
