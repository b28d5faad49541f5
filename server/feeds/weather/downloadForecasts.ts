import { FORECAST_DAY_COUNT, type PointForecast } from '../../../protocol/feeds/weather';
import { createRange, getItemAt } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { HOUR_MS } from '../../../src/domain/time';
import { mapFields } from '../../../src/domain/weather/weatherGrid';
import { QuotaError, UpstreamError } from '../upstream/upstreamErrors';
import { isNoDataError, type OpenMeteoClient } from './OpenMeteoClient';
import { buildPointQuery, type LocationSeries } from './openMeteoQueries';
import type { QuotaAccount } from './QuotaBudget';

const CALLS_PER_POINT = 2;

const UNKNOWN_WAVES: LocationSeries = { timesMs: [] };

function mergeSeries(
  atmosphere: LocationSeries,
  waves: LocationSeries,
  nowMs: number,
): Pick<PointForecast, 'current' | 'hourly'> {
  const startMs = getItemAt(atmosphere.timesMs, 0);
  const hourly = mapFields(field => {
    const series = field in atmosphere ? atmosphere : waves;
    return createRange(FORECAST_DAY_COUNT * 24).map(
      hour => series[field]?.[series.timesMs.indexOf(startMs + hour * HOUR_MS)] ?? null,
    );
  });
  const hourIndex = Math.floor((nowMs - startMs) / HOUR_MS);
  return {
    current: {
      timeMs: startMs + hourIndex * HOUR_MS,
      ...mapFields(field => hourly[field][hourIndex] ?? null),
    },
    hourly: { startMs, ...hourly },
  };
}

/** One inland point can fail a whole request, so such a request is bisected. */
async function downloadWaves(
  client: OpenMeteoClient,
  points: Position[],
  account: QuotaAccount,
): Promise<LocationSeries[]> {
  try {
    return await client.fetchLocations(buildPointQuery('marine'), points, account);
  } catch (error) {
    if (!isNoDataError(error)) throw error;
    if (points.length === 1) return [UNKNOWN_WAVES];
    const middleIndex = Math.floor(points.length / 2);
    return [
      ...(await downloadWaves(client, points.slice(0, middleIndex), account)),
      ...(await downloadWaves(client, points.slice(middleIndex), account)),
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
  account: QuotaAccount,
  fetchedAtMs: number,
): Promise<{ forecasts: PointForecast[]; isComplete: boolean }> {
  const callCount = CALLS_PER_POINT * points.length;
  if (!client.budget.checkCalls(account, callCount)) {
    throw new QuotaError(`the ${account.purpose} quota refused ${callCount} calls`);
  }
  const atmospheres = await client.fetchLocations(buildPointQuery('forecast'), points, account);
  const waves = await downloadWaves(client, points, account).catch(error => {
    if (error instanceof UpstreamError) return [];
    throw error;
  });
  const forecasts = atmospheres.map((atmosphere, index) => ({
    // The response's coordinates are those of the model's cell.
    ...getItemAt(points, index),
    fetchedAtMs,
    ...mergeSeries(atmosphere, waves[index] ?? UNKNOWN_WAVES, fetchedAtMs),
  }));
  return { forecasts, isComplete: waves.length > 0 };
}
