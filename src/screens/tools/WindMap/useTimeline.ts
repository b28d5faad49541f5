import { useEffect, useState } from 'react';
import { HOUR_MS } from '../../../domain/time';
import type { ForecastSources } from '../../../domain/weather/sampleForecast';
import { computeTimeline } from '../../../domain/weather/timeline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** Playback advances by one forecast hour in this time. */
export const PLAYBACK_STEP_MS = 160;

export type TimelineState = ReturnType<typeof useTimeline>;

/** `timeMs` is the current hour, or the last one of an expired forecast, until the user selects another. */
export function useTimeline({ grids, presentHourMs }: ForecastSources) {
  const isActive = useIsScreenActive();
  const timeline = computeTimeline(grids, presentHourMs);
  const { startMs, endMs, isExpired } = timeline;
  const [selection, setSelection] = useState<{ timeMs: number; isPlaying: boolean } | null>(null);
  const requestedMs = selection?.timeMs ?? (isExpired ? endMs : startMs);
  const timeMs = Math.min(Math.max(requestedMs, startMs), endMs);
  const isPlaying = selection?.isPlaying ?? false;

  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    const nextSelection = { timeMs: timeMs + HOUR_MS, isPlaying: timeMs + HOUR_MS < endMs };
    const timer = setTimeout(() => setSelection(nextSelection), PLAYBACK_STEP_MS);
    return () => clearTimeout(timer);
  }, [endMs, isActive, isPlaying, timeMs]);

  return {
    ...timeline,
    timeMs,
    isPlaying,
    selectTime: (selectedMs: number) => setSelection({ timeMs: selectedMs, isPlaying: false }),
    togglePlayback: () =>
      setSelection({ timeMs: timeMs < endMs ? timeMs : startMs, isPlaying: !isPlaying }),
  };
}
