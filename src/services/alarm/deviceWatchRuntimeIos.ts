import { Linking } from 'react-native';
import { WATCHDOG_SOUND } from '../../domain/anchor/renderAlarmWav';
import { createRange } from '../../domain/arrays';
import { SECOND_MS } from '../../domain/time';
import { deviceNotifications } from '../notifications/deviceNotifications';
import { addTickListener, getMonotonicMs } from './deviceTicks';
import type { WatchRuntime } from './WatchRuntime';

/** iOS cannot loop a notification's sound, so a series rings for five minutes. */
const SERIES_IDS = createRange(10).map(index => `watchdog-${index}`);
const SERIES_INTERVAL_MS = 30 * SECOND_MS;

/** iOS has no service: the location background mode keeps the app running. */
export const iosWatchRuntime: WatchRuntime = {
  addTickListener,
  getMonotonicMs,

  async startService() {},
  stopService() {},
  addServiceEndListener: () => () => {},

  async scheduleWatchdog(notification, timeoutMs) {
    const startMs = Date.now() + timeoutMs;
    const operations = SERIES_IDS.flatMap((id, index) => [
      deviceNotifications.scheduleNotification(
        { ...notification, id, iosSoundFileName: WATCHDOG_SOUND.fileName },
        { timeMs: startMs + index * SERIES_INTERVAL_MS, isDaily: false },
      ),
      deviceNotifications.dismissNotification(id),
    ]);
    await Promise.all(operations);
  },
  async cancelWatchdog() {
    await Promise.all(SERIES_IDS.map(id => deviceNotifications.cancelNotification(id)));
  },

  listRestrictions: async () => [],
  openSettings: () => Linking.openSettings(),
};
