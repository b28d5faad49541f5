import { getItemAt } from '../arrays';
import { normalizeBearing, toDegrees } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import type { WindGrid } from './windGrid';

/** One grid at one time. */
type WindFrame = Omit<WindGrid, 'validTimesMs'>;

/** The frames that are valid at one time, finest first. */
export type WindField = WindFrame[];

/** `u` is eastward and `v` northward, in knots. */
interface WindSample {
  u: number;
  v: number;
  gridSpacingDeg: number;
  /** Falls from 1 to 0 across a grid's outermost cell. */
  weight: number;
}

export interface WindReading {
  speedKn: number;
  fromDeg: number;
  gridSpacingDeg: number;
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  // At a node, an unknown neighbour must not make the value unknown.
  return fraction === 0 ? start : start + (end - start) * fraction;
}

function interpolateFrame({ validTimesMs, ...grid }: WindGrid, timeMs: number): WindFrame | null {
  const index = validTimesMs.filter(validTimeMs => validTimeMs <= timeMs).length - 1;
  if (index < 0 || timeMs > Math.max(...validTimesMs)) return null;
  const startMs = getItemAt(validTimesMs, index);
  const fraction = (timeMs - startMs) / ((validTimesMs[index + 1] ?? Infinity) - startMs);
  const nodeCount = grid.rowCount * grid.columnCount;
  const nextOffset = (index + 1) * nodeCount;
  const interpolateNodes = (values: Float32Array) =>
    values
      .subarray(index * nodeCount, nextOffset)
      .map((value, node) => interpolateValue(value, values[nextOffset + node] ?? NaN, fraction));
  return { ...grid, u: interpolateNodes(grid.u), v: interpolateNodes(grid.v) };
}

/** Omits each grid that has no forecast for `timeMs`. */
export function createWindField(grids: readonly WindGrid[], timeMs: number): WindField {
  return grids.map(grid => interpolateFrame(grid, timeMs)).filter(frame => frame !== null);
}

function sampleFrame(frame: WindFrame, { lat, lon }: Position): WindSample | null {
  const { columnCount, rowCount } = frame;
  const row = (lat - frame.lat0) / frame.dLat;
  const column = normalizeBearing(lon - frame.lon0) / frame.dLon;
  const isGlobal = columnCount * frame.dLon >= 360;
  const columnInset = isGlobal ? 1 : Math.min(column, columnCount - 1 - column);
  const weight = Math.min(1, row, rowCount - 1 - row, columnInset);
  if (weight < 0) return null;

  const rowOffset = Math.floor(row) * columnCount;
  const west = rowOffset + Math.floor(column);
  const east = rowOffset + ((Math.floor(column) + 1) % columnCount);
  const interpolateCell = (values: Float32Array) =>
    interpolateValue(
      interpolateValue(values[west] ?? NaN, values[east] ?? NaN, column % 1),
      interpolateValue(
        values[west + columnCount] ?? NaN,
        values[east + columnCount] ?? NaN,
        column % 1,
      ),
      row % 1,
    );
  const u = interpolateCell(frame.u);
  const v = interpolateCell(frame.v);
  return Number.isNaN(u + v) ? null : { u, v, weight, gridSpacingDeg: frame.dLat };
}

/** Uses the finest grid that knows the wind, blended into the next one at its edge. */
export function sampleWind(field: WindField, position: Position): WindSample | null {
  let finer: WindSample | null = null;
  for (const frame of field) {
    const sample = sampleFrame(frame, position);
    if (!sample) continue;
    if (finer) {
      sample.u = interpolateValue(sample.u, finer.u, finer.weight);
      sample.v = interpolateValue(sample.v, finer.v, finer.weight);
      sample.weight = Math.max(sample.weight, finer.weight);
    }
    if (sample.weight === 1) return sample;
    finer = sample;
  }
  return finer;
}

export function getWindReading(field: WindField, position: Position): WindReading | null {
  const sample = sampleWind(field, position);
  if (!sample) return null;
  const { u, v, gridSpacingDeg } = sample;
  const fromDeg = normalizeBearing(toDegrees(Math.atan2(-u, -v)));
  return { speedKn: Math.hypot(u, v), fromDeg, gridSpacingDeg };
}
