import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import {
  ALARM_NOTIFICATION_ID,
  STOPPED_NOTIFICATION_ID,
} from '../../../src/store/anchor/anchorNotifications';
import { selectAlarmKind } from '../../../src/store/anchor/anchorSelectors';
import { disarmWatch, setWatchRadius, silenceAlarm } from '../../../src/store/anchor/anchorSlice';
import { startAlarmTest } from '../../../src/store/anchor/liveAnchorSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { resetProgress } from '../../../src/store/rootReducer';
import { emitFixes, openArmedStore } from '../../support/anchor';
import { createTestLifecycle } from '../../support/createTestLifecycle';
import { createTestServices } from '../../support/createTestServices';
import '../../support/setupFakeClock';

async function dragAnchor(services) {
  emitFixes(services, 80, { fixCount: 3 });
  await jest.advanceTimersByTimeAsync(0);
}

async function holdPosition(services, distanceM, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    emitFixes(services, distanceM);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
}

/** Kills the app and starts it 10 minutes later. Storage and notifications are carried over. */
async function restartStore({ storage, notifications }, serviceOverrides = {}) {
  const restartMs = Date.now() + 10 * MINUTE_MS;
  jest.clearAllTimers();
  jest.setSystemTime(restartMs);
  const services = createTestServices({
    storage,
    notifications: createFakeNotifications({ ...notifications.state, serviceNotification: null }),
    ...serviceOverrides,
  });
  const store = await openAppStore(services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, store };
}

