import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { ALARM_NOTIFICATION_ID } from '../../../src/store/anchor/anchorNotifications';
import { saveMembership } from '../../../src/store/challenge/savedChallengeSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import {
  launchArmedApp,
  offsetAnchor,
  openAnchorWatch,
  receiveFixes,
  typeText,
} from '../../support/anchorScreen';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
} from '../../support/app';
import { createTestServices } from '../../support/createTestServices';
import { openTabFromRail } from '../../support/rail';
import { LANDSCAPE_TABLET, setWindow } from '../../support/window';

test('a vessel just outside a radius of 50 m is not shown at 50 m', async () => {
  await receiveFixes(await launchArmedApp(), 50.3);
  expect(screen.getAllByLabelText('Distance to anchor: 50.3 m')[0]).toBeOnTheScreen();
});

test('at 200% text, the bearing of the anchor is shown at twice its size', async () => {
  const getLargestFontSize = () =>
    Math.max(
      ...screen
        .getAllByText(/^Anchor bears/, { includeHiddenElements: true })
        .map(element => StyleSheet.flatten(element.props.style).fontSize),
    );
  const app = await launchArmedApp();
  await receiveFixes(app, 20);
  const expectedFontSize = 2 * getLargestFontSize();
  await act(async () => app.store.dispatch(updatePreferences({ textScale: 2 })));
  expect(getLargestFontSize()).toBe(expectedFontSize);
});

test.each([
  ['an upright tablet, which has a sheet', { width: 820, height: 1180 }, 1],
  ['a tablet in landscape, which has a side panel', LANDSCAPE_TABLET, 0],
])(
  'the header offers "Adjust the circle" only with a sheet: %s',
  async (_name, size, expectedCount) => {
    await launchArmedApp();
    setWindow(size);
    expect(screen.queryAllByRole('button', { name: 'Adjust the circle' })).toHaveLength(
      expectedCount,
    );
  },
);

test('the alarm can be silenced after a render error in its plot', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await launchArmedApp();
  await pressButton('Back');
  await receiveFixes(app, 80, { fixCount: 3 });
  const { trustedAnchorFix } = app.store;
  await act(async () => trustedAnchorFix.set({ ...trustedAnchorFix.get(), lat: NaN }));
  expect(screen.queryByText('Last good fix')).toBeNull();
  await pressButton('Silence alarm');
  expect(app.services.alarm.state.isSounding).toBe(false);
});

