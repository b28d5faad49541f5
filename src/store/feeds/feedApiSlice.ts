import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Tile } from '../../../protocol/feeds/coarsePositions';
import type { OrbitalElements } from '../../../protocol/feeds/orbitalElements';
import type { FeedErrorCode, FeedResult, Provenance } from './feedResult';
import {
  fetchJammingMap,
  fetchOrbitalElements,
  fetchVessels,
  type ReceivedJammingMap,
  type ReceivedVessels,
} from './fetchFeeds';
import type { FeedThunk } from './readCacheShard';

export type FeedBaseQuery = BaseQueryFn<FeedThunk<FeedResult<unknown>>, unknown, FeedErrorCode>;

/** RTK Query catches what a query throws, so it never becomes an unhandled rejection. */
function logExceptions<Result>(thunk: FeedThunk<Result>): FeedThunk<Result> {
  return (dispatch, _getState, { logger }) =>
    dispatch(thunk).catch(error => {
      logger.logError('feeds.query', error);
      throw error;
    });
}

/**
 * Each query is a thunk, so that a background task can run it without a subscription. Its result
 * takes RTK Query's shape only here.
 */
const dispatchFeedThunk: FeedBaseQuery = async (thunk, { dispatch }) => {
  const result = await dispatch<Promise<FeedResult<unknown>>>(logExceptions(thunk));
  return result.ok ? { data: result.value } : { error: result.errorCode };
};

export const FEED_TAGS = ['feed'];

export const feedApiSlice = createApi({
  reducerPath: 'feedApi',
  baseQuery: dispatchFeedThunk,
  tagTypes: FEED_TAGS,
  endpoints: build => ({
    vessels: build.query<ReceivedVessels, Tile[]>({
      query: fetchVessels,
      providesTags: FEED_TAGS,
      // Every report changes between polls, so comparing them would be wasted work.
      structuralSharing: false,
    }),
    jammingMap: build.query<ReceivedJammingMap, undefined>({
      query: fetchJammingMap,
      providesTags: FEED_TAGS,
    }),
    orbitalElements: build.query<OrbitalElements & Provenance, undefined>({
      query: fetchOrbitalElements,
      providesTags: FEED_TAGS,
    }),
  }),
});
