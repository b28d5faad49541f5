import { z } from 'zod';
import { FORECAST_DAY_COUNT } from '../../../protocol/feeds/weather';
import { SECOND_MS } from '../../../src/domain/time';
import type { OpenMeteoQuery } from './OpenMeteoClient';

const GRID_TIMEOUT_MS = 30 * SECOND_MS;

const timeMsSchema = z.number().transform(timeS => timeS * SECOND_MS);
// A value that is absent or out of range is unknown, like null.
const magnitudeSchema = z.number().min(0).nullable().catch(null);
const directionSchema = z.number().min(0).max(360).nullable().catch(null);

const gridLocationSchema = z.object({
  hourly_units: z.object({ wind_speed_10m: z.literal('kn') }),
  hourly: z.object({
    time: z.array(timeMsSchema).min(1),
    wind_speed_10m: z.array(magnitudeSchema),
    wind_direction_10m: z.array(directionSchema),
  }),
});

const windLocationSchema = gridLocationSchema.extend({
  hourly: gridLocationSchema.shape.hourly.extend({ wind_gusts_10m: z.array(magnitudeSchema) }),
  current: z.object({
    time: timeMsSchema,
    wind_speed_10m: magnitudeSchema,
    wind_direction_10m: directionSchema,
    wind_gusts_10m: magnitudeSchema,
    pressure_msl: magnitudeSchema,
    visibility: magnitudeSchema,
  }),
});

// The sea level is not requested, because it is not on chart datum.
const waveLocationSchema = z.object({
  hourly: z.object({ time: z.array(timeMsSchema), wave_height: z.array(magnitudeSchema) }),
  current: z.object({
    wave_height: magnitudeSchema,
    wave_direction: directionSchema,
    wave_period: magnitudeSchema,
  }),
});

export type GridLocation = z.infer<typeof gridLocationSchema>;
export type WindLocation = z.infer<typeof windLocationSchema>;
export type WaveLocation = z.infer<typeof waveLocationSchema>;

function listVariables(schema: z.ZodObject): string {
  return Object.keys(schema.shape)
    .filter(name => name !== 'time')
    .join();
}

function buildPointParameters(shape: { current: z.ZodObject; hourly: z.ZodObject }) {
  return {
    current: listVariables(shape.current),
    hourly: listVariables(shape.hourly),
    forecast_days: String(FORECAST_DAY_COUNT),
    // The forecast endpoint would otherwise prefer a land cell, where the wind is weaker.
    cell_selection: 'sea',
  };
}

export const WIND_QUERY: OpenMeteoQuery<WindLocation> = {
  endpoint: 'forecast',
  parameters: buildPointParameters(windLocationSchema.shape),
  locationSchema: windLocationSchema,
};

export const WAVE_QUERY: OpenMeteoQuery<WaveLocation> = {
  endpoint: 'marine',
  parameters: buildPointParameters(waveLocationSchema.shape),
  locationSchema: waveLocationSchema,
};

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Explicit dates give every batch the same hours, even if a download runs past midnight. */
export function buildGridQuery(validTimesMs: number[]): OpenMeteoQuery<GridLocation> {
  return {
    endpoint: 'forecast',
    parameters: {
      hourly: listVariables(gridLocationSchema.shape.hourly),
      start_date: formatUtcDate(Math.min(...validTimesMs)),
      end_date: formatUtcDate(Math.max(...validTimesMs)),
      cell_selection: 'nearest',
    },
    locationSchema: gridLocationSchema,
    timeoutMs: GRID_TIMEOUT_MS,
  };
}

/** Returns the value at `timeMs` of a series that is parallel to `timesMs`. */
export function findValueAt(
  timeMs: number,
  timesMs: number[],
  values: (number | null)[],
): number | null {
  return values[timesMs.indexOf(timeMs)] ?? null;
}
