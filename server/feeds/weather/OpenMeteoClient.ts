import { z } from 'zod';
import type { Attribution } from '../../../protocol/feeds/envelope';
import type { Position } from '../../../src/domain/geodesy/position';
import { SECOND_MS } from '../../../src/domain/time';
import type { FeedSettings } from '../feedSettings';
import { RequestQueue } from '../upstream/RequestQueue';
import { UpstreamClient } from '../upstream/UpstreamClient';
import type { UpstreamContext } from '../upstream/UpstreamContext';
import { HttpStatusError, QuotaError } from '../upstream/upstreamErrors';
import type { Endpoint, LocationSeries, OpenMeteoQuery } from './openMeteoQueries';
import { QuotaBudget, type QuotaAccount } from './QuotaBudget';

export const OPEN_METEO_ATTRIBUTION: Attribution = {
  text: 'Open-Meteo.com (CC BY 4.0)',
  url: 'https://open-meteo.com/',
};

const BACKOFF_MS = 30 * SECOND_MS;

export function isNoDataError(error: unknown): boolean {
  return error instanceof HttpStatusError && error.status === 400 && /no data/i.test(error.body);
}

function getBackoffMs(error: unknown): number {
  return isNoDataError(error) ? 0 : BACKOFF_MS;
}

export function buildOpenMeteoUrl(
  baseUrl: string,
  { endpoint, parameters }: OpenMeteoQuery,
  points: Position[],
): URL {
  const url = new URL(baseUrl);
  // The setting is accepted with or without the endpoint's path.
  url.pathname = url.pathname.replace(/(\/v1(\/\w+)?)?\/*$/, `/v1/${endpoint}`);
  const allParameters = {
    latitude: points.map(point => point.lat).join(),
    longitude: points.map(point => point.lon).join(),
    // The defaults are km/h, and times without a zone.
    wind_speed_unit: 'kn',
    timeformat: 'unixtime',
    ...parameters,
  };
  for (const [name, value] of Object.entries(allParameters)) url.searchParams.set(name, value);
  return url;
}

/** Every weather call goes through here, so that all are charged to one budget. */
export class OpenMeteoClient {
  readonly budget: QuotaBudget;
  /** The provider serves one request at a time, so call `fetchLocations` only from a queued task. */
  readonly queue = new RequestQueue();
  private readonly baseUrls: Record<Endpoint, string>;
  private readonly clients: Record<Endpoint, UpstreamClient>;

  constructor(settings: FeedSettings, context: UpstreamContext) {
    this.budget = new QuotaBudget(settings.WEATHER_QUOTA_FACTOR, context);
    this.baseUrls = {
      forecast: settings.WEATHER_FORECAST_URL,
      marine: settings.WEATHER_MARINE_URL,
    };
    this.clients = {
      forecast: new UpstreamClient(
        'weather-forecast',
        this.baseUrls.forecast,
        context,
        getBackoffMs,
      ),
      marine: new UpstreamClient('weather-marine', this.baseUrls.marine, context, getBackoffMs),
    };
  }

  /** Returns one location for each of `points`, in order. */
  async fetchLocations(
    query: OpenMeteoQuery,
    points: Position[],
    account: QuotaAccount,
  ): Promise<LocationSeries[]> {
    const client = this.clients[query.endpoint];
    client.assertReady();
    if (!this.budget.takeCalls(account, points.length)) {
      throw new QuotaError(`the ${account.purpose} quota refused ${points.length} calls`);
    }
    // The response to one location is an object, and to several an array.
    const schema = z.preprocess(
      json => [json].flat(),
      z.array(query.locationSchema).length(points.length),
    );
    return client.fetchJson(
      buildOpenMeteoUrl(this.baseUrls[query.endpoint], query, points),
      schema,
      query.timeoutMs,
    );
  }

  close(): void {
    for (const client of Object.values(this.clients)) client.close();
  }
}
