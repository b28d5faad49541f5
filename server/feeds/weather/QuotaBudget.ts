import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { isFairShare } from '../../fairShare/isFairShare';
import { CacheFile } from '../upstream/CacheFile';
import type { UpstreamContext } from '../upstream/UpstreamContext';

const storedChargeSchema = z.object({
  timeMs: z.number(),
  purpose: z.enum(['grid', 'point', 'route']),
  callCount: z.number(),
});

type StoredCharge = z.infer<typeof storedChargeSchema>;
type QuotaPurpose = StoredCharge['purpose'];

export interface QuotaAccount {
  purpose: QuotaPurpose;
  /** The client that asked. It is never written to disk. */
  address?: string;
}

type Charge = StoredCharge & QuotaAccount;

interface QuotaLimit {
  /** Undefined for a limit on all calls together. */
  purpose?: QuotaPurpose;
  windowMs: number;
  maxCallCount: number;
}

/**
 * The free service allows 600 calls a minute, 5,000 an hour, 10,000 a day and 300,000 a month.
 * The daily shares add up to 9,600, which is 297,600 in 31 days, and none can starve another.
 */
const QUOTA_LIMITS: QuotaLimit[] = [
  { windowMs: MINUTE_MS, maxCallCount: 590 },
  { windowMs: HOUR_MS, maxCallCount: 4900 },
  { purpose: 'grid', windowMs: MINUTE_MS, maxCallCount: 400 },
  { purpose: 'grid', windowMs: HOUR_MS, maxCallCount: 4700 },
  { purpose: 'grid', windowMs: DAY_MS, maxCallCount: 8300 },
  { purpose: 'point', windowMs: HOUR_MS, maxCallCount: 150 },
  { purpose: 'point', windowMs: DAY_MS, maxCallCount: 500 },
  { purpose: 'route', windowMs: DAY_MS, maxCallCount: 800 },
];

const LOG_INTERVAL_MS = 10 * MINUTE_MS;

function sumCalls(charges: Charge[]): number {
  return charges.reduce((sum, charge) => sum + charge.callCount, 0);
}

/** Counts upstream calls over sliding windows, across restarts. */
export class QuotaBudget {
  private readonly file: CacheFile<StoredCharge[]>;
  private readonly loggedAtMsByReason = new Map<string, number>();
  private charges: Charge[];

  constructor(
    private readonly limitFactor: number,
    private readonly context: UpstreamContext,
  ) {
    this.file = new CacheFile('weather-quota', z.array(storedChargeSchema), context);
    this.charges = this.file.readValue() ?? [];
  }

  /** Returns false if `callCount` more calls would exceed a limit, or the address's share of one. */
  checkCalls({ purpose, address }: QuotaAccount, callCount: number): boolean {
    return QUOTA_LIMITS.every(limit => {
      if (limit.purpose && limit.purpose !== purpose) return true;
      const charges = this.listCharges(limit);
      const freeCount = limit.maxCallCount * this.limitFactor - sumCalls(charges) - callCount;
      if (freeCount < 0) {
        // The per-minute limits pace every grid download, which is normal operation.
        if (purpose !== 'grid' || limit.windowMs > MINUTE_MS) {
          this.logRefusal(`${this.describeLimit(limit)} is exhausted`);
        }
        return false;
      }
      if (address === undefined) return true;
      const heldCount = sumCalls(charges.filter(charge => charge.address === address));
      if (isFairShare(heldCount + callCount, freeCount)) return true;
      this.logRefusal(`one address has used its share of ${this.describeLimit(limit)}`);
      return false;
    });
  }

  /** Returns false if `checkCalls` does, or if the calls could not be recorded. */
  takeCalls(account: QuotaAccount, callCount: number): boolean {
    if (!this.checkCalls(account, callCount)) return false;
    const timeMs = this.context.clock.getNowMs();
    const charges = [...this.listCharges({ windowMs: DAY_MS }), { ...account, timeMs, callCount }];
    if (!this.file.writeValue(charges.map(({ address, ...charge }) => charge))) return false;
    this.charges = charges;
    return true;
  }

  private describeLimit({ purpose, maxCallCount, windowMs }: QuotaLimit): string {
    const rate = `${maxCallCount * this.limitFactor} calls in ${windowMs / MINUTE_MS} min`;
    return `the ${purpose ?? 'total'} quota of ${rate}`;
  }

  private logRefusal(reason: string): void {
    const nowMs = this.context.clock.getNowMs();
    if (nowMs - (this.loggedAtMsByReason.get(reason) ?? -Infinity) < LOG_INTERVAL_MS) return;
    this.loggedAtMsByReason.set(reason, nowMs);
    this.context.logFailure('weather-quota', reason);
  }

  private listCharges({ purpose, windowMs }: Omit<QuotaLimit, 'maxCallCount'>): Charge[] {
    const startMs = this.context.clock.getNowMs() - windowMs;
    return this.charges.filter(
      charge => charge.timeMs > startMs && (!purpose || charge.purpose === purpose),
    );
  }
}
