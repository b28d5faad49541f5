import { FEED_REFUSAL_STATUSES, type FeedRefusalCode } from '../../protocol/feeds/envelope';
import {
  JAMMING_FEED,
  ORBITAL_ELEMENT_FEED,
  VESSEL_FEED,
  WEATHER_FEED,
  WEATHER_GRID_FEED,
  WIND_FEED,
  type Feed,
} from '../../protocol/feeds/feeds';
import type { Clock } from '../clock';
import type { Requester } from '../fairShare/FairQueue';
import type { FeedSource, FeedSources } from './FeedSources';
import { isQuotaExhausted, UpstreamError } from './upstream/upstreamErrors';
import { toWindGrid } from './weather/toWindGrid';

interface FeedResponse {
  statusCode: number;
  body: object;
}

interface FeedHandler {
  path: string;
  handleRequest(requestBody: unknown, requester: Requester): Promise<FeedResponse>;
}

export function createRefusal(errorCode: FeedRefusalCode): FeedResponse {
  return { statusCode: FEED_REFUSAL_STATUSES[errorCode], body: { errorCode } };
}

/** Returns the handler of each feed, independent of the HTTP framework. */
export function createFeedHandlers(
  sources: FeedSources,
  clock: Clock,
  logFault: (path: string, error: unknown) => void,
): FeedHandler[] {
  function createHandler<Request, Payload, Source extends FeedSource>(
    { path, requestSchema }: Feed<Request, Payload>,
    source: Source | null,
    getPayload: (
      source: Source,
      request: Request,
      requester: Requester,
    ) => Promise<NoInfer<Payload> | null>,
  ): FeedHandler {
    async function handleRequest(
      requestBody: unknown,
      requester: Requester,
    ): Promise<FeedResponse> {
      const request = requestSchema.safeParse(requestBody);
      if (!request.success) return createRefusal('invalid_request');
      if (!source) return createRefusal('not_available');
      try {
        const payload = await getPayload(source, request.data, requester);
        if (payload === null) return createRefusal('preparing');
        const body = { serverTimeMs: clock.getNowMs(), attribution: source.attribution, payload };
        return { statusCode: 200, body };
      } catch (error) {
        // The source logs each upstream failure once, however many requests waited for it.
        if (error instanceof UpstreamError) {
          return createRefusal(isQuotaExhausted(error) ? 'quota_exhausted' : 'upstream_failed');
        }
        logFault(path, error);
        return createRefusal('internal_error');
      }
    }
    return { path, handleRequest };
  }

  return [
    createHandler(VESSEL_FEED, sources.vessels, (source, { tiles }) => source.getSnapshot(tiles)),
    createHandler(WEATHER_FEED, sources.weather, (source, { points }, requester) =>
      source.getForecasts(points, requester),
    ),
    createHandler(WEATHER_GRID_FEED, sources.weatherGrid, async (source, request) => {
      const grid = await source.getGrid(request.region);
      return grid && grid.fetchedAtMs === request.knownFetchedAtMs ? 'unchanged' : grid;
    }),
    createHandler(WIND_FEED, sources.weatherGrid, async (source, { region }) => {
      const grid = await source.getGrid(region);
      return grid && toWindGrid(grid);
    }),
    createHandler(JAMMING_FEED, sources.jamming, source => source.getMap()),
    createHandler(ORBITAL_ELEMENT_FEED, sources.orbitalElements, source => source.getElements()),
  ];
}
