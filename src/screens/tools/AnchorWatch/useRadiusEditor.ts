import { useState } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

export type RadiusEditor = ReturnType<typeof useRadiusEditor>;

/** Holds the radius under the finger, which reaches `onChange` only on release. */
export function useRadiusEditor(radiusM: number, onChange: (radiusM: number) => void) {
  const [draftRadiusM, setDraftRadiusM] = useState<number | null>(null);
  // A touch that the lock button interrupts reports no release, and its radius was never in force.
  if (!useIsScreenActive() && draftRadiusM !== null) setDraftRadiusM(null);

  function commitRadius(nextRadiusM: number) {
    setDraftRadiusM(null);
    onChange(nextRadiusM);
  }

  return { radiusM, draftRadiusM, setDraftRadiusM, commitRadius };
}
