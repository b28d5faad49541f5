import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { attributionSchema, type Attribution } from '../../../protocol/feeds/envelope';
import type { StorageFormat } from '../persistence/storageFormat';

export interface CacheEntry<Payload> {
  /** On the phone's clock. */
  fetchedAtMs: number;
  attribution: Attribution;
  payload: Payload;
}

export function createCacheShardSchema(payloadSchema: z.ZodType) {
  return z.array(
    z.object({ fetchedAtMs: z.number(), attribution: attributionSchema, payload: payloadSchema }),
  );
}

/** A shard is null if it is in storage and has not been loaded or written since start-up. */
export type FeedCacheState = Record<string, CacheEntry<unknown>[] | null>;

export const feedCacheSlice = createSlice({
  name: 'feedCache',
  initialState: {} as FeedCacheState,
  reducers: {
    setCacheShard(
      state,
      { payload }: PayloadAction<{ shardId: string; entries: CacheEntry<unknown>[] }>,
    ) {
      state[payload.shardId] = payload.entries;
    },
    removeCacheShards(state, { payload: shardIds }: PayloadAction<string[]>) {
      for (const shardId of shardIds) delete state[shardId];
    },
  },
});

export const { setCacheShard, removeCacheShards } = feedCacheSlice.actions;

export const feedCacheFormat: StorageFormat = {
  sliceName: feedCacheSlice.name,
  dataKind: 'cache',
  layout: 'archive',
  version: 1,
  // `readCacheShard` validates the payloads against their feed's schema.
  getSchema: () => createCacheShardSchema(z.unknown()),
};
