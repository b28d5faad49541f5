import type { Attribution } from '../../../protocol/feeds/envelope';
import type { CallFailure } from '../../domain/callFailure';
import type { ParseResult } from '../../domain/parseResult';

/**
 * - `not_available`: the server does not have this feed, or the build has no server.
 * - `preparing`: the server is downloading the feed for the first time.
 */
export type FeedErrorCode = CallFailure | 'not_available' | 'preparing';

export type FeedResult<Data> = ParseResult<Data, FeedErrorCode>;

/** Where the data of a cached feed came from, and when. */
export interface Provenance {
  attribution: Attribution;
  /** When the server fetched the data from upstream, on the phone's clock. */
  fetchedAtMs: number;
  /** True if the call failed and the data comes from the device's cache. */
  isCached: boolean;
}
