import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { buildAnchorNotification } from './anchorNotifications';
import { selectIsWatchArmed } from './anchorSelectors';
import { raiseInterruptionAlarm } from './anchorSlice';
import { setFault } from './liveAnchorSlice';
import { reportOutcome } from './reportOutcome';

/** Keeps a watch or a check running with the screen off, until the returned function is called. */
export function startBackgroundExecution(
  store: AppStore,
  { alarm, lifecycle, locationTracker, watchRuntime }: Services,
): () => void {
  let isStartDue = true;

  function startServiceIfAllowed(): void {
    const { status } = locationTracker.getSnapshot();
    const isReceiverRunning = status === 'searching' || status === 'tracking';
    if (!isStartDue || !isReceiverRunning || !lifecycle.isInForeground()) return;
    isStartDue = false;
    const kind = selectIsWatchArmed(store.getState()) ? 'service' : 'checkService';
    const notification = buildAnchorNotification(store.getState(), kind);
    store.dispatch(reportOutcome('service', watchRuntime.startService(notification)));
  }

  function restartService(): void {
    isStartDue = true;
    startServiceIfAllowed();
  }

  /** Only the foreground can restart the service, so in the background the user must be woken. */
  function handleServiceEnd(): void {
    store.dispatch(setFault({ fault: 'service', isPresent: true }));
    if (lifecycle.isInForeground()) restartService();
    else store.dispatch(raiseInterruptionAlarm());
  }

  const unsubscribe = locationTracker.subscribe({ onChange: startServiceIfAllowed });
  // This retries a failed start, and shows the notification once it has been permitted.
  const removeForegroundListener = lifecycle.addForegroundListener(restartService);
  const removeEndListener = watchRuntime.addServiceEndListener(handleServiceEnd);
  alarm.setArmed(true);
  startServiceIfAllowed();

  return () => {
    unsubscribe();
    removeForegroundListener();
    removeEndListener();
    alarm.setArmed(false);
    watchRuntime.stopService();
    store.dispatch(setFault({ fault: 'service', isPresent: false }));
  };
}
