import { z } from 'zod';
import { positionSchema } from '../../src/domain/geodesy/position';
import { HOUR_MS } from '../../src/domain/time';

/** Each point of a request costs two calls of the upstream quota. */
export const MAX_WEATHER_POINT_COUNT = 40;

export const FORECAST_DAY_COUNT = 10;

/** Neither the server nor the app asks again for a forecast that is younger than this. */
export const POINT_REUSE_MS = HOUR_MS;
export const ROUTE_REUSE_MS = 3 * HOUR_MS;

// Null means unknown, such as waves on land or any value past its model's horizon.
const magnitudeSchema = z.number().min(0).nullable();
const directionSchema = z.number().min(0).max(360).nullable();

export const pointForecastSchema = positionSchema.extend({
  fetchedAtMs: z.number(),
  /** The values of the hour of `fetchedAtMs`. Release 1.0 of the app requires them. */
  current: z.object({
    timeMs: z.number(),
    windKn: magnitudeSchema,
    gustKn: magnitudeSchema,
    windFromDeg: directionSchema,
    waveM: magnitudeSchema,
    waveFromDeg: directionSchema,
    wavePeriodS: magnitudeSchema,
    pressureHpa: magnitudeSchema,
    visibilityM: magnitudeSchema,
  }),
  /** Index `i` of each array is valid `i` hours after `startMs`. */
  hourly: z.object({
    startMs: z.number(),
    windKn: z.array(magnitudeSchema),
    /** The maximum of the preceding hour. */
    gustKn: z.array(magnitudeSchema),
    windFromDeg: z.array(directionSchema),
    /** Significant wave height. */
    waveM: z.array(magnitudeSchema),
    // The response for a route omits these, which halves its size.
    waveFromDeg: z.array(directionSchema).optional(),
    wavePeriodS: z.array(magnitudeSchema).optional(),
    pressureHpa: z.array(magnitudeSchema).optional(),
    visibilityM: z.array(magnitudeSchema).optional(),
  }),
});

export type PointForecast = z.infer<typeof pointForecastSchema>;
