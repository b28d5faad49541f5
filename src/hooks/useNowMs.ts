import { useEffect, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the time, refreshed every `intervalMs` while the screen is active. */
export function useNowMs(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);

  return nowMs;
}
