import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { advanceTime, launchApp, openTab, pressButton, restartApp } from '../../support/app';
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
  act(() => services.location.emitFix());
}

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
  expect(screen.getByText('from 000° · Force 3')).toBeVisible();
});

test('the readout and the legend use the chosen speed unit', async () => {
  const { store } = await launchWindMap();
  const units = { ...store.getState().preferences.units, speed: 'mps' };
  act(() => void store.dispatch(updatePreferences({ units })));
  expect(screen.getByText('5 m/s')).toBeVisible();
  expect(screen.getByLabelText(/from 0 to 33 m\/s/)).toBeVisible();
});

test('a position outside the grids has no forecast, and is not calm', async () => {
  const { services } = await launchWindMap();
  await advanceTime(1000);
  act(() => services.location.emitFix({ lat: 80 }));
  expect(screen.getByText('No forecast here')).toBeVisible();
});

test('the slider selects a forecast hour', async () => {
  await launchWindMap();
  fireEvent(screen.getByLabelText('Forecast time'), 'valueChange', 24);
  expect(screen.getByText('from 000° · Force 8')).toBeVisible();
});

test('playback stops after 48 hours', async () => {
  await launchWindMap();
  fireEvent(screen.getByLabelText('Forecast time'), 'valueChange', 45);
  await pressButton('Play the forecast');
  for (let index = 0; index < 5; index++) await advanceTime(300);
  expect(screen.getByText('58 kn')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play the forecast' })).toBeVisible();
});

test('Reduce Motion replaces the trails with barbs', async () => {
  await launchWindMap();
  act(() => {
    for (const [eventName, listener] of AccessibilityInfo.addEventListener.mock.calls) {
      if (eventName === 'reduceMotionChanged') listener(true);
    }
  });
  expect(screen.getByLabelText(/Colour and wind barbs/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Show moving trails' })).toBeNull();
});

test('My position explains why there is no fix', async () => {
  await launchWindMap({ location: createFakeLocation('blocked') });
  expect(screen.getByText('Tap the map')).toBeVisible();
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
