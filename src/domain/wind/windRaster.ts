import { unprojectPoint, type Bounds } from '../map/mercator';
import { sampleWind, type WindField } from './windField';

/** Gives a node every 10 to 20 pixels on a phone. */
const MAX_CELL_COUNT = 6000;

/** The wind on square Mercator cells, so that drawing needs no projection and no choice of grid. */
export interface WindRaster extends Bounds {
  cellSize: number;
  columnCount: number;
  rowCount: number;
  /** Eastward knots at each node, in rows from the top left. NaN means unknown. */
  u: Float32Array;
  /** Northward knots, laid out like `u`. */
  v: Float32Array;
}

/** Nodes lie on multiples of a power of two, so they stay fixed on the map while it pans. */
export function createWindRaster(field: WindField, bounds: Bounds): WindRaster {
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  const cellSize = 2 ** Math.ceil(Math.log2(area / MAX_CELL_COUNT) / 2);
  const left = Math.floor(bounds.left / cellSize) * cellSize;
  const top = Math.floor(bounds.top / cellSize) * cellSize;
  const right = Math.ceil(bounds.right / cellSize) * cellSize;
  const bottom = Math.ceil(bounds.bottom / cellSize) * cellSize;
  const columnCount = (right - left) / cellSize + 1;
  const rowCount = (bottom - top) / cellSize + 1;

  const u = new Float32Array(rowCount * columnCount);
  const v = new Float32Array(rowCount * columnCount);
  for (let row = 0; row < rowCount; row++) {
    const { lat, lon } = unprojectPoint({ x: left, y: top + row * cellSize });
    for (let column = 0; column < columnCount; column++) {
      const sample = sampleWind(field, { lat, lon: lon + column * cellSize * 360 });
      u[row * columnCount + column] = sample?.u ?? NaN;
      v[row * columnCount + column] = sample?.v ?? NaN;
    }
  }
  return { left, top, right, bottom, cellSize, columnCount, rowCount, u, v };
}
