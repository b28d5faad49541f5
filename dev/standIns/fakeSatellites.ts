import { createRange } from '../../src/domain/arrays';
import type { ReceiverSignal } from '../../src/domain/satellites/mergeSignals';
import type { Constellation } from '../../src/domain/satellites/satellite';
import { SECOND_MS } from '../../src/domain/time';
import type { SatelliteReceiver } from '../../src/services/satellites/SatelliteReceiver';

const REPORT_INTERVAL_MS = SECOND_MS;
const GOLDEN_ANGLE_DEG = 137.5;
const MIN_USED_CN0_DB_HZ = 26;
const JAMMING_LOSS_DB = 27;
const SECOND_FREQUENCY_LOSS_DB = 4;

const SVIDS: [Constellation, number[]][] = [
  ['gps', [2, 5, 12, 13, 15, 18, 24, 25, 29]],
  ['glonass', [1, 7, 8, 14, 22, 23]],
  ['galileo', [3, 8, 13, 21, 26, 31, 33]],
  ['beidou', [6, 9, 19, 22, 29, 35, 44]],
];
const SATELLITES = SVIDS.flatMap(([constellation, svids]) =>
  svids.map(svid => ({ constellation, svid })),
);

/** `unsupported` is an iPhone, and `starting` is a receiver that has reported nothing yet. */
export const RECEIVER_MODES = ['clear', 'jammed', 'starting', 'unsupported'] as const;

export type ReceiverMode = (typeof RECEIVER_MODES)[number];

interface FakeSatellites extends SatelliteReceiver {
  setMode(mode: ReceiverMode): void;
  isWatching(): boolean;
}

/** Spreads the satellites along a spiral. GPS and Galileo are received on two frequencies. */
function createSignals(lossDb: number): ReceiverSignal[] {
  return SATELLITES.flatMap((satellite, index) => {
    const spiralIndex = (index * 12) % SATELLITES.length;
    const elevationDeg = 90 - 82 * Math.sqrt((spiralIndex + 0.5) / SATELLITES.length);
    const azimuthDeg = (spiralIndex * GOLDEN_ANGLE_DEG) % 360;
    const fadingDb = 2 * Math.sin(Date.now() / (5 * SECOND_MS) + index);
    const levelDbHz = 20 + elevationDeg / 3 + fadingDb - lossDb;
    const frequencyCount = ['gps', 'galileo'].includes(satellite.constellation) ? 2 : 1;
    return createRange(frequencyCount).map(frequencyIndex => {
      const cn0DbHz = Math.max(0, levelDbHz - frequencyIndex * SECOND_FREQUENCY_LOSS_DB);
      const isUsedInFix = cn0DbHz >= MIN_USED_CN0_DB_HZ;
      return { ...satellite, azimuthDeg, elevationDeg, cn0DbHz, isUsedInFix };
    });
  });
}

/** An Android receiver with 29 satellites in view, which reports every second. */
export function createFakeSatellites(mode: ReceiverMode = 'clear'): FakeSatellites {
  const listeners = new Set<(signals: ReceiverSignal[]) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  /** As on a phone, every watcher receives the same report. */
  function emitReport() {
    if (mode !== 'clear' && mode !== 'jammed') return;
    const signals = createSignals(mode === 'jammed' ? JAMMING_LOSS_DB : 0);
    for (const listener of [...listeners]) listener(signals);
  }

  return {
    isSupported: () => mode !== 'unsupported',
    watchSignals(onSignals) {
      if (listeners.size === 0) timer = setInterval(emitReport, REPORT_INTERVAL_MS);
      listeners.add(onSignals);
      return () => {
        listeners.delete(onSignals);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    isWatching: () => listeners.size > 0,
  };
}
