import { z } from 'zod';
import { createRange } from '../../src/domain/arrays';
import { normalizeSignedAngle, toRadians } from '../../src/domain/geodesy/angles';
import type { Position } from '../../src/domain/geodesy/position';

const POINTS_PER_DEG = 10;

/** 30 NM: the radar's longest range, and a margin for vessels that are about to enter it. */
const TILE_RANGE_DEG = 0.5;
/** Meridians converge, so above 82° this limit covers less than the range. */
const MAX_LON_RANGE_DEG = 4;
const TILE_ROW_COUNT = 2;
export const MAX_TILE_COUNT = TILE_ROW_COUNT * (2 * MAX_LON_RANGE_DEG + 1);

function roundToTenth(angleDeg: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(angleDeg * POINTS_PER_DEG) / POINTS_PER_DEG + 0;
}

/** A position rounded to 0.1°. A more precise one is invalid. */
export const weatherPointSchema = z
  .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).lt(180) })
  .refine(({ lat, lon }) => lat === roundToTenth(lat) && lon === roundToTenth(lon));

/** The south-west corner of a 1° tile. */
export const tileSchema = z.object({
  lat: z.int().min(-90).max(89),
  lon: z.int().min(-180).max(179),
});

export type Tile = z.infer<typeof tileSchema>;

export function roundToWeatherPoint({ lat, lon }: Position): Position {
  return { lat: roundToTenth(lat), lon: roundToTenth(normalizeSignedAngle(roundToTenth(lon))) };
}

/** Identifies a weather point or a tile. */
export function getPositionKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

export function listDistinctPositions(positions: Position[]): Position[] {
  return [...new Map(positions.map(position => [getPositionKey(position), position])).values()];
}

export function getTile({ lat, lon }: Position): Tile {
  return { lat: Math.min(89, Math.floor(lat)), lon: normalizeSignedAngle(Math.floor(lon)) };
}

function listWholeDegrees(centerDeg: number, rangeDeg: number): number[] {
  const firstDeg = Math.floor(centerDeg - rangeDeg);
  const lastDeg = Math.floor(centerDeg + rangeDeg);
  return createRange(lastDeg - firstDeg + 1).map(index => firstDeg + index);
}

/** Returns the tiles that hold everything within 30 NM of `position`. */
export function listTilesAround(position: Position): Tile[] {
  const polewardLatDeg = Math.min(90, Math.abs(position.lat) + TILE_RANGE_DEG);
  const lonRangeDeg = TILE_RANGE_DEG / Math.cos(toRadians(polewardLatDeg));
  const lons = listWholeDegrees(position.lon, Math.min(lonRangeDeg, MAX_LON_RANGE_DEG));
  return listWholeDegrees(position.lat, TILE_RANGE_DEG)
    .filter(lat => lat >= -90 && lat < 90)
    .flatMap(lat => lons.map(lon => getTile({ lat, lon })))
    .slice(0, MAX_TILE_COUNT);
}
