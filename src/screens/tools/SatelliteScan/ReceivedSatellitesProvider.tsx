import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { REPORT_TIMEOUT_MS } from '../../../domain/interference/SignalMonitor';
import { mergeSignals } from '../../../domain/satellites/mergeSignals';
import type { Satellite } from '../../../domain/satellites/satellite';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';

const NO_SATELLITES: Satellite[] = [];
const SatellitesContext = createContext(NO_SATELLITES);

interface ReceivedSatellitesProviderProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Watches the receiver's satellites while `isEnabled` and the screen is active. */
export function ReceivedSatellitesProvider({
  isEnabled,
  children,
}: ReceivedSatellitesProviderProps) {
  const receiver = useServices().satellites;
  const isWatching = useIsScreenActive() && isEnabled;
  const [satellites, setSatellites] = useState(NO_SATELLITES);

  useEffect(() => {
    if (!isWatching) return undefined;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatch = receiver.watchSignals(signals => {
      setSatellites(mergeSignals(signals));
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => setSatellites(NO_SATELLITES), REPORT_TIMEOUT_MS);
    });
    return () => {
      stopWatch();
      clearTimeout(expiryTimer);
      setSatellites(NO_SATELLITES);
    };
  }, [isWatching, receiver]);

  return <SatellitesContext value={satellites}>{children}</SatellitesContext>;
}

export function useReceivedSatellites(): Satellite[] {
  return use(SatellitesContext);
}
