import { LRUCache } from 'lru-cache';
import type { Clock } from './clock';

const MAX_TRACKED_ADDRESS_COUNT = 50_000;

/** Allows a burst of `maxCount`, which refills evenly over `windowMs`. */
export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs: number;

  constructor(
    private readonly limit: RateLimit,
    private readonly clock: Clock,
  ) {
    this.tokenCount = limit.maxCount;
    this.refilledAtMs = clock.getNowMs();
  }

  hasToken(): boolean {
    const { maxCount, windowMs } = this.limit;
    const nowMs = this.clock.getNowMs();
    const elapsedMs = Math.max(0, nowMs - this.refilledAtMs);
    this.tokenCount = Math.min(maxCount, this.tokenCount + (elapsedMs * maxCount) / windowMs);
    this.refilledAtMs = nowMs;
    return this.tokenCount >= 1;
  }

  /** Returns false if the limit has been reached. */
  takeToken(): boolean {
    if (!this.hasToken()) return false;
    this.tokenCount -= 1;
    return true;
  }
}

/** Returns a function that gives the bucket of a client address. */
export function createAddressBuckets(
  limit: RateLimit,
  clock: Clock,
): (address: string) => TokenBucket {
  const buckets = new LRUCache<string, TokenBucket>({
    max: MAX_TRACKED_ADDRESS_COUNT,
    memoMethod: () => new TokenBucket(limit, clock),
  });
  return address => buckets.memo(address);
}
