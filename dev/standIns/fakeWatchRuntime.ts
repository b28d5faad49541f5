import {
  RESTRICTIONS,
  TICK_INTERVAL_MS,
  type Restriction,
  type WatchRuntime,
} from '../../src/services/alarm/WatchRuntime';
import type { AppNotification } from '../../src/services/notifications/Notifications';

interface FakeWatchRuntimeState {
  canStartService: boolean;
  restrictions: Partial<Record<Restriction, boolean>>;
  /** The total time asleep, which `performance.now` omits. */
  sleepDurationMs: number;
  /** Null unless the service is running. */
  serviceNotification: AppNotification | null;
  /** The pending watchdog notification. Nothing delivers it. */
  watchdog: (AppNotification & { timeMs: number }) | null;
}

interface FakeWatchRuntime extends WatchRuntime {
  state: FakeWatchRuntimeState;
  /** Ends the service as the system would. */
  endService(): void;
}

export function createFakeWatchRuntime(
  initialState: Partial<FakeWatchRuntimeState> = {},
): FakeWatchRuntime {
  const endListeners = new Set<() => void>();
  const state: FakeWatchRuntimeState = {
    canStartService: true,
    restrictions: {},
    sleepDurationMs: 0,
    serviceNotification: null,
    watchdog: null,
    ...initialState,
  };

  return {
    addTickListener(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    getMonotonicMs: () => performance.now() + state.sleepDurationMs,
    async startService(notification) {
      if (!state.canStartService) throw new Error('canStartService is false');
      state.serviceNotification = notification;
    },
    stopService() {
      state.serviceNotification = null;
    },
    addServiceEndListener(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
    async scheduleWatchdog(notification, timeoutMs) {
      state.watchdog = { ...notification, timeMs: Date.now() + timeoutMs };
    },
    async cancelWatchdog() {
      state.watchdog = null;
    },
    listRestrictions: async () => RESTRICTIONS.filter(name => state.restrictions[name]),
    async openSettings() {},

    state,
    endService() {
      state.serviceNotification = null;
      endListeners.forEach(listener => listener());
    },
  };
}
