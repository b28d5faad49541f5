import {
  listDistinctPositions,
  roundToWeatherPoint,
} from '../../../protocol/feeds/coarsePositions';
import { MAX_WEATHER_POINT_COUNT } from '../../../protocol/feeds/weather';
import type { Position } from '../../domain/geodesy/position';
import {
  findRegion,
  WEATHER_REGIONS,
  type WeatherRegion,
} from '../../domain/weather/weatherRegions';

/** What a screen needs in the cache. It holds no exact position, so it changes rarely. */
export interface WeatherRequest {
  regions: WeatherRegion[];
  /** Rounded to 0.1°. If they are refused, the world grid answers outside the other regions. */
  points: Position[];
  /** The passage that keeps the forecasts of `points`. Null for the user's own positions. */
  passageId: string | null;
}

export function buildRegionRequest(regions: WeatherRegion[]): WeatherRequest {
  return { regions, points: [], passageId: null };
}

/** Requests the regions of `positions`. Outside them: 40 points, and the world grid for any more. */
export function buildPositionRequest(
  positions: readonly Position[],
  passageId: string | null = null,
): WeatherRequest {
  const regions = positions.map(findRegion);
  const outsidePositions = positions.filter((_position, index) => regions[index] === 'world');
  const points = listDistinctPositions(outsidePositions.map(roundToWeatherPoint));
  return {
    regions: WEATHER_REGIONS.filter(region =>
      region === 'world' ? points.length > MAX_WEATHER_POINT_COUNT : regions.includes(region),
    ),
    points: points.slice(0, MAX_WEATHER_POINT_COUNT),
    passageId,
  };
}

/** Requests the region of `position`, and its own point to refine that. */
export function buildLocalRequest(position: Position): WeatherRequest {
  return { ...buildPositionRequest([position]), points: [roundToWeatherPoint(position)] };
}
