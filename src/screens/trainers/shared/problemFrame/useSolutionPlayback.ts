import { useEffect, useState } from 'react';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import type { ProblemGrade } from '../../../../domain/problems/gradeProblem';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';

const STEP_INTERVAL_MS = 900;

export type SolutionPlayback = ReturnType<typeof useSolutionPlayback>;

/**
 * Draws one step after another, and then the cadet's own line. The selected step is at first the
 * one that went wrong. Selecting another stops the drawing at that step.
 */
export function useSolutionPlayback({ stepVerdicts, mistake }: ProblemGrade) {
  const layerCount = stepVerdicts.length + 1;
  const faultIndex = mistake?.stepIndex ?? stepVerdicts.indexOf('wrong');
  const isMotionReduced = useIsMotionReduced();
  const [selectedIndex, setSelectedIndex] = useState(Math.max(0, faultIndex));
  const [drawnCount, setDrawnCount] = useState(isMotionReduced ? layerCount : 1);
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = useIsScreenActive() && !isPaused && drawnCount < layerCount;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(
      () => setDrawnCount(drawnCount + 1),
      drawnCount === 0 ? 0 : STEP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [drawnCount, isPlaying]);

  return {
    drawnCount,
    selectedIndex,
    isPaused,
    selectStep(index: number) {
      const isAttemptShown = index === faultIndex || index === stepVerdicts.length - 1;
      setSelectedIndex(index);
      setDrawnCount(isAttemptShown ? layerCount : index + 1);
      setIsPaused(true);
    },
    replaySteps() {
      setDrawnCount(0);
      setIsPaused(false);
    },
  };
}
