import { createHash } from 'node:crypto';
import { z } from 'zod';
import { summarizeError } from '../../../src/domain/errorLog/summarizeError';
import { DAY_MS, SECOND_MS } from '../../../src/domain/time';
import { CacheFile } from './CacheFile';
import { downloadJson } from './downloadJson';
import type { UpstreamContext } from './UpstreamContext';
import { HttpStatusError, UpstreamError } from './upstreamErrors';

/** Leaves time to answer within the app's timeout of 10 s. */
export const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
/** The retry time survives restarts, so one corrupt header could otherwise stop a feed for years. */
const MAX_RETRY_AFTER_MS = DAY_MS;

/** The address is hashed, because it can hold a key. */
const retryTimeSchema = z.object({ addressHash: z.string(), retryAtMs: z.number() });

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function getRetryAfterMs(error: unknown, nowMs: number): number {
  const header = (error instanceof HttpStatusError && error.retryAfter) || '0';
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Math.min(delayMs || 0, MAX_RETRY_AFTER_MS);
}

function toUpstreamError(error: unknown): UpstreamError {
  if (error instanceof UpstreamError) return error;
  return new UpstreamError(`connection failed: ${summarizeError(error).description}`);
}

/** Calls one HTTP service. After a failure it sends nothing for a while, also across restarts. */
export class UpstreamClient {
  private readonly activeRequests = new Set<AbortController>();
  private readonly retryTimeFile: CacheFile<z.infer<typeof retryTimeSchema>>;
  private readonly addressHash: string;
  private retryAtMs: number;
  private backoffCause: UpstreamError | undefined;
  private isClosed = false;

  constructor(
    private readonly name: string,
    /** The operator's setting. A change to it ends a stored backoff. */
    address: string,
    private readonly context: UpstreamContext,
    /** A longer `Retry-After` takes precedence. */
    private readonly getBackoffMs: (error: unknown) => number,
  ) {
    this.addressHash = createHash('sha256').update(address).digest('hex');
    this.retryTimeFile = new CacheFile(`${name}-retry-time`, retryTimeSchema, context);
    const retryTime = this.retryTimeFile.readValue();
    this.retryAtMs = retryTime?.addressHash === this.addressHash ? retryTime.retryAtMs : 0;
  }

  isReady(): boolean {
    return !this.isClosed && this.context.clock.getNowMs() >= this.retryAtMs;
  }

  /** During a backoff, throws the failure that started it. */
  assertReady(): void {
    if (this.isReady()) return;
    throw this.backoffCause ?? new UpstreamError(`${this.name} is in backoff`);
  }

  async fetchJson<Value>(
    url: URL,
    schema: z.ZodType<Value>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Value> {
    this.assertReady();
    const controller = new AbortController();
    const cancelTimeout = this.context.clock.startTimer(timeoutMs, () =>
      controller.abort(new UpstreamError(`timeout after ${timeoutMs} ms`)),
    );
    this.activeRequests.add(controller);
    try {
      return await downloadJson(url, schema, controller.signal, this.context.operatorContact);
    } catch (error) {
      // Releases the connection of a body that was not read to its end.
      controller.abort();
      const upstreamError = toUpstreamError(error);
      if (!this.isClosed) this.startBackoff(upstreamError);
      throw upstreamError;
    } finally {
      cancelTimeout();
      this.activeRequests.delete(controller);
    }
  }

  close(): void {
    this.isClosed = true;
    for (const controller of this.activeRequests) controller.abort();
  }

  private startBackoff(error: UpstreamError): void {
    const nowMs = this.context.clock.getNowMs();
    const delayMs = Math.max(this.getBackoffMs(error), getRetryAfterMs(error, nowMs));
    if (delayMs === 0) return;
    this.context.logFailure(this.name, error.message);
    this.backoffCause = error;
    this.retryAtMs = Math.max(this.retryAtMs, nowMs + delayMs);
    this.retryTimeFile.writeValue({ addressHash: this.addressHash, retryAtMs: this.retryAtMs });
  }
}
