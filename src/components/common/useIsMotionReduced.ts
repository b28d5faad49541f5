import { createContext, use } from 'react';

export const IsMotionReducedContext = createContext(false);

/** Follows the system's Reduce Motion setting, which Reanimated reads only when it loads. */
export function useIsMotionReduced(): boolean {
  return use(IsMotionReducedContext);
}
