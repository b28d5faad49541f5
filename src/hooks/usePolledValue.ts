import { useEffect, useState } from 'react';
import { SECOND_MS } from '../domain/time';
import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Polls a system setting that has no change event, while the screen is active. Returns undefined
 * before the first result, and null while `readValue` rejects. `readValue` must be stable.
 */
export function usePolledValue<Value>(readValue: () => Promise<Value>): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    const pollValue = () => void readValue().then(setValue, () => setValue(null));
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    pollValue();
    return () => clearInterval(timer);
  }, [isActive, readValue]);

  return value;
}
