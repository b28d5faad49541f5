import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { DAY_MS } from '../../domain/time';

/** One long animation, because each repeat of a short one loses up to a frame. */
const DEFAULT_DURATION_MS = 365 * DAY_MS;

/**
 * Counts from 0 to `durationMs` on the UI thread while `isRunning`, and is 0 otherwise. It also runs
 * under Reduce Motion: a caller that follows that setting does so through `isRunning`.
 */
export function useElapsedMs(
  isRunning: boolean,
  durationMs = DEFAULT_DURATION_MS,
): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) return undefined;
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(withTiming(durationMs, config));
    return () => elapsedMs.set(0);
  }, [isRunning, durationMs, elapsedMs]);
  return elapsedMs;
}
