import type { WindRegion } from '../../../protocol/feeds/wind';
import { createRange } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { HOUR_MS } from '../../../src/domain/time';
import type { WindGridGeometry } from '../../../src/domain/wind/windGrid';

const TIMELINE_MS = 48 * HOUR_MS;

interface WindRegionConfig {
  geometry: WindGridGeometry;
  timeStepMs: number;
  refreshIntervalMs: number;
}

export const WIND_REGIONS: Record<WindRegion, WindRegionConfig> = {
  // 22–31°N, 47–61°E
  gulf: {
    geometry: { lat0: 22, lon0: 47, dLat: 0.5, dLon: 0.5, rowCount: 19, columnCount: 29 },
    timeStepMs: HOUR_MS,
    refreshIntervalMs: 6 * HOUR_MS,
  },
  // 8–26°N, 43–75°E
  arabianSea: {
    geometry: { lat0: 8, lon0: 43, dLat: 1, dLon: 1, rowCount: 19, columnCount: 33 },
    timeStepMs: 3 * HOUR_MS,
    refreshIntervalMs: 12 * HOUR_MS,
  },
  // 49–61°N, 8°W–16°E
  northSea: {
    geometry: { lat0: 49, lon0: -8, dLat: 1, dLon: 1, rowCount: 13, columnCount: 25 },
    timeStepMs: 3 * HOUR_MS,
    refreshIntervalMs: 12 * HOUR_MS,
  },
  // 70°S–70°N. The column after 175°E is the first one.
  world: {
    geometry: { lat0: -70, lon0: -180, dLat: 5, dLon: 5, rowCount: 29, columnCount: 72 },
    timeStepMs: 3 * HOUR_MS,
    refreshIntervalMs: 24 * HOUR_MS,
  },
};

/** Returns the nodes of a region's grid in row-major order. */
export function listGridPoints(region: WindRegion): Position[] {
  const { lat0, lon0, dLat, dLon, rowCount, columnCount } = WIND_REGIONS[region].geometry;
  return createRange(rowCount).flatMap(rowIndex =>
    createRange(columnCount).map(columnIndex => ({
      lat: lat0 + rowIndex * dLat,
      lon: lon0 + columnIndex * dLon,
    })),
  );
}

/** Returns times from `nowMs` or before, which reach 48 hours ahead until the next refresh. */
export function listValidTimesMs(region: WindRegion, nowMs: number): number[] {
  const { timeStepMs, refreshIntervalMs } = WIND_REGIONS[region];
  const startMs = Math.floor(nowMs / timeStepMs) * timeStepMs;
  const stepCount = (TIMELINE_MS + refreshIntervalMs) / timeStepMs + 1;
  return createRange(stepCount + 1).map(index => startMs + index * timeStepMs);
}
