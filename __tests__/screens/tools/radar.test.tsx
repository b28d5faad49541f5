import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createRange } from '../../../src/domain/arrays';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { advanceTime, pressButton, pressElement, pressRadio } from '../../support/app';
import { createFeedServices } from '../../support/feeds';
import {
  createReport,
  emitFix,
  getScopeSummary,
  openRadar,
  serveVessels,
} from '../../support/radar';
import { openTabFromRail } from '../../support/rail';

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

test("with large text, the sheet repeats the values of the scope's labels", async () => {
  const { store } = await openRadar(serveVessels([createReport()]));
  await act(async () => store.dispatch(updatePreferences({ textScale: 2 })));
  await pressButton(/EXAMPLE/);
  for (const label of [/^Time of CPA: \d\d:\d\d$/, /^CPA limit: 1\.00\sNM$/, /^Own ship: 0\.0\skn/])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("without a vessel feed, the radar points to the ship's AIS", async () => {
  await openRadar(createFeedServices({ vessels: null }));
  expect(screen.getByText('Targets need the ship’s AIS')).toBeOnTheScreen();
});

test('a close approach is not shown at the CPA limit', async () => {
  const lon = 55.1 + 0.997 / 60 / Math.cos((25.35 * Math.PI) / 180);
  await openRadar(serveVessels([createReport({ lon })]));
  expect(screen.getByRole('button', { name: /CPA 0\.99\d NM/ })).toBeOnTheScreen();
});

test('a target abeam shows the same figure as its range and its CPA', async () => {
  const lon = 55.1 + 4.14 / 60 / Math.cos((25.35 * Math.PI) / 180);
  await openRadar(serveVessels([createReport({ lat: 25.35 + 1.1 / 60, lon })]));
  expect(screen.getByRole('button', { name: /4\.14 NM · CPA 4\.14 NM/ })).toBeOnTheScreen();
});

test("a distant target's long figures have their units in their labels", async () => {
  const { store } = await openRadar(serveVessels([createReport({ lat: 25.35 + 12.5 / 60 })]));
  await act(async () => store.dispatch(updatePreferences({ radar: { rangeNm: 12 } })));
  await pressButton(/EXAMPLE/);
  expect(screen.getByLabelText(/^Range NM: 11\.\d\d$/)).toBeOnTheScreen();
});

test('readings follow the units in Settings, and the range scale stays in NM', async () => {
  const { store } = await openRadar(serveVessels([createReport()]));
  const units = { ...DEFAULT_UNITS, distance: 'km', depth: 'ft' };
  await act(async () => store.dispatch(updatePreferences({ units })));
  expect(screen.getByText(/^Close approach · 000° · 1\.8\d km$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±17 ft')).toBeOnTheScreen();
  expect(getScopeSummary()).toMatch('North up · 6 NM · 1 target');
  await pressButton('Radar settings');
  expect(screen.getByRole('radio', { name: '1.85' })).toBeChecked();
});

test('a target links to the rules with their conditions', async () => {
  await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  await pressButton('Which rule applies?');
  expect(screen.getByText('In sight, both power-driven: Rule 15')).toBeOnTheScreen();
  await pressButton(/In restricted visibility, not in sight: Rule 19/);
  expect(screen.getByRole('heading', { name: 'Rule 19' })).toBeOnTheScreen();
});

test('a target without a speed shows no CPA', async () => {
  await openRadar(serveVessels([createReport({ sogKn: null })]));
  await pressButton(/CPA unknown/);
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
  await pressButton('Range scale: 6 NM');
  await pressRadio('3');
  expect(getScopeSummary()).toMatch('North up · 3 NM · 0 targets');
  expect(screen.getByRole('button', { name: /Close approach/ })).toBeOnTheScreen();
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
  await pressElement(screen.getByRole('switch', { name: 'Course up' }));
  expect(getScopeSummary()).toMatch(/^North up · /);
  await emitFix(services, { sogKn: 12.4, cogDeg: 20 });
  expect(getScopeSummary()).toMatch(/^Course up · /);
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
  expect(getScopeSummary()).toMatch(`North up · 6 NM · ${expectedCount}`);
});

test('without location permission, a typed position gives targets but no CPA', async () => {
  await openRadar({ ...serveVessels([createReport()]), location: createFakeLocation('blocked') });
  await pressButton('Enter a position');
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '25.35, 55.1');
  await pressButton('Use this position');
  expect(screen.getByRole('button', { name: /CPA unknown/ })).toBeOnTheScreen();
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

test('offline, a close approach from a fresh report is dimmed at once', async () => {
  const report = createReport({ ts: Date.now() / SECOND_MS });
  const { services } = await openRadar(serveVessels([report]));
  expect(screen.queryByText('Old report')).toBeNull();
  act(() => services.network.setConnected(false));
  await emitFix(services);
  expect(screen.getByText('Old report')).toBeOnTheScreen();
});

describe('a vessel that moves with own ship', () => {
  const serveNeighbour = () =>
    serveVessels([
      createReport({ lat: 25.35 + 0.08 / 60, sogKn: 0.8, ts: Date.now() / SECOND_MS }),
    ]);

  test('stays a close approach while the radar asks about her', async () => {
    await openRadar(serveNeighbour());
    expect(screen.getByText('Is EXAMPLE your ship?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Close approach.*CPA 0\.00/ })).toBeOnTheScreen();
    expect(getScopeSummary()).toMatch('1 target');
  });

  test.each([
    ['This is my ship', '0 targets'],
    ['Another vessel', '1 target'],
  ])('after the answer "%s" leaves %s', async (answer, expectedCount) => {
    await openRadar(serveNeighbour());
    await pressButton(answer);
    expect(screen.queryByText('Is EXAMPLE your ship?')).toBeNull();
    expect(getScopeSummary()).toMatch(expectedCount);
  });
});

test.each(['al dana', '٤٧٠٩٩٩'])('the search "%s" finds a target beyond the range', async query => {
  await openRadar(
    serveVessels([createReport(), createReport({ mmsi: '470999000', name: 'AL DANA', lat: 25.1 })]),
  );
  await pressButton('Search targets');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  expect(screen.getByRole('button', { name: /AL DANA/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /EXAMPLE/ })).toBeNull();
});

test('the raised list grows by a page at its end, and the last page ends with the footer', async () => {
  await openRadar(
    serveVessels(createRange(25).map(index => createReport({ mmsi: String(470_000_100 + index) }))),
  );
  const getList = () => screen.getByTestId('radar-list');
  expect(getList().props.data).toHaveLength(4);
  await pressButton('Expand the panel');
  expect(getList().props.data).toHaveLength(20);
  fireEvent(getList(), 'endReached');
  expect(getList().props.data.slice(25)).toEqual(['footer']);
});

test('an open target shows a doubt about own position once', async () => {
  const { services } = await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  await emitFix(services, { lat: 25.45 });
  expect(screen.getAllByText(/position unreliable/)).toHaveLength(1);
});

test('a pinch to twice the size halves the range', async () => {
  await openRadar(serveVessels([]));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('range-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]),
  );
  expect(getScopeSummary()).toMatch('3 NM');
});

test('Back closes an open target before it leaves the radar', async () => {
  await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: /Targets by risk/ })).toBeOnTheScreen();
});

test("a target's lights open their Study page at her aspect", async () => {
  await openRadar(serveVessels([createReport({ statusCode: 0, lengthM: 120, headingDeg: 150 })]));
  await pressButton(/EXAMPLE/);
  expect(screen.getByText('Masthead light × 2')).toBeOnTheScreen();
  await pressElement(screen.getByText('Starboard sidelight'));
  expect(screen.getByRole('heading', { name: 'Power-driven, 50 m or more' })).toBeOnTheScreen();
  expect(screen.getByText('030°')).toBeOnTheScreen();
});

test('a target without a status is given no lights', async () => {
  await openRadar(serveVessels([createReport()]));
  await pressButton(/EXAMPLE/);
  expect(screen.getByText('Her lights cannot be predicted')).toBeOnTheScreen();
});

test('a close approach sounds once', async () => {
  const { services } = await openRadar(serveVessels([createReport()]));
  await advanceTime(5 * SECOND_MS);
  expect(services.audio.loadWav).toHaveBeenCalledTimes(1);
});

test('an alert that cannot sound is reported', async () => {
  const { services } = await openRadar(serveVessels([createReport()]));
  services.audio.listPlayingClips()[0].finish(false);
  await advanceTime(SECOND_MS);
  expect(screen.getByText('The last alert could not sound')).toBeOnTheScreen();
});
