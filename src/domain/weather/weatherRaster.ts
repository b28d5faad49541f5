import { toRadians } from '../geodesy/angles';
import type { Bounds } from '../map/mercator';
import { listTimeWeights } from './interpolation';
import type { WeatherField, WeatherGrid } from './weatherGrid';

export const WEATHER_LAYERS = ['wind', 'gusts', 'waves', 'pressure'] as const;

export type WeatherLayer = (typeof WEATHER_LAYERS)[number];

/** The speed of a wave group in knots is about 1.5 times its period in seconds. */
const LAYER_FIELDS = {
  wind: { value: 'windKn', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
  gusts: { value: 'gustKn', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
  waves: { value: 'waveM', speed: 'wavePeriodS', direction: 'waveFromDeg', speedFactor: 1.5 },
  pressure: { value: 'pressureHpa', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
} satisfies Record<WeatherLayer, Record<string, WeatherField | number>>;

/** Gives a node every 10 to 20 pixels on a phone. */
const MAX_CELL_COUNT = 6000;

/** Square Mercator cells, with their nodes in rows from the top left. */
export interface RasterGeometry extends Bounds {
  cellSize: number;
  columnCount: number;
  rowCount: number;
}

export interface Channels {
  /** The layer's quantity at each node. NaN means unknown. */
  values: Float32Array;
  /** The eastward and northward motion of the air or the waves, in knots. */
  u: Float32Array;
  v: Float32Array;
}

/** One layer at one time, so that drawing needs no projection and no choice of grid. */
export interface WeatherRaster extends RasterGeometry, Channels {
  timeMs: number;
}

export function computeCellSize({ left, top, right, bottom }: Bounds): number {
  return 2 ** Math.ceil(Math.log2(((right - left) * (bottom - top)) / MAX_CELL_COUNT) / 2);
}

/** Nodes lie on multiples of a power of two, so they stay fixed on the map while it pans. */
export function computeRasterGeometry(
  bounds: Bounds,
  cellSize = computeCellSize(bounds),
): RasterGeometry {
  const left = Math.floor(bounds.left / cellSize) * cellSize;
  const top = Math.floor(bounds.top / cellSize) * cellSize;
  const right = Math.ceil(bounds.right / cellSize) * cellSize;
  const bottom = Math.ceil(bounds.bottom / cellSize) * cellSize;
  const columnCount = (right - left) / cellSize + 1;
  const rowCount = (bottom - top) / cellSize + 1;
  return { left, top, right, bottom, cellSize, columnCount, rowCount };
}

export function createChannels(length: number, initialValue: number): Channels {
  return {
    values: new Float32Array(length).fill(initialValue),
    u: new Float32Array(length).fill(initialValue),
    v: new Float32Array(length).fill(initialValue),
  };
}

/** Returns the channels of `grid` at its distinct `nodes`. `timeMs` is within its valid times. */
export function interpolateTime(
  grid: WeatherGrid,
  nodes: readonly number[],
  layer: WeatherLayer,
  timeMs: number,
): Channels {
  const { value, speed, direction, speedFactor } = LAYER_FIELDS[layer];
  const { [value]: gridValues, [speed]: gridSpeeds, [direction]: gridDirections } = grid.fields;
  const nodeCount = grid.rowCount * grid.columnCount;
  const { values, u, v } = createChannels(nodeCount, 0);
  const { sin, cos } = Math;
  const radiansPerDegree = toRadians(1);
  for (const { index: timeIndex, weight } of listTimeWeights(grid.validTimesMs, timeMs)) {
    const timeStart = timeIndex * nodeCount;
    const speedWeight = weight * speedFactor;
    for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
      const node = nodes[nodeIndex] as number;
      const index = timeStart + node;
      const speedKn = speedWeight * (gridSpeeds[index] as number);
      const fromRad = radiansPerDegree * (gridDirections[index] as number);
      (values[node] as number) += weight * (gridValues[index] as number);
      (u[node] as number) -= speedKn * sin(fromRad);
      (v[node] as number) -= speedKn * cos(fromRad);
    }
  }
  return { values, u, v };
}
