import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createFakeSatellites } from '../../../dev/standIns/fakeSatellites';
import { SECOND_MS } from '../../../src/domain/time';
import { advanceTime, launchApp, openTab, pressButton, restartApp } from '../../support/app';
import { createFeedServices } from '../../support/feeds';
import { openTabFromRail } from '../../support/rail';

// Only a screen reader has an element for each signal bar.
beforeEach(() => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
});

async function openScan({ services }) {
  await openTab('Tools');
  await pressButton(/GNSS scan/);
  act(() => services.location.emitFix());
  await advanceTime(SECOND_MS);
  return services;
}

function createIphoneServices(isConnected) {
  const feedServices = createFeedServices();
  feedServices.network.setConnected(isConnected);
  return { ...feedServices, satellites: createFakeSatellites('unsupported') };
}

test('a dual-frequency receiver has one count and one signal bar for each satellite', async () => {
  await openScan(await launchApp());
  expect(screen.getByLabelText('In view: 29')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/dB-Hz/)).toHaveLength(29);
});

test('satellites are removed when the receiver stops reporting', async () => {
  const { satellites } = await openScan(await launchApp());
  satellites.setMode('starting');
  await advanceTime(10 * SECOND_MS);
  expect(screen.getByLabelText('In view: —')).toBeOnTheScreen();
});

test('the receiver watch stops when the screen loses focus', async () => {
  const { satellites } = await openScan(await launchApp());
  await openTabFromRail('Settings');
  expect(satellites.isWatching()).toBe(false);
});

test('the receiver is not watched without location permission', async () => {
  const app = await launchApp({ location: createFakeLocation('blocked') });
  expect((await openScan(app)).satellites.isWatching()).toBe(false);
});

test('a phone without a satellite API shows a prediction and no signal bars', async () => {
  await openScan(await launchApp(createIphoneServices(true)));
  expect(screen.getByText('Predicted, not received')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/dB-Hz/)).toEqual([]);
});

test('cached elements give a prediction offline after a restart', async () => {
  const app = await launchApp(createIphoneServices(true));
  await openScan(app);
  await openScan(await restartApp(app, createIphoneServices(false)));
  expect(screen.getByLabelText(/^Predicted in view: \d\d$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Saved copy/)).toBeOnTheScreen();
});

test('without elements, the screen gives the reason and the accuracy of the fix', async () => {
  await openScan(await launchApp(createIphoneServices(false)));
  expect(screen.getByText(/Could not load satellite orbits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±5 m')).toBeOnTheScreen();
});

test('an impossible jump shows "Possible spoofing" here and then on the radar', async () => {
  const { location } = await openScan(await launchApp());
  act(() => location.emitFix({ lat: 25.85 }));
  expect(screen.getByText('Possible spoofing')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/GPS radar/);
  expect(screen.getByText('Possible spoofing')).toBeOnTheScreen();
});
