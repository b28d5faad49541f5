import type { Clock } from '../../clock';
import type { FeedSettings } from '../feedSettings';

/** `reason` never holds a URL, because one can carry a position or a key. */
export type FailureLogger = (upstreamName: string, reason: string) => void;

export interface UpstreamContext {
  clock: Clock;
  cacheDirectory: string;
  /** Sent in the User-Agent. */
  operatorContact?: string;
  logFailure: FailureLogger;
}

export function createUpstreamContext(
  settings: FeedSettings,
  clock: Clock,
  logFailure: FailureLogger,
): UpstreamContext {
  return {
    clock,
    logFailure,
    cacheDirectory: settings.CACHE_DIRECTORY,
    operatorContact: settings.OPERATOR_CONTACT,
  };
}
