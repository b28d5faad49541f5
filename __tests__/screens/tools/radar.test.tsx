import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
} from '../../support/app';
import { createFeedServices } from '../../support/feeds';
import { openTabFromRail } from '../../support/rail';

/** Three minutes ago the target was 2 NM north of the stand-in receiver, heading for it at 20 kn. */
function createReport(changes = {}) {
  const position = { lat: 25.35 + 2 / 60, lon: 55.1 };
  const motion = { sogKn: 20, cogDeg: 180, headingDeg: null };
  const ts = (Date.now() - 3 * MINUTE_MS) / SECOND_MS;
  return { mmsi: '470123000', name: 'EXAMPLE', ...position, ...motion, ts, ...changes };
}

function serveVessels(vessels, changes = {}) {
  const getSnapshot = tiles => ({ isReceiving: true, coveredTiles: tiles, vessels, ...changes });
  return createFeedServices({ vessels: { getSnapshot } });
}

async function emitFix({ location }, changes = {}) {
  act(() => location.emitFix(changes));
  await advanceTime(SECOND_MS);
}

async function openRadar(serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  await openTab('Tools');
  await pressButton(/GPS radar/);
  await emitFix(app.services);
  return app;
}

test('a target opens with her identity, advanced position, approach and report age', async () => {
  await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  const expectedLabels = [
    'MMSI: 470123000',
    'Bearing: 000°',
    /^Range: 0\.9\d NM$/,
    'CPA: 0.00 NM',
    'TCPA: 3 min',
    /^Report age: 3 min \d s$/,
  ];
  for (const label of expectedLabels) expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
});

test('a close approach is not shown at the CPA limit', async () => {
  const lon = 55.1 + 0.997 / 60 / Math.cos((25.35 * Math.PI) / 180);
  await openRadar(serveVessels([createReport({ lon })]));
  expect(screen.getByLabelText(/^CPA: 0\.99\d NM$/)).toBeOnTheScreen();
});

test('readings follow the units in Settings, and the range scale stays in NM', async () => {
  const { store } = await openRadar(serveVessels([createReport()]));
  const units = { ...DEFAULT_UNITS, distance: 'km', depth: 'ft' };
  await act(async () => store.dispatch(updatePreferences({ units })));
  expect(screen.getByLabelText('Range: 1.8 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±17 ft')).toBeOnTheScreen();
  expect(screen.getByText('North up · 6 NM · 1 target')).toBeOnTheScreen();
  await pressButton('Radar settings');
  expect(screen.getByRole('radio', { name: '1.85' })).toBeChecked();
});

test('a target links to the rules with their conditions', async () => {
  await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  expect(screen.getByText('In sight, both power-driven: Rule 15')).toBeOnTheScreen();
  await pressButton(/In restricted visibility, not in sight: Rule 19/);
  expect(screen.getByRole('heading', { name: 'Rule 19' })).toBeOnTheScreen();
});

test('a target without a speed shows no CPA', async () => {
  await openRadar(serveVessels([createReport({ sogKn: null })]));
  expect(screen.getByLabelText('CPA: —')).toBeOnTheScreen();
});

test('a target marked as own ship is no longer a close approach', async () => {
  await openRadar(serveVessels([createReport({ lat: 25.35 + 1.2 / 60 })]));
  await pressButton(/Close approach/);
  await pressElement(screen.getByRole('switch', { name: /This is my ship/ }));
  expect(screen.queryAllByText('Close approach')).toEqual([]);
});

test('a close approach stays listed beyond the selected range', async () => {
  await openRadar(serveVessels([createReport({ lat: 25.35 + 5 / 60 })]));
  await pressButton('Shorter range');
  expect(screen.getByText('North up · 3 NM · 0 targets')).toBeOnTheScreen();
  expect(screen.getByText('Close approach')).toBeOnTheScreen();
});

test('an open target that expires is reported as lost', async () => {
  const { services } = await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  jest.setSystemTime(Date.now() + 8 * MINUTE_MS);
  await emitFix(services);
  expect(screen.getByText('Target lost')).toBeOnTheScreen();
});

test('course-up takes effect once own ship has a course', async () => {
  const { services } = await openRadar(serveVessels([]));
  await pressRadio('Course up');
  expect(screen.getByText(/^North up · /)).toBeOnTheScreen();
  await emitFix(services, { sogKn: 12.4, cogDeg: 20 });
  expect(screen.getByText(/^Course up · /)).toBeOnTheScreen();
});

test('offline, own-ship data continues and the targets need a connection', async () => {
  const { services } = await openRadar(serveVessels([]));
  act(() => services.network.setConnected(false));
  await emitFix(services, { sogKn: 12.4, cogDeg: 20 });
  expect(screen.getByLabelText('SOG: 12.4 kn')).toBeOnTheScreen();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test.each([
  ['The vessel feed is silent', { isReceiving: false }, 'No data'],
  ['No AIS coverage here', { coveredTiles: [] }, 'No data'],
  ['No AIS reports within this range', {}, '0 targets'],
])('an empty scope is explained: %s', async (expectedTitle, changes, expectedCount) => {
  await openRadar(serveVessels([], changes));
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(`North up · 6 NM · ${expectedCount}`)).toBeOnTheScreen();
});

test('without location permission, a typed position gives targets but no CPA', async () => {
  await openRadar({ ...serveVessels([createReport()]), location: createFakeLocation('blocked') });
  await pressButton('Enter a position');
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '25.35, 55.1');
  await pressButton('Use this position');
  expect(screen.getByText('CPA unknown')).toBeOnTheScreen();
});

test('an impossible jump shows "Possible spoofing" for 10 minutes', async () => {
  const { services } = await openRadar(serveVessels([]));
  await emitFix(services, { lat: 25.85 });
  expect(screen.getByText('Possible spoofing')).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await advanceTime(10 * SECOND_MS);
  expect(screen.queryByText('Possible spoofing')).toBeNull();
});

test('the screen stays awake only while the radar is in front', async () => {
  const { keepAwake } = (await openRadar(serveVessels([]))).services;
  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
  await openTabFromRail('Settings');
  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});
