import type { Point } from '../map/mercator';
import type { WeatherRaster } from './weatherRaster';

const ISOBAR_INTERVALS_HPA = [1, 2, 4];
const WIDEST_INTERVAL_HPA = 8;
const MAX_ISOBAR_COUNT = 14;
/** In raster cells: between any two labels, and between two of the same isobar. */
const MIN_LABEL_SPACING = 6;
const MIN_REPEAT_SPACING = 24;
/** A centre is the extreme of this many raster cells on every side. */
const CENTER_RADIUS = 8;
/** It stands out by this much from the whole rim of that square, which rounding noise does not. */
const MIN_PROMINENCE_HPA = 0.15;

/** In Mercator coordinates. */
export interface IsobarSegment {
  pressureHpa: number;
  start: Point;
  end: Point;
}

export interface PressureCenter extends Point {
  kind: 'high' | 'low';
  pressureHpa: number;
}

function readNode(raster: WeatherRaster, row: number, column: number) {
  return {
    x: raster.left + column * raster.cellSize,
    y: raster.top + row * raster.cellSize,
    pressureHpa: raster.values[row * raster.columnCount + column] ?? NaN,
  };
}

type RasterNode = ReturnType<typeof readNode>;

function selectIntervalHpa({ values }: WeatherRaster): number {
  const knownValues = values.filter(value => !Number.isNaN(value));
  const rangeHpa = Math.max(...knownValues) - Math.min(...knownValues);
  return (
    ISOBAR_INTERVALS_HPA.find(interval => rangeHpa / interval <= MAX_ISOBAR_COUNT) ??
    WIDEST_INTERVAL_HPA
  );
}

/** Returns the points at which the cell's edges have `pressureHpa`: none, two or four. */
function listCrossings(corners: RasterNode[], pressureHpa: number): Point[] {
  return corners.flatMap((start, index) => {
    const end = corners[(index + 1) % corners.length] ?? start;
    if (start.pressureHpa < pressureHpa === end.pressureHpa < pressureHpa) return [];
    const fraction = (pressureHpa - start.pressureHpa) / (end.pressureHpa - start.pressureHpa);
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** Traces the isobars of a pressure raster by marching squares. */
export function traceIsobars(raster: WeatherRaster): IsobarSegment[] {
  const { values, rowCount, columnCount } = raster;
  const intervalHpa = selectIntervalHpa(raster);
  const levels = values.map(pressureHpa => Math.floor(pressureHpa / intervalHpa));
  const segments: IsobarSegment[] = [];

  function traceCell(row: number, column: number): void {
    const corners = [
      readNode(raster, row, column),
      readNode(raster, row, column + 1),
      readNode(raster, row + 1, column + 1),
      readNode(raster, row + 1, column),
    ];
    const cornerLevels = corners.map(corner => corner.pressureHpa / intervalHpa);
    for (
      let level = Math.ceil(Math.min(...cornerLevels));
      level <= Math.max(...cornerLevels);
      level++
    ) {
      const pressureHpa = level * intervalHpa;
      const [start, end, saddleStart, saddleEnd] = listCrossings(corners, pressureHpa);
      if (start && end) segments.push({ pressureHpa, start, end });
      if (saddleStart && saddleEnd)
        segments.push({ pressureHpa, start: saddleStart, end: saddleEnd });
    }
  }

  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const upper = row * columnCount + column;
      const lower = upper + columnCount;
      const level = levels[upper];
      if (levels[upper + 1] !== level || levels[lower] !== level || levels[lower + 1] !== level) {
        traceCell(row, column);
      }
    }
  }
  return segments;
}

/** Returns segments that are far enough apart for each to carry its value. */
export function selectLabelledSegments(
  segments: IsobarSegment[],
  cellSize: number,
): IsobarSegment[] {
  const selected: IsobarSegment[] = [];
  for (const segment of segments) {
    const hasNearbyLabel = selected.some(({ start, pressureHpa }) => {
      const spacing = pressureHpa === segment.pressureHpa ? MIN_REPEAT_SPACING : MIN_LABEL_SPACING;
      return Math.hypot(start.x - segment.start.x, start.y - segment.start.y) < spacing * cellSize;
    });
    if (!hasNearbyLabel) selected.push(segment);
  }
  return selected;
}

/** `sign` is 1 for a high and −1 for a low. Of several equal nodes, only the first is the centre. */
function isCenter({ values, columnCount }: WeatherRaster, index: number, sign: number): boolean {
  const centerHpa = values[index] ?? NaN;
  for (let rowOffset = -CENTER_RADIUS; rowOffset <= CENTER_RADIUS; rowOffset++) {
    for (let columnOffset = -CENTER_RADIUS; columnOffset <= CENTER_RADIUS; columnOffset++) {
      const offset = rowOffset * columnCount + columnOffset;
      const excessHpa = sign * (centerHpa - (values[index + offset] ?? NaN));
      const isOnRim = Math.max(Math.abs(rowOffset), Math.abs(columnOffset)) === CENTER_RADIUS;
      const standsOut = excessHpa >= (isOnRim ? MIN_PROMINENCE_HPA : 0);
      if (!standsOut || (excessHpa === 0 && offset < 0)) return false;
    }
  }
  return true;
}

export function findPressureCenters(raster: WeatherRaster): PressureCenter[] {
  const { values, rowCount, columnCount } = raster;
  const centers: PressureCenter[] = [];
  for (let row = CENTER_RADIUS; row < rowCount - CENTER_RADIUS; row++) {
    for (let column = CENTER_RADIUS; column < columnCount - CENTER_RADIUS; column++) {
      const index = row * columnCount + column;
      const sign = Math.sign((values[index] ?? NaN) - (values[index - 1] ?? NaN));
      if (!isCenter(raster, index, sign)) continue;
      centers.push({ ...readNode(raster, row, column), kind: sign > 0 ? 'high' : 'low' });
    }
  }
  return centers;
}
