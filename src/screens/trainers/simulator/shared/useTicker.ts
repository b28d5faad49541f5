import { useEffect, useEffectEvent } from 'react';
import { SECOND_MS } from '../../../../domain/time';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';

/**
 * Calls `onTick` while `isEnabled` and the screen is active, and tells whether it is doing so. The
 * duration is fixed, so a stalled thread delays the simulation instead of skipping part of it.
 */
export function useTicker(
  isEnabled: boolean,
  intervalMs: number,
  onTick: (durationS: number) => void,
): boolean {
  const isRunning = useIsScreenActive() && isEnabled;
  const handleTick = useEffectEvent(() => onTick(intervalMs / SECOND_MS));
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [isRunning, intervalMs]);
  return isRunning;
}
