import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { Services } from '../../services/Services';
import { retryRead } from '../persistence/readStoredValue';
import { buildShardKey, decodeStoredValue } from '../persistence/storageFormat';
import {
  createCacheShardSchema,
  feedCacheFormat,
  type CacheEntry,
  type FeedCacheState,
} from './feedCacheSlice';

/** Names only the state that it reads, because `RootState` depends on the types of the feeds. */
export type FeedThunk<Result> = ThunkAction<
  Promise<Result>,
  { feedCache: FeedCacheState },
  Services,
  UnknownAction
>;

/** Returns a shard's entries from memory or else from storage. An unreadable shard is empty. */
export function readCacheShard<Payload>(
  shardId: string,
  payloadSchema: z.ZodType<Payload>,
): FeedThunk<CacheEntry<Payload>[]> {
  return async (_dispatch, getState, services) => {
    async function readStoredEntries(): Promise<unknown> {
      const key = buildShardKey(feedCacheFormat.sliceName, shardId);
      const readResult = await retryRead(services, () => services.storage.getItem(key));
      if (!readResult.ok || !readResult.value) return [];
      const format = { ...feedCacheFormat, getSchema: () => createCacheShardSchema(payloadSchema) };
      const result = decodeStoredValue(format, readResult.value);
      if (result.ok) return result.value;
      services.logger.logError('feeds.decodeCache', result.cause ?? { code: result.errorCode });
      return [];
    }

    const storedEntries = getState().feedCache[shardId] === null ? await readStoredEntries() : [];
    // A write that finished during the read is newer. Both were validated by `payloadSchema`.
    return (getState().feedCache[shardId] ?? storedEntries) as CacheEntry<Payload>[];
  };
}
