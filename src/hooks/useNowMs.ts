import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { SECOND_MS } from '../domain/time';
import { useIsAppVisible } from './useIsScreenActive';

/** Returns the time, refreshed every `intervalMs` while `isEnabled` and the screen is active. */
export function useNowMs(intervalMs: number, isEnabled = true): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = useIsAppVisible() && isEnabled;

  // Unlike `useIsFocused`, this causes no render when the screen loses focus.
  useFocusEffect(
    useCallback(() => {
      if (!isRunning) return undefined;
      // Keeping a recent value avoids a second render directly after the first.
      const startMs = Date.now();
      const toleranceMs = Math.min(intervalMs, SECOND_MS);
      setNowMs(previousMs => (Math.abs(startMs - previousMs) < toleranceMs ? previousMs : startMs));
      const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isRunning]),
  );

  return nowMs;
}
