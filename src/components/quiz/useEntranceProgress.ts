import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useIsMotionReduced } from '../common/useIsMotionReduced';

/** Returns a value that eases from 0 to 1 once, from the mount. With Reduce Motion it is 1. */
export function useEntranceProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(Number(useIsMotionReduced()));
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) }));
  }, [durationMs, progress]);
  return progress;
}
