import { HOUR_MS } from '../../src/domain/time';

export const GULF_GEOMETRY = {
  lat0: 22,
  lon0: 47,
  dLat: 0.5,
  dLon: 0.5,
  rowCount: 19,
  columnCount: 29,
};
export const WORLD_GEOMETRY = {
  lat0: -70,
  lon0: -180,
  dLat: 5,
  dLon: 5,
  rowCount: 29,
  columnCount: 72,
};

/** `getWind({lat, lon, hour})` returns `[u, v]`. Hours count from the epoch. */
export function createWindGrid(geometry, getWind, hours = [0, 3]) {
  const { lat0, lon0, dLat, dLon, rowCount, columnCount } = geometry;
  const samples = hours.flatMap(hour =>
    Array.from({ length: rowCount * columnCount }, (_, index) =>
      getWind({
        lat: lat0 + Math.floor(index / columnCount) * dLat,
        lon: lon0 + (index % columnCount) * dLon,
        hour,
      }),
    ),
  );
  return {
    ...geometry,
    validTimesMs: hours.map(hour => hour * HOUR_MS),
    u: Float32Array.from(samples, ([u]) => u),
    v: Float32Array.from(samples, ([, v]) => v),
  };
}
