import { FORECAST_DAY_COUNT, type PointForecast } from '../../../protocol/feeds/weather';
import { createRange, getItemAt } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { HOUR_MS } from '../../../src/domain/time';
import { QuotaError, UpstreamError } from '../upstream/upstreamErrors';
import { isNoDataError, type OpenMeteoClient } from './OpenMeteoClient';
import {
  findValueAt,
  WAVE_QUERY,
  WIND_QUERY,
  type WaveLocation,
  type WindLocation,
} from './openMeteoQueries';
import type { QuotaPurpose } from './QuotaBudget';

const CALLS_PER_POINT = 2;

const UNKNOWN_WAVES: WaveLocation = {
  hourly: { time: [], wave_height: [] },
  current: { wave_height: null, wave_direction: null, wave_period: null },
};

function mergeLocations(
  wind: WindLocation,
  waves: WaveLocation,
): Pick<PointForecast, 'current' | 'hourly'> {
  const startMs = getItemAt(wind.hourly.time, 0);
  const alignSeries = (timesMs: number[], values: (number | null)[]) =>
    createRange(FORECAST_DAY_COUNT * 24).map(index =>
      findValueAt(startMs + index * HOUR_MS, timesMs, values),
    );
  return {
    current: {
      timeMs: wind.current.time,
      windKn: wind.current.wind_speed_10m,
      gustKn: wind.current.wind_gusts_10m,
      windFromDeg: wind.current.wind_direction_10m,
      waveM: waves.current.wave_height,
      waveFromDeg: waves.current.wave_direction,
      wavePeriodS: waves.current.wave_period,
      pressureHpa: wind.current.pressure_msl,
      visibilityM: wind.current.visibility,
    },
    hourly: {
      startMs,
      windKn: alignSeries(wind.hourly.time, wind.hourly.wind_speed_10m),
      gustKn: alignSeries(wind.hourly.time, wind.hourly.wind_gusts_10m),
      windFromDeg: alignSeries(wind.hourly.time, wind.hourly.wind_direction_10m),
      waveM: alignSeries(waves.hourly.time, waves.hourly.wave_height),
    },
  };
}

/** One inland point can fail a whole request, so such a request is bisected. */
async function downloadWaves(
  client: OpenMeteoClient,
  points: Position[],
  purpose: QuotaPurpose,
): Promise<WaveLocation[]> {
  try {
    return await client.fetchLocations(WAVE_QUERY, points, purpose);
  } catch (error) {
    if (!isNoDataError(error)) throw error;
    if (points.length === 1) return [UNKNOWN_WAVES];
    const middleIndex = Math.floor(points.length / 2);
    return [
      ...(await downloadWaves(client, points.slice(0, middleIndex), purpose)),
      ...(await downloadWaves(client, points.slice(middleIndex), purpose)),
    ];
  }
}

/**
 * Rejects if the quota is exhausted or the wind request fails. If only the wave
 * request fails, the forecasts have unknown waves and `isComplete` is false.
 */
export async function downloadForecasts(
  client: OpenMeteoClient,
  points: Position[],
  purpose: QuotaPurpose,
  fetchedAtMs: number,
): Promise<{ forecasts: PointForecast[]; isComplete: boolean }> {
  const callCount = CALLS_PER_POINT * points.length;
  if (!client.budget.checkCalls(purpose, callCount)) {
    throw new QuotaError(`the ${purpose} quota refused ${callCount} calls`);
  }
  const winds = await client.fetchLocations(WIND_QUERY, points, purpose);
  const waves = await downloadWaves(client, points, purpose).catch(error => {
    if (error instanceof UpstreamError) return [];
    throw error;
  });
  const forecasts = winds.map((wind, index) => ({
    // The response's coordinates are those of the model's cell.
    ...getItemAt(points, index),
    fetchedAtMs,
    ...mergeLocations(wind, waves[index] ?? UNKNOWN_WAVES),
  }));
  return { forecasts, isComplete: waves.length > 0 };
}
