import { formatErrorSummary, summarizeError } from '../../../src/domain/errorLog/summarizeError';
import type { UpstreamContext } from './UpstreamContext';

/** An upstream failure that its source has logged. Its message holds no URL and no position. */
export class UpstreamError extends Error {}

/** The server's own budget of upstream calls is exhausted. */
export class QuotaError extends UpstreamError {}

export class HttpStatusError extends UpstreamError {
  constructor(
    readonly status: number,
    readonly retryAfter: string | null,
    readonly body: string,
  ) {
    super(`HTTP status ${status}`);
  }
}

export function isQuotaExhausted(error: UpstreamError): boolean {
  return error instanceof QuotaError || (error instanceof HttpStatusError && error.status === 429);
}

/** Logs an exception from a background task. An `UpstreamError` is already in the log. */
export function logTaskFault(context: UpstreamContext, upstreamName: string, error: unknown): void {
  if (error instanceof UpstreamError) return;
  context.logFailure(upstreamName, formatErrorSummary(summarizeError(error)));
}
