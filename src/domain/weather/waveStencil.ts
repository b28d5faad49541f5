import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { unprojectPoint, type Bounds } from '../map/mercator';
import { listSeaWeights } from './interpolation';
import { isAtSea } from './seaMask';
import { getGridInset, toGridPoint, type WeatherGrid } from './weatherGrid';
import { computeRasterGeometry, type RasterGeometry } from './weatherRaster';

/** Parallel arrays: each raster node takes a weight of each grid node. */
interface GridTerms {
  grid: WeatherGrid;
  rasterIndices: number[];
  nodeIndices: number[];
  weights: number[];
  /** The distinct `nodeIndices`. */
  usedNodes: number[];
}

/** The grid nodes that each raster node reaches by sea. It holds for every hour. */
export interface WaveStencil {
  geometry: RasterGeometry;
  /** One item for each grid. */
  terms: GridTerms[];
  /** The raster nodes that are on land. */
  landIndices: number[];
}

function createEmptyStencil(grids: readonly WeatherGrid[], bounds: Bounds): WaveStencil {
  return {
    geometry: computeRasterGeometry(bounds),
    terms: grids.map(grid => ({
      grid,
      rasterIndices: [],
      nodeIndices: [],
      weights: [],
      usedNodes: [],
    })),
    landIndices: [],
  };
}

/** Uses the first grid that covers `position`, blended into the next across its outermost cell. */
function weighNode(stencil: WaveStencil, rasterIndex: number, position: Position): void {
  const { terms, landIndices } = stencil;
  let remainingShare = 1;
  for (const { grid, rasterIndices, nodeIndices, weights } of terms) {
    const point = toGridPoint(grid, position);
    const share = remainingShare * Math.min(1, getGridInset(grid, point));
    if (share <= 0) continue;
    if (!isAtSea(grid, point.row, point.column)) landIndices.push(rasterIndex);
    for (const { index, weight } of listSeaWeights(grid, point)) {
      rasterIndices.push(rasterIndex);
      nodeIndices.push(index);
      weights.push(share * weight);
    }
    remainingShare -= share;
    if (remainingShare === 0) return;
  }
}

function weighNodes(stencil: WaveStencil, skippedBounds?: Bounds): void {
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
  for (const terms of stencil.terms) terms.usedNodes = [...new Set(terms.nodeIndices)];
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

function copyCommonNodes(source: WaveStencil, target: WaveStencil): void {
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
export function createWaveStencil(grids: readonly WeatherGrid[], bounds: Bounds): WaveStencil {
  const stencil = createEmptyStencil(grids, bounds);
  weighNodes(stencil);
  return stencil;
}

/** Returns the stencil of the same grids for `bounds`. It weighs only the nodes that `source` lacks. */
export function moveWaveStencil(source: WaveStencil, bounds: Bounds): WaveStencil {
  const grids = source.terms.map(({ grid }) => grid);
  const stencil = createEmptyStencil(grids, bounds);
  if (JSON.stringify(stencil.geometry) === JSON.stringify(source.geometry)) return source;
  const hasSameCells = stencil.geometry.cellSize === source.geometry.cellSize;
  if (hasSameCells) copyCommonNodes(source, stencil);
  weighNodes(stencil, hasSameCells ? source.geometry : undefined);
  return stencil;
}
