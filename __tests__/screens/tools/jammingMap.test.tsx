import { act, screen } from '@testing-library/react-native';
import { latLngToCell } from 'h3-js';
import { buildJammingCells, H3_RESOLUTION } from '../../../server/feeds/jamming/buildJammingCells';
import { DAY_MS } from '../../../src/domain/time';
import { advanceTime, launchApp, openTab, pressButton } from '../../support/app';
import { createFeedServices } from '../../support/feeds';

const HORMUZ = { lat: 26.5, lon: 56.5 };
const HORMUZ_CELLS = buildJammingCells(
  new Map([
    [latLngToCell(HORMUZ.lat, HORMUZ.lon, H3_RESOLUTION), { aircraftCount: 20, degradedCount: 7 }],
  ]),
);

function createSource(cells) {
  return {
    getMap: async () => ({ cells, windowStartMs: Date.now() - DAY_MS, windowEndMs: Date.now() }),
  };
}

async function launchJammingMap(jamming, position = HORMUZ) {
  const { services } = await launchApp(createFeedServices({ jamming }));
  await openTab('Tools');
  await pressButton(/GNSS scan/);
  await pressButton(/Jamming map/);
  await advanceTime(1000);
  act(() => services.location.emitFix(position));
  return services;
}

test('shows the level and counts at the ship’s position, with the time window', async () => {
  await launchJammingMap(createSource(HORMUZ_CELLS));
  expect(screen.getByText('High interference')).toBeVisible();
  expect(screen.getByText('Aircraft with poor accuracy: 7 of 20')).toBeVisible();
  expect(screen.getByText(/ · \w{3} \d\d:\d\d to \w{3} \d\d:\d\d$/)).toBeVisible();
});

test('says how old the reports are', async () => {
  await launchJammingMap(createSource(HORMUZ_CELLS));
  await advanceTime(200_000);
  expect(screen.getByText('Updated 3 min ago')).toBeVisible();
});

test('an area without reports is unobserved, and not low', async () => {
  await launchJammingMap(createSource(HORMUZ_CELLS), { lat: 15, lon: 60 });
  expect(screen.getByText('Not observed')).toBeVisible();
});

test('says so if no aircraft reported anywhere', async () => {
  await launchJammingMap(createSource([]));
  expect(screen.getByText(/No aircraft reported anywhere/)).toBeVisible();
});

test('explains the limits of aircraft data', async () => {
  await launchJammingMap(createSource(HORMUZ_CELLS));
  await pressButton('What this means at sea');
  expect(screen.getByText(/not proof of a good fix/)).toBeOnTheScreen();
});

test('replaces the reports with "Needs connection" when a refresh fails', async () => {
  const services = await launchJammingMap(createSource(HORMUZ_CELLS));
  act(() => services.network.setConnected(false));
  await advanceTime(1000);
  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.queryByText('High interference')).toBeNull();
});

test('says so if the server has no jamming feed', async () => {
  await launchJammingMap(null);
  expect(screen.getByText('Not offered at present')).toBeVisible();
});
