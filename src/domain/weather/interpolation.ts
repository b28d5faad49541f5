import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';
import { findSeaPoint, isSeaPath } from './seaMask';
import type { GridGeometry, GridPoint, WeatherGrid } from './weatherGrid';

/** On the edge of a cell, its far corners still answer if land hides the near ones. */
const MIN_SEA_WEIGHT = 1e-6;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

/** One term of a weighted mean. */
export interface Weight {
  index: number;
  weight: number;
}

function weighCorner(grid: GridGeometry, point: GridPoint, row: number, column: number) {
  return {
    row,
    column,
    index: row * grid.columnCount + ((column + grid.columnCount) % grid.columnCount),
    weight: (1 - Math.abs(point.row - row)) * (1 - Math.abs(point.column - column)),
  };
}

/** Returns the bilinear weights of the four nodes around `point`, which is inside `grid`. */
export function listNodeWeights(grid: GridGeometry, point: GridPoint): (Weight & GridPoint)[] {
  const southRow = Math.min(Math.floor(point.row), grid.rowCount - 2);
  const westColumn = Math.max(0, Math.ceil(point.column) - 1);
  return [
    weighCorner(grid, point, southRow, westColumn),
    weighCorner(grid, point, southRow, westColumn + 1),
    weighCorner(grid, point, southRow + 1, westColumn),
    weighCorner(grid, point, southRow + 1, westColumn + 1),
  ];
}

/** Returns the nine nodes nearest to `point`, with equal weights. */
function listNearbyNodes(grid: GridGeometry, point: GridPoint): (Weight & GridPoint)[] {
  const [row, column] = [Math.round(point.row), Math.round(point.column)];
  return NEIGHBOUR_OFFSETS.flatMap(rowOffset =>
    NEIGHBOUR_OFFSETS.map(columnOffset => ({
      ...weighCorner(grid, point, row + rowOffset, column + columnOffset),
      weight: 1,
    })),
  );
}

/**
 * Like `listNodeWeights`, without the nodes that are on land or behind it. In a bay that reaches no
 * corner of its cell, it takes the nodes that it reaches just outside.
 */
export function listSeaWeights(grid: WeatherGrid, point: GridPoint): Weight[] {
  const seaPoint = findSeaPoint(grid, point);
  if (!seaPoint) return [];
  const corners = listNodeWeights(grid, point).filter(node => isSeaPath(grid, seaPoint, node));
  const nodes =
    corners.length > 0
      ? corners
      : listNearbyNodes(grid, point).filter(node => isSeaPath(grid, seaPoint, node));
  const totalWeight = nodes.reduce((sum, { weight }) => sum + weight + MIN_SEA_WEIGHT, 0);
  return nodes.map(({ index, weight }) => ({
    index,
    weight: (weight + MIN_SEA_WEIGHT) / totalWeight,
  }));
}

/** Returns the linear weights of the valid times around `timeMs`, or none outside them. */
export function listTimeWeights(validTimesMs: readonly number[], timeMs: number): Weight[] {
  const index = validTimesMs.findIndex(validTimeMs => validTimeMs >= timeMs);
  const [startMs, endMs] = [validTimesMs[index - 1], validTimesMs[index]];
  if (endMs === timeMs) return [{ index, weight: 1 }];
  if (startMs === undefined || endMs === undefined) return [];
  const weight = (timeMs - startMs) / (endMs - startMs);
  return [
    { index: index - 1, weight: 1 - weight },
    { index, weight },
  ];
}

/** Returns the weighted mean of the known `values` at `offset + index`, or NaN if none is known. */
export function averageMagnitudes(
  values: ArrayLike<number>,
  weights: Weight[],
  offset = 0,
): number {
  let sum = 0;
  let totalWeight = 0;
  for (let term = 0; term < weights.length; term++) {
    const { index, weight } = weights[term] as Weight;
    const value = values[offset + index] ?? NaN;
    if (Number.isNaN(value)) continue;
    sum += weight * value;
    totalWeight += weight;
  }
  return sum / totalWeight;
}

/** Like `averageMagnitudes`, for directions in degrees: the mean of 350° and 10° is 0°. */
export function averageDirections(
  values: ArrayLike<number>,
  weights: Weight[],
  offset = 0,
): number {
  let east = 0;
  let north = 0;
  for (let term = 0; term < weights.length; term++) {
    const { index, weight } = weights[term] as Weight;
    const angleRad = toRadians(values[offset + index] ?? NaN);
    if (Number.isNaN(angleRad)) continue;
    east += weight * Math.sin(angleRad);
    north += weight * Math.cos(angleRad);
  }
  return east === 0 && north === 0 ? NaN : normalizeBearing(toDegrees(Math.atan2(east, north)));
}
