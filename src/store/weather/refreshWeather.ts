import { getPositionKey } from '../../../protocol/feeds/coarsePositions';
import { WEATHER_FEED, WEATHER_GRID_FEED } from '../../../protocol/feeds/feeds';
import {
  MAX_WEATHER_POINT_COUNT,
  POINT_REUSE_MS,
  ROUTE_REUSE_MS,
} from '../../../protocol/feeds/weather';
import { computeLegs } from '../../domain/passages/legs';
import type { Passage } from '../../domain/passages/passage';
import { listWeatherSamples } from '../../domain/passages/weatherSamples';
import type { WeatherRegion } from '../../domain/weather/weatherRegions';
import type { AppThunk } from '../createAppStore';
import { setCacheShard, type CacheEntry } from '../feeds/feedCacheSlice';
import type { FeedErrorCode } from '../feeds/feedResult';
import { requestFeed } from '../feeds/requestFeed';
import { retainPointWaves, type StoredPoint } from './storedPoint';
import {
  decodeGridEntry,
  findGridEntry,
  getGridShardId,
  getPointShardId,
  listPointEntries,
  loadWeather,
  needsWorldFallback,
  pruneWeatherCache,
} from './weatherCache';
import { buildPositionRequest, type WeatherRequest } from './weatherRequest';

const MAX_LOCAL_POINT_COUNT = 10;
/** The saved route and one edited version of it. */
const MAX_PASSAGE_POINT_COUNT = 2 * MAX_WEATHER_POINT_COUNT;

/** Resolves to the cause of a failure, or to undefined. */
type Download = Promise<FeedErrorCode | undefined>;

function downloadGrid(region: WeatherRegion): AppThunk<Download> {
  return async (dispatch, getState, services) => {
    const knownFetchedAtMs = findGridEntry(getState().feedCache, region)?.payload.fetchedAtMs;
    const result = await requestFeed(services, WEATHER_GRID_FEED, { region, knownFetchedAtMs });
    if (!result.ok) return result.errorCode;
    const { payload, attribution, clockOffsetMs } = result.value;
    if (payload === 'unchanged') return undefined;
    const entry = { payload, attribution, fetchedAtMs: payload.fetchedAtMs + clockOffsetMs };
    try {
      decodeGridEntry(region, entry);
    } catch (error) {
      services.logger.logError('feeds.weatherGrid', error);
      return 'service_failed';
    }
    dispatch(setCacheShard({ shardId: getGridShardId(region), entries: [entry] }));
    return undefined;
  };
}

/** Downloads in turn, so that a slow link delivers each within its timeout, and each only once. */
function downloadGrids(regions: WeatherRegion[]): AppThunk<Download> {
  return async (dispatch, _getState, { pendingDownloads }) => {
    let firstErrorCode: FeedErrorCode | undefined;
    for (const region of regions) {
      const errorCode = await pendingDownloads.shareDownload(getGridShardId(region), () =>
        dispatch(downloadGrid(region)),
      );
      if (errorCode === 'unreachable') return errorCode;
      firstErrorCode ??= errorCode;
    }
    return firstErrorCode;
  };
}

function listSavedRouteKeys(passage: Passage | undefined): string[] {
  if (!passage) return [];
  const samples = listWeatherSamples(computeLegs(passage.waypoints), MAX_WEATHER_POINT_COUNT);
  return buildPositionRequest(samples).points.map(getPositionKey);
}

/** Evicts the oldest entries, but never those of the saved route, since an edit can be discarded. */
function savePoints(request: WeatherRequest, entries: CacheEntry<StoredPoint>[]): AppThunk {
  return (dispatch, getState) => {
    const { feedCache, passages } = getState();
    const { points, passageId } = request;
    const keys = points.map(getPositionKey);
    const savedKeys = passageId === null ? [] : listSavedRouteKeys(passages[passageId]);
    const getPriority = ({ payload }: CacheEntry<StoredPoint>) =>
      Number(savedKeys.includes(getPositionKey(payload)));
    const otherEntries = listPointEntries(feedCache, request)
      .filter(entry => !keys.includes(getPositionKey(entry.payload)))
      .sort((left, right) => getPriority(right) - getPriority(left));
    const maxCount = passageId === null ? MAX_LOCAL_POINT_COUNT : MAX_PASSAGE_POINT_COUNT;
    const shardId = getPointShardId(passageId);
    dispatch(setCacheShard({ shardId, entries: [...entries, ...otherEntries].slice(0, maxCount) }));
  };
}

function downloadPoints(request: WeatherRequest): AppThunk<Download> {
  return async (dispatch, getState, services) => {
    const { points, passageId } = request;
    const keys = points.map(getPositionKey);
    const reuseMs = passageId === null ? POINT_REUSE_MS : ROUTE_REUSE_MS;
    const reusableKeys = listPointEntries(getState().feedCache, request)
      .filter(entry => Math.abs(Date.now() - entry.fetchedAtMs) < reuseMs)
      .map(entry => getPositionKey(entry.payload));
    if (keys.every(key => reusableKeys.includes(key))) return undefined;

    const result = await requestFeed(services, WEATHER_FEED, { points });
    if (!result.ok) return result.errorCode;
    const { payload: forecasts, attribution, clockOffsetMs } = result.value;
    if (forecasts.map(getPositionKey).join() !== keys.join()) {
      const error = new Error('The response is not for the requested points');
      services.logger.logError('feeds.weather', error);
      return 'service_failed';
    }
    const storedPoints = listPointEntries(getState().feedCache, request).map(
      entry => entry.payload,
    );
    const entries = forecasts.map(payload => ({
      payload: retainPointWaves(
        payload,
        storedPoints.find(point => getPositionKey(point) === getPositionKey(payload)),
      ),
      attribution,
      fetchedAtMs: payload.fetchedAtMs + clockOffsetMs,
    }));
    dispatch(savePoints(request, entries));
    return undefined;
  };
}

/** Brings the cache up to date for `request`. Refused points are no failure if a grid answers. */
export function refreshWeather(request: WeatherRequest): AppThunk<Download> {
  return async dispatch => {
    dispatch(pruneWeatherCache());
    await dispatch(loadWeather(request));
    const [gridErrorCode, pointErrorCode] = await Promise.all([
      dispatch(downloadGrids(request.regions)),
      dispatch(downloadPoints(request)),
    ]);
    if (!pointErrorCode || !needsWorldFallback(request)) return gridErrorCode;
    const worldErrorCode = await dispatch(downloadGrids(['world']));
    return gridErrorCode ?? (worldErrorCode && pointErrorCode);
  };
}
