// A sea mask is a finer grid over the same area, in row-major order: 1 at sea and 0 on land.
import { createRange } from '../arrays';
import { isGlobalGrid, type GridGeometry, type GridPoint } from './weatherGrid';

const MASK_STEPS_PER_CELL = 16;
/** A quay or a tide gauge is on land, and takes the sea within this many mask steps. */
const MAX_SHORE_STEP_COUNT = 2;

const STEP_OFFSETS = createRange(2 * MAX_SHORE_STEP_COUNT + 1).map(
  index => (index - MAX_SHORE_STEP_COUNT) / MASK_STEPS_PER_CELL,
);
/** Nearest first. */
const SHORE_OFFSETS = STEP_OFFSETS.flatMap(row =>
  STEP_OFFSETS.map(column => ({ row, column })),
).sort((left, right) => Math.hypot(left.row, left.column) - Math.hypot(right.row, right.column));

type MaskedGrid = GridGeometry & { seaMask: Uint8Array };

function countMaskColumns(grid: GridGeometry): number {
  return isGlobalGrid(grid)
    ? grid.columnCount * MASK_STEPS_PER_CELL
    : (grid.columnCount - 1) * MASK_STEPS_PER_CELL + 1;
}

export function getMaskGeometry(grid: GridGeometry): GridGeometry {
  return {
    lat0: grid.lat0,
    lon0: grid.lon0,
    dLat: grid.dLat / MASK_STEPS_PER_CELL,
    dLon: grid.dLon / MASK_STEPS_PER_CELL,
    rowCount: (grid.rowCount - 1) * MASK_STEPS_PER_CELL + 1,
    columnCount: countMaskColumns(grid),
  };
}

/** `row` and `column` are fractional indices of the grid. Outside it, the result is false. */
export function isAtSea(grid: MaskedGrid, row: number, column: number): boolean {
  const maskColumnCount = countMaskColumns(grid);
  const maskColumn = Math.round(column * MASK_STEPS_PER_CELL);
  const wrappedColumn = (maskColumn + maskColumnCount) % maskColumnCount;
  if (wrappedColumn !== maskColumn && !isGlobalGrid(grid)) return false;
  const maskRow = Math.round(row * MASK_STEPS_PER_CELL);
  return grid.seaMask[maskRow * maskColumnCount + wrappedColumn] === 1;
}

/** Returns `point` if it is at sea, the nearest sea if it is on the shore, and otherwise null. */
export function findSeaPoint(grid: MaskedGrid, { row, column }: GridPoint): GridPoint | null {
  const offset = SHORE_OFFSETS.find(step => isAtSea(grid, row + step.row, column + step.column));
  return offset ? { row: row + offset.row, column: column + offset.column } : null;
}

/** Tells whether the straight line from `start` to `end` stays at sea. */
export function isSeaPath(grid: MaskedGrid, start: GridPoint, end: GridPoint): boolean {
  const rowSpan = end.row - start.row;
  const columnSpan = end.column - start.column;
  const stepCount = Math.ceil((Math.abs(rowSpan) + Math.abs(columnSpan)) * MASK_STEPS_PER_CELL);
  for (let step = stepCount; step > 0; step--) {
    const fraction = step / stepCount;
    if (!isAtSea(grid, start.row + rowSpan * fraction, start.column + columnSpan * fraction)) {
      return false;
    }
  }
  return true;
}
