import type { WaypointOptions } from '../passages/passage';
import { normalizeDigits } from '../text/digits';
import { HOUR_MS } from '../time';
import { convertUnits } from '../units/convertUnits';
import type { CsvColumns } from './csvColumns';
import type { CsvTable } from './csvTable';

const GREAT_CIRCLE_CELL =
  /^(?:g[./]? ?c\.?|great[ _-]?circle(?: sailing)?|orthodrom(?:e|ic)?|storcirkel|(?:ال)?دائرة (?:ال)?عظمى)$/i;
const RHUMB_LINE_CELL =
  /^(?:r[./]? ?l\.?|rhumb(?:[ _-]?line)?(?: sailing)?|loxodrom(?:e|ic)?|mercator|kompaslinje|خط سير ثابت)$/i;
const UNIT_SUFFIX = / ?(?:kn|kts?|knots?|h)$/i;

/**
 * The Danish Maritime Authority's text format has no header. Its columns are the name, latitude,
 * longitude, speed, sailing, cross-track limit and turn radius. A row describes the leg from it.
 */
const DMA_COLUMNS = { count: 7, speedIndex: 3, sailingIndex: 4 };
const DMA_SAILINGS = { rhumbLine: '1', greatCircle: '2' };

function findSailingCell(cells: string[], { nameIndex, routeNameIndex }: CsvColumns) {
  return cells.find(
    (cell, index) =>
      index !== nameIndex &&
      index !== routeNameIndex &&
      (GREAT_CIRCLE_CELL.test(cell) || RHUMB_LINE_CELL.test(cell)),
  );
}

export function isDmaTable({ header, columns, rows: [firstRow] }: CsvTable): boolean {
  const cells = firstRow?.cells.filter(Boolean) ?? [];
  return (
    !header &&
    columns.nameIndex === 0 &&
    cells.length === DMA_COLUMNS.count &&
    /[NS]$/i.test(cells[1] ?? '') &&
    Object.values(DMA_SAILINGS).includes(cells[DMA_COLUMNS.sailingIndex] ?? '')
  );
}

/** Returns undefined for a cell without a digit, such as `***`, and NaN for a malformed number. */
function readNumber(cell: string | undefined): number | undefined {
  const text = cell ? normalizeDigits(cell) : '';
  return /\d/.test(text) ? Number(text.replace(UNIT_SUFFIX, '').replace(',', '.')) : undefined;
}

/**
 * A table puts a leg's value in the row of its start or of its end. An empty first or last cell
 * shows which. Returns the values by the leg's end, which is assumed if both or neither is empty.
 */
function alignToLegEnds<Value>(values: (Value | undefined)[]) {
  const hasFirstValue = values[0] !== undefined;
  const hasLastValue = values.at(-1) !== undefined;
  return {
    values: hasFirstValue && !hasLastValue ? [undefined, ...values] : values,
    isAssumed: hasFirstValue === hasLastValue && new Set(values).size > 1,
  };
}

function readDmaOptions(previousCells: string[] = []): WaypointOptions {
  return {
    isGreatCircle: previousCells[DMA_COLUMNS.sailingIndex] === DMA_SAILINGS.greatCircle,
    speedKn: readNumber(previousCells[DMA_COLUMNS.speedIndex]),
  };
}

/** Returns the sailing, speed and stay of each of a route's `rows`. */
export function readLegOptions(
  rows: string[][],
  table: CsvTable,
): { options: WaypointOptions[]; isRowAssumed: boolean } {
  if (isDmaTable(table)) {
    return {
      options: rows.map((_, index) => readDmaOptions(rows[index - 1])),
      isRowAssumed: false,
    };
  }
  const { columns } = table;
  const sailings = alignToLegEnds(rows.map(cells => findSailingCell(cells, columns)));
  const speeds = alignToLegEnds(
    rows
      .map(cells => readNumber(cells[columns.speedIndex]))
      .map(speed => (speed === 0 ? undefined : speed)),
  );
  const options = rows.map((cells, index) => ({
    isGreatCircle: GREAT_CIRCLE_CELL.test(sailings.values[index] ?? ''),
    speedKn: convertUnits('speed', speeds.values[index] ?? 0, columns.speedUnit, 'kn'),
    stayMs: Math.round((readNumber(cells[columns.stayIndex]) ?? 0) * HOUR_MS),
  }));
  return { options, isRowAssumed: sailings.isAssumed || speeds.isAssumed };
}
