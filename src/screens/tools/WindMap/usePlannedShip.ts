import { useMemo } from 'react';
import { computeLegs } from '../../../domain/passages/legs';
import type { Passage } from '../../../domain/passages/passage';
import { findScheduledPosition, scheduleLegs } from '../../../domain/passages/schedule';
import { useShownTimeSelector, type Playhead } from './playhead';

/** Returns where `passage` has the ship at the shown hour. Outside its schedule, that is at one of its ends. */
export function usePlannedShip(passage: Passage | undefined, playhead: Playhead) {
  const legs = useMemo(
    () => (passage ? scheduleLegs(computeLegs(passage.waypoints), passage.speedKn) : []),
    [passage],
  );
  const durationMs = legs.at(-1)?.endOffsetMs ?? 0;
  const offsetMs = useShownTimeSelector(playhead, timeMs =>
    passage ? Math.min(Math.max(timeMs - passage.departAtMs, 0), durationMs) : 0,
  );
  return useMemo(() => findScheduledPosition(legs, offsetMs), [legs, offsetMs]);
}
