import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { ALARM_NOTIFICATION_ID, buildAnchorNotification } from './anchorNotifications';
import type { AlarmKind } from './anchorSelectors';
import { reportOutcome } from './reportOutcome';

/** A notification has its own sound and volume, so repeating it backs up the alarm's sound. */
const TICKS_PER_NOTIFICATION = 10;

/** Sounds, vibrates and notifies until the returned function is called. */
export function startAlarmOutput(
  store: AppStore,
  { alarm, notifications, watchRuntime }: Services,
  kind: AlarmKind,
): () => void {
  let tickCount = 0;

  function renewOutput(): void {
    store.dispatch(reportOutcome('sound', alarm.ensureSounding()));
    if (tickCount++ % TICKS_PER_NOTIFICATION !== 0) return;
    const notification = buildAnchorNotification(store.getState(), kind);
    store.dispatch(reportOutcome('notification', notifications.showNotification(notification)));
  }

  const removeTickListener = watchRuntime.addTickListener(renewOutput);
  renewOutput();

  return () => {
    removeTickListener();
    alarm.stopSounding();
    void notifications.cancelNotification(ALARM_NOTIFICATION_ID);
  };
}
