import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeGrid } from '../../../dev/server/feeds/fakeWeather';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { createEmptyPlan } from '../../../src/domain/passages/passageDraft';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { savePassage } from '../../../src/store/passages/passagesSlice';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { enableReduceMotion } from '../../support/enableReduceMotion';
import { createFeedServices } from '../../support/feeds';
import { createWeatherServices } from '../../support/weather';

/** A north wind of 10 kn that rises by 1 kn an hour, up to 60 kn. */
function createRisingWindServices() {
  const startMs = Date.now() - (Date.now() % HOUR_MS);
  return createWeatherServices(timeMs => ({
    windKn: Math.min(60, 10 + (timeMs - startMs) / HOUR_MS),
    windFromDeg: 0,
  }));
}

function createOfflineServices() {
  const services = createFeedServices();
  services.network.setConnected(false);
  return services;
}

async function openWindMap({ services }) {
  await openTab('Tools');
  await pressButton(/Wind map/);
  await act(async () => services.location.emitFix());
}

/** One step of a screen reader is five hours. */
function advanceTimeline(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(screen.getByLabelText('Forecast time'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

const getTimelineText = () => screen.getByLabelText('Forecast time').props['aria-valuetext'];

async function launchWindMap(serviceOverrides = {}) {
  const app = await launchApp({
    ...createRisingWindServices(),
    ...serviceOverrides,
  });
  await openWindMap(app);
  return app;
}

test('reads the speed, direction and force at the ship’s position', async () => {
  await launchWindMap();
  expect(screen.getByText('10 kn')).toBeVisible();
  expect(screen.getByText('Force 3')).toBeVisible();
  expect(screen.getByText('From 000° · gusts 26 kn')).toBeVisible();
});

test('the readout and the legend use the chosen speed unit', async () => {
  const { store } = await launchWindMap();
  const units = { ...store.getState().preferences.units, speed: 'mps' };
  act(() => void store.dispatch(updatePreferences({ units })));
  expect(screen.getByText('5 m/s')).toBeVisible();
  expect(screen.getByLabelText(/from 0 m\/s to 33 m\/s/)).toBeVisible();
});

test('a position outside the grids has no forecast, and is not calm', async () => {
  const { services } = await launchWindMap();
  await advanceTime(1000);
  act(() => services.location.emitFix({ lat: 80 }));
  expect(screen.getByText('No forecast here')).toBeVisible();
});

test.each([
  ['Gusts', '26 kn', 'From 000° · wind 10 kn'],
  ['Waves', '1.4 m', 'From 315° · period 5 s'],
  ['Pressure', '1015 hPa', 'Pressure steady · Force 3'],
])('the %s layer reads %s', async (layerName, expectedFigure, expectedDetails) => {
  await launchWindMap();
  await pressRadio(layerName);
  expect(screen.getByText(expectedFigure)).toBeVisible();
  expect(screen.getByText(expectedDetails)).toBeVisible();
});

test('the timeline selects a forecast hour, and names its zone', async () => {
  await launchWindMap();
  advanceTimeline(5);
  expect(screen.getByText('35 kn')).toBeVisible();
  expect(getTimelineText()).toMatch(/^Sat \d\d:\d\d UTC/);
});

test('playback stops after seven days', async () => {
  await launchWindMap();
  const expectedText = getTimelineText();
  advanceTimeline(33);
  await pressButton('Play the forecast');
  for (let index = 0; index < 5; index++) await advanceTime(300);
  expect(getTimelineText()).toBe(expectedText);
  expect(screen.getByText('60 kn')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play the forecast' })).toBeVisible();
});

test('the picker opens a meteogram of the whole week', async () => {
  await launchWindMap();
  await pressButton(/Force 3/);
  expect(
    screen.getAllByLabelText(/Gusts 26 kn\. Waves up to 1\.4 m\.$/).length,
  ).toBeGreaterThanOrEqual(14);
});

test('with a passage shown, the picker reads the weather where the ship will be', async () => {
  const { store } = await launchWindMap(
    createWeatherServices((_timeMs, { lat }) => ({ windKn: 4 * Math.abs(lat - 22) })),
  );
  const waypoints = [25, 27].map(lat => ({ name: '', lat, lon: 52.5 }));
  const plan = {
    ...createEmptyPlan(0),
    name: 'Northbound',
    waypoints,
    speedKn: 12,
    departAtMs: Date.now(),
  };
  act(
    () =>
      void store.dispatch(savePassage({ ...plan, id: 'north', createdAtMs: 0, updatedAtMs: 0 })),
  );
  await pressButton('Map options');
  await pressElement(screen.getByRole('switch', { name: /Northbound/ }));
  expect(screen.getByText('12 kn')).toBeOnTheScreen();

  advanceTimeline(1);

  expect(screen.getByText('16 kn')).toBeOnTheScreen();
});

test('the options give the size and the spacing of each region', async () => {
  await launchWindMap();
  await pressButton('Map options');
  expect(screen.getByText(/^The Gulf and Gulf of Oman · \d+ kB$/)).toBeOnTheScreen();
  expect(screen.getByText('Regional forecast, with points 30 NM apart')).toBeOnTheScreen();
});

test('Reduce Motion replaces the trails with barbs', async () => {
  await launchWindMap();
  enableReduceMotion();
  expect(screen.getByLabelText(/Colour and wind barbs/)).toBeVisible();
  await pressButton('Map options');
  expect(screen.queryByText('Moving trails')).toBeNull();
});

test('My position explains why there is no fix', async () => {
  await launchWindMap({ location: createFakeLocation('blocked') });
  expect(screen.getByText(/^Tap the map/)).toBeVisible();
  await pressButton('My position');
  expect(screen.getByText(/blocked/)).toBeVisible();
});

test('needs a connection if no grid was ever loaded', async () => {
  await launchWindMap(createOfflineServices());
  expect(screen.getByText('Needs connection')).toBeVisible();
});

describe('offline after a restart', () => {
  async function reopenAfter(elapsedMs) {
    const app = await launchWindMap();
    await advanceTime(5000);
    jest.setSystemTime(Date.now() + elapsedMs);
    await openWindMap(await restartApp(app, createOfflineServices()));
  }

  test('shows the saved grid at the present hour, with its age', async () => {
    await reopenAfter(3 * HOUR_MS);
    expect(screen.getByText('13 kn')).toBeVisible();
    expect(screen.getByText('Saved copy, updated 3 h ago')).toBeVisible();
  });

  test('warns that an expired grid shows past wind', async () => {
    await reopenAfter(9 * DAY_MS);
    expect(screen.getByText(/This forecast has run out/)).toBeVisible();
  });
});

test.each(['granted', 'blocked'])(
  'with location %s, the footer gives the age of waves retained from an earlier download',
  async permission => {
    const getGrid = async region => ({
      ...createFakeGrid(region, Date.now()),
      waveLagMs: 2.25 * HOUR_MS,
    });
    const location = createFakeLocation(permission);

    await launchWindMap({ ...createFeedServices({ weatherGrid: { getGrid } }), location });

    expect(screen.getByText(/^Updated 2.h/)).toBeVisible();
  },
);
