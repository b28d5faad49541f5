import { useEffect, useState } from 'react';
import { REPORT_TIMEOUT_MS } from '../../../domain/interference/SignalMonitor';
import { mergeSignals } from '../../../domain/satellites/mergeSignals';
import type { Satellite } from '../../../domain/satellites/satellite';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';

/** Returns the receiver's current satellites while `isEnabled` and the screen is active. */
export function useReceivedSatellites(isEnabled: boolean): Satellite[] {
  const receiver = useServices().satellites;
  const isWatching = useIsScreenActive() && isEnabled;
  const [satellites, setSatellites] = useState<Satellite[]>([]);

  useEffect(() => {
    if (!isWatching) return undefined;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatch = receiver.watchSignals(signals => {
      setSatellites(mergeSignals(signals));
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => setSatellites([]), REPORT_TIMEOUT_MS);
    });
    return () => {
      stopWatch();
      clearTimeout(expiryTimer);
      setSatellites([]);
    };
  }, [isWatching, receiver]);

  return satellites;
}
