import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/** Returns the start of the present minute. */
export function useMinuteMs(): number {
  return Math.floor(useNowMs(REFRESH_INTERVAL_MS) / MINUTE_MS) * MINUTE_MS;
}
