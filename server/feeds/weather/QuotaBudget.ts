import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { CacheFile } from '../upstream/CacheFile';
import type { UpstreamContext } from '../upstream/UpstreamContext';

const chargeSchema = z.object({
  timeMs: z.number(),
  purpose: z.enum(['grid', 'point', 'route']),
  callCount: z.number(),
});

type Charge = z.infer<typeof chargeSchema>;
export type QuotaPurpose = Charge['purpose'];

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
  { purpose: 'grid', windowMs: DAY_MS, maxCallCount: 6400 },
  { purpose: 'point', windowMs: HOUR_MS, maxCallCount: 400 },
  { purpose: 'point', windowMs: DAY_MS, maxCallCount: 1400 },
  { purpose: 'route', windowMs: HOUR_MS, maxCallCount: 800 },
  { purpose: 'route', windowMs: DAY_MS, maxCallCount: 1800 },
];

const LOG_INTERVAL_MS = 10 * MINUTE_MS;

/** Counts upstream calls over sliding windows, across restarts. */
export class QuotaBudget {
  private readonly file: CacheFile<Charge[]>;
  private readonly loggedAtMsByLimit = new Map<QuotaLimit, number>();
  private charges: Charge[];

  constructor(
    private readonly limitFactor: number,
    private readonly context: UpstreamContext,
  ) {
    this.file = new CacheFile('weather-quota', z.array(chargeSchema), context);
    this.charges = this.file.readValue() ?? [];
  }

  /** Returns false, and logs the limit, if `callCount` more calls would exceed one. */
  checkCalls(purpose: QuotaPurpose, callCount: number): boolean {
    const exceededLimit = QUOTA_LIMITS.find(
      limit =>
        (!limit.purpose || limit.purpose === purpose) &&
        this.countCalls(limit) + callCount > limit.maxCallCount * this.limitFactor,
    );
    if (!exceededLimit) return true;
    // The per-minute limits pace every grid download, which is normal operation.
    if (purpose !== 'grid' || exceededLimit.windowMs > MINUTE_MS) this.logLimit(exceededLimit);
    return false;
  }

  /** Returns false if the calls would exceed a limit, or if they could not be recorded. */
  takeCalls(purpose: QuotaPurpose, callCount: number): boolean {
    if (!this.checkCalls(purpose, callCount)) return false;
    const timeMs = this.context.clock.getNowMs();
    const charges = [...this.listCharges(DAY_MS), { timeMs, purpose, callCount }];
    if (!this.file.writeValue(charges)) return false;
    this.charges = charges;
    return true;
  }

  private logLimit(limit: QuotaLimit): void {
    const nowMs = this.context.clock.getNowMs();
    if (nowMs - (this.loggedAtMsByLimit.get(limit) ?? -Infinity) < LOG_INTERVAL_MS) return;
    this.loggedAtMsByLimit.set(limit, nowMs);
    const rate = `${limit.maxCallCount * this.limitFactor} calls in ${limit.windowMs / MINUTE_MS} min`;
    this.context.logFailure(
      'weather-quota',
      `the ${limit.purpose ?? 'total'} quota of ${rate} is exhausted`,
    );
  }

  private listCharges(windowMs: number): Charge[] {
    const startMs = this.context.clock.getNowMs() - windowMs;
    return this.charges.filter(charge => charge.timeMs > startMs);
  }

  private countCalls({ purpose, windowMs }: QuotaLimit): number {
    return this.listCharges(windowMs)
      .filter(charge => !purpose || charge.purpose === purpose)
      .reduce((sum, charge) => sum + charge.callCount, 0);
  }
}
