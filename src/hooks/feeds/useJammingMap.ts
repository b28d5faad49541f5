import { MINUTE_MS } from '../../domain/time';
import { feedApiSlice } from '../../store/feeds/feedApiSlice';
import type { ReceivedJammingMap } from '../../store/feeds/fetchFeeds';
import { useFeedQuery, type FeedState } from './useFeedQuery';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useJammingMap(): FeedState<ReceivedJammingMap> {
  return useFeedQuery(feedApiSlice.endpoints.jammingMap, undefined, REFRESH_INTERVAL_MS);
}
