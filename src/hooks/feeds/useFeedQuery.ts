import {
  skipToken,
  type SkipToken,
  type TypedUseQueryState,
  type TypedUseQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import { SECOND_MS } from '../../domain/time';
import type { FeedBaseQuery } from '../../store/feeds/feedApiSlice';
import type { FeedErrorCode } from '../../store/feeds/feedResult';
import { useIsScreenActive } from '../useIsScreenActive';

export const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** A feed is loading while it has neither `data` nor `error`. */
export interface FeedState<Data> {
  data: Data | undefined;
  /** Why the latest call failed. Undefined if the device's cache answered instead. */
  error: FeedErrorCode | undefined;
  isFetching: boolean;
  refetch(): void;
}

interface FeedEndpoint<Data, Argument> {
  useQueryState: TypedUseQueryState<Data, Argument, FeedBaseQuery>;
  useQuerySubscription: TypedUseQuerySubscription<Data, Argument, FeedBaseQuery>;
}

/** Polls `endpoint` while the screen is active. `latestData` can belong to an earlier argument. */
export function useFeedQuery<Data extends object, Argument>(
  endpoint: FeedEndpoint<Data, Argument>,
  argument: NoInfer<Argument> | SkipToken,
  refreshIntervalMs: number,
): FeedState<Data> & { latestData: Data | undefined } {
  const isSkipped = !useIsScreenActive() || argument === skipToken;
  const { currentData, data, error, isFetching } = endpoint.useQueryState(argument);
  const isCached = currentData && 'isCached' in currentData && currentData.isCached;
  const shouldRetry = isCached || (error && error !== 'not_available');
  const intervalMs = Math.min(refreshIntervalMs, shouldRetry ? RETRY_INTERVAL_MS : Infinity);
  const { refetch } = endpoint.useQuerySubscription(argument, {
    skip: isSkipped,
    pollingInterval: intervalMs,
    refetchOnMountOrArgChange: refreshIntervalMs / SECOND_MS,
  });

  return {
    data: currentData,
    latestData: data,
    // An object is an exception that RTK Query serialized.
    error: typeof error === 'object' ? 'service_failed' : error,
    isFetching,
    refetch() {
      if (!isSkipped) void refetch();
    },
  };
}
