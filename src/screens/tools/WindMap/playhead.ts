import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createObservable } from '../../../domain/observable';
import { HOUR_MS } from '../../../domain/time';
import type { ForecastSources } from '../../../domain/weather/sampleForecast';
import { computeTimeline, type Timeline } from '../../../domain/weather/timeline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** Playback advances by one forecast hour in this time. */
export const PLAYBACK_STEP_MS = 160;

export type Playhead = ReturnType<typeof createPlayhead>;

function createSelection() {
  return createObservable<{ timeMs: number; isPlaying: boolean } | null>(null);
}

function createPlayhead(timeline: Timeline, selection: ReturnType<typeof createSelection>) {
  const { startMs, endMs, isExpired } = timeline;
  const getIsPlaying = () => selection.get()?.isPlaying ?? false;

  /** Returns the current hour, or the last one of an expired forecast, until the user selects another. */
  function getTimeMs(): number {
    const requestedMs = selection.get()?.timeMs ?? (isExpired ? endMs : startMs);
    return Math.min(Math.max(requestedMs, startMs), endMs);
  }

  function selectTime(timeMs: number): void {
    selection.set({ timeMs, isPlaying: false });
  }

  function togglePlayback(): void {
    const timeMs = getTimeMs();
    selection.set({ timeMs: timeMs < endMs ? timeMs : startMs, isPlaying: !getIsPlaying() });
  }

  function advancePlayback(): void {
    if (!getIsPlaying()) return;
    const timeMs = getTimeMs() + HOUR_MS;
    selection.set({ timeMs, isPlaying: timeMs < endMs });
  }

  const { subscribe } = selection;
  const commands = { selectTime, togglePlayback, advancePlayback };
  return { ...timeline, ...commands, subscribe, getTimeMs, getIsPlaying };
}

/** Returns the timeline and the hour on it. A new hour renders only the callers of `useShownTime`. */
export function usePlayhead({ grids, presentHourMs }: ForecastSources): Playhead {
  const [selection] = useState(createSelection);
  return useMemo(
    () => createPlayhead(computeTimeline(grids, presentHourMs), selection),
    [grids, presentHourMs, selection],
  );
}

export function useShownTime({ subscribe, getTimeMs }: Playhead): number {
  return useSyncExternalStore(subscribe, getTimeMs);
}

/** Renders its caller only when the result of `select` changes. That result must keep its identity. */
export function useShownTimeSelector<Result>(
  { subscribe, getTimeMs }: Playhead,
  select: (timeMs: number) => Result,
): Result {
  return useSyncExternalStore(subscribe, () => select(getTimeMs()));
}

/** Advances `playhead` while it plays on an active screen. Returns whether it plays. */
export function usePlayback({ subscribe, getIsPlaying, advancePlayback }: Playhead): boolean {
  const isPlaying = useSyncExternalStore(subscribe, getIsPlaying);
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    const timer = setInterval(advancePlayback, PLAYBACK_STEP_MS);
    return () => clearInterval(timer);
  }, [advancePlayback, isActive, isPlaying]);
  return isPlaying;
}
