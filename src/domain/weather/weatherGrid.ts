import { z } from 'zod';
import { createRange } from '../arrays';
import { normalizeBearing } from '../geodesy/angles';
import type { Position } from '../geodesy/position';

export const WAVE_FIELDS = ['waveM', 'waveFromDeg', 'wavePeriodS'] as const;
export const ATMOSPHERE_FIELDS = [
  'windKn',
  'windFromDeg',
  'gustKn',
  'pressureHpa',
  'visibilityM',
] as const;
export const WEATHER_FIELDS = [...ATMOSPHERE_FIELDS, ...WAVE_FIELDS] as const;

export type WeatherField = (typeof WEATHER_FIELDS)[number];

/** Rows run north from `lat0`, and columns east from `lon0`. */
export const gridGeometrySchema = z.object({
  lat0: z.number(),
  lon0: z.number(),
  dLat: z.number().positive(),
  dLon: z.number().positive(),
  columnCount: z.int().min(2),
  rowCount: z.int().min(2),
});

export type GridGeometry = z.infer<typeof gridGeometrySchema>;

/** A position in fractional row and column indices. */
export interface GridPoint {
  row: number;
  column: number;
}

export interface WeatherGrid extends GridGeometry {
  fetchedAtMs: number;
  /** How much older the waves are, if they were retained from an earlier download. */
  waveLagMs?: number;
  /** Whole hours, ascending. */
  validTimesMs: number[];
  /** At `(timeIndex * rowCount + rowIndex) * columnCount + columnIndex`. NaN means unknown. */
  fields: Record<WeatherField, Float32Array>;
  /** See `seaMask.ts`. */
  seaMask: Uint8Array;
}

/** Returns when the oldest field of `grid` was downloaded. */
export function getOldestFetchMs({ fetchedAtMs, waveLagMs = 0 }: WeatherGrid): number {
  return fetchedAtMs - waveLagMs;
}

export function mapFields<Value>(
  getValue: (field: WeatherField) => Value,
): Record<WeatherField, Value> {
  const entries = WEATHER_FIELDS.map(field => [field, getValue(field)]);
  return Object.fromEntries(entries);
}

/** The column after the last of a global grid is its first. */
export function isGlobalGrid({ columnCount, dLon }: GridGeometry): boolean {
  return columnCount * dLon >= 360;
}

export function toGridPoint(grid: GridGeometry, { lat, lon }: Position): GridPoint {
  return {
    row: (lat - grid.lat0) / grid.dLat,
    column: normalizeBearing(lon - grid.lon0) / grid.dLon,
  };
}

/** Returns the distance to the nearest edge of `grid` in cells. It is negative outside. */
export function getGridInset(grid: GridGeometry, { row, column }: GridPoint): number {
  const rowInset = Math.min(row, grid.rowCount - 1 - row);
  return isGlobalGrid(grid) ? rowInset : Math.min(rowInset, column, grid.columnCount - 1 - column);
}

export function containsPosition(grid: GridGeometry, position: Position): boolean {
  return getGridInset(grid, toGridPoint(grid, position)) >= 0;
}

/** Returns the positions of the nodes in row-major order. */
export function listGridNodes(grid: GridGeometry): Position[] {
  return createRange(grid.rowCount).flatMap(row =>
    createRange(grid.columnCount).map(column => ({
      lat: grid.lat0 + row * grid.dLat,
      lon: grid.lon0 + column * grid.dLon,
    })),
  );
}
