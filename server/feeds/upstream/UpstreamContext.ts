import type { Clock } from '../../clock';

/** `reason` never holds a URL, because one can carry a position or a key. */
export type FailureLogger = (upstreamName: string, reason: string) => void;

export interface UpstreamContext {
  clock: Clock;
  cacheDirectory: string;
  logFailure: FailureLogger;
}
