import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { unprojectPoint, type Bounds } from '../map/mercator';
import { listNodeWeights, listSeaWeights } from './interpolation';
import { isAtSea } from './seaMask';
import { getGridInset, toGridPoint, type WeatherGrid } from './weatherGrid';

/** Gives a node every 10 to 20 pixels on a phone. */
const MAX_CELL_COUNT = 6000;

/** Square Mercator cells, with their nodes in rows from the top left. */
export interface RasterGeometry extends Bounds {
  cellSize: number;
  columnCount: number;
  rowCount: number;
}

/** Parallel arrays: each raster node takes a weight of each grid node. */
export interface GridTerms {
  grid: WeatherGrid;
  rasterIndices: number[];
  nodeIndices: number[];
  weights: number[];
  /** The distinct `nodeIndices`. */
  usedNodes: Set<number>;
}

/** How the grids make up a raster. It holds for every hour, so playback does not recompute it. */
export interface RasterStencil {
  geometry: RasterGeometry;
  isSeaOnly: boolean;
  /** One item for each grid. */
  terms: GridTerms[];
  /** For a stencil of the sea: the raster nodes that are on land. */
  landIndices: number[];
}

/** Nodes lie on multiples of a power of two, so they stay fixed on the map while it pans. */
function computeGeometry(bounds: Bounds): RasterGeometry {
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  const cellSize = 2 ** Math.ceil(Math.log2(area / MAX_CELL_COUNT) / 2);
  const left = Math.floor(bounds.left / cellSize) * cellSize;
  const top = Math.floor(bounds.top / cellSize) * cellSize;
  const right = Math.ceil(bounds.right / cellSize) * cellSize;
  const bottom = Math.ceil(bounds.bottom / cellSize) * cellSize;
  const columnCount = (right - left) / cellSize + 1;
  const rowCount = (bottom - top) / cellSize + 1;
  return { left, top, right, bottom, cellSize, columnCount, rowCount };
}

function createEmptyStencil(
  grids: readonly WeatherGrid[],
  bounds: Bounds,
  isSeaOnly: boolean,
): RasterStencil {
  return {
    geometry: computeGeometry(bounds),
    isSeaOnly,
    terms: grids.map(grid => ({
      grid,
      rasterIndices: [],
      nodeIndices: [],
      weights: [],
      usedNodes: new Set(),
    })),
    landIndices: [],
  };
}

/** Uses the first grid that covers `position`, blended into the next across its outermost cell. */
function weighNode(stencil: RasterStencil, rasterIndex: number, position: Position): void {
  const { terms, isSeaOnly, landIndices } = stencil;
  let remainingShare = 1;
  for (const { grid, rasterIndices, nodeIndices, weights } of terms) {
    const point = toGridPoint(grid, position);
    const share = remainingShare * Math.min(1, getGridInset(grid, point));
    if (share <= 0) continue;
    if (isSeaOnly && !isAtSea(grid, point.row, point.column)) landIndices.push(rasterIndex);
    for (const { index, weight } of (isSeaOnly ? listSeaWeights : listNodeWeights)(grid, point)) {
      rasterIndices.push(rasterIndex);
      nodeIndices.push(index);
      weights.push(share * weight);
    }
    remainingShare -= share;
    if (remainingShare === 0) return;
  }
}

function weighNodes(stencil: RasterStencil, skippedBounds?: Bounds): void {
  const { left, top, cellSize, columnCount, rowCount } = stencil.geometry;
  for (let row = 0; row < rowCount; row++) {
    const y = top + row * cellSize;
    const { lat, lon } = unprojectPoint({ x: left, y });
    const hasSkippedNodes = skippedBounds && y >= skippedBounds.top && y <= skippedBounds.bottom;
    for (let column = 0; column < columnCount; column++) {
      const x = left + column * cellSize;
      if (hasSkippedNodes && x >= skippedBounds.left && x <= skippedBounds.right) continue;
      weighNode(stencil, row * columnCount + column, { lat, lon: lon + column * cellSize * 360 });
    }
  }
  for (const terms of stencil.terms) terms.usedNodes = new Set(terms.nodeIndices);
}

/** Returns the index in `target` of each node of `source`, or -1. Both have the same `cellSize`. */
function mapRasterIndices(source: RasterGeometry, target: RasterGeometry): Int32Array {
  const rowOffset = (source.top - target.top) / target.cellSize;
  const columnOffset = (source.left - target.left) / target.cellSize;
  return new Int32Array(source.rowCount * source.columnCount).map((_value, index) => {
    const row = Math.floor(index / source.columnCount) + rowOffset;
    const column = (index % source.columnCount) + columnOffset;
    const isInside =
      row >= 0 && row < target.rowCount && column >= 0 && column < target.columnCount;
    return isInside ? row * target.columnCount + column : -1;
  });
}

function copyCommonNodes(source: RasterStencil, target: RasterStencil): void {
  const targetIndices = mapRasterIndices(source.geometry, target.geometry);
  source.terms.forEach(({ rasterIndices, nodeIndices, weights }, gridIndex) => {
    const targetTerms = getItemAt(target.terms, gridIndex);
    for (let term = 0; term < weights.length; term++) {
      const targetIndex = targetIndices[rasterIndices[term] ?? 0] ?? -1;
      if (targetIndex < 0) continue;
      targetTerms.rasterIndices.push(targetIndex);
      targetTerms.nodeIndices.push(nodeIndices[term] ?? 0);
      targetTerms.weights.push(weights[term] ?? 0);
    }
  });
  target.landIndices = source.landIndices
    .map(index => targetIndices[index] ?? -1)
    .filter(index => index >= 0);
}

/** `grids` is ordered finest first. */
export function createRasterStencil(
  grids: readonly WeatherGrid[],
  bounds: Bounds,
  isSeaOnly: boolean,
): RasterStencil {
  const stencil = createEmptyStencil(grids, bounds, isSeaOnly);
  weighNodes(stencil);
  return stencil;
}

/** Returns the stencil of the same grids for `bounds`. It weighs only the nodes that `source` lacks. */
export function moveRasterStencil(source: RasterStencil, bounds: Bounds): RasterStencil {
  const grids = source.terms.map(({ grid }) => grid);
  const stencil = createEmptyStencil(grids, bounds, source.isSeaOnly);
  if (JSON.stringify(stencil.geometry) === JSON.stringify(source.geometry)) return source;
  const hasSameCells = stencil.geometry.cellSize === source.geometry.cellSize;
  if (hasSameCells) copyCommonNodes(source, stencil);
  weighNodes(stencil, hasSameCells ? source.geometry : undefined);
  return stencil;
}
