import { basemap } from '../../catalog/basemap';
import { FixMonitor } from '../../domain/interference/FixMonitor';
import { isLogCurrent, listCurrentEvidence } from '../../domain/interference/interferenceLog';
import { SignalMonitor } from '../../domain/interference/SignalMonitor';
import { mergeSignals } from '../../domain/satellites/mergeSignals';
import { SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { recordEvidence } from './interferenceLogSlice';
import { readReceiverFixes } from './readOwnFix';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps `interferenceLog` current, from whichever receivers are running. It starts none. */
export function startInterferenceMonitor(store: AppStore, services: Services): void {
  const { lifecycle, locationTracker, satellites, shipData } = services;
  const getLastGoodFix = () => store.getState().ownPosition.lastGoodFix;
  const fixMonitor = new FixMonitor(basemap, getLastGoodFix());
  const signalMonitor = new SignalMonitor();
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopSignalWatch: (() => void) | null = null;

  function updateLog(): void {
    const timeMs = Date.now();
    const evidence = [...fixMonitor.listEvidence(timeMs), ...signalMonitor.listEvidence(timeMs)];
    clearTimeout(expiryTimer);
    if (evidence.length > 0) expiryTimer = setTimeout(updateLog, EXPIRY_CHECK_INTERVAL_MS);
    if (isLogCurrent(store.getState().interferenceLog, evidence)) return;
    const fix = getLastGoodFix();
    const position = fix && { lat: fix.lat, lon: fix.lon };
    store.dispatch(recordEvidence({ evidence, timeMs, position }));
  }

  function checkFixes(): void {
    fixMonitor.addFixes(readReceiverFixes(services), getLastGoodFix());
    updateLog();
  }

  function updateSignalWatch(): void {
    const { status } = locationTracker.getSnapshot();
    const isReceiving = status === 'searching' || status === 'tracking';
    if (isReceiving && lifecycle.isVisible() && satellites.isSupported()) {
      stopSignalWatch ??= satellites.watchSignals(signals => {
        signalMonitor.addReport(mergeSignals(signals), Date.now());
        updateLog();
      });
    } else {
      stopSignalWatch?.();
      stopSignalWatch = null;
    }
  }

  /** The end of an entry that the previous run left open is unknown, and is stored as its start. */
  function closeInterruptedEntries(): void {
    if (listCurrentEvidence(store.getState().interferenceLog).length === 0) return;
    store.dispatch(recordEvidence({ evidence: [], timeMs: 0, position: null }));
  }

  closeInterruptedEntries();
  locationTracker.observe(checkFixes);
  locationTracker.observe(updateSignalWatch);
  lifecycle.addChangeListener(updateSignalWatch);
  shipData.subscribe({ onChange: checkFixes });
}
