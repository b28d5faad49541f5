import { useState, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../../domain/time';
import { useActiveSubscription } from '../../../hooks/useActiveSubscription';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStore';
import type { Services } from '../../../services/Services';
import type { AppStore } from '../../../store/createAppStore';
import { getPositionSource } from '../../../store/position/getPositionSource';

/** A receiver's next fix is overdue after this long. */
const FIX_TIMEOUT_MS = 1.2 * SECOND_MS;

/** Ticks with each fix, so that both share a commit, and by a timer while no fix arrives. */
function createClock(store: AppStore, services: Services) {
  let nowMs = Date.now();

  function subscribe(onChange: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(nextDelayMs: number) {
      nowMs = Date.now();
      clearTimeout(timer);
      timer = setTimeout(() => updateTime(SECOND_MS), nextDelayMs);
      onChange();
    }
    const stopFixWatch = getPositionSource(store, services).subscribe(() =>
      updateTime(FIX_TIMEOUT_MS),
    );
    updateTime(SECOND_MS);
    return () => {
      stopFixWatch();
      clearTimeout(timer);
    };
  }

  return { subscribe, getNowMs: () => nowMs };
}

/** Returns the time since `startMs`, rounded down to whole seconds. */
export function useElapsedMs(startMs: number): number {
  const store = useAppStore();
  const services = useServices();
  const [clock] = useState(() => createClock(store, services));
  return useSyncExternalStore(
    useActiveSubscription(clock.subscribe),
    () => Math.floor((clock.getNowMs() - startMs) / SECOND_MS) * SECOND_MS,
  );
}
