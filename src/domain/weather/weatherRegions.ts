import type { Position } from '../geodesy/position';
import { projectPosition, unwrapX, type Bounds } from '../map/mercator';
import { containsPosition, type GridGeometry } from './weatherGrid';

const DETAILED_REGIONS = ['gulf', 'arabianSea', 'northSea'] as const;
/** Finest first. */
export const WEATHER_REGIONS = [...DETAILED_REGIONS, 'world'] as const;

export type WeatherRegion = (typeof WEATHER_REGIONS)[number];

export const REGION_GEOMETRIES: Record<WeatherRegion, GridGeometry> = {
  // 22–31°N, 47–61°E
  gulf: { lat0: 22, lon0: 47, dLat: 0.5, dLon: 0.5, rowCount: 19, columnCount: 29 },
  // 8–26°N, 43–75°E
  arabianSea: { lat0: 8, lon0: 43, dLat: 1, dLon: 1, rowCount: 19, columnCount: 33 },
  // 49–61°N, 8°W–16°E
  northSea: { lat0: 49, lon0: -8, dLat: 1, dLon: 1, rowCount: 13, columnCount: 25 },
  // 66°S–72°N
  world: { lat0: -66, lon0: -180, dLat: 6, dLon: 6, rowCount: 24, columnCount: 60 },
};

/** Returns the finest region that contains `position`, or else `world`. */
export function findRegion(position: Position): WeatherRegion {
  return (
    DETAILED_REGIONS.find(region => containsPosition(REGION_GEOMETRIES[region], position)) ??
    'world'
  );
}

/** Returns the regions that overlap `bounds`. `world` is always one of them. */
export function listRegionsInView(bounds: Bounds): WeatherRegion[] {
  const centerX = (bounds.left + bounds.right) / 2;
  const detailedRegions = DETAILED_REGIONS.filter(region => {
    const { lat0, lon0, dLat, dLon, rowCount, columnCount } = REGION_GEOMETRIES[region];
    const southWest = projectPosition({ lat: lat0, lon: lon0 });
    const northEast = projectPosition({
      lat: lat0 + (rowCount - 1) * dLat,
      lon: lon0 + (columnCount - 1) * dLon,
    });
    const left = unwrapX(southWest.x, centerX);
    const right = left + northEast.x - southWest.x;
    return (
      left < bounds.right &&
      right > bounds.left &&
      northEast.y < bounds.bottom &&
      southWest.y > bounds.top
    );
  });
  return [...detailedRegions, 'world'];
}
