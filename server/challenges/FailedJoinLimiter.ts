import { MINUTE_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import { createAddressBuckets, TokenBucket, type RateLimit } from '../rateLimits';
import type { ChallengeConnection } from './participants';

/** Keeps one socket from exhausting the limit of the address that it shares with its class. */
const SOCKET_LIMIT: RateLimit = { maxCount: 20, windowMs: MINUTE_MS };

/** Slows the guessing of codes, for each socket and for each address. */
export class FailedJoinLimiter {
  private readonly socketBuckets = new WeakMap<ChallengeConnection, TokenBucket>();
  private readonly getAddressBucket: (address: string) => TokenBucket;

  constructor(
    maxAddressCountPerMinute: number,
    private readonly clock: Clock,
  ) {
    const addressLimit = { maxCount: maxAddressCountPerMinute, windowMs: MINUTE_MS };
    this.getAddressBucket = createAddressBuckets(addressLimit, clock);
  }

  isBlocked(connection: ChallengeConnection): boolean {
    return this.listBuckets(connection).some(bucket => !bucket.hasToken());
  }

  recordFailure(connection: ChallengeConnection): void {
    for (const bucket of this.listBuckets(connection)) bucket.takeToken();
  }

  private listBuckets(connection: ChallengeConnection): TokenBucket[] {
    const socketBucket =
      this.socketBuckets.get(connection) ?? new TokenBucket(SOCKET_LIMIT, this.clock);
    this.socketBuckets.set(connection, socketBucket);
    return [socketBucket, this.getAddressBucket(connection.address)];
  }
}
