import { getItemAt, groupItems } from '../arrays';
import type { ImportWarning } from '../passages/importWarning';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../passages/passage';
import { mapInSteps, scaleProgress, type Task } from '../task';
import { listPositionIndexes, type CsvColumns } from './csvColumns';
import {
  DEGREE_WORD,
  DIRECTION_HEADING,
  HEMISPHERE_HEADINGS,
  normalizeHeading,
  SIGNATURE_LABEL,
  SUBDIVISION_HEADING,
  SUMMARY_LABEL,
  TOTAL_LABEL,
} from './csvHeadings';
import { isDmaTable, readLegOptions } from './csvLegs';
import {
  convertParenthesizedNegatives,
  createPositionValidator,
  readPosition,
} from './csvPosition';
import { hasDigits, readCsvTable, type CsvRow, type CsvTable } from './csvTable';
import {
  createRouteResult,
  resolveChoices,
  type FileLocation,
  type RouteFileResult,
} from './routeFile';

/** The apostrophe with which `formatCsvRoute` and spreadsheets mark a formula as text. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;
const COMMENT_PREFIX = /^(?:#|\/\/)/;
const PARENTHESIZED_SUFFIX = /\([^()]*\):?$/;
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

function isUnitCell(cell: string): boolean {
  const isUnit = (text: string) => UNIT_PATTERNS.some(pattern => pattern.test(text));
  const heading = normalizeHeading(cell);
  return isUnit(heading) || heading.split(' ').every(isUnit);
}

/** Units, a total, a signature, a comment or a repeated header. Other rows must be waypoints. */
function isAnnotationRow(
  { number, cells, hasQuoteError }: CsvRow,
  columns: CsvColumns,
  header?: CsvRow,
): boolean {
  // An unclosed quotation mark puts all the later rows into this one.
  if (hasQuoteError) return false;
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

/** A row of sums, which can be in the range of a position. A numbered row is a waypoint. */
function isSummaryRow({ cells }: CsvRow): boolean {
  const label = (cells.find(Boolean) ?? '').replace(PARENTHESIZED_SUFFIX, '');
  return !/\d/.test(label) && SUMMARY_LABEL.test(normalizeHeading(label));
}

function findSyntaxError({ cells, hasQuoteError }: CsvRow, columnCount: number) {
  if (hasQuoteError) return 'malformed';
  // An unquoted delimiter in a name or a number moves the later cells to other columns.
  return cells.slice(columnCount).some(Boolean) ? 'extra_cells' : undefined;
}

function locateRow({ number, cells }: CsvRow): FileLocation {
  return { kind: 'row', number, excerpt: cells.filter(Boolean).join(', ') };
}

/** Returns the rows that must be waypoints, and warnings of how they were selected and signed. */
function* selectWaypointRows(table: CsvTable): Task<{ rows: CsvRow[]; warnings: ImportWarning[] }> {
  const { columns, header } = table;
  const warnings = new Set<ImportWarning>(
    header || isDmaTable(table) ? [] : ['assumed_column_order'],
  );
  const rows = yield* mapInSteps(table.rows, row => {
    if (isAnnotationRow(row, columns, header)) return null;
    if (!row.hasQuoteError && isSummaryRow(row)) {
      warnings.add('skipped_total');
      return null;
    }
    const cells = convertParenthesizedNegatives(row.cells, columns);
    if (cells.some((cell, index) => cell !== row.cells[index]))
      warnings.add('parenthesized_negatives');
    return { ...row, cells };
  });
  return { rows: rows.filter(row => row !== null), warnings: [...warnings] };
}

/** Groups the indexes of `rows` by route name. A row without one continues the previous route. */
function groupRouteRows(rows: CsvRow[], { columns, title }: CsvTable): [string, number[]][] {
  const names = rows.map(row => readName(row.cells, columns.routeNameIndex));
  let currentName = names.find(Boolean) ?? title;
  return [...groupItems([...names.keys()], index => (currentName = names[index] || currentName))];
}

export function* parseCsvRoute(text: string): Task<RouteFileResult> {
  const table = yield* scaleProgress(readCsvTable(text), 0, 0.3);
  if (!table) return { ok: false, errorCode: 'unknown_format' };
  const { columns, header, isTruncated } = table;
  if (isTruncated) return { ok: false, errorCode: 'too_many_waypoints' };
  const { rows, warnings } = yield* scaleProgress(selectWaypointRows(table), 0.3, 0.4);
  if (rows.length > MAX_WAYPOINT_COUNT) return { ok: false, errorCode: 'too_many_waypoints' };
  const [firstRow] = rows;
  if (!firstRow) return { ok: false, errorCode: 'no_waypoints' };

  const columnCount = (header ?? firstRow).cells.length;
  const cellsByRow = rows.map(row => row.cells);
  const validatePosition = yield* scaleProgress(
    createPositionValidator(cellsByRow, columns),
    0.4,
    0.5,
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
    yield 0.5 + (0.5 * waypoints.length) / rows.length;
  }

  const readChoices = mapInSteps(groupRouteRows(rows, table), ([name, rowIndexes]) => {
    const legs = readLegOptions(
      rowIndexes.map(index => getItemAt(cellsByRow, index)),
      table,
    );
    const result = createRouteResult({
      name,
      waypoints: rowIndexes.map((rowIndex, index) => ({
        ...getItemAt(waypoints, rowIndex),
        ...legs.options[index],
      })),
      warnings: legs.isRowAssumed ? [...warnings, 'assumed_leg_rows'] : warnings,
    });
    return { name, result };
  });
  return resolveChoices(yield* scaleProgress(readChoices, 1, 1));
}
