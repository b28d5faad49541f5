import { useEffect, useMemo, useState } from 'react';
import { basemap } from '../../../../catalog/basemap';
import { portApproachCatalog } from '../../../../catalog/chart';
import { portCatalog } from '../../../../catalog/ports';
import { LandChecker, type LandIntervals } from '../../../../domain/passages/landCrossing';
import type { Leg } from '../../../../domain/passages/legs';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { runTimeSlice } from '../../../../services/runTask';

/** Progress is rounded to this many steps, which bounds the renders that it causes. */
const PROGRESS_STEP_COUNT = 10;

export const landChecker = new LandChecker(
  basemap,
  portCatalog.listAll(),
  portApproachCatalog.listAll(),
);

/**
 * Checks `legs` for land in time slices, with a frame before each. A leg's entry is undefined until it is
 * checked, and `progress` is null unless the check has outlasted its first slice.
 */
export function useLandIntervals(legs: readonly Leg[]) {
  const isActive = useIsScreenActive();
  const [result, setResult] = useState<{ legs: readonly Leg[]; intervals: LandIntervals[] }>();
  const [progress, setProgress] = useState<number | null>(null);
  const cachedIntervals = useMemo(() => legs.map(leg => landChecker.findResult(leg)), [legs]);
  const intervals = result?.legs === legs ? result.intervals : cachedIntervals;
  const isComplete = intervals.every(Boolean);

  useEffect(() => {
    if (isComplete || !isActive) return undefined;
    const task = landChecker.checkLegs(legs);
    let frameId = requestAnimationFrame(runSlice);

    function runSlice() {
      const step = runTimeSlice(task);
      setProgress(
        step.done ? null : Math.floor(step.value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
      );
      if (step.done) setResult({ legs, intervals: step.value });
      else frameId = requestAnimationFrame(runSlice);
    }

    return () => cancelAnimationFrame(frameId);
  }, [isActive, isComplete, legs]);

  return { landIntervals: intervals, landProgress: isComplete ? null : progress };
}
