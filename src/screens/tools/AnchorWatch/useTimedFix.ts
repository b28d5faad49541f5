import { useState, useSyncExternalStore } from 'react';
import { isCurrentFix } from '../../../domain/anchor/anchorWatch';
import type { Fix } from '../../../domain/location/fix';
import { SECOND_MS } from '../../../domain/time';
import { useActiveSubscription } from '../../../hooks/useActiveSubscription';
import { useServices } from '../../../hooks/useServices';
import type { LocationTracker } from '../../../services/location/LocationTracker';

export interface TimedFix {
  /** The phone's latest fix, of any quality. */
  fix: Fix | null;
  nowMs: number;
}

export function readTimedFix(tracker: LocationTracker): TimedFix {
  return { fix: tracker.getSnapshot().fix, nowMs: Date.now() };
}

function hasCurrentFix({ fix, nowMs }: TimedFix): boolean {
  return fix !== null && isCurrentFix(fix, nowMs);
}

function createFixSource(tracker: LocationTracker) {
  let snapshot = readTimedFix(tracker);

  function subscribe(onChange: () => void): () => void {
    function updateSnapshot() {
      const next = readTimedFix(tracker);
      if (next.fix === snapshot.fix && hasCurrentFix(snapshot) && hasCurrentFix(next)) return;
      snapshot = next;
      onChange();
    }
    const timer = setInterval(updateSnapshot, SECOND_MS);
    const unsubscribe = tracker.subscribe({ onChange: updateSnapshot });
    updateSnapshot();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { subscribe, getSnapshot: () => snapshot };
}

/** Renders on each fix, and every second while there is no current one. */
export function useTimedFix(): TimedFix {
  const { locationTracker } = useServices();
  const [source] = useState(() => createFixSource(locationTracker));
  return useSyncExternalStore(useActiveSubscription(source.subscribe), source.getSnapshot);
}
