import {
  computeMarkDeadlineMs,
  findBetterMark,
  type Incident,
} from '../../domain/manOverboard/incident';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { watchOwnFix } from '../position/readOwnFix';
import { setIncident } from './manOverboardSlice';

/** Marks an incident that began without a good fix as soon as one arrives, on any screen. */
export function startManOverboardListeners(store: AppStore, services: Services): void {
  let currentIncident: Incident | null = null;
  let stopFixWatch: (() => void) | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function updateFixWatch(): void {
    const { incident } = store.getState().manOverboard;
    if (incident === currentIncident) return;
    currentIncident = incident;
    stopFixWatch?.();
    clearTimeout(deadlineTimer);
    const remainingMs = incident ? computeMarkDeadlineMs(incident) - Date.now() : 0;
    if (!incident || remainingMs <= 0) return;
    stopFixWatch = watchOwnFix(store, services, fix => {
      const mark = findBetterMark(incident, fix);
      if (mark) store.dispatch(setIncident({ ...incident, mark }));
    });
    deadlineTimer = setTimeout(stopFixWatch, remainingMs);
  }

  store.subscribe(updateFixWatch);
  updateFixWatch();
}
