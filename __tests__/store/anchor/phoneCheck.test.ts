import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { armWatch, silenceAlarm } from '../../../src/store/anchor/anchorSlice';
import { setCheckStage } from '../../../src/store/anchor/liveAnchorSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { ANCHOR_CIRCLE, holdPosition, restartStore, suspendProcess } from '../../support/anchor';
import { createTestServices } from '../../support/createTestServices';
import '../../support/setupFakeClock';

async function startLockedCheck() {
  const services = createTestServices();
  const store = await openAppStore(services);
  store.dispatch(setCheckStage('started'));
  await holdPosition(services, 0, 5 * SECOND_MS);
  services.lifecycle.setInForeground(false);
  return { services, store, getReport: () => store.getState().anchor.checkReport };
}

test('it sounds after exactly 2 locked minutes, and counts only their fixes', async () => {
  const { services, getReport } = await startLockedCheck();
  await holdPosition(services, 0, 119 * SECOND_MS);
  expect(services.alarm.state.isSounding).toBe(false);
  await holdPosition(services, 0, SECOND_MS);
  expect(services.alarm.state.isSounding).toBe(true);
  expect(getReport()).toMatchObject({
    fixes: { usableCount: 120, longestGapMs: 1000 },
    problems: [],
  });
});

test('its service runs until the alarm is silenced', async () => {
  const { services, store } = await startLockedCheck();
  await holdPosition(services, 0, 2 * MINUTE_MS);
  expect(services.watchRuntime.state.serviceNotification.title).toBe('Checking this phone');
  store.dispatch(silenceAlarm());
  expect(services.watchRuntime.state).toMatchObject({ serviceNotification: null, watchdog: null });
  expect(services.alarm.state).toMatchObject({ isArmed: false, isSounding: false });
  expect(services.location.isWatching()).toBe(false);
});

test('fixes that stop give a gap up to the end of the check', async () => {
  const { services, getReport } = await startLockedCheck();
  await holdPosition(services, 0, 31 * SECOND_MS);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getReport()).toMatchObject({ fixes: { longestGapMs: 90_000 }, problems: ['fixGap'] });
});

test.each([
  ['service', ({ watchRuntime }) => watchRuntime.endService(), 5],
  ['sound', ({ alarm }) => (alarm.state.isSoundLoadable = false), 5],
  ['weakFixes', () => {}, 80],
])('it reports the problem "%s"', async (expectedProblem, applyCondition, accuracyM) => {
  const { services, getReport } = await startLockedCheck();
  applyCondition(services);
  await holdPosition(services, 0, 125 * SECOND_MS, { accuracyM });
  expect(getReport().problems).toEqual([expectedProblem]);
});

test('an app that got no tick until it was opened was suspended', async () => {
  const { services, getReport } = await startLockedCheck();
  suspendProcess(services, 3 * MINUTE_MS);
  services.lifecycle.setInForeground(true);
  expect(getReport().problems).toEqual(['suspended']);
});

test('a clock that is set forward does not fail the check', async () => {
  const { services, getReport } = await startLockedCheck();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await holdPosition(services, 0, 2 * MINUTE_MS);
  expect(getReport().problems).toEqual([]);
});

test('a killed app leaves a notification, and reports the kill when it is opened', async () => {
  const killedApp = await startLockedCheck();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(killedApp.services.watchRuntime.state.watchdog.title).toBe('This phone failed the check');
  const { services, store } = await restartStore(killedApp.services);
  expect(store.getState().anchor.checkReport.problems).toEqual(['killed']);
  expect(services.watchRuntime.state.watchdog).toBeNull();
});

test('unlocking early gives no report, no alarm and no notification', async () => {
  const { services, getReport } = await startLockedCheck();
  await holdPosition(services, 0, MINUTE_MS);
  services.lifecycle.setInForeground(true);
  await holdPosition(services, 0, 3 * MINUTE_MS);
  expect(getReport()).toBeNull();
  expect(services.alarm.state.isSounding).toBe(false);
  expect(services.watchRuntime.state.watchdog).toBeNull();
});

test('a watch that is armed during a check has its own service and watchdog', async () => {
  const { services, store } = await startLockedCheck();
  services.lifecycle.setInForeground(true);
  store.dispatch(armWatch(ANCHOR_CIRCLE));
  await jest.advanceTimersByTimeAsync(0);
  expect(services.watchRuntime.state).toMatchObject({
    serviceNotification: { title: 'Anchor watch is armed' },
    watchdog: { title: 'Anchor watch has stopped' },
  });
});
