import { useEffect, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the time, refreshed every `intervalMs` while `isEnabled` and the screen is active. */
export function useNowMs(intervalMs: number, isEnabled = true): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isActive = useIsScreenActive() && isEnabled;

  useEffect(() => {
    if (!isActive) return undefined;
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);

  return nowMs;
}
