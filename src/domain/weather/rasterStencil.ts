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
interface GridTerms {
  grid: WeatherGrid;
  rasterIndices: number[];
  nodeIndices: number[];
  weights: number[];
}

/** How the grids make up a raster. It holds for every hour, so playback does not recompute it. */
export interface RasterStencil {
  geometry: RasterGeometry;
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

/** Uses the first of `grids` that covers a node, blended into the next across its outermost cell. */
export function createRasterStencil(
  grids: readonly WeatherGrid[],
  bounds: Bounds,
  isSeaOnly: boolean,
): RasterStencil {
  const geometry = computeGeometry(bounds);
  const { left, top, cellSize, columnCount, rowCount } = geometry;
  const terms = grids.map((grid): GridTerms => ({
    grid,
    rasterIndices: [],
    nodeIndices: [],
    weights: [],
  }));
  const landIndices: number[] = [];

  function addNode(rasterIndex: number, lat: number, lon: number): void {
    let remainingShare = 1;
    for (const { grid, rasterIndices, nodeIndices, weights } of terms) {
      const point = toGridPoint(grid, { lat, lon });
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

  for (let row = 0; row < rowCount; row++) {
    const { lat, lon } = unprojectPoint({ x: left, y: top + row * cellSize });
    for (let column = 0; column < columnCount; column++) {
      addNode(row * columnCount + column, lat, lon + column * cellSize * 360);
    }
  }
  return { geometry, landIndices, terms: terms.filter(({ weights }) => weights.length > 0) };
}
