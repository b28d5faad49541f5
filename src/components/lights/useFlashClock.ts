import { useEffect, useState } from 'react';
import { useIsMotionReduced } from '../common/useIsMotionReduced';

/** Returns a time that advances at each half of `periodMs`. It is undefined while stopped. */
export function useFlashClock(periodMs: number | undefined): number | undefined {
  const [elapsedMs, setElapsedMs] = useState(0);
  const stepMs = useIsMotionReduced() || periodMs === undefined ? undefined : periodMs / 2;

  useEffect(() => {
    if (stepMs === undefined) return undefined;
    const timer = setInterval(() => setElapsedMs(previousMs => previousMs + stepMs), stepMs);
    return () => clearInterval(timer);
  }, [stepMs]);

  return stepMs === undefined ? undefined : elapsedMs;
}
