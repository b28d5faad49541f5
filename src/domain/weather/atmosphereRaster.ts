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

/** The raster nodes at which `rows` cross `columns`. */
interface Block {
  rows: AxisSample[];
  columns: AxisSample[];
}

interface GridBlock extends Block {
  grid: WeatherGrid;
  /** The grid nodes that `rows` and `columns` read. */
  nodes: number[];
}

/** How the grids make up a raster. It holds for every hour, so playback does not recompute it. */
interface AtmosphereStencil {
  geometry: RasterGeometry;
  /** Coarsest first, without the nodes that a finer grid supplies alone. */
  blocks: GridBlock[];
}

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

/** Returns the `samples` at which the finer grid's `finerSamples` have a full share, and the others. */
function partitionAxis(samples: AxisSample[], finerSamples: AxisSample[]) {
  const isCovered: boolean[] = [];
  for (const { rasterIndex, share } of finerSamples) isCovered[rasterIndex] = share === 1;
  return {
    covered: samples.filter(sample => isCovered[sample.rasterIndex]),
    uncovered: samples.filter(sample => !isCovered[sample.rasterIndex]),
  };
}

function hasNodes({ rows, columns }: Block): boolean {
  return rows.length > 0 && columns.length > 0;
}

/** Returns the parts of `block` in which `finerBlock` has less than a full share. */
function subtractBlock(block: Block, finerBlock: Block): Block[] {
  const rows = partitionAxis(block.rows, finerBlock.rows);
  return [
    { rows: rows.uncovered, columns: block.columns },
    { rows: rows.covered, columns: partitionAxis(block.columns, finerBlock.columns).uncovered },
  ].filter(hasNodes);
}

function listUsedNodes({ rows, columns }: Block, { columnCount }: WeatherGrid): number[] {
  const usedColumns = listUsedIndices(columns);
  return listUsedIndices(rows).flatMap(row =>
    usedColumns.map(column => row * columnCount + column),
  );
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
  const finerBlocks: Block[] = [];
  const blocks: GridBlock[] = [];
  for (const grid of grids) {
    const rowCoordinates = rowPositions.map(position => toGridPoint(grid, position).row);
    const columnCoordinates = columnPositions.map(position => toGridPoint(grid, position).column);
    const wholeBlock = {
      rows: sampleAxis(rowCoordinates, grid.rowCount, false),
      columns: sampleAxis(columnCoordinates, grid.columnCount, isGlobalGrid(grid)),
    };
    if (!hasNodes(wholeBlock)) continue;
    const shownBlocks = finerBlocks.reduce(
      (parts, finerBlock) => parts.flatMap(part => subtractBlock(part, finerBlock)),
      [wholeBlock],
    );
    blocks.unshift(
      ...shownBlocks.map(block => ({ ...block, grid, nodes: listUsedNodes(block, grid) })),
    );
    finerBlocks.push(wholeBlock);
  }
  return { geometry, blocks };
}

/**
 * Interpolates `source` bilinearly along one raster row. At less than a full share, it blends with what
 * the coarser grids have left there.
 */
function resampleRow(
  { grid, columns }: GridBlock,
  row: AxisSample,
  { values: gridValues, u: gridU, v: gridV }: Channels,
  { values, u, v, columnCount }: WeatherRaster,
): void {
  const { upperWeight: northWeight, share: rowShare } = row;
  const southWeight = 1 - northWeight;
  const southStart = row.lowerIndex * grid.columnCount;
  const northOffset = row.upperIndex * grid.columnCount - southStart;
  const rasterStart = row.rasterIndex * columnCount;
  // The two sides of the current grid cell, and the change across it.
  let westIndex = -1;
  let eastIndex = -1;
  let westValue = 0;
  let westU = 0;
  let westV = 0;
  let eastValue = 0;
  let eastU = 0;
  let eastV = 0;
  let valueChange = 0;
  let uChange = 0;
  let vChange = 0;

  for (let sampleIndex = 0; sampleIndex < columns.length; sampleIndex++) {
    const column = columns[sampleIndex] as AxisSample;
    if (column.lowerIndex !== westIndex) {
      westIndex = column.lowerIndex;
      // The east side of the previous cell is reused. After a gap, the west side is read first.
      for (let side = westIndex === eastIndex ? 1 : 0; side < 2; side++) {
        eastIndex = side === 0 ? westIndex : column.upperIndex;
        const south = southStart + eastIndex;
        const north = south + northOffset;
        westValue = eastValue;
        westU = eastU;
        westV = eastV;
        eastValue =
          southWeight * (gridValues[south] as number) + northWeight * (gridValues[north] as number);
        eastU = southWeight * (gridU[south] as number) + northWeight * (gridU[north] as number);
        eastV = southWeight * (gridV[south] as number) + northWeight * (gridV[north] as number);
      }
      valueChange = eastValue - westValue;
      uChange = eastU - westU;
      vChange = eastV - westV;
    }
    const index = rasterStart + column.rasterIndex;
    const eastWeight = column.upperWeight;
    let value = westValue + eastWeight * valueChange;
    let uKn = westU + eastWeight * uChange;
    let vKn = westV + eastWeight * vChange;
    if ((rowShare < 1 || column.share < 1) && !Number.isNaN(values[index])) {
      const coarserShare = 1 - Math.min(rowShare, column.share);
      value += coarserShare * ((values[index] as number) - value);
      uKn += coarserShare * ((u[index] as number) - uKn);
      vKn += coarserShare * ((v[index] as number) - vKn);
    }
    values[index] = value;
    u[index] = uKn;
    v[index] = vKn;
  }
}

/** `timeMs` is within the valid times of every grid. A cell with an unknown corner is unknown. */
export function createAtmosphereRaster(
  { geometry, blocks }: AtmosphereStencil,
  layer: Exclude<WeatherLayer, 'waves'>,
  timeMs: number,
): WeatherRaster {
  const nodeCount = geometry.rowCount * geometry.columnCount;
  const raster = { ...geometry, timeMs, ...createChannels(nodeCount, NaN) };
  for (const block of blocks) {
    const source = interpolateTime(block.grid, block.nodes, layer, timeMs);
    for (const row of block.rows) resampleRow(block, row, source, raster);
  }
  return raster;
}
