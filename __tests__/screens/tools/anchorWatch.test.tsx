import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { ALARM_NOTIFICATION_ID } from '../../../src/store/anchor/anchorNotifications';
import { saveMembership } from '../../../src/store/challenge/savedChallengeSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchArmedApp, openAnchorWatch, receiveFixes } from '../../support/anchorScreen';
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

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function offsetAnchor(headingText, distanceText) {
  await pressButton(/Anchor position/);
  typeText('Ship’s heading (true)', headingText);
  typeText('Distance to anchor', distanceText);
  await pressButton('Set anchor there');
}

test('a vessel just outside a radius of 50 m is not shown at 50 m', async () => {
  await receiveFixes(await launchArmedApp(), 50.3);
  expect(screen.getAllByLabelText('Distance to anchor: 50.3 m')[0]).toBeOnTheScreen();
});

test.each([
  [50, /^Last fix .* ±164 ft$/],
  [50.001, 'Accuracy is ±165 ft. Fixes worse than 164 ft are ignored.'],
])(
  'an accuracy of %d m is shown in feet on its side of the limit',
  async (accuracyM, expectedText) => {
    const app = await openAnchorWatch();
    await act(async () => app.store.dispatch(updatePreferences({ units: { depth: 'ft' } })));
    await receiveFixes(app, 0, { accuracyM });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('setting up', () => {
  test('is disabled without the location permission', async () => {
    await openAnchorWatch({ location: createFakeLocation('blocked') });
    expect(screen.getByText(/disabled without GPS/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('does not set the anchor at a weak fix', async () => {
    await receiveFixes(await openAnchorWatch(), 0, { accuracyM: 120 });
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('a ship offsets the anchor and derives the radius from her cable', async () => {
    const { store } = await openAnchorWatch();
    await offsetAnchor('٠٤٥', '180');
    await pressButton(/Radius from cable/);
    typeText('Cable paid out', '6');
    typeText('Bridge to bow', '180');
    await pressButton('Use this radius');
    await pressButton('Arm watch');
    // 6 × 27.432 m + 180 m + 15 m
    expect(store.getState().anchor.watch.radiusM).toBe(360);
    expect(screen.getByLabelText('Distance to anchor: 180 m')).toBeOnTheScreen();
    expect(screen.getByText('Anchor 045°')).toBeOnTheScreen();
  });

  test.each(['ft', 'fathom'])('takes and shows feet if the depth unit is %s', async depth => {
    const { store } = await openAnchorWatch();
    await act(async () =>
      store.dispatch(updatePreferences({ units: { ...DEFAULT_UNITS, depth } })),
    );
    await offsetAnchor('45', '100');
    await pressButton(/Radius from cable/);
    await pressRadio('Feet');
    typeText('Cable paid out', '200');
    typeText('Bridge to bow', '30');
    await pressButton('Use this radius');
    await pressButton('Arm watch');
    // 230 × 0.3048 m + 15 m
    expect(store.getState().anchor.watch.radiusM).toBe(86);
    expect(screen.getByLabelText(/^Alarm circle of 282 ft/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance to anchor: 100 ft')).toBeOnTheScreen();
    expect(screen.getByText(/±17 ft$/)).toBeOnTheScreen();
  });

  test('refuses a circle that does not contain the vessel', async () => {
    await openAnchorWatch();
    await offsetAnchor('45', '180');
    expect(screen.getByText(/Choose a radius larger/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('an invalid heading keeps the sheet open with its error', async () => {
    await openAnchorWatch();
    await offsetAnchor('400', '180');
    expect(screen.getByText(/0.*360/)).toBeOnTheScreen();
  });

  test('"Test alarm" plays the real alarm until it is silenced', async () => {
    const { services } = await openAnchorWatch();
    await pressButton('Test alarm');
    expect(services.alarm.state.isSounding).toBe(true);
    await pressButton('Silence alarm');
    expect(services.alarm.state.isSounding).toBe(false);
  });
});

describe('an armed watch', () => {
  test('shows "Weak GPS" and ignores weak fixes outside', async () => {
    const app = await launchArmedApp();
    await receiveFixes(app, 200, { fixCount: 5, accuracyM: 51 });
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(app.services.alarm.state.isSounding).toBe(false);
  });

  test('shows "Position lost" after a minute without a fix', async () => {
    await launchArmedApp();
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole('heading', { name: 'Position lost' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing to anchor: —')).toBeOnTheScreen();
  });

  test('offers the remedy when the location permission is revoked', async () => {
    const { services } = await launchArmedApp();
    await act(async () => services.location.setPermission('blocked'));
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

  test('applies a slider value that is set without a drag', async () => {
    const { store } = await launchArmedApp();
    fireEvent(screen.getByLabelText('Alarm radius'), 'valueChange', 0);
    await advanceTime(2 * SECOND_MS);
    expect(store.getState().anchor.watch.radiusM).toBe(15);
  });

  test('disarms only after a confirmation', async () => {
    const { services } = await launchArmedApp();
    await pressButton('Disarm');
    expect(services.alarm.state.isArmed).toBe(true);
    await pressButton('Yes, disarm');
    expect(services.alarm.state.isArmed).toBe(false);
  });
});

describe('warnings', () => {
  test.each([
    ['Alarm volume is only 20%', 'alarm', { volume: 0.2 }],
    ['The alarm sound cannot play', 'alarm', { isSoundLoadable: false }],
    ['The watch cannot run in the background', 'notifications', { canStartService: false }],
    ['Notifications are off', 'notifications', { permission: 'blocked' }],
    ['Battery saving may stop the watch', 'notifications', { isBatteryOptimized: true }],
  ])('shows "%s"', async (expectedText, serviceName, changes) => {
    const { services } = await openAnchorWatch();
    expect(screen.queryByText(expectedText)).toBeNull();
    Object.assign(services[serviceName].state, changes);
    await pressButton('Arm watch');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
    expect(screen.getByText('Not armed')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });
});