describe('an armed watch', () => {
  test('shows "Weak GPS" and ignores weak fixes outside', async () => {
    const app = await launchArmedApp();
    await receiveFixes(app, 200, { fixCount: 5, accuracyM: 51 });
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(app.services.alarm.state.isSounding).toBe(false);
  });

  test('shows the age of a fix from its sixth second', async () => {
    await receiveFixes(await launchArmedApp(), 20);
    await advanceTime(6 * SECOND_MS);
    expect(screen.getByText(/^Last fix [56] s ago/)).toBeOnTheScreen();
  });

  test('shows "Position lost" after a minute without a fix', async () => {
    await launchArmedApp();
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole('heading', { name: 'Position lost' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Anchor bears: —')).toBeOnTheScreen();
  });

  test('offers the remedy when the location permission is revoked', async () => {
    const { services } = await launchArmedApp();
    await act(async () => services.location.setPermission('blocked'));
    await pressButton(/The watch has no location/);
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('alarms over a sheet on another tab, and stays armed when silenced', async () => {
    const app = await launchArmedApp();
    await openTabFromRail('Settings');
    await pressButton(/Speed/);
    await receiveFixes(app, 80, { fixCount: 3 });
    await pressButton('Silence alarm');
    expect(screen.queryByText('Anchor dragging')).toBeNull();
    expect(app.store.getState().anchor.watch.state).toBe('armed');
  });

  test('alarms over a crashed screen', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const notifications = createFakeNotifications();
    const app = await launchArmedApp({ notifications });
    await openTabFromRail('Study');
    notifications.checkPermission = () => {
      throw new Error('Effect failure');
    };
    await openTab('Tools, anchor watch armed');
    expect(screen.queryByRole('tab', { name: 'Study' })).toBeNull();
    await receiveFixes(app, 80, { fixCount: 3 });
    expect(screen.getByRole('button', { name: 'Silence alarm' })).toBeOnTheScreen();
  });

  test('keeps its radius until the slider is released', async () => {
    const app = await launchArmedApp();
    const slider = screen.UNSAFE_getByType(NativeSlider);
    fireEvent(slider, 'valueChange', 0);
    await advanceTime(10 * SECOND_MS);
    await receiveFixes(app, 40, { fixCount: 3 });
    expect(app.services.alarm.state.isSounding).toBe(false);
    fireEvent(slider, 'slidingComplete', 8);
    expect(app.store.getState().anchor.watch.radiusM).toBe(60);
  });

  test('takes a corrected anchor position, and alarms from it', async () => {
    const app = await launchArmedApp();
    await offsetAnchor('270', '30');
    expect(screen.getByLabelText('Distance to anchor: 30 m')).toBeOnTheScreen();
    await receiveFixes(app, 30, { fixCount: 3 });
    expect(app.services.alarm.state.isSounding).toBe(true);
  });

  test('takes the coordinates of the anchor', async () => {
    const { store } = await launchArmedApp();
    await pressButton('Move the anchor');
    await pressRadio('Coordinates');
    typeText('Latitude and longitude', '25.3502 N 55.1 E');
    await pressButton('Set anchor there');
    expect(store.getState().anchor.watch).toMatchObject({ lat: 25.3502, lon: 55.1 });
  });

  test('refuses an anchor position that leaves the vessel outside', async () => {
    const { store } = await launchArmedApp();
    const { watch } = store.getState().anchor;
    await offsetAnchor('270', '300');
    expect(screen.getByText(/Choose a radius larger/)).toBeOnTheScreen();
    expect(store.getState().anchor.watch).toBe(watch);
  });

  test('says that a jump may be spoofing, and shows the last good distance', async () => {
    const app = await launchArmedApp();
    await receiveFixes(app, 20);
    await receiveFixes(app, 55_560, { fixCount: 3 });
    expect(screen.getByRole('heading', { name: 'Position jumped' })).toBeOnTheScreen();
    expect(screen.getByText(/and may be spoofed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 20 m')).toBeOnTheScreen();
  });

  test('disarms after a tap only with a confirmation', async () => {
    const { services } = await launchArmedApp();
    await pressButton('Hold to disarm');
    expect(services.alarm.state.isArmed).toBe(true);
    await pressButton('Yes, disarm');
    expect(services.alarm.state.isArmed).toBe(false);
  });
});

describe('warnings', () => {
  test.each([
    ['Alarm volume is only 20%', 'alarm', { volume: 0.2 }],
    ['The alarm sound cannot play', 'alarm', { isSoundLoadable: false }],
    ['The watch cannot run in the background', 'watchRuntime', { canStartService: false }],
    ['Notifications are off', 'notifications', { permission: 'blocked' }],
    ...Object.entries({
      batteryOptimization: 'Battery optimisation may stop the watch',
      batterySaver: 'Battery Saver stops GPS when locked',
      backgroundRestriction: 'Locking the phone will stop the watch',
      doNotDisturb: 'Do Not Disturb mutes the alarm',
    }).map(([name, text]) => [text, 'watchRuntime', { restrictions: { [name]: true } }]),
  ])('shows "%s"', async (expectedText, serviceName, changes) => {
    const { services } = await openAnchorWatch();
    expect(screen.queryByText(expectedText)).toBeNull();
    Object.assign(services[serviceName].state, changes);
    await pressButton('Arm watch');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('evidence of spoofing is a warning, although the position stays inside', async () => {
    const app = await openAnchorWatch();
    await receiveFixes(app, 55_560);
    await pressButton('Arm watch');
    expect(screen.getByText('Holding')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /spoof/i })).toBeOnTheScreen();
  });

  test('several share one strip, which opens them all', async () => {
    const { services } = await launchArmedApp();
    expect(screen.getByText('Ready to wake you')).toBeOnTheScreen();
    services.alarm.state.volume = 0.2;
    services.watchRuntime.state.restrictions = { doNotDisturb: true, batterySaver: true };
    await advanceTime(SECOND_MS);
    expect(screen.queryByText('Do Not Disturb mutes the alarm')).toBeNull();
    expect(screen.getByText('+2')).toBeOnTheScreen();
    await pressButton('Alarm volume is only 20%');
    expect(screen.getByRole('button', { name: 'Open Do Not Disturb' })).toBeOnTheScreen();
  });

  test('a check is offered first, and a failed one says what to change', async () => {
    const { services } = await openAnchorWatch();
    await pressButton(/before your first watch/);
    await pressButton('Start the check');
    await act(async () => services.lifecycle.setInForeground(false));
    await advanceTime(121 * SECOND_MS);
    await act(async () => services.lifecycle.setInForeground(true));
    await pressButton('Silence alarm');
    expect(screen.getByLabelText('Fixes while locked: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest gap: 2 min')).toBeOnTheScreen();
    expect(screen.getByText(/turn off any power-saving mode/)).toBeOnTheScreen();
    expect(screen.getByText('This phone failed its last check')).toBeOnTheScreen();
  });

  test('arming explains notifications before the system asks', async () => {
    const notifications = createFakeNotifications({ permission: 'denied' });
    await launchArmedApp({ notifications });
    expect(notifications.state.permission).toBe('denied');
    await pressButton('Continue');
    await advanceTime(SECOND_MS);
    expect(notifications.state.permission).toBe('granted');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('opening the app', () => {
  test.each([
    [HOUR_MS + 12 * MINUTE_MS, 'Unmonitored for 1 h 12 min'],
    [-HOUR_MS, 'Unmonitored for an unknown time'],
  ])('%d ms after it was killed shows "%s"', async (clockChangeMs, expectedText) => {
    const app = await launchArmedApp();
    jest.setSystemTime(Date.now() + clockChangeMs);
    await restartApp(app);
    await advanceTime(0);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Group challenge', launchApp],
    ['Anchor watch', launchArmedApp],
  ])('during a challenge shows "%s"', async (expectedTitle, startApp) => {
    const app = await startApp();
    const membership = {
      playerId: 'p',
      code: 'ABCDEF',
      serverId: 's',
      nick: 'Noor',
      enteredAtMs: Date.now(),
      recordedQuestionIds: [],
    };
    await act(async () => app.store.dispatch(saveMembership(membership)));
    await restartApp(app);
    await advanceTime(0);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('from a notification shows its route', async () => {
    const app = await launchArmedApp();
    await pressButton('Back');
    await openTab('Study');
    await receiveFixes(app, 80, { fixCount: 3 });
    await act(() => app.services.notifications.pressNotification(ALARM_NOTIFICATION_ID));
    await pressButton('Silence alarm');
    expect(screen.getByText('Outside the circle')).toBeOnTheScreen();
  });

  test('from a notification on a cold start shows its route above the Tools home', async () => {
    const services = createTestServices();
    const storePromise = openAppStore(services);
    (await storePromise).dispatch(updatePreferences({ hasSeenWelcome: true }));
    await services.notifications.showNotification({ id: 'sample', routeName: 'AnchorWatch' });
    await services.notifications.pressNotification('sample');
    await renderApp(services, storePromise);
    await advanceTime(SECOND_MS);
    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });
});
