import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { createFakeWatchRuntime } from '../../../dev/standIns/fakeWatchRuntime';
import { computeDistanceM } from '../../../src/domain/geodesy/greatCircle';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { ALARM_NOTIFICATION_ID } from '../../../src/store/anchor/anchorNotifications';
import { selectAlarmKind } from '../../../src/store/anchor/anchorSelectors';
import { disarmWatch, setWatchRadius, silenceAlarm } from '../../../src/store/anchor/anchorSlice';
import { startAlarmTest } from '../../../src/store/anchor/liveAnchorSlice';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { resetProgress } from '../../../src/store/rootReducer';
import {
  ANCHOR_CIRCLE,
  dragAnchor,
  emitFixes,
  holdPosition,
  openArmedStore,
  suspendProcess,
} from '../../support/anchor';
import '../../support/setupFakeClock';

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

  test('after a silenced drag is the only alarm, every 2 minutes', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    const alarms = [];
    for (let elapsedS = 1; elapsedS <= 420; elapsedS++) {
      store.dispatch(silenceAlarm());
      await jest.advanceTimersByTimeAsync(SECOND_MS);
      const kind = selectAlarmKind(store.getState());
      if (kind) alarms.push([elapsedS, kind]);
    }
    expect(alarms).toEqual([60, 180, 300, 420].map(elapsedS => [elapsedS, 'positionLost']));
  });
});

describe('a jump', () => {
  test.each([
    ['to 0, 0', { lat: 0, lon: 0 }],
    ['of 30 NM', { lat: 25.85, lon: 55.1 }],
  ])('%s sounds as a jump, and stays off the track', async (_name, position) => {
    const { services, store } = await openArmedStore();
    await holdPosition(services, 20, 10 * SECOND_MS);
    const { track } = store.getState().liveAnchor.swing;
    for (let index = 0; index < 3; index++) services.location.emitFix(position);
    expect(services.alarm.state.isSounding).toBe(true);
    expect(selectAlarmKind(store.getState())).toBe('positionJumped');
    expect(store.getState().liveAnchor.swing.track).toBe(track);
  });
});

describe('the trusted fix', () => {
  const getTrustedDistanceM = store =>
    computeDistanceM(ANCHOR_CIRCLE, store.trustedAnchorFix.get());

  test('follows a fix between two track points, which changes no state', async () => {
    const { services, store } = await openArmedStore();
    emitFixes(services, 20);
    const state = store.getState();
    emitFixes(services, 22);
    expect(getTrustedDistanceM(store)).toBeCloseTo(22);
    expect(store.getState()).toBe(state);
  });

  test.each([
    ['weak', 30, 80],
    ['jumped', 55_000, 5],
  ])('ignores a %s fix', async (_name, distanceM, accuracyM) => {
    const { services, store } = await openArmedStore();
    emitFixes(services, 20);
    emitFixes(services, distanceM, { accuracyM });
    expect(getTrustedDistanceM(store)).toBeCloseTo(20);
  });

  test('ends a jump, also between two track points', async () => {
    const { services, store } = await openArmedStore();
    for (const distanceM of [20, 55_000, 20]) emitFixes(services, distanceM);
    expect(store.getState().liveAnchor.swing.isJumped).toBe(false);
  });

  test('is erased by disarming', async () => {
    const { services, store } = await openArmedStore();
    emitFixes(services, 20);
    store.dispatch(disarmWatch());
    expect(store.trustedAnchorFix.get()).toBeNull();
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
    const notifications = createFakeNotifications();
    const watchRuntime = createFakeWatchRuntime({ canStartService: false });
    jest.spyOn(notifications, 'showNotification').mockRejectedValue(new Error('Rejected'));
    jest.spyOn(watchRuntime, 'scheduleWatchdog').mockRejectedValue(new Error('Rejected'));
    const { services, store } = await openArmedStore({ notifications, watchRuntime });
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
    const { timeMs } = services.watchRuntime.state.watchdog;
    expect(timeMs - Date.now()).toBe(MINUTE_MS + SECOND_MS);
  });

  test('writes twice a minute, not on each fix', async () => {
    const { services } = await openArmedStore();
    const setMany = jest.spyOn(services.storage, 'setMany');
    await holdPosition(services, 20, MINUTE_MS);
    expect(setMany.mock.calls.filter(([values]) => 'anchor' in values)).toHaveLength(2);
  });

  test('reports a suspension of the process as unmonitored', async () => {
    const { services, store } = await openArmedStore();
    suspendProcess(services, HOUR_MS);
    await holdPosition(services, 20, SECOND_MS);
    expect(store.getState().anchor.gap.durationMs).toBe(HOUR_MS + SECOND_MS);
  });

  test('keeps a drag as the cause when its service ends during the alarm', async () => {
    const { services, store } = await openArmedStore();
    services.lifecycle.setInForeground(false);
    await dragAnchor(services);
    services.watchRuntime.endService();
    expect(selectAlarmKind(store.getState())).toBe('dragging');
  });

  test('retries a failed service on the next return to the foreground', async () => {
    const watchRuntime = createFakeWatchRuntime({ canStartService: false });
    const { services } = await openArmedStore({ watchRuntime });
    watchRuntime.state.canStartService = true;
    services.lifecycle.setInForeground(true);
    expect(watchRuntime.state.serviceNotification).not.toBeNull();
  });

  test('restarts a service that ends in the foreground, without an alarm', async () => {
    const { services } = await openArmedStore();
    services.watchRuntime.endService();
    expect(services.watchRuntime.state.serviceNotification).not.toBeNull();
    expect(services.alarm.state.isSounding).toBe(false);
  });

  test('lets "stopped" ring if the phone is locked after its service failed to start', async () => {
    const watchRuntime = createFakeWatchRuntime({ canStartService: false });
    const { services } = await openArmedStore({ watchRuntime });
    services.lifecycle.setInForeground(false);
    await holdPosition(services, 20, 91 * SECOND_MS);
    expect(watchRuntime.state.watchdog.timeMs).toBeLessThan(Date.now());
  });

  test('releases everything when it is disarmed', async () => {
    const { services, store } = await openArmedStore();
    await dragAnchor(services);
    store.dispatch(disarmWatch());
    await jest.advanceTimersByTimeAsync(0);
    expect(services.alarm.state).toMatchObject({ isArmed: false, isSounding: false });
    expect(services.location.isWatching()).toBe(false);
    expect(services.watchRuntime.state.serviceNotification).toBeNull();
    expect(services.watchRuntime.state.watchdog).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
