import type { Fix } from '../../domain/location/fix';
import { SECOND_MS } from '../../domain/time';
import type { LocationProvider } from './LocationProvider';

export const FIX_TIMEOUT_MS = 20 * SECOND_MS;
export const RESTART_DELAY_MS = 2 * SECOND_MS;

interface FixWatchListener {
  onFix(fix: Fix): void;
  onFixLost(status: 'searching' | 'off'): void;
}

/** Watches `provider`, reports timeouts and retries while location is off. Returns its stop function. */
export function startFixWatch(provider: LocationProvider, listener: FixWatchListener): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const observer = { onFix: handleFix, onSwitchedOff: handleSwitchedOff };
  let stopProviderWatch = provider.watchFixes(observer);

  function resetTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function reportSearching() {
    listener.onFixLost('searching');
  }

  function handleFix(fix: Fix) {
    resetTimer(reportSearching, FIX_TIMEOUT_MS);
    listener.onFix(fix);
  }

  function handleSwitchedOff() {
    resetTimer(restartWatch, RESTART_DELAY_MS);
    listener.onFixLost('off');
  }

  /** No event reports that location is on again; a new watch that does not fail shows it. */
  function restartWatch() {
    stopProviderWatch();
    resetTimer(reportSearching, RESTART_DELAY_MS);
    stopProviderWatch = provider.watchFixes(observer);
  }

  return () => {
    clearTimeout(timer);
    stopProviderWatch();
  };
}
