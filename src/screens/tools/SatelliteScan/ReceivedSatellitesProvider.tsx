import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useObservedValue } from '../../../components/common/useObservable';
import { REPORT_TIMEOUT_MS } from '../../../domain/interference/SignalMonitor';
import { createObservable } from '../../../domain/observable';
import { mergeSignals } from '../../../domain/satellites/mergeSignals';
import { isSameSky, type Satellite } from '../../../domain/satellites/satellite';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';

interface Reception {
  satellites: Satellite[];
  /** The latest `satellites` that differed in more than signal strength. */
  sky: Satellite[];
}

const NO_RECEPTION: Reception = { satellites: [], sky: [] };
const ReceptionContext = createContext(createObservable(NO_RECEPTION));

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
  const [reception] = useState(() => createObservable(NO_RECEPTION));

  useEffect(() => {
    if (!isWatching) return undefined;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatch = receiver.watchSignals(signals => {
      const satellites = mergeSignals(signals);
      const { sky } = reception.get();
      reception.set({ satellites, sky: isSameSky(sky, satellites) ? sky : satellites });
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => reception.set(NO_RECEPTION), REPORT_TIMEOUT_MS);
    });
    return () => {
      stopWatch();
      clearTimeout(expiryTimer);
      reception.set(NO_RECEPTION);
    };
  }, [isWatching, receiver, reception]);

  return <ReceptionContext value={reception}>{children}</ReceptionContext>;
}

/** Renders at every report. */
export function useReceivedSatellites(): Satellite[] {
  return useObservedValue(use(ReceptionContext), reception => reception.satellites);
}

/** Does not render for a change of signal strength, so its `cn0DbHz` values are out of date. */
export function useReceivedSky(): Satellite[] {
  return useObservedValue(use(ReceptionContext), reception => reception.sky);
}
