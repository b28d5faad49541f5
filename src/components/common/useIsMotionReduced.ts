import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Follows the system's Reduce Motion setting, which Reanimated reads only at launch. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
