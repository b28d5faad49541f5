import { useEffect } from 'react';
import { useObservable } from '../../../components/common/useObservable';
import { createObservable } from '../../../domain/observable';
import { HOUR_MS } from '../../../domain/time';
import type { ForecastSources } from '../../../domain/weather/sampleForecast';
import { computeTimeline } from '../../../domain/weather/timeline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** Playback advances by one forecast hour in this time. */
export const PLAYBACK_STEP_MS = 160;

export type TimelineState = ReturnType<typeof useTimeline>;

export type Playhead = ReturnType<typeof createPlayhead>;

/** Holds the hour that the user has selected. The map and the sheet each read it. */
export function createPlayhead() {
  return createObservable<{ timeMs: number; isPlaying: boolean } | null>(null);
}

/** `timeMs` is the current hour, or the last one of an expired forecast, until the user selects another. */
export function useTimeline({ grids, presentHourMs }: ForecastSources, playhead: Playhead) {
  const timeline = computeTimeline(grids, presentHourMs);
  const { startMs, endMs, isExpired } = timeline;
  const selection = useObservable(playhead);
  const requestedMs = selection?.timeMs ?? (isExpired ? endMs : startMs);
  const timeMs = Math.min(Math.max(requestedMs, startMs), endMs);
  const isPlaying = selection?.isPlaying ?? false;

  function selectTime(selectedMs: number) {
    const current = playhead.get();
    if (current?.isPlaying || selectedMs !== current?.timeMs)
      playhead.set({ timeMs: selectedMs, isPlaying: false });
  }

  function togglePlayback() {
    playhead.set({ timeMs: timeMs < endMs ? timeMs : startMs, isPlaying: !isPlaying });
  }

  return { ...timeline, timeMs, isPlaying, selectTime, togglePlayback };
}

export function usePlayback({ timeMs, endMs, isPlaying }: TimelineState, playhead: Playhead): void {
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    const nextSelection = { timeMs: timeMs + HOUR_MS, isPlaying: timeMs + HOUR_MS < endMs };
    const timer = setTimeout(() => playhead.set(nextSelection), PLAYBACK_STEP_MS);
    return () => clearTimeout(timer);
  }, [endMs, isActive, isPlaying, playhead, timeMs]);
}
