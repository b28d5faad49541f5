import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { buildAnchorNotification } from './anchorNotifications';
import { reportOutcome } from './reportOutcome';

/** Keeps the app running with the screen off, until the returned function is called. */
export function startBackgroundExecution(
  store: AppStore,
  { alarm, lifecycle, locationTracker, notifications }: Services,
): () => void {
  let isStartDue = true;

  function startServiceIfAllowed(): void {
    const { status } = locationTracker.getSnapshot();
    const isReceiverRunning = status === 'searching' || status === 'tracking';
    if (!isStartDue || !isReceiverRunning || !lifecycle.isInForeground()) return;
    isStartDue = false;
    const notification = buildAnchorNotification(store.getState(), 'service');
    store.dispatch(reportOutcome('service', notifications.startForegroundService(notification)));
  }

  const unsubscribe = locationTracker.subscribe({ onChange: startServiceIfAllowed });
  // This retries a failed start, and shows the notification once it has been permitted.
  const removeForegroundListener = lifecycle.addForegroundListener(() => {
    isStartDue = true;
    startServiceIfAllowed();
  });
  alarm.setArmed(true);
  startServiceIfAllowed();

  return () => {
    unsubscribe();
    removeForegroundListener();
    alarm.setArmed(false);
    void notifications.stopForegroundService();
  };
}