describe('dragging', () => {
  test('sounds from the fix callback in the background, without a timer or React', async () => {
    const { services } = await openArmedStore();
    services.lifecycle.setInForeground(false);
    emitFixes(services, 80, { fixCount: 3 });
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('sounds again 2 minutes after it is silenced', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    store.dispatch(silenceAlarm());
    await holdPosition(services, 80, 119 * SECOND_MS);
    expect(services.alarm.state.isSounding).toBe(false);
    await holdPosition(services, 80, SECOND_MS);
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('uses a radius that was changed while armed', async () => {
    const { services, store } = await openArmedStore();
    store.dispatch(setWatchRadius(30));
    emitFixes(services, 40, { fixCount: 3 });
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('takes over from a running test', async () => {
    const { services, store } = await openArmedStore();
    store.dispatch(startAlarmTest());
    await dragAnchor(services);
    expect(selectAlarmKind(store.getState())).toBe('dragging');
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('still sounds after "Reset progress"', async () => {
    const { services, store } = await openArmedStore();
    store.dispatch(resetProgress());
    await dragAnchor(services);
    expect(services.alarm.state.isSounding).toBe(true);
  });
});

describe('a lost position', () => {
  test.each([
    ['no fix ever arrives', () => {}],
    ['the permission is revoked', ({ location }) => location.setPermission('blocked')],
    ['location is switched off', ({ location }) => location.setSwitchedOn(false)],
    ['the clock is set back', () => jest.setSystemTime(Date.now() - HOUR_MS)],
    ['the clock is set forward', () => jest.setSystemTime(Date.now() + HOUR_MS)],
  ])('sounds after 60 s when %s', async (_name, applyCondition) => {
    const { services, store } = await openArmedStore();
    applyCondition(services);
    await jest.advanceTimersByTimeAsync(59 * SECOND_MS);
    expect(services.alarm.state.isSounding).toBe(false);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(services.alarm.state.isSounding).toBe(true);
    expect(selectAlarmKind(store.getState())).toBe('positionLost');
  });
});

describe('the alarm output', () => {
  test('restarts an interrupted sound within a second', async () => {
    const { services } = await openArmedStore();
    await dragAnchor(services);
    services.alarm.state.isSounding = false;
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('notifies and reports the fault when the sound fails to load', async () => {
    const { services, store } = await openArmedStore();
    services.alarm.state.isSoundLoadable = false;
    await dragAnchor(services);
    expect(services.notifications.state.shown.has(ALARM_NOTIFICATION_ID)).toBe(true);
    expect(store.getState().liveAnchor.faults.sound).toBe(true);
  });

  test('sounds when the service and every notification fail', async () => {
    const notifications = createFakeNotifications({ canStartService: false });
    jest.spyOn(notifications, 'showNotification').mockRejectedValue(new Error('Rejected'));
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('Rejected'));
    const { services, store } = await openArmedStore({ notifications });
    await dragAnchor(services);
    expect(services.alarm.state.isSounding).toBe(true);
    expect(store.getState().liveAnchor.faults).toMatchObject({ service: true, notification: true });
  });

  test('shows a removed notification again, in the current language', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    await services.notifications.dismissNotification(ALARM_NOTIFICATION_ID);
    store.dispatch(updatePreferences({ language: 'ar' }));
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(services.notifications.state.shown.get(ALARM_NOTIFICATION_ID).title).toBe(
      'انجرار المخطاف',
    );
  });

  test('is silenced by the action of its notification, and the watch stays armed', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    await services.notifications.pressNotification(ALARM_NOTIFICATION_ID, 'action');
    expect(services.alarm.state).toMatchObject({ isSounding: false, isVibrating: false });
    expect(services.notifications.state.shown.size).toBe(0);
    expect(store.getState().anchor.watch.state).toBe('armed');
  });
});

describe('a running watch', () => {
  test('keeps the "stopped" notification at least a minute ahead', async () => {
    const { services } = await openArmedStore();
    await holdPosition(services, 20, 5 * MINUTE_MS - SECOND_MS);
    const { timeMs } = services.notifications.state.pending.get(STOPPED_NOTIFICATION_ID);
    expect(timeMs - Date.now()).toBe(MINUTE_MS + SECOND_MS);
  });

  test('writes twice a minute, not on each fix', async () => {
    const { services } = await openArmedStore();
    const setMany = jest.spyOn(services.storage, 'setMany');
    await holdPosition(services, 20, MINUTE_MS);
    expect(setMany).toHaveBeenCalledTimes(2);
  });

  test('reports a suspension of the process as unmonitored', async () => {
    const { store } = await openArmedStore();
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + HOUR_MS);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    nowSpy.mockRestore();
    expect(store.getState().liveAnchor.gap).not.toBeNull();
  });

  test('retries a failed service on the next return to the foreground', async () => {
    const notifications = createFakeNotifications({ canStartService: false });
    const { services } = await openArmedStore({ notifications });
    notifications.state.canStartService = true;
    services.lifecycle.setInForeground(true);
    expect(notifications.state.serviceNotification).not.toBeNull();
  });

  test('releases everything when it is disarmed', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    store.dispatch(disarmWatch());
    await jest.advanceTimersByTimeAsync(0);
    expect(services.alarm.state).toMatchObject({ isArmed: false, isSounding: false });
    expect(services.location.isWatching()).toBe(false);
    expect(services.notifications.state.serviceNotification).toBeNull();
    expect(await services.notifications.listPendingIds()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('after the app is killed', () => {
  test('the watch and its service resume', async () => {
    const { services } = await restartStore((await openArmedStore()).services);
    await dragAnchor(services);
    expect(services.notifications.state.serviceNotification).not.toBeNull();
    expect(services.alarm.state).toMatchObject({ isArmed: true, isSounding: true });
  });

  test('an alarm that was not silenced sounds again without a fix', async () => {
    const killedApp = await openArmedStore();
    await dragAnchor(killedApp.services);
    const { services } = await restartStore(killedApp.services);
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('a revoked permission starts no service, and sounds after 60 s', async () => {
    const location = createFakeLocation('denied');
    const { services } = await restartStore((await openArmedStore()).services, { location });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(services.notifications.state.serviceNotification).toBeNull();
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('a background launch keeps the "stopped" notification and starts no service', async () => {
    const lifecycle = createTestLifecycle(false);
    const { services } = await restartStore((await openArmedStore()).services, { lifecycle });
    await services.notifications.deliverNotification(STOPPED_NOTIFICATION_ID);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect([...services.notifications.state.shown.keys()]).toEqual([STOPPED_NOTIFICATION_ID]);
    expect(services.notifications.state.serviceNotification).toBeNull();
  });

  test('the unmonitored time lasts until the app is in the foreground', async () => {
    const lifecycle = createTestLifecycle(false);
    const { store } = await restartStore((await openArmedStore()).services, { lifecycle });
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    lifecycle.setInForeground(true);
    const { startMs, endMs } = store.getState().liveAnchor.gap;
    expect(endMs - startMs).toBe(15 * MINUTE_MS);
  });
});
