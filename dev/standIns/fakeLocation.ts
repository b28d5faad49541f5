import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import type { Fix } from '../../src/domain/location/fix';
import type {
  FixObserver,
  LocationPermission,
  LocationProvider,
} from '../../src/services/location/LocationProvider';

type Reading = Omit<Fix, 'timeMs'>;

/** At anchor off Dubai. */
const INITIAL_READING: Reading = { lat: 25.35, lon: 55.1, accuracyM: 5, sogKn: 0, cogDeg: null };

export interface FakeLocation extends LocationProvider {
  isWatching(): boolean;
  getReading(): Reading;
  /** Changes what later fixes report, and delivers none. */
  updateReading(changes: Partial<Reading>): void;
  /** Moves the position that later fixes report, and delivers none. */
  movePosition(bearingDeg: number, distanceM: number): void;
  /** Applies `changes` and delivers exactly one fix. Nothing else delivers a fix. */
  emitFix(changes?: Partial<Reading>): void;
  setPermission(permission: LocationPermission): void;
  /** Sets the user's answer to the system's prompt. */
  setPromptAnswer(permission: LocationPermission): void;
  setSwitchedOn(isSwitchedOn: boolean): void;
}

export function createFakeLocation(permission: LocationPermission = 'granted'): FakeLocation {
  const permissionListeners = new Set<() => void>();
  const reading = { ...INITIAL_READING };
  let observer: FixObserver | null = null;
  let promptAnswer: LocationPermission = 'granted';
  let isSwitchedOn = true;

  function reportIfSwitchedOff() {
    if (!isSwitchedOn) observer?.onSwitchedOff();
  }

  return {
    checkPermission: async () => permission,
    async requestPermission() {
      if (permission === 'denied') permission = promptAnswer;
      return permission;
    },
    addPermissionListener(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },
    watchFixes(nextObserver) {
      if (observer) throw new Error('watchFixes was called while a watch was running');
      observer = nextObserver;
      void Promise.resolve().then(reportIfSwitchedOff);
      return () => {
        observer = null;
      };
    },
    async openSettings() {},

    isWatching: () => observer !== null,
    getReading: () => ({ ...reading }),
    updateReading: changes => Object.assign(reading, changes),
    movePosition(bearingDeg, distanceM) {
      Object.assign(reading, computeDestination(reading, bearingDeg, distanceM));
    },
    emitFix(changes) {
      Object.assign(reading, changes);
      if (isSwitchedOn) observer?.onFix({ ...reading, timeMs: Date.now() });
    },
    setPermission(nextPermission) {
      permission = nextPermission;
      for (const listener of permissionListeners) listener();
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    setSwitchedOn(nextIsSwitchedOn) {
      isSwitchedOn = nextIsSwitchedOn;
      reportIfSwitchedOff();
    },
  };
}
