import { useEffect, useState } from 'react';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { WindGrid } from '../../../domain/wind/windGrid';
import { computeWindTimeline } from '../../../domain/wind/windTimeline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useNowMs } from '../../../hooks/useNowMs';

/** Playback advances by one forecast hour in this time. */
const PLAYBACK_INTERVAL_MS = 300;

export type WindTimelineState = ReturnType<typeof useWindTimeline>;

/** `timeMs` is the current hour, or the last one of an expired forecast, until the user selects another. */
export function useWindTimeline(grids: readonly WindGrid[]) {
  const isActive = useIsScreenActive();
  const timeline = computeWindTimeline(grids, useNowMs(MINUTE_MS));
  const { startMs, endMs, isExpired } = timeline;
  const [selection, setSelection] = useState<{ timeMs: number; isPlaying: boolean } | null>(null);
  const requestedMs = selection?.timeMs ?? (isExpired ? endMs : startMs);
  const timeMs = Math.min(Math.max(requestedMs, startMs), endMs);
  const isPlaying = selection?.isPlaying ?? false;

  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    const nextSelection = { timeMs: timeMs + HOUR_MS, isPlaying: timeMs + HOUR_MS < endMs };
    const timer = setTimeout(() => setSelection(nextSelection), PLAYBACK_INTERVAL_MS);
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
