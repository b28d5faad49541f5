import { z } from 'zod';
import { FORECAST_DAY_COUNT } from '../../../protocol/feeds/weather';
import { SECOND_MS } from '../../../src/domain/time';
import { MAX_VISIBILITY_M } from '../../../src/domain/weather/visibility';
import type { WeatherField } from '../../../src/domain/weather/weatherGrid';

export const GRID_TIMEOUT_MS = 30 * SECOND_MS;

export type Endpoint = 'forecast' | 'marine';

/** The hourly values of one location. Each array is parallel to `timesMs`. */
export interface LocationSeries extends Partial<Record<WeatherField, (number | null)[]>> {
  timesMs: number[];
}

export interface OpenMeteoQuery {
  endpoint: Endpoint;
  /** At most 10 variables and 14 days, so that each location costs one call. */
  parameters: Record<string, string>;
  locationSchema: z.ZodType<LocationSeries>;
  timeoutMs?: number;
}

const timesSchema = z.array(z.number().transform(timeS => timeS * SECOND_MS));
// A value that is out of range is unknown, like null.
const magnitudesSchema = z.array(z.number().min(0).nullable().catch(null));
const directionsSchema = z.array(z.number().min(0).max(360).nullable().catch(null));

const HOURLY_VARIABLES = {
  forecast: {
    wind_speed_10m: magnitudesSchema,
    wind_direction_10m: directionsSchema,
    wind_gusts_10m: magnitudesSchema,
    pressure_msl: magnitudesSchema,
    visibility: magnitudesSchema,
  },
  // The sea level is not requested, because it is not on chart datum.
  marine: {
    wave_height: magnitudesSchema,
    wave_direction: directionsSchema,
    wave_period: magnitudesSchema,
  },
};

const forecastLocationSchema = z
  .object({
    hourly_units: z.object({ wind_speed_10m: z.literal('kn') }),
    hourly: z.object({ time: timesSchema.min(1), ...HOURLY_VARIABLES.forecast }),
  })
  .transform(({ hourly }) => ({
    timesMs: hourly.time,
    windKn: hourly.wind_speed_10m,
    windFromDeg: hourly.wind_direction_10m,
    gustKn: hourly.wind_gusts_10m,
    pressureHpa: hourly.pressure_msl,
    visibilityM: hourly.visibility.map(value => value && Math.min(value, MAX_VISIBILITY_M)),
  }));

const marineLocationSchema = z
  .object({ hourly: z.object({ time: timesSchema, ...HOURLY_VARIABLES.marine }) })
  .transform(({ hourly }): LocationSeries => {
    // Near land, the provider fills a cell that has no model values with zeros.
    if (hourly.wave_height.every(heightM => !heightM)) return { timesMs: [] };
    return {
      timesMs: hourly.time,
      waveM: hourly.wave_height,
      waveFromDeg: hourly.wave_direction,
      wavePeriodS: hourly.wave_period,
    };
  });

function buildQuery(endpoint: Endpoint, parameters: Record<string, string>): OpenMeteoQuery {
  return {
    endpoint,
    parameters: {
      hourly: Object.keys(HOURLY_VARIABLES[endpoint]).join(),
      // The forecast endpoint would otherwise prefer a land cell, where the wind is weaker.
      cell_selection: 'sea',
      ...parameters,
    },
    locationSchema: endpoint === 'forecast' ? forecastLocationSchema : marineLocationSchema,
  };
}

export function buildPointQuery(endpoint: Endpoint): OpenMeteoQuery {
  return buildQuery(endpoint, { forecast_days: String(FORECAST_DAY_COUNT) });
}

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Explicit dates give every batch the same hours, even if a download runs past midnight. */
export function buildGridQuery(endpoint: Endpoint, validTimesMs: number[]): OpenMeteoQuery {
  const query = buildQuery(endpoint, {
    start_date: formatUtcDate(Math.min(...validTimesMs)),
    end_date: formatUtcDate(Math.max(...validTimesMs)),
  });
  return { ...query, timeoutMs: GRID_TIMEOUT_MS };
}
