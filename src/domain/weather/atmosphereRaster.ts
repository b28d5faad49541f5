// A raster's rows are parallels and its columns meridians, so each axis is weighed on its own.
import { createRange } from '../arrays';
import { unprojectPoint } from '../map/mercator';
import { isGlobalGrid, toGridPoint, type WeatherGrid } from './weatherGrid';
import {
  createChannels,
  interpolateTime,
  type Channels,
  type RasterGeometry,
  type WeatherLayer,
  type WeatherRaster,
} from './weatherRaster';

/** Where one raster row or column lies between two of a grid's. */
interface AxisSample {
  rasterIndex: number;
  lowerIndex: number;
  upperIndex: number;
  upperWeight: number;
  /** Falls from 1 to 0 across the grid's outermost cell. */
  share: number;
}

interface GridSamples {
  grid: WeatherGrid;
  rows: AxisSample[];
  columns: AxisSample[];
  /** The grid nodes that `rows` and `columns` read. */
  nodes: number[];
}

/** How the grids make up a raster. It holds for every hour, so playback does not recompute it. */
interface AtmosphereStencil {
  geometry: RasterGeometry;
  gridSamples: GridSamples[];
}

const NO_NODE = { column: -1, value: NaN, u: NaN, v: NaN };

/** `coordinates` are fractional indices on a grid axis of `length` nodes. Those outside it are omitted. */
function sampleAxis(coordinates: number[], length: number, isCyclic: boolean): AxisSample[] {
  const samples: AxisSample[] = [];
  coordinates.forEach((coordinate, rasterIndex) => {
    const share = isCyclic ? 1 : Math.min(1, coordinate, length - 1 - coordinate);
    if (share <= 0) return;
    const lowerIndex = Math.floor(coordinate);
    const upperIndex = (lowerIndex + 1) % length;
    samples.push({
      rasterIndex,
      lowerIndex,
      upperIndex,
      upperWeight: coordinate - lowerIndex,
      share,
    });
  });
  return samples;
}

function listUsedIndices(samples: AxisSample[]): number[] {
  const indices = new Set<number>();
  for (const { lowerIndex, upperIndex } of samples) indices.add(lowerIndex).add(upperIndex);
  return [...indices];
}

/** `grids` is ordered finest first. */
export function createAtmosphereStencil(
  grids: readonly WeatherGrid[],
  geometry: RasterGeometry,
): AtmosphereStencil {
  const { left, top, cellSize, rowCount, columnCount } = geometry;
  const rowPositions = createRange(rowCount).map(row =>
    unprojectPoint({ x: left, y: top + row * cellSize }),
  );
  const columnPositions = createRange(columnCount).map(column =>
    unprojectPoint({ x: left + column * cellSize, y: top }),
  );
  const gridSamples = grids.map(grid => {
    const rowCoordinates = rowPositions.map(position => toGridPoint(grid, position).row);
    const columnCoordinates = columnPositions.map(position => toGridPoint(grid, position).column);
    const rows = sampleAxis(rowCoordinates, grid.rowCount, false);
    const columns = sampleAxis(columnCoordinates, grid.columnCount, isGlobalGrid(grid));
    const usedColumns = listUsedIndices(columns);
    const nodes = listUsedIndices(rows).flatMap(row =>
      usedColumns.map(column => row * grid.columnCount + column),
    );
    return { grid, rows, columns, nodes };
  });
  return { geometry, gridSamples };
}

/**
 * Interpolates `source` bilinearly along one raster row. `totalShares` holds how much of each node the
 * finer grids have supplied.
 */
function resampleRow(
  { grid, columns }: GridSamples,
  row: AxisSample,
  source: Channels,
  { values, u, v, columnCount }: WeatherRaster,
  totalShares: Float32Array,
): void {
  const { rasterIndex: rasterRow, upperWeight: northWeight, share: rowShare } = row;
  const southStart = row.lowerIndex * grid.columnCount;
  const northStart = row.upperIndex * grid.columnCount;
  const southWeight = 1 - northWeight;
  const readColumn = (channel: Float32Array, column: number) =>
    southWeight * (channel[southStart + column] as number) +
    northWeight * (channel[northStart + column] as number);
  const readNode = (column: number) => ({
    column,
    value: readColumn(source.values, column),
    u: readColumn(source.u, column),
    v: readColumn(source.v, column),
  });
  let west = NO_NODE;
  let east = NO_NODE;

  for (let sampleIndex = 0; sampleIndex < columns.length; sampleIndex++) {
    const column = columns[sampleIndex] as AxisSample;
    const index = rasterRow * columnCount + column.rasterIndex;
    const finerShare = totalShares[index] as number;
    if (finerShare === 1) continue;
    const { lowerIndex, upperWeight: eastWeight } = column;
    if (west.column !== lowerIndex) {
      west = east.column === lowerIndex ? east : readNode(lowerIndex);
      east = readNode(column.upperIndex);
    }
    const westWeight = 1 - eastWeight;
    let value = westWeight * west.value + eastWeight * east.value;
    let uKn = westWeight * west.u + eastWeight * east.u;
    let vKn = westWeight * west.v + eastWeight * east.v;
    let totalShare = column.share < rowShare ? column.share : rowShare;
    if (finerShare > 0) {
      totalShare += finerShare * (1 - totalShare);
      const finerWeight = finerShare / totalShare;
      value += finerWeight * ((values[index] as number) - value);
      uKn += finerWeight * ((u[index] as number) - uKn);
      vKn += finerWeight * ((v[index] as number) - vKn);
    }
    totalShares[index] = totalShare;
    values[index] = value;
    u[index] = uKn;
    v[index] = vKn;
  }
}

/** `timeMs` is within the valid times of every grid. A cell with an unknown corner is unknown. */
export function createAtmosphereRaster(
  { geometry, gridSamples }: AtmosphereStencil,
  layer: Exclude<WeatherLayer, 'waves'>,
  timeMs: number,
): WeatherRaster {
  const totalShares = new Float32Array(geometry.rowCount * geometry.columnCount);
  const raster = { ...geometry, timeMs, ...createChannels(totalShares.length, NaN) };
  for (const samples of gridSamples) {
    const source = interpolateTime(samples.grid, samples.nodes, layer, timeMs);
    for (const row of samples.rows) resampleRow(samples, row, source, raster, totalShares);
  }
  return raster;
}
