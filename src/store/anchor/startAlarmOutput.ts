import { SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { ALARM_NOTIFICATION_ID, buildAnchorNotification } from './anchorNotifications';
import type { AlarmKind } from './anchorSelectors';
import { reportOutcome } from './reportOutcome';

const SOUND_CHECK_INTERVAL_MS = SECOND_MS;
/** A notification has its own sound and volume, so repeating it backs up the alarm's sound. */
const NOTIFICATION_INTERVAL_MS = 10 * SECOND_MS;

/** Sounds, vibrates and notifies until the returned function is called. */
export function startAlarmOutput(
  store: AppStore,
  { alarm, notifications }: Services,
  kind: AlarmKind,
): () => void {
  function ensureSounding(): void {
    store.dispatch(reportOutcome('sound', alarm.ensureSounding()));
  }

  function showNotification(): void {
    const notification = buildAnchorNotification(store.getState(), kind);
    store.dispatch(reportOutcome('notification', notifications.showNotification(notification)));
  }

  const soundTimer = setInterval(ensureSounding, SOUND_CHECK_INTERVAL_MS);
  const notificationTimer = setInterval(showNotification, NOTIFICATION_INTERVAL_MS);
  ensureSounding();
  showNotification();

  return () => {
    clearInterval(soundTimer);
    clearInterval(notificationTimer);
    alarm.stopSounding();
    void notifications.cancelNotification(ALARM_NOTIFICATION_ID);
  };
}
