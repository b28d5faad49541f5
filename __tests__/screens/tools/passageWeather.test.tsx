import { act, screen } from '@testing-library/react-native';
import { createRange } from '../../../src/domain/arrays';
import { HOUR_MS } from '../../../src/domain/time';
import { restartApp } from '../../support/app';
import { createFeedServices } from '../../support/feeds';
import { focusView, pressHardwareKey } from '../../support/keyboard';
import {
  GULF_CSV,
  importCsv,
  changeDetail,
  saveCsv,
  openPlanner,
  typeWaypoint,
} from '../../support/passages';
import { pressText } from '../../support/tides';
import { createWeatherServices } from '../../support/weather';

test('an edit requests no forecast at once', async () => {
  const { services } = await importCsv(GULF_CSV, createFeedServices());
  services.server.fetch.mockClear();
  await typeWaypoint('0, -30');

  expect(services.server.fetch).not.toHaveBeenCalled();
});

test('the suggested departure brings every leg within limits', async () => {
  await importCsv(GULF_CSV, createFeedServices());
  await changeDetail('Wind limit', '20');
  await pressText('Save passage');
  expect(screen.getAllByText('Wind over 20 kn')).not.toHaveLength(0);

  await pressText(/^First within limits/);

  expect(screen.getByRole('adjustable', { name: 'Departure' })).toHaveAccessibilityValue({
    text: /Within limits|Near a limit/,
  });
  expect(screen.queryByText('Wind over 20 kn')).toBeNull();
});

test('a hardware keyboard steps the departure along the strip', async () => {
  await saveCsv(GULF_CSV);
  const getStrip = () => screen.getByRole('adjustable', { name: 'Departure' });
  const getDepartureText = () => getStrip().props['aria-valuetext'].split(': ')[0];
  const initialText = getDepartureText();
  focusView(getStrip());

  pressHardwareKey('right');

  expect(getDepartureText()).not.toBe(initialText);
  expect(screen.getByText(new RegExp(`^Departs ${getDepartureText()}`))).toBeOnTheScreen();
});

test('the legs’ waves share the precision that one of them needs beside the limit', async () => {
  await importCsv(
    'Name,Lat,Lon\nAlpha,40,-30\nBravo,41,-30\nCharlie,42,-30',
    createWeatherServices((_timeMs, { lat }) => ({ waveM: lat < 41.5 ? 2.54 : 2.6 })),
  );

  expect(screen.getAllByText(/^Wind 19 kn/).map(text => text.children.join(''))).toEqual([
    'Wind 19\u00a0kn · waves 2.54\u00a0m',
    'Wind 19\u00a0kn · waves 2.60\u00a0m',
  ]);
});

test('offline, legs are not checked, but land and tides are', async () => {
  const feedServices = createFeedServices();
  feedServices.network.setConnected(false);
  await saveCsv('Lat,Lon\n25.0167,55.05\n25.1731,56.3692', feedServices);

  expect(screen.getByText('No forecast for this leg')).toBeOnTheScreen();
  expect(screen.queryByText('Within limits')).toBeNull();
  expect(screen.getByText('Crosses land')).toBeOnTheScreen();
  expect(screen.getByText('8 Jan, 19:01 port time, UTC+4')).toBeOnTheScreen();
});

test('a cached forecast shows its age', async () => {
  const feedServices = createFeedServices();
  const app = await saveCsv(GULF_CSV, feedServices);
  act(() => feedServices.network.setConnected(false));
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);

  await restartApp(app, feedServices);
  await openPlanner();
  await pressText('Northbound');

  expect(screen.getByText('Saved copy, updated 5 h ago')).toBeOnTheScreen();
});

test('a gale beyond the first 2,400 NM of a great circle flags the leg', async () => {
  const galeStartMs = Date.now() + 90 * HOUR_MS;
  await importCsv(
    'Name,Lat,Lon,Sailing,Speed\nAlpha,35,141,,\nBravo,37.7,-123,GC,40',
    createWeatherServices(timeMs => ({ windKn: timeMs < galeStartMs ? 10 : 40, waveM: 1 })),
  );

  expect(screen.getByText('Wind over 25 kn')).toBeOnTheScreen();
});

test('a passage of 400 waypoints shows its totals and weather', async () => {
  const rows = createRange(400).map(index => `${26 + index / 399},52.5`);
  await importCsv(['Lat,Lon', ...rows].join('\n'), createWeatherServices());

  expect(screen.getByLabelText('Distance: 60.0 NM')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable', { name: 'Departure' })).toHaveAccessibilityValue({
    text: /Within limits/,
  });
});
