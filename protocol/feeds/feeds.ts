import { z } from 'zod';
import { WEATHER_REGIONS } from '../../src/domain/weather/weatherRegions';
import { MAX_TILE_COUNT, tileSchema, weatherPointSchema } from './coarsePositions';
import { jammingMapSchema } from './jamming';
import { orbitalElementsSchema } from './orbitalElements';
import { vesselSnapshotSchema } from './vessels';
import { MAX_WEATHER_POINT_COUNT, pointForecastSchema } from './weather';
import { encodedWeatherGridSchema } from './weatherGrid';
import { encodedWindGridSchema } from './wind';

/**
 * A feed is a POST of JSON, so that no position appears in a URL that a proxy could log. The
 * response is the envelope, with the feed's `payload`.
 */
export interface Feed<Request, Payload> {
  /** Identifies the feed in a log. */
  name: string;
  path: string;
  requestSchema: z.ZodType<Request>;
  payloadSchema: z.ZodType<Payload>;
}

export const VESSEL_FEED = {
  name: 'vessels',
  path: '/feeds/vessels',
  requestSchema: z.object({ tiles: z.array(tileSchema).min(1).max(MAX_TILE_COUNT) }),
  payloadSchema: vesselSnapshotSchema,
};

/** The forecasts are in the order of the request's points. */
export const WEATHER_FEED = {
  name: 'weather',
  path: '/feeds/weather',
  requestSchema: z.object({
    points: z.array(weatherPointSchema).min(1).max(MAX_WEATHER_POINT_COUNT),
  }),
  payloadSchema: z.array(pointForecastSchema),
};

/** The payload is `unchanged` if `knownFetchedAtMs` is that of the server's grid. */
export const WEATHER_GRID_FEED = {
  name: 'weatherGrid',
  path: '/feeds/weather-grid',
  requestSchema: z.object({
    region: z.enum(WEATHER_REGIONS),
    knownFetchedAtMs: z.number().optional(),
  }),
  payloadSchema: z.union([z.literal('unchanged'), encodedWeatherGridSchema]),
};

/** The wind of the same grid, which release 1.0 of the app requests. */
export const WIND_FEED = {
  name: 'wind',
  path: '/feeds/wind',
  requestSchema: z.object({ region: z.enum(WEATHER_REGIONS) }),
  payloadSchema: encodedWindGridSchema,
};

export const JAMMING_FEED = {
  name: 'jamming',
  path: '/feeds/jamming',
  requestSchema: z.object({}),
  payloadSchema: jammingMapSchema,
};

export const ORBITAL_ELEMENT_FEED = {
  name: 'orbitalElements',
  path: '/feeds/orbital-elements',
  requestSchema: z.object({}),
  payloadSchema: orbitalElementsSchema,
};
